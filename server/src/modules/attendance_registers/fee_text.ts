import { formatLineDate } from "../bookings/booking_text";
import type { Business } from "../businesses/business_schemas";
import { toBusinessTime } from "../hr/work_time";
import type { UnbilledFee } from "./fee_repository";

export function describeFee(business: Business, fee: UnbilledFee): string {
  const date = formatLineDate(fee.date);
  if (fee.className) return `${fee.className} for ${fee.attendeeName}, ${date}`;
  const startTime = toBusinessTime(business, new Date(fee.startsAt));
  const endTime = toBusinessTime(business, new Date(fee.endsAt));
  return `Visit to ${fee.attendeeName}, ${date}, ${startTime} to ${endTime}`;
}
