import {
  billingScheduleInputSchema,
  progressInvoiceInputSchema,
  retentionReleaseInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { billProgress, releaseRetention } from "./progress_invoice_service";
import { billingTotalsSchema, scheduleSchema, scheduleSummarySchema } from "./schedule_schemas";
import { getBillingTotals, getSchedule, listSchedules, saveSchedule } from "./schedule_service";

export const progressBillingRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/billing-schedules",
    operationId: "listBillingSchedules",
    summary: "List the projects that are billed by stages, newest first",
    access: "progressBilling.manage",
    query: pageQuerySchema,
    response: createPageSchema(scheduleSummarySchema),
    handle: ({ context, member, query }) => listSchedules(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/billing-schedules/totals",
    operationId: "getProgressBillingTotals",
    summary: "Add up what is left to bill, held as retention and left to pay",
    access: "progressBilling.manage",
    response: billingTotalsSchema,
    handle: ({ context, member }) => getBillingTotals(context, member)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/projects/{projectId}/billing-schedule",
    operationId: "getBillingSchedule",
    summary: "Get a project's stages, retention and progress invoices",
    access: "progressBilling.manage",
    response: z.object({ schedule: z.union([scheduleSchema, z.null()]) }),
    handle: async ({ context, member, params }) => ({
      schedule: await getSchedule(context, member, params.projectId)
    })
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/projects/{projectId}/billing-schedule",
    operationId: "saveBillingSchedule",
    summary: "Set a project's priced stages and retention rate",
    access: "progressBilling.manage",
    body: billingScheduleInputSchema,
    handle: ({ context, member, params, body }) =>
      saveSchedule(context, member, params.projectId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/projects/{projectId}/progress-invoices",
    operationId: "billProgress",
    summary: "Issue an invoice for progress, less retention; also needs sales.manage",
    access: "progressBilling.manage",
    body: progressInvoiceInputSchema,
    handle: ({ context, member, params, body }) =>
      billProgress(context, member, params.projectId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/projects/{projectId}/retention-releases",
    operationId: "releaseRetention",
    summary: "Issue an invoice for retention; also needs sales.manage",
    access: "progressBilling.manage",
    body: retentionReleaseInputSchema,
    handle: ({ context, member, params, body }) =>
      releaseRetention(context, member, params.projectId, body)
  })
];
