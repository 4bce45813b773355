import { createExcerpt } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { addJob } from "../../jobs/job";
import { broadcastMessage } from "../chat/broadcast_service";
import { addPostToFeeds } from "../feed/promotion_service";
import { selectPendingRecipients } from "./audience_repository";
import { lockCampaign, updateCampaignSent } from "./campaign_repository";
import type { CampaignRecord } from "./campaign_schemas";
import { updateRecipientStates, type Delivery } from "./recipient_repository";

/** A batch holds its conversations' locks until it commits, so it stays small. */
export const DELIVERY_BATCH_SIZE = 250;

export const DELIVERY_JOB = {
  name: "deliverCampaign",
  payloadSchema: z.object({ campaignId: z.uuid() })
};

export function addDeliveryJob(transaction: Transaction, campaignId: string): Promise<void> {
  return addJob(transaction, DELIVERY_JOB, { campaignId }, { jobKey: `campaign:${campaignId}` });
}

async function deliverToUsers(
  transaction: Transaction,
  context: ServerContext,
  { id, businessId, channel, message, listingId, postId }: CampaignRecord,
  senderUserId: string,
  userIds: string[]
): Promise<Delivery[]> {
  if (channel === "inApp") {
    const parameters = { excerpt: createExcerpt(message), listingId: listingId ?? "" };
    const card = { kind: "campaign" as const, id, parameters };
    return broadcastMessage(
      transaction,
      context,
      { businessId, senderUserId, text: message, card },
      userIds
    );
  }
  // Deleting the post ends its delivery.
  if (!postId) return [];
  await addPostToFeeds(transaction, postId, userIds);
  return userIds.map(userId => ({ userId }));
}

/**
 * Delivers to the next pending recipients. The deliveries, their states and the next batch's job
 * commit together under the campaign's lock, so a crash or a repeat duplicates nothing.
 */
export function deliverNextBatch(
  context: ServerContext,
  { campaignId }: { campaignId: string }
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const campaign = await lockCampaign(transaction, campaignId);
    if (campaign?.status !== "sending" || !campaign.senderUserId) return;
    const sender = { businessId: campaign.businessId, userId: campaign.senderUserId };
    const batch = await selectPendingRecipients(
      transaction,
      sender,
      campaignId,
      DELIVERY_BATCH_SIZE
    );
    const reachableIds = batch.flatMap(({ userId, isReachable }) => (isReachable ? userId : []));
    const deliveries = await deliverToUsers(
      transaction,
      context,
      campaign,
      sender.userId,
      reachableIds
    );
    const userIds = batch.map(recipient => recipient.userId);
    await updateRecipientStates(
      transaction,
      campaignId,
      userIds,
      deliveries,
      context.clock.getNow()
    );
    if (batch.length < DELIVERY_BATCH_SIZE) await updateCampaignSent(transaction, campaignId);
    else await addDeliveryJob(transaction, campaignId);
  });
}
