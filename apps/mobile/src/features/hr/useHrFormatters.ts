import type { DateRange } from "@tradehall/shared";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../business/workspace";
import { useReportFormatters } from "../reports/useReportFormatters";
import { useLocale } from "../../i18n/language";

interface HrFormatters {
  /** "12 h 40 min" */
  formatMinutes(minutes: number): string;
  /** "Mon 11 Jan" */
  formatShortDay(date: string): string;
  /** "Mon" */
  formatShortWeekday(date: string): string;
  formatPeriod(range: DateRange): string;
  /** "09:00 – 17:00", or "From 09:00" without an end. */
  formatTimes(times: { startsAt: string; endsAt: string | null }): string;
}

export function useHrFormatters(): HrFormatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatTime, toCalendarDay } = useWorkspace();
  const { formatPeriod } = useReportFormatters();
  const formats = useMemo(() => {
    const options = { weekday: "short", timeZone: "UTC" } as const;
    return {
      weekday: new Intl.DateTimeFormat(locale, options),
      day: new Intl.DateTimeFormat(locale, { ...options, day: "numeric", month: "short" })
    };
  }, [locale]);

  return {
    formatPeriod,
    formatShortDay: date => formats.day.format(new Date(date)),
    formatShortWeekday: date => formats.weekday.format(new Date(date)),
    formatMinutes(totalMinutes) {
      const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      if (parts.minutes === 0) return t("hr.duration.hours", parts);
      return t(parts.hours === 0 ? "hr.duration.minutes" : "hr.duration.both", parts);
    },
    formatTimes({ startsAt, endsAt }) {
      const start = formatTime(startsAt);
      if (!endsAt) return t("hr.times.open", { start });
      const isSameDay = toCalendarDay(startsAt) === toCalendarDay(endsAt);
      return t(isSameDay ? "hr.times.sameDay" : "hr.times.overnight", {
        start,
        end: formatTime(endsAt)
      });
    }
  };
}
