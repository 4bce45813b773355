import { queryRows, type Transaction } from "../../db/query";
import type { Broadcast, BroadcastDelivery } from "./message_schemas";

/** Finds or creates the business's conversation with each user, and locks it. */
export function upsertBusinessConversations(
  transaction: Transaction,
  businessId: string,
  userIds: string[],
  now: Date
): Promise<{ conversationId: string; userId: string }[]> {
  // Rows are locked in party_key order, so that concurrent broadcasts cannot deadlock.
  return queryRows(
    transaction,
    `WITH pair AS (
       SELECT user_id, least(user_id, $1::uuid) || ',' || greatest(user_id, $1::uuid) AS party_key
       FROM unnest($2::uuid[]) AS user_id
     ), conversation AS (
       INSERT INTO conversations (kind, party_key, last_message_at)
       SELECT 'business', party_key, $3 FROM pair ORDER BY party_key
       ON CONFLICT (party_key) DO UPDATE SET kind = excluded.kind
       RETURNING id, party_key
     ), target AS (
       SELECT id AS conversation_id, user_id FROM conversation JOIN pair USING (party_key)
     ), inserted_members AS (
       INSERT INTO conversation_members (conversation_id, user_id, business_id, joined_at)
       SELECT conversation_id, user_id, NULL, $3 FROM target
       UNION ALL
       SELECT conversation_id, NULL, $1, $3 FROM target
       ON CONFLICT DO NOTHING
     )
     SELECT * FROM target`,
    [businessId, userIds, now]
  );
}

/**
 * Appends one message to each locked conversation. One that the message starts is archived for the
 * business, so that its inbox shows it only after an answer.
 */
export function insertBroadcastMessages(
  transaction: Transaction,
  { businessId, senderUserId, text, card }: Broadcast,
  targets: { conversationId: string; userId: string }[],
  now: Date
): Promise<BroadcastDelivery[]> {
  return queryRows(
    transaction,
    `WITH conversation AS (
       UPDATE conversations
       SET last_number = last_number + 1, sequence = sequence + 1, last_message_at = greatest($9, last_message_at)
       WHERE id = ANY($1) RETURNING id, last_number, sequence, last_message_at
     ), updated_members AS (
       UPDATE conversation_members
       SET is_archived = CASE WHEN party_id = $3 THEN is_archived OR last_number = 1 ELSE is_archived AND is_muted END,
         has_written = has_written OR party_id = $3,
         delivered_number = CASE WHEN party_id = $3 THEN last_number ELSE delivered_number END,
         read_number = CASE WHEN party_id = $3 AND read_number = last_number - 1 THEN last_number ELSE read_number END
       FROM conversation WHERE conversation_id = ANY($1) AND conversation_id = conversation.id
     ), message AS (
       INSERT INTO messages (id, conversation_id, number, sequence, sender_id, party_id, text, mentioned_user_ids,
         media_ids, is_forwarded, card_kind, card_id, card_parameters, is_silent, sent_at)
       SELECT gen_random_uuid(), id, last_number, sequence, $4, $3, $5, '{}', '{}', false, $6, $7, $8, false,
         last_message_at
       FROM conversation
       RETURNING conversation_id, number
     )
     SELECT user_id, conversation_id, number AS message_number
     FROM message JOIN unnest($1::uuid[], $2::uuid[]) AS target (conversation_id, user_id) USING (conversation_id)`,
    [
      targets.map(target => target.conversationId),
      targets.map(target => target.userId),
      businessId,
      senderUserId,
      text,
      card.kind,
      card.id,
      card.parameters,
      now
    ]
  );
}
