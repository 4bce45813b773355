// The people who have liked a post or seen a story.
import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { NameKey } from "../social/social_schemas";
import type { UserSummaryRecord } from "../users/user_schemas";
import type { Viewer } from "./feed_schemas";

/** Returns false if the user likes the post already. */
export async function insertLike(
  transaction: Transaction,
  viewer: Viewer,
  postId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `WITH inserted_like AS (
       INSERT INTO post_likes (post_id, user_id, created_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING post_id
     )
     UPDATE posts SET like_count = like_count + 1 FROM inserted_like WHERE id = post_id`,
    [postId, viewer.userId, viewer.now]
  );
  return rowCount > 0;
}

export async function deleteLike(
  transaction: Transaction,
  userId: string,
  postId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH deleted_like AS (DELETE FROM post_likes WHERE post_id = $1 AND user_id = $2 RETURNING post_id)
     UPDATE posts SET like_count = like_count - 1 FROM deleted_like WHERE id = post_id`,
    [postId, userId]
  );
}

export async function insertStoryView(
  transaction: Transaction,
  viewer: Viewer,
  storyId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO story_views (post_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [storyId, viewer.userId, viewer.now]
  );
}

const AUDIENCE_SELECTS = {
  likers: "SELECT user_id FROM post_likes WHERE post_id = $2",
  storyViewers: "SELECT user_id FROM story_views WHERE post_id = $2 AND user_id <> $1"
};

export function selectAudience(
  database: Database,
  filter: { viewerId: string; postId: string; kind: keyof typeof AUDIENCE_SELECTS },
  afterKey: NameKey | null,
  rowLimit: number
): Promise<UserSummaryRecord[]> {
  return queryRows(
    database,
    `SELECT id, name, headline, avatar_media_id FROM visible_users($1)
     WHERE id IN (${AUDIENCE_SELECTS[filter.kind]}) AND ($3::text IS NULL OR (name, id) > ($3, $4::uuid))
     ORDER BY name, id
     LIMIT $5`,
    [filter.viewerId, filter.postId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}
