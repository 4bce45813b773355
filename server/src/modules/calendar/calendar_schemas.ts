import {
  CALENDAR_ITEM_KINDS,
  dateRangeInputSchema,
  eventInputSchema,
  type EventInput
} from "@tradehall/shared";
import { z } from "zod";

export const calendarPersonSchema = z
  .object({ membershipId: z.uuid(), name: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: "CalendarPerson" });
export type CalendarPerson = z.infer<typeof calendarPersonSchema>;

export interface EventRecord extends EventInput {
  id: string;
  businessId: string;
  timeZone: string;
  organizerMembershipId: string;
  skippedDates: string[];
}

export const eventSchema = eventInputSchema
  .extend({
    id: z.uuid(),
    organizerMembershipId: z.uuid(),
    people: z.array(calendarPersonSchema).describe("The organizer, then the attendees."),
    canEdit: z.boolean()
  })
  .meta({ id: "CalendarEvent" });
export type CalendarEvent = z.infer<typeof eventSchema>;

export const calendarItemSchema = z
  .object({
    id: z.string().describe("Stable for one occurrence."),
    kind: z.enum(CALENDAR_ITEM_KINDS),
    subjectId: z
      .uuid()
      .describe("The record that the item opens. For a meeting, its conversation."),
    title: z.string().describe("Empty for a shift and for leave."),
    detail: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date().describe("The last day, included."),
    startsAt: z.iso.datetime().nullable().describe("Null for an all-day item."),
    endsAt: z.iso.datetime().nullable()
  })
  .meta({ id: "CalendarItem" });
export type CalendarItem = z.infer<typeof calendarItemSchema>;

export const calendarQuerySchema = dateRangeInputSchema.extend({
  scope: z
    .enum(["own", "everyone"])
    .default("own")
    .describe("`everyone` adds the events of other members.")
});
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;
