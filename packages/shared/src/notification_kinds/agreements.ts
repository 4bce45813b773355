export const AGREEMENTS_NOTIFICATION_KINDS = ["agreementSigned"] as const;
