export const SOCIAL_NOTIFICATION_KINDS = [] as const;
