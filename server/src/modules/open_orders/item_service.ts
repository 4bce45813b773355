import {
  applyOptions,
  findUnsatisfiedGroup,
  hasPermission,
  MAX_SALE_LINE_COUNT
} from "@tradehall/shared";
import { subHours } from "date-fns";
import type { ServerContext } from "../../context";
import { ApiError, parseInput } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { findShortageError, lockStock, type LockedStock } from "../inventory/stock_service";
import {
  itemPriceSchema,
  type ItemInput,
  type ItemStatusInput,
  type KitchenTicket,
  type OpenOrder,
  type OptionGroup,
  type VoidInput
} from "./open_order_schemas";
import { assertUnpaidQty, assertWithinLimit, changeOrder, requireItem } from "./order_access";
import { selectKitchenTickets } from "./order_read_repository";
import {
  insertRound,
  insertVoid,
  updateItemStatuses,
  type NewItem
} from "./order_write_repository";
import { reopenOrder } from "./seating_service";
import { selectOptionGroups } from "./setup_repository";

const MAX_TICKET_AGE_HOURS = 12;
const MAX_TICKET_COUNT = 200;

function priceItem(stock: LockedStock, allGroups: OptionGroup[], input: ItemInput): NewItem {
  const { name, price, taxRate } = stock.getProduct(input.productId);
  const groups = allGroups.filter(group => group.productIds.includes(input.productId));
  const { unitPrice, optionNames } = applyOptions(price, groups, input.choices);
  if (optionNames.length < input.choices.length || findUnsatisfiedGroup(groups, input.choices)) {
    throw new ApiError(
      "ITEM_OPTIONS_INVALID",
      `choices of itemId ${input.id} do not fit the option groups of productId ${input.productId}`,
      { parameters: { name } }
    );
  }
  parseInput(itemPriceSchema, { unitPrice });
  return {
    ...input,
    name,
    optionNames,
    unitPrice,
    taxRate: stock.business.isTaxRegistered ? taxRate : "0"
  };
}

/**
 * Appends the items to the order at today's prices, once for each item id. Items that arrive after
 * the bill was paid reopen the order.
 */
export function sendItems(
  context: ServerContext,
  member: Member,
  orderId: string,
  inputs: ItemInput[]
): Promise<OpenOrder> {
  const { business } = member;
  return changeOrder(context, member, orderId, async (transaction, order) => {
    const newInputs = inputs.filter(input => !order.items.some(item => item.id === input.id));
    if (newInputs.length === 0) return;
    assertWithinLimit("itemCount", order.items.length + newInputs.length, MAX_SALE_LINE_COUNT);
    if (order.closedAt) await reopenOrder(transaction, member, order);

    const quantities = newInputs.map(({ productId, qty }) => ({ productId, qty: String(qty) }));
    const stock = await lockStock(
      transaction,
      business,
      newInputs.map(input => input.productId)
    );
    const shortageError = findShortageError(stock, order.locationId, quantities);
    if (shortageError) throw shortageError;

    const groups = await selectOptionGroups(transaction, business.id);
    const items = newInputs.map(input => priceItem(stock, groups, input));
    if (
      (await insertRound(transaction, member, order, items, context.clock.getNow())) < items.length
    )
      throw new ApiError("ID_CONFLICT", `an item id belongs to an order other than ${orderId}`);
  });
}

/** Once the kitchen has made an item, voiding it needs openOrders.manage. */
export function voidItem(
  context: ServerContext,
  member: Member,
  { orderId, itemId }: { orderId: string; itemId: string },
  input: VoidInput
): Promise<OpenOrder> {
  return changeOrder(context, member, orderId, async (transaction, order) => {
    const item = requireItem(order, itemId);
    if (input.voidedQty <= item.voidedQty) return;
    assertUnpaidQty(item, input.voidedQty - item.voidedQty);
    if (item.status !== "sent" && !hasPermission(member, "openOrders.manage"))
      throw new ApiError("VOID_NEEDS_MANAGER", `itemId ${itemId} has status ${item.status}`);
    await insertVoid(transaction, member, itemId, input, context.clock.getNow());
  });
}

/** A served item keeps its status, so that a late tap in the kitchen does not bring it back. */
export function setItemStatuses(
  context: ServerContext,
  member: Member,
  orderId: string,
  input: ItemStatusInput
): Promise<OpenOrder> {
  return changeOrder(context, member, orderId, async (transaction, order) => {
    for (const itemId of input.itemIds) requireItem(order, itemId);
    await updateItemStatuses(transaction, orderId, input);
  });
}

export function listKitchenTickets(
  { pool, clock }: ServerContext,
  locationId: string
): Promise<KitchenTicket[]> {
  const since = subHours(clock.getNow(), MAX_TICKET_AGE_HOURS);
  return selectKitchenTickets(pool, locationId, since, MAX_TICKET_COUNT);
}
