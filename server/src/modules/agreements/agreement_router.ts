import { agreementInputSchema, fileHashSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  agreementListQuerySchema,
  agreementSchema,
  agreementSummarySchema
} from "./agreement_schemas";
import {
  cancelAgreement,
  getAgreement,
  listAgreements,
  resendAgreement,
  saveAgreement,
  signAsMember
} from "./agreement_service";

export const agreementRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/agreements",
    operationId: "listAgreements",
    summary: "List agreements, newest first",
    access: "projects.manage",
    query: agreementListQuerySchema,
    response: createPageSchema(agreementSummarySchema),
    handle: ({ context, params, query }) => listAgreements(context, params.businessId, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/agreements/{agreementId}",
    operationId: "getAgreement",
    summary: "Get an agreement",
    access: "projects.manage",
    response: agreementSchema,
    handle: ({ context, member, params }) => getAgreement(context, member, params.agreementId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/agreements/{agreementId}",
    operationId: "saveAgreement",
    summary: "Send an agreement, or change one that nobody has signed",
    access: "projects.manage",
    body: agreementInputSchema,
    handle: ({ context, member, params, body }) =>
      saveAgreement(context, member, params.agreementId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/agreements/{agreementId}/signature",
    operationId: "signAgreement",
    summary: "Sign for the business",
    access: "projects.manage",
    requiresDevice: true,
    body: z.object({ fileHash: fileHashSchema }),
    handle: ({ context, member, params, body }) =>
      signAsMember(context, member, params.agreementId, body.fileHash)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/agreements/{agreementId}/resend",
    operationId: "resendAgreement",
    summary: "Email the recipient's link again",
    access: "projects.manage",
    handle: ({ context, member, params }) => resendAgreement(context, member, params.agreementId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/agreements/{agreementId}/cancel",
    operationId: "cancelAgreement",
    summary: "Withdraw an agreement that lacks a signature",
    access: "projects.manage",
    handle: ({ context, member, params }) => cancelAgreement(context, member, params.agreementId)
  })
];
