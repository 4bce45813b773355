import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../business/workspace";
import type { Period } from "./periods";
import type { ReportRow } from "./queries";
import { useLocale } from "../../i18n/language";

export const EXPENSE_PREFIX = "expense:";

interface ReportFormatters {
  formatPeriod(period: Period): string;
  /** A month's name, a weekday if there are at most seven bars, or else a short date. */
  formatAxisLabel(bar: Period, bars: Period[]): string;
  /** "£2k" */
  formatTick(value: number): string;
  formatRowLabel(row: ReportRow): string;
}

export function useReportFormatters(): ReportFormatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDay, formatPercent, formatRoundMoney, toCalendarDay } = useWorkspace();
  const formats = useMemo(() => {
    const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
    return {
      weekday: createFormat({ weekday: "short" }),
      day: createFormat({ day: "numeric", month: "short" }),
      month: createFormat({ month: "short" })
    };
  }, [locale]);

  return {
    formatPeriod({ startDate, endDate }) {
      const currentYear = toCalendarDay(new Date()).slice(0, 4);
      const formatBound = (day: string, impliedYear: string): string =>
        day.startsWith(impliedYear) ? formats.day.format(new Date(day)) : formatDay(day);
      const end = formatBound(endDate, currentYear);
      return startDate === endDate
        ? end
        : `${formatBound(startDate, endDate.slice(0, 4))} – ${end}`;
    },
    formatAxisLabel(bar, bars) {
      const date = new Date(bar.startDate);
      if (bars.some(bar => bar.startDate !== bar.endDate)) return formats.month.format(date);
      return (bars.length > 7 ? formats.day : formats.weekday).format(date);
    },
    // Hermes has no compact notation on iOS.
    formatTick(value) {
      const formatScaled = (divisor: number): string =>
        formatRoundMoney(value / divisor).replace(/([.,]\d)0(?!\d)/, "$1");
      if (Math.abs(value) >= 1e6) return t("reports.millions", { amount: formatScaled(1e6) });
      if (Math.abs(value) >= 1e3) return t("reports.thousands", { amount: formatScaled(1e3) });
      return formatRoundMoney(value);
    },
    formatRowLabel({ labelType, label }) {
      if (labelType === "name") return label;
      if (labelType === "cashLocation") return t("reports.cashAt", { location: label });
      if (labelType === "day") return formatDay(label);
      if (labelType === "rate") return formatPercent(label);
      const key = label.startsWith(EXPENSE_PREFIX)
        ? `expenses.categories.${label.slice(EXPENSE_PREFIX.length)}`
        : `reports.terms.${label}`;
      return t(key, { defaultValue: label });
    }
  };
}
