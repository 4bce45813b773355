import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import { USER_DATA_RULES } from "./user_data_repository";

export async function selectDueUserIds(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    "SELECT id FROM users WHERE deletion_requested_at <= $1 AND purged_at IS NULL",
    [cutoff]
  );
  return rows.map(row => row.id);
}

/** Returns false if the deletion has been cancelled or carried out in the meantime. */
export async function lockDueUser(
  transaction: Transaction,
  userId: string,
  cutoff: Date
): Promise<boolean> {
  const lockedCount = await executeStatement(
    transaction,
    `SELECT 1 FROM users WHERE id = $1 AND deletion_requested_at <= $2 AND purged_at IS NULL
     FOR NO KEY UPDATE`,
    [userId, cutoff]
  );
  return lockedCount === 1;
}

/** The row stays, because business records refer to it. Its email address becomes free again. */
export async function anonymizeUser(
  transaction: Transaction,
  userId: string,
  purgedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE users SET email = id::text, name = 'Deleted user', headline = '', avatar_media_id = NULL,
       purged_at = $2
     WHERE id = $1`,
    [userId, purgedAt]
  );
}

export async function executePurgeStatements(
  transaction: Transaction,
  userId: string
): Promise<void> {
  for (const { purgeStatement } of USER_DATA_RULES) {
    if (purgeStatement) await executeStatement(transaction, purgeStatement, [userId]);
  }
}

export async function selectUserData(
  transaction: Transaction,
  userId: string
): Promise<Record<string, unknown>> {
  const data: Record<string, unknown> = {
    profile: await queryRow(
      transaction,
      "SELECT id, email, name, headline, created_at, deletion_requested_at FROM users WHERE id = $1",
      [userId]
    )
  };
  for (const rule of USER_DATA_RULES) {
    if (rule.export)
      data[rule.export.name] = await queryRows(transaction, rule.export.query, [userId]);
  }
  return data;
}
