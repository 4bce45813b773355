CREATE TABLE sites (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  slug text NOT NULL CONSTRAINT sites_slug_key UNIQUE,
  accent text NOT NULL
);

CREATE TABLE site_pages (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES sites,
  -- The published page with the lowest position is the home page.
  position integer NOT NULL,
  slug text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  blocks jsonb NOT NULL,
  -- What visitors see. Only publishing changes these columns.
  published_slug text,
  snapshot jsonb,
  published_at timestamptz(3),
  CONSTRAINT site_pages_slug_key UNIQUE (business_id, slug),
  CONSTRAINT site_pages_published_slug_key UNIQUE (business_id, published_slug),
  CHECK (num_nonnulls(published_slug, snapshot, published_at) IN (0, 3))
);
