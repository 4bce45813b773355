import type { CommentInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { addJob } from "../../jobs/job";
import { withdrawNotifications } from "../notifications/notification_service";
import { addAvatarUrl } from "../users/user_service";
import {
  deleteComment,
  insertComment,
  selectComment,
  selectComments,
  updateCommentText,
  type CommentRecord
} from "./comment_repository";
import type { Comment, PostRecord, Viewer } from "./feed_schemas";
import { assertManagesPost, createViewer, getReadablePost, lockReadablePost } from "./post_access";
import { notifyPostAuthor } from "./post_service";
import { PROMOTED_POST_COMMENT_JOB } from "./promotion_service";

export async function getReadableComment(
  database: Database,
  viewer: Viewer,
  commentId: string
): Promise<CommentRecord & { post: PostRecord }> {
  const comment = requireRecord(
    await selectComment(database, viewer.userId, commentId),
    `commentId ${commentId}`
  );
  return { ...comment, post: await getReadablePost(database, viewer, comment.postId) };
}

export async function listComments(
  context: ServerContext,
  userId: string,
  postId: string,
  query: PageQuery
): Promise<Page<Comment>> {
  await getReadablePost(context.pool, createViewer(context, userId), postId);
  const page = await loadTimePage(query, (afterKey, rowLimit) =>
    selectComments(context.pool, userId, postId, afterKey, rowLimit)
  );
  const items = page.items.map(comment => ({
    ...comment,
    author: addAvatarUrl(context, { ...comment, id: comment.authorId })
  }));
  return { ...page, items };
}

/** A repeated id of the same author and post changes nothing. */
export function addComment(
  context: ServerContext,
  userId: string,
  postId: string,
  input: CommentInput
): Promise<void> {
  const author = createViewer(context, userId);
  return runInTransaction(context.pool, async transaction => {
    const post = await lockReadablePost(transaction, author, postId);
    if (await insertComment(transaction, author, postId, input)) {
      if (post.isPromoted) await addJob(transaction, PROMOTED_POST_COMMENT_JOB, { postId, userId });
      return notifyPostAuthor(transaction, author, post, "postCommented");
    }
    const existing = await selectComment(transaction, userId, input.id);
    if (existing?.authorId !== userId || existing.postId !== postId)
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another comment`);
  });
}

export async function editComment(
  context: ServerContext,
  userId: string,
  commentId: string,
  text: string
): Promise<void> {
  const viewer = createViewer(context, userId);
  const comment = await getReadableComment(context.pool, viewer, commentId);
  if (comment.authorId !== userId)
    throw new ApiError("NOT_THE_AUTHOR", `userId ${userId} did not write commentId ${commentId}`);
  await updateCommentText(context.pool, commentId, text, viewer.now);
}

/** Deletes a comment, if it exists, without an access check. */
export async function removeComment(transaction: Transaction, commentId: string): Promise<void> {
  const comment = await deleteComment(transaction, commentId);
  if (!comment || comment.hasOtherComments) return;
  await withdrawNotifications(transaction, {
    subjectId: comment.postId,
    kinds: ["postCommented"],
    actorUserId: comment.authorId
  });
}

export function deleteOwnComment(
  context: ServerContext,
  userId: string,
  commentId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const comment = await getReadableComment(transaction, createViewer(context, userId), commentId);
    if (comment.authorId !== userId) await assertManagesPost(transaction, userId, comment.post);
    await removeComment(transaction, commentId);
  });
}
