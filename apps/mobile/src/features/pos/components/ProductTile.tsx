import { getStockStatus } from "@tradehall/shared";
import Big from "big.js";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CountBadge, Row, Text, Touchable } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useWorkspace } from "../../business/workspace";
import { ProductPicture } from "../../products/components/ProductPicture";
import { StockLabel } from "../../products/components/StockLabel";
import type { RegisterProduct } from "../catalogStore";
import { useRegisterStore } from "../registerStore";

interface ProductTileProps {
  product: RegisterProduct;
  /** Sold on this device since `product.stockLevel` was read. */
  pendingQuantity: string;
  onSelect(product: RegisterProduct): void;
}

/** Subscribes to its own cart line, so that a tap re-renders no other tile. */
export const ProductTile = memo(function ProductTile({
  product,
  pendingQuantity,
  onSelect
}: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { business, formatMoney, formatNumber } = useWorkspace();
  const register = useRegisterStore();
  const cartQuantity = useStore(
    register,
    state => state.cartLines.find(line => line.productId === product.id)?.qty
  );
  const price = formatMoney(product.price);
  const stock = getStockStatus(
    new Big(product.stockLevel).minus(pendingQuantity),
    business.allowsNegativeStock
  );

  return (
    <Touchable
      aria-label={t("pos.addToCart", { name: product.name, price })}
      onPress={() => onSelect(product)}
      style={styles.tile}
    >
      <View style={styles.frame}>
        <ProductPicture product={product} size={84} style={styles.picture} />
        {cartQuantity && <View style={[styles.outline, { borderColor: colors.primary }]} />}
        {cartQuantity && (
          <View style={styles.badge}>
            <CountBadge label={formatNumber(cartQuantity)} />
          </View>
        )}
      </View>
      <Text variant="label" color="textPrimary" numberOfLines={1}>
        {product.name}
      </Text>
      <Row justify="space-between" style={styles.figures}>
        <Text variant="secondary" color="textPrimary">
          {price}
        </Text>
        {product.tracksInventory && <StockLabel product={product} stock={stock} />}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  frame: { aspectRatio: 1.1, marginBottom: spacing.xs },
  picture: { width: "100%", height: "100%" },
  outline: { position: "absolute", inset: 0, borderRadius: radius.field, borderWidth: 2 },
  badge: { position: "absolute", top: spacing.xs, right: spacing.xs },
  figures: { flexWrap: "wrap", columnGap: spacing.xs }
});
