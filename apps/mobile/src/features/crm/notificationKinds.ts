import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const CRM_NOTIFICATIONS = {
  leadReceived: {
    icon: "filter-outline",
    tone: "violet",
    requiresMembership: true,
    openSubject: (navigation, leadId) => navigation.navigate("Lead", { leadId })
  },
  followUpDue: {
    icon: "bell-ring-outline",
    tone: "orange",
    requiresMembership: true,
    openSubject: navigation => navigation.navigate("FollowUps")
  }
} satisfies NotificationKindTable;
