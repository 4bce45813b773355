CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Times are whole minutes.
CREATE TABLE attendance_records (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  location_id uuid NOT NULL,
  -- The business's day at starts_at. All the record's hours belong to it.
  date date NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) CHECK (ends_at >= starts_at),
  break_minutes integer NOT NULL DEFAULT 0 CHECK (break_minutes >= 0),
  break_started_at timestamptz(3),
  status text NOT NULL CHECK (status IN ('open', 'closed', 'flagged', 'removed')),
  worked_minutes integer NOT NULL CHECK (worked_minutes >= 0) GENERATED ALWAYS AS (
    CASE WHEN status = 'closed'
      THEN (extract(epoch FROM ends_at - starts_at) / 60)::integer - break_minutes ELSE 0 END
  ) STORED,
  latitude double precision,
  longitude double precision,
  payroll_run_id uuid,
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  CONSTRAINT attendance_overlap
    EXCLUDE USING gist (membership_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('open', 'closed'))
);
CREATE INDEX ON attendance_records (business_id, date);
CREATE INDEX ON attendance_records (membership_id, date);
CREATE INDEX ON attendance_records (business_id) WHERE status IN ('open', 'flagged');
CREATE INDEX ON attendance_records (business_id, payroll_run_id, date);

-- The previous_ columns are null when the correction added the record.
CREATE TABLE attendance_corrections (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  business_id uuid NOT NULL,
  record_id uuid NOT NULL REFERENCES attendance_records,
  editor_membership_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('added', 'changed', 'removed')),
  reason text NOT NULL,
  previous_starts_at timestamptz(3),
  previous_ends_at timestamptz(3),
  previous_break_minutes integer,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, editor_membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON attendance_corrections (record_id);
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON attendance_corrections
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  location_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  is_paid boolean NOT NULL,
  daily_minutes integer NOT NULL CHECK (daily_minutes > 0),
  weekdays integer[] NOT NULL,
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'approved', 'rejected', 'cancelled')),
  decider_membership_id uuid,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, decider_membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  CONSTRAINT leave_overlap
    EXCLUDE USING gist (membership_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
    WHERE (status IN ('requested', 'approved'))
);
CREATE INDEX ON leave_requests (business_id, created_at, id);

-- One row for each paid day of approved leave, so that a request can span payroll runs.
CREATE TABLE paid_leave_days (
  business_id uuid NOT NULL REFERENCES businesses,
  leave_id uuid REFERENCES leave_requests,
  date date,
  payroll_run_id uuid,
  PRIMARY KEY (leave_id, date)
);
CREATE INDEX ON paid_leave_days (business_id, payroll_run_id, date);

CREATE TABLE rota_shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  location_id uuid NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  note text NOT NULL,
  is_published boolean NOT NULL DEFAULT false,
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  CONSTRAINT rota_shift_overlap
    EXCLUDE USING gist (membership_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX ON rota_shifts (location_id, starts_at);

CREATE VIEW payable_hours AS
  SELECT business_id, membership_id, location_id, 'worked' AS kind, date,
    worked_minutes AS minutes, payroll_run_id
  FROM attendance_records WHERE status = 'closed' AND worked_minutes > 0
  UNION ALL
  SELECT paid_day.business_id, membership_id, location_id, 'leave', date, daily_minutes, payroll_run_id
  FROM paid_leave_days paid_day JOIN leave_requests request ON request.id = paid_day.leave_id;
