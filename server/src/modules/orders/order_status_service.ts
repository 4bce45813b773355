import { canChangeOrderStatus, type RatingInput, type TradeParty } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { cancelUnusedOrder } from "../documents/order_closing_service";
import { saveRating } from "../marketplace/rating_service";
import { assertCanManageTrade, getOrderAccess, lockOrder } from "./order_access";
import { assertStatusStep, notifyOtherParty, recordStatus } from "./order_events";
import { selectOrderInvoices, selectOrderRating } from "./order_read_repository";
import type { OrderRecord } from "./order_schemas";

/** Runs a step that either party may take, on the locked order. */
function runPartyStep(
  context: ServerContext,
  userId: string,
  orderId: string,
  run: (transaction: Transaction, order: OrderRecord, party: TradeParty) => Promise<void>
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    const access = await getOrderAccess(transaction, userId, order);
    assertCanManageTrade(access);
    await run(transaction, order, access.party);
  });
}

async function hasActiveInvoice(database: Database, orderId: string): Promise<boolean> {
  const invoices = await selectOrderInvoices(database, orderId);
  return invoices.some(invoice => invoice.status !== "cancelled");
}

export async function isCancellable(database: Database, order: OrderRecord): Promise<boolean> {
  return (
    canChangeOrderStatus(order.status, "cancelled") && !(await hasActiveInvoice(database, order.id))
  );
}

/** Cancels the party's sales or purchase order, unless its own members have posted against it. */
export async function cancelPartyDocument(
  transaction: Transaction,
  order: OrderRecord,
  party: TradeParty,
  now: Date
): Promise<void> {
  const business = party === "seller" ? order.seller : order.buyerBusiness;
  const documentId = party === "seller" ? order.salesOrderId : order.purchaseOrderId;
  if (business && documentId) await cancelUnusedOrder(transaction, business, documentId, now);
}

export function cancelOrder(
  context: ServerContext,
  userId: string,
  orderId: string,
  note: string
): Promise<void> {
  return runPartyStep(context, userId, orderId, async (transaction, order, party) => {
    assertStatusStep(order, "cancelled");
    if (await hasActiveInvoice(transaction, orderId))
      throw new ApiError("ORDER_INVOICED", `orderId ${orderId} has an active invoice`);
    await cancelPartyDocument(transaction, order, party, context.clock.getNow());
    await recordStatus(transaction, context, order, { status: "cancelled", party, note });
  });
}

export function markDelivered(
  context: ServerContext,
  userId: string,
  orderId: string
): Promise<void> {
  return runPartyStep(context, userId, orderId, async (transaction, order, party) => {
    assertStatusStep(order, "delivered");
    await recordStatus(transaction, context, order, { status: "delivered", party, note: "" });
  });
}

/** Stores or replaces the buyer's rating of a delivered order. */
export function rateOrder(
  context: ServerContext,
  userId: string,
  orderId: string,
  input: RatingInput
): Promise<void> {
  return runPartyStep(context, userId, orderId, async (transaction, order, party) => {
    if (party === "seller")
      throw new ApiError("OWN_BUSINESS", `userId ${userId} is the seller of orderId ${orderId}`);
    if (order.status !== "delivered")
      throw new ApiError("ORDER_NOT_DELIVERED", `orderId ${orderId} has status ${order.status}`);
    const isFirstRating = (await selectOrderRating(transaction, orderId)) === null;
    const deliveredLines = order.lines.filter(line => line.salesLineNumber !== null);
    const listingIds = deliveredLines.flatMap(line => line.listingId ?? []);
    const { sellerId, buyerBusinessId } = order;
    const rating = { ...input, orderId, sellerId, listingIds, userId, buyerBusinessId };
    await saveRating(transaction, rating, context.clock.getNow());
    if (isFirstRating) await notifyOtherParty(transaction, context, order, party, "orderRated");
  });
}
