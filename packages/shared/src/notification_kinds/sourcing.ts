export const SOURCING_NOTIFICATION_KINDS = [] as const;
