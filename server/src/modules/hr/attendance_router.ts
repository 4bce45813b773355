import { attendanceInputSchema, clockInInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { clockIn, clockOut, getTimeClock, setOnBreak } from "./clock_service";
import {
  attendanceDetailSchema,
  clockSchema,
  teamAttendanceSchema,
  timesheetSchema,
  weekQuerySchema
} from "./hr_schemas";
import { countPendingLeave } from "./leave_service";
import {
  correctAttendance,
  getAttendanceRecord,
  getTeamAttendance,
  getTimesheet,
  listUnclosedRecords,
  removeAttendance
} from "./timesheet_service";

export const attendanceRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/time-clock",
    operationId: "getTimeClock",
    summary: "Get the caller's open attendance record",
    access: "member",
    response: clockSchema,
    handle: ({ context, member }) => getTimeClock(context, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/time-clock/in",
    operationId: "clockIn",
    summary: "Clock in",
    access: "member",
    body: clockInInputSchema,
    response: clockSchema,
    handle: ({ context, member, body }) => clockIn(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/time-clock/break",
    operationId: "setOnBreak",
    summary: "Start or end an unpaid break",
    access: "member",
    body: z.object({ isOnBreak: z.boolean() }),
    response: clockSchema,
    handle: ({ context, member, body }) => setOnBreak(context, member, body.isOnBreak)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/time-clock/out",
    operationId: "clockOut",
    summary: "Clock out",
    access: "member",
    response: clockSchema,
    handle: ({ context, member }) => clockOut(context, member)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/timesheets",
    operationId: "getTeamAttendance",
    summary: "Get who is in, the flagged records and each member's hours for a week",
    access: "hr.manage",
    query: weekQuerySchema,
    response: teamAttendanceSchema,
    handle: ({ context, member, query }) => getTeamAttendance(context, member, query.date)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/timesheets/{membershipId}",
    operationId: "getTimesheet",
    summary: "Get a week of one's own records, or with hr.manage another member's",
    access: "member",
    query: weekQuerySchema,
    response: timesheetSchema,
    handle: ({ context, member, params, query }) =>
      getTimesheet(context, member, params.membershipId, query.date)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/attendance/{recordId}",
    operationId: "getAttendanceRecord",
    summary: "Get an attendance record with its corrections",
    access: "member",
    response: attendanceDetailSchema,
    handle: ({ context, member, params }) => getAttendanceRecord(context, member, params.recordId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/attendance/{recordId}",
    operationId: "correctAttendance",
    summary: "Add or correct an attendance record, with a reason",
    access: "hr.manage",
    body: attendanceInputSchema,
    handle: ({ context, member, params, body }) =>
      correctAttendance(context, member, params.recordId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/attendance/{recordId}",
    operationId: "removeAttendance",
    summary: "Mark an attendance record as removed",
    access: "hr.manage",
    handle: ({ context, member, params }) => removeAttendance(context, member, params.recordId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/hr-summary",
    operationId: "getHrSummary",
    summary: "Count the leave requests and flagged records that wait for a manager",
    access: "hr.manage",
    response: z.object({ pendingLeaveCount: z.int(), flaggedRecordCount: z.int() }),
    async handle({ context, member }) {
      const records = await listUnclosedRecords(context, member);
      return {
        pendingLeaveCount: await countPendingLeave(context, member),
        flaggedRecordCount: records.filter(record => record.status === "flagged").length
      };
    }
  })
];
