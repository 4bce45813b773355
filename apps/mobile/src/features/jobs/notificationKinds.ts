import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const JOBS_NOTIFICATIONS = {} satisfies NotificationKindTable;
