CREATE TABLE content_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_user_id uuid NOT NULL REFERENCES users,
  subject_kind text NOT NULL,
  subject_id uuid NOT NULL,
  author_user_id uuid NOT NULL REFERENCES users,
  -- The subject as it was reported, so that an edit or deletion does not erase the text.
  subject_text text NOT NULL,
  subject_media_ids uuid[] NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  resolution text CHECK (resolution IN ('dismissed', 'removed', 'suspended')),
  resolved_at timestamptz(3),
  CHECK ((resolution IS NULL) = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX ON content_reports (subject_id, subject_kind, reporter_user_id) WHERE resolution IS NULL;
CREATE INDEX ON content_reports (reporter_user_id);
CREATE INDEX ON content_reports (author_user_id);
