import { CAMPAIGN_CHANNELS } from "@tradehall/shared";
import { z } from "zod";

export const campaignSchema = z
  .object({
    id: z.uuid(),
    tag: z.string(),
    message: z.string(),
    channel: z.enum(CAMPAIGN_CHANNELS),
    listingId: z.uuid().nullable(),
    listingTitle: z.string().nullable(),
    postId: z.uuid().nullable().describe("The promoted post, unless it was deleted."),
    status: z.enum(["draft", "sending", "sent"]),
    pendingCount: z.int().describe("The recipients that the background job has yet to reach."),
    sentCount: z.int(),
    openCount: z.int().describe("The recipients who read the message, or opened the post."),
    replyCount: z.int(),
    createdAt: z.iso.datetime(),
    sentAt: z.iso.datetime().nullable()
  })
  .meta({ id: "Campaign" });
export type Campaign = z.infer<typeof campaignSchema>;

export type CampaignRecord = Pick<
  Campaign,
  "id" | "tag" | "message" | "channel" | "listingId" | "postId" | "status"
> & {
  businessId: string;
  senderUserId: string | null;
};

/** The business, and the member whose blocks apply. */
export interface Sender {
  businessId: string;
  userId: string;
}

export const audiencePreviewSchema = z
  .object({
    reachableCount: z.int(),
    notLinkedCount: z.int().describe("Contacts with the tag who are linked to no user."),
    optedOutCount: z.int(),
    unavailableCount: z.int().describe("Members, and users who are blocked, suspended or leaving."),
    names: z.array(z.string()).describe("The first reachable people, by name.")
  })
  .meta({ id: "AudiencePreview" });
export type AudiencePreview = z.infer<typeof audiencePreviewSchema>;

export const campaignPreferenceSchema = z
  .object({ isOptedOut: z.boolean() })
  .meta({ id: "CampaignPreference" });
export type CampaignPreference = z.infer<typeof campaignPreferenceSchema>;

/** A recipient who has just replied for the first time. */
export interface Reply {
  businessId: string;
  contactId: string | null;
  message: string;
}
