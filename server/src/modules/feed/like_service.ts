import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import type { Page, PageQuery } from "../../http/pagination";
import { withdrawNotifications } from "../notifications/notification_service";
import { loadUserPage } from "../social/name_page";
import type { UserSummary } from "../users/user_schemas";
import { deleteLike, insertLike, selectAudience } from "./audience_repository";
import type { LikeState } from "./feed_schemas";
import { getPost } from "./feed_service";
import { createViewer, getReadablePost, lockReadablePost } from "./post_access";
import { notifyPostAuthor } from "./post_service";

export async function setPostLiked(
  context: ServerContext,
  userId: string,
  postId: string,
  isLiked: boolean
): Promise<LikeState> {
  const viewer = createViewer(context, userId);
  await runInTransaction(context.pool, async transaction => {
    const post = await lockReadablePost(transaction, viewer, postId);
    if (!isLiked) {
      await deleteLike(transaction, userId, postId);
      await withdrawNotifications(transaction, {
        subjectId: postId,
        kinds: ["postLiked"],
        actorUserId: userId
      });
    } else if (await insertLike(transaction, viewer, postId)) {
      await notifyPostAuthor(transaction, viewer, post, "postLiked");
    }
  });
  return getPost(context, userId, postId);
}

export async function listLikers(
  context: ServerContext,
  viewerId: string,
  postId: string,
  query: PageQuery
): Promise<Page<UserSummary>> {
  await getReadablePost(context.pool, createViewer(context, viewerId), postId);
  return loadUserPage(context, query, (afterKey, rowLimit) =>
    selectAudience(context.pool, { viewerId, postId, kind: "likers" }, afterKey, rowLimit)
  );
}
