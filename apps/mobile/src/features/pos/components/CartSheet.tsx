import { calculateLineAmount } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Divider,
  Gutter,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Text,
  useFeedback
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { PricedCart } from "../cart";
import { changeCartQuantity, useRegisterStore } from "../registerStore";
import { TotalsBlock } from "./TotalsBlock";

export function CartSheet({ cart, onClose }: { cart: PricedCart; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney, formatNumber } = useWorkspace();
  const { requestConfirmation } = useFeedback();
  const register = useRegisterStore();

  async function clearCart(): Promise<void> {
    const confirmation = {
      title: t("pos.cart.clearTitle"),
      message: t("pos.cart.clearMessage"),
      confirmLabel: t("pos.cart.clear"),
      isDestructive: true
    };
    if (await requestConfirmation(confirmation)) register.setState({ cartLines: [] });
  }

  return (
    <Sheet title={t("pos.cart.title")} onClose={onClose}>
      {cart.lines.map(line => (
        <ListRow
          key={line.productId}
          title={line.description}
          subtitle={formatMoney(calculateLineAmount(line, business.currency))}
          trailing={
            <Row gap="xs">
              <IconButton
                icon="minus"
                tone="green"
                label={t("pos.cart.decrease", { name: line.description })}
                onPress={() => changeCartQuantity(register, line.productId, -1)}
              />
              <Text variant="rowTitle" align="center" style={styles.quantity}>
                {formatNumber(line.qty)}
              </Text>
              <IconButton
                icon="plus"
                tone="green"
                label={t("pos.cart.increase", { name: line.description })}
                onPress={() => changeCartQuantity(register, line.productId, 1)}
              />
            </Row>
          }
        />
      ))}
      <Gutter>
        <Divider />
        <TotalsBlock totals={cart} pricesIncludeTax={business.pricesIncludeTax} />
        <Button label={t("pos.cart.clear")} variant="danger" onPress={clearCart} />
      </Gutter>
    </Sheet>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 32 } });
