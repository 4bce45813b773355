import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { Button, Row, ScreenFooter } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { priceCart } from "../cart";
import type { RegisterProduct } from "../catalogStore";
import { useRegisterStore, type Shift } from "../registerStore";
import { useCheckout } from "../useCheckout";
import { CartSheet } from "./CartSheet";
import { PaymentSheet } from "./PaymentSheet";

interface CheckoutBarProps {
  productsById: ReadonlyMap<string, RegisterProduct>;
  shift: Shift;
  locationName: string;
}

export function CheckoutBar({ productsById, shift, locationName }: CheckoutBarProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const cart = priceCart(
    useStore(useRegisterStore(), state => state.cartLines),
    productsById,
    business
  );
  const checkout = useCheckout(shift, locationName);
  const [isCartOpen, setIsCartOpen] = useState(false);
  const isEmpty = cart.lines.length === 0;
  if (isEmpty && isCartOpen) setIsCartOpen(false);

  function chargeCart(): void {
    Keyboard.dismiss();
    void checkout.startPayment(cart);
  }

  return (
    <ScreenFooter>
      <Row gap="sm">
        <Button
          label={String(cart.itemCount)}
          accessibilityLabel={t("pos.cart.open", { count: cart.itemCount })}
          icon="basket-outline"
          variant="tonal"
          isDisabled={isEmpty}
          onPress={() => setIsCartOpen(true)}
        />
        <Button
          label={t("pos.charge")}
          trailingLabel={formatMoney(cart.total)}
          isFlexible
          isDisabled={isEmpty}
          isLoading={checkout.isBusy}
          onPress={chargeCart}
        />
      </Row>
      {isCartOpen && <CartSheet cart={cart} onClose={() => setIsCartOpen(false)} />}
      {checkout.chargedCart && (
        <PaymentSheet
          cart={checkout.chargedCart}
          isBusy={checkout.isBusy}
          onPay={checkout.takePayment}
          onClose={checkout.cancelPayment}
        />
      )}
    </ScreenFooter>
  );
}
