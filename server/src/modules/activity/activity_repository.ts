import type { ActivityKind } from "@tradehall/shared";
import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { ActivityEntry, NewActivity } from "./activity_schemas";

export async function insertActivityEntry(
  transaction: Transaction,
  businessId: string,
  userId: string,
  activity: NewActivity
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO activity_entries (business_id, user_id, location_id, kind, subject_id, parameters, occurred_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      businessId,
      userId,
      activity.locationId,
      activity.kind,
      activity.subjectId,
      activity.parameters,
      activity.occurredAt
    ]
  );
}

export function selectActivityEntries(
  database: Database,
  filter: { businessId: string; locationIds: string[]; kinds: ActivityKind[] },
  afterId: string | null,
  rowLimit: number
): Promise<ActivityEntry[]> {
  return queryRows(
    database,
    `SELECT entry.id::text AS id, entry.kind, entry.parameters, entry.occurred_at,
       actor.name AS actor_name, subject.name AS subject_user_name, location.name AS location_name
     FROM activity_entries entry
     JOIN users actor ON actor.id = entry.user_id
     LEFT JOIN users subject ON subject.id = entry.subject_id
     LEFT JOIN locations location ON location.id = entry.location_id
     WHERE entry.business_id = $1 AND (entry.location_id IS NULL OR entry.location_id = ANY($2))
       AND entry.kind = ANY($3) AND ($4::bigint IS NULL OR entry.id < $4)
     ORDER BY entry.id DESC
     LIMIT $5`,
    [filter.businessId, filter.locationIds, filter.kinds, afterId, rowLimit]
  );
}
