import Big from "big.js";
import { sumDecimals } from "./money";
import { UNRESTRICTED_DISCOUNT_PCT } from "./permissions";
import { calculateLineAmount, type PricingLine } from "./pricing";

export const TENDER_METHODS = ["cash", "card"] as const;
export type TenderMethod = (typeof TENDER_METHODS)[number];

/** Returns whether any line's percentage, or all discounts together, exceed the unrestricted one. */
export function requiresDiscountPermission(
  lines: readonly PricingLine[],
  currency: string
): boolean {
  if (lines.some(line => new Big(line.discountPct).gt(UNRESTRICTED_DISCOUNT_PCT))) return true;
  const amounts = lines.map(line => calculateLineAmount(line, currency));
  const minimumAmounts = lines.map(line =>
    calculateLineAmount(
      { ...line, discountPct: UNRESTRICTED_DISCOUNT_PCT, discountAmount: "0" },
      currency
    )
  );
  return sumDecimals(amounts).lt(sumDecimals(minimumAmounts));
}
