import { tz } from "@date-fns/tz";
import { addDays, format, parseISO } from "date-fns";

const DATE_FORMAT = "yyyy-MM-dd";

export function shiftDate(date: string, shift: (start: Date) => Date): string {
  return format(shift(parseISO(date, { in: tz("UTC") })), DATE_FORMAT);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return shiftDate(date, start => addDays(start, dayCount));
}
