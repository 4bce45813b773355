export const CHAT_NOTIFICATION_KINDS = [] as const;
