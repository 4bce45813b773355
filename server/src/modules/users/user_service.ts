import { MIN_USER_SEARCH_LENGTH, nameSchema, type ProfileInput } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { setAttachedImages } from "../uploads/media_service";
import {
  selectListedUser,
  selectMatchingUsers,
  selectUser,
  updateDeletionRequestedAt,
  updateUserProfile,
  upsertUser
} from "./user_repository";
import type { CurrentUser, UserSearchQuery, UserSummary, UserSummaryRecord } from "./user_schemas";

/** Returns the id of the user with `email`, who is created on first sign-in. */
export function findOrCreateUser(
  transaction: Transaction,
  email: string,
  now: Date
): Promise<string> {
  return upsertUser(transaction, email, now);
}

export async function getCurrentUser(context: ServerContext, userId: string): Promise<CurrentUser> {
  const user = await selectUser(context.pool, userId);
  return { ...user, avatarUrl: createThumbnailUrl(context, user.avatarMediaId) };
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  profile: ProfileInput
): Promise<CurrentUser> {
  await runInTransaction(context.pool, async transaction => {
    const mediaIds = profile.avatarMediaId ? [profile.avatarMediaId] : [];
    await setAttachedImages(transaction, { kind: "avatar", id: userId }, mediaIds, userId);
    await updateUserProfile(transaction, userId, profile);
  });
  return getCurrentUser(context, userId);
}

export async function searchUsers(
  context: ServerContext,
  viewerId: string,
  query: UserSearchQuery
): Promise<Page<UserSummary>> {
  if (query.search.length < MIN_USER_SEARCH_LENGTH) return { items: [], nextCursor: null };
  const page = await loadPage<UserSummaryRecord, [string, string]>(query, {
    keySchema: z.tuple([nameSchema, z.uuid()]),
    getKey: user => [user.name, user.id],
    selectRows: (afterKey, rowLimit) =>
      selectMatchingUsers(context.pool, viewerId, query.search, afterKey, rowLimit)
  });
  return { ...page, items: page.items.map(user => toUserSummary(context, user)) };
}

export function toUserSummary<Row extends UserSummaryRecord>(
  context: ServerContext,
  user: Row
): Row & UserSummary {
  return { ...user, avatarUrl: createThumbnailUrl(context, user.avatarMediaId) };
}

/** Throws NOT_FOUND for a user who is suspended, being deleted, or blocked with `viewerId`. */
export async function getListedUser(
  database: Database,
  viewerId: string,
  userId: string
): Promise<UserSummaryRecord> {
  return requireRecord(await selectListedUser(database, viewerId, userId), `userId ${userId}`);
}

export async function getUserSummary(
  context: ServerContext,
  viewerId: string,
  userId: string
): Promise<UserSummary> {
  return toUserSummary(context, await getListedUser(context.pool, viewerId, userId));
}

export function setDeletionRequestedAt(
  database: Database,
  userId: string,
  requestedAt: Date | null
): Promise<void> {
  return updateDeletionRequestedAt(database, userId, requestedAt);
}
