import { isActiveStatus } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { recordRemainingDelivery } from "../documents/delivery_service";
import { lockMemberDocument, type Operation } from "../documents/document_access";
import { lockSellerOrder } from "../orders/order_access";
import { recordStatus } from "../orders/order_events";
import { setTrackingNote, shipLockedOrder } from "../orders/seller_order_service";
import type { StopRecord } from "./run_schemas";

/** Ships the stop's marketplace order if it has not been shipped. Returns false if its order is cancelled. */
export async function dispatchStopOrder(
  context: ServerContext,
  operation: Operation,
  { marketOrderId, salesOrderId }: StopRecord,
  trackingNote: string
): Promise<boolean> {
  const { transaction, member } = operation;
  if (!salesOrderId) return true;
  const order = marketOrderId ? await lockSellerOrder(transaction, member, marketOrderId) : null;
  const salesOrder = await lockMemberDocument(operation, { side: "sales", id: salesOrderId });
  if (order?.status === "cancelled" || !isActiveStatus(salesOrder.status)) return false;
  if (order?.status === "confirmed") await shipLockedOrder(context, operation, order, trackingNote);
  if (order?.status === "shipped") await setTrackingNote(transaction, context, order, trackingNote);
  return true;
}

/** Changes nothing unless the stop has a marketplace order that is on its way. */
export async function trackStopOrder(
  context: ServerContext,
  { transaction, member }: Operation,
  { marketOrderId }: StopRecord,
  trackingNote: string
): Promise<void> {
  const order = marketOrderId ? await lockSellerOrder(transaction, member, marketOrderId) : null;
  if (order?.status === "shipped") await setTrackingNote(transaction, context, order, trackingNote);
}

/** The goods have been handed over, so a stock shortage shows as oversold instead of refusing the proof. */
export async function deliverStopOrder(
  context: ServerContext,
  { transaction, member, now }: Operation,
  stop: StopRecord,
  trackingNote: string
): Promise<void> {
  const business = { ...member.business, allowsNegativeStock: true };
  const operation = { transaction, now, member: { ...member, business } };
  if (!stop.salesOrderId || !(await dispatchStopOrder(context, operation, stop, trackingNote)))
    return;
  if (!stop.marketOrderId) {
    const salesOrder = await lockMemberDocument(operation, {
      side: "sales",
      id: stop.salesOrderId
    });
    return recordRemainingDelivery(operation, salesOrder);
  }
  const order = await lockSellerOrder(transaction, member, stop.marketOrderId);
  if (order.status === "shipped")
    await recordStatus(transaction, context, order, {
      status: "delivered",
      party: "seller",
      note: ""
    });
}
