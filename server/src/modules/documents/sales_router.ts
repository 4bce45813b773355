import { deliveryInputSchema, RECURRENCE_FREQUENCIES } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { deliverOrder } from "./delivery_service";
import { getDocumentDetail } from "./document_query_service";
import { documentDetailSchema } from "./document_schemas";
import { setRecurrence } from "./recurrence_service";

export const salesRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/documents/sales/{documentId}/deliveries",
    operationId: "deliverOrder",
    summary: "Deliver all or part of an order; a retry returns the first result",
    access: "sales.manage",
    body: deliveryInputSchema,
    response: documentDetailSchema,
    async handle({ context, member, params, body }) {
      await deliverOrder(context, member, params.documentId, body);
      return getDocumentDetail(context, member, { side: "sales", id: params.documentId });
    }
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/documents/sales/{documentId}/recurrence",
    operationId: "setInvoiceRecurrence",
    summary: "Repeat an issued invoice, or stop repeating it",
    access: "sales.manage",
    body: z.object({ frequency: z.enum(RECURRENCE_FREQUENCIES).nullable() }),
    response: documentDetailSchema,
    async handle({ context, member, params, body }) {
      await setRecurrence(context, member, params.documentId, body.frequency);
      return getDocumentDetail(context, member, { side: "sales", id: params.documentId });
    }
  })
];
