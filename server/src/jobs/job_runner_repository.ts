import { executeStatement, type Database } from "../db/query";

export async function upsertRunnerHeartbeat(database: Database, runnerId: string): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO job_runners (id, last_seen_at) VALUES ($1, now())
     ON CONFLICT (id) DO UPDATE SET last_seen_at = now()`,
    [runnerId]
  );
}

/** Forgets the runners that have been silent for `timeoutSeconds`, and unlocks their jobs. */
export async function releaseSilentRunners(
  database: Database,
  timeoutSeconds: number
): Promise<void> {
  await executeStatement(
    database,
    `WITH silent AS (
       DELETE FROM job_runners WHERE last_seen_at < now() - make_interval(secs => $1) RETURNING id)
     SELECT graphile_worker.force_unlock_workers(ARRAY[id]) FROM silent`,
    [timeoutSeconds]
  );
}
