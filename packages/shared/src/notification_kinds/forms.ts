export const FORMS_NOTIFICATION_KINDS = ["formAnswered"] as const;
