import type { ProfileInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { setAttachedImages } from "../uploads/media_service";
import { selectUser, updateUserProfile, upsertUser } from "./user_repository";
import type { CurrentUser } from "./user_schemas";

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
