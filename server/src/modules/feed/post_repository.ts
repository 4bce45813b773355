import type { PostContentInput, PostInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { PostRecord, Viewer } from "./feed_schemas";

const POST_COLUMNS = `post.id, post.author_id, post.business_id, post.publisher_id, post.text,
  post.media_ids, post.is_story, post.is_promoted, post.promoted_listing_id, post.created_at`;

/** Needs `PUBLISHER_JOINS`. */
export const PUBLISHED_COLUMNS = `${POST_COLUMNS}, coalesce(business.name, person.name) AS name,
  coalesce(person.headline, '') AS headline,
  coalesce(business.logo_media_id, person.avatar_media_id) AS avatar_media_id`;

export const PUBLISHER_JOINS = `LEFT JOIN businesses business ON business.id = post.business_id
  LEFT JOIN users person ON person.id = post.publisher_id`;

export function selectReadablePost(
  database: Database,
  viewer: Viewer,
  postId: string
): Promise<PostRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${POST_COLUMNS} FROM readable_posts($1, $2) post WHERE id = $3`,
    [viewer.userId, viewer.now, postId]
  );
}

export function lockPost(transaction: Transaction, postId: string): Promise<PostRecord | null> {
  return queryOptionalRow(
    transaction,
    `SELECT ${POST_COLUMNS} FROM posts post WHERE id = $1 FOR NO KEY UPDATE`,
    [postId]
  );
}

/** Returns false if the id is taken. A post with `expiresAt` is a story. */
export async function insertPost(
  transaction: Transaction,
  author: Viewer,
  post: PostInput,
  expiresAt: Date | null
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO posts (id, author_id, business_id, text, media_ids, created_at, expires_at, is_story)
     VALUES ($1, $2, $3, $4, $5, $6, $7::timestamptz, $7::timestamptz IS NOT NULL)
     ON CONFLICT DO NOTHING`,
    [post.id, author.userId, post.businessId, post.text, post.mediaIds, author.now, expiresAt]
  );
  return rowCount > 0;
}

export async function updatePostContent(
  transaction: Transaction,
  postId: string,
  content: PostContentInput,
  editedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE posts SET text = $2, media_ids = $3, edited_at = $4
     WHERE id = $1 AND (text, media_ids) <> ($2, $3)`,
    [postId, content.text, content.mediaIds, editedAt]
  );
}

export async function deletePost(transaction: Transaction, postId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM posts WHERE id = $1", [postId]);
}

export async function selectActiveStoryCount(
  transaction: Transaction,
  publisherId: string,
  now: Date
): Promise<number> {
  const { storyCount } = await queryRow<{ storyCount: number }>(
    transaction,
    "SELECT count(*)::integer AS story_count FROM posts WHERE publisher_id = $1 AND is_story AND expires_at > $2",
    [publisherId, now]
  );
  return storyCount;
}

export function selectExpiredStories(database: Database, now: Date): Promise<{ id: string }[]> {
  return queryRows(database, "SELECT id FROM posts WHERE is_story AND expires_at <= $1", [now]);
}
