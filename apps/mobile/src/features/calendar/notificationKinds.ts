import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CALENDAR_NOTIFICATIONS = {} satisfies NotificationKindTable;
