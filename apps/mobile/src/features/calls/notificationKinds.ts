import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CALLS_NOTIFICATIONS = {} satisfies NotificationKindTable;
