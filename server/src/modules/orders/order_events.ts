import { canChangeOrderStatus, type NotificationKind, type TradeParty } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { addJob, type JobType } from "../../jobs/job";
import { defineServerEvent } from "../../websocket/events";
import { publishAfterCommit } from "../../websocket/publisher";
import { notifyUsers } from "../notifications/notification_service";
import { listBuyerUserIds, listSellerUserIds } from "./order_access";
import type { OrderRecord, StatusChange } from "./order_schemas";
import { insertOrderEvent } from "./order_write_repository";
import { emitWebhookEvent } from "../webhooks/delivery_service";

export const tradeChangedEvent = defineServerEvent({
  type: "trade.changed",
  summary: "An order, or a quotation or invoice sent on Tradehall, changed",
  payload: z.object({ id: z.uuid() })
});

/** Brings one party's own records up to date with the order. */
export const syncOrderPartyJob: JobType<{ orderId: string; party: TradeParty }> = {
  name: "sync_order_party",
  payloadSchema: z.object({ orderId: z.uuid(), party: z.enum(["buyer", "seller"]) })
};

export async function publishOrderChange(
  transaction: Transaction,
  context: ServerContext,
  order: OrderRecord
): Promise<void> {
  const userIds = [
    ...(await listSellerUserIds(transaction, order)),
    ...(await listBuyerUserIds(transaction, order))
  ];
  publishAfterCommit(transaction, context, tradeChangedEvent, { userIds }, { id: order.id });
}

/** Notifies the party other than `actingParty`, and refreshes both parties' screens. */
export async function notifyOtherParty(
  transaction: Transaction,
  context: ServerContext,
  order: OrderRecord,
  actingParty: TradeParty,
  kind: NotificationKind
): Promise<void> {
  const isForSeller = actingParty === "buyer";
  const userIds = await (isForSeller ? listSellerUserIds : listBuyerUserIds)(transaction, order);
  await notifyUsers(transaction, userIds, {
    kind,
    businessId: isForSeller ? order.sellerId : order.buyerBusinessId,
    subjectId: order.id,
    actorUserId: kind === "orderPlaced" ? order.buyerUserId : undefined,
    parameters: { number: String(order.number), sellerName: order.sellerName },
    createdAt: context.clock.getNow()
  });
  await publishOrderChange(transaction, context, order);
}

function getNotificationKind(order: OrderRecord, { status }: StatusChange): NotificationKind {
  const isReduced = order.lines.some(line => Number(line.qty) < Number(line.orderedQty));
  const kinds = {
    placed: "orderPlaced",
    confirmed: isReduced ? "orderReduced" : "orderConfirmed",
    shipped: order.fulfilmentMethod === "collection" ? "orderReady" : "orderShipped",
    delivered: "orderDelivered",
    cancelled: "orderCancelled"
  } as const;
  return kinds[status];
}

export function assertStatusStep(order: OrderRecord, status: StatusChange["status"]): void {
  if (canChangeOrderStatus(order.status, status)) return;
  const detail = `orderId ${order.id} cannot go from status ${order.status} to ${status}`;
  throw new ApiError("ORDER_STATUS_INVALID", detail);
}

/** The seller's webhooks get what the seller sees of the order. */
function toWebhookData(order: OrderRecord, { status }: StatusChange): Record<string, unknown> {
  const { id, number, buyerName, fulfilmentMethod, address, currency, subtotal, tax, total } =
    order;
  const lines = order.lines.map(({ description, qty, unitPrice }) => ({
    description,
    qty,
    unitPrice
  }));
  return {
    id,
    number,
    status,
    buyerName,
    fulfilmentMethod,
    address,
    currency,
    subtotal,
    tax,
    total,
    lines
  };
}

/** Every status of a locked order is recorded here, after the caller has checked the step. */
export async function recordStatus(
  transaction: Transaction,
  context: ServerContext,
  order: OrderRecord,
  change: StatusChange
): Promise<void> {
  await insertOrderEvent(transaction, order.id, change, context.clock.getNow());
  await emitWebhookEvent(transaction, {
    businessId: order.sellerId,
    type: `order.${change.status}`,
    occurredAt: context.clock.getNow(),
    data: toWebhookData(order, change)
  });
  const kind = getNotificationKind(order, change);
  await notifyOtherParty(transaction, context, order, change.party, kind);
  if (change.status === "placed" || change.status === "cancelled") {
    const party = change.party === "buyer" ? "seller" : "buyer";
    await addJob(transaction, syncOrderPartyJob, { orderId: order.id, party });
  }
}
