import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Chips,
  Column,
  CountBadge,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  NoResultsState,
  QueryContent,
  Row,
  RowDivider,
  Screen,
  ScreenFooter,
  SearchField
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery, type RegisterProduct } from "../../pos/catalogStore";
import type { ProductsById } from "../../pos/productIndex";
import { ProductPicture } from "../../products/components/ProductPicture";
import { buildDraftItem, ItemSheet } from "../components/ItemSheet";
import { searchMenu } from "../orderDisplay";
import { useOptionGroupsQuery, useOrderQuery, type OptionGroup } from "../queries";
import { useDraft, type Draft } from "../useDraft";

interface MenuProps {
  productsById: ProductsById;
  groups: OptionGroup[];
  draft: Draft;
}

function Menu({ productsById, groups, draft }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, hasPermission, formatMoney } = useWorkspace();
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState("");
  const [customizedProduct, setCustomizedProduct] = useState<RegisterProduct | null>(null);
  const menu = searchMenu(productsById, "");
  const categories = [...new Set(menu.flatMap(product => product.category || []))].sort();
  const matches = searchMenu(productsById, search).filter(
    product => !category || product.category === category
  );
  const listGroups = ({ id }: RegisterProduct): OptionGroup[] =>
    groups.filter(group => group.productIds.includes(id));

  function renderProduct(product: RegisterProduct): ReactElement {
    const productGroups = listGroups(product);
    const qty = draft.items
      .filter(item => item.productId === product.id)
      .reduce((sum, item) => sum + item.qty, 0);
    return (
      <Row style={styles.row}>
        <Column isFlexible>
          <ListRow
            title={product.name}
            subtitle={[formatMoney(product.price), ...productGroups.map(group => group.name)].join(
              " · "
            )}
            leading={<ProductPicture product={product} />}
            trailing={qty > 0 ? <CountBadge label={String(qty)} /> : null}
            onPress={() => setCustomizedProduct(product)}
          />
        </Column>
        <IconButton
          icon="plus"
          tone="green"
          label={t("openOrders.menu.addNamed", { name: product.name })}
          onPress={() =>
            productGroups.some(group => group.isRequired)
              ? setCustomizedProduct(product)
              : draft.addItem(buildDraftItem(business, product))
          }
        />
      </Row>
    );
  }

  function clearFilters(): void {
    setSearch("");
    setCategory("");
  }

  if (menu.length === 0)
    return (
      <EmptyState
        icon="silverware-fork-knife"
        tone="orange"
        title={t("openOrders.menu.emptyTitle")}
        message={t("openOrders.menu.emptyMessage")}
        action={
          hasPermission("products.manage") && {
            label: t("products.add"),
            requiresConnection: true,
            onPress: () => navigation.navigate("NewProduct")
          }
        }
      />
    );
  return (
    <Column isFlexible>
      <SearchField
        placeholder={t("openOrders.menu.search")}
        value={search}
        onChangeText={setSearch}
      />
      {categories.length > 1 && (
        <Chips
          value={category}
          onChange={setCategory}
          options={["", ...categories].map(value => ({ value, label: value || t("common.all") }))}
        />
      )}
      {matches.length === 0 ? (
        <NoResultsState search={search} onClear={clearFilters} />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={product => product.id}
          renderItem={({ item }) => renderProduct(item)}
          ItemSeparatorComponent={RowDivider}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
      {customizedProduct && (
        <ItemSheet
          product={customizedProduct}
          groups={listGroups(customizedProduct)}
          onAdd={draft.addItem}
          onClose={() => setCustomizedProduct(null)}
        />
      )}
    </Column>
  );
}

export function OrderMenuScreen({ route }: ScreenProps<"OpenOrderMenu">): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { businessId, location, formatMoney } = useWorkspace();
  const catalogQuery = useCatalogQuery(businessId, location.id);
  const groupsQuery = useOptionGroupsQuery();
  const draft = useDraft(orderId);
  const isEmpty = draft.itemCount === 0;
  return (
    <Screen title={t("openOrders.menu.title")} subtitle={useOrderQuery(orderId).data?.name}>
      <QueryContent query={catalogQuery} skeleton={<ListSkeleton />}>
        {productsById => (
          <QueryContent query={groupsQuery} skeleton={<ListSkeleton />}>
            {groups => <Menu productsById={productsById} groups={groups} draft={draft} />}
          </QueryContent>
        )}
      </QueryContent>
      <ScreenFooter>
        <Row gap="sm">
          <Button
            label={String(draft.itemCount)}
            accessibilityLabel={t("openOrders.draft.review", { count: draft.itemCount })}
            icon="format-list-bulleted"
            variant="tonal"
            isDisabled={isEmpty}
            onPress={goBack}
          />
          <Button
            label={t("openOrders.draft.send")}
            trailingLabel={formatMoney(draft.total)}
            isFlexible
            requiresConnection
            isDisabled={isEmpty}
            isLoading={draft.isSending}
            onPress={() => draft.sendItems(goBack)}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.lg } });
