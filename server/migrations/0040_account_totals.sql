CREATE INDEX journal_entries_by_time ON journal_entries (business_id, occurred_at, id);

-- The entries that the totals do not include yet. A row commits with its entry, so the job that
-- folds them misses neither a late commit nor a back-dated entry.
CREATE TABLE unfolded_entries (
  business_id uuid NOT NULL,
  entry_id bigint NOT NULL,
  PRIMARY KEY (business_id, entry_id)
) WITH (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
INSERT INTO unfolded_entries SELECT business_id, id FROM journal_entries;

CREATE FUNCTION queue_journal_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unfolded_entries SELECT business_id, id FROM inserted_entries;
  RETURN NULL;
END $$;
CREATE TRIGGER queue_entries AFTER INSERT ON journal_entries
  REFERENCING NEW TABLE AS inserted_entries
  FOR EACH STATEMENT EXECUTE FUNCTION queue_journal_entries();

CREATE TABLE folded_account_totals (
  business_id uuid NOT NULL,
  -- In the business's time zone.
  day date NOT NULL,
  location_id uuid NOT NULL,
  account_key text NOT NULL,
  source_kind text NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (business_id, day, location_id, account_key, source_kind),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, account_key) REFERENCES accounts (business_id, key)
);

-- OFFSET 0 keeps each lookup an index scan, however stale the queue's statistics are.
CREATE VIEW unfolded_entry_details AS
  SELECT queued.business_id, queued.entry_id, entry.location_id, entry.source_kind, entry.source_id,
    (entry.occurred_at AT TIME ZONE business.time_zone)::date AS day
  FROM unfolded_entries queued
  JOIN businesses business ON business.id = queued.business_id,
  LATERAL (SELECT * FROM journal_entries
           WHERE business_id = queued.business_id AND id = queued.entry_id OFFSET 0) entry;

CREATE VIEW unfolded_account_totals AS
  SELECT entry.business_id, entry.entry_id, entry.day, entry.location_id, line.account_key,
    entry.source_kind, line.amount
  FROM unfolded_entry_details entry,
  LATERAL (SELECT * FROM journal_lines WHERE entry_id = entry.entry_id OFFSET 0) line;

-- Any sum over this view equals the same sum over the journal.
CREATE VIEW account_totals AS
  SELECT business_id, day, location_id, account_key, source_kind, amount FROM folded_account_totals
  UNION ALL
  SELECT business_id, day, location_id, account_key, source_kind, amount FROM unfolded_account_totals;

-- A new time zone moves entries between days, so all of them are folded again.
CREATE FUNCTION reset_account_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM folded_account_totals WHERE business_id = NEW.id;
  INSERT INTO unfolded_entries SELECT business_id, id FROM journal_entries WHERE business_id = NEW.id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER reset_account_totals AFTER UPDATE OF time_zone ON businesses
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION reset_account_totals();
