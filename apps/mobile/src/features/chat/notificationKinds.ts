import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CHAT_NOTIFICATIONS = {} satisfies NotificationKindTable;
