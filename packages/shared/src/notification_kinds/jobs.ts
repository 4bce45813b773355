export const JOBS_NOTIFICATION_KINDS = [] as const;
