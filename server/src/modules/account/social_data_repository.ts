import type { UserDataRule } from "./user_data_rule";

export const SOCIAL_DATA_RULES: UserDataRule[] = [
  {
    reference: "connections.from_user_id",
    purgeStatement: "DELETE FROM connections WHERE from_user_id = $1",
    export: {
      name: "connections",
      query: `
        SELECT other.name FROM connected_pairs
        JOIN users other ON other.id = other_user_id WHERE user_id = $1`
    }
  },
  {
    reference: "connections.to_user_id",
    purgeStatement: "DELETE FROM connections WHERE to_user_id = $1",
    export: null
  },
  {
    reference: "blocks.blocker_user_id",
    purgeStatement: "DELETE FROM blocks WHERE blocker_user_id = $1",
    export: {
      name: "blockedPeople",
      query: `
        SELECT other.name, blocks.created_at FROM blocks
        JOIN users other ON other.id = blocked_user_id WHERE blocker_user_id = $1`
    }
  },
  {
    reference: "blocks.blocked_user_id",
    purgeStatement: "DELETE FROM blocks WHERE blocked_user_id = $1",
    export: null
  },
  {
    reference: "follows.user_id",
    purgeStatement: "DELETE FROM follows WHERE user_id = $1",
    export: {
      name: "followedBusinesses",
      query: `
        SELECT business.name, follows.created_at FROM follows
        JOIN businesses business ON business.id = business_id WHERE user_id = $1`
    }
  },
  {
    reference: "post_likes.user_id",
    purgeStatement: `
      WITH deleted_like AS (DELETE FROM post_likes WHERE user_id = $1 RETURNING post_id)
      UPDATE posts SET like_count = like_count - 1 WHERE id IN (SELECT post_id FROM deleted_like)`,
    export: {
      name: "likes",
      query: "SELECT post_id, created_at FROM post_likes WHERE user_id = $1"
    }
  },
  {
    reference: "story_views.user_id",
    purgeStatement: "DELETE FROM story_views WHERE user_id = $1",
    export: null
  },
  {
    reference: "comments.author_id",
    purgeStatement: "DELETE FROM comments WHERE author_id = $1",
    export: {
      name: "comments",
      query: "SELECT post_id, text, created_at FROM comments WHERE author_id = $1"
    }
  },
  {
    reference: "posts.author_id",
    // What was published as a business stays with the business.
    purgeStatement: `
      WITH deleted_post AS (DELETE FROM posts WHERE author_id = $1 AND business_id IS NULL RETURNING id)
      UPDATE media SET attached_kind = NULL, attached_id = NULL
      WHERE attached_kind = 'post' AND attached_id IN (SELECT id FROM deleted_post)`,
    export: {
      name: "posts",
      query:
        "SELECT id, business_id, text, media_ids, is_story, created_at FROM posts WHERE author_id = $1"
    }
  },
  {
    reference: "content_reports.reporter_user_id",
    purgeStatement: "UPDATE content_reports SET note = '' WHERE reporter_user_id = $1",
    export: {
      name: "reportsMade",
      query:
        "SELECT subject_kind, reason, note, created_at FROM content_reports WHERE reporter_user_id = $1"
    }
  },
  {
    reference: "content_reports.author_user_id",
    purgeStatement: "DELETE FROM content_reports WHERE author_user_id = $1",
    export: null
  }
];
