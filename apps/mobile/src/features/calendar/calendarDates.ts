import { getWeekRange, type DateRange } from "@tradehall/shared";
import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import type { CalendarItem } from "./queries";

function changeDate(date: string, change: (value: Date) => Date): string {
  return format(change(parseISO(date)), "yyyy-MM-dd");
}

export function getMonthRange(date: string): DateRange {
  return { startDate: changeDate(date, startOfMonth), endDate: changeDate(date, endOfMonth) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getGridRange(date: string): DateRange {
  const month = getMonthRange(date);
  return {
    startDate: getWeekRange(month.startDate).startDate,
    endDate: getWeekRange(month.endDate).endDate
  };
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return changeDate(date, value => addMonths(value, monthCount));
}

export function filterItemsOnDay(items: CalendarItem[], date: string): CalendarItem[] {
  return items.filter(item => item.startDate <= date && date <= item.endDate);
}
