CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  device_id uuid NOT NULL REFERENCES devices,
  state text NOT NULL CHECK (state IN ('open', 'closed')),
  open_float numeric NOT NULL CHECK (open_float >= 0),
  -- Null while open, and on a shift that a newer shift of its device superseded.
  counted_cash numeric CHECK (counted_cash >= 0),
  opened_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  CHECK ((state = 'closed') = (closed_at IS NOT NULL))
);
CREATE UNIQUE INDEX ON shifts (business_id, device_id) WHERE state = 'open';
CREATE INDEX ON shifts (location_id, opened_at, id);

CREATE TABLE sales (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  contact_id uuid,
  -- Not unique: a device restored from a backup can repeat a number.
  number text NOT NULL,
  prices_include_tax boolean NOT NULL,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total >= 0 AND total = subtotal + tax),
  -- Tendered on top of total, and owed to the staff.
  tip numeric NOT NULL DEFAULT 0 CHECK (tip >= 0),
  cash_received numeric,
  -- The number, the total and each line's description, on a line each.
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL CHECK (received_at >= created_at),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, shift_id) REFERENCES shifts (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id)
);
CREATE INDEX ON sales (location_id, created_at, id);
CREATE INDEX ON sales (shift_id);
-- A small pending list keeps searches, and the insert that flushes it, short.
CREATE INDEX ON sales USING gin (location_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);
CREATE INDEX ON sales (contact_id, created_at, id) WHERE contact_id IS NOT NULL;

CREATE TABLE sale_lines (
  business_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  line_number smallint NOT NULL,
  product_id uuid NOT NULL,
  description text NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  discount_pct numeric NOT NULL,
  discount_amount numeric NOT NULL,
  unit_cost numeric NOT NULL,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  PRIMARY KEY (sale_id, line_number),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);

CREATE TABLE sale_tenders (
  business_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  line_number smallint NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'card', 'account')),
  amount numeric NOT NULL CHECK (amount > 0),
  PRIMARY KEY (sale_id, line_number),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id)
);

-- A completed sale that the server would have refused, with the error codes of the failed checks.
CREATE TABLE flagged_sales (
  business_id uuid NOT NULL,
  sale_id uuid PRIMARY KEY,
  reasons text[] NOT NULL,
  -- Copies of the sale's, so that pending reviews are ordered and counted without a join.
  location_id uuid NOT NULL,
  received_at timestamptz(3) NOT NULL,
  -- Null until a manager has reviewed the sale.
  reviewer_user_id uuid REFERENCES users,
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id)
);
CREATE INDEX ON flagged_sales (business_id, received_at, sale_id) WHERE reviewer_user_id IS NULL;

-- A completed sale of a removed member. It posts nothing until a manager approves it.
CREATE TABLE held_sales (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  device_id uuid NOT NULL REFERENCES devices,
  location_id uuid NOT NULL,
  total numeric NOT NULL,
  sale jsonb NOT NULL,
  received_at timestamptz(3) NOT NULL
);

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON sales
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON sale_lines
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON sale_tenders
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
