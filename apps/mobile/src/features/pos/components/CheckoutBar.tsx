import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button, Row, ScreenFooter } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { priceCart } from "../cart";
import type { ProductsById } from "../productIndex";
import { useCart, useRegisterStore } from "../registerStore";
import type { Checkout } from "../useCheckout";
import { CartSheet } from "./CartSheet";
import { HeldCartsButton } from "./HeldCartsButton";
import { PaymentSheet } from "./PaymentSheet";

export function CheckoutBar({
  productsById,
  checkout
}: {
  productsById: ProductsById;
  checkout: Checkout;
}): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const register = useRegisterStore();
  const storedCart = useCart();
  const cart = priceCart(storedCart, productsById, business);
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
        <HeldCartsButton productsById={productsById} />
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
      {isCartOpen && (
        <CartSheet
          pricedCart={cart}
          productsById={productsById}
          onClose={() => setIsCartOpen(false)}
        />
      )}
      {checkout.chargedCart && (
        <PaymentSheet
          cart={checkout.chargedCart}
          customer={storedCart.customer}
          onSelectCustomer={customer => register.setState({ customer })}
          isBusy={checkout.isBusy}
          onPay={checkout.takePayment}
          onClose={checkout.cancelPayment}
        />
      )}
    </ScreenFooter>
  );
}
