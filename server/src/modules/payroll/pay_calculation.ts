import { roundAmount, sumDecimals, toAmountString } from "@tradehall/shared";
import Big from "big.js";
import type { HoursItem, PayItem, PayrollLine } from "./payroll_schemas";

/**
 * Prices each item so that the items of one member and rate add up to their hours × rate, rounded
 * once: an item's amount is the rise that it causes in that rounded running total.
 */
export function priceHours(items: HoursItem[], currency: string): PayItem[] {
  const minutesByLine = new Map<string, number>();
  return items.map(item => {
    const calculatePay = (minutes: number): Big =>
      roundAmount(new Big(item.rate ?? 0).times(minutes).div(60), currency);
    const lineKey = `${item.membershipId}:${item.rate}`;
    const previousMinutes = minutesByLine.get(lineKey) ?? 0;
    minutesByLine.set(lineKey, previousMinutes + item.minutes);
    const amount = calculatePay(previousMinutes + item.minutes).minus(
      calculatePay(previousMinutes)
    );
    return { ...item, amount: toAmountString(amount, currency) };
  });
}

export function sumPay(items: PayItem[], currency: string): string {
  return toAmountString(sumDecimals(items.map(item => item.amount)), currency);
}

export function sumMinutes(items: HoursItem[]): number {
  return items.reduce((sum, item) => sum + item.minutes, 0);
}

export function sumCarriedMinutes(items: HoursItem[]): number {
  return items.reduce((sum, item) => sum + item.carriedMinutes, 0);
}

/** Returns one line for each rate among one member's items. */
export function buildPayrollLines(items: PayItem[], currency: string): PayrollLine[] {
  return [...new Set(items.map(item => item.rate))].map(rate => {
    const lineItems = items.filter(item => item.rate === rate);
    return {
      rate,
      workedMinutes: sumMinutes(lineItems.filter(item => item.kind === "worked")),
      leaveMinutes: sumMinutes(lineItems.filter(item => item.kind === "leave")),
      gross: sumPay(lineItems, currency)
    };
  });
}
