import Big from "big.js";
import { getCurrencyDigits } from "./currencies";

/** Rounds to the currency's minor unit, with halves away from zero. */
export function roundAmount(value: Big.BigSource, currency: string): Big {
  return new Big(value).round(getCurrencyDigits(currency), Big.roundHalfUp);
}

/** Returns the rounded value as a decimal string with exactly the currency's digits. */
export function toAmountString(value: Big.BigSource, currency: string): string {
  return roundAmount(value, currency).toFixed(getCurrencyDigits(currency));
}

/** Returns whether `value` has no more decimals than the currency's minor unit. */
export function isPayableAmount(value: Big.BigSource, currency: string): boolean {
  return roundAmount(value, currency).eq(value);
}

export function sumDecimals(values: readonly Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}
