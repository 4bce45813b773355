import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { StockLabel } from "../components/StockLabel";
import { PRODUCT_ICON_STYLES } from "../productIcons";
import { useProductListQuery, type Product } from "../queries";

function ProductRow({ product, onPress }: { product: Product; onPress(): void }): ReactElement {
  const { location, formatMoney } = useWorkspace();
  const stock = product.stock.find(stock => stock.locationId === location.id);
  return (
    <ListRow
      title={product.name}
      subtitle={[product.sku, product.category].filter(Boolean).join(" · ")}
      leading={<IconTile {...PRODUCT_ICON_STYLES[product.icon]} size={44} />}
      onPress={onPress}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(product.price)}</Text>
          {stock && <StockLabel product={product} stock={stock} />}
        </>
      }
    />
  );
}

export function ProductListScreen({ navigation }: ScreenProps<"ProductList">): ReactElement {
  const { t } = useTranslation();
  const { location, hasPermission } = useWorkspace();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useProductListQuery(search);
  const addAction = hasPermission("products.manage") && {
    label: t("products.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewProduct")
  };

  return (
    <Screen
      title={t("products.title")}
      subtitle={location.name}
      actions={addAction && <IconButton icon="plus" {...addAction} />}
    >
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        renderItem={product => (
          <ProductRow
            product={product}
            onPress={() => navigation.navigate("ProductDetail", { productId: product.id })}
          />
        )}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="package-variant-closed"
              tone="orange"
              title={t("products.emptyTitle")}
              message={t("products.emptyMessage")}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
