CREATE TABLE projects (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  description text NOT NULL,
  -- The client. Null for internal work.
  contact_id uuid,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'completed')),
  budget numeric CHECK (budget >= 0),
  -- Both rates are for one hour, before tax.
  billing_rate numeric CHECK (billing_rate >= 0),
  cost_rate numeric CHECK (cost_rate >= 0),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id)
);
CREATE INDEX ON projects (business_id, created_at, id);
CREATE INDEX ON projects (contact_id);
CREATE INDEX ON projects USING gin (business_id, name gin_trgm_ops);

CREATE TABLE project_members (
  business_id uuid NOT NULL,
  project_id uuid,
  membership_id uuid,
  PRIMARY KEY (project_id, membership_id),
  FOREIGN KEY (business_id, project_id) REFERENCES projects (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  project_id uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  status text NOT NULL DEFAULT 'todo' CHECK (status IN ('todo', 'doing', 'done')),
  assignee_membership_id uuid,
  due_date date,
  -- Null once the reminder is sent.
  remind_at timestamptz(3),
  media_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, project_id) REFERENCES projects (business_id, id),
  FOREIGN KEY (business_id, assignee_membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON tasks (project_id, status);
CREATE INDEX ON tasks (assignee_membership_id, due_date);
-- Lists put the tasks without a due date last.
CREATE INDEX ON tasks (business_id, coalesce(due_date, '9999-12-31'), created_at, id);
CREATE INDEX ON tasks (project_id, coalesce(due_date, '9999-12-31'), created_at, id);
CREATE INDEX ON tasks (assignee_membership_id, coalesce(due_date, '9999-12-31'), created_at, id);
CREATE INDEX ON tasks USING gin (business_id, title gin_trgm_ops);
CREATE INDEX ON tasks (remind_at) WHERE remind_at IS NOT NULL;

CREATE TABLE task_comments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  task_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, task_id) REFERENCES tasks (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON task_comments (task_id);

CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  task_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  date date NOT NULL,
  hours numeric NOT NULL CHECK (hours > 0 AND hours <= 24),
  note text NOT NULL,
  is_billable boolean NOT NULL,
  -- The entry counts as billed unless this is null or the invoice is cancelled.
  invoice_id uuid,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, task_id) REFERENCES tasks (business_id, id),
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id),
  FOREIGN KEY (business_id, invoice_id) REFERENCES documents (business_id, id)
    ON DELETE SET NULL (invoice_id)
);
CREATE INDEX ON time_entries (task_id);
CREATE INDEX ON time_entries (business_id, created_at, id);
CREATE INDEX ON time_entries (membership_id, date);
CREATE INDEX ON time_entries (invoice_id) WHERE invoice_id IS NOT NULL;

ALTER TABLE expenses ADD UNIQUE (business_id, id);

-- An invoice, a supplier's bill or an expense that belongs to a project.
CREATE TABLE project_links (
  business_id uuid NOT NULL,
  project_id uuid NOT NULL,
  document_id uuid UNIQUE,
  expense_id uuid UNIQUE,
  CHECK (num_nonnulls(document_id, expense_id) = 1),
  FOREIGN KEY (business_id, project_id) REFERENCES projects (business_id, id),
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, expense_id) REFERENCES expenses (business_id, id)
);
CREATE INDEX ON project_links (project_id);

CREATE TABLE library_files (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  project_id uuid,
  title text NOT NULL,
  notes text NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  -- The title, the notes and the file's name.
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, project_id) REFERENCES projects (business_id, id)
);
CREATE INDEX ON library_files (business_id, created_at, id);
CREATE INDEX ON library_files (project_id, created_at, id);
CREATE INDEX ON library_files USING gin (business_id, search_text gin_trgm_ops);
CREATE INDEX ON library_files (media_id);
