import { isCreditNoteKind, type DocumentSide } from "@tradehall/shared";
import type { JournalLine } from "../ledger/ledger_schemas";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import type { Operation } from "./document_access";
import type { PostedDocument } from "./document_schemas";

export const CONTACT_ACCOUNT_KEYS = { sales: "receivables", purchases: "payables" } as const;

/** Returns the line that adds `amount` to what a customer owes, or to what a supplier is owed. */
export function buildDebtLine(
  { side, contactId }: { side: DocumentSide; contactId: string },
  amount: string
): JournalLine {
  const buildLine = side === "sales" ? debitAccount : creditAccount;
  return { ...buildLine(CONTACT_ACCOUNT_KEYS[side], amount), contactId };
}

export function negateLines(lines: JournalLine[]): JournalLine[] {
  return lines.map(line => ({ ...line, amount: line.amount.neg() }));
}

export type PostingEvent = "issue" | "cancellation";

/**
 * Posts the document's debt against `oppositeLines`, which are given as for an invoice or bill.
 * A credit note negates them, and so does a cancellation, which is dated like the document.
 */
export function postDocumentEntry(
  { transaction, member }: Operation,
  document: PostedDocument,
  event: PostingEvent,
  oppositeLines: JournalLine[]
): Promise<void> {
  const lines = [buildDebtLine(document, document.total), ...oppositeLines];
  const isCancellation = event === "cancellation";
  return postJournalEntry(transaction, {
    businessId: member.business.id,
    locationId: document.locationId,
    sourceKind: isCancellation ? "documentCancellation" : "document",
    sourceId: document.id,
    occurredAt: new Date(document.issuedAt),
    lines: isCreditNoteKind(document.kind) === isCancellation ? lines : negateLines(lines)
  });
}

export function postOpeningBalance(
  operation: Operation,
  document: PostedDocument,
  event: PostingEvent
): Promise<void> {
  const { amount } = buildDebtLine(document, document.total);
  return postDocumentEntry(operation, document, event, [creditAccount("ownersEquity", amount)]);
}

/** What a side does in the books. Neither function is called for an opening balance. */
export interface SidePosting {
  /** Runs before the number is allocated, so that products are locked before the counter. */
  postIssue(operation: Operation, document: PostedDocument): Promise<void>;
  postCancellation(operation: Operation, document: PostedDocument): Promise<void>;
}
