ALTER TABLE posts
  ADD COLUMN is_promoted boolean NOT NULL DEFAULT false,
  -- The marketplace authorizes the read of the listing.
  ADD COLUMN promoted_listing_id uuid REFERENCES listings,
  ADD CHECK (business_id IS NOT NULL OR NOT is_promoted);
DROP INDEX posts_publisher_id_created_at_id_author_id_idx;
CREATE INDEX ON posts (publisher_id, created_at, id) INCLUDE (author_id, is_promoted) WHERE NOT is_story;

-- A promoted post appears in exactly these users' feeds.
CREATE TABLE promoted_feed_entries (
  user_id uuid REFERENCES users,
  post_created_at timestamptz(3),
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  PRIMARY KEY (user_id, post_created_at, post_id)
);
CREATE INDEX ON promoted_feed_entries (post_id);
