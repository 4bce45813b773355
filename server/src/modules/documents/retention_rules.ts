import Big from "big.js";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { DocumentLine, StoredDocument } from "./document_schemas";
import { selectHeldRetention } from "./retention_repository";

function findRetentionLine(document: StoredDocument): DocumentLine | undefined {
  return document.lines.find(line => line.retentionProjectId !== null);
}

/** Returns what the invoice withholds before tax, which is negative for a release. */
export function getRetainedAmount(document: StoredDocument): Big {
  return new Big(findRetentionLine(document)?.subtotal ?? 0).neg();
}

/** Refuses to credit or repeat an invoice whose retention belongs to a billing schedule. */
export function assertNoRetention(document: StoredDocument): void {
  if (findRetentionLine(document))
    throw new ApiError("INVOICE_HAS_RETENTION", `documentId ${document.id} has a retention line`);
}

/** Refuses to cancel an invoice whose retention a later invoice has released. */
export async function assertRetentionHeld(
  transaction: Transaction,
  document: StoredDocument
): Promise<void> {
  const projectId = findRetentionLine(document)?.retentionProjectId;
  if (!projectId) return;
  const heldAmount = await selectHeldRetention(transaction, projectId);
  if (getRetainedAmount(document).lte(heldAmount)) return;
  throw new ApiError(
    "RETENTION_ALREADY_RELEASED",
    `documentId ${document.id} withholds more than heldAmount ${heldAmount} of projectId ${projectId}`
  );
}
