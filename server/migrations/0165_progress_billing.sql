-- The terms on which a project is billed as it progresses.
CREATE TABLE billing_schedules (
  project_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  location_id uuid NOT NULL,
  retention_pct numeric NOT NULL CHECK (retention_pct BETWEEN 0 AND 100),
  tax_rate numeric NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, project_id),
  FOREIGN KEY (business_id, project_id) REFERENCES projects (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);
CREATE INDEX ON billing_schedules (business_id, created_at, project_id);

CREATE TABLE billing_stages (
  business_id uuid NOT NULL,
  project_id uuid NOT NULL,
  id uuid NOT NULL,
  line_number smallint NOT NULL,
  name text NOT NULL,
  -- Before tax.
  price numeric NOT NULL CHECK (price > 0),
  PRIMARY KEY (project_id, id),
  FOREIGN KEY (business_id, project_id) REFERENCES billing_schedules (business_id, project_id)
);

CREATE TABLE progress_invoices (
  document_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  project_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('progress', 'release')),
  UNIQUE (project_id, document_id),
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, project_id) REFERENCES billing_schedules (business_id, project_id)
);

-- What an invoice bills of a stage. It counts unless the invoice is cancelled.
CREATE TABLE stage_charges (
  project_id uuid NOT NULL,
  stage_id uuid NOT NULL,
  document_id uuid NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  PRIMARY KEY (project_id, stage_id, document_id),
  FOREIGN KEY (project_id, stage_id) REFERENCES billing_stages ON DELETE CASCADE,
  FOREIGN KEY (project_id, document_id) REFERENCES progress_invoices (project_id, document_id)
);

ALTER TABLE document_lines
  ADD FOREIGN KEY (business_id, retention_project_id) REFERENCES projects (business_id, id);
CREATE INDEX ON document_lines (retention_project_id) WHERE retention_project_id IS NOT NULL;
