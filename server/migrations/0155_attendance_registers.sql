CREATE TABLE classes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  name text NOT NULL,
  -- The teacher.
  membership_id uuid NOT NULL,
  capacity smallint NOT NULL CHECK (capacity > 0),
  -- For one pupil and one lesson.
  rate numeric NOT NULL CHECK (rate >= 0),
  tax_rate numeric NOT NULL,
  charges_absences boolean NOT NULL,
  weekdays smallint[] NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL CHECK (end_time > start_time),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON classes (location_id, created_at, id);

CREATE TABLE enrolments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  class_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  payer_contact_id uuid NOT NULL,
  start_date date NOT NULL,
  -- The first day on which the pupil is no longer on the register.
  withdrawal_date date,
  FOREIGN KEY (business_id, class_id) REFERENCES classes (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, payer_contact_id) REFERENCES contacts (business_id, id)
);
CREATE UNIQUE INDEX ON enrolments (class_id, contact_id) WHERE withdrawal_date IS NULL;
CREATE INDEX ON enrolments (class_id);

-- A lesson of a class, or a visit.
CREATE TABLE scheduled_sessions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  class_id uuid,
  -- The id of the first of the visits that were scheduled together.
  series_id uuid,
  membership_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'started', 'completed', 'cancelled')),
  date date NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  checked_in_at timestamptz(3),
  checked_out_at timestamptz(3),
  UNIQUE (business_id, id),
  UNIQUE (class_id, date),
  CHECK (num_nonnulls(class_id, series_id) = 1),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, class_id) REFERENCES classes (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  CONSTRAINT session_overlap
    EXCLUDE USING gist (membership_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled')
);
CREATE INDEX ON scheduled_sessions (location_id, date);
CREATE INDEX ON scheduled_sessions (membership_id, date);
CREATE INDEX ON scheduled_sessions (series_id) WHERE series_id IS NOT NULL;
CREATE INDEX ON scheduled_sessions (business_id, date) WHERE status IN ('scheduled', 'started');
CREATE INDEX ON scheduled_sessions (business_id, starts_at, id) WHERE status IN ('scheduled', 'started');

-- A visit has its client from the start. A lesson gains each pupil when they are marked.
CREATE TABLE session_attendees (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  session_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  payer_contact_id uuid NOT NULL,
  mark text CHECK (mark IN ('present', 'late', 'absent', 'excused')),
  -- For the lesson, or for one hour of the visit.
  rate numeric NOT NULL,
  tax_rate numeric NOT NULL,
  -- What the payer owes. It counts as billed unless invoice_id is null or the invoice is cancelled.
  fee numeric NOT NULL DEFAULT 0 CHECK (fee >= 0),
  invoice_id uuid,
  UNIQUE (session_id, contact_id),
  FOREIGN KEY (business_id, session_id) REFERENCES scheduled_sessions (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, payer_contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, invoice_id) REFERENCES documents (business_id, id)
);
CREATE INDEX ON session_attendees (business_id) WHERE fee > 0 AND invoice_id IS NULL;
CREATE INDEX ON session_attendees (invoice_id) WHERE invoice_id IS NOT NULL;

-- Apart from the sessions, so that no query of theirs can return a note.
CREATE TABLE session_notes (
  session_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  author_membership_id uuid NOT NULL,
  text text NOT NULL,
  FOREIGN KEY (business_id, session_id) REFERENCES scheduled_sessions (business_id, id),
  FOREIGN KEY (business_id, author_membership_id) REFERENCES memberships (business_id, id)
);
