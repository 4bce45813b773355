export const CHAT_NOTIFICATION_KINDS = ["mentionedInChat"] as const;
