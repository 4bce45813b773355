CREATE TABLE forms (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  title text NOT NULL,
  description text NOT NULL,
  version integer NOT NULL,
  is_open boolean NOT NULL,
  creates_lead boolean NOT NULL,
  link_token text UNIQUE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id)
);

-- A change to the questions adds a version, so each response keeps the questions that it answered.
CREATE TABLE form_versions (
  form_id uuid REFERENCES forms ON DELETE CASCADE,
  version integer,
  fields jsonb NOT NULL,
  PRIMARY KEY (form_id, version)
);

CREATE TABLE form_responses (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  form_id uuid NOT NULL,
  version integer NOT NULL,
  answers jsonb NOT NULL,
  -- Null for a visitor.
  membership_id uuid,
  lead_id uuid REFERENCES leads ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, form_id) REFERENCES forms (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (form_id, version) REFERENCES form_versions ON DELETE CASCADE,
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON form_responses (form_id, created_at, id);
CREATE INDEX ON form_responses (lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON contacts (business_id, email);
