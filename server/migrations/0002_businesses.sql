CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  logo_media_id uuid REFERENCES media,
  description text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  tax_number text NOT NULL DEFAULT '',
  receipt_footer text NOT NULL DEFAULT '',
  invoice_footer text NOT NULL DEFAULT '',
  industry text NOT NULL,
  currency text NOT NULL,
  time_zone text NOT NULL,
  locale text NOT NULL,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
  active_modules text[] NOT NULL,
  is_tax_registered boolean NOT NULL,
  prices_include_tax boolean NOT NULL,
  default_tax_rate numeric NOT NULL CHECK (default_tax_rate BETWEEN 0 AND 1),
  allows_negative_stock boolean NOT NULL DEFAULT false,
  -- Overrides of the default prefixes, by numbered kind.
  number_prefixes jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE locations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  address text NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id)
);

-- The name and permissions of a built-in role are defined in code.
CREATE TABLE roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  kind text NOT NULL CHECK (kind IN ('owner', 'manager', 'cashier', 'staff', 'custom')),
  name text,
  permissions text[] NOT NULL DEFAULT '{}',
  UNIQUE (business_id, id),
  CHECK ((kind = 'custom') = (name IS NOT NULL))
);
CREATE UNIQUE INDEX ON roles (business_id, kind) WHERE kind <> 'custom';

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  role_id uuid NOT NULL,
  -- Null means every location, including those added later.
  location_ids uuid[],
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  -- Null until the membership has been active.
  joined_at timestamptz(3),
  UNIQUE (business_id, user_id),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, role_id) REFERENCES roles (business_id, id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE number_counters (
  business_id uuid REFERENCES businesses,
  kind text,
  year integer,
  last_sequence integer NOT NULL,
  PRIMARY KEY (business_id, kind, year)
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  business_id uuid REFERENCES businesses,
  subject_id uuid NOT NULL,
  -- The values that the app interpolates into the kind's translated text.
  parameters jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);
CREATE INDEX ON notifications (user_id, created_at, id);

CREATE TABLE activity_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  -- Null for a change that concerns the whole business.
  location_id uuid,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  parameters jsonb NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE INDEX ON activity_entries (business_id, id);
