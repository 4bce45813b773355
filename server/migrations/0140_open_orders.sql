CREATE TABLE dining_tables (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  name text NOT NULL,
  area text NOT NULL,
  seat_count smallint NOT NULL CHECK (seat_count > 0),
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE UNIQUE INDEX dining_tables_name_key ON dining_tables (location_id, lower(name))
  WHERE NOT is_archived;

CREATE TABLE option_groups (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  is_required boolean NOT NULL,
  allows_multiple boolean NOT NULL,
  -- An array of { name, priceDelta }.
  options jsonb NOT NULL,
  UNIQUE (business_id, id)
);

CREATE TABLE option_group_products (
  business_id uuid NOT NULL,
  group_id uuid NOT NULL,
  product_id uuid NOT NULL,
  PRIMARY KEY (group_id, product_id),
  FOREIGN KEY (business_id, group_id) REFERENCES option_groups (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);

CREATE TABLE open_orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('table', 'tab', 'takeaway')),
  table_id uuid,
  -- On a table's order, the table's name at the time of seating.
  name text NOT NULL,
  cover_count smallint NOT NULL CHECK (cover_count > 0),
  opened_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, table_id) REFERENCES dining_tables (business_id, id),
  CHECK ((kind = 'table') = (table_id IS NOT NULL))
);
CREATE UNIQUE INDEX ON open_orders (table_id) WHERE closed_at IS NULL;
CREATE INDEX ON open_orders (location_id) WHERE closed_at IS NULL;
CREATE INDEX ON open_orders (location_id, opened_at);

CREATE TABLE open_order_items (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  order_id uuid NOT NULL,
  location_id uuid NOT NULL,
  -- Items that were sent together share a number, and form one kitchen ticket.
  round_number smallint NOT NULL,
  line_number smallint NOT NULL,
  membership_id uuid NOT NULL,
  product_id uuid NOT NULL,
  name text NOT NULL,
  option_names text[] NOT NULL,
  note text NOT NULL,
  -- The price at the time of ordering, with the options' deltas.
  unit_price numeric NOT NULL CHECK (unit_price >= 0),
  tax_rate numeric NOT NULL,
  qty smallint NOT NULL CHECK (qty > 0),
  paid_qty smallint NOT NULL DEFAULT 0 CHECK (paid_qty >= 0),
  voided_qty smallint NOT NULL DEFAULT 0 CHECK (voided_qty >= 0),
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'ready', 'served')),
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  UNIQUE (order_id, round_number, line_number),
  FOREIGN KEY (business_id, order_id) REFERENCES open_orders (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id),
  CHECK (paid_qty + voided_qty <= qty)
);
CREATE INDEX ON open_order_items (location_id, sent_at) WHERE status <> 'served';

CREATE TABLE open_order_voids (
  business_id uuid NOT NULL,
  item_id uuid NOT NULL,
  -- The item's voided_qty after this void.
  voided_qty smallint NOT NULL,
  reason text NOT NULL,
  membership_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (item_id, voided_qty),
  FOREIGN KEY (business_id, item_id) REFERENCES open_order_items (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);

CREATE TABLE open_order_sales (
  business_id uuid NOT NULL,
  sale_id uuid PRIMARY KEY,
  order_id uuid NOT NULL,
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, order_id) REFERENCES open_orders (business_id, id)
);
CREATE INDEX ON open_order_sales (order_id);
