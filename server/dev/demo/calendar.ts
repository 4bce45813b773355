import { randomUUID } from "node:crypto";
import { addCalendarDays, type EventInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import { listPeople, saveEvent } from "../../src/modules/calendar/event_service";
import type { DemoData } from "./demo_data";

const EVENTS: (Partial<EventInput> & { title: string; dayOffset: number })[] = [
  {
    title: "Team huddle",
    dayOffset: -7,
    startTime: "08:30",
    endTime: "08:45",
    repeat: "weekly",
    venue: "Shop floor"
  },
  {
    title: "Cheese tasting evening",
    dayOffset: 0,
    startTime: "18:30",
    endTime: "20:00",
    venue: "High Street",
    notes: "Valley Dairy brings six cheeses. Set out glasses for thirty."
  },
  { title: "Fridge service", dayOffset: 3, startTime: "07:00", endTime: "08:00" },
  {
    title: "VAT return due",
    dayOffset: 9,
    isAllDay: true,
    repeat: "monthly",
    attendeeMembershipIds: []
  },
  { title: "Harbourside food fair", dayOffset: 13, isAllDay: true, venue: "Millennium Square" }
];

export async function createDemoCalendar(
  context: ServerContext,
  { grocery: { owner } }: DemoData
): Promise<void> {
  const today = toBusinessDate(owner.business, context.clock.getNow());
  const people = await listPeople(context, owner);
  for (const { dayOffset, ...event } of EVENTS) {
    const date = addCalendarDays(today, dayOffset);
    await saveEvent(context, owner, randomUUID(), {
      venue: "",
      notes: "",
      isAllDay: false,
      startDate: date,
      endDate: date,
      startTime: "09:00",
      endTime: "10:00",
      repeat: "never",
      repeatUntil: null,
      reminderMinutes: 30,
      attendeeMembershipIds: people.map(person => person.membershipId),
      ...event
    });
  }
}
