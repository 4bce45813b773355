import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  eachDayOfInterval,
  eachMonthOfInterval,
  endOfMonth,
  format,
  isFirstDayOfMonth,
  isLastDayOfMonth,
  max,
  min,
  parseISO,
  startOfMonth,
  subDays,
  subMonths
} from "date-fns";
import type { Period } from "./report_schemas";

const MAX_DAILY_POINTS = 62;

// Dates here only carry a calendar day: they are parsed and formatted in the same time zone.
function toPeriod(start: Date, end: Date): Period {
  return { startDate: format(start, "yyyy-MM-dd"), endDate: format(end, "yyyy-MM-dd") };
}

/** Returns as many whole months, or else as many days, ending the day before `period`. */
export function getPreviousPeriod(period: Period): Period {
  const [start, end] = [parseISO(period.startDate), parseISO(period.endDate)];
  const previousStart =
    isFirstDayOfMonth(start) && isLastDayOfMonth(end)
      ? subMonths(start, differenceInCalendarMonths(end, start) + 1)
      : subDays(start, differenceInCalendarDays(end, start) + 1);
  return toPeriod(previousStart, subDays(start, 1));
}

/** Splits `period` into a chart's days or months. */
export function splitPeriod(period: Period): Period[] {
  const interval = { start: parseISO(period.startDate), end: parseISO(period.endDate) };
  if (differenceInCalendarDays(interval.end, interval.start) < MAX_DAILY_POINTS)
    return eachDayOfInterval(interval).map(day => toPeriod(day, day));
  return eachMonthOfInterval(interval).map(month =>
    toPeriod(max([month, interval.start]), min([endOfMonth(month), interval.end]))
  );
}

/** Returns the whole months within `period`. Its start is after its end if there are none. */
export function getWholeMonths(period: Period): Period {
  return toPeriod(
    startOfMonth(addMonths(subDays(parseISO(period.startDate), 1), 1)),
    subDays(startOfMonth(addDays(parseISO(period.endDate), 1)), 1)
  );
}
