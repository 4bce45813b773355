export const CALENDAR_NOTIFICATION_KINDS = [
  "eventInvited",
  "eventMoved",
  "eventCancelled",
  "eventReminder"
] as const;
