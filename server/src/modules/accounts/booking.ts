import { isPayableAmount, toAmountString } from "@tradehall/shared";
import { ApiError } from "../../http/api_error";
import type { Business } from "../businesses/business_schemas";
import { toBusinessDate, toInstant } from "../businesses/business_time";

/** Returns when a record dated `date` posts: now for today, and noon for an earlier day. */
export function toBookingTime(business: Business, date: string, now: Date): Date {
  const today = toBusinessDate(business, now);
  if (date > today)
    throw new ApiError("BOOKING_DATE_IN_FUTURE", `date ${date} is after ${today}`, {
      field: "date"
    });
  return date === today ? now : toInstant(business, date, "12:00");
}

/** Returns `amount` with the currency's digits. It is refused, not rounded, if it has more. */
export function toBookingAmount(
  { currency }: Business,
  field: string,
  amount: string | null
): string {
  if (!isPayableAmount(amount ?? 0, currency)) {
    throw new ApiError(
      "AMOUNT_TOO_PRECISE",
      `${field} ${amount} has more decimals than ${currency}`,
      { field, parameters: { currency } }
    );
  }
  return toAmountString(amount ?? 0, currency);
}
