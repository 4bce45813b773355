import type { Rota, RotaShift } from "./rotaQueries";

/** What a member does on a day, apart from shifts at the rota's own location. */
export type DayState = "free" | "leave" | "elsewhere";

export function getDayState(rota: Rota, membershipId: string, date: string): DayState {
  const isOnLeave = rota.leave.some(
    span => span.membershipId === membershipId && span.startDate <= date && date <= span.endDate
  );
  if (isOnLeave) return "leave";
  const isElsewhere = rota.daysElsewhere.some(
    day => day.membershipId === membershipId && day.date === date
  );
  return isElsewhere ? "elsewhere" : "free";
}

export function sumShiftMinutes(shifts: RotaShift[]): number {
  return shifts.reduce((sum, shift) => sum + shift.minutes, 0);
}
