import { getCurrencyDigits } from "@tradehall/shared";
import Big from "big.js";
import type { TFunction } from "i18next";
import { getTranslator } from "./translator";

type FormatDecimal = (value: Big.BigSource) => string;

/** Writes text, figures and dates as a business's customers and staff read them. */
export interface Localizer {
  locale: string;
  t: TFunction;
  formatNumber: FormatDecimal;
  /** Formats a fraction: "0.2" is 20%. */
  formatPercent: FormatDecimal;
  formatMoney: FormatDecimal;
  /** Formats a calendar day, "YYYY-MM-DD". */
  formatDay(date: string): string;
  formatMonth(date: string): string;
}

export function createLocalizer({
  locale,
  currency
}: {
  locale: string;
  currency: string;
}): Localizer {
  // Intl formats a decimal string exactly, without converting it to a number.
  function createDecimalFormatter(options: Intl.NumberFormatOptions): FormatDecimal {
    const format = new Intl.NumberFormat(locale, { maximumFractionDigits: 6, ...options });
    return value => format.format(new Big(value).toFixed() as Intl.StringNumericLiteral);
  }
  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const format = new Intl.DateTimeFormat(locale, {
      timeZone: "UTC",
      year: "numeric",
      ...options
    });
    return date => format.format(new Date(date));
  }
  return {
    locale,
    t: getTranslator(locale),
    formatNumber: createDecimalFormatter({}),
    formatPercent: createDecimalFormatter({ style: "percent" }),
    formatMoney: createDecimalFormatter({
      style: "currency",
      currency,
      minimumFractionDigits: getCurrencyDigits(currency)
    }),
    formatDay: createDateFormatter({ day: "numeric", month: "short" }),
    formatMonth: createDateFormatter({ month: "long" })
  };
}
