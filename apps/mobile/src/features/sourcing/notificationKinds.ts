import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const SOURCING_NOTIFICATIONS = {} satisfies NotificationKindTable;
