import { executeStatement, queryOptionalRow, queryRow, type Transaction } from "../../db/query";

export interface ConnectionRecord {
  id: string;
  fromUserId: string;
  status: "pending" | "accepted" | "declined";
  declinedAt: string | null;
}

const PAIR_CONDITION =
  "((from_user_id = $1 AND to_user_id = $2) OR (from_user_id = $2 AND to_user_id = $1))";

export function selectConnection(
  transaction: Transaction,
  userId: string,
  otherUserId: string
): Promise<ConnectionRecord | null> {
  return queryOptionalRow(
    transaction,
    `SELECT id, from_user_id, status, declined_at FROM connections WHERE ${PAIR_CONDITION}`,
    [userId, otherUserId]
  );
}

export async function selectSentRequestCount(
  transaction: Transaction,
  userId: string
): Promise<number> {
  const { requestCount } = await queryRow<{ requestCount: number }>(
    transaction,
    "SELECT count(*)::integer AS request_count FROM connections WHERE from_user_id = $1 AND status = 'pending'",
    [userId]
  );
  return requestCount;
}

/** Replaces a declined request of either user. */
export async function upsertRequest(
  transaction: Transaction,
  fromUserId: string,
  toUserId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO connections (from_user_id, to_user_id, status, created_at) VALUES ($1, $2, 'pending', $3)
     ON CONFLICT (least(from_user_id, to_user_id), greatest(from_user_id, to_user_id)) DO UPDATE
       SET from_user_id = $1, to_user_id = $2, status = 'pending', created_at = $3, declined_at = NULL`,
    [fromUserId, toUserId, now]
  );
}

export async function updateConnectionStatus(
  transaction: Transaction,
  connectionId: string,
  status: "accepted" | "declined",
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE connections SET status = $2, declined_at = CASE WHEN $2 = 'declined' THEN $3::timestamptz END
     WHERE id = $1`,
    [connectionId, status, now]
  );
}

/** A declined request stays, so that its sender cannot reset the delay before the next one. */
export async function deleteConnection(
  transaction: Transaction,
  userId: string,
  otherUserId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `DELETE FROM connections WHERE ${PAIR_CONDITION} AND status <> 'declined'`,
    [userId, otherUserId]
  );
}
