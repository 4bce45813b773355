export const CALLS_NOTIFICATION_KINDS = ["meetingReminder"] as const;
