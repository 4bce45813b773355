import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import {
  Chips,
  Column,
  EmptyState,
  Gutter,
  IconButton,
  NoResultsState,
  SearchField,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useServices } from "../../../services/appRuntime";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { BarcodeScannerView } from "../../scanner/components/BarcodeScannerView";
import type { RegisterProduct } from "../catalogStore";
import { usePendingQuantities } from "../localStock";
import {
  searchProducts,
  findProductByCode,
  listCategories,
  type ProductsById
} from "../productIndex";
import { useAddToCart } from "../useCartActions";
import { MeasureSheet } from "./MeasureSheet";
import { ProductTile } from "./ProductTile";

const COLUMN_COUNT = 3;

interface ProductGridProps {
  productsById: ProductsById;
  locationId: string;
  /** Stops scans while a payment is open, because they would miss the cart being charged. */
  isCharging: boolean;
}

function EmptyCatalogState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission } = useWorkspace();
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

export const ProductGrid = memo(function ProductGrid({
  productsById,
  locationId,
  isCharging
}: ProductGridProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const pendingQuantities = usePendingQuantities(useWorkspace().businessId, locationId);
  const addToCart = useAddToCart();
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState("");
  const [isScanning, setIsScanning] = useState(false);
  const [measuredProduct, setMeasuredProduct] = useState<RegisterProduct | null>(null);
  const categories = listCategories(productsById);
  const matches = useMemo(
    () => searchProducts(productsById, search, category),
    [productsById, search, category]
  );

  const selectProduct = useCallback(
    (product: RegisterProduct) =>
      product.unit === "each" ? addToCart(product.id, "1") : setMeasuredProduct(product),
    [addToCart]
  );

  function addByCode(code: string): void {
    if (isCharging) return;
    const product = findProductByCode(productsById, code);
    if (product) return selectProduct(product);
    haptics.playFeedback("error");
    showToast(t("pos.scan.unknown", { code }));
  }

  // A keyboard scanner types faster than React renders, so the text comes from the event.
  function submitSearch(text: string): void {
    const isWordSearch =
      !findProductByCode(productsById, text) && searchProducts(productsById, text).length > 0;
    if (isWordSearch) return Keyboard.dismiss();
    setSearch("");
    addByCode(text);
  }

  function clearFilters(): void {
    setSearch("");
    setCategory("");
  }

  if (matches.length === 0 && !search && !category) return <EmptyCatalogState />;
  return (
    <Column isFlexible>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={search}
        onChangeText={setSearch}
        submitBehavior="submit"
        onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
        accessory={
          <IconButton
            icon={isScanning ? "close" : "barcode-scan"}
            tone="green"
            label={t(isScanning ? "pos.scan.stop" : "pos.scan.start")}
            onPress={() => setIsScanning(!isScanning)}
          />
        }
      />
      {isScanning && (
        <Gutter>
          <BarcodeScannerView
            onScan={addByCode}
            isPaused={isCharging || measuredProduct !== null}
          />
        </Gutter>
      )}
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
              onSelect={selectProduct}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
        />
      )}
      {measuredProduct && (
        <MeasureSheet product={measuredProduct} onClose={() => setMeasuredProduct(null)} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingTop: spacing.xs }
});
