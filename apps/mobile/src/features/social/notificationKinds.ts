import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const SOCIAL_NOTIFICATIONS = {} satisfies NotificationKindTable;
