CREATE TABLE work_orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  number text NOT NULL,
  product_id uuid NOT NULL,
  planned_qty numeric NOT NULL CHECK (planned_qty > 0),
  due_date date NOT NULL,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'completed', 'cancelled')),
  produced_qty numeric CHECK (produced_qty > 0),
  unit_cost numeric,
  created_at timestamptz(3) NOT NULL,
  -- When it was completed or cancelled.
  finished_at timestamptz(3),
  UNIQUE (business_id, id),
  CHECK ((status = 'completed') = (produced_qty IS NOT NULL AND unit_cost IS NOT NULL)),
  CHECK ((status = 'planned') = (finished_at IS NULL)),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
CREATE INDEX ON work_orders (location_id, due_date, number) WHERE status = 'planned';
CREATE INDEX ON work_orders (location_id, status, finished_at, id);
CREATE INDEX ON work_orders (product_id) WHERE status = 'planned';

-- Written at completion. Until then, a work order follows its product's bill.
CREATE TABLE work_order_lines (
  business_id uuid NOT NULL,
  work_order_id uuid NOT NULL,
  product_id uuid NOT NULL,
  line_number smallint NOT NULL,
  planned_qty numeric NOT NULL CHECK (planned_qty >= 0),
  used_qty numeric NOT NULL CHECK (used_qty >= 0),
  unit_cost numeric NOT NULL,
  PRIMARY KEY (work_order_id, product_id),
  FOREIGN KEY (business_id, work_order_id) REFERENCES work_orders (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON work_order_lines
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
