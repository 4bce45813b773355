import { shiftCountSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { closeShift, recordCashMovement } from "./cash_drawer_service";
import { getShiftReport, listShifts } from "./shift_report_service";
import {
  cashMovementInputSchema,
  shiftInputSchema,
  shiftListQuerySchema,
  shiftReportSchema,
  shiftSchema,
  shiftSummarySchema
} from "./shift_schemas";
import { openShift } from "./shift_service";

export const shiftRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/shifts",
    operationId: "openShift",
    summary: "Open a shift on this device",
    access: "pos.sell",
    body: shiftInputSchema,
    response: shiftSchema,
    requiresDevice: true,
    handle: ({ context, member, caller, body }) => openShift(context, member, caller, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/shifts",
    operationId: "listShifts",
    summary: "List the member's shifts at a location, or everyone's with pos.manage",
    access: "pos.sell",
    query: shiftListQuerySchema,
    response: createPageSchema(shiftSummarySchema),
    handle: ({ context, member, query }) => listShifts(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/shifts/{shiftId}",
    operationId: "getShiftReport",
    summary: "Get a shift's expected cash, difference and totals by payment method",
    access: "pos.sell",
    response: shiftReportSchema,
    handle: ({ context, member, params }) => getShiftReport(context, member, params.shiftId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/shifts/{shiftId}/cash-movements",
    operationId: "recordCashMovement",
    summary: "Record cash put into or taken out of the drawer",
    access: "pos.sell",
    body: cashMovementInputSchema,
    handle: ({ context, member, params, body }) =>
      recordCashMovement(context, member, params.shiftId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/shifts/{shiftId}/close",
    operationId: "closeShift",
    summary: "Close a shift with the counted cash",
    access: "pos.sell",
    body: shiftCountSchema,
    handle: ({ context, member, params, body }) =>
      closeShift(context, member, params.shiftId, body.countedCash)
  })
];
