import { getCurrencyDigits } from "@tradehall/shared";
import Big from "big.js";
import { format, parseISO } from "date-fns";
import type { PartyView } from "./document_view";

export interface Party {
  name: string;
  address: string;
  taxNumber?: string;
}

export type FormatDecimal = (value: Big.BigSource) => string;

// Intl formats a decimal string exactly, without converting it to a number.
function createFormatter(options: Intl.NumberFormatOptions): FormatDecimal {
  const formatter = new Intl.NumberFormat("en-GB", { maximumFractionDigits: 6, ...options });
  return value => formatter.format(new Big(value).toFixed() as Intl.StringNumericLiteral);
}

export const formatNumber = createFormatter({});
export const formatPercent = createFormatter({ style: "percent" });

export function formatDay(date: string): string {
  return format(parseISO(date), "d MMM yyyy");
}

export function buildParty(label: string, { name, address, taxNumber }: Party): PartyView {
  const details = [...address.split(/[\r\n]+/), taxNumber ? `Tax number ${taxNumber}` : ""];
  return { label, name, details: details.filter(Boolean) };
}

export function createMoneyFormatter(currency: string): FormatDecimal {
  return createFormatter({
    style: "currency",
    currency,
    minimumFractionDigits: getCurrencyDigits(currency)
  });
}
