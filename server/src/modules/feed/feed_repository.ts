import { queryRows, type Database } from "../../db/query";
import type { FeedPostRecord, Viewer } from "./feed_schemas";
import type { TimeKey } from "../../http/pagination";
import { PUBLISHED_COLUMNS, PUBLISHER_JOINS } from "./post_repository";

// In every statement, $1 is the viewer's id.
const FEED_POST_COLUMNS = `${PUBLISHED_COLUMNS}, post.edited_at,
  post.like_count - (
    SELECT count(*)::integer FROM post_likes
    WHERE post_id = post.id AND user_id IN (SELECT id FROM hidden_user_ids($1))
  ) AS like_count,
  EXISTS (SELECT 1 FROM post_likes WHERE post_id = post.id AND user_id = $1) AS is_liked,
  (SELECT count(*)::integer FROM comments JOIN visible_users($1) author ON author.id = comments.author_id
   WHERE post_id = post.id) AS comment_count`;

const FIRST_PAGE_KEY: TimeKey = ["infinity", "00000000-0000-0000-0000-000000000000"];

const PUBLISHER_POST_SELECT = `
  SELECT id, created_at FROM posts
  WHERE publisher_id = publisher.id AND NOT is_story AND NOT is_promoted AND (created_at, id) < ($2, $3)
    AND author_id NOT IN (SELECT id FROM hidden_user_ids($1))
  ORDER BY created_at DESC, id DESC`;

const PROMOTED_POST_SELECT = `
  SELECT post_id, post_created_at FROM promoted_feed_entries JOIN posts post ON post.id = post_id
  WHERE user_id = $1 AND (post_created_at, post_id) < ($2, $3)
    AND author_id NOT IN (SELECT id FROM hidden_user_ids($1))
    AND EXISTS (SELECT 1 FROM businesses WHERE id = post.business_id AND closed_at IS NULL)
  ORDER BY post_created_at DESC, post_id DESC`;

/**
 * A page of N posts can come only from the N publishers whose newest post is newest. The statement
 * therefore reads one index entry for each publisher, and at most N more for each of those N.
 * Promoted posts come from the viewer's own entries instead, of which it reads N.
 */
export function selectFeedPosts(
  database: Database,
  viewerId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<FeedPostRecord[]> {
  return queryRows(
    database,
    `WITH recent_publisher AS (
       SELECT publisher.id
       FROM feed_publisher_ids($1) publisher, LATERAL (${PUBLISHER_POST_SELECT} LIMIT 1) newest
       ORDER BY newest.created_at DESC, newest.id DESC
       LIMIT $4
     ), page AS (
       SELECT candidate.id, candidate.created_at
       FROM recent_publisher publisher, LATERAL (${PUBLISHER_POST_SELECT} LIMIT $4) candidate
       UNION ALL
       (${PROMOTED_POST_SELECT} LIMIT $4)
       ORDER BY created_at DESC, id DESC
       LIMIT $4
     )
     SELECT ${FEED_POST_COLUMNS} FROM page JOIN posts post USING (id) ${PUBLISHER_JOINS}
     ORDER BY post.created_at DESC, post.id DESC`,
    [viewerId, ...(afterKey ?? FIRST_PAGE_KEY), rowLimit]
  );
}

export function selectPublisherPosts(
  database: Database,
  viewer: Viewer,
  publisherId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<FeedPostRecord[]> {
  return queryRows(
    database,
    `SELECT ${FEED_POST_COLUMNS} FROM readable_posts($1, $2) post ${PUBLISHER_JOINS}
     WHERE post.publisher_id = $3 AND NOT post.is_story AND (post.created_at, post.id) < ($4, $5)
     ORDER BY post.created_at DESC, post.id DESC
     LIMIT $6`,
    [viewer.userId, viewer.now, publisherId, ...(afterKey ?? FIRST_PAGE_KEY), rowLimit]
  );
}

/** Returns one row, or none. */
export function selectPostById(
  database: Database,
  viewer: Viewer,
  postId: string
): Promise<FeedPostRecord[]> {
  return queryRows(
    database,
    `SELECT ${FEED_POST_COLUMNS} FROM readable_posts($1, $2) post ${PUBLISHER_JOINS}
     WHERE post.id = $3 AND NOT post.is_story`,
    [viewer.userId, viewer.now, postId]
  );
}
