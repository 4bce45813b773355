import { getMessageStatus } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { keyTimeSchema, loadPage, type Page } from "../../http/pagination";
import { publishAfterCommit, publishEvent } from "../../websocket/publisher";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { addAvatarUrl } from "../users/user_service";
import { conversationChangedEvent, messageStatusEvent } from "./chat_events";
import {
  selectConversations,
  selectConversationsById,
  selectInbox,
  selectMembers,
  type ConversationKey,
  type ConversationRecord
} from "./conversation_repository";
import type {
  Conversation,
  ConversationListQuery,
  ConversationSummary,
  ConversationTarget,
  Inbox,
  SettingsInput
} from "./conversation_schemas";
import { updateMarks, updateSettings } from "./member_repository";
import { selectLastMessages } from "./message_read_repository";
import type { StatusInput } from "./message_schemas";
import { toMessages } from "./message_service";
import {
  findOrCreateConversation,
  getParticipation,
  lockParticipation
} from "./participant_service";

async function toSummaries(
  database: Database,
  context: ServerContext,
  records: ConversationRecord[]
): Promise<(ConversationRecord & ConversationSummary)[]> {
  const lastRecords = await selectLastMessages(
    database,
    records.map(record => record.id)
  );
  const lastMessages = await toMessages(database, context, lastRecords);
  const onlineUserIds = context.socketHub.filterOnlineUserIds(
    records.flatMap(record => record.otherUserId ?? [])
  );
  return records.map(record => ({
    ...record,
    pictureUrl: createThumbnailUrl(context, record.pictureMediaId),
    presence: record.sharesPresence
      ? {
          isOnline: onlineUserIds.some(id => id === record.otherUserId),
          lastSeenAt: record.lastSeenAt
        }
      : null,
    lastMessage: lastMessages.find(message => message.conversationId === record.id) ?? null,
    lastMessageStatus: getMessageStatus(
      record.lastNumber,
      record.otherMarks ? [record.otherMarks] : []
    )
  }));
}

/** Throws NOT_FOUND unless `userId` is a participant. */
export async function getConversation(
  database: Database,
  context: ServerContext,
  userId: string,
  conversationId: string
): Promise<Conversation & { sequence: number }> {
  const records = await selectConversationsById(database, userId, [conversationId]);
  const [summary] = await toSummaries(database, context, records);
  return {
    ...requireRecord(summary, `conversationId ${conversationId}`),
    members: (await selectMembers(database, conversationId)).map(member =>
      addAvatarUrl(context, member)
    )
  };
}

/** Leaves out the conversations that `userId` may not open. */
export async function loadConversationsById(
  context: ServerContext,
  userId: string,
  conversationIds: string[]
): Promise<Map<string, ConversationSummary>> {
  const records = await selectConversationsById(context.pool, userId, conversationIds);
  const summaries = await toSummaries(context.pool, context, records);
  return new Map(summaries.map(summary => [summary.id, summary]));
}

export async function listConversations(
  context: ServerContext,
  userId: string,
  query: ConversationListQuery
): Promise<Page<ConversationSummary>> {
  const page = await loadPage<ConversationRecord, ConversationKey>(query, {
    keySchema: z.tuple([z.boolean(), keyTimeSchema, z.uuid()]),
    getKey: record => [record.isPinned, record.lastMessageAt, record.id],
    selectRows: (afterKey, rowLimit) =>
      selectConversations(context.pool, userId, query, afterKey, rowLimit)
  });
  return { ...page, items: await toSummaries(context.pool, context, page.items) };
}

export function getInbox(context: ServerContext, userId: string): Promise<Inbox> {
  return selectInbox(context.pool, userId);
}

export function openConversation(
  context: ServerContext,
  userId: string,
  target: ConversationTarget
): Promise<Conversation> {
  return runInTransaction(context.pool, async transaction => {
    const conversationId = await findOrCreateConversation(transaction, context, userId, target);
    return getConversation(transaction, context, userId, conversationId);
  });
}

export async function changeSettings(
  context: ServerContext,
  userId: string,
  conversationId: string,
  settings: SettingsInput
): Promise<void> {
  const participation = await getParticipation(context.pool, conversationId, userId);
  await updateSettings(context.pool, participation, settings);
  publishEvent(
    context,
    conversationChangedEvent,
    { userIds: participation.partyUserIds },
    { conversationId }
  );
}

export function markMessages(
  context: ServerContext,
  userId: string,
  input: StatusInput
): Promise<void> {
  const { conversationId } = input;
  return runInTransaction(context.pool, async transaction => {
    const { kind, partyId, userIds } = await lockParticipation(transaction, conversationId, userId);
    const marks = await updateMarks(transaction, partyId, input);
    if (!marks) return;
    // Telling a whole group of every member's mark would cost its size squared for each message.
    const recipientIds = userIds.filter(
      id => kind !== "group" || id === userId || marks.senderIds.includes(id)
    );
    const payload = { conversationId, partyId, ...marks };
    publishAfterCommit(
      transaction,
      context,
      messageStatusEvent,
      { userIds: recipientIds },
      payload
    );
  });
}
