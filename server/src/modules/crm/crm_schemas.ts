import {
  CONTACT_ACTIVITY_KINDS,
  DOCUMENT_KINDS,
  idSchema,
  LEAD_SOURCES,
  LEAD_STAGES
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

export const leadSchema = z
  .object({
    id: z.uuid(),
    contactId: z.uuid(),
    contactName: z.string(),
    title: z.string(),
    source: z.enum(LEAD_SOURCES),
    stage: z.enum(LEAD_STAGES),
    value: z.string(),
    lostReason: z.string(),
    quotationId: z.uuid().nullable().describe("The latest quotation made from the lead."),
    quotationNumber: z.string().nullable().describe("Null while that quotation is a draft."),
    conversationId: z.uuid().nullable().describe("The business's chat with the contact."),
    nextFollowUpAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime()
  })
  .meta({ id: "Lead" });
export type Lead = z.infer<typeof leadSchema>;

export const leadListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  stage: z.enum(LEAD_STAGES).optional()
});
export type LeadListQuery = z.infer<typeof leadListQuerySchema>;

export const stageTotalSchema = z
  .object({ stage: z.enum(LEAD_STAGES), count: z.int(), value: z.string() })
  .meta({ id: "StageTotal" });
export type StageTotal = z.infer<typeof stageTotalSchema>;

export const leadSummarySchema = z
  .object({ stages: z.array(stageTotalSchema), openValue: z.string(), dueFollowUpCount: z.int() })
  .meta({ id: "LeadSummary" });
export type LeadSummary = z.infer<typeof leadSummarySchema>;

export const followUpSchema = z
  .object({
    id: z.uuid(),
    contactId: z.uuid(),
    contactName: z.string(),
    leadId: z.uuid().nullable(),
    text: z.string(),
    dueAt: z.iso.datetime()
  })
  .meta({ id: "FollowUp" });
export type FollowUp = z.infer<typeof followUpSchema>;

export const timelineQuerySchema = pageQuerySchema.extend({
  leadId: idSchema.optional().describe("Returns only this lead's history.")
});
export type TimelineQuery = z.infer<typeof timelineQuerySchema>;

export const timelineEntrySchema = z
  .object({
    id: z.uuid(),
    type: z.enum([
      "sale",
      "document",
      "payment",
      "refundPayment",
      "lead",
      "chat",
      ...CONTACT_ACTIVITY_KINDS
    ]),
    occurredAt: z.iso.datetime(),
    subjectId: z.uuid().nullable().describe("The record to open: for an activity, its lead."),
    text: z.string().describe("A number, a title, a day's last message, or an activity's text."),
    amount: z.string().nullable(),
    side: z.enum(["sales", "purchases"]).nullable(),
    documentKind: z.enum(DOCUMENT_KINDS).nullable(),
    stage: z
      .enum(LEAD_STAGES)
      .nullable()
      .describe("A lead's current stage, or a change's new one."),
    authorName: z.string().nullable(),
    dueAt: z.iso.datetime().nullable(),
    isCompleted: z.boolean()
  })
  .meta({ id: "ContactTimelineEntry" });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
