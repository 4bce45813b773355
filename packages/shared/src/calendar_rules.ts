export const EVENT_REPEATS = ["never", "daily", "weekly", "monthly", "yearly"] as const;
export type EventRepeat = (typeof EVENT_REPEATS)[number];

export const EVENT_REMINDER_MINUTES = [0, 10, 30, 60, 1440] as const;
export const MAX_EVENT_DAYS = 31;
export const MAX_EVENT_ATTENDEE_COUNT = 500;
export const MAX_CALENDAR_DAYS = 62;

export const CALENDAR_ITEM_KINDS = [
  "event",
  "shift",
  "leave",
  "meeting",
  "task",
  "lesson",
  "visit"
] as const;
export type CalendarItemKind = (typeof CALENDAR_ITEM_KINDS)[number];
