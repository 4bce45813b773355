import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import {
  assertActive,
  createReadScope,
  lockDocument,
  lockMemberDocument,
  runOperation,
  type DocumentOwner,
  type DocumentReference
} from "./document_access";
import { selectDocumentChain } from "./document_read_repository";
import type { StoredDocument } from "./document_schemas";
import { updateDocumentClosed, updateDocumentStatus } from "./document_write_repository";

/** Stops expecting the rest of a locked order. It posts nothing. */
export async function closeOrder(transaction: Transaction, order: StoredDocument): Promise<void> {
  assertActive(order);
  if (order.fulfilment !== "partial") {
    const detail = `documentId ${order.id} is not a partly fulfilled order`;
    throw new ApiError("VALIDATION_FAILED", detail, { field: "isClosed" });
  }
  await updateDocumentClosed(transaction, order.id, true);
}

export function setOrderClosed(
  context: ServerContext,
  member: Member,
  reference: DocumentReference,
  isClosed: boolean
): Promise<void> {
  return runOperation(context, member, async operation => {
    const order = await lockMemberDocument(operation, reference);
    if (isClosed) await closeOrder(operation.transaction, order);
    else await updateDocumentClosed(operation.transaction, order.id, false);
  });
}

/** Cancels an order unless it has moved stock or is the source of a document. It posts nothing. */
export async function cancelUnusedOrder(
  transaction: Transaction,
  business: DocumentOwner,
  orderId: string,
  now: Date
): Promise<void> {
  const order = await lockDocument(transaction, business, orderId, now);
  const chain = await selectDocumentChain(transaction, createReadScope(business, now), orderId);
  const hasSuccessor = chain.some(
    link => link.sourceDocumentId === orderId && link.status !== "cancelled"
  );
  if (order.fulfilment === null && !hasSuccessor)
    await updateDocumentStatus(transaction, orderId, "cancelled");
}
