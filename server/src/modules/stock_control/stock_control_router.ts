import { idSchema, stockAdjustmentInputSchema, stockTransferInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  operationListQuerySchema,
  operationSchema,
  operationSummarySchema,
  stockCountInputSchema,
  stockMoveSchema,
  stockSummarySchema
} from "./stock_control_schemas";
import {
  getOperation,
  getStockSummary,
  listOperations,
  listStockMoves
} from "./stock_history_service";
import { adjustStock, countStock, transferStock } from "./stock_operation_service";

export const stockControlRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/stock/adjustments",
    operationId: "adjustStock",
    summary: "Add or remove stock, with a reason",
    access: "inventory.adjust",
    body: stockAdjustmentInputSchema,
    response: operationSchema,
    handle: ({ context, member, body }) => adjustStock(context, member, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/stock/transfers",
    operationId: "transferStock",
    summary: "Move stock between two locations",
    access: "inventory.adjust",
    body: stockTransferInputSchema,
    response: operationSchema,
    handle: ({ context, member, body }) => transferStock(context, member, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/stock/counts",
    operationId: "countStock",
    summary: "Record a stock count, which may have been taken offline",
    access: "inventory.count",
    body: stockCountInputSchema,
    response: operationSchema,
    handle: ({ context, member, body }) => countStock(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/stock/operations",
    operationId: "listStockOperations",
    summary: "List a location's adjustments, transfers and counts, newest first",
    access: "inventory.count",
    query: operationListQuerySchema,
    response: createPageSchema(operationSummarySchema),
    handle: ({ context, member, query }) => listOperations(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/stock/operations/{operationId}",
    operationId: "getStockOperation",
    summary: "Get an adjustment, transfer or count with its lines",
    access: "inventory.count",
    response: operationSchema,
    handle: ({ context, member, params }) => getOperation(context, member, params.operationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/stock/summary",
    operationId: "getStockSummary",
    summary: "Get a location's product counts and stock value",
    access: "inventory.count",
    query: z.object({ locationId: idSchema }),
    response: stockSummarySchema,
    handle: ({ context, member, query }) => getStockSummary(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/products/{productId}/moves",
    operationId: "listStockMoves",
    summary: "List a product's stock moves at the member's locations, newest first",
    access: "products.view",
    query: pageQuerySchema,
    response: createPageSchema(stockMoveSchema),
    handle: ({ context, member, params, query }) =>
      listStockMoves(context, member, params.productId, query)
  })
];
