export const SOURCING_NOTIFICATION_KINDS = ["requestQuoted", "requestEnded"] as const;
