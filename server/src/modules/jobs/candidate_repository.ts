import type { CandidateProfileInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type { CandidateRecord } from "./jobs_schemas";

const PROFILE_COLUMNS = "is_open_to_work, summary, location, skills, experience, cv_media_id";

const OPEN_CANDIDATE_SELECT = `
  SELECT person.id, person.name, person.headline, person.avatar_media_id, profile.updated_at, ${PROFILE_COLUMNS}
  FROM candidate_profiles profile JOIN visible_users($1) person ON person.id = profile.user_id
  WHERE is_open_to_work`;

export function selectProfile(
  database: Database,
  userId: string
): Promise<CandidateProfileInput | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PROFILE_COLUMNS} FROM candidate_profiles WHERE user_id = $1`,
    [userId]
  );
}

export async function upsertProfile(
  transaction: Transaction,
  userId: string,
  profile: CandidateProfileInput,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO candidate_profiles (user_id, ${PROFILE_COLUMNS}, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id) DO UPDATE SET (${PROFILE_COLUMNS}, updated_at) = ($2, $3, $4, $5, $6, $7, $8)`,
    [
      userId,
      profile.isOpenToWork,
      profile.summary,
      profile.location,
      JSON.stringify(profile.skills),
      JSON.stringify(profile.experience),
      profile.cvMediaId,
      now
    ]
  );
}

export function selectOpenCandidate(
  database: Database,
  viewerId: string,
  userId: string
): Promise<CandidateRecord | null> {
  return queryOptionalRow(database, `${OPEN_CANDIDATE_SELECT} AND user_id = $2`, [
    viewerId,
    userId
  ]);
}

export function selectOpenCandidates(
  database: Database,
  viewerId: string,
  search: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<CandidateRecord[]> {
  return queryRows(
    database,
    `${OPEN_CANDIDATE_SELECT} AND user_id <> $1
       AND ($2::text IS NULL OR profile.search_text ILIKE $2)
       AND ($3::timestamptz IS NULL OR (profile.updated_at, user_id) < ($3, $4))
     ORDER BY profile.updated_at DESC, user_id DESC LIMIT $5`,
    [viewerId, search ? toContainsPattern(search) : null, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** Returns the ids of the saved CV and of every CV that an application uses. */
export async function selectUsedCvIds(transaction: Transaction, userId: string): Promise<string[]> {
  const rows = await queryRows<{ cvMediaId: string }>(
    transaction,
    `SELECT cv_media_id FROM candidate_profiles WHERE user_id = $1 AND cv_media_id IS NOT NULL
     UNION
     SELECT cv_media_id FROM applications WHERE applicant_id = $1 AND cv_media_id IS NOT NULL`,
    [userId]
  );
  return rows.map(row => row.cvMediaId);
}
