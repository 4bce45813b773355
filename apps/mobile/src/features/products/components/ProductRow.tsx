import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Text } from "../../../components/ui";
import { SwipeableRow } from "../../../components/ui/SwipeableRow";
import { useStackNavigation } from "../../../navigation/hooks";
import { getOpenLocations, useWorkspace } from "../../business/workspace";
import type { Product } from "../queries";
import { useProductArchiving } from "../useProductArchiving";
import { useQuantityFormatters } from "../useQuantityFormatters";
import { ProductPicture } from "./ProductPicture";
import { StockLabel } from "./StockLabel";

/** The selected location's stock is on the right, and the other locations' under the name. */
export function ProductRow({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { member, location, formatMoney, hasPermission } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const toggleArchived = useProductArchiving();
  const params = { productId: product.id };
  const stock = product.stock.find(level => level.locationId === location.id);
  const otherStock = getOpenLocations(member).flatMap(({ id, name }) => {
    const level = product.stock.find(({ locationId }) => locationId === id);
    if (!level || level === stock) return [];
    return t("products.stockAt", {
      quantity: formatQuantity(level.quantity, product.unit),
      location: name
    });
  });
  const subtitleLines = [[product.sku, product.category].filter(Boolean), otherStock];

  return (
    <SwipeableRow
      key={product.id}
      actions={[
        product.tracksInventory &&
          !product.isArchived &&
          hasPermission("inventory.adjust") && {
            label: t("inventory.adjust.short"),
            icon: "plus-minus-variant",
            requiresConnection: true,
            onPress: () => navigation.navigate("AdjustStock", params)
          },
        hasPermission("products.manage") && {
          label: t(product.isArchived ? "products.restoreShort" : "products.archiveShort"),
          icon: product.isArchived ? "archive-arrow-up-outline" : "archive-outline",
          tone: product.isArchived ? "green" : "red",
          requiresConnection: true,
          onPress: () => void toggleArchived(product)
        }
      ]}
    >
      <ListRow
        title={product.name}
        subtitle={subtitleLines
          .map(parts => parts.join(" · "))
          .join("\n")
          .trim()}
        leading={<ProductPicture product={product} />}
        onPress={() => navigation.navigate("ProductDetail", params)}
        trailing={
          <>
            <Text variant="rowTitle">{formatMoney(product.price)}</Text>
            {stock && <StockLabel product={product} stock={stock} />}
          </>
        }
      />
    </SwipeableRow>
  );
}
