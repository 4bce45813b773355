import { deliveryInputSchema, idSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { countAwaitedOrders, getDocumentDetail } from "../documents/document_query_service";
import { awaitedOrderCountsSchema, documentDetailSchema } from "../documents/document_schemas";
import { receiveGoods } from "../documents/goods_receipt_service";
import { reorderProposalsSchema } from "./reorder_schemas";
import { listReorderProposals } from "./reorder_service";

export const purchasingRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/documents/purchases/{documentId}/receipts",
    operationId: "receiveGoods",
    summary: "Receive all or part of a purchase order; a retry returns the first result",
    access: "purchases.manage",
    body: deliveryInputSchema,
    response: documentDetailSchema,
    async handle({ context, member, params, body }) {
      await receiveGoods(context, member, params.documentId, body);
      return getDocumentDetail(context, member, { side: "purchases", id: params.documentId });
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/awaited-orders",
    operationId: "countAwaitedOrders",
    summary: "Count a location's purchase orders that are still to arrive",
    access: "purchases.view",
    query: z.object({ locationId: idSchema }),
    response: awaitedOrderCountsSchema,
    handle: ({ context, member, query }) => countAwaitedOrders(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/reorder-proposals",
    operationId: "listReorderProposals",
    summary: "Propose a purchase order for each supplier of the products that are low",
    access: "purchases.view",
    query: z.object({ locationId: idSchema }),
    response: reorderProposalsSchema,
    handle: ({ context, member, query }) => listReorderProposals(context, member, query.locationId)
  })
];
