import type { QueryKey } from "@tanstack/react-query";
import type { Account } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import { hasNewerMessages, mergeChanges, mergeMessages, type Timeline } from "./timeline";
import type { Message } from "./types";

export const TIMELINES_KEY = ["chat", "timeline"];
export const HISTORY_PAGE_SIZE = 50;
/** What a conversation keeps on the phone while it is not open. */
const RETAINED_MESSAGE_COUNT = 100;

/** A null `anchorNumber` is the latest messages. Any other is the page around that message. */
export function getTimelineKey(conversationId: string, anchorNumber: number | null): QueryKey {
  return [...TIMELINES_KEY, conversationId, anchorNumber];
}

export function fetchHistory(
  { api }: Account,
  conversationId: string,
  before?: number
): Promise<Timeline> {
  return api.get("/conversations/{conversationId}/messages", {
    path: { conversationId },
    query: { before, limit: HISTORY_PAGE_SIZE }
  });
}

/** Catches a cached timeline up by `since`. One that is missing or far behind is loaded anew. */
export async function syncTimeline(
  account: Account,
  conversationId: string,
  anchorNumber: number | null
): Promise<Timeline> {
  const queryKey = getTimelineKey(conversationId, anchorNumber);
  const cached = account.queryClient.getQueryData<Timeline>(queryKey);
  try {
    if (cached?.messages.length) {
      const changes = await account.api.get("/conversations/{conversationId}/changes", {
        path: { conversationId },
        query: { since: cached.sequence }
      });
      if (!changes.hasMore)
        return mergeChanges(account.queryClient.getQueryData(queryKey) ?? cached, changes);
    }
    const before = anchorNumber ? anchorNumber + HISTORY_PAGE_SIZE / 2 : undefined;
    const page = await fetchHistory(account, conversationId, before);
    return mergeMessages(
      page,
      account.queryClient.getQueryData<Timeline>(queryKey)?.messages ?? []
    );
  } catch (error) {
    // A removed member keeps no copy of the history.
    if (cached && getProblem(error)?.status === 404)
      account.queryClient.setQueryData(queryKey, { ...cached, messages: [] });
    throw error;
  }
}

/** Restarts the matching loads, since one in flight may have been answered before the change. */
export async function refreshQueries({ queryClient }: Account, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function updateTimelines(
  account: Account,
  conversationId: string,
  update: (timeline: Timeline) => Timeline
): void {
  const { queryClient } = account;
  for (const query of queryClient
    .getQueryCache()
    .findAll({ queryKey: [...TIMELINES_KEY, conversationId] })) {
    const timeline = queryClient.getQueryData<Timeline>(query.queryKey);
    if (!timeline) {
      void refreshQueries(account, query.queryKey);
      continue;
    }
    const updated = update(timeline);
    const isOpen = query.getObserversCount() > 0;
    const messages = isOpen ? updated.messages : updated.messages.slice(-RETAINED_MESSAGE_COUNT);
    queryClient.setQueryData(query.queryKey, { ...updated, messages });
  }
}

export function trimTimelines(account: Account, conversationId: string): void {
  updateTimelines(account, conversationId, timeline => timeline);
}

export function storeMessage(account: Account, message: Message): void {
  updateTimelines(account, message.conversationId, timeline => mergeMessages(timeline, [message]));
  const latestKey = getTimelineKey(message.conversationId, null);
  const latest = account.queryClient.getQueryData<Timeline>(latestKey);
  // A gap means that events were missed or arrived out of order.
  if (latest && hasNewerMessages(latest)) void refreshQueries(account, latestKey);
}
