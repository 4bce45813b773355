import { randomUUID } from "node:crypto";
import { MAX_GROUP_MEMBER_COUNT, type GroupDetailsInput, type GroupInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { publishAfterCommit } from "../../websocket/publisher";
import { setAttachedImages } from "../uploads/media_service";
import { conversationChangedEvent } from "./chat_events";
import type { Conversation, Participation } from "./conversation_schemas";
import { getConversation } from "./conversation_service";
import {
  deleteMember,
  insertGroup,
  insertMembers,
  selectSeniorMember,
  selectVisibleUserIds,
  updateGroupDetails,
  updateIsAdmin
} from "./member_repository";
import type { MessageContent } from "./message_schemas";
import { appendMessage } from "./message_service";
import { selectAccess } from "./participant_repository";
import { listParticipantUserIds, lockParticipation } from "./participant_service";

type GroupEntry = Pick<MessageContent, "groupEvent" | "text" | "mentionedUserIds">;

/** Applies a change under the group's lock. The change returns its entry in the history, if any. */
async function applyGroupChange(
  transaction: Transaction,
  context: ServerContext,
  userId: string,
  conversationId: string,
  applyChange: (actor: Participation) => Promise<GroupEntry | null>
): Promise<void> {
  const actor = await lockParticipation(transaction, conversationId, userId);
  if (actor.kind !== "group")
    throw new ApiError("NOT_FOUND", `conversationId ${conversationId} is not a group`);
  const entry = await applyChange(actor);

  const userIds = await listParticipantUserIds(transaction, conversationId);
  if (entry) {
    // Being added is news, so it counts as unread.
    const isSilent = entry.groupEvent !== "created" && entry.groupEvent !== "added";
    await appendMessage(
      transaction,
      context,
      { ...actor, userIds },
      { ...entry, id: randomUUID(), isSilent }
    );
  }
  const recipients = { userIds: [...actor.userIds, ...userIds] };
  publishAfterCommit(transaction, context, conversationChangedEvent, recipients, {
    conversationId
  });
}

function changeGroup(
  context: ServerContext,
  userId: string,
  conversationId: string,
  applyChange: (transaction: Transaction, actor: Participation) => Promise<GroupEntry | null>
): Promise<void> {
  return runInTransaction(context.pool, transaction =>
    applyGroupChange(transaction, context, userId, conversationId, actor =>
      applyChange(transaction, actor)
    )
  );
}

function assertAdmin({ isAdmin, userId, conversationId }: Participation): void {
  if (!isAdmin)
    throw new ApiError(
      "GROUP_ADMIN_REQUIRED",
      `userId ${userId} is not an admin of conversationId ${conversationId}`
    );
}

function assertMember({ userIds, conversationId }: Participation, memberId: string): void {
  if (!userIds.includes(memberId))
    throw new ApiError(
      "NOT_FOUND",
      `userId ${memberId} is not in conversationId ${conversationId}`
    );
}

/** Returns the ids of the users who were not members yet. */
async function addUsers(
  transaction: Transaction,
  context: ServerContext,
  actor: Participation,
  userIds: string[]
): Promise<string[]> {
  const newUserIds = [...new Set(userIds)].filter(userId => !actor.userIds.includes(userId));
  if (actor.userIds.length + newUserIds.length > MAX_GROUP_MEMBER_COUNT) {
    throw new ApiError("GROUP_FULL", `limit is ${MAX_GROUP_MEMBER_COUNT} members`, {
      parameters: { maxCount: String(MAX_GROUP_MEMBER_COUNT) }
    });
  }
  const visibleUserIds = await selectVisibleUserIds(transaction, actor.userId, newUserIds);
  const hiddenUserId = newUserIds.find(userId => !visibleUserIds.includes(userId));
  if (hiddenUserId) throw new ApiError("NOT_FOUND", `userId ${hiddenUserId} does not exist`);
  await insertMembers(
    transaction,
    actor.conversationId,
    newUserIds.map(userId => ({ userId })),
    context.clock.getNow()
  );
  return newUserIds;
}

/** Returns whether anything changed. */
async function saveDetails(
  transaction: Transaction,
  { conversationId, userId }: Participation,
  details: GroupDetailsInput
): Promise<boolean> {
  const mediaIds = details.pictureMediaId ? [details.pictureMediaId] : [];
  await setAttachedImages(
    transaction,
    { kind: "conversation", id: conversationId },
    mediaIds,
    userId
  );
  return updateGroupDetails(transaction, conversationId, details);
}

export function createGroup(
  context: ServerContext,
  userId: string,
  input: GroupInput
): Promise<Conversation> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    if (await insertGroup(transaction, input, now)) {
      await insertMembers(transaction, input.id, [{ userId }], now);
      await updateIsAdmin(transaction, input.id, userId, true);
      await applyGroupChange(transaction, context, userId, input.id, async actor => {
        if ((await addUsers(transaction, context, actor, input.userIds)).length === 0)
          throw new ApiError("VALIDATION_FAILED", "userIds names only the caller", {
            field: "userIds"
          });
        await saveDetails(transaction, actor, input);
        return { groupEvent: "created", text: input.title };
      });
    } else if (!(await selectAccess(transaction, userId, input.id))?.isAdmin) {
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another conversation`);
    }
    return getConversation(transaction, context, userId, input.id);
  });
}

export function changeGroupDetails(
  context: ServerContext,
  userId: string,
  conversationId: string,
  details: GroupDetailsInput
): Promise<void> {
  return changeGroup(context, userId, conversationId, async (transaction, actor) => {
    assertAdmin(actor);
    const hasChanged = await saveDetails(transaction, actor, details);
    return hasChanged ? { groupEvent: "changed", text: details.title } : null;
  });
}

export function addGroupMembers(
  context: ServerContext,
  userId: string,
  conversationId: string,
  userIds: string[]
): Promise<void> {
  return changeGroup(context, userId, conversationId, async (transaction, actor) => {
    assertAdmin(actor);
    const mentionedUserIds = await addUsers(transaction, context, actor, userIds);
    return mentionedUserIds.length > 0 ? { groupEvent: "added", mentionedUserIds } : null;
  });
}

/** Any member may remove themselves. When the last admin does, the longest-standing member succeeds. */
export function removeGroupMember(
  context: ServerContext,
  userId: string,
  conversationId: string,
  memberId: string
): Promise<void> {
  return changeGroup(context, userId, conversationId, async (transaction, actor) => {
    if (memberId !== userId) assertAdmin(actor);
    assertMember(actor, memberId);
    await deleteMember(transaction, conversationId, memberId);
    const senior = await selectSeniorMember(transaction, conversationId);
    if (senior && !senior.isAdmin)
      await updateIsAdmin(transaction, conversationId, senior.userId, true);
    return memberId === userId
      ? { groupEvent: "left" }
      : { groupEvent: "removed", mentionedUserIds: [memberId] };
  });
}

export function setGroupAdmin(
  context: ServerContext,
  userId: string,
  conversationId: string,
  { memberId, isAdmin }: { memberId: string; isAdmin: boolean }
): Promise<void> {
  return changeGroup(context, userId, conversationId, async (transaction, actor) => {
    assertAdmin(actor);
    assertMember(actor, memberId);
    await updateIsAdmin(transaction, conversationId, memberId, isAdmin);
    if (!(await selectSeniorMember(transaction, conversationId))?.isAdmin)
      throw new ApiError("GROUP_LAST_ADMIN", `userId ${memberId} is the group's only admin`);
    return null;
  });
}
