import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CHAT_NOTIFICATIONS = {
  mentionedInChat: {
    icon: "at",
    tone: "green",
    requiresMembership: false,
    openSubject: (navigation, conversationId) =>
      navigation.navigate("Conversation", { conversationId })
  }
} satisfies NotificationKindTable;
