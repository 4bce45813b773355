import { z } from "zod";
import type { Transaction } from "../../db/query";
import type { PromotedPost } from "./feed_schemas";
import { deleteFeedEntries, insertFeedEntries, insertPromotedPost } from "./promotion_repository";

/** A user commented on a promoted post. A later module handles it. */
export const PROMOTED_POST_COMMENT_JOB = {
  name: "handlePromotedPostComment",
  payloadSchema: z.object({ postId: z.uuid(), userId: z.uuid() })
};

/** The post shows on the business's page at once, and in its author's feed. */
export async function createPromotedPost(
  transaction: Transaction,
  post: PromotedPost,
  now: Date
): Promise<void> {
  await insertPromotedPost(transaction, post, now);
  await insertFeedEntries(transaction, post.id, [post.authorId]);
}

export function addPostToFeeds(
  transaction: Transaction,
  postId: string,
  userIds: string[]
): Promise<void> {
  return insertFeedEntries(transaction, postId, userIds);
}

export function removePromotionsFromFeed(
  transaction: Transaction,
  userId: string,
  businessId: string
): Promise<void> {
  return deleteFeedEntries(transaction, userId, businessId);
}
