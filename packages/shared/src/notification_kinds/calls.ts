export const CALLS_NOTIFICATION_KINDS = [] as const;
