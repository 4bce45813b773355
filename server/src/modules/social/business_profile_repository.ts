import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type { BusinessProfileRecord, BusinessSummaryRecord, NameKey } from "./social_schemas";

export type BusinessScope = "all" | "followed";

// $1 is the viewer's id.
const SUMMARY_COLUMNS = `id, name, industry, description, logo_media_id,
  EXISTS (SELECT 1 FROM follows WHERE user_id = $1 AND business_id = business.id) AS is_followed,
  EXISTS (
    SELECT 1 FROM memberships WHERE user_id = $1 AND business_id = business.id AND status = 'active'
  ) AS is_member`;

const SCOPE_CONDITIONS: Record<BusinessScope, string> = {
  all: "true",
  followed: "id IN (SELECT business_id FROM follows WHERE user_id = $1)"
};

export function selectBusinesses(
  database: Database,
  filter: { viewerId: string; scope: BusinessScope; search: string },
  afterKey: NameKey | null,
  rowLimit: number
): Promise<BusinessSummaryRecord[]> {
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} FROM businesses business
     WHERE closed_at IS NULL AND name ILIKE $2
       AND ${SCOPE_CONDITIONS[filter.scope]}
       AND ($3::text IS NULL OR (name, id) > ($3, $4::uuid))
     ORDER BY name, id
     LIMIT $5`,
    [filter.viewerId, toContainsPattern(filter.search), afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectBusinessProfile(
  database: Database,
  viewerId: string,
  businessId: string
): Promise<BusinessProfileRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SUMMARY_COLUMNS},
       (SELECT count(*)::integer FROM follows WHERE business_id = $2) AS follower_count,
       (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'address', address) ORDER BY created_at, id), '[]')
        FROM locations WHERE business_id = $2 AND NOT is_archived) AS locations
     FROM businesses business WHERE id = $2 AND closed_at IS NULL`,
    [viewerId, businessId]
  );
}

export async function insertFollow(
  database: Database,
  userId: string,
  businessId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    "INSERT INTO follows (user_id, business_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [userId, businessId, now]
  );
}

export async function deleteFollow(
  database: Database,
  userId: string,
  businessId: string
): Promise<void> {
  await executeStatement(database, "DELETE FROM follows WHERE user_id = $1 AND business_id = $2", [
    userId,
    businessId
  ]);
}
