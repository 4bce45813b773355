import {
  documentDateSchema,
  idSchema,
  paymentInputSchema,
  type DocumentSide
} from "@tradehall/shared";
import { z } from "zod";
import { defineRoute, type Route } from "../../http/route";
import { OPERATION_NAMES } from "./document_router";
import { openAccountSchema, paymentSchema, statementSchema } from "./payment_schemas";
import { getOpenAccount, getPayment, recordPayment, reversePayment } from "./payment_service";
import { getStatement } from "./statement_service";

export function createPaymentRoutes(side: DocumentSide): Route[] {
  const name = OPERATION_NAMES[side];
  const path = `/businesses/{businessId}/payments/${side}` as const;
  return [
    defineRoute({
      method: "get",
      path: `/businesses/{businessId}/contacts/{contactId}/open-items/${side}`,
      operationId: `get${name}OpenAccount`,
      summary: "Get a contact's unpaid items and credit at one location",
      access: `${side}.view`,
      query: z.object({ locationId: idSchema }),
      response: openAccountSchema,
      handle: ({ context, member, params, query }) =>
        getOpenAccount(context, member, { ...query, side, contactId: params.contactId })
    }),
    defineRoute({
      method: "get",
      path: `/businesses/{businessId}/contacts/{contactId}/statement/${side}`,
      operationId: `get${name}Statement`,
      summary: "Get a contact's statement over the member's locations, with both dates included",
      access: `${side}.view`,
      query: z.object({ from: documentDateSchema, to: documentDateSchema }),
      response: statementSchema,
      handle: ({ context, member, params, query }) =>
        getStatement(context, member, { ...query, side, contactId: params.contactId })
    }),
    defineRoute({
      method: "post",
      path,
      operationId: `record${name}Payment`,
      summary: "Record a payment, spend credit or refund it; a retry returns the first result",
      access: `${side}.manage`,
      body: paymentInputSchema,
      response: paymentSchema,
      handle: ({ context, member, body }) => recordPayment(context, member, side, body)
    }),
    defineRoute({
      method: "get",
      path: `${path}/{paymentId}`,
      operationId: `get${name}Payment`,
      summary: "Get a payment with what it settled",
      access: `${side}.view`,
      response: paymentSchema,
      handle: ({ context, member, params }) =>
        getPayment(context.pool, member, side, params.paymentId)
    }),
    defineRoute({
      method: "post",
      path: `${path}/{paymentId}/reverse`,
      operationId: `reverse${name}Payment`,
      summary: "Reverse a payment",
      access: `${side}.manage`,
      response: paymentSchema,
      handle: ({ context, member, params }) =>
        reversePayment(context, member, side, params.paymentId)
    })
  ];
}
