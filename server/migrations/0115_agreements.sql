CREATE TABLE agreements (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  project_id uuid,
  title text NOT NULL,
  message text NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  -- SHA-256, in hexadecimal.
  file_hash text NOT NULL,
  recipient_name text NOT NULL,
  recipient_email text NOT NULL,
  is_cancelled boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (id, file_hash),
  FOREIGN KEY (business_id, project_id) REFERENCES projects (business_id, id) ON DELETE SET NULL (project_id)
);
CREATE INDEX ON agreements (business_id, created_at, id);
CREATE INDEX ON agreements (project_id);
CREATE INDEX ON agreements (media_id);

CREATE TABLE agreement_signatures (
  agreement_id uuid,
  side text CHECK (side IN ('business', 'recipient')),
  signer_name text NOT NULL,
  signer_email text NOT NULL,
  file_hash text NOT NULL,
  signed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (agreement_id, side),
  -- This key keeps a signed agreement's file from changing.
  FOREIGN KEY (agreement_id, file_hash) REFERENCES agreements (id, file_hash)
);
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON agreement_signatures
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();

CREATE TABLE agreement_emails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  agreement_id uuid NOT NULL REFERENCES agreements,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON agreement_emails (agreement_id, id);
CREATE INDEX ON agreement_emails (business_id, created_at);
