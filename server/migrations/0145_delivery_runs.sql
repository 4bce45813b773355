CREATE TABLE delivery_runs (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  driver_membership_id uuid NOT NULL,
  date date NOT NULL,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'active', 'completed')),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, driver_membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON delivery_runs (location_id, date, id);
CREATE INDEX ON delivery_runs (location_id, date, id) WHERE status <> 'completed';
CREATE INDEX ON delivery_runs (driver_membership_id, date, id);
CREATE INDEX ON delivery_runs (driver_membership_id, date, id) WHERE status <> 'completed';

CREATE TABLE delivery_stops (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  run_id uuid NOT NULL,
  position integer NOT NULL,
  -- Null on a plain stop. A marketplace order is reached through its seller's sales order.
  sales_order_id uuid,
  -- On a plain stop, the failed stop that it attempts again.
  failed_stop_id uuid,
  contact_id uuid NOT NULL,
  address text NOT NULL,
  instructions text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
  receiver_name text,
  photo_media_id uuid REFERENCES media,
  failure_reason text,
  outcome_note text NOT NULL DEFAULT '',
  resolved_at timestamptz(3),
  UNIQUE (business_id, id),
  UNIQUE (run_id, position),
  UNIQUE (failed_stop_id),
  FOREIGN KEY (business_id, run_id) REFERENCES delivery_runs (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, sales_order_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, failed_stop_id) REFERENCES delivery_stops (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  CHECK ((status = 'pending') = (resolved_at IS NULL)),
  CHECK ((status = 'delivered') = (receiver_name IS NOT NULL)),
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
);
-- An order is on at most one stop that has not failed.
CREATE UNIQUE INDEX ON delivery_stops (sales_order_id) WHERE status <> 'failed';
CREATE INDEX ON delivery_stops (sales_order_id) WHERE status = 'failed';
CREATE INDEX ON delivery_stops (business_id, resolved_at) WHERE status = 'failed';
CREATE INDEX ON delivery_stops (photo_media_id) WHERE photo_media_id IS NOT NULL;
