import Big from "big.js";
import { roundAmount, sumDecimals, toAmountString } from "./money";

export interface PricingLine {
  qty: string;
  unitPrice: string;
  /** A fraction: "0.2" is 20%. */
  taxRate: string;
  discountPct: string;
  /** Subtracted after `discountPct` and before tax. */
  discountAmount?: string;
}

export interface PricingInput {
  currency: string;
  pricesIncludeTax: boolean;
  lines: readonly PricingLine[];
}

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

export interface DocumentTotals extends Totals {
  /** The totals of each input line, in input order. */
  lines: Totals[];
}

/** Returns the line's amount after discounts: gross if prices include tax, otherwise net. */
export function calculateLineAmount(line: PricingLine, currency: string): Big {
  const payableFraction = new Big(100).minus(line.discountPct).times("0.01");
  const amount = new Big(line.qty).times(line.unitPrice).times(payableFraction);
  return roundAmount(amount, currency).minus(line.discountAmount ?? 0);
}

export function calculateLineTotals(
  line: PricingLine,
  { currency, pricesIncludeTax }: Omit<PricingInput, "lines">
): Totals {
  const amount = calculateLineAmount(line, currency);
  const taxDivisor = pricesIncludeTax ? new Big(1).plus(line.taxRate) : 1;
  const tax = roundAmount(amount.times(line.taxRate).div(taxDivisor), currency);
  const subtotal = pricesIncludeTax ? amount.minus(tax) : amount;
  return {
    subtotal: toAmountString(subtotal, currency),
    tax: toAmountString(tax, currency),
    total: toAmountString(subtotal.plus(tax), currency)
  };
}

/** Rounds each line's amount, then the tax on that rounded amount, and adds the lines up. */
export function calculateDocumentTotals(input: PricingInput): DocumentTotals {
  const lines = input.lines.map(line => calculateLineTotals(line, input));
  const sumField = (field: keyof Totals): string =>
    toAmountString(sumDecimals(lines.map(line => line[field])), input.currency);
  return { subtotal: sumField("subtotal"), tax: sumField("tax"), total: sumField("total"), lines };
}
