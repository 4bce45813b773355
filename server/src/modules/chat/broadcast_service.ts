import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { publishAfterCommit } from "../../websocket/publisher";
import { insertBroadcastMessages, upsertBusinessConversations } from "./broadcast_repository";
import { messageNewEvent } from "./chat_events";
import { selectLastMessages } from "./message_read_repository";
import type { Broadcast, BroadcastDelivery } from "./message_schemas";

/**
 * Sends one message from a business to each user, in a fixed number of queries. `userIds` must be
 * distinct, and hold none of its members. Only the users get the event; members catch up by `since`.
 */
export async function broadcastMessage(
  transaction: Transaction,
  context: ServerContext,
  broadcast: Broadcast,
  userIds: string[]
): Promise<BroadcastDelivery[]> {
  const now = context.clock.getNow();
  const targets = await upsertBusinessConversations(
    transaction,
    broadcast.businessId,
    userIds,
    now
  );
  const deliveries = await insertBroadcastMessages(transaction, broadcast, targets, now);
  const userIdsByConversationId = new Map(
    targets.map(target => [target.conversationId, [target.userId]])
  );
  for (const record of await selectLastMessages(transaction, [...userIdsByConversationId.keys()])) {
    const recipients = { userIds: userIdsByConversationId.get(record.conversationId) ?? [] };
    publishAfterCommit(transaction, context, messageNewEvent, recipients, { ...record, media: [] });
  }
  return deliveries;
}
