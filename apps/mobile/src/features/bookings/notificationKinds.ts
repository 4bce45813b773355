import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const BOOKINGS_NOTIFICATIONS = {} satisfies NotificationKindTable;
