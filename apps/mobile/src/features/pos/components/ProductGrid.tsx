import { FlashList } from "@shopify/flash-list";
import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chips, Column, EmptyState, NoResultsState, SearchField } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { RegisterProduct } from "../catalogStore";
import { usePendingQuantities } from "../localStock";
import { ProductTile } from "./ProductTile";

const COLUMN_COUNT = 3;

interface ProductGridProps {
  productsById: ReadonlyMap<string, RegisterProduct>;
  locationId: string;
}

export const ProductGrid = memo(function ProductGrid({
  productsById,
  locationId
}: ProductGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId, hasPermission } = useWorkspace();
  const pendingQuantities = usePendingQuantities(businessId, locationId);
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState("");

  const products = useMemo(
    () => [...productsById.values()].sort((a, b) => a.name.localeCompare(b.name)),
    [productsById]
  );
  const categories = useMemo(
    () => [...new Set(products.map(product => product.category))].filter(Boolean).sort(),
    [products]
  );
  const searchText = search.trim().toLowerCase();
  const matches = products.filter(
    product =>
      (!category || product.category === category) &&
      `${product.name} ${product.sku}`.toLowerCase().includes(searchText)
  );

  function clearFilters(): void {
    setSearch("");
    setCategory("");
  }

  if (products.length === 0) {
    const action = {
      label: t("products.add"),
      requiresConnection: true,
      onPress: () => navigation.navigate("NewProduct")
    };
    return (
      <EmptyState
        icon="package-variant-closed"
        tone="orange"
        title={t("pos.emptyTitle")}
        message={t("pos.emptyMessage")}
        action={hasPermission("products.manage") && action}
      />
    );
  }
  return (
    <Column isFlexible>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={search}
        onChangeText={setSearch}
      />
      {categories.length > 0 && (
        <Chips
          value={category}
          onChange={setCategory}
          options={[
            { value: "", label: t("common.all") },
            ...categories.map(value => ({ value, label: value }))
          ]}
        />
      )}
      {matches.length === 0 ? (
        <NoResultsState search={search} onClear={clearFilters} />
      ) : (
        <FlashList
          data={matches}
          numColumns={COLUMN_COUNT}
          keyExtractor={product => product.id}
          renderItem={({ item }) => (
            <ProductTile
              product={item}
              pendingQuantity={pendingQuantities.get(item.id)?.toFixed() ?? "0"}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingTop: spacing.xs }
});
