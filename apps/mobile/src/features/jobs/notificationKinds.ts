import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

const RECEIVED_SUBJECT = {
  requiresMembership: true,
  openSubject: (navigation: Navigation, applicationId: string) =>
    navigation.navigate("Applicant", { applicationId })
};
const OWN_SUBJECT = {
  requiresMembership: false,
  openSubject: (navigation: Navigation, applicationId: string) =>
    navigation.navigate("OwnApplication", { applicationId })
};

export const JOBS_NOTIFICATIONS = {
  applicationReceived: { ...RECEIVED_SUBJECT, icon: "file-account-outline", tone: "blue" },
  applicationWithdrawn: { ...RECEIVED_SUBJECT, icon: "account-arrow-left-outline", tone: "amber" },
  applicationAdvanced: { ...OWN_SUBJECT, icon: "briefcase-check-outline", tone: "green" },
  applicationRejected: { ...OWN_SUBJECT, icon: "briefcase-remove-outline", tone: "amber" }
} satisfies NotificationKindTable;
