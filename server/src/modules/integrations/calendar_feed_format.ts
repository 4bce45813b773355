import { addCalendarDays } from "@tradehall/shared";
import createCalendar from "ical-generator";
import type { ServerContext } from "../../context";
import { formatTerm } from "../../http/csv";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { collectCalendarItems } from "../calendar/calendar_service";

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 365;
const REFRESH_INTERVAL_SECONDS = 3600;

/** Each occurrence is its own event, so a reader needs no repeat rules or time zones. */
export async function formatCalendarFeed(context: ServerContext, member: Member): Promise<string> {
  const now = context.clock.getNow();
  const today = toBusinessDate(member.business, now);
  const range = {
    startDate: addCalendarDays(today, -PAST_DAY_COUNT),
    endDate: addCalendarDays(today, FUTURE_DAY_COUNT)
  };
  const items = await collectCalendarItems(context, member, { ...range, scope: "own" });
  return createCalendar({
    prodId: { company: "Tradehall", product: "Calendar" },
    name: member.business.name.replace(/\s+/g, " "),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: items.map(item => ({
      id: `${item.id}@tradehall`,
      stamp: now,
      summary: item.title || formatTerm(item.kind),
      location: item.detail || null,
      allDay: item.startsAt === null,
      start: new Date(item.startsAt ?? item.startDate),
      // An all-day event ends on the day after its last.
      end: new Date(item.endsAt ?? addCalendarDays(item.endDate, 1))
    }))
  }).toString();
}
