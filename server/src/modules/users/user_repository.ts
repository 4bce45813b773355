import type { ProfileInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import type { UserRecord, UserSummaryRecord } from "./user_schemas";

export async function upsertUser(
  transaction: Transaction,
  email: string,
  createdAt: Date
): Promise<string> {
  const user = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, createdAt]
  );
  return user.id;
}

export function selectUser(database: Database, userId: string): Promise<UserRecord> {
  return queryRow(
    database,
    "SELECT id, email, name, headline, avatar_media_id, created_at, deletion_requested_at FROM users WHERE id = $1",
    [userId]
  );
}

export async function updateUserProfile(
  transaction: Transaction,
  userId: string,
  profile: ProfileInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE users SET name = $2, headline = $3, avatar_media_id = $4 WHERE id = $1",
    [userId, profile.name, profile.headline, profile.avatarMediaId]
  );
}

const LISTED_USER_SELECT = "SELECT id, name, headline, avatar_media_id FROM visible_users($1)";

export function selectListedUser(
  database: Database,
  viewerId: string,
  userId: string
): Promise<UserSummaryRecord | null> {
  return queryOptionalRow(database, `${LISTED_USER_SELECT} WHERE id = $2`, [viewerId, userId]);
}

export function selectMatchingUsers(
  database: Database,
  viewerId: string,
  search: string,
  afterKey: [name: string, id: string] | null,
  rowLimit: number
): Promise<UserSummaryRecord[]> {
  return queryRows(
    database,
    `${LISTED_USER_SELECT} WHERE (name ILIKE $2 OR email = lower($3))
       AND ($4::text IS NULL OR (name, id) > ($4, $5::uuid))
     ORDER BY name, id
     LIMIT $6`,
    [viewerId, toContainsPattern(search), search, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** A repeated request keeps the first time, so that it cannot delay the purge. */
export async function updateDeletionRequestedAt(
  database: Database,
  userId: string,
  requestedAt: Date | null
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE users
     SET deletion_requested_at = CASE WHEN $2::timestamptz IS NOT NULL THEN coalesce(deletion_requested_at, $2) END
     WHERE id = $1 AND purged_at IS NULL`,
    [userId, requestedAt]
  );
}

/** Returns whether the user exists. */
export async function updateSuspendedAt(
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "UPDATE users SET suspended_at = $2 WHERE id = $1",
    [userId, suspendedAt]
  );
  return rowCount > 0;
}

export function lockSuspension(
  transaction: Transaction,
  userId: string
): Promise<{ isSuspended: boolean }> {
  return queryRow(
    transaction,
    "SELECT suspended_at IS NOT NULL AS is_suspended FROM users WHERE id = $1 FOR NO KEY UPDATE",
    [userId]
  );
}
