import { MAX_SALE_LINE_COUNT, requiresDiscountPermission } from "@tradehall/shared";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useAppRuntime, useServices } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";
import type { PricedCart } from "./cart";
import { changeCartQuantity, holdCart, useRegisterStore, type HeldCart } from "./registerStore";

/** The returned function is stable, so that memoized tiles can take it. */
export function useAddToCart(): (productId: string, qty: string) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const register = useRegisterStore();
  return useCallback(
    (productId, qty) => {
      if (changeCartQuantity(register, productId, qty)) haptics.playFeedback("selection");
      else showToast(t("pos.cart.full", { limit: MAX_SALE_LINE_COUNT }));
    },
    [register, haptics, showToast, t]
  );
}

export function useHoldCart(): (nextCart?: HeldCart) => void {
  const { services, clock } = useAppRuntime();
  const register = useRegisterStore();
  return nextCart =>
    holdCart(
      register,
      { id: services.device.generateId(), heldAt: clock.getNow().toISOString() },
      nextCart
    );
}

/** Returns a function that tells whether the member may give the cart's discounts. */
export function useDiscountCheck(): (cart: PricedCart) => boolean {
  const { business, hasPermission } = useWorkspace();
  return cart =>
    hasPermission("pos.discount") || !requiresDiscountPermission(cart.lines, business.currency);
}
