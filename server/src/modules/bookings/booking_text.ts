import { addCalendarDays, type DateRange } from "@tradehall/shared";
import { format, parseISO } from "date-fns";

export const MAINTENANCE_PROJECT = {
  name: "Maintenance",
  description: "Repairs reported for rooms and units."
};

export function formatLineDate(date: string): string {
  return format(parseISO(date), "d MMM yyyy");
}

function formatRange({ startDate, endDate }: DateRange): string {
  return `${formatLineDate(startDate)} to ${formatLineDate(endDate)}`;
}

export function describeNights(roomName: string, { startDate, endDate }: DateRange): string {
  return `Stay in ${roomName}, ${formatRange({ startDate, endDate: addCalendarDays(endDate, 1) })}`;
}

export function describeRent(unitName: string, period: DateRange): string {
  return `Rent for ${unitName}, ${formatRange(period)}`;
}

export function describeRepair(resourceName: string, title: string): string {
  return `${resourceName}: ${title}`;
}
