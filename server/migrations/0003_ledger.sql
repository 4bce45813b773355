CREATE FUNCTION refuse_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on append-only table %', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TABLE accounts (
  business_id uuid NOT NULL REFERENCES businesses,
  key text NOT NULL,
  type text NOT NULL
    CHECK (type IN ('cash', 'bank', 'card', 'asset', 'liability', 'equity', 'income', 'expense')),
  location_id uuid,
  PRIMARY KEY (business_id, key),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);

CREATE TABLE journal_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  source_kind text NOT NULL,
  source_id uuid NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  PRIMARY KEY (business_id, id),
  -- One event posts one entry.
  UNIQUE (business_id, source_kind, source_id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);

CREATE TABLE journal_lines (
  business_id uuid NOT NULL,
  entry_id bigint NOT NULL,
  line_number smallint NOT NULL,
  account_key text NOT NULL,
  -- Debits are positive and credits negative.
  amount numeric NOT NULL CHECK (amount <> 0),
  PRIMARY KEY (entry_id, line_number),
  FOREIGN KEY (business_id, entry_id) REFERENCES journal_entries (business_id, id),
  FOREIGN KEY (business_id, account_key) REFERENCES accounts (business_id, key)
);
CREATE INDEX ON journal_lines (business_id, account_key, entry_id);

-- Lines are append-only, so an entry balances if each statement that adds to it balances.
CREATE FUNCTION assert_journal_lines_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE unbalanced record;
BEGIN
  SELECT entry_id, sum(amount) AS difference INTO unbalanced
  FROM inserted_lines GROUP BY entry_id HAVING sum(amount) <> 0 LIMIT 1;
  IF FOUND THEN
    RAISE EXCEPTION 'journal entry % is unbalanced by %', unbalanced.entry_id, unbalanced.difference
      USING ERRCODE = 'check_violation';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER assert_balance AFTER INSERT ON journal_lines
  REFERENCING NEW TABLE AS inserted_lines
  FOR EACH STATEMENT EXECUTE FUNCTION assert_journal_lines_balance();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON journal_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON journal_lines
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
