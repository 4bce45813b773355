import type { Pool } from "pg";
import type { Transaction } from "./query";

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

const commitCallbacksByTransaction = new WeakMap<Transaction, (() => void)[]>();

async function runBetween<Result>(
  pool: Pool,
  beginStatement: string,
  operation: Operation<Result>
): Promise<Result> {
  const client = await pool.connect();
  const commitCallbacks: (() => void)[] = [];
  commitCallbacksByTransaction.set(client, commitCallbacks);
  let result: Result;
  try {
    await client.query(beginStatement);
    result = await operation(client);
    await client.query("COMMIT");
    client.release();
  } catch (error) {
    // A client that cannot roll back is destroyed instead of returned to the pool.
    await client.query("ROLLBACK").then(() => client.release(), client.release);
    throw error;
  }
  for (const callback of commitCallbacks) callback();
  return result;
}

/** Calls `callback` once `transaction` has committed, and never if it rolls back. */
export function runAfterCommit(transaction: Transaction, callback: () => void): void {
  const callbacks = commitCallbacksByTransaction.get(transaction);
  if (!callbacks) throw new Error("transaction was not opened by runInTransaction");
  callbacks.push(callback);
}

export function runInTransaction<Result>(
  pool: Pool,
  operation: Operation<Result>
): Promise<Result> {
  return runBetween(pool, "BEGIN", operation);
}

/** Runs several reads against one snapshot, so that their figures agree with each other. */
export function runInSnapshot<Result>(pool: Pool, operation: Operation<Result>): Promise<Result> {
  return runBetween(pool, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", operation);
}

/** Serialises the transactions that pass the same `key`, for rules that have no row to lock. */
export async function acquireTransactionLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [key]);
}
