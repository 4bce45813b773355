import {
  quotationAcceptanceSchema,
  resaleInputSchema,
  sourcingQuotationInputSchema,
  sourcingRequestInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { getOrderDetail } from "../orders/order_query_service";
import { orderDetailSchema } from "../orders/order_schemas";
import { acceptQuotation } from "./acceptance_service";
import { saveQuotation, withdrawQuotation } from "./quotation_service";
import { getRequestDetail, listRequests } from "./request_query_service";
import { closeRequest, postRequest } from "./request_service";
import { findListingProduct, resellListing } from "./resale_service";
import {
  requestDetailSchema,
  requestListQuerySchema,
  requestSummarySchema
} from "./sourcing_schemas";

const requestRoute = { access: "signedIn", response: requestDetailSchema } as const;
const quotationRoute = {
  path: "/businesses/{businessId}/sourcing-requests/{requestId}/quotation",
  access: "marketplace.sell",
  response: requestDetailSchema
} as const;

export const sourcingRoutes = [
  defineRoute({
    method: "get",
    path: "/sourcing-requests",
    operationId: "listSourcingRequests",
    summary: "List the open requests, the caller's own, or those that they quoted on, latest first",
    access: "signedIn",
    query: requestListQuerySchema,
    response: createPageSchema(requestSummarySchema),
    handle: ({ context, caller, query }) => listRequests(context, caller.userId, query)
  }),
  defineRoute({
    ...requestRoute,
    method: "post",
    path: "/sourcing-requests",
    operationId: "postSourcingRequest",
    summary:
      "Post a request for goods or services; a retry with the same id returns the first result",
    body: sourcingRequestInputSchema,
    async handle({ context, caller, body }) {
      await postRequest(context, caller.userId, body);
      return getRequestDetail(context, caller.userId, body.id);
    }
  }),
  defineRoute({
    ...requestRoute,
    method: "get",
    path: "/sourcing-requests/{requestId}",
    operationId: "getSourcingRequest",
    summary: "Get a request, with the quotations that the caller may see",
    handle: ({ context, caller, params }) =>
      getRequestDetail(context, caller.userId, params.requestId)
  }),
  defineRoute({
    ...requestRoute,
    method: "post",
    path: "/sourcing-requests/{requestId}/closure",
    operationId: "closeSourcingRequest",
    summary: "Close a request without ordering, as its buyer",
    async handle({ context, caller, params }) {
      await closeRequest(context, caller.userId, params.requestId);
      return getRequestDetail(context, caller.userId, params.requestId);
    }
  }),
  defineRoute({
    method: "post",
    path: "/sourcing-requests/{requestId}/acceptance",
    operationId: "acceptSourcingQuotation",
    summary:
      "Accept one quotation into an order; a retry with the same id returns the first result",
    access: "signedIn",
    body: quotationAcceptanceSchema,
    response: orderDetailSchema,
    async handle({ context, caller, params, body }) {
      await acceptQuotation(context, caller.userId, params.requestId, body);
      return getOrderDetail(context, caller.userId, body.id);
    }
  }),
  defineRoute({
    ...quotationRoute,
    method: "put",
    operationId: "saveSourcingQuotation",
    summary: "Send the business's quotation on a request, or replace it",
    body: sourcingQuotationInputSchema,
    async handle({ context, member, params, body }) {
      await saveQuotation(context, member, params.requestId, body);
      return getRequestDetail(context, member.userId, params.requestId);
    }
  }),
  defineRoute({
    ...quotationRoute,
    method: "delete",
    operationId: "withdrawSourcingQuotation",
    summary: "Withdraw the business's quotation before the buyer decides",
    async handle({ context, member, params }) {
      await withdrawQuotation(context, member, params.requestId);
      return getRequestDetail(context, member.userId, params.requestId);
    }
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/resold-listings",
    operationId: "resellListing",
    summary: "Add a supplier's listing to the catalogue with a markup; also needs purchases.manage",
    access: "products.manage",
    body: resaleInputSchema,
    response: z.object({ productId: z.uuid() }),
    async handle({ context, member, body }) {
      await resellListing(context, member, body);
      return { productId: body.id };
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/resold-listings/{listingId}",
    operationId: "getListingProduct",
    summary: "Get the business's own product for a supplier's listing",
    access: "products.manage",
    response: z.object({ product: z.object({ id: z.uuid(), name: z.string() }).nullable() }),
    handle: async ({ context, member, params }) => ({
      product: await findListingProduct(context, member, params.listingId)
    })
  })
];
