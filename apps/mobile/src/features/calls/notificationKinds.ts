import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CALLS_NOTIFICATIONS = {
  meetingReminder: {
    icon: "calendar-clock-outline",
    tone: "violet",
    requiresMembership: false,
    openSubject: (navigation, conversationId) =>
      navigation.navigate("Conversation", { conversationId })
  }
} satisfies NotificationKindTable;
