import { z } from "zod";
import { defineServerEvent } from "../../websocket/events";
import { callSchema, signalSchema } from "./call_schemas";

export const callRingEvent = defineServerEvent({
  type: "call.ring",
  summary: "A call started",
  payload: callSchema
});

export const callAnswerEvent = defineServerEvent({
  type: "call.answer",
  summary: "Someone joined a call",
  payload: callSchema
});

export const callEndEvent = defineServerEvent({
  type: "call.end",
  summary: "Someone declined, missed or left a call, which may have ended it",
  payload: callSchema
});

export const callHeartbeatEvent = defineServerEvent({
  type: "call.heartbeat",
  summary: "Asks the device that is in a call to confirm it",
  payload: callSchema
});

export const callSignalEvent = defineServerEvent({
  type: "call.signal",
  summary: "WebRTC signalling from another participant",
  payload: z.object({ callId: z.uuid(), fromUserId: z.uuid(), signal: signalSchema })
});

export const callServerEvents = [
  callRingEvent,
  callAnswerEvent,
  callEndEvent,
  callHeartbeatEvent,
  callSignalEvent
];
