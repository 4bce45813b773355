import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const FORMS_NOTIFICATIONS = {} satisfies NotificationKindTable;
