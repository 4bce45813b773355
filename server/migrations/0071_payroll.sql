CREATE TABLE pay_rates (
  business_id uuid NOT NULL,
  membership_id uuid,
  effective_date date,
  rate numeric NOT NULL CHECK (rate >= 0),
  PRIMARY KEY (membership_id, effective_date),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON pay_rates (business_id);

CREATE TABLE payroll_runs (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  status text NOT NULL CHECK (status IN ('draft', 'final', 'paid')),
  paid_date date CHECK ((paid_date IS NOT NULL) = (status = 'paid')),
  account_key text,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, account_key) REFERENCES accounts (business_id, key),
  CONSTRAINT payroll_period_overlap
    EXCLUDE USING gist (business_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
    WHERE (status <> 'draft')
);

-- A final run's pay. The rows of one member and rate add up to one payroll line.
CREATE TABLE payroll_items (
  business_id uuid NOT NULL,
  run_id uuid,
  membership_id uuid,
  rate numeric,
  location_id uuid,
  kind text CHECK (kind IN ('worked', 'leave')),
  minutes integer NOT NULL,
  -- The part of minutes that is dated before the run's period.
  carried_minutes integer NOT NULL,
  amount numeric NOT NULL CHECK (amount >= 0),
  PRIMARY KEY (run_id, membership_id, rate, location_id, kind),
  FOREIGN KEY (business_id, run_id) REFERENCES payroll_runs (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE INDEX ON payroll_items (membership_id);

-- A run's wages at one location: the source of its journal entries.
CREATE TABLE wage_postings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  run_id uuid NOT NULL,
  location_id uuid NOT NULL,
  amount numeric NOT NULL,
  UNIQUE (run_id, location_id),
  FOREIGN KEY (business_id, run_id) REFERENCES payroll_runs (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);

ALTER TABLE attendance_records
  ADD FOREIGN KEY (business_id, payroll_run_id) REFERENCES payroll_runs (business_id, id);
ALTER TABLE paid_leave_days
  ADD FOREIGN KEY (business_id, payroll_run_id) REFERENCES payroll_runs (business_id, id);

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON payroll_items
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON wage_postings
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON paid_leave_days
  FOR EACH ROW WHEN (OLD.payroll_run_id IS NOT NULL) EXECUTE FUNCTION refuse_row_change();
-- An account purge may still clear a locked record's position.
CREATE TRIGGER refuse_change
  BEFORE UPDATE OF membership_id, location_id, date, starts_at, ends_at, break_minutes, status,
    payroll_run_id OR DELETE ON attendance_records
  FOR EACH ROW WHEN (OLD.payroll_run_id IS NOT NULL) EXECUTE FUNCTION refuse_row_change();
