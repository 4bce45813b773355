ALTER TABLE media
  ADD COLUMN file_name text NOT NULL DEFAULT '',
  ADD COLUMN duration_ms integer;

CREATE INDEX ON media (created_at) WHERE attached_id IS NULL;
