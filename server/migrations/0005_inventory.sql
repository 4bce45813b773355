CREATE TABLE stock_levels (
  business_id uuid NOT NULL,
  product_id uuid NOT NULL,
  location_id uuid NOT NULL,
  -- Always the sum of the moves, and therefore negative when the product is oversold.
  quantity numeric NOT NULL,
  -- The latest count of this product here. It already includes every move up to counted_at.
  count_id uuid,
  counted_at timestamptz(3),
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (product_id, location_id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE INDEX ON stock_levels (location_id, change_xid);
CREATE TRIGGER set_change_xid BEFORE UPDATE ON stock_levels
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();

CREATE TABLE stock_moves (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  business_id uuid NOT NULL,
  product_id uuid NOT NULL,
  location_id uuid NOT NULL,
  delta numeric NOT NULL CHECK (delta <> 0),
  reason text NOT NULL
    CHECK (reason IN ('sale', 'refund', 'purchase', 'adjust', 'transfer', 'production')),
  reference_id uuid NOT NULL,
  -- Set on the move that cancels one which arrived dated before the latest count.
  is_cancellation boolean NOT NULL DEFAULT false,
  occurred_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE INDEX ON stock_moves (product_id, occurred_at, id);
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON stock_moves
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
