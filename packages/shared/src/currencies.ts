import { data as iso4217Records } from "currency-codes";

export interface Currency {
  code: string;
  name: string;
  /** The ISO 4217 minor unit: the number of decimal digits in an amount. */
  digits: number;
}

// ISO 4217 also lists metals, funds and units of account, in which no business keeps its books.
const NON_TENDER_CODES = new Set(
  "BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX".split(
    " "
  )
);

export const CURRENCIES: readonly Currency[] = iso4217Records
  .filter(record => !NON_TENDER_CODES.has(record.code))
  .map(record => ({ code: record.code, name: record.currency, digits: record.digits }));

const digitsByCode = new Map(CURRENCIES.map(currency => [currency.code, currency.digits]));

export function isCurrencyCode(code: string): boolean {
  return digitsByCode.has(code);
}

export function getCurrencyDigits(code: string): number {
  const digits = digitsByCode.get(code);
  if (digits === undefined) throw new RangeError(`currency ${code} is not an ISO 4217 code`);
  return digits;
}
