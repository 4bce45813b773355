ALTER TABLE connections ADD COLUMN declined_at timestamptz(3);
CREATE INDEX ON users (id) WHERE suspended_at IS NOT NULL;
CREATE INDEX ON notifications (subject_id);

-- A story is a post that expires.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  business_id uuid REFERENCES businesses,
  -- The person or business under whose name the post appears.
  publisher_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(business_id, author_id)) STORED,
  text text NOT NULL,
  media_ids uuid[] NOT NULL,
  is_story boolean NOT NULL,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  expires_at timestamptz(3),
  CHECK (is_story = (expires_at IS NOT NULL))
);
CREATE INDEX ON posts (publisher_id, created_at, id) INCLUDE (author_id) WHERE NOT is_story;
CREATE INDEX ON posts (publisher_id, expires_at) WHERE is_story;
CREATE INDEX ON posts (author_id);

CREATE TABLE post_likes (
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

CREATE TABLE story_views (
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON story_views (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3)
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (author_id);

-- The users whose posts and likes viewer_id does not see, even under a business's name.
CREATE FUNCTION hidden_user_ids(viewer_id uuid) RETURNS TABLE (id uuid) LANGUAGE sql STABLE AS $$
  SELECT other_user_id FROM blocked_pairs WHERE user_id = viewer_id
  UNION ALL
  SELECT id FROM users WHERE suspended_at IS NOT NULL
$$;

-- The people and businesses whose posts and stories fill the feed of viewer_id.
CREATE FUNCTION feed_publisher_ids(viewer_id uuid) RETURNS TABLE (id uuid) LANGUAGE sql STABLE AS $$
  SELECT viewer_id
  UNION ALL
  SELECT other_user_id FROM connected_pairs
  WHERE user_id = viewer_id AND other_user_id NOT IN (
    SELECT id FROM users WHERE deletion_requested_at IS NOT NULL AND purged_at IS NULL)
  UNION ALL
  SELECT id FROM businesses
  WHERE closed_at IS NULL AND id IN (
    SELECT business_id FROM follows WHERE user_id = viewer_id
    UNION
    SELECT business_id FROM memberships WHERE user_id = viewer_id AND status = 'active')
$$;

-- A person's post is for their connections, and an open business's is for every user.
CREATE FUNCTION readable_posts(viewer_id uuid, read_at timestamptz)
RETURNS SETOF posts LANGUAGE sql STABLE AS $$
  SELECT * FROM posts post
  WHERE (post.expires_at IS NULL OR post.expires_at > read_at)
    AND post.author_id NOT IN (SELECT id FROM hidden_user_ids(viewer_id))
    AND (post.publisher_id = viewer_id
      OR (SELECT closed_at IS NULL FROM businesses WHERE id = post.business_id)
      OR EXISTS (
        SELECT 1 FROM connected_pairs JOIN users ON users.id = other_user_id
        WHERE user_id = viewer_id AND other_user_id = post.publisher_id AND deletion_requested_at IS NULL))
$$;
