import { z } from "zod";
import { defineRoute } from "../../http/route";
import { listKitchenTickets, sendItems, setItemStatuses, voidItem } from "./item_service";
import {
  floorSchema,
  itemIdsInputSchema,
  itemStatusInputSchema,
  kitchenTicketSchema,
  locationQuerySchema,
  openOrderInputSchema,
  openOrderSchema,
  orderPaymentInputSchema,
  roundInputSchema,
  seatingInputSchema,
  voidInputSchema
} from "./open_order_schemas";
import { getOpenOrder } from "./order_access";
import { payItems } from "./payment_service";
import { changeSeating, closeOrder, getFloor, openOrder } from "./seating_service";

const waiterRoute = { access: "openOrders.serve", response: openOrderSchema } as const;
const ORDER_PATH = "/businesses/{businessId}/open-orders/{orderId}";

export const openOrderRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/floor",
    operationId: "getFloor",
    summary: "Get a location's tables and open orders",
    access: "openOrders.serve",
    query: locationQuerySchema,
    response: floorSchema,
    handle: ({ context, member, query }) => getFloor(context, member, query.locationId)
  }),
  defineRoute({
    ...waiterRoute,
    method: "post",
    path: "/businesses/{businessId}/open-orders",
    operationId: "openOrder",
    summary: "Open an order, or get the one that is open at the table",
    body: openOrderInputSchema,
    handle: ({ context, member, body }) => openOrder(context, member, body)
  }),
  defineRoute({
    ...waiterRoute,
    method: "get",
    path: ORDER_PATH,
    operationId: "getOpenOrder",
    summary: "Get an order with its items and sales",
    handle: ({ context, member, params }) => getOpenOrder(context.pool, member, params.orderId)
  }),
  defineRoute({
    ...waiterRoute,
    method: "put",
    path: `${ORDER_PATH}/seating`,
    operationId: "changeOrderSeating",
    summary: "Move an order to a free table, or change its name or covers",
    body: z.object({ seating: seatingInputSchema }),
    handle: ({ context, member, params, body }) =>
      changeSeating(context, member, params.orderId, body.seating)
  }),
  defineRoute({
    ...waiterRoute,
    method: "post",
    path: `${ORDER_PATH}/items`,
    operationId: "sendOrderItems",
    summary: "Add items and send them to the kitchen, idempotently on each item's id",
    body: roundInputSchema,
    handle: ({ context, member, params, body }) =>
      sendItems(context, member, params.orderId, body.items)
  }),
  defineRoute({
    ...waiterRoute,
    method: "post",
    path: `${ORDER_PATH}/items/{itemId}/voids`,
    operationId: "voidOrderItem",
    summary: "Take unpaid units of an item off the bill, with a reason",
    body: voidInputSchema,
    handle: ({ context, member, params, body }) => voidItem(context, member, params, body)
  }),
  defineRoute({
    ...waiterRoute,
    method: "post",
    path: `${ORDER_PATH}/servings`,
    operationId: "serveOrderItems",
    summary: "Mark items as served",
    body: itemIdsInputSchema,
    handle: ({ context, member, params, body }) =>
      setItemStatuses(context, member, params.orderId, { ...body, status: "served" })
  }),
  defineRoute({
    ...waiterRoute,
    method: "post",
    path: `${ORDER_PATH}/payments`,
    operationId: "payOrderItems",
    summary: "Pay for items with a POS sale, idempotently on the sale's id. Also needs pos.sell.",
    body: orderPaymentInputSchema,
    requiresDevice: true,
    handle: ({ context, member, caller, params, body }) =>
      payItems(context, member, caller, params.orderId, body)
  }),
  defineRoute({
    ...waiterRoute,
    method: "post",
    path: `${ORDER_PATH}/close`,
    operationId: "closeOpenOrder",
    summary: "Close an order that has nothing left to pay",
    handle: ({ context, member, params }) => closeOrder(context, member, params.orderId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/kitchen-tickets",
    operationId: "listKitchenTickets",
    summary: "List the rounds that have items left to serve, oldest first",
    access: "openOrders.prepare",
    query: locationQuerySchema,
    response: z.array(kitchenTicketSchema),
    handle: ({ context, query }) => listKitchenTickets(context, query.locationId)
  }),
  defineRoute({
    method: "put",
    path: `${ORDER_PATH}/item-statuses`,
    operationId: "setOrderItemStatuses",
    summary: "Mark items as being prepared, ready or served",
    access: "openOrders.prepare",
    body: itemStatusInputSchema,
    async handle({ context, member, params, body }) {
      await setItemStatuses(context, member, params.orderId, body);
    }
  })
];
