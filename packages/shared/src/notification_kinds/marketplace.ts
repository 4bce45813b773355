export const MARKETPLACE_NOTIFICATION_KINDS = [] as const;
