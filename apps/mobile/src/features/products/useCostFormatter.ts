import { getCurrencyDigits } from "@tradehall/shared";
import Big from "big.js";
import { useWorkspace } from "../business/workspace";

const SIGNIFICANT_DIGITS = 2;

/** Shows a calculated cost in the currency's digits, with more only if it is too small for them. */
export function useCostFormatter(): (cost: Big.BigSource) => string {
  const { business, formatMoney } = useWorkspace();
  return cost => {
    const value = new Big(cost);
    const significantDecimals = SIGNIFICANT_DIGITS - 1 - value.e;
    return formatMoney(
      value.round(Math.max(getCurrencyDigits(business.currency), significantDecimals))
    );
  };
}
