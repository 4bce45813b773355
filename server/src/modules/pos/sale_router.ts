import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { refundInputSchema } from "./refund_schemas";
import { refundSale } from "./refund_service";
import { getContactAccount, getSale, listSales } from "./sale_history_service";
import {
  contactAccountSchema,
  saleListQuerySchema,
  saleSchema,
  saleSummarySchema,
  saleSyncInputSchema,
  saleSyncResultSchema
} from "./sale_schemas";
import { syncSales } from "./sale_sync_service";

export const saleRoutes = [
  defineRoute({
    method: "post",
    path: "/sales/sync",
    operationId: "syncSales",
    summary: "Record a batch of POS sales, idempotently on each id",
    // A batch can span businesses and include a removed member's sales, so access is checked per sale.
    access: "signedIn",
    body: saleSyncInputSchema,
    response: z.object({ results: z.array(saleSyncResultSchema) }),
    handle: async ({ context, caller, body }) => ({
      results: await syncSales(context, caller, body.sales)
    })
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/sales",
    operationId: "listSales",
    summary: "Search a location's POS sales, newest first",
    access: "pos.sell",
    query: saleListQuerySchema,
    response: createPageSchema(saleSummarySchema),
    handle: ({ context, member, query }) => listSales(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/sales/{saleId}",
    operationId: "getSale",
    summary: "Get a POS sale",
    access: "pos.sell",
    response: saleSchema,
    handle: ({ context, member, params }) => getSale(context, member, params.saleId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/sales/{saleId}/refunds",
    operationId: "refundSale",
    summary: "Refund some or all of a POS sale, idempotently on the refund's id",
    access: "pos.refund",
    body: refundInputSchema,
    requiresDevice: true,
    handle: ({ context, member, caller, params, body }) =>
      refundSale(context, member, caller, params.saleId, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/contacts/{contactId}/account",
    operationId: "getContactAccount",
    summary: "Get a customer's balance and latest on-account sales",
    access: "pos.sell",
    response: contactAccountSchema,
    handle: ({ context, member, params }) => getContactAccount(context, member, params.contactId)
  })
];
