CREATE TABLE leads (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  contact_id uuid NOT NULL,
  title text NOT NULL,
  source text NOT NULL CHECK (source IN ('enquiry', 'manual', 'campaign')),
  stage text NOT NULL DEFAULT 'new' CHECK (stage IN ('new', 'contacted', 'qualified', 'won', 'lost')),
  value numeric NOT NULL CHECK (value >= 0),
  lost_reason text NOT NULL DEFAULT '',
  quotation_id uuid,
  created_at timestamptz(3) NOT NULL,
  -- The time of the latest change or activity, which orders a stage's column.
  updated_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, quotation_id) REFERENCES documents (business_id, id) ON DELETE SET NULL (quotation_id),
  CHECK ((stage IN ('won', 'lost')) = (closed_at IS NOT NULL))
);
CREATE INDEX ON leads (business_id, stage, updated_at, id);
CREATE INDEX ON leads (business_id, updated_at, id);
CREATE INDEX ON leads USING gin (business_id, title gin_trgm_ops);
CREATE INDEX ON leads (contact_id, created_at, id);
CREATE INDEX ON leads (quotation_id) WHERE quotation_id IS NOT NULL;

CREATE TABLE contact_activities (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  contact_id uuid NOT NULL,
  lead_id uuid,
  -- Members write the first four kinds, and the server the others.
  kind text NOT NULL CHECK (kind IN ('note', 'call', 'meeting', 'followUp', 'enquiry', 'campaignReply', 'stageChange')),
  -- For a stage change, the new stage.
  text text NOT NULL,
  -- The member who wrote it. Null for what the contact did.
  user_id uuid REFERENCES users,
  due_at timestamptz(3),
  reminded_at timestamptz(3),
  completed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, lead_id) REFERENCES leads (business_id, id) ON DELETE CASCADE,
  CHECK ((kind = 'followUp') = (due_at IS NOT NULL))
);
CREATE INDEX ON contact_activities (contact_id, created_at, id);
CREATE INDEX ON contact_activities (lead_id, created_at, id);
CREATE INDEX ON contact_activities (lead_id, due_at) WHERE due_at IS NOT NULL AND completed_at IS NULL;
CREATE INDEX ON contact_activities (user_id);
CREATE INDEX ON contact_activities (business_id, due_at, id) WHERE due_at IS NOT NULL AND completed_at IS NULL;
CREATE INDEX ON contact_activities (due_at) WHERE due_at IS NOT NULL AND completed_at IS NULL AND reminded_at IS NULL;
