import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { ApiKeyRecord } from "./integration_schemas";

const KEY_COLUMNS = "id, business_id, user_id, name, key_suffix, permissions, last_used_at";

export function selectApiKeys(database: Database, businessId: string): Promise<ApiKeyRecord[]> {
  return queryRows(
    database,
    `SELECT ${KEY_COLUMNS} FROM api_keys WHERE business_id = $1 ORDER BY created_at, id`,
    [businessId]
  );
}

export function selectApiKeyByHash(
  database: Database,
  keyHash: string
): Promise<ApiKeyRecord | null> {
  return queryOptionalRow(database, `SELECT ${KEY_COLUMNS} FROM api_keys WHERE key_hash = $1`, [
    keyHash
  ]);
}

export async function insertApiKey(
  transaction: Transaction,
  key: Omit<ApiKeyRecord, "id" | "lastUsedAt"> & { keyHash: string },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO api_keys (business_id, user_id, name, key_hash, key_suffix, permissions, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [key.businessId, key.userId, key.name, key.keyHash, key.keySuffix, key.permissions, now]
  );
}

export async function updateLastUsedAt(
  database: Database,
  keyId: string,
  now: Date
): Promise<void> {
  await executeStatement(database, "UPDATE api_keys SET last_used_at = $2 WHERE id = $1", [
    keyId,
    now
  ]);
}

export async function deleteApiKey(
  database: Database,
  businessId: string,
  keyId: string
): Promise<void> {
  await executeStatement(database, "DELETE FROM api_keys WHERE business_id = $1 AND id = $2", [
    businessId,
    keyId
  ]);
}

export async function selectIsUserActive(database: Database, userId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    "SELECT 1 FROM users WHERE id = $1 AND suspended_at IS NULL AND deletion_requested_at IS NULL",
    [userId]
  );
  return row !== null;
}
