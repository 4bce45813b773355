import Big from "big.js";
import type { Quotation, RequestDetail } from "./queries";

export interface ComparedQuotation extends Quotation {
  missingLineCount: number;
  isCheapest: boolean;
  isFastest: boolean;
}

export function hasOneCurrency(quotations: Quotation[]): boolean {
  return new Set(quotations.map(quotation => quotation.currency)).size <= 1;
}

/**
 * Sorts the most complete quotations first, then by total. Only an acceptable quotation of every
 * line can be the cheapest or fastest, and totals in different currencies are not compared.
 */
export function compareQuotations({ quotations, lines }: RequestDetail): ComparedQuotation[] {
  const candidates = quotations.filter(
    quotation => quotation.status === "sent" && quotation.lines.length === lines.length
  );
  return quotations
    .map(quotation => {
      const isRanked = candidates.length > 1 && candidates.includes(quotation);
      return {
        ...quotation,
        missingLineCount: lines.length - quotation.lines.length,
        isCheapest:
          isRanked &&
          hasOneCurrency(candidates) &&
          candidates.every(({ total }) => new Big(quotation.total).lte(total)),
        isFastest:
          isRanked && candidates.every(({ leadDayCount }) => quotation.leadDayCount <= leadDayCount)
      };
    })
    .sort(
      (first, second) =>
        first.missingLineCount - second.missingLineCount ||
        first.currency.localeCompare(second.currency) ||
        new Big(first.total).cmp(second.total)
    );
}
