import type { MessageInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { addJob } from "../../jobs/job";
import { notifyUsers } from "../notifications/notification_service";
import { mediaSchema } from "../uploads/media_schemas";
import { getMediaRecord, setAttachedFiles } from "../uploads/media_service";
import { CUSTOMER_MESSAGE_JOB } from "./chat_jobs";
import type { Participation } from "./conversation_schemas";
import { selectMessage } from "./message_read_repository";
import type { Message, MessageContent, MessageFiles, MessageRecord } from "./message_schemas";
import { appendMessage } from "./message_service";
import { selectAreFilesInUse } from "./message_write_repository";
import { selectAccess } from "./participant_repository";
import { lockParticipation } from "./participant_service";

/** Only what a user wrote can be edited, deleted, forwarded or reacted to. */
export function isUserMessage(message: MessageRecord): boolean {
  return !message.isDeleted && !message.card && !message.groupEvent;
}

export function createUnavailableError(messageId: string): ApiError {
  return new ApiError(
    "MESSAGE_UNAVAILABLE",
    `messageId ${messageId} is deleted, inaccessible, a card or a group event`
  );
}

/** Serialises the forwarding of files with the deletion of their last message. */
export async function lockAndCheckFilesInUse(
  transaction: Transaction,
  fileMessageId: string
): Promise<boolean> {
  await acquireTransactionLock(transaction, `messageFiles:${fileMessageId}`);
  return selectAreFilesInUse(transaction, fileMessageId);
}

export function filterMentions(sender: Participation, userIds: string[] = []): string[] {
  if (sender.kind !== "group") return [];
  return sender.userIds.filter(userId => userId !== sender.userId && userIds.includes(userId));
}

export async function notifyMentionedUsers(
  transaction: Transaction,
  context: ServerContext,
  sender: Participation,
  userIds: string[]
): Promise<void> {
  if (userIds.length === 0) return;
  await notifyUsers(transaction, userIds, {
    kind: "mentionedInChat",
    businessId: null,
    subjectId: sender.conversationId,
    actorUserId: sender.userId,
    parameters: {},
    createdAt: context.clock.getNow()
  });
}

async function attachFiles(
  transaction: Transaction,
  userId: string,
  { id, mediaIds = [] }: MessageInput
): Promise<MessageFiles | undefined> {
  const [firstMediaId] = mediaIds;
  if (!firstMediaId) return undefined;
  await setAttachedFiles(
    transaction,
    { kind: "message", id },
    mediaIds,
    userId,
    mediaSchema.shape.kind.options
  );
  const { kind } = await getMediaRecord(transaction, firstMediaId);
  return { mediaIds, fileKind: kind, fileMessageId: id };
}

async function copyForwardedContent(
  transaction: Transaction,
  userId: string,
  messageId: string
): Promise<Omit<MessageContent, "id">> {
  const source = await selectMessage(transaction, messageId);
  const isAvailable =
    source &&
    isUserMessage(source) &&
    (await selectAccess(transaction, userId, source.conversationId)) &&
    (!source.fileMessageId || (await lockAndCheckFilesInUse(transaction, source.fileMessageId)));
  if (!isAvailable) throw createUnavailableError(messageId);
  return { text: source.text, files: source, isForwarded: true };
}

async function buildContent(
  transaction: Transaction,
  sender: Participation,
  input: MessageInput
): Promise<Omit<MessageContent, "id">> {
  const { text, forwardedMessageId, replyToMessageId } = input;
  if (forwardedMessageId)
    return copyForwardedContent(transaction, sender.userId, forwardedMessageId);
  if (replyToMessageId) {
    const quoted = await selectMessage(transaction, replyToMessageId);
    if (quoted?.conversationId !== sender.conversationId)
      throw createUnavailableError(replyToMessageId);
  }
  return {
    text,
    replyToMessageId,
    mentionedUserIds: filterMentions(sender, input.mentionedUserIds),
    files: await attachFiles(transaction, sender.userId, input)
  };
}

export function sendMessage(
  context: ServerContext,
  userId: string,
  input: MessageInput
): Promise<Message> {
  return runInTransaction(context.pool, async transaction => {
    const sender = await lockParticipation(transaction, input.conversationId, userId);
    // A repeated id skips the content, whose files or source may have been deleted since.
    const isRepeat = (await selectMessage(transaction, input.id)) !== null;
    const content = isRepeat ? {} : await buildContent(transaction, sender, input);
    await notifyMentionedUsers(transaction, context, sender, content.mentionedUserIds ?? []);
    const message = await appendMessage(transaction, context, sender, { ...content, id: input.id });
    if (!isRepeat && sender.kind === "business" && sender.partyId === userId) {
      const { conversationId, number, sentAt } = message;
      await addJob(transaction, CUSTOMER_MESSAGE_JOB, { conversationId, userId, number, sentAt });
    }
    return message;
  });
}
