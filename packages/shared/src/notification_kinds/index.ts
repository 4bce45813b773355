import { SOCIAL_NOTIFICATION_KINDS } from "./social";
import { CHAT_NOTIFICATION_KINDS } from "./chat";
import { CALLS_NOTIFICATION_KINDS } from "./calls";
import { HR_NOTIFICATION_KINDS } from "./hr";
import { JOBS_NOTIFICATION_KINDS } from "./jobs";
import { CRM_NOTIFICATION_KINDS } from "./crm";
import { MARKETPLACE_NOTIFICATION_KINDS } from "./marketplace";
import { PROJECTS_NOTIFICATION_KINDS } from "./projects";
import { FORMS_NOTIFICATION_KINDS } from "./forms";
import { CALENDAR_NOTIFICATION_KINDS } from "./calendar";
import { SOURCING_NOTIFICATION_KINDS } from "./sourcing";
import { AGREEMENTS_NOTIFICATION_KINDS } from "./agreements";

export const NOTIFICATION_KINDS = [
  "invitationReceived",
  "invitationAccepted",
  "invitationDeclined",
  "accessChanged",
  "ownershipReceived",
  "membershipEnded",
  "businessClosed",
  "saleFlagged",
  "saleHeld",
  "quotationAccepted",
  ...SOCIAL_NOTIFICATION_KINDS,
  ...CHAT_NOTIFICATION_KINDS,
  ...CALLS_NOTIFICATION_KINDS,
  ...HR_NOTIFICATION_KINDS,
  ...JOBS_NOTIFICATION_KINDS,
  ...CRM_NOTIFICATION_KINDS,
  ...MARKETPLACE_NOTIFICATION_KINDS,
  ...PROJECTS_NOTIFICATION_KINDS,
  ...FORMS_NOTIFICATION_KINDS,
  ...CALENDAR_NOTIFICATION_KINDS,
  ...SOURCING_NOTIFICATION_KINDS,
  ...AGREEMENTS_NOTIFICATION_KINDS
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
