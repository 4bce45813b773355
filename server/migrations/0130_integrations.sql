CREATE TABLE webhooks (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  url text NOT NULL,
  secret text NOT NULL,
  topics text[] NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON webhooks (business_id);

CREATE TABLE webhook_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  webhook_id uuid NOT NULL REFERENCES webhooks ON DELETE CASCADE,
  event_type text NOT NULL,
  body text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  -- The outcome of the latest attempt.
  response_status integer,
  failure text,
  attempted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON webhook_deliveries (webhook_id, created_at, id);
CREATE INDEX ON webhook_deliveries (webhook_id, attempted_at) WHERE attempted_at IS NOT NULL;

-- A key acts as the member who created it, within its own permissions.
CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  key_hash text NOT NULL UNIQUE,
  key_suffix text NOT NULL,
  permissions text[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3)
);
CREATE INDEX ON api_keys (business_id);
CREATE INDEX ON api_keys (user_id);

CREATE TABLE calendar_feeds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  last_read_at timestamptz(3),
  UNIQUE (user_id, business_id)
);

CREATE TABLE journal_exports (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  email text NOT NULL,
  -- The first day of the next month to send.
  next_month date NOT NULL,
  -- Entries dated before first_month are sent only if their id follows last_prior_entry_id.
  first_month date NOT NULL,
  last_prior_entry_id bigint NOT NULL,
  last_sent_at timestamptz(3),
  is_failing boolean NOT NULL DEFAULT false
);

-- Ids are not committed in order, so a highest sent id would skip an entry that commits late.
CREATE TABLE exported_entries (
  business_id uuid NOT NULL REFERENCES journal_exports ON DELETE CASCADE,
  entry_id bigint NOT NULL,
  PRIMARY KEY (business_id, entry_id),
  FOREIGN KEY (business_id, entry_id) REFERENCES journal_entries (business_id, id)
);
