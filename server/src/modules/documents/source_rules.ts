import {
  calculateRefundShare,
  getUnconvertedQty,
  isCreditNoteKind,
  NEXT_DOCUMENT_KINDS,
  sumDecimals,
  sumTotals
} from "@tradehall/shared";
import Big from "big.js";
import { ApiError } from "../../http/api_error";
import { assertActive } from "./document_access";
import type { DocumentLine, DocumentSummary, StoredDocument } from "./document_schemas";
import type { Draft, DraftLine } from "./document_write_repository";
import { assertNoRetention } from "./retention_rules";

export function findSourceLine(
  source: StoredDocument | null,
  line: Pick<DraftLine, "sourceLineNumber">
): DocumentLine | undefined {
  return source?.lines.find(candidate => candidate.lineNumber === line.sourceLineNumber);
}

function createMismatchError(field: string, source: StoredDocument): ApiError {
  return new ApiError(
    "VALIDATION_FAILED",
    `${field} does not match sourceDocumentId ${source.id}`,
    { field }
  );
}

function assertLineFits(
  draft: Draft,
  line: DraftLine,
  index: number,
  source: StoredDocument
): void {
  if (line.sourceLineNumber === null) return;
  const sourceLine = findSourceLine(source, line);
  const isFirstUse =
    draft.lines.findIndex(other => other.sourceLineNumber === line.sourceLineNumber) === index;
  if (
    !isFirstUse ||
    sourceLine?.productId !== line.productId ||
    !new Big(line.unitsPerPack).eq(sourceLine.unitsPerPack)
  ) {
    throw createMismatchError(`lines.${index}.sourceLineNumber`, source);
  }
  const remainingQty = getUnconvertedQty(source, sourceLine).toFixed();
  if (new Big(line.qty).lte(remainingQty)) return;
  throw new ApiError(
    "QUANTITY_EXCEEDS_SOURCE",
    `qty ${line.qty} exceeds remaining quantity ${remainingQty} of lineNumber ${sourceLine.lineNumber} in documentId ${source.id}`,
    { parameters: { remainingQty, name: line.description, number: source.number ?? "" } }
  );
}

/** Checks that `draft` continues `source`, and takes no more than `successors` have left of it. */
export function assertFitsSource(
  draft: Draft,
  source: StoredDocument,
  successors: DocumentSummary[]
): void {
  assertActive(source);
  assertNoRetention(source);
  if (NEXT_DOCUMENT_KINDS[source.kind] !== draft.kind) throw createMismatchError("kind", source);
  for (const field of ["contactId", "locationId"] as const) {
    if (draft[field] !== source[field]) throw createMismatchError(field, source);
  }
  draft.lines.forEach((line, index) => assertLineFits(draft, line, index, source));
  if (!isCreditNoteKind(draft.kind)) return;
  const creditedTotal = sumDecimals(
    successors.filter(note => note.status !== "draft").map(note => note.total)
  );
  if (creditedTotal.plus(draft.total).lte(source.total)) return;
  throw new ApiError(
    "CREDIT_NOTE_EXCEEDS_SOURCE",
    `total ${draft.total} and credited total ${creditedTotal.toFixed()} exceed total ${source.total} of documentId ${source.id}`,
    { parameters: { number: source.number } }
  );
}

const PRICE_FIELDS = ["unitPrice", "taxRate", "discountPct"] as const;

/** Prices a credit note's lines as shares of their source lines, so that the parts add up exactly. */
export function applySourceShares(
  draft: Draft,
  source: StoredDocument | null,
  currency: string
): Draft {
  if (!isCreditNoteKind(draft.kind) || draft.statedTax !== null) return draft;
  const lines = draft.lines.map(line => {
    const sourceLine = findSourceLine(source, line);
    if (!sourceLine || PRICE_FIELDS.some(field => !new Big(line[field]).eq(sourceLine[field])))
      return line;
    const refundableLine = { ...sourceLine, refundedQty: sourceLine.convertedQty };
    return { ...line, ...calculateRefundShare(refundableLine, line.qty, currency) };
  });
  return { ...draft, ...sumTotals(lines, currency), lines };
}
