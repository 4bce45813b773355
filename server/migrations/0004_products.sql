-- Incremental catalogue sync compares change_xid with a snapshot's xmin.
CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid = pg_current_xact_id();
  RETURN NEW;
END $$;

CREATE TABLE products (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  sku text NOT NULL,
  barcode text,
  -- The result of normalizeBarcode(barcode).
  barcode_key text,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('good', 'service')),
  category text NOT NULL,
  icon text NOT NULL,
  unit text NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  tax_rate numeric NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
  cost numeric NOT NULL CHECK (cost >= 0),
  tracks_inventory boolean NOT NULL,
  reorder_level numeric CHECK (reorder_level >= 0),
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (business_id, id),
  CHECK ((barcode IS NULL) = (barcode_key IS NULL)),
  CHECK (type = 'good' OR NOT tracks_inventory)
);
CREATE UNIQUE INDEX products_sku_key ON products (business_id, lower(sku));
CREATE UNIQUE INDEX products_barcode_key ON products (business_id, barcode_key)
  WHERE barcode_key IS NOT NULL;
CREATE INDEX ON products (business_id, is_archived, lower(name), id);
CREATE INDEX ON products (business_id, change_xid);
CREATE INDEX ON products USING gin (business_id, (name || ' ' || sku) gin_trgm_ops);
CREATE TRIGGER set_change_xid BEFORE UPDATE ON products
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
CREATE INDEX ON products (business_id) WHERE reorder_level IS NOT NULL;
