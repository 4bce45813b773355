import { getCurrencyDigits, type DecimalSeparator } from "@tradehall/shared";
import Big from "big.js";
import { useMemo } from "react";
import { useServices } from "../services/appRuntime";
import { useLocale } from "./language";

type FormatDecimal = (value: Big.BigSource) => string;
type FormatTime = (time: string | Date) => string;

export interface Formatters {
  decimalSeparator: DecimalSeparator;
  formatNumber: FormatDecimal;
  /** Formats a fraction: "0.2" is 20%. */
  formatPercent: FormatDecimal;
  formatTime: FormatTime;
  formatDate: FormatTime;
  formatDateTime: FormatTime;
  formatWeekday: FormatTime;
  /** Formats a calendar day, "YYYY-MM-DD", which belongs to no time zone. */
  formatDay: FormatTime;
  /** Formats the month and year of a calendar day. */
  formatMonth: FormatTime;
  /** Returns the calendar day of an instant in this time zone, as "YYYY-MM-DD". */
  toCalendarDay: FormatTime;
}

export interface MoneyFormatters {
  /** Shows the currency's digits, and any further ones that a unit price has. */
  formatMoney: FormatDecimal;
  /** Omits the decimals of a round amount: £20. */
  formatRoundMoney: FormatDecimal;
}

// Hermes formats only numbers. The conversion is for display, and is exact up to 15 digits.
function createNumberFormatter(locale: string, options: Intl.NumberFormatOptions): FormatDecimal {
  const format = new Intl.NumberFormat(locale, { maximumFractionDigits: 6, ...options });
  return value => format.format(Number(value));
}

export function createFormatters(locale: string, timeZone: string): Formatters {
  function createTimeFormatter(options: Intl.DateTimeFormatOptions): FormatTime {
    const format = new Intl.DateTimeFormat(locale, { timeZone, ...options });
    return time => format.format(new Date(time));
  }
  const dateOptions = { day: "numeric", month: "short", year: "numeric" } as const;
  // On a 24-hour clock "0:05" would read as a duration, so the hour has two digits.
  const hasDayPeriod = !createTimeFormatter({ hour: "numeric", timeZone: "UTC" })(
    "1970-01-01T13:00:00Z"
  ).includes("13");
  const timeOptions = { hour: hasDayPeriod ? "numeric" : "2-digit", minute: "2-digit" } as const;
  const numericDateFormat = new Intl.DateTimeFormat("en-US", {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    timeZone
  });
  const formatNumber = createNumberFormatter(locale, {});
  return {
    decimalSeparator: formatNumber(1.5).includes(",") ? "," : ".",
    formatNumber,
    formatPercent: createNumberFormatter(locale, { style: "percent" }),
    formatTime: createTimeFormatter(timeOptions),
    formatDate: createTimeFormatter(dateOptions),
    formatDateTime: createTimeFormatter({ ...dateOptions, ...timeOptions }),
    formatDay: createTimeFormatter({ ...dateOptions, timeZone: "UTC" }),
    formatMonth: createTimeFormatter({ month: "long", year: "numeric", timeZone: "UTC" }),
    // Hermes on iOS has no formatToParts, so the fixed en-US order is rearranged instead.
    toCalendarDay: time =>
      numericDateFormat.format(new Date(time)).replace(/(\d+)\/(\d+)\/(\d+)/, "$3-$1-$2"),
    formatWeekday: createTimeFormatter({ weekday: "long" })
  };
}

export function createMoneyFormatters(locale: string, currency: string): MoneyFormatters {
  const options = { style: "currency", currency } as const;
  const formatMoney = createNumberFormatter(locale, {
    ...options,
    minimumFractionDigits: getCurrencyDigits(currency)
  });
  const formatInteger = createNumberFormatter(locale, { ...options, minimumFractionDigits: 0 });
  return {
    formatMoney,
    formatRoundMoney: amount =>
      new Big(amount).mod(1).eq(0) ? formatInteger(amount) : formatMoney(amount)
  };
}

/** Formats in the device's time zone. Business screens use the workspace's formatters instead. */
export function useFormatters(): Formatters {
  const { timeZone } = useServices().device;
  const locale = useLocale();
  return useMemo(() => createFormatters(locale, timeZone), [locale, timeZone]);
}
