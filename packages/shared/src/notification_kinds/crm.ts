export const CRM_NOTIFICATION_KINDS = [] as const;
