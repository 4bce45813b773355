import {
  getUnconvertedQty,
  documentLineInputSchema,
  MAX_DOCUMENT_LINE_COUNT,
  newDocumentInputSchema,
  NEXT_DOCUMENT_KINDS,
  percentageSchema,
  type DocumentKind
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { DocumentDetail } from "./queries";

export const lineFormSchema = documentLineInputSchema.extend({ discountPct: percentageSchema });
export type LineValues = z.infer<typeof lineFormSchema>;

export const documentFormSchema = newDocumentInputSchema.extend({
  lines: z.array(lineFormSchema).min(1).max(MAX_DOCUMENT_LINE_COUNT)
});
export type DocumentValues = z.infer<typeof documentFormSchema>;

/** Returns the values of a new document of `kind`, which continues `original` or duplicates it. */
export function deriveValues(
  original: DocumentDetail,
  kind: DocumentKind
): Partial<DocumentValues> {
  const { id, contactId, locationId, notes, lines } = original;
  if (NEXT_DOCUMENT_KINDS[original.kind] !== kind) {
    return {
      contactId,
      locationId,
      notes,
      lines: lines.map(line => ({ ...line, sourceLineNumber: null }))
    };
  }
  // A bill receives whatever it covers beyond the receipts, so it starts from what has arrived.
  const billsReceipts =
    kind === "bill" && lines.some(line => new Big(line.movedQty).gt(line.convertedQty));
  return {
    contactId,
    locationId,
    sourceDocumentId: id,
    lines: lines.flatMap(line => {
      const qty = getUnconvertedQty({ isClosed: billsReceipts || original.isClosed }, line);
      return qty.gt(0) ? { ...line, qty: qty.toFixed(), sourceLineNumber: line.lineNumber } : [];
    })
  };
}
