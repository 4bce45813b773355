import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  type Transaction
} from "../../db/query";
import type { Participation } from "./conversation_schemas";
import type { MessageContent } from "./message_schemas";

// The sender's marks follow only if nothing is unread: a queued message can overtake unseen ones.
const INSERT_MESSAGE = prepareStatement(
  `WITH message AS (
     INSERT INTO messages (id, conversation_id, number, sequence, sender_id, party_id, text, mentioned_user_ids,
       media_ids, file_kind, file_message_id, reply_to_message_id, is_forwarded, group_event,
       card_kind, card_id, card_parameters, is_silent, sent_at)
     SELECT $1, id, last_number + 1, sequence + 1, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16,
       CASE WHEN last_number = 0 THEN $17 ELSE greatest($17, last_message_at) END
     FROM conversations WHERE id = $2
     ON CONFLICT (id) DO NOTHING
     RETURNING number, sequence, sent_at
   ), updated_members AS (
     UPDATE conversation_members
     SET is_archived = is_archived AND is_muted,
       has_written = has_written OR party_id = $4,
       delivered_number = CASE WHEN party_id = $4 THEN number ELSE delivered_number END,
       read_number = CASE WHEN party_id = $4 AND read_number = number - 1 THEN number ELSE read_number END
     FROM message WHERE conversation_id = $2 AND (party_id = $4 OR (is_archived AND NOT is_muted))
   )
   UPDATE conversations SET last_number = number, sequence = message.sequence, last_message_at = sent_at
   FROM message WHERE id = $2`
);

/** The conversation must be locked. Returns false if a message with this id exists. */
export async function insertMessage(
  transaction: Transaction,
  sender: Participation,
  content: MessageContent,
  sentAt: Date
): Promise<boolean> {
  const rowCount = await executeStatement(transaction, INSERT_MESSAGE, [
    content.id,
    sender.conversationId,
    sender.userId,
    sender.partyId,
    content.text ?? "",
    content.mentionedUserIds ?? [],
    content.files?.mediaIds ?? [],
    content.files?.fileKind,
    content.files?.fileMessageId,
    content.replyToMessageId,
    content.isForwarded ?? false,
    content.groupEvent,
    content.card?.kind,
    content.card?.id,
    content.card?.parameters,
    content.isSilent ?? false,
    sentAt
  ]);
  return rowCount === 1;
}

/** Gives the message its conversation's next sequence number, so that `since` finds it. */
export async function updateMessageSequence(
  transaction: Transaction,
  messageId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH conversation AS (
       UPDATE conversations SET sequence = sequence + 1
       WHERE id = (SELECT conversation_id FROM messages WHERE id = $1) RETURNING sequence)
     UPDATE messages SET sequence = conversation.sequence FROM conversation WHERE id = $1`,
    [messageId]
  );
}

export async function updateMessageText(
  transaction: Transaction,
  messageId: string,
  text: string,
  mentionedUserIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE messages SET text = $2, mentioned_user_ids = $3, is_edited = true WHERE id = $1",
    [messageId, text, mentionedUserIds]
  );
}

export async function updateCard(
  transaction: Transaction,
  messageId: string,
  change: { parameters: Record<string, string>; isSilent?: boolean }
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE messages SET card_parameters = $2, is_silent = coalesce($3, is_silent) WHERE id = $1",
    [messageId, change.parameters, change.isSilent]
  );
}

/** The row stays, so that numbers have no gaps. */
export async function eraseMessage(transaction: Transaction, messageId: string): Promise<void> {
  await executeStatement(
    transaction,
    `WITH deleted_reactions AS (DELETE FROM message_reactions WHERE message_id = $1)
     UPDATE messages SET is_deleted = true, is_silent = true, is_edited = false, is_forwarded = false, text = '',
       mentioned_user_ids = '{}', media_ids = '{}', file_kind = NULL, file_message_id = NULL,
       reply_to_message_id = NULL
     WHERE id = $1`,
    [messageId]
  );
}

export async function selectAreFilesInUse(
  transaction: Transaction,
  fileMessageId: string
): Promise<boolean> {
  const statement = "SELECT 1 FROM messages WHERE file_message_id = $1 LIMIT 1";
  return (await queryOptionalRow(transaction, statement, [fileMessageId])) !== null;
}

/** A null `emoji` deletes the user's reaction. */
export async function replaceReaction(
  transaction: Transaction,
  messageId: string,
  userId: string,
  emoji: string | null
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM message_reactions WHERE message_id = $1 AND user_id = $2",
    [messageId, userId]
  );
  if (!emoji) return;
  await executeStatement(
    transaction,
    "INSERT INTO message_reactions (message_id, user_id, emoji) VALUES ($1, $2, $3)",
    [messageId, userId, emoji]
  );
}
