const OPEN_LEAD_STAGES = ["new", "contacted", "qualified"] as const;
export const LEAD_STAGES = [...OPEN_LEAD_STAGES, "won", "lost"] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

export const LEAD_SOURCES = ["enquiry", "manual", "campaign"] as const;
export type LeadSource = (typeof LEAD_SOURCES)[number];

/** The kinds that a member writes. */
export const MANUAL_ACTIVITY_KINDS = ["note", "call", "meeting", "followUp"] as const;
export type ManualActivityKind = (typeof MANUAL_ACTIVITY_KINDS)[number];

export const CONTACT_ACTIVITY_KINDS = [
  ...MANUAL_ACTIVITY_KINDS,
  "enquiry",
  "campaignReply",
  "stageChange"
] as const;
export type ContactActivityKind = (typeof CONTACT_ACTIVITY_KINDS)[number];

export const MAX_LEAD_TITLE_LENGTH = 120;
export const MAX_ACTIVITY_TEXT_LENGTH = 2000;

export const CAMPAIGN_CHANNELS = ["inApp", "post"] as const;
export type CampaignChannel = (typeof CAMPAIGN_CHANNELS)[number];

export const MAX_CAMPAIGN_MESSAGE_LENGTH = 2000;
export const MAX_CAMPAIGN_RECIPIENT_COUNT = 50_000;
/** A message to the business counts as a reply to a campaign for this many days. */
export const CAMPAIGN_REPLY_DAYS = 14;

export function isOpenLeadStage(stage: LeadStage): boolean {
  return stage !== "won" && stage !== "lost";
}

/** Returns the first line of `text`, shortened to `maxLength` UTF-16 units with an ellipsis. */
export function createExcerpt(text: string, maxLength = MAX_LEAD_TITLE_LENGTH): string {
  const [firstLine = ""] = text.split("\n");
  if (firstLine.length <= maxLength) return firstLine;
  // The cut can split a surrogate pair, whose first half PostgreSQL cannot store.
  return `${firstLine.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}
