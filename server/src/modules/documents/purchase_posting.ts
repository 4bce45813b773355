import { debitAccount } from "../ledger/ledger_service";
import type { Operation } from "./document_access";
import { postDocumentEntry, type PostingEvent, type SidePosting } from "./document_journal";
import type { PostedDocument } from "./document_schemas";

async function postCost(
  operation: Operation,
  document: PostedDocument,
  event: PostingEvent
): Promise<void> {
  if (document.kind === "purchaseOrder") return;
  const { isTaxRegistered } = operation.member.business;
  await postDocumentEntry(operation, document, event, [
    debitAccount("costOfGoodsSold", document.subtotal),
    debitAccount(isTaxRegistered ? "taxPaid" : "costOfGoodsSold", document.tax)
  ]);
}

export const purchasePosting: SidePosting = {
  postIssue: (operation, document) => postCost(operation, document, "issue"),
  postCancellation: (operation, document) => postCost(operation, document, "cancellation")
};
