import { hasPermission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { listMembershipsOfUser } from "../businesses/access_service";
import type { PostRecord, Viewer } from "./feed_schemas";
import { lockPost, selectReadablePost } from "./post_repository";

type PostKind = "post" | "story" | "any";

export function createViewer(context: ServerContext, userId: string): Viewer {
  return { userId, now: context.clock.getNow() };
}

/** An unreadable post is reported as missing, so that its existence stays private. */
export async function getReadablePost(
  database: Database,
  viewer: Viewer,
  postId: string,
  kind: PostKind = "post"
): Promise<PostRecord> {
  const post = await selectReadablePost(database, viewer, postId);
  const isExpectedKind = kind === "any" || post?.isStory === (kind === "story");
  return requireRecord(isExpectedKind ? post : null, `postId ${postId}`);
}

/** The post cannot be deleted until `transaction` ends. */
export async function lockReadablePost(
  transaction: Transaction,
  viewer: Viewer,
  postId: string,
  kind: PostKind = "post"
): Promise<PostRecord> {
  await lockPost(transaction, postId);
  return getReadablePost(transaction, viewer, postId, kind);
}

/** Returns `userId` and the ids of the businesses as which that user may post. */
export async function listManagedPublisherIds(
  database: Database,
  userId: string
): Promise<string[]> {
  const members = await listMembershipsOfUser(database, userId);
  return [
    userId,
    ...members
      .filter(member => hasPermission(member, "business.post"))
      .map(member => member.business.id)
  ];
}

export async function assertManagesPost(
  database: Database,
  userId: string,
  post: PostRecord
): Promise<void> {
  if (!(await listManagedPublisherIds(database, userId)).includes(post.publisherId)) {
    throw new ApiError("NOT_THE_AUTHOR", `userId ${userId} may not manage postId ${post.id}`);
  }
}
