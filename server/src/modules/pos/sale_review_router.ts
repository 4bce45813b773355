import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { saleReviewSchema } from "./sale_review_schemas";
import { approveSale, getSaleReview, listPendingReviews } from "./sale_review_service";

export const saleReviewRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/sale-reviews",
    operationId: "listPendingSaleReviews",
    summary: "List the flagged and held sales that await a manager",
    access: "pos.manage",
    query: pageQuerySchema,
    response: createPageSchema(saleReviewSchema).extend({ totalCount: z.int() }),
    handle: ({ context, member, query }) => listPendingReviews(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/sale-reviews/{saleId}",
    operationId: "getSaleReview",
    summary: "Get the reasons for which a sale was flagged or held",
    access: "pos.manage",
    response: saleReviewSchema,
    handle: ({ context, member, params }) => getSaleReview(context.pool, member, params.saleId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/sale-reviews/{saleId}/approval",
    operationId: "approveSale",
    summary: "Mark a flagged sale as reviewed, or record a held one",
    access: "pos.manage",
    handle: ({ context, member, params }) => approveSale(context, member, params.saleId)
  })
];
