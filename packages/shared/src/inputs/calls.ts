import { z } from "zod";
import { idSchema, nameSchema } from "./primitives";

const MAX_MEETING_MINUTES = 480;

export const meetingInputSchema = z.object({
  id: idSchema,
  title: nameSchema,
  startsAt: z.iso.datetime().regex(/^20/, "expected a year from 2000 to 2099"),
  durationMinutes: z.int().min(5).max(MAX_MEETING_MINUTES)
});
export type MeetingInput = z.infer<typeof meetingInputSchema>;
