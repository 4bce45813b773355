import {
  addCalendarDays,
  countCalendarDays,
  type DateRange,
  type EventRepeat
} from "@tradehall/shared";
import { addDays, addMonths, addWeeks, addYears, subMinutes } from "date-fns";
import { toBusinessDate, toInstant } from "../businesses/business_time";
import { shiftDate } from "../documents/document_dates";
import type { EventRecord } from "./calendar_schemas";

const ALL_DAY_REMINDER_TIME = "09:00";
const LAST_DATE = "2099-12-31";

/** A step is never longer than `maxDays`, or shorter than `minDays`. */
export const REPEAT_STEPS = {
  daily: { addSteps: addDays, minDays: 1, maxDays: 1 },
  weekly: { addSteps: addWeeks, minDays: 7, maxDays: 7 },
  monthly: { addSteps: addMonths, minDays: 28, maxDays: 31 },
  yearly: { addSteps: addYears, minDays: 365, maxDays: 366 }
} satisfies Record<Exclude<EventRepeat, "never">, object>;

/** Each date is counted from the first, so an event on the 31st returns to it after a short month. */
function* generateStartDates(
  { repeat, repeatUntil, startDate }: EventRecord,
  range: DateRange
): Generator<string> {
  if (repeat === "never") return yield startDate;
  const { addSteps, maxDays } = REPEAT_STEPS[repeat];
  const elapsedDayCount = countCalendarDays({ startDate, endDate: range.startDate }) - 1;
  for (let stepCount = Math.max(Math.floor(elapsedDayCount / maxDays), 0); ; stepCount++) {
    const date = shiftDate(startDate, start => addSteps(start, stepCount));
    if (date > range.endDate || date > (repeatUntil ?? LAST_DATE)) return;
    yield date;
  }
}

/** Yields the days of each occurrence that overlaps `range`, in order. */
export function* generateOccurrences(event: EventRecord, range: DateRange): Generator<DateRange> {
  const extraDayCount = countCalendarDays(event) - 1;
  const earliestStartDate = addCalendarDays(range.startDate, -extraDayCount);
  for (const startDate of generateStartDates(event, { ...range, startDate: earliestStartDate })) {
    if (
      startDate >= earliestStartDate &&
      startDate <= range.endDate &&
      !event.skippedDates.includes(startDate)
    )
      yield { startDate, endDate: addCalendarDays(startDate, extraDayCount) };
  }
}

/** Returns the first reminder that is due after `now`. */
export function findNextReminderTime(event: EventRecord, now: Date): Date | null {
  if (event.reminderMinutes === null) return null;
  const time = event.isAllDay ? ALL_DAY_REMINDER_TIME : event.startTime;
  for (const { startDate } of generateOccurrences(event, {
    startDate: toBusinessDate(event, now),
    endDate: LAST_DATE
  })) {
    const reminderTime = subMinutes(toInstant(event, startDate, time), event.reminderMinutes);
    if (reminderTime > now) return reminderTime;
  }
  return null;
}
