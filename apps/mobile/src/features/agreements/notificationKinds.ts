import type { NotificationKindTable } from "../notifications/notificationKindDefinition";

export const AGREEMENTS_NOTIFICATIONS = {
  agreementSigned: {
    icon: "file-sign",
    tone: "green",
    requiresMembership: true,
    openSubject: (navigation, agreementId) => navigation.navigate("Agreement", { agreementId })
  }
} satisfies NotificationKindTable;
