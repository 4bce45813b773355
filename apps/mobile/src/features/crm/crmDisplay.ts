import type { LeadSource, LeadStage } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { TimelineEntry } from "./queries";

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const STAGE_STYLES: Record<LeadStage, IconStyle> = {
  new: { icon: "star-four-points-outline", tone: "blue" },
  contacted: { icon: "phone-check-outline", tone: "violet" },
  qualified: { icon: "check-decagram-outline", tone: "amber" },
  won: { icon: "trophy-outline", tone: "green" },
  lost: { icon: "close-circle-outline", tone: "red" }
};

export const SOURCE_TONES: Record<LeadSource, Tone> = {
  enquiry: "blue",
  manual: "amber",
  campaign: "violet"
};

export const ENTRY_STYLES: Record<TimelineEntry["type"], IconStyle> = {
  sale: { icon: "cash-register", tone: "green" },
  document: { icon: "file-document-outline", tone: "blue" },
  payment: { icon: "cash", tone: "green" },
  refundPayment: { icon: "cash-refund", tone: "orange" },
  lead: { icon: "filter-outline", tone: "violet" },
  chat: { icon: "message-text-outline", tone: "green" },
  note: { icon: "note-text-outline", tone: "amber" },
  call: { icon: "phone-outline", tone: "green" },
  meeting: { icon: "account-multiple-outline", tone: "violet" },
  followUp: { icon: "bell-ring-outline", tone: "orange" },
  enquiry: { icon: "storefront-outline", tone: "blue" },
  campaignReply: { icon: "bullhorn-outline", tone: "violet" },
  stageChange: { icon: "arrow-right", tone: "blue" }
};
