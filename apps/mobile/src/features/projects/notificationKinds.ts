import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const PROJECTS_NOTIFICATIONS = {} satisfies NotificationKindTable;
