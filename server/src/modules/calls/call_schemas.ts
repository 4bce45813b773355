import { CALL_TYPES, idSchema } from "@tradehall/shared";
import { z } from "zod";

const callFactsSchema = z.object({
  id: z.uuid().describe("Also names the call's room."),
  conversationId: z.uuid(),
  callerUserId: z.uuid(),
  type: z.enum(CALL_TYPES),
  isMeeting: z.boolean(),
  state: z.enum(["ringing", "active", "ended", "missed"]),
  endReason: z.enum(["completed", "declined", "busy", "unanswered"]).nullable(),
  version: z.int().describe("Grows with each change."),
  startedAt: z.iso.datetime(),
  answeredAt: z.iso.datetime().nullable(),
  endedAt: z.iso.datetime().nullable()
});
export type CallFacts = z.infer<typeof callFactsSchema>;

export const callSchema = callFactsSchema
  .extend({
    groupTitle: z.string().nullable(),
    businessName: z
      .string()
      .nullable()
      .describe("The business that is one side of the conversation."),
    isRinging: z.boolean().describe("The call rings for the user who receives this copy."),
    participants: z
      .array(
        z.object({
          userId: z.uuid(),
          name: z.string(),
          avatarUrl: z.string().nullable(),
          joinVersion: z
            .int()
            .describe("Of two participants, the one who joined later sends the offer.")
        })
      )
      .describe("The users who are in the call now.")
  })
  .meta({ id: "Call" });
export type Call = z.infer<typeof callSchema>;

const participantStatusSchema = z.enum([
  "ringing",
  "joined",
  "left",
  "declined",
  "missed",
  "answeredByOther"
]);
export type ParticipantStatus = z.infer<typeof participantStatusSchema>;

export interface ParticipantRecord {
  userId: string;
  status: ParticipantStatus;
  deviceId: string | null;
  joinVersion: number | null;
  missedHeartbeatCount: number;
}

export interface CallRecord extends CallFacts {
  participants: ParticipantRecord[];
}

export const conversationLabelSchema = z.object({
  title: z.string(),
  pictureUrl: z.string().nullable()
});

export const callHistoryEntrySchema = callFactsSchema
  .extend({ status: participantStatusSchema, conversation: conversationLabelSchema })
  .meta({ id: "CallHistoryEntry" });
export type CallHistoryEntry = z.infer<typeof callHistoryEntrySchema>;

export const ringInputSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  type: z.enum(CALL_TYPES),
  isMeeting: z.boolean().default(false).describe("Every call in a group is a meeting.")
});
export type RingInput = z.infer<typeof ringInputSchema>;

export const callReferenceSchema = z.object({ callId: idSchema });

export const signalSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.enum(["offer", "answer"]), attempt: z.int(), sdp: z.string().max(60_000) }),
    z.object({
      kind: z.literal("candidate"),
      attempt: z.int(),
      candidate: z.string().max(1000),
      sdpMid: z.string().max(100).nullable(),
      sdpMLineIndex: z.int().nullable()
    }),
    z.object({ kind: z.literal("media"), isMuted: z.boolean(), isCameraOn: z.boolean() })
  ])
  .meta({ id: "CallSignal" });

export const signalInputSchema = callReferenceSchema.extend({
  toUserId: idSchema,
  signal: signalSchema
});
export type SignalInput = z.infer<typeof signalInputSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional()
});
export type IceServer = z.infer<typeof iceServerSchema>;
