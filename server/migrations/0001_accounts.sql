CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Timestamps have millisecond precision, so that they survive a round trip through a cursor.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL DEFAULT '',
  headline text NOT NULL DEFAULT '',
  avatar_media_id uuid,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'audio', 'document')),
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  width integer,
  height integer,
  attached_kind text,
  attached_id uuid,
  created_at timestamptz(3) NOT NULL,
  CHECK ((attached_kind IS NULL) = (attached_id IS NULL))
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (attached_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_media_id) REFERENCES media;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sign_in_events (
  email text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('codeRequested', 'codeRejected')),
  occurred_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_events (email, kind, occurred_at);

-- One row for each user on each installation of the app. session_id is null when signed out.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  installation_id uuid NOT NULL,
  name text NOT NULL,
  serial_number integer GENERATED ALWAYS AS IDENTITY,
  session_id uuid UNIQUE,
  current_token_hash text,
  last_active_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, installation_id)
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  parent_token_hash text,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON refresh_tokens (device_id);
