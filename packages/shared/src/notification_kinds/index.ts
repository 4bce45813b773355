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
import { DELIVERY_RUNS_NOTIFICATION_KINDS } from "./delivery_runs";

export const NOTIFICATION_KINDS_BY_GROUP = {
  network: [...SOCIAL_NOTIFICATION_KINDS, ...CHAT_NOTIFICATION_KINDS, ...CALLS_NOTIFICATION_KINDS],
  sales: [
    "saleFlagged",
    "saleHeld",
    "quotationAccepted",
    ...CRM_NOTIFICATION_KINDS,
    ...FORMS_NOTIFICATION_KINDS
  ],
  marketplace: [...MARKETPLACE_NOTIFICATION_KINDS, ...SOURCING_NOTIFICATION_KINDS],
  team: [
    "invitationReceived",
    "invitationAccepted",
    "invitationDeclined",
    "accessChanged",
    "ownershipReceived",
    "membershipEnded",
    "businessClosed"
  ],
  work: [...HR_NOTIFICATION_KINDS, ...JOBS_NOTIFICATION_KINDS],
  planning: [
    ...PROJECTS_NOTIFICATION_KINDS,
    ...DELIVERY_RUNS_NOTIFICATION_KINDS,
    ...AGREEMENTS_NOTIFICATION_KINDS,
    ...CALENDAR_NOTIFICATION_KINDS
  ]
} as const;
export type NotificationGroup = keyof typeof NOTIFICATION_KINDS_BY_GROUP;

export const NOTIFICATION_KINDS = Object.values(NOTIFICATION_KINDS_BY_GROUP).flat();
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
