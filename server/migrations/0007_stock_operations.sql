-- An adjustment, transfer or count. Its id is the reference_id of its stock moves.
CREATE TABLE stock_operations (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('adjustment', 'transfer', 'count')),
  location_id uuid NOT NULL,
  to_location_id uuid CHECK (to_location_id <> location_id),
  reason text,
  note text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  occurred_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  CHECK ((kind = 'transfer') = (to_location_id IS NOT NULL)),
  CHECK ((kind = 'adjustment') = (reason IS NOT NULL)),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, to_location_id) REFERENCES locations (business_id, id)
);
CREATE INDEX ON stock_operations (business_id, occurred_at, id);

CREATE TABLE stock_operation_lines (
  business_id uuid NOT NULL,
  operation_id uuid NOT NULL,
  product_id uuid NOT NULL,
  -- The quantity that was adjusted, transferred or counted.
  qty numeric NOT NULL CHECK (qty >= 0),
  -- The change at location_id. Null for a count line that a later count had already replaced.
  delta numeric,
  PRIMARY KEY (operation_id, product_id),
  FOREIGN KEY (business_id, operation_id) REFERENCES stock_operations (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON stock_operations
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON stock_operation_lines
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
