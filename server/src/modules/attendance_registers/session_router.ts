import {
  registerInputSchema,
  visitInputSchema,
  visitNoteInputSchema,
  visitScheduleSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { locationQuerySchema } from "../bookings/booking_schemas";
import { projectPersonSchema } from "../projects/project_schemas";
import { listPeople } from "../projects/project_service";
import { markRegister } from "./class_service";
import { cancelSession } from "./scheduling_service";
import {
  getSession,
  getSessionFigures,
  getSessionNote,
  listSessions
} from "./session_query_service";
import {
  sessionFiguresSchema,
  sessionListQuerySchema,
  sessionNoteSchema,
  sessionSchema,
  sessionSummarySchema
} from "./session_schemas";
import { checkInVisit, checkOutVisit, rescheduleVisit, scheduleVisits } from "./visit_service";

export const sessionRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/session-figures",
    operationId: "getSessionFigures",
    summary: "Get today's figures for the sessions that the member may see",
    access: "member",
    query: locationQuerySchema,
    response: sessionFiguresSchema,
    handle: ({ context, member, query }) => getSessionFigures(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/session-staff",
    operationId: "listSessionStaff",
    summary: "List the members who can teach or visit",
    access: "attendanceRegisters.manage",
    response: z.array(projectPersonSchema),
    handle: ({ context, member }) => listPeople(context, member, null)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/scheduled-sessions",
    operationId: "listScheduledSessions",
    summary: "List a day's lessons and visits, or the overdue ones",
    access: "member",
    query: sessionListQuerySchema,
    response: createPageSchema(sessionSummarySchema),
    handle: ({ context, member, query }) => listSessions(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/visits",
    operationId: "scheduleVisits",
    summary: "Schedule a single or weekly visit",
    access: "attendanceRegisters.manage",
    body: visitInputSchema,
    handle: ({ context, member, body }) => scheduleVisits(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}",
    operationId: "getScheduledSession",
    summary: "Get a lesson or visit, without its note",
    access: "member",
    response: sessionSchema,
    handle: ({ context, member, params }) => getSession(context, member, params.sessionId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}/note",
    operationId: "getSessionNote",
    summary: "Get a visit's note, as its author or with `attendanceRegisters.viewNotes`",
    access: "member",
    response: sessionNoteSchema,
    handle: ({ context, member, params }) => getSessionNote(context, member, params.sessionId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}/schedule",
    operationId: "rescheduleVisit",
    summary: "Move a visit to another time or carer",
    access: "attendanceRegisters.manage",
    body: visitScheduleSchema,
    handle: ({ context, member, params, body }) =>
      rescheduleVisit(context, member, params.sessionId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}/cancellation",
    operationId: "cancelScheduledSession",
    summary: "Cancel a lesson or visit, and optionally the later visits of its series",
    access: "attendanceRegisters.manage",
    body: z.object({ includesLater: z.boolean() }),
    handle: ({ context, member, params, body }) =>
      cancelSession(context, member, params.sessionId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}/register",
    operationId: "markRegister",
    summary: "Mark pupils on a lesson's register",
    access: "member",
    body: registerInputSchema,
    handle: ({ context, member, params, body }) =>
      markRegister(context, member, params.sessionId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}/check-in",
    operationId: "checkInVisit",
    summary: "Check in to a visit",
    access: "member",
    handle: ({ context, member, params }) => checkInVisit(context, member, params.sessionId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/scheduled-sessions/{sessionId}/check-out",
    operationId: "checkOutVisit",
    summary: "Check out of a visit with a note",
    access: "member",
    body: visitNoteInputSchema,
    handle: ({ context, member, params, body }) =>
      checkOutVisit(context, member, params.sessionId, body)
  })
];
