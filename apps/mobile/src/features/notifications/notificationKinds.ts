import type { NotificationKind } from "@tradehall/shared";
import type { Navigation, NotificationKindDefinition } from "./notificationKindDefinition";
import { SOCIAL_NOTIFICATIONS } from "../social/notificationKinds";
import { CHAT_NOTIFICATIONS } from "../chat/notificationKinds";
import { CALLS_NOTIFICATIONS } from "../calls/notificationKinds";
import { HR_NOTIFICATIONS } from "../hr/notificationKinds";
import { JOBS_NOTIFICATIONS } from "../jobs/notificationKinds";
import { CRM_NOTIFICATIONS } from "../crm/notificationKinds";
import { MARKETPLACE_NOTIFICATIONS } from "../marketplace/notificationKinds";
import { PROJECTS_NOTIFICATIONS } from "../projects/notificationKinds";
import { FORMS_NOTIFICATIONS } from "../forms/notificationKinds";
import { CALENDAR_NOTIFICATIONS } from "../calendar/notificationKinds";
import { SOURCING_NOTIFICATIONS } from "../sourcing/notificationKinds";
import { AGREEMENTS_NOTIFICATIONS } from "../agreements/notificationKinds";
import { DELIVERY_RUNS_NOTIFICATIONS } from "../deliveryRuns/notificationKinds";

function openWorkspace(navigation: Navigation): void {
  navigation.popTo("Tabs", { screen: "Workspace" });
}

function openBusinessSettings(navigation: Navigation): void {
  navigation.navigate("BusinessSettings");
}

function openSaleReview(navigation: Navigation, saleId: string): void {
  navigation.navigate("SaleReview", { saleId });
}

export const NOTIFICATION_KIND_DEFINITIONS: Record<NotificationKind, NotificationKindDefinition> = {
  ...SOCIAL_NOTIFICATIONS,
  ...CHAT_NOTIFICATIONS,
  ...CALLS_NOTIFICATIONS,
  ...HR_NOTIFICATIONS,
  ...JOBS_NOTIFICATIONS,
  ...CRM_NOTIFICATIONS,
  ...MARKETPLACE_NOTIFICATIONS,
  ...PROJECTS_NOTIFICATIONS,
  ...FORMS_NOTIFICATIONS,
  ...CALENDAR_NOTIFICATIONS,
  ...SOURCING_NOTIFICATIONS,
  ...AGREEMENTS_NOTIFICATIONS,
  ...DELIVERY_RUNS_NOTIFICATIONS,
  invitationReceived: {
    icon: "email-open-outline",
    tone: "violet",
    requiresMembership: false,
    openSubject: (navigation, invitationId) => navigation.navigate("Invitation", { invitationId })
  },
  invitationAccepted: {
    icon: "account-check-outline",
    tone: "green",
    requiresMembership: true,
    openSubject: (navigation, membershipId) => navigation.navigate("TeamMember", { membershipId })
  },
  invitationDeclined: {
    icon: "account-cancel-outline",
    tone: "amber",
    requiresMembership: true,
    openSubject: navigation => navigation.navigate("Team")
  },
  accessChanged: {
    icon: "shield-account-outline",
    tone: "blue",
    requiresMembership: true,
    openSubject: openBusinessSettings
  },
  ownershipReceived: {
    icon: "crown-outline",
    tone: "amber",
    requiresMembership: true,
    openSubject: openBusinessSettings
  },
  membershipEnded: {
    icon: "account-off-outline",
    tone: "red",
    requiresMembership: false,
    openSubject: openWorkspace
  },
  businessClosed: {
    icon: "store-off-outline",
    tone: "red",
    requiresMembership: false,
    openSubject: openWorkspace
  },
  saleFlagged: {
    icon: "flag-outline",
    tone: "orange",
    requiresMembership: true,
    openSubject: openSaleReview
  },
  saleHeld: {
    icon: "pause-circle-outline",
    tone: "orange",
    requiresMembership: true,
    openSubject: openSaleReview
  },
  quotationAccepted: {
    icon: "file-check-outline",
    tone: "green",
    requiresMembership: true,
    openSubject: (navigation, documentId) =>
      navigation.navigate("Document", { side: "sales", documentId })
  }
};
