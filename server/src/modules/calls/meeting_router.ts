import { meetingInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { meetingSchema } from "./meeting_schemas";
import {
  cancelMeeting,
  getMeeting,
  listMeetingsEndingAfter,
  scheduleMeeting
} from "./meeting_service";

export const meetingRoutes = [
  defineRoute({
    method: "post",
    path: "/conversations/{conversationId}/meetings",
    operationId: "scheduleMeeting",
    summary: "Schedule a meeting in a conversation",
    access: "signedIn",
    body: meetingInputSchema,
    response: meetingSchema,
    handle: ({ context, caller, params, body }) =>
      scheduleMeeting(context, caller.userId, params.conversationId, body)
  }),
  defineRoute({
    method: "get",
    path: "/meetings",
    operationId: "listUpcomingMeetings",
    summary: "List the caller's next 100 meetings",
    access: "signedIn",
    response: z.array(meetingSchema),
    handle: ({ context, caller }) =>
      listMeetingsEndingAfter(context, caller.userId, context.clock.getNow())
  }),
  defineRoute({
    method: "get",
    path: "/meetings/{meetingId}",
    operationId: "getMeeting",
    summary: "Get a scheduled meeting",
    access: "signedIn",
    response: meetingSchema,
    handle: ({ context, caller, params }) => getMeeting(context, caller.userId, params.meetingId)
  }),
  defineRoute({
    method: "post",
    path: "/meetings/{meetingId}/cancel",
    operationId: "cancelMeeting",
    summary: "Cancel a scheduled meeting",
    access: "signedIn",
    response: meetingSchema,
    handle: ({ context, caller, params }) => cancelMeeting(context, caller.userId, params.meetingId)
  })
];
