import Big from "big.js";
import { sumDecimals, toAmountString } from "./money";
import {
  calculateLineTotals,
  spreadDiscount,
  sumTotals,
  type PricingInput,
  type PricingLine,
  type Totals
} from "./pricing";

/** Each side is also the module whose permissions guard it. */
export const DOCUMENT_SIDES = ["sales", "purchases"] as const;
export type DocumentSide = (typeof DOCUMENT_SIDES)[number];

export const KINDS_BY_SIDE = {
  sales: ["quote", "order", "invoice", "creditNote"],
  purchases: ["purchaseOrder", "bill", "supplierCreditNote"]
} as const;
export const DOCUMENT_KINDS = [...KINDS_BY_SIDE.sales, ...KINDS_BY_SIDE.purchases] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = [
  "draft",
  "sent",
  "accepted",
  "partlyPaid",
  "paid",
  "cancelled"
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const PAYMENT_METHODS = ["cash", "bank", "card", "credit"] as const;

export const RECURRENCE_FREQUENCIES = ["weekly", "monthly", "quarterly", "yearly"] as const;
export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

export const PAYABLE_KIND_BY_SIDE = { sales: "invoice", purchases: "bill" } as const;

/** The kind that each kind converts to. */
export const NEXT_DOCUMENT_KINDS: Partial<Record<DocumentKind, DocumentKind>> = {
  quote: "order",
  order: "invoice",
  invoice: "creditNote",
  purchaseOrder: "bill",
  bill: "supplierCreditNote"
};

export function getDocumentSide(kind: DocumentKind): DocumentSide {
  return KINDS_BY_SIDE.sales.some(salesKind => salesKind === kind) ? "sales" : "purchases";
}

export function isPayableKind(kind: DocumentKind): boolean {
  return kind === "invoice" || kind === "bill";
}

export function isCreditNoteKind(kind: DocumentKind): boolean {
  return kind === "creditNote" || kind === "supplierCreditNote";
}

/** Returns whether a document with `status` is issued and not cancelled. */
export function isActiveStatus(status: DocumentStatus): boolean {
  return status !== "draft" && status !== "cancelled";
}

/** Returns what the next document may still take of a line. A closed order ends at what has moved. */
export function getUnconvertedQty(
  document: { isClosed: boolean },
  line: { qty: string; movedQty: string; convertedQty: string }
): Big {
  return new Big(document.isClosed ? line.movedQty : line.qty).minus(line.convertedQty);
}

// spreadDiscount caps each share at its weight, so the weights are scaled above any stated tax.
const WEIGHT_SCALE = "1e18";

/** Prices each line and adds them up. A non-null `statedTax` is spread over the lines as their tax. */
export function calculateStatedTotals<Line extends PricingLine>(
  input: Omit<PricingInput, "lines"> & { lines: readonly Line[] },
  statedTax: string | null
): Totals & { lines: (Line & Totals)[] } {
  const { currency } = input;
  const pricedLines = input.lines.map(line => ({ ...line, ...calculateLineTotals(line, input) }));
  const totals = sumTotals(pricedLines, currency);
  if (statedTax === null) return { ...totals, lines: pricedLines };
  const weightField = new Big(totals.tax).gt(0) ? "tax" : "total";
  const weights = pricedLines.map(line => new Big(line[weightField]).times(WEIGHT_SCALE));
  const taxes = spreadDiscount(statedTax, weights, currency);
  const lines = pricedLines.map((line, index) => {
    const tax = taxes[index] ?? "0";
    const subtotal = input.pricesIncludeTax ? new Big(line.total).minus(tax) : line.subtotal;
    return {
      ...line,
      subtotal: toAmountString(subtotal, currency),
      tax,
      total: toAmountString(sumDecimals([subtotal, tax]), currency)
    };
  });
  return { ...sumTotals(lines, currency), lines };
}

export interface Allocation {
  /** The id of an invoice, bill or on-account sale. */
  itemId: string;
  amount: string;
}

/** Fills `items` in order until `amount` runs out. */
export function allocatePayment(
  amount: Big.BigSource,
  items: readonly { id: string; openAmount: string }[]
): Allocation[] {
  let remainingAmount = new Big(amount);
  return items.flatMap(item => {
    const share = remainingAmount.lt(item.openAmount) ? remainingAmount : new Big(item.openAmount);
    remainingAmount = remainingAmount.minus(share);
    return share.gt(0) ? [{ itemId: item.id, amount: share.toFixed() }] : [];
  });
}
