import { calculateLineAmount } from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Divider,
  Gutter,
  IconButton,
  IconTile,
  ListRow,
  Row,
  Sheet,
  useFeedback
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { EMPTY_CART, type Discount, type PricedCart } from "../cart";
import type { ProductsById } from "../productIndex";
import { describeLine, buildTotalRows } from "../receipt";
import { useRegisterStore, useCart } from "../registerStore";
import { useHoldCart } from "../useCartActions";
import { CartEditForm } from "./CartEditForm";
import { CartLineRow } from "./CartLineRow";
import { CustomerPicker } from "./CustomerPicker";
import { ReceiptRows } from "./ReceiptRows";

interface CartSheetProps {
  pricedCart: PricedCart;
  productsById: ProductsById;
  onClose(): void;
}

function CartOptions({
  onChoose
}: {
  onChoose(option: "customer" | "discount"): void;
}): ReactElement {
  const { t } = useTranslation();
  const { hasPermission, formatMoney, formatPercent } = useWorkspace();
  const register = useRegisterStore();
  const { customer, cartDiscount } = useCart();
  const formatDiscount = ({ kind, value }: Discount): string =>
    kind === "percent" ? formatPercent(new Big(value).div(100)) : formatMoney(value);
  const customerTile = <IconTile icon="account-outline" tone="violet" />;
  return (
    <>
      {customer && (
        <ListRow
          title={customer.name}
          subtitle={t("pos.cart.customer")}
          leading={customerTile}
          trailing={
            <IconButton
              icon="close"
              label={t("pos.cart.removeCustomer", { name: customer.name })}
              onPress={() => register.setState({ customer: null })}
            />
          }
        />
      )}
      {!customer && hasPermission("contacts.view") && (
        <ListRow
          title={t("pos.cart.addCustomer")}
          leading={customerTile}
          onPress={() => onChoose("customer")}
        />
      )}
      <ListRow
        title={
          cartDiscount
            ? t("pos.discount.off", { discount: formatDiscount(cartDiscount) })
            : t("pos.discount.add")
        }
        subtitle={cartDiscount ? t("pos.discount.cart") : undefined}
        leading={<IconTile icon="sale-outline" tone="orange" />}
        onPress={() => onChoose("discount")}
      />
    </>
  );
}

export function CartSheet({ pricedCart, productsById, onClose }: CartSheetProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { business, formatMoney } = workspace;
  const { requestConfirmation, showToast } = useFeedback();
  const register = useRegisterStore();
  const setCartAside = useHoldCart();
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const [option, setOption] = useState<"customer" | "discount" | null>(null);
  const editedLine = useCart().cartLines.find(line => line.productId === editedProductId);

  async function clearCart(): Promise<void> {
    const confirmation = {
      title: t("pos.cart.clearTitle"),
      message: t("pos.cart.clearMessage"),
      confirmLabel: t("pos.cart.clear"),
      isDestructive: true
    };
    if (await requestConfirmation(confirmation)) register.setState(EMPTY_CART);
  }

  function holdCurrentCart(): void {
    setCartAside();
    showToast(t("pos.cart.held"));
  }

  function returnToCart(): void {
    setOption(null);
    setEditedProductId(null);
  }

  if (option === "customer")
    return (
      <CustomerPicker
        onSelect={customer => register.setState({ customer })}
        onClose={returnToCart}
      />
    );
  if (option === "discount" || editedLine) {
    const productName = editedLine && productsById.get(editedLine.productId)?.name;
    return (
      <Sheet key="edit" title={productName ?? t("pos.discount.cart")} onClose={returnToCart}>
        <CartEditForm productsById={productsById} line={editedLine} onDone={returnToCart} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("pos.cart.title")} onClose={onClose}>
      {pricedCart.lines.map(line => (
        <CartLineRow
          key={line.productId}
          productId={line.productId}
          name={line.description}
          qty={line.qty}
          amount={formatMoney(calculateLineAmount(line, business.currency))}
          detail={describeLine(line, workspace)}
          isMeasured={productsById.get(line.productId)?.unit !== "each"}
          onEdit={setEditedProductId}
        />
      ))}
      <Gutter>
        <Divider />
      </Gutter>
      <CartOptions onChoose={setOption} />
      <Gutter>
        <Divider />
        <ReceiptRows rows={buildTotalRows(pricedCart, business.pricesIncludeTax, workspace)} />
        <Row gap="sm">
          <Button label={t("pos.cart.clear")} variant="danger" isFlexible onPress={clearCart} />
          <Button
            label={t("pos.cart.hold")}
            icon="pause"
            variant="tonal"
            isFlexible
            onPress={holdCurrentCart}
          />
        </Row>
      </Gutter>
    </Sheet>
  );
}
