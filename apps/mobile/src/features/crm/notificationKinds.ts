import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CRM_NOTIFICATIONS = {} satisfies NotificationKindTable;
