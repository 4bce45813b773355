-- On a sales or purchase order: what has not been delivered or received is no longer expected.
ALTER TABLE documents ADD COLUMN is_closed boolean NOT NULL DEFAULT false;
