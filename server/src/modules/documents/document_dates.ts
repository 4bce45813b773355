import { TZDate, tz } from "@date-fns/tz";
import { addDays, format, parseISO } from "date-fns";
import type { Business } from "../businesses/business_schemas";

const DATE_FORMAT = "yyyy-MM-dd";

/** Returns the calendar date of `time` in the business's time zone. */
export function toBusinessDate(business: Pick<Business, "timeZone">, time: Date): string {
  return format(new TZDate(time, business.timeZone), DATE_FORMAT);
}

export function shiftDate(date: string, shift: (start: Date) => Date): string {
  return format(shift(parseISO(date, { in: tz("UTC") })), DATE_FORMAT);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return shiftDate(date, start => addDays(start, dayCount));
}
