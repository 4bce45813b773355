import { MAX_REPORT_DAYS } from "@tradehall/shared";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfQuarter } from "date-fns/endOfQuarter";
import { endOfYear } from "date-fns/endOfYear";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfYear } from "date-fns/startOfYear";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";
import { subQuarters } from "date-fns/subQuarters";
import { subYears } from "date-fns/subYears";

/** Calendar days as "YYYY-MM-DD", both included. */
export interface Period {
  startDate: string;
  endDate: string;
}

const PRESET_RANGES = {
  last7Days: today => [subDays(today, 6), today],
  last30Days: today => [subDays(today, 29), today],
  thisYear: today => [startOfYear(today), today],
  thisMonth: today => [startOfMonth(today), today],
  lastMonth: today => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  lastQuarter: today => [
    startOfQuarter(subQuarters(today, 1)),
    endOfQuarter(subQuarters(today, 1))
  ],
  lastYear: today => [startOfYear(subYears(today, 1)), endOfYear(subYears(today, 1))]
} satisfies Record<string, (today: Date) => [Date, Date]>;

export type PeriodPreset = keyof typeof PRESET_RANGES;

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const [start, end] = PRESET_RANGES[preset](parseISO(today));
  return { startDate: format(start, "yyyy-MM-dd"), endDate: format(end, "yyyy-MM-dd") };
}

export function findPeriodError({ startDate, endDate }: Period): "reversed" | "tooLong" | null {
  if (endDate < startDate) return "reversed";
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
  return dayCount > MAX_REPORT_DAYS ? "tooLong" : null;
}
