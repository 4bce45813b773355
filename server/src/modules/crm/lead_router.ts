import {
  leadInputSchema,
  leadStageInputSchema,
  newDocumentInputSchema,
  newLeadInputSchema
} from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { leadListQuerySchema, leadSchema, leadSummarySchema } from "./crm_schemas";
import {
  addLead,
  deleteLead,
  editLead,
  getLead,
  getLeadSummary,
  listLeads,
  moveLead,
  quoteLead
} from "./lead_service";

export const leadRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/leads",
    operationId: "listLeads",
    summary: "List leads, the most recently changed first, or search them by title or contact",
    access: "crm.manage",
    query: leadListQuerySchema,
    response: createPageSchema(leadSchema),
    handle: ({ context, member, query }) => listLeads(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/lead-summary",
    operationId: "getLeadSummary",
    summary: "Get the number and value of the leads in each stage",
    access: "crm.manage",
    query: leadListQuerySchema.pick({ search: true }),
    response: leadSummarySchema,
    handle: ({ context, member, query }) => getLeadSummary(context, member, query.search)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/leads",
    operationId: "addLead",
    summary: "Add a lead with source manual",
    access: "crm.manage",
    body: newLeadInputSchema,
    response: leadSchema,
    handle: ({ context, member, body }) => addLead(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/leads/{leadId}",
    operationId: "getLead",
    summary: "Get a lead",
    access: "crm.manage",
    response: leadSchema,
    handle: ({ context, member, params }) => getLead(context.pool, member, params.leadId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/leads/{leadId}",
    operationId: "editLead",
    summary: "Change a lead's title and value",
    access: "crm.manage",
    body: leadInputSchema,
    response: leadSchema,
    handle: ({ context, member, params, body }) => editLead(context, member, params.leadId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/leads/{leadId}/stage",
    operationId: "moveLead",
    summary: "Move a lead to another stage",
    access: "crm.manage",
    body: leadStageInputSchema,
    response: leadSchema,
    handle: ({ context, member, params, body }) => moveLead(context, member, params.leadId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/leads/{leadId}/quotations",
    operationId: "quoteLead",
    summary: "Create a quotation from an open lead; also needs sales.manage",
    access: "crm.manage",
    body: newDocumentInputSchema.omit({ kind: true, contactId: true, sourceDocumentId: true }),
    response: leadSchema,
    handle: ({ context, member, params, body }) => quoteLead(context, member, params.leadId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/leads/{leadId}",
    operationId: "deleteLead",
    summary: "Delete a lead and its activities",
    access: "crm.manage",
    handle: ({ context, member, params }) => deleteLead(context, member, params.leadId)
  })
];
