import { z } from "zod";
import { EVENT_REMINDER_MINUTES, EVENT_REPEATS, MAX_EVENT_ATTENDEE_COUNT } from "../calendar_rules";
import { clockTimeSchema, dateRangeInputSchema, workDateSchema } from "./hr";
import { createTextSchema, idSchema, nameSchema } from "./primitives";

/** Dates and times are in the business's time zone. An all-day event ignores its times. */
export const eventInputSchema = dateRangeInputSchema.extend({
  title: nameSchema,
  venue: createTextSchema(200),
  notes: createTextSchema(2000),
  isAllDay: z.boolean(),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  repeat: z.enum(EVENT_REPEATS),
  repeatUntil: workDateSchema.nullable(),
  reminderMinutes: z.union(EVENT_REMINDER_MINUTES.map(minutes => z.literal(minutes))).nullable(),
  attendeeMembershipIds: z.array(idSchema).max(MAX_EVENT_ATTENDEE_COUNT)
});
export type EventInput = z.infer<typeof eventInputSchema>;
