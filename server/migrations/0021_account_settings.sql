ALTER TABLE users
  ADD COLUMN deletion_requested_at timestamptz(3),
  ADD COLUMN purged_at timestamptz(3);
CREATE INDEX ON users USING gin (name gin_trgm_ops);
CREATE INDEX ON users (name, id);
CREATE INDEX ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND purged_at IS NULL;

ALTER TABLE devices ADD COLUMN push_token text;
CREATE INDEX ON devices (push_token) WHERE push_token IS NOT NULL;

-- The actor's name is joined on read, so that a purge leaves no copy of it.
ALTER TABLE notifications ADD COLUMN actor_user_id uuid REFERENCES users;
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;

CREATE TABLE muted_notification_kinds (
  user_id uuid REFERENCES users,
  kind text,
  PRIMARY KEY (user_id, kind)
);
