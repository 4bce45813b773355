import {
  cartInputSchema,
  checkoutInputSchema,
  idSchema,
  orderConfirmationSchema,
  orderNoteSchema,
  ratingInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { checkOutCart, previewCart } from "./checkout_service";
import { getOrderDetail, listBuyerOrders, listSellerOrders } from "./order_query_service";
import {
  cartPreviewSchema,
  orderDetailSchema,
  orderListQuerySchema,
  orderSummarySchema
} from "./order_schemas";
import { cancelOrder, markDelivered, rateOrder } from "./order_status_service";
import { changeTrackingNote, confirmOrder, invoiceOrder, shipOrder } from "./seller_order_service";

const partyRoute = { access: "signedIn", response: orderDetailSchema } as const;
const sellerRoute = { access: "marketplace.sell", response: orderDetailSchema } as const;
const SELLER_ORDER_PATH = "/businesses/{businessId}/market-orders/{orderId}";

export const orderRoutes = [
  defineRoute({
    method: "post",
    path: "/cart-previews",
    operationId: "previewCart",
    summary: "Price a cart from the seller's present listings, without storing it",
    access: "signedIn",
    body: cartInputSchema,
    response: cartPreviewSchema,
    handle: ({ context, caller, body }) => previewCart(context, caller.userId, body)
  }),
  defineRoute({
    ...partyRoute,
    method: "post",
    path: "/market-orders",
    operationId: "placeOrder",
    summary: "Order a cart; a retry with the same id returns the first result",
    body: checkoutInputSchema,
    async handle({ context, caller, body }) {
      await checkOutCart(context, caller.userId, body);
      return getOrderDetail(context, caller.userId, body.id);
    }
  }),
  defineRoute({
    method: "get",
    path: "/market-orders",
    operationId: "listBuyerOrders",
    summary: "List what the caller and their businesses have ordered, latest first",
    access: "signedIn",
    query: orderListQuerySchema,
    response: createPageSchema(orderSummarySchema),
    handle: ({ context, caller, query }) => listBuyerOrders(context, caller.userId, query)
  }),
  defineRoute({
    ...partyRoute,
    method: "get",
    path: "/market-orders/{orderId}",
    operationId: "getOrder",
    summary: "Get an order as its buyer or seller",
    handle: ({ context, caller, params }) => getOrderDetail(context, caller.userId, params.orderId)
  }),
  defineRoute({
    ...partyRoute,
    method: "post",
    path: "/market-orders/{orderId}/cancellation",
    operationId: "cancelOrder",
    summary: "Cancel an order that is neither shipped nor invoiced",
    body: orderNoteSchema,
    async handle({ context, caller, params, body }) {
      await cancelOrder(context, caller.userId, params.orderId, body.note);
      return getOrderDetail(context, caller.userId, params.orderId);
    }
  }),
  defineRoute({
    ...partyRoute,
    method: "post",
    path: "/market-orders/{orderId}/delivery",
    operationId: "markOrderDelivered",
    summary: "Mark a shipped order as delivered",
    async handle({ context, caller, params }) {
      await markDelivered(context, caller.userId, params.orderId);
      return getOrderDetail(context, caller.userId, params.orderId);
    }
  }),
  defineRoute({
    ...partyRoute,
    method: "put",
    path: "/market-orders/{orderId}/rating",
    operationId: "rateOrder",
    summary: "Rate a delivered order as its buyer",
    body: ratingInputSchema,
    async handle({ context, caller, params, body }) {
      await rateOrder(context, caller.userId, params.orderId, body);
      return getOrderDetail(context, caller.userId, params.orderId);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/market-orders",
    operationId: "listSellerOrders",
    summary: "List the orders that the business has received, latest first",
    access: "marketplace.sell",
    query: orderListQuerySchema,
    response: createPageSchema(orderSummarySchema),
    handle: ({ context, member, query }) => listSellerOrders(context, member, query)
  }),
  defineRoute({
    ...sellerRoute,
    method: "post",
    path: `${SELLER_ORDER_PATH}/confirmation`,
    operationId: "confirmOrder",
    summary: "Confirm all or part of a placed order, which issues the sales order",
    body: orderConfirmationSchema,
    async handle({ context, member, params, body }) {
      await confirmOrder(context, member, params.orderId, body);
      return getOrderDetail(context, member.userId, params.orderId);
    }
  }),
  defineRoute({
    ...sellerRoute,
    method: "post",
    path: `${SELLER_ORDER_PATH}/shipment`,
    operationId: "shipOrder",
    summary: "Ship a confirmed order with tracking text, which moves its stock",
    body: orderNoteSchema,
    async handle({ context, member, params, body }) {
      await shipOrder(context, member, params.orderId, body.note);
      return getOrderDetail(context, member.userId, params.orderId);
    }
  }),
  defineRoute({
    ...sellerRoute,
    method: "put",
    path: `${SELLER_ORDER_PATH}/tracking`,
    operationId: "changeOrderTracking",
    summary: "Replace the tracking text of a shipped order",
    body: orderNoteSchema,
    async handle({ context, member, params, body }) {
      await changeTrackingNote(context, member, params.orderId, body.note);
      return getOrderDetail(context, member.userId, params.orderId);
    }
  }),
  defineRoute({
    ...sellerRoute,
    method: "post",
    path: `${SELLER_ORDER_PATH}/invoices`,
    operationId: "invoiceOrder",
    summary: "Invoice a confirmed order and send the invoice; it also needs sales.manage",
    body: z.object({ id: idSchema }),
    async handle({ context, member, params, body }) {
      await invoiceOrder(context, member, params.orderId, body.id);
      return getOrderDetail(context, member.userId, params.orderId);
    }
  })
];
