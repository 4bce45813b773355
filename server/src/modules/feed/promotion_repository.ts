import { executeStatement, type Transaction } from "../../db/query";
import type { PromotedPost } from "./feed_schemas";

export async function insertPromotedPost(
  transaction: Transaction,
  post: PromotedPost,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO posts (id, author_id, business_id, text, promoted_listing_id, created_at, media_ids, is_story, is_promoted)
     VALUES ($1, $2, $3, $4, $5, $6, '{}', false, true)`,
    [post.id, post.authorId, post.businessId, post.text, post.listingId, now]
  );
}

export async function insertFeedEntries(
  transaction: Transaction,
  postId: string,
  userIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO promoted_feed_entries (user_id, post_created_at, post_id)
     SELECT user_id, created_at, id FROM posts, unnest($2::uuid[]) AS user_id WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [postId, userIds]
  );
}

export async function deleteFeedEntries(
  transaction: Transaction,
  userId: string,
  businessId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `DELETE FROM promoted_feed_entries USING posts
     WHERE user_id = $1 AND posts.id = post_id AND business_id = $2`,
    [userId, businessId]
  );
}
