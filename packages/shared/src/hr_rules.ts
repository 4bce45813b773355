import { hasPermission, type PermissionHolder } from "./permissions";

/** A longer attendance record counts as a forgotten clock-out until a manager corrects it. */
export const MAX_UNREVIEWED_HOURS = 14;
export const MAX_SHIFT_HOURS = 24;
export const MAX_LEAVE_DAYS = 366;
export const MAX_PAYROLL_DAYS = 62;

export const LEAVE_STATUSES = ["requested", "approved", "rejected", "cancelled"] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

const DAY_MS = 86_400_000;

/** Calendar days as "YYYY-MM-DD", both included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countCalendarDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function listCalendarDays(range: DateRange): string[] {
  return Array.from({ length: countCalendarDays(range) }, (_value, index) =>
    addCalendarDays(range.startDate, index)
  );
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const startDate = addCalendarDays(date, 1 - getIsoWeekday(date));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}

/** Returns the days of a leave request that fall on one of its ISO `weekdays`. */
export function listLeaveDays(leave: DateRange & { weekdays: readonly number[] }): string[] {
  return listCalendarDays(leave).filter(date => leave.weekdays.includes(getIsoWeekday(date)));
}

/** Approved leave can be paid, so only an owner may decide their own request. */
export function canDecideLeave(
  member: PermissionHolder & { membershipId: string },
  leave: { membershipId: string }
): boolean {
  const isOwnRequest = leave.membershipId === member.membershipId;
  return hasPermission(member, isOwnRequest ? "business.own" : "hr.manage");
}
