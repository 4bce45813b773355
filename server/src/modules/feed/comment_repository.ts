import type { CommentInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Comment, Viewer } from "./feed_schemas";
import type { TimeKey } from "../../http/pagination";

export interface CommentRecord extends Omit<Comment, "author"> {
  postId: string;
  authorId: string;
  name: string;
  headline: string;
  avatarMediaId: string | null;
}

const VISIBLE_COMMENT_SELECT = `
  SELECT comment.id, comment.post_id, comment.author_id, comment.text, comment.created_at, comment.edited_at,
    author.name, author.headline, author.avatar_media_id
  FROM comments comment JOIN visible_users($1) author ON author.id = comment.author_id`;

export function selectComments(
  database: Database,
  viewerId: string,
  postId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<CommentRecord[]> {
  return queryRows(
    database,
    `${VISIBLE_COMMENT_SELECT}
     WHERE comment.post_id = $2
       AND ($3::timestamptz IS NULL OR (comment.created_at, comment.id) < ($3, $4::uuid))
     ORDER BY comment.created_at DESC, comment.id DESC
     LIMIT $5`,
    [viewerId, postId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectComment(
  database: Database,
  viewerId: string,
  commentId: string
): Promise<CommentRecord | null> {
  return queryOptionalRow(database, `${VISIBLE_COMMENT_SELECT} WHERE comment.id = $2`, [
    viewerId,
    commentId
  ]);
}

/** Returns false if the id is taken. */
export async function insertComment(
  transaction: Transaction,
  author: Viewer,
  postId: string,
  comment: CommentInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO comments (id, post_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [comment.id, postId, author.userId, comment.text, author.now]
  );
  return rowCount > 0;
}

export async function updateCommentText(
  database: Database,
  commentId: string,
  text: string,
  editedAt: Date
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE comments SET text = $2, edited_at = $3 WHERE id = $1 AND text <> $2",
    [commentId, text, editedAt]
  );
}

export function deleteComment(
  transaction: Transaction,
  commentId: string
): Promise<{ postId: string; authorId: string; hasOtherComments: boolean } | null> {
  return queryOptionalRow(
    transaction,
    `DELETE FROM comments deleted WHERE id = $1
     RETURNING post_id, author_id, EXISTS (
       SELECT 1 FROM comments WHERE post_id = deleted.post_id AND author_id = deleted.author_id AND id <> $1
     ) AS has_other_comments`,
    [commentId]
  );
}
