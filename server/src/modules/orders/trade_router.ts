import { DOCUMENT_SIDES, idSchema, type DocumentSide } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute, type Route } from "../../http/route";
import { runOperation } from "../documents/document_access";
import { OPERATION_NAMES } from "../documents/document_router";
import { requireSeller } from "../marketplace/supplier_service";
import { getTradeCounts } from "./order_query_service";
import { tradeLinkSchema } from "./order_schemas";
import { lockSupplierContact } from "./product_match_service";
import {
  acceptTradeQuotation,
  addInvoiceAsBill,
  getTradeDocument,
  listIncomingInvoices
} from "./trade_document_service";
import { incomingInvoiceSchema, tradeDocumentSchema } from "./trade_schemas";
import { getTradeLink, sendPurchaseOrder, sendSalesDocument } from "./trade_sending_service";

const SENDERS = { sales: sendSalesDocument, purchases: sendPurchaseOrder };

function createLinkRoutes(side: DocumentSide): Route[] {
  const path = `/businesses/{businessId}/documents/${side}/{documentId}/trade-link` as const;
  return [
    defineRoute({
      method: "get",
      path,
      operationId: `get${OPERATION_NAMES[side]}TradeLink`,
      summary: "Get a document's marketplace order, and whether it can be sent on Tradehall",
      access: `${side}.view`,
      response: tradeLinkSchema,
      handle: ({ context, member, params }) =>
        getTradeLink(context, member, side, params.documentId)
    }),
    defineRoute({
      method: "put",
      path,
      operationId: `send${OPERATION_NAMES[side]}DocumentOnTradehall`,
      summary: "Send a quotation, invoice or purchase order to its contact on Tradehall, once",
      access: `${side}.manage`,
      response: tradeLinkSchema,
      async handle({ context, member, params }) {
        await SENDERS[side](context, member, params.documentId);
        return getTradeLink(context, member, side, params.documentId);
      }
    })
  ];
}

export const tradeRoutes = [
  ...DOCUMENT_SIDES.flatMap(createLinkRoutes),
  defineRoute({
    method: "get",
    path: "/trade-documents/{documentId}",
    operationId: "getTradeDocument",
    summary: "Get a quotation or invoice that was sent on Tradehall, as its sender or recipient",
    access: "signedIn",
    response: tradeDocumentSchema,
    handle: ({ context, caller, params }) =>
      getTradeDocument(context, caller.userId, params.documentId)
  }),
  defineRoute({
    method: "post",
    path: "/trade-documents/{documentId}/acceptance",
    operationId: "acceptTradeQuotation",
    summary: "Accept a quotation as its recipient",
    access: "signedIn",
    response: tradeDocumentSchema,
    async handle({ context, caller, params }) {
      await acceptTradeQuotation(context, caller.userId, params.documentId);
      return getTradeDocument(context, caller.userId, params.documentId);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/incoming-invoices",
    operationId: "listIncomingInvoices",
    summary: "List the suppliers' invoices that are not bills yet, latest first",
    access: "purchases.view",
    query: pageQuerySchema,
    response: createPageSchema(incomingInvoiceSchema),
    handle: ({ context, member, query }) => listIncomingInvoices(context, member, query)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/incoming-invoices/{documentId}/bill",
    operationId: "addInvoiceAsBill",
    summary: "Issue a bill from a supplier's invoice, once",
    access: "purchases.manage",
    response: tradeDocumentSchema,
    async handle({ context, member, params }) {
      await addInvoiceAsBill(context, member, params.documentId);
      return getTradeDocument(context, member.userId, params.documentId);
    }
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/supplier-contacts",
    operationId: "addSupplierContact",
    summary: "Find or create the contact for a supplier on Tradehall",
    access: "purchases.manage",
    body: z.object({ supplierId: idSchema }),
    response: z.object({ contactId: z.uuid() }),
    handle: ({ context, member, body }) =>
      runOperation(context, member, async operation => {
        await requireSeller(operation.transaction, member.userId, body.supplierId);
        return { contactId: await lockSupplierContact(operation, body.supplierId) };
      })
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/trade-counts",
    operationId: "getTradeCounts",
    summary: "Count the orders and invoices that wait for the member",
    access: "member",
    response: z.object({
      placedOrderCount: z.int(),
      confirmedOrderCount: z.int(),
      pendingInvoiceCount: z.int()
    }),
    handle: ({ context, member }) => getTradeCounts(context, member)
  })
];
