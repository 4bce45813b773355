import { TZDate, tz } from "@date-fns/tz";
import { isPayableAmount, toAmountString } from "@tradehall/shared";
import { format, parseISO } from "date-fns";
import { ApiError } from "../../http/api_error";
import type { Business } from "../businesses/business_schemas";

/** Returns when a record dated `date` posts: now for today, and noon for an earlier day. */
export function toBookingTime({ timeZone }: Business, date: string, now: Date): Date {
  const today = format(new TZDate(now, timeZone), "yyyy-MM-dd");
  if (date > today)
    throw new ApiError("BOOKING_DATE_IN_FUTURE", `date ${date} is after ${today}`, {
      field: "date"
    });
  return date === today ? now : new Date(parseISO(`${date}T12:00`, { in: tz(timeZone) }).getTime());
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
