ALTER TABLE media ADD COLUMN has_poster boolean NOT NULL DEFAULT false;
