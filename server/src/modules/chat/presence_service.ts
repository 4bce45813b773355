import type { ServerContext } from "../../context";
import { publishEvent } from "../../websocket/publisher";
import { presenceChangedEvent, typingEvent } from "./chat_events";
import { getParticipation } from "./participant_service";
import { selectPresenceViewers, selectUserName, upsertLastSeenAt } from "./presence_repository";

export async function publishPresence(
  context: ServerContext,
  userId: string,
  isOnline: boolean
): Promise<void> {
  const now = context.clock.getNow();
  await upsertLastSeenAt(context.pool, userId, now);
  const presence = { isOnline, lastSeenAt: now.toISOString() };
  for (const viewer of await selectPresenceViewers(context.pool, userId)) {
    const payload = { conversationId: viewer.conversationId, presence };
    publishEvent(context, presenceChangedEvent, { userIds: [viewer.userId] }, payload);
  }
}

export async function publishTyping(
  context: ServerContext,
  userId: string,
  conversationId: string
): Promise<void> {
  const participation = await getParticipation(context.pool, conversationId, userId);
  const { name } = await selectUserName(context.pool, userId);
  const userIds = participation.userIds.filter(participantId => participantId !== userId);
  publishEvent(context, typingEvent, { userIds }, { conversationId, userId, name });
}
