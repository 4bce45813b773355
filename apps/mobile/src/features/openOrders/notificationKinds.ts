import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const OPEN_ORDERS_NOTIFICATIONS = {} satisfies NotificationKindTable;
