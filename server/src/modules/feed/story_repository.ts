import { queryRows, type Database } from "../../db/query";
import type { StoryRecord, Viewer } from "./feed_schemas";
import { PUBLISHED_COLUMNS, PUBLISHER_JOINS } from "./post_repository";

/** Returns publishers with current stories: the viewer, those with an unseen story, then the newest. */
export async function selectStoryPublisherIds(
  database: Database,
  viewer: Viewer,
  rowLimit: number
): Promise<string[]> {
  const rows = await queryRows<{ publisherId: string }>(
    database,
    `SELECT post.publisher_id FROM posts post
     LEFT JOIN story_views seen ON seen.post_id = post.id AND seen.user_id = $1
     WHERE post.is_story AND post.expires_at > $2
       AND post.publisher_id IN (SELECT id FROM feed_publisher_ids($1))
       AND post.author_id NOT IN (SELECT id FROM hidden_user_ids($1))
     GROUP BY post.publisher_id
     ORDER BY post.publisher_id = $1 DESC, bool_or(seen.user_id IS NULL) DESC, max(post.created_at) DESC, post.publisher_id
     LIMIT $3`,
    [viewer.userId, viewer.now, rowLimit]
  );
  return rows.map(row => row.publisherId);
}

/** Sorted in the order of `publisherIds`, then oldest first. */
export function selectStories(
  database: Database,
  viewer: Viewer,
  publisherIds: string[]
): Promise<StoryRecord[]> {
  return queryRows(
    database,
    `SELECT ${PUBLISHED_COLUMNS}, post.expires_at,
       EXISTS (SELECT 1 FROM story_views WHERE post_id = post.id AND user_id = $1) AS is_seen,
       (SELECT count(*)::integer FROM story_views JOIN visible_users($1) viewer ON viewer.id = user_id
        WHERE post_id = post.id AND user_id <> $1) AS view_count
     FROM readable_posts($1, $2) post ${PUBLISHER_JOINS}
     WHERE post.is_story AND post.publisher_id = ANY($3)
     ORDER BY array_position($3, post.publisher_id), post.created_at, post.id`,
    [viewer.userId, viewer.now, publisherIds]
  );
}
