export const FORMS_NOTIFICATION_KINDS = [] as const;
