export const SESSION_KINDS = ["lesson", "visit"] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const SESSION_STATUSES = ["scheduled", "started", "completed", "cancelled"] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const REGISTER_MARKS = ["present", "late", "absent", "excused"] as const;
export type RegisterMark = (typeof REGISTER_MARKS)[number];

export const MAX_CLASS_CAPACITY = 100;
/** The longest term of a class, and the longest series of visits. */
export const MAX_SERIES_DAYS = 366;

export function isChargedMark(mark: RegisterMark, chargesAbsences: boolean): boolean {
  return mark === "absent" ? chargesAbsences : mark !== "excused";
}
