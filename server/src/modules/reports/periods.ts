import {
  addDays,
  addMonths,
  addWeeks,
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
  startOfISOWeek,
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

export interface SpanRange extends Period {
  span: "month" | "week" | "day";
}

const LONG_SPANS = [
  { span: "month", getStart: startOfMonth, add: addMonths },
  { span: "week", getStart: startOfISOWeek, add: addWeeks }
] as const;

function coverDays(start: Date, end: Date): SpanRange[] {
  if (differenceInCalendarDays(end, start) < 0) return [];
  for (const { span, getStart, add } of LONG_SPANS) {
    const first = getStart(add(subDays(start, 1), 1));
    const afterLast = getStart(addDays(end, 1));
    if (first < afterLast)
      return [
        ...coverDays(start, subDays(first, 1)),
        { span, ...toPeriod(first, subDays(afterLast, 1)) },
        ...coverDays(afterLast, end)
      ];
  }
  return [{ span: "day", ...toPeriod(start, end) }];
}

/** Covers `period` exactly with its whole months, then whole weeks, then single days. */
export function splitIntoSpans(period: Period): SpanRange[] {
  return coverDays(parseISO(period.startDate), parseISO(period.endDate));
}
