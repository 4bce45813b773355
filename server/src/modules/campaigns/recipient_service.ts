import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import type { CustomerMessage } from "../chat/chat_jobs";
import { findOrCreateLinkedContact } from "../contacts/linked_contact_service";
import { openOrAddToLead } from "../crm/inbound_lead_service";
import { removePromotionsFromFeed } from "../feed/promotion_service";
import type { CampaignPreference } from "./campaign_schemas";
import {
  deleteOptOut,
  insertOptOut,
  selectAnsweredCampaignId,
  selectCampaignIdOfPost,
  selectPreference,
  updateFirstReply,
  updatePostOpened
} from "./recipient_repository";

/** Does nothing unless the user is a recipient of the post. */
export function recordPostOpened(
  context: ServerContext,
  userId: string,
  postId: string
): Promise<void> {
  return updatePostOpened(context.pool, postId, userId, context.clock.getNow());
}

/** A recipient's first reply opens a lead, or adds to their contact's open one. */
function recordReply(context: ServerContext, campaignId: string, userId: string): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const reply = await updateFirstReply(transaction, campaignId, userId, now);
    if (!reply) return;
    const { businessId, message: title } = reply;
    const contactId =
      reply.contactId ??
      (await findOrCreateLinkedContact(transaction, businessId, { userId }, "customer", now)).id;
    await openOrAddToLead(transaction, { businessId, contactId, source: "campaign", title }, now);
  });
}

export async function recordMessageReply(
  context: ServerContext,
  message: CustomerMessage
): Promise<void> {
  const campaignId = await selectAnsweredCampaignId(context.pool, message);
  if (campaignId) await recordReply(context, campaignId, message.userId);
}

export async function recordCommentReply(
  context: ServerContext,
  comment: { postId: string; userId: string }
): Promise<void> {
  const campaignId = await selectCampaignIdOfPost(context.pool, comment.postId);
  if (campaignId) await recordReply(context, campaignId, comment.userId);
}

export function getPreference(
  context: ServerContext,
  userId: string,
  businessId: string
): Promise<CampaignPreference> {
  return selectPreference(context.pool, userId, businessId);
}

/** Opting out also takes the business's promoted posts out of the user's feed. */
export function setPreference(
  context: ServerContext,
  userId: string,
  businessId: string,
  { isOptedOut }: CampaignPreference
): Promise<CampaignPreference> {
  return runInTransaction(context.pool, async transaction => {
    if (isOptedOut) {
      await insertOptOut(transaction, userId, businessId, context.clock.getNow());
      await removePromotionsFromFeed(transaction, userId, businessId);
    } else {
      await deleteOptOut(transaction, userId, businessId);
    }
    return selectPreference(transaction, userId, businessId);
  });
}
