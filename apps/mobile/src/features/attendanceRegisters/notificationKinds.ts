import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const ATTENDANCE_REGISTERS_NOTIFICATIONS = {} satisfies NotificationKindTable;
