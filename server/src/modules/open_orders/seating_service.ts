import { getUnpaidQty, MAX_OPEN_ORDER_COUNT } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate, toInstant } from "../businesses/business_time";
import type {
  Floor,
  OpenOrder,
  OpenOrderInput,
  OrderRecord,
  Seating,
  SeatingInput
} from "./open_order_schemas";
import { assertWithinLimit, changeOrder, toOpenOrder, writeOrder } from "./order_access";
import {
  countCovers,
  countOpenOrders,
  selectOpenOrders,
  selectOrder,
  selectTableOrder
} from "./order_read_repository";
import { insertOrder, markOrderClosed, updateSeating } from "./order_write_repository";
import { selectTableForUpdate, selectTables } from "./setup_repository";

export async function getFloor(
  { pool, clock }: ServerContext,
  { business }: Member,
  locationId: string
): Promise<Floor> {
  const dayStart = toInstant(business, toBusinessDate(business, clock.getNow()), "00:00");
  const orders = await selectOpenOrders(pool, locationId);
  return {
    tables: await selectTables(pool, locationId),
    orders: orders.map(order => toOpenOrder(business, order)),
    todayCoverCount: await countCovers(pool, locationId, dayStart)
  };
}

/** Locks the table of `input`, if it has one, and returns the id of the order that is open there. */
async function lockSeating(
  transaction: Transaction,
  { business }: Member,
  locationId: string,
  input: SeatingInput
): Promise<{ seating: Seating; occupantId?: string }> {
  if (input.kind !== "table") return { seating: { ...input, tableId: null } };
  const table = await selectTableForUpdate(transaction, business.id, input.tableId);
  const { name } = requireRecord(
    table?.locationId === locationId ? table : null,
    `tableId ${input.tableId} at locationId ${locationId}`
  );
  const occupant = await selectTableOrder(transaction, input.tableId);
  return { seating: { ...input, name }, occupantId: occupant?.id };
}

/** Returns the table's present order if it has one, so that two waiters end up on the same order. */
export function openOrder(
  context: ServerContext,
  member: Member,
  input: OpenOrderInput
): Promise<OpenOrder> {
  const { id, locationId } = input;
  return writeOrder(context, member, id, async transaction => {
    if (await selectOrder(transaction, member.business.id, id)) return id;
    const { seating, occupantId } = await lockSeating(
      transaction,
      member,
      locationId,
      input.seating
    );
    if (occupantId) return occupantId;
    if (
      !(await insertOrder(transaction, member.business.id, input, seating, context.clock.getNow()))
    )
      throw new ApiError("ID_CONFLICT", `id ${id} belongs to another business's order`);
    assertWithinLimit(
      "orderCount",
      await countOpenOrders(transaction, locationId),
      MAX_OPEN_ORDER_COUNT
    );
    return id;
  });
}

export function changeSeating(
  context: ServerContext,
  member: Member,
  orderId: string,
  input: SeatingInput
): Promise<OpenOrder> {
  return changeOrder(context, member, orderId, async (transaction, order) => {
    if (order.closedAt) throw new ApiError("OPEN_ORDER_CLOSED", `orderId ${orderId} is closed`);
    const { seating, occupantId } = await lockSeating(transaction, member, order.locationId, input);
    if (occupantId && occupantId !== orderId)
      throw new ApiError("TABLE_OCCUPIED", `tableId ${seating.tableId} has orderId ${occupantId}`);
    await updateSeating(transaction, orderId, seating);
  });
}

/** If its table has since been taken or removed, the locked order continues as a tab. */
export async function reopenOrder(
  transaction: Transaction,
  { business }: Member,
  order: OrderRecord
): Promise<void> {
  const { tableId } = order;
  const keepsSeating =
    !tableId ||
    ((await selectTableForUpdate(transaction, business.id, tableId)) &&
      !(await selectTableOrder(transaction, tableId)));
  await updateSeating(
    transaction,
    order.id,
    keepsSeating ? order : { ...order, kind: "tab", tableId: null }
  );
}

/** Frees the table of an order that has nothing left to pay. */
export function closeOrder(
  context: ServerContext,
  member: Member,
  orderId: string
): Promise<OpenOrder> {
  return changeOrder(context, member, orderId, async (transaction, order) => {
    if (order.items.some(item => getUnpaidQty(item) > 0))
      throw new ApiError("OPEN_ORDER_UNPAID", `orderId ${orderId} has unpaid items`);
    await markOrderClosed(transaction, orderId, context.clock.getNow());
  });
}
