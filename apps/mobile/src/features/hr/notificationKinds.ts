import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const HR_NOTIFICATIONS = {} satisfies NotificationKindTable;
