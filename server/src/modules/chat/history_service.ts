import { MIN_MESSAGE_SEARCH_LENGTH } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInSnapshot } from "../../db/transaction";
import { keyTimeSchema, loadPage, type Page } from "../../http/pagination";
import type { MediaKind } from "../uploads/media_schemas";
import type { Timeline } from "./conversation_schemas";
import { getConversation } from "./conversation_service";
import {
  selectChangedMessages,
  selectFileMessages,
  selectMatchingMessages,
  selectMessageRange
} from "./message_read_repository";
import type {
  HistoryQuery,
  Message,
  MessageRecord,
  MessageSearchQuery,
  MessageSearchResult,
  SharedFilesQuery
} from "./message_schemas";
import { toMessages } from "./message_service";
import { getParticipation } from "./participant_service";

export const MAX_CHANGE_COUNT = 200;

const FILE_KINDS: Record<SharedFilesQuery["kind"], MediaKind[]> = {
  visual: ["image", "video"],
  document: ["document"],
  audio: ["audio"]
};

export function getHistory(
  context: ServerContext,
  userId: string,
  conversationId: string,
  { before = Infinity, limit }: HistoryQuery
): Promise<Timeline> {
  return runInSnapshot(context.pool, async snapshot => {
    const conversation = await getConversation(snapshot, context, userId, conversationId);
    const lastNumber = Math.min(before - 1, conversation.lastNumber);
    const records = await selectMessageRange(
      snapshot,
      conversationId,
      lastNumber - limit + 1,
      lastNumber
    );
    const messages = await toMessages(snapshot, context, records);
    return { conversation, messages, sequence: conversation.sequence };
  });
}

/** Returns the messages that were sent or changed after `since`, and every member's current marks. */
export function getChanges(
  context: ServerContext,
  userId: string,
  conversationId: string,
  since: number
): Promise<Timeline & { hasMore: boolean }> {
  return runInSnapshot(context.pool, async snapshot => {
    const conversation = await getConversation(snapshot, context, userId, conversationId);
    const records = await selectChangedMessages(
      snapshot,
      conversationId,
      since,
      MAX_CHANGE_COUNT + 1
    );
    const hasMore = records.length > MAX_CHANGE_COUNT;
    const messages = await toMessages(snapshot, context, records.slice(0, MAX_CHANGE_COUNT));
    const { sequence } = (hasMore && messages.at(-1)) || conversation;
    return { conversation, messages, sequence, hasMore };
  });
}

export async function listSharedFiles(
  context: ServerContext,
  userId: string,
  conversationId: string,
  query: SharedFilesQuery
): Promise<Page<Message>> {
  await getParticipation(context.pool, conversationId, userId);
  const page = await loadPage<MessageRecord, number>(query, {
    keySchema: z.int32(),
    getKey: record => record.number,
    selectRows: (beforeNumber, rowLimit) =>
      selectFileMessages(
        context.pool,
        conversationId,
        FILE_KINDS[query.kind],
        beforeNumber,
        rowLimit
      )
  });
  return { ...page, items: await toMessages(context.pool, context, page.items) };
}

export async function searchMessages(
  context: ServerContext,
  userId: string,
  query: MessageSearchQuery
): Promise<Page<MessageSearchResult>> {
  if (query.search.length < MIN_MESSAGE_SEARCH_LENGTH) return { items: [], nextCursor: null };
  const page = await loadPage<
    MessageRecord & { conversationTitle: string },
    [string, number, string]
  >(query, {
    keySchema: z.tuple([keyTimeSchema, z.int32(), z.uuid()]),
    getKey: record => [record.sentAt, record.number, record.id],
    selectRows: (afterKey, rowLimit) =>
      selectMatchingMessages(
        context.pool,
        { userId, now: context.clock.getNow() },
        query,
        afterKey,
        rowLimit
      )
  });
  return { ...page, items: await toMessages(context.pool, context, page.items) };
}
