import { z } from "zod";
import { conversationLabelSchema } from "./call_schemas";

export const meetingSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    organizerUserId: z.uuid(),
    title: z.string(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    isCancelled: z.boolean(),
    conversation: conversationLabelSchema
  })
  .meta({ id: "Meeting" });
export type Meeting = z.infer<typeof meetingSchema>;
export type MeetingRecord = Omit<Meeting, "conversation">;
