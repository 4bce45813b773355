import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const MARKETPLACE_NOTIFICATIONS = {} satisfies NotificationKindTable;
