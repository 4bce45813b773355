import Big from "big.js";
import { getCurrencyDigits } from "./currencies";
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

export function sumTotals(lines: readonly Totals[], currency: string): Totals {
  const sumField = (field: keyof Totals): string =>
    toAmountString(sumDecimals(lines.map(line => line[field])), currency);
  return { subtotal: sumField("subtotal"), tax: sumField("tax"), total: sumField("total") };
}

/** Rounds each line's amount, then the tax on that rounded amount, and adds the lines up. */
export function calculateDocumentTotals(input: PricingInput): DocumentTotals {
  const lines = input.lines.map(line => calculateLineTotals(line, input));
  return { ...sumTotals(lines, input.currency), lines };
}

/**
 * Splits `discountAmount` in proportion to `amounts`, by largest remainder with ties to the first.
 * A discount above the sum of `amounts` is reduced to that sum.
 */
export function spreadDiscount(
  discountAmount: Big.BigSource,
  amounts: readonly Big[],
  currency: string
): string[] {
  const total = sumDecimals(amounts);
  if (total.lte(discountAmount)) return amounts.map(amount => toAmountString(amount, currency));
  const unitsPerMajor = new Big(10).pow(getCurrencyDigits(currency));
  const discountUnits = roundAmount(discountAmount, currency).times(unitsPerMajor);
  const shares = amounts.map(amount => {
    const dividend = discountUnits.times(amount);
    const remainder = dividend.mod(total);
    return { units: dividend.minus(remainder).div(total), remainder };
  });
  const leftoverCount = discountUnits
    .minus(sumDecimals(shares.map(share => share.units)))
    .toNumber();
  const roundedUpShares = [...shares]
    .sort((a, b) => b.remainder.cmp(a.remainder))
    .slice(0, leftoverCount);
  for (const share of roundedUpShares) share.units = share.units.plus(1);
  return shares.map(share => toAmountString(share.units.div(unitsPerMajor), currency));
}

export interface RefundableLine {
  qty: string;
  refundedQty: string;
  tax: string;
  total: string;
}

/** Takes the difference of two cumulative shares, so that all refunds add up to the line exactly. */
export function calculateRefundShare(line: RefundableLine, qty: string, currency: string): Totals {
  function calculateCumulativeShare(cumulativeQty: Big): { total: Big; tax: Big } {
    const total = roundAmount(cumulativeQty.times(line.total).div(line.qty), currency);
    return {
      total,
      tax: total.eq(0) ? total : roundAmount(total.times(line.tax).div(line.total), currency)
    };
  }
  const before = calculateCumulativeShare(new Big(line.refundedQty));
  const after = calculateCumulativeShare(new Big(line.refundedQty).plus(qty));
  const total = after.total.minus(before.total);
  const tax = after.tax.minus(before.tax);
  return {
    subtotal: toAmountString(total.minus(tax), currency),
    tax: toAmountString(tax, currency),
    total: toAmountString(total, currency)
  };
}
