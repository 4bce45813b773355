import type { ServerContext } from "../../context";
import {
  loadPage,
  timeKeySchema,
  type Page,
  type PageQuery,
  type TimeKey
} from "../../http/pagination";
import type { Caller } from "../../http/route";
import { loadConversationsById } from "../chat/conversation_service";
import type { ConversationSummary } from "../chat/conversation_schemas";
import { getParticipation } from "../chat/participant_service";
import {
  selectCallHistory,
  selectCallsOfUsers,
  selectLiveCall,
  type HistoryRow
} from "./call_repository";
import type { Call, CallHistoryEntry } from "./call_schemas";
import { findParticipant, getRingDeadline, isJoinedOnDevice } from "./call_state";
import { toCall } from "./call_view";

/** Adds each row's conversation, and drops the rows whose conversation the user may no longer open. */
export async function addConversations<Row extends { conversationId: string }>(
  context: ServerContext,
  userId: string,
  rows: Row[]
): Promise<(Row & { conversation: ConversationSummary })[]> {
  const conversationsById = await loadConversationsById(
    context,
    userId,
    rows.map(row => row.conversationId)
  );
  return rows.flatMap(row => {
    const conversation = conversationsById.get(row.conversationId);
    return conversation ? { ...row, conversation } : [];
  });
}

export async function listCallHistory(
  context: ServerContext,
  userId: string,
  query: PageQuery & { filter: "all" | "missed" }
): Promise<Page<CallHistoryEntry>> {
  const filter = { userId, isMissedOnly: query.filter === "missed" };
  const page = await loadPage<HistoryRow, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: row => [row.startedAt, row.id],
    selectRows: (afterKey, rowLimit) => selectCallHistory(context.pool, filter, afterKey, rowLimit)
  });
  return { ...page, items: await addConversations(context, userId, page.items) };
}

/** Returns the calls that ring for the caller, and the one that their device is in. */
export async function listCurrentCalls(context: ServerContext, caller: Caller): Promise<Call[]> {
  const now = context.clock.getNow();
  const calls = (await selectCallsOfUsers(context.pool, [caller.userId])).filter(
    call =>
      isJoinedOnDevice(call, caller) ||
      (findParticipant(call, caller.userId)?.status === "ringing" && now < getRingDeadline(call))
  );
  return Promise.all(calls.map(call => toCall(context.pool, context, call, caller.userId)));
}

export async function findRunningMeeting(
  context: ServerContext,
  userId: string,
  conversationId: string
): Promise<Call | null> {
  await getParticipation(context.pool, conversationId, userId);
  const call = await selectLiveCall(context.pool, conversationId);
  return call?.isMeeting ? toCall(context.pool, context, call, userId) : null;
}
