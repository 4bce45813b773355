import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { defineClientEvent } from "../../websocket/events";
import { findRunningMeeting, listCallHistory, listCurrentCalls } from "./call_query_service";
import {
  callHistoryEntrySchema,
  callReferenceSchema,
  callSchema,
  iceServerSchema,
  ringInputSchema,
  signalInputSchema
} from "./call_schemas";
import {
  answerCall,
  confirmHeartbeat,
  getJoinedCall,
  hangUpCall,
  relaySignal,
  startCall
} from "./call_service";
import { createIceServers } from "./ice_servers";

export const callRoutes = [
  defineRoute({
    method: "get",
    path: "/calls",
    operationId: "listCallHistory",
    summary: "List the caller's calls, newest first",
    access: "signedIn",
    query: pageQuerySchema.extend({ filter: z.enum(["all", "missed"]).default("all") }),
    response: createPageSchema(callHistoryEntrySchema),
    handle: ({ context, caller, query }) => listCallHistory(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/calls/current",
    operationId: "listCurrentCalls",
    summary: "List the calls that ring for the caller or that this device is in",
    access: "signedIn",
    response: z.array(callSchema),
    handle: ({ context, caller }) => listCurrentCalls(context, caller)
  }),
  defineRoute({
    method: "get",
    path: "/calls/{callId}/ice-servers",
    operationId: "listIceServers",
    summary: "Get the ICE servers, with credentials for one hour",
    access: "signedIn",
    response: z.array(iceServerSchema),
    async handle({ context, caller, params }) {
      await getJoinedCall(context, caller, params.callId);
      return createIceServers(context.config, caller.userId, context.clock.getNow());
    }
  }),
  defineRoute({
    method: "get",
    path: "/conversations/{conversationId}/running-meeting",
    operationId: "getRunningMeeting",
    summary: "Get the meeting that is running in a conversation",
    access: "signedIn",
    response: z.object({ call: z.union([callSchema, z.null()]) }),
    handle: async ({ context, caller, params }) => ({
      call: await findRunningMeeting(context, caller.userId, params.conversationId)
    })
  })
];

export const callClientEvents = [
  defineClientEvent({
    type: "call.ring",
    summary: "Start a call, or join the one that the conversation has",
    payload: ringInputSchema,
    response: callSchema,
    handle: ({ context, caller, payload }) => startCall(context, caller, payload)
  }),
  defineClientEvent({
    type: "call.answer",
    summary: "Answer a call or join a meeting",
    payload: callReferenceSchema,
    response: callSchema,
    handle: ({ context, caller, payload }) => answerCall(context, caller, payload.callId)
  }),
  defineClientEvent({
    type: "call.end",
    summary: "Decline, cancel or leave a call",
    payload: callReferenceSchema,
    handle: ({ context, caller, payload }) => hangUpCall(context, caller, payload.callId)
  }),
  defineClientEvent({
    type: "call.signal",
    summary: "Send WebRTC signalling to another participant",
    payload: signalInputSchema,
    handle: ({ context, caller, payload }) => relaySignal(context, caller, payload)
  }),
  defineClientEvent({
    type: "call.heartbeat",
    summary: "Confirm that this device is still in the call",
    payload: callReferenceSchema,
    handle: ({ context, caller, payload }) => confirmHeartbeat(context, caller, payload.callId)
  })
];
