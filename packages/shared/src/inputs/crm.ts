import { z } from "zod";
import {
  CAMPAIGN_CHANNELS,
  LEAD_STAGES,
  MANUAL_ACTIVITY_KINDS,
  MAX_ACTIVITY_TEXT_LENGTH,
  MAX_CAMPAIGN_MESSAGE_LENGTH,
  MAX_LEAD_TITLE_LENGTH
} from "../crm_rules";
import { contactTagSchema } from "./contact";
import { amountSchema, createTextSchema, idSchema } from "./primitives";

export const leadInputSchema = z.object({
  title: createTextSchema(MAX_LEAD_TITLE_LENGTH).min(1),
  value: amountSchema.nullable().describe("The expected sale. Null is stored as 0.")
});
export type LeadInput = z.infer<typeof leadInputSchema>;

export const newLeadInputSchema = leadInputSchema.extend({ id: idSchema, contactId: idSchema });
export type NewLeadInput = z.infer<typeof newLeadInputSchema>;

export const leadStageInputSchema = z.object({
  stage: z.enum(LEAD_STAGES),
  lostReason: createTextSchema(200).default("").describe("Used for stage `lost` only.")
});
export type LeadStageInput = z.infer<typeof leadStageInputSchema>;

export const contactActivityInputSchema = z.object({
  id: idSchema,
  contactId: idSchema,
  leadId: idSchema.nullable().default(null),
  kind: z.enum(MANUAL_ACTIVITY_KINDS),
  text: createTextSchema(MAX_ACTIVITY_TEXT_LENGTH).min(1),
  dueAt: z.iso
    .datetime()
    .nullable()
    .default(null)
    .describe("When to remind the author. Required exactly on a follow-up.")
});
export type ContactActivityInput = z.infer<typeof contactActivityInputSchema>;

export const connectionContactInputSchema = z.object({
  userId: idSchema,
  contactId: idSchema.optional().describe("Links this contact instead of adding one.")
});
export type ConnectionContactInput = z.infer<typeof connectionContactInputSchema>;

export const campaignAudienceSchema = z.object({
  tag: contactTagSchema,
  channel: z.enum(CAMPAIGN_CHANNELS)
});
export type CampaignAudienceInput = z.infer<typeof campaignAudienceSchema>;

export const campaignInputSchema = campaignAudienceSchema.extend({
  message: createTextSchema(MAX_CAMPAIGN_MESSAGE_LENGTH).min(1),
  listingId: idSchema.nullable().default(null)
});
export type CampaignInput = z.infer<typeof campaignInputSchema>;

export const newCampaignInputSchema = campaignInputSchema.extend({ id: idSchema });
export type NewCampaignInput = z.infer<typeof newCampaignInputSchema>;
