import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const DELIVERY_RUNS_NOTIFICATIONS = {} satisfies NotificationKindTable;
