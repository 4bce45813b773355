CREATE TABLE vacancies (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  title text NOT NULL,
  description text NOT NULL,
  type text NOT NULL CHECK (type IN ('job', 'freelance')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  location text NOT NULL,
  is_remote boolean NOT NULL,
  min_pay numeric,
  max_pay numeric CHECK (max_pay >= min_pay),
  pay_period text NOT NULL CHECK (pay_period IN ('hour', 'day', 'month', 'year', 'project')),
  search_text text GENERATED ALWAYS AS (title || ' ' || location || ' ' || description) STORED,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id)
);

CREATE INDEX ON vacancies (created_at, id) WHERE status = 'open';
CREATE INDEX ON vacancies (business_id, status, created_at, id);
CREATE INDEX ON vacancies USING gin (search_text gin_trgm_ops) WHERE status = 'open';
CREATE INDEX ON vacancies USING gin (location gin_trgm_ops) WHERE status = 'open';

CREATE TABLE saved_vacancies (
  user_id uuid NOT NULL REFERENCES users,
  vacancy_id uuid NOT NULL REFERENCES vacancies,
  PRIMARY KEY (user_id, vacancy_id)
);

-- The foreign keys to media are deferred: a CV is validated and attached after its row is written.
CREATE TABLE candidate_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  is_open_to_work boolean NOT NULL,
  summary text NOT NULL,
  location text NOT NULL,
  skills jsonb NOT NULL,
  experience jsonb NOT NULL,
  cv_media_id uuid REFERENCES media DEFERRABLE INITIALLY DEFERRED,
  search_text text GENERATED ALWAYS AS (
    summary || ' ' || location || ' ' || skills::text || jsonb_path_query_array(experience, '$[*].title')::text
  ) STORED,
  updated_at timestamptz(3) NOT NULL
);

CREATE INDEX ON candidate_profiles (updated_at, user_id) WHERE is_open_to_work;
CREATE INDEX ON candidate_profiles USING gin (search_text gin_trgm_ops) WHERE is_open_to_work;
CREATE INDEX ON candidate_profiles (cv_media_id);

CREATE TABLE applications (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  vacancy_id uuid NOT NULL,
  applicant_id uuid NOT NULL REFERENCES users,
  cv_media_id uuid REFERENCES media DEFERRABLE INITIALLY DEFERRED,
  note text NOT NULL,
  stage text NOT NULL DEFAULT 'applied' CHECK (
    stage IN ('applied', 'shortlisted', 'interview', 'offered', 'rejected', 'hired', 'withdrawn')
  ),
  stage_changed_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, vacancy_id) REFERENCES vacancies (business_id, id),
  UNIQUE (applicant_id, vacancy_id),
  CHECK ((cv_media_id IS NULL) = (stage = 'withdrawn'))
);

CREATE INDEX ON applications (vacancy_id, stage);
CREATE INDEX ON applications (business_id, created_at, id);
CREATE INDEX ON applications (applicant_id, created_at, id);
CREATE INDEX ON applications (cv_media_id);

CREATE TABLE application_notes (
  id uuid PRIMARY KEY,
  application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
  membership_id uuid NOT NULL REFERENCES memberships,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON application_notes (application_id);
