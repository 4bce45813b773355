import type { CampaignInput, NewCampaignInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type { Campaign, CampaignRecord } from "./campaign_schemas";

// The counts are computed on read, so reading a message writes nothing to a campaign.
const SELECT_CAMPAIGNS = `
  SELECT id, tag, message, channel, listing_id, post_id, status, created_at, campaign.sent_at, counts.*,
    (SELECT title FROM listings WHERE id = listing_id) AS listing_title
  FROM campaigns campaign, LATERAL (
    SELECT count(*) FILTER (WHERE state = 'pending')::integer AS pending_count,
      count(*) FILTER (WHERE state = 'sent')::integer AS sent_count,
      count(*) FILTER (WHERE opened_at IS NOT NULL OR member.read_number >= message_number)::integer AS open_count,
      count(replied_at)::integer AS reply_count
    FROM campaign_recipients recipient
    LEFT JOIN conversation_members member
      ON member.conversation_id = recipient.conversation_id AND member.party_id = recipient.user_id
    WHERE campaign_id = campaign.id) counts`;

export function selectCampaign(
  database: Database,
  businessId: string,
  campaignId: string
): Promise<Campaign | null> {
  return queryOptionalRow(database, `${SELECT_CAMPAIGNS} WHERE business_id = $1 AND id = $2`, [
    businessId,
    campaignId
  ]);
}

export function selectCampaignPage(
  database: Database,
  businessId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<Campaign[]> {
  return queryRows(
    database,
    `${SELECT_CAMPAIGNS} WHERE id IN (
       SELECT id FROM campaigns
       WHERE business_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
       ORDER BY created_at DESC, id DESC LIMIT $4)
     ORDER BY created_at DESC, id DESC`,
    [businessId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function lockCampaign(
  transaction: Transaction,
  campaignId: string
): Promise<CampaignRecord | null> {
  return queryOptionalRow(
    transaction,
    `SELECT id, business_id, tag, message, channel, listing_id, post_id, status, sender_user_id
     FROM campaigns WHERE id = $1 FOR NO KEY UPDATE`,
    [campaignId]
  );
}

/** Does nothing if a campaign with `input.id` exists. */
export async function insertCampaign(
  database: Database,
  businessId: string,
  input: NewCampaignInput,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO campaigns (business_id, id, tag, message, channel, listing_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [businessId, input.id, input.tag, input.message, input.channel, input.listingId, now]
  );
}

export async function updateCampaignContent(
  transaction: Transaction,
  campaignId: string,
  input: CampaignInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE campaigns SET tag = $2, message = $3, channel = $4, listing_id = $5 WHERE id = $1",
    [campaignId, input.tag, input.message, input.channel, input.listingId]
  );
}

export async function deleteCampaignRow(
  transaction: Transaction,
  campaignId: string
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM campaigns WHERE id = $1", [campaignId]);
}

export async function updateCampaignSending(
  transaction: Transaction,
  campaignId: string,
  sending: { senderUserId: string; postId: string | null; sentAt: Date }
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE campaigns SET status = 'sending', sender_user_id = $2, post_id = $3, sent_at = $4 WHERE id = $1",
    [campaignId, sending.senderUserId, sending.postId, sending.sentAt]
  );
}

export async function updateCampaignSent(
  transaction: Transaction,
  campaignId: string
): Promise<void> {
  await executeStatement(transaction, "UPDATE campaigns SET status = 'sent' WHERE id = $1", [
    campaignId
  ]);
}
