import { TZDate } from "@date-fns/tz";
import {
  addCalendarDays,
  countCalendarDays,
  MAX_SHIFT_HOURS,
  type DateRange,
  type WorkTimes
} from "@tradehall/shared";
import { format } from "date-fns";
import { ApiError } from "../../http/api_error";
import type { Business } from "../businesses/business_schemas";
import { toInstant } from "../businesses/business_time";

/** The end is excluded. */
export interface TimeRange {
  startsAt: Date;
  endsAt: Date;
}

export function toBusinessTime({ timeZone }: Business, time: Date): string {
  return format(new TZDate(time, timeZone), "HH:mm");
}

export function toTimeRange(business: Business, { startDate, endDate }: DateRange): TimeRange {
  return {
    startsAt: toInstant(business, startDate, "00:00"),
    endsAt: toInstant(business, addCalendarDays(endDate, 1), "00:00")
  };
}

/** Converts wall-clock times to instants. Throws unless they span 1 minute to MAX_SHIFT_HOURS. */
export function resolveWorkTimes(business: Business, times: WorkTimes): TimeRange {
  const { date, startTime, endTime, endsNextDay } = times;
  const startsAt = toInstant(business, date, startTime);
  const endsAt = toInstant(business, addCalendarDays(date, endsNextDay ? 1 : 0), endTime);
  const description = `endTime ${endTime} with startTime ${startTime}`;
  if (endsAt <= startsAt)
    throw new ApiError("END_BEFORE_START", `${description} is not later`, { field: "endTime" });
  if (endsNextDay && endTime > startTime) {
    throw new ApiError("SHIFT_TOO_LONG", `${description} exceeds ${MAX_SHIFT_HOURS} hours`, {
      field: "endTime",
      parameters: { limit: String(MAX_SHIFT_HOURS) }
    });
  }
  return { startsAt, endsAt };
}

export function assertDateRange(range: DateRange, maxDayCount: number, field = "endDate"): void {
  const description = `${field} ${range.endDate} with startDate ${range.startDate}`;
  if (range.endDate < range.startDate)
    throw new ApiError("END_BEFORE_START", `${description} is earlier`, { field });
  if (countCalendarDays(range) > maxDayCount) {
    throw new ApiError("PERIOD_TOO_LONG", `${description} exceeds ${maxDayCount} days`, {
      field,
      parameters: { limit: String(maxDayCount) }
    });
  }
}
