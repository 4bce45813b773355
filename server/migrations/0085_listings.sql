CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Lower-cases the text, removes its accents and turns punctuation into spaces. Naming the
-- dictionary makes the result independent of search_path, as an index requires.
CREATE FUNCTION fold_search_text(content text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(lower(public.unaccent('public.unaccent', content)), '[[:punct:][:space:]]+', ' ', 'g');

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders listings by age, in one column for keyset cursors.
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  business_id uuid NOT NULL,
  product_id uuid NOT NULL UNIQUE,
  -- A copy of the product's type, so that a search filters without a join.
  type text NOT NULL,
  category text NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  min_qty numeric NOT NULL CHECK (min_qty > 0),
  visibility text NOT NULL CHECK (visibility IN ('public', 'connections', 'hidden')),
  allows_reselling boolean NOT NULL,
  -- Set by the operator after a report. The seller cannot undo it.
  is_removed boolean NOT NULL DEFAULT false,
  -- The member who last saved the listing, and who answers for a report of it.
  publisher_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    setweight(to_tsvector('simple', fold_search_text(title)), 'A')
    || to_tsvector('simple', fold_search_text(description))) STORED,
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
CREATE INDEX ON listings USING gin (search_vector);
-- A GIN index holds no weights, so titles need their own.
CREATE INDEX ON listings USING gin (ts_filter(search_vector, '{a}'));
CREATE INDEX ON listings (business_id, sequence);
CREATE INDEX ON listings USING gin (business_id, title gin_trgm_ops);
CREATE INDEX ON listings (category, type, sequence);
CREATE INDEX ON listings (price);

CREATE FUNCTION copy_product_type() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listings SET type = NEW.type WHERE product_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_product_type AFTER UPDATE OF type ON products
  FOR EACH ROW WHEN (OLD.type <> NEW.type) EXECUTE FUNCTION copy_product_type();

-- Every word that a listing has had, as candidates for correcting a search. No response holds them.
CREATE TABLE listing_words (word text COLLATE "C" PRIMARY KEY);
CREATE INDEX ON listing_words USING gin (word gin_trgm_ops);
CREATE INDEX ON listing_words (left(word, 1), length(word)) INCLUDE (word);

CREATE INDEX ON businesses USING gin (fold_search_text(name) gin_trgm_ops);

CREATE VIEW open_sellers AS
  SELECT id, name, industry, description, logo_media_id, currency, prices_include_tax, is_tax_registered
  FROM businesses WHERE closed_at IS NULL AND 'marketplace' = ANY(active_modules);

-- The listings that viewer_id may see; a null viewer sees the public ones. The planner inlines it.
CREATE FUNCTION visible_listings(viewer_id uuid) RETURNS SETOF listings LANGUAGE sql STABLE AS $$
  SELECT listing.* FROM listings listing
  JOIN open_sellers seller ON seller.id = listing.business_id
  JOIN products product ON product.id = listing.product_id AND NOT product.is_archived
  WHERE NOT listing.is_removed
    AND (listing.visibility = 'public' OR listing.visibility = 'connections' AND listing.business_id IN (
      SELECT business_id FROM memberships WHERE user_id = viewer_id AND status = 'active'
      UNION ALL
      SELECT membership.business_id FROM connected_pairs pair
      JOIN memberships membership ON membership.user_id = pair.other_user_id AND membership.status = 'active'
      JOIN roles role ON role.id = membership.role_id AND role.kind IN ('owner', 'manager')
      WHERE pair.user_id = viewer_id))
$$;

CREATE TABLE ratings (
  order_id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- The listings that the order delivered.
  listing_ids uuid[] NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- Set when the order was placed as a business, whose name then stands for the user's.
  buyer_business_id uuid REFERENCES businesses,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON ratings (business_id, created_at, order_id);
CREATE INDEX ON ratings USING gin (listing_ids);
CREATE INDEX ON ratings (user_id);
