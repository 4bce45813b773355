import { CAMPAIGN_REPLY_DAYS } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { CustomerMessage } from "../chat/chat_jobs";
import type { CampaignPreference, Reply } from "./campaign_schemas";

export interface Delivery {
  userId: string;
  conversationId?: string;
  messageNumber?: number;
}

/** Marks each of `userIds` as sent if it has a delivery, and as skipped otherwise. */
export async function updateRecipientStates(
  transaction: Transaction,
  campaignId: string,
  userIds: string[],
  deliveries: Delivery[],
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE campaign_recipients recipient
     SET state = CASE WHEN delivery.user_id IS NULL THEN 'skipped' ELSE 'sent' END,
       sent_at = CASE WHEN delivery.user_id IS NOT NULL THEN $3::timestamptz END,
       conversation_id = delivery.conversation_id, message_number = delivery.message_number
     FROM unnest($2::uuid[]) AS batch (user_id)
     LEFT JOIN unnest($4::uuid[], $5::uuid[], $6::integer[]) AS delivery (user_id, conversation_id, message_number)
       USING (user_id)
     WHERE campaign_id = $1 AND recipient.user_id = ANY($2) AND recipient.user_id = batch.user_id`,
    [
      campaignId,
      userIds,
      now,
      ...toColumns(deliveries, ["userId", "conversationId", "messageNumber"])
    ]
  );
}

export async function updatePostOpened(
  database: Database,
  postId: string,
  userId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE campaign_recipients SET opened_at = $3 FROM campaigns
     WHERE post_id = $1 AND campaign_id = campaigns.id AND user_id = $2 AND state = 'sent' AND opened_at IS NULL`,
    [postId, userId, now]
  );
}

/** Returns the latest recent campaign of the conversation's business that the user got as a message, or opened. */
export async function selectAnsweredCampaignId(
  database: Database,
  message: CustomerMessage
): Promise<string | null> {
  const campaign = await queryOptionalRow<{ id: string }>(
    database,
    `SELECT campaign.id FROM campaign_recipients recipient
     JOIN campaigns campaign ON campaign.id = campaign_id
     JOIN conversation_members member ON member.conversation_id = $1 AND member.party_id = campaign.business_id
     WHERE recipient.user_id = $2 AND CASE channel WHEN 'inApp' THEN message_number < $5 ELSE opened_at <= $3 END
       AND recipient.sent_at BETWEEN $3::timestamptz - make_interval(days => $4) AND $3
     ORDER BY recipient.sent_at DESC, message_number DESC LIMIT 1`,
    [message.conversationId, message.userId, message.sentAt, CAMPAIGN_REPLY_DAYS, message.number]
  );
  return campaign?.id ?? null;
}

export async function selectCampaignIdOfPost(
  database: Database,
  postId: string
): Promise<string | null> {
  const statement = "SELECT id FROM campaigns WHERE post_id = $1";
  return (await queryOptionalRow<{ id: string }>(database, statement, [postId]))?.id ?? null;
}

/** Returns null if the user is no recipient, or has replied before. */
export function updateFirstReply(
  transaction: Transaction,
  campaignId: string,
  userId: string,
  now: Date
): Promise<Reply | null> {
  return queryOptionalRow(
    transaction,
    `UPDATE campaign_recipients SET replied_at = $3, opened_at = coalesce(opened_at, $3) FROM campaigns
     WHERE campaigns.id = $1 AND campaign_id = $1 AND user_id = $2 AND state = 'sent' AND replied_at IS NULL
     RETURNING business_id, contact_id, message`,
    [campaignId, userId, now]
  );
}

export function selectPreference(
  database: Database,
  userId: string,
  businessId: string
): Promise<CampaignPreference> {
  return queryRow(
    database,
    "SELECT EXISTS (SELECT 1 FROM campaign_opt_outs WHERE user_id = $1 AND business_id = $2) AS is_opted_out",
    [userId, businessId]
  );
}

/** Does nothing for a business that does not exist. */
export async function insertOptOut(
  transaction: Transaction,
  userId: string,
  businessId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO campaign_opt_outs (user_id, business_id, created_at)
     SELECT $1, id, $3 FROM businesses WHERE id = $2 ON CONFLICT DO NOTHING`,
    [userId, businessId, now]
  );
}

export async function deleteOptOut(
  transaction: Transaction,
  userId: string,
  businessId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM campaign_opt_outs WHERE user_id = $1 AND business_id = $2",
    [userId, businessId]
  );
}
