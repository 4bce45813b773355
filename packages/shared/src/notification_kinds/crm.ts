export const CRM_NOTIFICATION_KINDS = ["leadReceived", "followUpDue"] as const;
