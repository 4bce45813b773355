import { onlineManager } from "@tanstack/react-query";
import Big from "big.js";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { describeError } from "../../i18n/describeError";
import { useStackNavigation } from "../../navigation/hooks";
import { useAccount } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import { useWorkspace } from "../business/workspace";
import type { PricedCart } from "./cart";
import { getCatalog } from "./catalogStore";
import { completeSale } from "./checkout";
import { findLocalShortage } from "./localStock";
import type { Payment } from "./payment";
import { useRegisterStore, type Shift } from "./registerStore";
import { useDiscountCheck } from "./useCartActions";

export interface Checkout {
  /** The cart being paid for, fixed at the moment the payment sheet opened. */
  chargedCart: PricedCart | null;
  isBusy: boolean;
  startPayment(cart: PricedCart): Promise<void>;
  cancelPayment(): void;
  takePayment(payment: Payment): Promise<void>;
}

export function useCheckout(shift: Shift, locationName: string): Checkout {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useStackNavigation();
  const register = useRegisterStore();
  const { business, formatNumber } = useWorkspace();
  const { showAlert } = useFeedback();
  const isDiscountPermitted = useDiscountCheck();
  const { haptics } = account.runtime.services;
  const [chargedCart, setChargedCart] = useState<PricedCart | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isPayingRef = useRef(false);

  function showShortage(name = "", availableQuantity = "0"): void {
    const messageKey = new Big(availableQuantity).eq(0) ? "pos.noneLeft" : "pos.shortage";
    haptics.playFeedback("error");
    showAlert(
      t("pos.insufficientStock"),
      t(messageKey, { name, quantity: formatNumber(availableQuantity), location: locationName })
    );
  }

  function showRefusal(error: unknown): void {
    const problem = getProblem(error);
    void account.queryClient.invalidateQueries();
    if (problem?.code === "SHIFT_CLOSED") register.setState({ shift: null });
    if (problem?.code === "INSUFFICIENT_STOCK")
      showShortage(problem.parameters?.name, problem.parameters?.availableQuantity);
    else showAlert(t("pos.notRecorded"), describeError(error));
  }

  async function startPayment(cart: PricedCart): Promise<void> {
    // Reset only here: a second tap can arrive after a sale completes but before its sheet closes.
    isPayingRef.current = false;
    if (!isDiscountPermitted(cart))
      return showAlert(t("pos.discount.tooLarge"), t("errors.DISCOUNT_DENIED"));
    if (business.allowsNegativeStock) return setChargedCart(cart);
    let shortage = findLocalShortage(account, business.id, shift.locationId, cart.lines);
    if (shortage && onlineManager.isOnline()) {
      // Stock may have arrived since the last sync. If this sync fails, the cached level stands.
      setIsBusy(true);
      await getCatalog(account, business.id, shift.locationId)
        .syncCatalog()
        .catch(() => undefined);
      setIsBusy(false);
      shortage = findLocalShortage(account, business.id, shift.locationId, cart.lines);
    }
    if (!shortage) return setChargedCart(cart);
    showShortage(
      cart.lines.find(line => line.productId === shortage.productId)?.description,
      shortage.availableQuantity
    );
  }

  async function takePayment(payment: Payment): Promise<void> {
    if (!chargedCart || isPayingRef.current) return;
    isPayingRef.current = true;
    setIsBusy(true);
    const { customer } = register.getState();
    try {
      const saleId = await completeSale(account, business, {
        ...payment,
        shift,
        contactId: customer?.id ?? null,
        contactName: customer?.name ?? null,
        lines: chargedCart.lines
      });
      haptics.playFeedback("success");
      navigation.navigate("Receipt", { saleId, isNewSale: true });
    } catch (error) {
      showRefusal(error);
    }
    setChargedCart(null);
    setIsBusy(false);
  }

  return {
    chargedCart,
    isBusy,
    startPayment,
    takePayment,
    cancelPayment: () => setChargedCart(null)
  };
}
