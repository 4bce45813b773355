import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { getListedUser } from "../users/user_service";
import type { ConversationTarget, Participation } from "./conversation_schemas";
import { insertMembers, upsertPairConversation } from "./member_repository";
import {
  lockConversation,
  selectAccess,
  selectOpenBusiness,
  selectParticipants
} from "./participant_repository";

/** Returns the current participants' user ids, without checking anyone's access. */
export async function listParticipantUserIds(
  database: Database,
  conversationId: string
): Promise<string[]> {
  const participants = await selectParticipants(database, conversationId);
  return [...new Set(participants.map(participant => participant.userId))];
}

/** Throws NOT_FOUND unless `userId` is a participant, and for a direct chat across a block. */
export async function getParticipation(
  database: Database,
  conversationId: string,
  userId: string
): Promise<Participation> {
  const { participants, ...access } = requireRecord(
    await selectAccess(database, userId, conversationId),
    `conversationId ${conversationId}`
  );
  return {
    ...access,
    conversationId,
    userId,
    userIds: [...new Set(participants.map(participant => participant.userId))],
    partyUserIds: participants
      .filter(participant => participant.partyId === access.partyId)
      .map(participant => participant.userId)
  };
}

/** Like `getParticipation`, and the members cannot change until `transaction` ends. */
export async function lockParticipation(
  transaction: Transaction,
  conversationId: string,
  userId: string
): Promise<Participation> {
  await lockConversation(transaction, conversationId);
  return getParticipation(transaction, conversationId, userId);
}

async function isOwnParty(
  database: Database,
  userId: string,
  target: ConversationTarget
): Promise<boolean> {
  if ("userId" in target)
    return (await getListedUser(database, userId, target.userId)).id === userId;
  const business = await selectOpenBusiness(database, target.businessId, userId);
  return requireRecord(business, `businessId ${target.businessId}`).isAgent;
}

/** Returns the id of the one conversation between `userId` and a user or a business. */
export async function findOrCreateConversation(
  transaction: Transaction,
  context: ServerContext,
  userId: string,
  target: ConversationTarget
): Promise<string> {
  const targetId = "userId" in target ? target.userId : target.businessId;
  if (await isOwnParty(transaction, userId, target))
    throw new ApiError("CONVERSATION_WITH_SELF", `userId ${userId} answers for party ${targetId}`);

  const now = context.clock.getNow();
  const kind = "userId" in target ? "direct" : "business";
  const partyKey = [userId, targetId].sort().join();
  const conversationId = await upsertPairConversation(transaction, kind, partyKey, now);
  await insertMembers(transaction, conversationId, [{ userId }, target], now);
  return conversationId;
}
