CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('direct', 'business', 'group')),
  -- The ids of the two parties, in ascending order.
  party_key text UNIQUE,
  title text,
  picture_media_id uuid REFERENCES media,
  -- Messages are numbered from 1, without gaps.
  last_number integer NOT NULL DEFAULT 0,
  -- Every change takes the next sequence number under this row's lock.
  sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL,
  CHECK ((kind = 'group') = (party_key IS NULL)),
  CHECK ((kind = 'group') = (title IS NOT NULL))
);

-- A party is a user or a business. The members who answer for a business share its row.
CREATE TABLE conversation_members (
  conversation_id uuid REFERENCES conversations,
  user_id uuid REFERENCES users,
  business_id uuid REFERENCES businesses,
  party_id uuid GENERATED ALWAYS AS (coalesce(user_id, business_id)) STORED,
  is_admin boolean NOT NULL DEFAULT false,
  has_written boolean NOT NULL DEFAULT false,
  delivered_number integer NOT NULL DEFAULT 0,
  read_number integer NOT NULL DEFAULT 0,
  is_pinned boolean NOT NULL DEFAULT false,
  is_muted boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (conversation_id, party_id),
  CHECK (num_nonnulls(user_id, business_id) = 1)
);
CREATE INDEX ON conversation_members (party_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  number integer NOT NULL,
  -- The conversation's sequence number at this message's latest change.
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  party_id uuid NOT NULL,
  text text NOT NULL,
  mentioned_user_ids uuid[] NOT NULL,
  media_ids uuid[] NOT NULL,
  file_kind text CHECK (file_kind IN ('image', 'video', 'audio', 'document')),
  -- The message that the files are attached to. A forwarded copy refers to the original's files.
  file_message_id uuid,
  reply_to_message_id uuid REFERENCES messages,
  is_forwarded boolean NOT NULL,
  group_event text,
  card_kind text,
  card_id uuid,
  card_parameters jsonb,
  -- A silent message is never counted as unread.
  is_silent boolean NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  is_edited boolean NOT NULL DEFAULT false,
  is_deleted boolean NOT NULL DEFAULT false,
  UNIQUE (conversation_id, number),
  CHECK (num_nonnulls(card_kind, card_id, card_parameters) IN (0, 3))
);
CREATE INDEX ON messages (conversation_id, sequence);
CREATE INDEX ON messages (conversation_id, sent_at, number);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (conversation_id, file_kind, number) WHERE file_kind IS NOT NULL;
CREATE INDEX ON messages (file_message_id) WHERE file_message_id IS NOT NULL;
-- A small pending list keeps the insert that flushes it short.
CREATE INDEX ON messages USING gin (conversation_id, text gin_trgm_ops) WITH (gin_pending_list_limit = 128);

CREATE TABLE message_reactions (
  message_id uuid REFERENCES messages,
  user_id uuid REFERENCES users,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX ON message_reactions (user_id);

CREATE TABLE user_presence (
  user_id uuid PRIMARY KEY REFERENCES users,
  last_seen_at timestamptz(3) NOT NULL
);
