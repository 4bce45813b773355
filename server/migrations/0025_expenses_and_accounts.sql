-- Null for a built-in account that the business has not renamed.
ALTER TABLE accounts ADD COLUMN name text;

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  account_key text NOT NULL,
  category text NOT NULL,
  description text NOT NULL,
  date date NOT NULL,
  -- What was paid, including tax.
  amount numeric NOT NULL CHECK (amount > 0),
  -- The reclaimable part of the amount.
  tax numeric NOT NULL CHECK (tax >= 0 AND tax < amount),
  receipt_media_id uuid REFERENCES media,
  occurred_at timestamptz(3) NOT NULL,
  is_reversed boolean NOT NULL DEFAULT false,
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, account_key) REFERENCES accounts (business_id, key)
);
CREATE INDEX ON expenses (business_id, occurred_at, id);
CREATE INDEX ON expenses (business_id, category, occurred_at, id);
CREATE INDEX ON expenses USING gin (business_id, description gin_trgm_ops);

CREATE TABLE money_movements (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('transfer', 'contribution', 'drawing', 'taxPayment',
    'taxRefund', 'openingBalance', 'openingDebt')),
  account_key text NOT NULL,
  to_account_key text CHECK (to_account_key <> account_key),
  date date NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  fee numeric NOT NULL CHECK (fee >= 0 AND fee < amount),
  note text NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  is_reversed boolean NOT NULL DEFAULT false,
  CHECK ((kind = 'transfer') = (to_account_key IS NOT NULL)),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, account_key) REFERENCES accounts (business_id, key),
  FOREIGN KEY (business_id, to_account_key) REFERENCES accounts (business_id, key)
);

-- Only is_reversed may change.
CREATE TRIGGER refuse_change
  BEFORE UPDATE OF location_id, account_key, category, date, amount, tax, occurred_at OR DELETE
  ON expenses FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change
  BEFORE UPDATE OF location_id, kind, account_key, to_account_key, date, amount, fee, occurred_at OR DELETE
  ON money_movements FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
