-- An uploaded file, between its upload and the end of its import. Deleted after a day.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('products', 'contacts')),
  source_table json NOT NULL,
  -- The column mapping and location, once the import has started.
  settings jsonb,
  status text NOT NULL DEFAULT 'uploaded' CHECK (status IN ('uploaded', 'running', 'done', 'failed')),
  progress real NOT NULL DEFAULT 0,
  counts jsonb,
  created_at timestamptz(3) NOT NULL
);
