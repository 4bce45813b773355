import { calculateItemTotals, getUnpaidQty, type OrderItemStatus } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { defineServerEvent } from "../../websocket/events";
import { publishAfterCommit } from "../../websocket/publisher";
import { assertLocationAccess, listPermittedUserIds } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import type { OpenOrder, OrderItem, OrderRecord } from "./open_order_schemas";
import { selectOrder } from "./order_read_repository";

export const openOrderChangedEvent = defineServerEvent({
  type: "openOrder.changed",
  summary: "An open order or its items changed. Sent to its location's waiters and kitchen.",
  payload: z.object({ businessId: z.uuid(), orderId: z.uuid() })
});

export function toOpenOrder(business: Business, order: OrderRecord): OpenOrder {
  const sumQty = (status: OrderItemStatus): number =>
    order.items
      .filter(item => item.status === status)
      .reduce((sum, item) => sum + item.qty - item.voidedQty, 0);
  return {
    ...order,
    unpaidTotal: calculateItemTotals(business, order.items, getUnpaidQty).total,
    preparingQty: sumQty("sent"),
    readyQty: sumQty("ready")
  };
}

export async function getOpenOrder(
  database: Database,
  member: Member,
  orderId: string
): Promise<OpenOrder> {
  const order = requireRecord(
    await selectOrder(database, member.business.id, orderId),
    `orderId ${orderId}`
  );
  assertLocationAccess(member, order.locationId);
  return toOpenOrder(member.business, order);
}

/** Runs `write`, which returns the id of the order that it changed, and announces that order. */
export function writeOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  write: (transaction: Transaction) => Promise<string>
): Promise<OpenOrder> {
  const businessId = member.business.id;
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `openOrder:${orderId}`);
    const order = await getOpenOrder(transaction, member, await write(transaction));
    const userIds = new Set([
      ...(await listPermittedUserIds(
        transaction,
        businessId,
        "openOrders.serve",
        order.locationId
      )),
      ...(await listPermittedUserIds(
        transaction,
        businessId,
        "openOrders.prepare",
        order.locationId
      ))
    ]);
    const payload = { businessId, orderId: order.id };
    publishAfterCommit(
      transaction,
      context,
      openOrderChangedEvent,
      { userIds: [...userIds] },
      payload
    );
    return order;
  });
}

/** Runs `change` on the locked order, and returns the order as it is afterwards. */
export function changeOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  change: (transaction: Transaction, order: OpenOrder) => Promise<void>
): Promise<OpenOrder> {
  return writeOrder(context, member, orderId, async transaction => {
    await change(transaction, await getOpenOrder(transaction, member, orderId));
    return orderId;
  });
}

export function requireItem(order: OrderRecord, itemId: string): OrderItem {
  return requireRecord(
    order.items.find(item => item.id === itemId),
    `itemId ${itemId} of orderId ${order.id}`
  );
}

export function assertUnpaidQty(item: OrderItem, qty: number): void {
  if (qty <= getUnpaidQty(item)) return;
  throw new ApiError(
    "ITEM_ALREADY_SETTLED",
    `qty ${qty} exceeds unpaid quantity ${getUnpaidQty(item)} of itemId ${item.id}`,
    { parameters: { name: item.name } }
  );
}

export function assertWithinLimit(name: string, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  throw new ApiError("OPEN_ORDER_LIMIT_REACHED", `${name} ${count} exceeds limit ${maxCount}`, {
    parameters: { maximum: String(maxCount) }
  });
}
