import { dateRangeInputSchema, rotaShiftInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { rotaSchema, rotaWeekSchema, scheduleSchema } from "./hr_schemas";
import {
  copyPreviousWeek,
  getOwnSchedule,
  getRota,
  publishRota,
  removeRotaShift,
  saveRotaShift
} from "./rota_service";

export const rotaRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/own-schedule",
    operationId: "getOwnSchedule",
    summary: "List the caller's published shifts and approved leave",
    access: "member",
    query: dateRangeInputSchema,
    response: scheduleSchema,
    handle: ({ context, member, query }) => getOwnSchedule(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/rota",
    operationId: "getRota",
    summary: "Get a location's members, shifts and approved leave for a week",
    access: "hr.manage",
    query: rotaWeekSchema,
    response: rotaSchema,
    handle: ({ context, member, query }) => getRota(context, member, query)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/rota/shifts/{shiftId}",
    operationId: "saveRotaShift",
    summary: "Add or edit a rota shift",
    access: "hr.manage",
    body: rotaShiftInputSchema,
    handle: ({ context, member, params, body }) =>
      saveRotaShift(context, member, params.shiftId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/rota/shifts/{shiftId}",
    operationId: "removeRotaShift",
    summary: "Delete a rota shift",
    access: "hr.manage",
    handle: ({ context, member, params }) => removeRotaShift(context, member, params.shiftId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/rota/copy",
    operationId: "copyPreviousRotaWeek",
    summary: "Copy the previous week's shifts as drafts",
    access: "hr.manage",
    body: rotaWeekSchema,
    response: z.object({ copiedCount: z.int(), skippedCount: z.int() }),
    handle: ({ context, member, body }) => copyPreviousWeek(context, member, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/rota/publication",
    operationId: "publishRota",
    summary: "Publish a week's drafts and notify their members",
    access: "hr.manage",
    body: rotaWeekSchema,
    handle: ({ context, member, body }) => publishRota(context, member, body)
  })
];
