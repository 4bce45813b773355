import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const FORMS_NOTIFICATIONS = {
  formAnswered: {
    icon: "form-select",
    tone: "violet",
    requiresMembership: true,
    openSubject: (navigation, responseId) => navigation.navigate("FormResponse", { responseId })
  }
} satisfies NotificationKindTable;
