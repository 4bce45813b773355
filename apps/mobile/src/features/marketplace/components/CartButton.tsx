import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountBadge, IconButton } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useCarts } from "../cartStore";

/** Opens the cart for `sellerId`, or the list of carts. */
export function CartButton({ sellerId }: { sellerId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { lines, getCartLines } = useCarts();
  const count = (sellerId ? getCartLines(sellerId) : lines).length;
  return (
    <View>
      <IconButton
        icon="cart-outline"
        label={t("marketplace.cart.open", { count })}
        onPress={() =>
          sellerId
            ? navigation.navigate("MarketCart", { sellerId })
            : navigation.navigate("MarketCarts")
        }
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge label={String(count)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -2, right: 0, pointerEvents: "none" }
});
