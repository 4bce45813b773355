import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

const REQUEST_SUBJECT = {
  requiresMembership: false,
  openSubject: (navigation: Navigation, requestId: string) =>
    navigation.navigate("SourcingRequest", { requestId })
};

export const SOURCING_NOTIFICATIONS = {
  requestQuoted: { ...REQUEST_SUBJECT, icon: "file-document-edit-outline", tone: "violet" },
  requestEnded: { ...REQUEST_SUBJECT, icon: "file-cancel-outline", tone: "amber" }
} satisfies NotificationKindTable;
