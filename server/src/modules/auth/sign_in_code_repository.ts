import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
  type Transaction
} from "../../db/query";

type SignInEventKind = "codeRequested" | "codeRejected";

export interface SignInCodeRecord {
  codeHash: string;
  failureCount: number;
}

export async function upsertSignInCode(
  database: Database,
  email: string,
  codeHash: string,
  expiresAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, failure_count = 0`,
    [email, codeHash, expiresAt]
  );
}

export function selectUnexpiredSignInCode(
  transaction: Transaction,
  email: string,
  now: Date
): Promise<SignInCodeRecord | null> {
  return queryOptionalRow(
    transaction,
    "SELECT code_hash, failure_count FROM sign_in_codes WHERE email = $1 AND expires_at > $2",
    [email, now]
  );
}

export async function incrementCodeFailureCount(
  transaction: Transaction,
  email: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = $1",
    [email]
  );
}

export async function deleteSignInCode(transaction: Transaction, email: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM sign_in_codes WHERE email = $1", [email]);
}

export async function insertSignInEvent(
  transaction: Transaction,
  email: string,
  kind: SignInEventKind,
  occurredAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO sign_in_events (email, kind, occurred_at) VALUES ($1, $2, $3)",
    [email, kind, occurredAt]
  );
}

export async function countSignInEvents(
  transaction: Transaction,
  email: string,
  kind: SignInEventKind,
  since: Date
): Promise<number> {
  const { eventCount } = await queryRow<{ eventCount: number }>(
    transaction,
    `SELECT count(*)::integer AS event_count FROM sign_in_events
     WHERE email = $1 AND kind = $2 AND occurred_at > $3`,
    [email, kind, since]
  );
  return eventCount;
}

export async function deleteSignInRecordsBefore(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM sign_in_events WHERE occurred_at < $1", [cutoff]);
  await executeStatement(database, "DELETE FROM sign_in_codes WHERE expires_at < $1", [cutoff]);
}
