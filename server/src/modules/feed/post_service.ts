import {
  MAX_ACTIVE_STORY_COUNT,
  STORY_LIFETIME_HOURS,
  type PostContentInput,
  type PostInput
} from "@tradehall/shared";
import { addHours } from "date-fns";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { assertPermission, getActiveMember } from "../businesses/access_service";
import { notifyUsers, withdrawNotifications } from "../notifications/notification_service";
import type { MediaKind } from "../uploads/media_schemas";
import { setAttachedFiles } from "../uploads/media_service";
import type { Post, PostRecord, Viewer } from "./feed_schemas";
import { getPost } from "./feed_service";
import {
  assertManagesPost,
  createViewer,
  listManagedPublisherIds,
  lockReadablePost
} from "./post_access";
import {
  deletePost,
  insertPost,
  lockPost,
  selectActiveStoryCount,
  selectExpiredStories,
  updatePostContent
} from "./post_repository";

const POST_MEDIA_KINDS: MediaKind[] = ["image", "video", "document"];
const STORY_MEDIA_KINDS: MediaKind[] = ["image", "video"];

function assertNotEmpty({ text, mediaIds }: PostContentInput): void {
  if (text === "" && mediaIds.length === 0)
    throw new ApiError("POST_EMPTY", "text and mediaIds are both empty", { field: "text" });
}

/** A repeated id of the same author changes nothing. A post with `expiresAt` is a story. */
async function publishPost(
  transaction: Transaction,
  author: Viewer,
  input: PostInput,
  expiresAt: Date | null
): Promise<void> {
  assertNotEmpty(input);
  if (input.businessId) {
    assertPermission(
      await getActiveMember(transaction, input.businessId, author.userId),
      "business.post"
    );
  }
  if (await insertPost(transaction, author, input, expiresAt)) {
    const kinds = expiresAt ? STORY_MEDIA_KINDS : POST_MEDIA_KINDS;
    await setAttachedFiles(
      transaction,
      { kind: "post", id: input.id },
      input.mediaIds,
      author.userId,
      kinds
    );
  } else if ((await lockPost(transaction, input.id))?.authorId !== author.userId) {
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another user's post`);
  }
}

export async function createPost(
  context: ServerContext,
  userId: string,
  input: PostInput
): Promise<Post> {
  await runInTransaction(context.pool, transaction =>
    publishPost(transaction, createViewer(context, userId), input, null)
  );
  return getPost(context, userId, input.id);
}

export function createStory(
  context: ServerContext,
  userId: string,
  input: PostInput
): Promise<void> {
  const author = createViewer(context, userId);
  const publisherId = input.businessId ?? userId;
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `stories:${publisherId}`);
    await publishPost(transaction, author, input, addHours(author.now, STORY_LIFETIME_HOURS));
    if (
      (await selectActiveStoryCount(transaction, publisherId, author.now)) > MAX_ACTIVE_STORY_COUNT
    ) {
      throw new ApiError(
        "TOO_MANY_STORIES",
        `limit is ${MAX_ACTIVE_STORY_COUNT} current stories for publisherId ${publisherId}`,
        { parameters: { limit: String(MAX_ACTIVE_STORY_COUNT) } }
      );
    }
  });
}

export async function editPost(
  context: ServerContext,
  userId: string,
  postId: string,
  content: PostContentInput
): Promise<Post> {
  assertNotEmpty(content);
  const viewer = createViewer(context, userId);
  await runInTransaction(context.pool, async transaction => {
    await assertManagesPost(
      transaction,
      userId,
      await lockReadablePost(transaction, viewer, postId)
    );
    await setAttachedFiles(
      transaction,
      { kind: "post", id: postId },
      content.mediaIds,
      userId,
      POST_MEDIA_KINDS
    );
    await updatePostContent(transaction, postId, content, viewer.now);
  });
  return getPost(context, userId, postId);
}

/** Deletes a post or story, if it exists, without an access check. The media job deletes its files. */
export async function removePost(transaction: Transaction, postId: string): Promise<void> {
  const post = await lockPost(transaction, postId);
  if (!post) return;
  await setAttachedFiles(transaction, { kind: "post", id: postId }, [], post.authorId, []);
  await withdrawNotifications(transaction, {
    subjectId: postId,
    kinds: ["postLiked", "postCommented"]
  });
  await deletePost(transaction, postId);
}

export function deleteOwnPost(
  context: ServerContext,
  userId: string,
  postId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const post = await lockReadablePost(transaction, createViewer(context, userId), postId, "any");
    await assertManagesPost(transaction, userId, post);
    await removePost(transaction, postId);
  });
}

export async function deleteExpiredStories(context: ServerContext): Promise<void> {
  for (const { id } of await selectExpiredStories(context.pool, context.clock.getNow())) {
    await runInTransaction(context.pool, transaction => removePost(transaction, id));
  }
}

/** An author who may no longer post as the business hears nothing more about its posts. */
export async function notifyPostAuthor(
  transaction: Transaction,
  actor: Viewer,
  post: PostRecord,
  kind: "postLiked" | "postCommented"
): Promise<void> {
  if (post.authorId === actor.userId) return;
  if (!(await listManagedPublisherIds(transaction, post.authorId)).includes(post.publisherId))
    return;
  await notifyUsers(transaction, [post.authorId], {
    kind,
    businessId: null,
    subjectId: post.id,
    actorUserId: actor.userId,
    parameters: {},
    createdAt: actor.now
  });
}
