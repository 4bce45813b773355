CREATE TABLE contacts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('customer', 'supplier', 'partner')),
  phone text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  tax_number text NOT NULL DEFAULT '',
  tags text[] NOT NULL DEFAULT '{}',
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id)
);
CREATE INDEX ON contacts (business_id, is_archived, lower(name), id);
CREATE INDEX ON contacts (business_id, kind, is_archived, lower(name), id);
CREATE INDEX ON contacts USING gin (business_id, name gin_trgm_ops);
CREATE INDEX ON contacts
  USING gin (business_id, (name || ' ' || email || ' ' || replace(phone, ' ', '')) gin_trgm_ops);

ALTER TABLE products
  ADD COLUMN preferred_supplier_id uuid,
  ADD CONSTRAINT products_preferred_supplier_fkey
    FOREIGN KEY (business_id, preferred_supplier_id) REFERENCES contacts (business_id, id);
