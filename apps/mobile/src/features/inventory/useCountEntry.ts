import { MAX_COUNT_LINE_COUNT } from "@tradehall/shared";
import Big from "big.js";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useWorkspace } from "../business/workspace";
import type { RegisterProduct } from "../pos/catalogStore";
import { usePendingQuantities } from "../pos/localStock";
import { useCountDraft } from "./countDraft";

/** Returns a function that enters a product's counted quantity, and returns false at the limit. */
export function useCountEntry(): (product: RegisterProduct, qty: string) => boolean {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { businessId, location, formatNumber } = useWorkspace();
  const { lines, setLine } = useCountDraft();
  const pendingQuantities = usePendingQuantities(businessId, location.id);

  return ({ id: productId, name, unit, stockLevel }, qty) => {
    if (!lines[productId] && Object.keys(lines).length >= MAX_COUNT_LINE_COUNT) {
      showToast(t("inventory.count.limit", { maximum: formatNumber(MAX_COUNT_LINE_COUNT) }));
      return false;
    }
    const expectedQty = new Big(stockLevel).minus(pendingQuantities.get(productId) ?? 0).toFixed();
    setLine({ productId, name, unit, qty, expectedQty });
    return true;
  };
}
