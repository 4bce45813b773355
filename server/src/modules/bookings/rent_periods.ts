import {
  addCalendarDays,
  countCalendarDays,
  toAmountString,
  type DateRange
} from "@tradehall/shared";
import Big from "big.js";
import { addMonths } from "date-fns";
import { shiftDate } from "../documents/document_dates";
import type { BookingSummary } from "./booking_schemas";

export interface RentPeriod extends DateRange {
  rate: string;
  /** The days from one rent day to the next. */
  monthDayCount: number;
}

type RentTerms = Pick<BookingSummary, "rate" | "rentDay" | "nextRentDate" | "endDate">;

/** Returns the days from the rent day on or before `date` until the next rent day. */
function getRentMonth(rentDay: number, date: string): DateRange {
  // Counting from January, which has every day, returns to the 31st after a shorter month.
  const januaryDate = `${date.slice(0, 4)}-01-${String(rentDay).padStart(2, "0")}`;
  const getRentDate = (monthIndex: number): string =>
    shiftDate(januaryDate, start => addMonths(start, monthIndex));
  const calendarIndex = Number(date.slice(5, 7)) - 1;
  const monthIndex = getRentDate(calendarIndex) <= date ? calendarIndex : calendarIndex - 1;
  return {
    startDate: getRentDate(monthIndex),
    endDate: addCalendarDays(getRentDate(monthIndex + 1), -1)
  };
}

/** Returns the first period that is not invoiced, or null if the lease has none. */
export function findNextRentPeriod(terms: RentTerms): RentPeriod | null {
  const { rate, rentDay, nextRentDate, endDate } = terms;
  if (!rentDay || !nextRentDate || (endDate && endDate < nextRentDate)) return null;
  const month = getRentMonth(rentDay, nextRentDate);
  return {
    rate,
    startDate: nextRentDate,
    endDate: endDate && endDate < month.endDate ? endDate : month.endDate,
    monthDayCount: countCalendarDays(month)
  };
}

/** A part of a month costs its share of that month's days. An empty period costs nothing. */
export function calculateRent(period: RentPeriod, currency: string): string {
  const dayCount = Math.max(countCalendarDays(period), 0);
  return toAmountString(new Big(period.rate).times(dayCount).div(period.monthDayCount), currency);
}
