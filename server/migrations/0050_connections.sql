ALTER TABLE users ADD COLUMN suspended_at timestamptz(3);

CREATE TABLE blocks (
  blocker_user_id uuid REFERENCES users,
  blocked_user_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_user_id, blocked_user_id),
  CHECK (blocker_user_id <> blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id, blocker_user_id);

CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  from_user_id uuid NOT NULL REFERENCES users,
  to_user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at timestamptz(3) NOT NULL,
  CHECK (from_user_id <> to_user_id)
);
-- Two users have one row, whichever of them asked.
CREATE UNIQUE INDEX ON connections (least(from_user_id, to_user_id), greatest(from_user_id, to_user_id));
CREATE INDEX ON connections (from_user_id, status, to_user_id);
CREATE INDEX ON connections (to_user_id, status, from_user_id);

CREATE TABLE follows (
  user_id uuid REFERENCES users,
  business_id uuid REFERENCES businesses,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, business_id)
);
CREATE INDEX ON follows (business_id, user_id);
CREATE INDEX ON businesses USING gin (name gin_trgm_ops);
CREATE INDEX ON businesses (name, id);

-- Each of these views lists a pair in both orders, so that a query needs one condition.

CREATE VIEW blocked_pairs AS
  SELECT blocker_user_id AS user_id, blocked_user_id AS other_user_id FROM blocks
  UNION ALL
  SELECT blocked_user_id, blocker_user_id FROM blocks;

CREATE VIEW connected_pairs AS
  SELECT from_user_id AS user_id, to_user_id AS other_user_id FROM connections WHERE status = 'accepted'
  UNION ALL
  SELECT to_user_id, from_user_id FROM connections WHERE status = 'accepted';

-- A pair appears once for each business that both belong to.
CREATE VIEW teammate_pairs AS
  SELECT membership.user_id, other.user_id AS other_user_id, membership.business_id
  FROM memberships membership
  JOIN memberships other ON other.business_id = membership.business_id AND other.user_id <> membership.user_id
  WHERE membership.status = 'active' AND other.status = 'active';

-- The users whom viewer_id may see. The planner inlines the function, so it costs what a view does.
CREATE FUNCTION visible_users(viewer_id uuid)
RETURNS TABLE (id uuid, email text, name text, headline text, avatar_media_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT id, email, name, headline, avatar_media_id FROM users
  WHERE name <> '' AND deletion_requested_at IS NULL AND suspended_at IS NULL
    AND id NOT IN (SELECT other_user_id FROM blocked_pairs WHERE user_id = viewer_id)
$$;
