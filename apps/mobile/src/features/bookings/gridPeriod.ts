import {
  addCalendarDays,
  countCalendarDays,
  type DateRange,
  type ResourceKind
} from "@tradehall/shared";
import { addCalendarMonths, getMonthRange } from "../calendar/calendarDates";
import type { BookingSpan } from "./queries";

const COLUMN_COUNT: Record<ResourceKind, number> = { room: 7, unit: 6 };

/** A run of days in one row, which is booked or free. `width` is measured in columns. */
export interface GridSegment {
  startDate: string;
  width: number;
  booking: BookingSpan | null;
}

export interface GridPeriod extends DateRange {
  /** Nights for rooms, and calendar months for units. */
  columns: DateRange[];
}

function getColumn(kind: ResourceKind, firstDate: string, index: number): DateRange {
  if (kind === "unit") return getMonthRange(addCalendarMonths(firstDate, index));
  const date = addCalendarDays(firstDate, index);
  return { startDate: date, endDate: date };
}

export function createGridPeriod(kind: ResourceKind, firstDate: string): GridPeriod {
  const length = COLUMN_COUNT[kind];
  return {
    startDate: getColumn(kind, firstDate, 0).startDate,
    endDate: getColumn(kind, firstDate, length - 1).endDate,
    columns: Array.from({ length }, (_value, index) => getColumn(kind, firstDate, index))
  };
}

export function shiftGridDate(kind: ResourceKind, firstDate: string, pageCount: number): string {
  return getColumn(kind, firstDate, pageCount * COLUMN_COUNT[kind]).startDate;
}

export function overlapsRange(booking: BookingSpan, range: DateRange): boolean {
  return (
    booking.startDate <= range.endDate && (booking.endDate ?? range.endDate) >= range.startDate
  );
}

/** Covers the period with one segment for each booking, and one for each free part of a column. */
export function listGridSegments(period: GridPeriod, bookings: BookingSpan[]): GridSegment[] {
  const segments: GridSegment[] = [];
  for (const column of period.columns) {
    let startDate = column.startDate;
    while (startDate <= column.endDate) {
      const rest = { startDate, endDate: column.endDate };
      const next = bookings.find(candidate => overlapsRange(candidate, rest));
      const booking = next && next.startDate <= startDate ? next : null;
      const lastDate = booking ? booking.endDate : next && addCalendarDays(next.startDate, -1);
      const endDate = lastDate && lastDate < column.endDate ? lastDate : column.endDate;
      const width = countCalendarDays({ startDate, endDate }) / countCalendarDays(column);
      const previous = segments.at(-1);
      if (booking && previous?.booking === booking) previous.width += width;
      else segments.push({ startDate, width, booking });
      startDate = addCalendarDays(endDate, 1);
    }
  }
  return segments;
}
