import { queryRows, type Database } from "../db/query";

export async function selectRevokedSessionIds(
  database: Database,
  sessionIds: string[]
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM unnest($1::uuid[]) AS session (id)
     WHERE NOT EXISTS (SELECT 1 FROM devices WHERE session_id = session.id)`,
    [sessionIds]
  );
  return rows.map(row => row.id);
}
