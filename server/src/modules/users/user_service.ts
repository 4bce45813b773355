import { MIN_USER_SEARCH_LENGTH, nameSchema, type ProfileInput } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { setAttachedImages } from "../uploads/media_service";
import {
  lockSuspension,
  selectListedUser,
  selectMatchingUsers,
  selectUser,
  updateDeletionRequestedAt,
  updateSuspendedAt,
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
  return addAvatarUrl(context, await selectUser(context.pool, userId));
}

async function saveProfile(
  transaction: Transaction,
  userId: string,
  profile: ProfileInput
): Promise<void> {
  const mediaIds = profile.avatarMediaId ? [profile.avatarMediaId] : [];
  await setAttachedImages(transaction, { kind: "avatar", id: userId }, mediaIds, userId);
  await updateUserProfile(transaction, userId, profile);
}

/** Removes the headline and avatar, and keeps the name. */
export async function clearProfileDetails(transaction: Transaction, userId: string): Promise<void> {
  const { name } = await selectUser(transaction, userId);
  await saveProfile(transaction, userId, { name, headline: "", avatarMediaId: null });
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  profile: ProfileInput
): Promise<CurrentUser> {
  await runInTransaction(context.pool, transaction => saveProfile(transaction, userId, profile));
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
  return { ...page, items: page.items.map(user => addAvatarUrl(context, user)) };
}

export function addAvatarUrl<Row extends { avatarMediaId: string | null }>(
  context: ServerContext,
  row: Row
): Row & { avatarUrl: string | null } {
  return { ...row, avatarUrl: createThumbnailUrl(context, row.avatarMediaId) };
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
  return addAvatarUrl(context, await getListedUser(context.pool, viewerId, userId));
}

export function setDeletionRequestedAt(
  database: Database,
  userId: string,
  requestedAt: Date | null
): Promise<void> {
  return updateDeletionRequestedAt(database, userId, requestedAt);
}

export async function setSuspendedAt(
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null
): Promise<void> {
  if (!(await updateSuspendedAt(transaction, userId, suspendedAt)))
    throw new ApiError("NOT_FOUND", `userId ${userId} does not exist`);
}

/** Locks the user, so that a concurrent suspension sees the session that this transaction opens. */
export async function assertNotSuspended(transaction: Transaction, userId: string): Promise<void> {
  if ((await lockSuspension(transaction, userId)).isSuspended)
    throw new ApiError("ACCOUNT_SUSPENDED", `userId ${userId} is suspended`);
}
