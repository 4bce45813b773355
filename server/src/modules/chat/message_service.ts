import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { publishAfterCommit } from "../../websocket/publisher";
import { loadMediaById } from "../uploads/media_service";
import { messageChangedEvent, messageNewEvent } from "./chat_events";
import type { Participation } from "./conversation_schemas";
import { selectMessage } from "./message_read_repository";
import type { Message, MessageContent, MessageRecord } from "./message_schemas";
import { insertMessage, updateCard, updateMessageSequence } from "./message_write_repository";
import { lockConversation } from "./participant_repository";
import { listParticipantUserIds } from "./participant_service";

/** Adds each record's files. Call it only for a user who may read the messages. */
export async function toMessages<Row extends MessageRecord>(
  database: Database,
  context: ServerContext,
  records: Row[]
): Promise<(Row & Message)[]> {
  const mediaIds = records.flatMap(record => record.mediaIds);
  const mediaById = await loadMediaById(context, mediaIds, database);
  return records.map(record => ({
    ...record,
    media: record.mediaIds.flatMap(mediaId => mediaById.get(mediaId) ?? [])
  }));
}

export async function getMessageRecord(
  database: Database,
  messageId: string
): Promise<MessageRecord> {
  return requireRecord(await selectMessage(database, messageId), `messageId ${messageId}`);
}

async function loadMessage(
  database: Database,
  context: ServerContext,
  messageId: string
): Promise<Message> {
  const [message] = await toMessages(database, context, [
    await getMessageRecord(database, messageId)
  ]);
  return requireRecord(message, `messageId ${messageId}`);
}

/**
 * Appends a message as `sender`, who comes from `lockParticipation`, and publishes it after commit.
 * Repeating `content.id` returns the first message.
 */
export async function appendMessage(
  transaction: Transaction,
  context: ServerContext,
  sender: Participation,
  content: MessageContent
): Promise<Message> {
  if (sender.isClosed) {
    const detail = `the other party of conversationId ${sender.conversationId} no longer exists`;
    throw new ApiError("CONVERSATION_CLOSED", detail);
  }
  const isNew = await insertMessage(transaction, sender, content, context.clock.getNow());
  const message = await loadMessage(transaction, context, content.id);
  if (message.senderId !== sender.userId || message.conversationId !== sender.conversationId)
    throw new ApiError("ID_CONFLICT", `id ${content.id} belongs to another message`);
  if (isNew)
    publishAfterCommit(transaction, context, messageNewEvent, { userIds: sender.userIds }, message);
  return message;
}

/** Records that a message of a locked conversation changed, and publishes it after commit. */
export async function recordMessageChange(
  transaction: Transaction,
  context: ServerContext,
  messageId: string
): Promise<Message> {
  await updateMessageSequence(transaction, messageId);
  const message = await loadMessage(transaction, context, messageId);
  const userIds = await listParticipantUserIds(transaction, message.conversationId);
  publishAfterCommit(transaction, context, messageChangedEvent, { userIds }, message);
  return message;
}

/** Replaces a card's preview parameters, and tells the participants that its record changed. */
export async function changeCardMessage(
  transaction: Transaction,
  context: ServerContext,
  messageId: string,
  change: { parameters: Record<string, string>; isSilent?: boolean }
): Promise<void> {
  const { conversationId } = await getMessageRecord(transaction, messageId);
  await lockConversation(transaction, conversationId);
  await updateCard(transaction, messageId, change);
  await recordMessageChange(transaction, context, messageId);
}
