import { TZDate, tz } from "@date-fns/tz";
import { format, parseISO } from "date-fns";
import type { Business } from "./business_schemas";

type TimeZoneHolder = Pick<Business, "timeZone">;

/** Returns the calendar date of `time` in the business's time zone. */
export function toBusinessDate({ timeZone }: TimeZoneHolder, time: Date | string): string {
  return format(new TZDate(new Date(time), timeZone), "yyyy-MM-dd");
}

/** Converts a date and an "HH:mm" wall-clock time in the business's time zone. */
export function toInstant({ timeZone }: TimeZoneHolder, date: string, time: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}
