import { randomUUID } from "node:crypto";
import { allocatePayment, isCreditNoteKind, isPayableKind } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { toBookingTime } from "../accounts/booking";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import { allocateDocumentNumber } from "../numbering/number_service";
import {
  assertActive,
  loadDocument,
  loadSourceDocument,
  lockMemberDocument,
  runOperation,
  type DocumentReference,
  type Operation
} from "./document_access";
import { announceDocumentChange } from "./document_jobs";
import { postOpeningBalance } from "./document_journal";
import { listSuccessors } from "./document_query_service";
import type { IssuedDocument, StoredDocument } from "./document_schemas";
import { updateDocumentIssued, updateDocumentStatus } from "./document_write_repository";
import { assertCreditNotOverdrawn, savePayment } from "./payment_service";
import { purchasePosting } from "./purchase_posting";
import { deleteRecurrence } from "./recurrence_repository";
import { assertRetentionHeld } from "./retention_rules";
import { salesPosting } from "./sales_posting";
import { emitInvoiceEvent } from "./invoice_events";

const POSTING_BY_SIDE = { sales: salesPosting, purchases: purchasePosting };

/** Sets a sent quotation or order to accepted; a repeat changes nothing. The caller holds its lock. */
export async function markAccepted(
  transaction: Transaction,
  document: StoredDocument
): Promise<void> {
  assertActive(document);
  if (isPayableKind(document.kind) || isCreditNoteKind(document.kind)) {
    throw new ApiError(
      "VALIDATION_FAILED",
      `documentId ${document.id} of kind ${document.kind} cannot be accepted`
    );
  }
  await updateDocumentStatus(transaction, document.id, "accepted");
}

/** Spends a new credit note on what is left to pay of its source. The rest stays as credit. */
async function applyCreditNote(
  operation: Operation,
  creditNote: IssuedDocument,
  source: StoredDocument
): Promise<void> {
  const [allocation] = allocatePayment(creditNote.total, [source]);
  if (!allocation) return;
  await savePayment(operation, creditNote.side, {
    id: randomUUID(),
    locationId: creditNote.locationId,
    contactId: creditNote.contactId,
    accountKey: null,
    isRefund: false,
    amount: allocation.amount,
    paidOn: creditNote.issueDate,
    reference: creditNote.number,
    allocations: [allocation]
  });
}

/**
 * Numbers and posts a draft that `saveDraft` stored in this transaction. An opening balance keeps
 * its `originalNumber`, outside the business's own sequence.
 */
export async function issueSavedDraft(
  operation: Operation,
  documentId: string,
  originalNumber?: string
): Promise<void> {
  const { transaction, member, now } = operation;
  const { business, userId } = member;
  const draft = await loadDocument(transaction, business, documentId, now);
  const issuedAt = toBookingTime(business, draft.issueDate, now);
  const document = { ...draft, issuedAt: issuedAt.toISOString() };
  if (document.isOpeningBalance) await postOpeningBalance(operation, document, "issue");
  else await POSTING_BY_SIDE[document.side].postIssue(operation, document);

  const number =
    originalNumber ??
    (await allocateDocumentNumber(transaction, business, document.kind, issuedAt));
  const status = isPayableKind(document.kind) && new Big(document.total).eq(0) ? "paid" : "sent";
  await updateDocumentIssued(transaction, documentId, { status, number, userId, issuedAt });

  const source = await loadSourceDocument(operation, document);
  if (source && isCreditNoteKind(document.kind))
    await applyCreditNote(operation, { ...document, number }, source);
  else if (source) await markAccepted(transaction, source);
  await announceDocumentChange(transaction, member, document);
  await emitInvoiceEvent(operation, documentId, "issued");
  await recordActivity(transaction, member, {
    kind: "documentIssued",
    subjectId: documentId,
    locationId: document.locationId,
    parameters: { number, totalAmount: document.total },
    occurredAt: now
  });
}

export function acceptDocument(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<void> {
  return runOperation(context, member, async operation =>
    markAccepted(operation.transaction, await lockMemberDocument(operation, reference))
  );
}

async function assertCancellable(operation: Operation, document: IssuedDocument): Promise<void> {
  const { id, kind, lines, paidAmount } = document;
  if ((await listSuccessors(operation, id)).length > 0) {
    throw new ApiError(
      "DOCUMENT_HAS_SUCCESSOR",
      `documentId ${id} is the source of another document`
    );
  }
  if (new Big(paidAmount).gt(0)) {
    throw new ApiError("DOCUMENT_HAS_PAYMENTS", `documentId ${id} has paidAmount ${paidAmount}`);
  }
  await assertRetentionHeld(operation.transaction, document);
  if (
    (kind === "order" || kind === "purchaseOrder") &&
    lines.some(line => new Big(line.movedQty).gt(0))
  ) {
    throw new ApiError(
      "DOCUMENT_HAS_MOVED_STOCK",
      `documentId ${id} has lines with movedQty above 0`
    );
  }
}

/** Cancels an issued document, which keeps its number. A repeat changes nothing. */
export function cancelDocument(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const document = await lockMemberDocument(operation, reference);
    if (document.status === "cancelled") return;
    assertActive(document);
    await assertCancellable(operation, document);
    if (document.isOpeningBalance) await postOpeningBalance(operation, document, "cancellation");
    else await POSTING_BY_SIDE[document.side].postCancellation(operation, document);
    await updateDocumentStatus(transaction, document.id, "cancelled");
    await deleteRecurrence(transaction, document.id);
    await announceDocumentChange(transaction, member, document);
    await emitInvoiceEvent(operation, document.id, "cancelled");
    await assertCreditNotOverdrawn(transaction, document);
    await recordActivity(transaction, member, {
      kind: "documentCancelled",
      subjectId: document.id,
      locationId: document.locationId,
      parameters: { number: document.number },
      occurredAt: now
    });
  });
}
