import type { MessageTextInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { setAttachedFiles } from "../uploads/media_service";
import type { Participation } from "./conversation_schemas";
import type { Message, MessageRecord } from "./message_schemas";
import { getMessageRecord, recordMessageChange } from "./message_service";
import { eraseMessage, replaceReaction, updateMessageText } from "./message_write_repository";
import { lockParticipation } from "./participant_service";
import {
  createUnavailableError,
  filterMentions,
  isUserMessage,
  lockAndCheckFilesInUse,
  notifyMentionedUsers
} from "./sending_service";

type Change = (
  transaction: Transaction,
  actor: Participation,
  message: MessageRecord
) => Promise<void>;

function changeMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  applyChange: Change
): Promise<Message> {
  return runInTransaction(context.pool, async transaction => {
    const { conversationId } = await getMessageRecord(transaction, messageId);
    const actor = await lockParticipation(transaction, conversationId, userId);
    // The message may have changed while this transaction waited for the lock.
    const message = await getMessageRecord(transaction, messageId);
    if (!isUserMessage(message)) throw createUnavailableError(messageId);
    await applyChange(transaction, actor, message);
    return recordMessageChange(transaction, context, messageId);
  });
}

function assertOwnMessage(userId: string, message: MessageRecord): void {
  if (message.senderId !== userId)
    throw new ApiError("MESSAGE_NOT_OWN", `userId ${userId} did not send messageId ${message.id}`);
}

export function editMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  input: MessageTextInput
): Promise<Message> {
  return changeMessage(context, userId, messageId, async (transaction, actor, message) => {
    assertOwnMessage(userId, message);
    if (message.isForwarded)
      throw new ApiError("MESSAGE_NOT_OWN", `messageId ${messageId} is a forwarded copy`);
    if (!input.text && !message.fileKind)
      throw new ApiError("VALIDATION_FAILED", "text is required without files", { field: "text" });

    const mentionedUserIds = filterMentions(actor, input.mentionedUserIds);
    await updateMessageText(transaction, messageId, input.text, mentionedUserIds);
    const addedUserIds = mentionedUserIds.filter(
      id => !message.mentions.some(mention => mention.userId === id)
    );
    await notifyMentionedUsers(transaction, context, actor, addedUserIds);
  });
}

/** Deletes the message for everyone. A group's admin may delete any member's message. */
export function deleteMessage(
  context: ServerContext,
  userId: string,
  messageId: string
): Promise<Message> {
  return changeMessage(context, userId, messageId, async (transaction, actor, message) => {
    if (!actor.isAdmin) assertOwnMessage(userId, message);
    await eraseMessage(transaction, messageId);
    const { fileMessageId } = message;
    if (fileMessageId && !(await lockAndCheckFilesInUse(transaction, fileMessageId)))
      await setAttachedFiles(transaction, { kind: "message", id: fileMessageId }, [], userId, []);
  });
}

export function setReaction(
  context: ServerContext,
  userId: string,
  messageId: string,
  emoji: string | null
): Promise<Message> {
  return changeMessage(context, userId, messageId, transaction =>
    replaceReaction(transaction, messageId, userId, emoji)
  );
}
