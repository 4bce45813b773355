import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { UserSummaryRecord } from "../users/user_schemas";
import type { NameKey } from "./social_schemas";

/** Does nothing for an unknown user, so that the answer does not reveal who has an account. */
export async function insertBlock(
  transaction: Transaction,
  userId: string,
  blockedUserId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO blocks (blocker_user_id, blocked_user_id, created_at)
     SELECT $1, id, $3 FROM users WHERE id = $2 AND name <> ''
     ON CONFLICT DO NOTHING`,
    [userId, blockedUserId, now]
  );
}

export async function deleteBlock(
  database: Database,
  userId: string,
  blockedUserId: string
): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM blocks WHERE blocker_user_id = $1 AND blocked_user_id = $2",
    [userId, blockedUserId]
  );
}

export function selectBlockedUsers(
  database: Database,
  userId: string,
  afterKey: NameKey | null,
  rowLimit: number
): Promise<UserSummaryRecord[]> {
  return queryRows(
    database,
    `SELECT id, name, '' AS headline, NULL AS avatar_media_id
     FROM blocks JOIN users ON users.id = blocked_user_id
     WHERE blocker_user_id = $1 AND ($2::text IS NULL OR (name, id) > ($2, $3::uuid))
     ORDER BY name, id
     LIMIT $4`,
    [userId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}
