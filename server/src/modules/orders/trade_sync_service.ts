import type { TradeParty } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { findMember } from "../businesses/access_service";
import { loadDocument, lockDocument } from "../documents/document_access";
import type { DocumentChange } from "../documents/document_jobs";
import type { StoredDocument } from "../documents/document_schemas";
import { closeOrder } from "../documents/order_closing_service";
import { lockOrder } from "./order_access";
import { publishOrderChange, recordStatus } from "./order_events";
import { hasGoodsToReceive } from "./order_query_service";
import { selectOrderIdOfDocument } from "./order_read_repository";
import type { OrderRecord } from "./order_schemas";
import { cancelPartyDocument, isCancellable } from "./order_status_service";
import { linkBuyerContact } from "./seller_order_service";
import { publishTradeChange } from "./trade_document_service";
import { sendOrderInvoice } from "./trade_sending_service";

/** Writes one party's contact and order document after the other party's step. It posts nothing. */
export function syncOrderParty(
  context: ServerContext,
  { orderId, party }: { orderId: string; party: TradeParty }
): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    if (party === "seller") await linkBuyerContact(transaction, order, now);
    if (order.status === "cancelled") await cancelPartyDocument(transaction, order, party, now);
  });
}

/** A receipt delivers a shipped order. Once all that was confirmed is in, the rest is not expected. */
async function followReceipts(
  transaction: Transaction,
  context: ServerContext,
  order: OrderRecord,
  purchaseOrder: StoredDocument
): Promise<void> {
  if (purchaseOrder.fulfilment === null) return;
  if (order.status === "shipped") {
    const change = { status: "delivered", party: "buyer", note: "" } as const;
    await recordStatus(transaction, context, order, change);
  }
  if (purchaseOrder.fulfilment === "partial" && !hasGoodsToReceive(order, purchaseOrder))
    await closeOrder(transaction, purchaseOrder);
}

/** Carries a change in a business's own document over to the order, and to the other party. */
export function syncLinkedDocument(
  context: ServerContext,
  { businessId, documentId, userId }: DocumentChange
): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const member = await findMember(transaction, businessId, userId);
    const { business } = requireRecord(member, `businessId ${businessId}`);
    const changed = await loadDocument(transaction, business, documentId, now);
    await publishTradeChange(transaction, context, changed);

    const isInvoice = changed.kind === "invoice";
    const orderDocumentId = isInvoice ? changed.sourceDocumentId : documentId;
    const orderId = await selectOrderIdOfDocument(transaction, orderDocumentId);
    if (!orderId) return;
    const order = await lockOrder(transaction, orderId);
    const document = await lockDocument(transaction, business, documentId, now);
    const party = document.side === "sales" ? "seller" : "buyer";
    if (document.status !== "cancelled") {
      if (isInvoice) await sendOrderInvoice(transaction, context, userId, order, document);
      if (party === "buyer") await followReceipts(transaction, context, order, document);
    } else if (!isInvoice && (await isCancellable(transaction, order))) {
      await recordStatus(transaction, context, order, { status: "cancelled", party, note: "" });
    }
    await publishOrderChange(transaction, context, order);
  });
}
