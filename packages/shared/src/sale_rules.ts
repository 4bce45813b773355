import Big from "big.js";
import { sumDecimals, toAmountString } from "./money";
import { UNRESTRICTED_DISCOUNT_PCT } from "./permissions";
import {
  calculateLineAmount,
  calculateLineTotals,
  sumTotals,
  type PricingLine,
  type RefundableLine,
  type Totals
} from "./pricing";

export const TENDER_METHODS = ["cash", "card", "account"] as const;
export const MAX_TENDER_COUNT = 20;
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

interface Tender {
  method: TenderMethod;
  amount: string;
}

export function sumTenders(tenders: readonly Tender[], method: TenderMethod): Big {
  return sumDecimals(
    tenders.filter(tender => tender.method === method).map(tender => tender.amount)
  );
}

/** A refund first cancels what the sale put on account, so that unpaid goods are not paid out. */
export function calculateAccountCredit(
  sale: { tenders: readonly Tender[]; refunds: readonly { accountAmount: string }[] },
  refundTotal: string,
  currency: string
): string {
  const creditedAmount = sumDecimals(sale.refunds.map(refund => refund.accountAmount));
  const owedAmount = sumTenders(sale.tenders, "account").minus(creditedAmount);
  return toAmountString(owedAmount.lt(refundTotal) ? owedAmount : refundTotal, currency);
}

/** Returns the figures of a sale that is not recorded yet, in the form of a recorded one. */
export function calculateUnrefundedSale<Line extends PricingLine>(
  { lines, pricesIncludeTax }: { lines: readonly Line[]; pricesIncludeTax: boolean },
  currency: string
): Totals & { lines: (Line & RefundableLine)[]; refunds: never[]; refundedTotal: string } {
  const pricedLines = lines.map(line => ({
    ...line,
    ...calculateLineTotals(line, { currency, pricesIncludeTax }),
    refundedQty: "0"
  }));
  return {
    ...sumTotals(pricedLines, currency),
    lines: pricedLines,
    refunds: [],
    refundedTotal: "0"
  };
}
