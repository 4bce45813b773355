CREATE TABLE document_links (
  document_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  membership_id uuid NOT NULL,
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);

CREATE TABLE sending_events (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  document_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('email', 'reminder', 'acceptance')),
  -- The next four are null on an acceptance, which the customer makes.
  membership_id uuid,
  recipient text,
  message text,
  mail_status text CHECK (mail_status IN ('queued', 'sent', 'failed')),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  CHECK (num_nulls(membership_id, recipient, message, mail_status) = CASE kind WHEN 'acceptance' THEN 4 ELSE 0 END)
);
CREATE INDEX ON sending_events (document_id, created_at);
CREATE INDEX ON sending_events (business_id, created_at);
