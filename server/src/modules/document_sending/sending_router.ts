import { documentDateSchema, documentEmailInputSchema, type DocumentSide } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute, type Route } from "../../http/route";
import { OPERATION_NAMES } from "../documents/document_router";
import { getSaleInvoicePdf } from "./sale_invoice_service";
import { sendingStateSchema } from "./sending_schemas";
import {
  createLink,
  getDocumentPdf,
  getSendingState,
  queueEmail,
  revokeLink
} from "./sending_service";
import { getStatementPdf } from "./statement_pdf_service";

export const saleInvoiceRoute = defineRoute({
  method: "get",
  path: "/businesses/{businessId}/sales/{saleId}/invoice",
  operationId: "downloadSaleInvoicePdf",
  summary: "Render a POS sale to a customer as an invoice, which posts nothing",
  access: "pos.sell",
  downloadType: "application/pdf",
  async handle({ context, member, params, response }) {
    const file = await getSaleInvoicePdf(context, member, params.saleId);
    response.attachment(file.filename).send(file.content);
  }
});

export function createSendingRoutes(side: DocumentSide): Route[] {
  const name = OPERATION_NAMES[side];
  const path = `/businesses/{businessId}/documents/${side}/{documentId}` as const;
  return [
    defineRoute({
      method: "get",
      path: `/businesses/{businessId}/contacts/{contactId}/statement/${side}/pdf`,
      operationId: `download${name}StatementPdf`,
      summary: "Render a contact's statement as a PDF",
      access: `${side}.view`,
      query: z.object({ from: documentDateSchema, to: documentDateSchema }),
      downloadType: "application/pdf",
      async handle({ context, member, params, query, response }) {
        const content = await getStatementPdf(context, member, {
          ...query,
          side,
          contactId: params.contactId
        });
        response.attachment(`Statement-${query.to}.pdf`).send(content);
      }
    }),
    defineRoute({
      method: "get",
      path: `${path}/pdf`,
      operationId: `download${name}DocumentPdf`,
      summary: "Render a document as a PDF",
      access: `${side}.view`,
      downloadType: "application/pdf",
      async handle({ context, member, params, response }) {
        const file = await getDocumentPdf(context, member, { side, id: params.documentId });
        response.attachment(file.filename).send(file.content);
      }
    }),
    defineRoute({
      method: "get",
      path: `${path}/sending`,
      operationId: `get${name}DocumentSending`,
      summary: "List a document's emails and its acceptance, and whether it has a link",
      access: `${side}.view`,
      response: sendingStateSchema,
      handle: ({ context, member, params }) =>
        getSendingState(context, member, { side, id: params.documentId })
    }),
    defineRoute({
      method: "post",
      path: `${path}/emails`,
      operationId: `email${name}Document`,
      summary: "Email a document or a reminder; a retry with the same id sends nothing more",
      access: `${side}.manage`,
      body: documentEmailInputSchema,
      handle: ({ context, member, params, body }) =>
        queueEmail(context, member, { side, id: params.documentId }, body)
    }),
    defineRoute({
      method: "put",
      path: `${path}/link`,
      operationId: `create${name}DocumentLink`,
      summary: "Get the address at which anyone can view an issued document",
      access: `${side}.manage`,
      response: z.object({ url: z.string() }),
      handle: ({ context, member, params }) =>
        createLink(context, member, { side, id: params.documentId })
    }),
    defineRoute({
      method: "delete",
      path: `${path}/link`,
      operationId: `revoke${name}DocumentLink`,
      summary: "Turn a document's link off",
      access: `${side}.manage`,
      handle: ({ context, member, params }) =>
        revokeLink(context, member, { side, id: params.documentId })
    })
  ];
}
