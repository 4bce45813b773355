export const HR_NOTIFICATION_KINDS = [] as const;
