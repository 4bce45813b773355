CREATE TABLE bookable_resources (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('room', 'unit')),
  name text NOT NULL,
  category text NOT NULL,
  -- For one night of a room, or one month of a unit.
  rate numeric NOT NULL CHECK (rate >= 0),
  tax_rate numeric NOT NULL,
  is_archived boolean NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE UNIQUE INDEX bookable_resource_name ON bookable_resources (location_id, lower(name));

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  resource_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  -- A lease is only ever booked or cancelled.
  status text NOT NULL DEFAULT 'booked'
    CHECK (status IN ('booked', 'checkedIn', 'checkedOut', 'cancelled')),
  start_date date NOT NULL,
  -- The last night of a stay or the last day of a lease. Null on an open-ended lease.
  end_date date CHECK (end_date >= start_date),
  rate numeric NOT NULL CHECK (rate >= 0),
  tax_rate numeric NOT NULL,
  notes text NOT NULL,
  rent_day smallint CHECK (rent_day BETWEEN 1 AND 31),
  rent_start_date date CHECK (rent_start_date >= start_date),
  -- The first day of a lease whose rent is not invoiced. Null on a stay.
  next_rent_date date,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, resource_id) REFERENCES bookable_resources (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  CONSTRAINT booking_overlap
    EXCLUDE USING gist (resource_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
    WHERE (status <> 'cancelled')
);
CREATE UNIQUE INDEX booking_occupant ON bookings (resource_id) WHERE status = 'checkedIn';
CREATE INDEX ON bookings (business_id, start_date, id);
CREATE INDEX ON bookings (business_id, start_date, id) WHERE status IN ('booked', 'checkedIn');
CREATE INDEX ON bookings (business_id, start_date, id) WHERE status IN ('checkedOut', 'cancelled');
CREATE INDEX ON bookings (resource_id, start_date, id);
CREATE INDEX ON bookings (contact_id);
CREATE INDEX ON bookings (next_rent_date)
  WHERE status = 'booked' AND next_rent_date <= coalesce(end_date, 'infinity');

CREATE TABLE booking_charges (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  booking_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  product_id uuid,
  description text NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  discount_pct numeric NOT NULL,
  FOREIGN KEY (business_id, booking_id) REFERENCES bookings (business_id, id),
  CONSTRAINT booking_charge_product
    FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
CREATE INDEX ON booking_charges (booking_id);

CREATE TABLE booking_invoices (
  invoice_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  booking_id uuid NOT NULL,
  FOREIGN KEY (business_id, invoice_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, booking_id) REFERENCES bookings (business_id, id)
);
CREATE INDEX ON booking_invoices (booking_id);
CREATE INDEX ON booking_invoices (business_id);

-- The days of a lease that are invoiced and not credited.
CREATE TABLE rent_periods (
  invoice_id uuid PRIMARY KEY REFERENCES booking_invoices,
  business_id uuid NOT NULL,
  booking_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  -- The rent and the length of the whole month, from which a part is priced.
  rate numeric NOT NULL,
  month_day_count smallint NOT NULL,
  FOREIGN KEY (business_id, booking_id) REFERENCES bookings (business_id, id),
  EXCLUDE USING gist (booking_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);

-- The id is reserved here before the project exists, so concurrent requests create one project.
CREATE TABLE maintenance_projects (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  project_id uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE maintenance_requests (
  task_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  resource_id uuid NOT NULL,
  FOREIGN KEY (business_id, task_id) REFERENCES tasks (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, resource_id) REFERENCES bookable_resources (business_id, id)
);
CREATE INDEX ON maintenance_requests (resource_id);
