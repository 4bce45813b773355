import {
  documentEditSchema,
  documentVersionSchema,
  idSchema,
  newDocumentInputSchema,
  openingBalanceInputSchema,
  type DocumentSide
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute, type Route } from "../../http/route";
import { getDocumentDetail, getUnpaidTotals, listDocuments } from "./document_query_service";
import {
  documentDetailSchema,
  documentListQuerySchema,
  documentSummarySchema,
  unpaidTotalsSchema
} from "./document_schemas";
import {
  addDocument,
  addOpeningBalance,
  convertDocument,
  deleteDraft,
  editDraft,
  issueDraft
} from "./draft_service";
import { acceptDocument, cancelDocument } from "./issue_service";
import { setOrderClosed } from "./order_closing_service";

export const OPERATION_NAMES = { sales: "Sales", purchases: "Purchase" } as const;

export function createDocumentRoutes(side: DocumentSide): Route[] {
  const name = OPERATION_NAMES[side];
  const listPath = `/businesses/{businessId}/documents/${side}` as const;
  const path = `${listPath}/{documentId}` as const;
  const write = { access: `${side}.manage`, response: documentDetailSchema } as const;
  return [
    defineRoute({
      method: "get",
      path: listPath,
      operationId: `list${name}Documents`,
      summary: "List documents, latest first, or search them by number or contact",
      access: `${side}.view`,
      query: documentListQuerySchema,
      response: createPageSchema(documentSummarySchema),
      handle: ({ context, member, query }) => listDocuments(context, member, side, query)
    }),
    defineRoute({
      method: "get",
      path: `/businesses/{businessId}/unpaid-totals/${side}`,
      operationId: `get${name}UnpaidTotals`,
      summary: "Count and add up the unpaid and the overdue documents",
      access: `${side}.view`,
      query: z.object({ locationId: idSchema.optional() }),
      response: unpaidTotalsSchema,
      handle: ({ context, member, query }) =>
        getUnpaidTotals(context, member, side, query.locationId)
    }),
    defineRoute({
      method: "get",
      path,
      operationId: `get${name}Document`,
      summary: "Get a document with its chain, payments and deliveries",
      access: `${side}.view`,
      response: documentDetailSchema,
      handle: ({ context, member, params }) =>
        getDocumentDetail(context, member, { side, id: params.documentId })
    }),
    defineRoute({
      ...write,
      method: "post",
      path: listPath,
      operationId: `add${name}Document`,
      summary: "Create a document; a retry with the same id returns the first result",
      body: newDocumentInputSchema,
      async handle({ context, member, body }) {
        await addDocument(context, member, side, body);
        return getDocumentDetail(context, member, { side, id: body.id });
      }
    }),
    defineRoute({
      ...write,
      method: "post",
      path: `/businesses/{businessId}/opening-balances/${side}`,
      operationId: `add${name}OpeningBalance`,
      summary: "Record an unpaid invoice or bill from before the books began",
      body: openingBalanceInputSchema,
      async handle({ context, member, body }) {
        await addOpeningBalance(context, member, side, body);
        return getDocumentDetail(context, member, { side, id: body.id });
      }
    }),
    defineRoute({
      ...write,
      method: "put",
      path,
      operationId: `edit${name}Draft`,
      summary: "Replace a draft's content",
      body: documentEditSchema,
      async handle({ context, member, params, body }) {
        const reference = { side, id: params.documentId };
        await editDraft(context, member, reference, body);
        return getDocumentDetail(context, member, reference);
      }
    }),
    defineRoute({
      method: "delete",
      path,
      operationId: `delete${name}Draft`,
      summary: "Delete a draft",
      access: write.access,
      handle: ({ context, member, params }) =>
        deleteDraft(context, member, { side, id: params.documentId })
    }),
    defineRoute({
      ...write,
      method: "post",
      path: `${path}/issue`,
      operationId: `issue${name}Draft`,
      summary: "Number and post a draft",
      body: documentVersionSchema,
      async handle({ context, member, params, body }) {
        const reference = { side, id: params.documentId };
        await issueDraft(context, member, reference, body.version);
        return getDocumentDetail(context, member, reference);
      }
    }),
    defineRoute({
      ...write,
      method: "post",
      path: `${path}/accept`,
      operationId: `accept${name}Document`,
      summary: "Mark a quotation or order as accepted",
      async handle({ context, member, params }) {
        const reference = { side, id: params.documentId };
        await acceptDocument(context, member, reference);
        return getDocumentDetail(context, member, reference);
      }
    }),
    defineRoute({
      ...write,
      method: "post",
      path: `${path}/convert`,
      operationId: `convert${name}Document`,
      summary: "Create the next document of the chain from what is left of this one",
      body: newDocumentInputSchema.pick({ id: true, shouldIssue: true }),
      async handle({ context, member, params, body }) {
        await convertDocument(context, member, { side, id: params.documentId }, body);
        return getDocumentDetail(context, member, { side, id: body.id });
      }
    }),
    defineRoute({
      ...write,
      method: "put",
      path: `${path}/closed`,
      operationId: `set${name}OrderClosed`,
      summary: "Stop expecting the rest of a partly fulfilled order, or expect it again",
      body: z.object({ isClosed: z.boolean() }),
      async handle({ context, member, params, body }) {
        const reference = { side, id: params.documentId };
        await setOrderClosed(context, member, reference, body.isClosed);
        return getDocumentDetail(context, member, reference);
      }
    }),
    defineRoute({
      ...write,
      method: "post",
      path: `${path}/cancel`,
      operationId: `cancel${name}Document`,
      summary: "Cancel an issued document and undo what it posted",
      async handle({ context, member, params }) {
        const reference = { side, id: params.documentId };
        await cancelDocument(context, member, reference);
        return getDocumentDetail(context, member, reference);
      }
    })
  ];
}
