import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { loadMediaById } from "../uploads/media_service";
import { selectFeedPosts, selectPostById, selectPublisherPosts } from "./feed_repository";
import type { Post, PublishedRecord } from "./feed_schemas";
import { createViewer, listManagedPublisherIds } from "./post_access";

/** Completes any number of readable posts or stories with two queries. */
export async function addPostDetails<Row extends PublishedRecord>(
  context: ServerContext,
  userId: string,
  rows: Row[]
): Promise<(Row & Pick<Post, "publisher" | "media" | "canManage">)[]> {
  const [mediaById, managedIds] = await Promise.all([
    loadMediaById(
      context,
      rows.flatMap(row => row.mediaIds)
    ),
    listManagedPublisherIds(context.pool, userId)
  ]);
  return rows.map(row => ({
    ...row,
    publisher: {
      kind: row.businessId ? "business" : "person",
      id: row.publisherId,
      name: row.name,
      headline: row.headline,
      avatarUrl: createThumbnailUrl(context, row.avatarMediaId)
    },
    media: row.mediaIds.flatMap(mediaId => mediaById.get(mediaId) ?? []),
    canManage: managedIds.includes(row.publisherId)
  }));
}

export async function listFeed(
  context: ServerContext,
  userId: string,
  query: PageQuery
): Promise<Page<Post>> {
  const page = await loadTimePage(query, (afterKey, rowLimit) =>
    selectFeedPosts(context.pool, userId, afterKey, rowLimit)
  );
  return { ...page, items: await addPostDetails(context, userId, page.items) };
}

export async function listPublisherPosts(
  context: ServerContext,
  userId: string,
  publisherId: string,
  query: PageQuery
): Promise<Page<Post>> {
  const viewer = createViewer(context, userId);
  const page = await loadTimePage(query, (afterKey, rowLimit) =>
    selectPublisherPosts(context.pool, viewer, publisherId, afterKey, rowLimit)
  );
  return { ...page, items: await addPostDetails(context, userId, page.items) };
}

export async function getPost(
  context: ServerContext,
  userId: string,
  postId: string
): Promise<Post> {
  const rows = await selectPostById(context.pool, createViewer(context, userId), postId);
  const [post] = await addPostDetails(context, userId, rows);
  return requireRecord(post, `postId ${postId}`);
}
