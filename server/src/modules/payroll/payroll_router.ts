import {
  amountSchema,
  payRateInputSchema,
  payrollRunInputSchema,
  wagePaymentInputSchema,
  workDateSchema
} from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { changePayRate, listPayRates, removePayRate } from "./pay_rate_service";
import { exportPayrollRun, getPayslipPdf } from "./payroll_export_service";
import { finalisePayrollRun, payPayrollRun } from "./payroll_posting_service";
import {
  payRateSchema,
  payrollRunSchema,
  payrollRunSummarySchema,
  payslipSchema
} from "./payroll_schemas";
import {
  createPayrollRun,
  deletePayrollRun,
  getPayrollRun,
  listOwnPayslips,
  listPayrollRuns
} from "./payroll_service";

export const payrollRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/members/{membershipId}/pay-rates",
    operationId: "listPayRates",
    summary: "List one's own hourly rates, or with payroll.manage another member's",
    access: "member",
    response: z.array(payRateSchema),
    handle: ({ context, member, params }) => listPayRates(context, member, params.membershipId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/members/{membershipId}/pay-rates",
    operationId: "changePayRate",
    summary: "Set a member's hourly rate from a date",
    access: "payroll.manage",
    body: payRateInputSchema,
    handle: ({ context, member, params, body }) =>
      changePayRate(context, member, params.membershipId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/members/{membershipId}/pay-rates/{effectiveDate}",
    operationId: "removePayRate",
    summary: "Delete an hourly rate that no final run has used",
    access: "payroll.manage",
    params: z.object({ effectiveDate: workDateSchema }),
    handle: ({ context, member, params }) =>
      removePayRate(context, member, params.membershipId, params.effectiveDate)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/payroll-runs",
    operationId: "listPayrollRuns",
    summary: "List payroll runs, latest period first",
    access: "payroll.manage",
    query: pageQuerySchema,
    response: createPageSchema(payrollRunSummarySchema),
    handle: ({ context, member, query }) => listPayrollRuns(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/payroll-runs",
    operationId: "createPayrollRun",
    summary: "Start a draft payroll run",
    access: "payroll.manage",
    body: payrollRunInputSchema,
    response: payrollRunSchema,
    handle: ({ context, member, body }) => createPayrollRun(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/payroll-runs/{runId}",
    operationId: "getPayrollRun",
    summary: "Get a payroll run with each member's pay",
    access: "payroll.manage",
    response: payrollRunSchema,
    handle: ({ context, member, params }) => getPayrollRun(context, member, params.runId)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/payroll-runs/{runId}",
    operationId: "deletePayrollRun",
    summary: "Delete a draft payroll run",
    access: "payroll.manage",
    handle: ({ context, member, params }) => deletePayrollRun(context, member, params.runId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/payroll-runs/{runId}/finalisation",
    operationId: "finalisePayrollRun",
    summary: "Lock a run's hours and post its wages",
    access: "payroll.manage",
    body: z.object({ expectedTotal: amountSchema.describe("The total that the caller reviewed.") }),
    handle: ({ context, member, params, body }) =>
      finalisePayrollRun(context, member, params.runId, body.expectedTotal)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/payroll-runs/{runId}/payment",
    operationId: "payPayrollRun",
    summary: "Mark a final run as paid from an account",
    access: "payroll.manage",
    body: wagePaymentInputSchema,
    handle: ({ context, member, params, body }) =>
      payPayrollRun(context, member, params.runId, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/payroll-runs/{runId}/csv",
    operationId: "exportPayrollRun",
    summary: "Download a run's lines as CSV",
    access: "payroll.manage",
    downloadType: "text/csv",
    async handle({ context, member, params, response }) {
      const csv = await exportPayrollRun(context, member, params.runId);
      response.attachment("payroll.csv").send(csv);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/payroll-runs/{runId}/payslips/{membershipId}",
    operationId: "downloadPayslip",
    summary: "Render one's own payslip as a PDF, or with payroll.manage another member's",
    access: "member",
    downloadType: "application/pdf",
    async handle({ context, member, params, response }) {
      const pdf = await getPayslipPdf(context, member, params.runId, params.membershipId);
      response.attachment("payslip.pdf").send(pdf);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/own-payslips",
    operationId: "listOwnPayslips",
    summary: "List the caller's payslips, latest period first",
    access: "member",
    query: pageQuerySchema,
    response: createPageSchema(payslipSchema),
    handle: ({ context, member, query }) => listOwnPayslips(context, member, query)
  })
];
