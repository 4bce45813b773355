import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton, IconTile, ListRow, Sheet, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { priceCart } from "../cart";
import type { ProductsById } from "../productIndex";
import { useRegisterStore, type HeldCart } from "../registerStore";
import { useHoldCart } from "../useCartActions";

/** Shows while any cart is held. Resuming one holds the current cart in its place. */
export function HeldCartsButton({
  productsById
}: {
  productsById: ProductsById;
}): ReactElement | null {
  const { t } = useTranslation();
  const { business, formatMoney, formatTime } = useWorkspace();
  const heldCarts = useStore(useRegisterStore(), state => state.heldCarts);
  const swapCart = useHoldCart();
  const [isOpen, setIsOpen] = useState(false);
  if (heldCarts.length === 0) return null;

  function renderHeldCart(heldCart: HeldCart): ReactElement {
    const { lines, total } = priceCart(heldCart.cart, productsById, business);
    return (
      <ListRow
        key={heldCart.id}
        title={
          heldCart.cart.customer?.name ??
          t("pos.heldCarts.heldAt", { time: formatTime(heldCart.heldAt) })
        }
        subtitle={lines.map(line => line.description).join(", ")}
        leading={<IconTile icon="basket-outline" tone="amber" />}
        trailing={<Text variant="rowTitle">{formatMoney(total)}</Text>}
        onPress={() => {
          setIsOpen(false);
          swapCart(heldCart);
        }}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="pause"
        tone="amber"
        label={t("pos.heldCarts.open", { count: heldCarts.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("pos.heldCarts.title")} onClose={() => setIsOpen(false)}>
          {heldCarts.map(renderHeldCart)}
        </Sheet>
      )}
    </>
  );
}
