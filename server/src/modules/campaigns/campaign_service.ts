import { randomUUID } from "node:crypto";
import {
  MAX_CAMPAIGN_RECIPIENT_COUNT,
  type CampaignAudienceInput,
  type CampaignInput,
  type NewCampaignInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import { createPromotedPost } from "../feed/promotion_service";
import { listVisibleListings } from "../marketplace/listing_service";
import { insertRecipients, selectAudiencePreview } from "./audience_repository";
import {
  deleteCampaignRow,
  insertCampaign,
  lockCampaign,
  selectCampaign,
  selectCampaignPage,
  updateCampaignContent,
  updateCampaignSending
} from "./campaign_repository";
import type { AudiencePreview, Campaign, CampaignRecord, Sender } from "./campaign_schemas";
import { addDeliveryJob } from "./delivery_service";

function toSender({ business, userId }: Member): Sender {
  return { businessId: business.id, userId };
}

export async function getCampaign(
  context: ServerContext,
  member: Member,
  campaignId: string
): Promise<Campaign> {
  return requireRecord(
    await selectCampaign(context.pool, member.business.id, campaignId),
    `campaignId ${campaignId}`
  );
}

export function listCampaigns(
  context: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<Campaign>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectCampaignPage(context.pool, member.business.id, afterKey, rowLimit)
  );
}

export function previewAudience(
  context: ServerContext,
  member: Member,
  audience: CampaignAudienceInput
): Promise<AudiencePreview> {
  return selectAudiencePreview(context.pool, toSender(member), audience);
}

/** Every recipient must be able to open the listing, so it has to be public. */
async function assertOwnPublicListing(
  database: Database,
  context: ServerContext,
  { business }: Member,
  listingId: string | null
): Promise<void> {
  if (!listingId) return;
  const [listing] = await listVisibleListings(database, context, null, [listingId]);
  if (listing?.sellerId === business.id) return;
  const detail = `listingId ${listingId} is not a public listing of businessId ${business.id}`;
  throw new ApiError("CAMPAIGN_LISTING_UNAVAILABLE", detail, { field: "listingId" });
}

async function lockDraft(
  transaction: Transaction,
  member: Member,
  campaignId: string
): Promise<CampaignRecord> {
  const record = await lockCampaign(transaction, campaignId);
  const campaign = requireRecord(
    record?.businessId === member.business.id ? record : null,
    `campaignId ${campaignId}`
  );
  if (campaign.status === "draft") return campaign;
  throw new ApiError(
    "CAMPAIGN_ALREADY_SENT",
    `campaignId ${campaignId} has status ${campaign.status}, expected draft`
  );
}

/** A retry with the same `input.id` returns the first result. */
export async function addCampaign(
  context: ServerContext,
  member: Member,
  input: NewCampaignInput
): Promise<Campaign> {
  await assertOwnPublicListing(context.pool, context, member, input.listingId);
  await insertCampaign(context.pool, member.business.id, input, context.clock.getNow());
  const campaign = await selectCampaign(context.pool, member.business.id, input.id);
  if (!campaign) throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business`);
  return campaign;
}

export async function editCampaign(
  context: ServerContext,
  member: Member,
  campaignId: string,
  input: CampaignInput
): Promise<Campaign> {
  await runInTransaction(context.pool, async transaction => {
    await lockDraft(transaction, member, campaignId);
    await assertOwnPublicListing(transaction, context, member, input.listingId);
    await updateCampaignContent(transaction, campaignId, input);
  });
  return getCampaign(context, member, campaignId);
}

export function deleteCampaign(
  context: ServerContext,
  member: Member,
  campaignId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await lockDraft(transaction, member, campaignId);
    await deleteCampaignRow(transaction, campaignId);
  });
}

async function storeAudience(
  transaction: Transaction,
  member: Member,
  campaign: CampaignRecord
): Promise<void> {
  const limit = MAX_CAMPAIGN_RECIPIENT_COUNT;
  const recipientCount = await insertRecipients(transaction, toSender(member), campaign, limit + 1);
  if (recipientCount === 0)
    throw new ApiError("CAMPAIGN_WITHOUT_RECIPIENTS", `tag ${campaign.tag} reaches no user`);
  if (recipientCount > limit) {
    throw new ApiError("CAMPAIGN_AUDIENCE_TOO_LARGE", `limit is ${limit} recipients`, {
      parameters: { limit: String(limit) }
    });
  }
}

/** Fixes the audience and returns. A job then delivers to it. */
export async function sendCampaign(
  context: ServerContext,
  member: Member,
  campaignId: string
): Promise<Campaign> {
  const now = context.clock.getNow();
  await runInTransaction(context.pool, async transaction => {
    const campaign = await lockDraft(transaction, member, campaignId);
    const { businessId, message: text, listingId } = campaign;
    await assertOwnPublicListing(transaction, context, member, listingId);
    await storeAudience(transaction, member, campaign);
    const postId = campaign.channel === "post" ? randomUUID() : null;
    if (postId) {
      const post = { id: postId, authorId: member.userId, businessId, text, listingId };
      await createPromotedPost(transaction, post, now);
    }
    await updateCampaignSending(transaction, campaignId, {
      senderUserId: member.userId,
      postId,
      sentAt: now
    });
    await addDeliveryJob(transaction, campaignId);
  });
  return getCampaign(context, member, campaignId);
}
