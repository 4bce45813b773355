import { eventInputSchema, workDateSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import {
  calendarItemSchema,
  calendarPersonSchema,
  calendarQuerySchema,
  eventSchema
} from "./calendar_schemas";
import { listCalendarItems } from "./calendar_service";
import { getEvent, listPeople, removeEvent, saveEvent } from "./event_service";

export const calendarRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/calendar",
    operationId: "listCalendarItems",
    summary:
      "List the caller's events, shifts, leave, due tasks, meetings, lessons and visits in up to 62 days",
    access: "member",
    query: calendarQuerySchema,
    response: z.array(calendarItemSchema),
    handle: ({ context, member, query }) => listCalendarItems(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/calendar/people",
    operationId: "listCalendarPeople",
    summary: "List the members who can attend an event",
    access: "member",
    response: z.array(calendarPersonSchema),
    handle: ({ context, member }) => listPeople(context, member)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/calendar/events/{eventId}",
    operationId: "getEvent",
    summary: "Get an event",
    access: "member",
    response: eventSchema,
    handle: ({ context, member, params }) => getEvent(context, member, params.eventId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/calendar/events/{eventId}",
    operationId: "saveEvent",
    summary: "Create or change an event",
    access: "member",
    body: eventInputSchema,
    response: eventSchema,
    handle: ({ context, member, params, body }) => saveEvent(context, member, params.eventId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/calendar/events/{eventId}",
    operationId: "removeEvent",
    summary: "Delete an event, or its occurrence on `date`",
    access: "member",
    query: z.object({ date: workDateSchema.optional() }),
    handle: ({ context, member, params, query }) =>
      removeEvent(context, member, params.eventId, query.date)
  })
];
