import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { listReportRecords } from "./record_service";
import {
  dashboardSchema,
  recordQuerySchema,
  reportParamsSchema,
  reportQuerySchema,
  reportRecordSchema,
  reportSchema
} from "./report_schemas";
import { exportReport, getDashboard, getReport } from "./report_service";

export const reportRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/report-dashboard",
    operationId: "getReportDashboard",
    summary: "Get a period's main figures, sales chart and best sellers",
    access: "reports.view",
    query: reportQuerySchema,
    response: dashboardSchema,
    handle: ({ context, member, query }) => getDashboard(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/reports/{kind}",
    operationId: "getReport",
    summary: "Get a report, with the previous period's figures",
    access: "reports.view",
    params: reportParamsSchema,
    query: reportQuerySchema,
    response: reportSchema,
    handle: ({ context, member, params, query }) => getReport(context, member, params.kind, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/reports/{kind}/csv",
    operationId: "exportReport",
    summary: "Download a report, with all its rows, as CSV",
    access: "reports.view",
    params: reportParamsSchema,
    query: reportQuerySchema,
    downloadType: "text/csv",
    async handle({ context, member, params, query, response }) {
      const csv = await exportReport(context, member, params.kind, query);
      response.attachment(`${params.kind}-${query.startDate}-${query.endDate}.csv`).send(csv);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/report-records",
    operationId: "listReportRecords",
    summary: "List the records behind a report's figure, newest first",
    access: "reports.view",
    query: recordQuerySchema,
    response: createPageSchema(reportRecordSchema),
    handle: ({ context, member, query }) => listReportRecords(context, member, query)
  })
];
