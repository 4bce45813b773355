-- One row for each running process's graphile-worker pool, whose id is a job's `locked_by`.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  last_seen_at timestamptz NOT NULL
);
