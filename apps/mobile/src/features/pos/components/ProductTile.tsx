import { getStockStatus } from "@tradehall/shared";
import Big from "big.js";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CountBadge, Icon, Row, Text, Touchable, useFeedback } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useWorkspace } from "../../business/workspace";
import { StockLabel } from "../../products/components/StockLabel";
import { PRODUCT_ICON_STYLES } from "../../products/productIcons";
import type { RegisterProduct } from "../catalogStore";
import { changeCartQuantity, useRegisterStore } from "../registerStore";

interface ProductTileProps {
  product: RegisterProduct;
  /** Sold on this device since `product.stockLevel` was read. */
  pendingQuantity: string;
}

/** Subscribes to its own cart line, so that a tap re-renders no other tile. */
export const ProductTile = memo(function ProductTile({
  product,
  pendingQuantity
}: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const { business, formatMoney, formatNumber } = useWorkspace();
  const register = useRegisterStore();
  const cartQuantity = useStore(
    register,
    state => state.cartLines.find(line => line.productId === product.id)?.qty
  );
  const { icon, tone } = PRODUCT_ICON_STYLES[product.icon];
  const price = formatMoney(product.price);
  const stock = getStockStatus(
    new Big(product.stockLevel).minus(pendingQuantity),
    business.allowsNegativeStock
  );

  function addToCart(): void {
    if (changeCartQuantity(register, product.id, 1)) haptics.playFeedback("selection");
    else showToast(t("pos.cart.full", { limit: register.getState().cartLines.length }));
  }

  return (
    <Touchable
      aria-label={t("pos.addToCart", { name: product.name, price })}
      onPress={addToCart}
      style={styles.tile}
    >
      <View
        style={[
          styles.picture,
          {
            backgroundColor: tones[tone].tint,
            borderColor: cartQuantity ? colors.primary : tones[tone].tint
          }
        ]}
      >
        <Icon name={icon} tone={tone} size={42} />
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
  picture: {
    aspectRatio: 1.1,
    borderRadius: radius.field,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs
  },
  badge: { position: "absolute", top: spacing.xs, right: spacing.xs },
  figures: { flexWrap: "wrap", columnGap: spacing.xs }
});
