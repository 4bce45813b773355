export const CALENDAR_NOTIFICATION_KINDS = [] as const;
