import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  type Database,
  type Transaction
} from "../../db/query";
import type { Caller } from "../../http/route";
import type { DeviceInput } from "./auth_schemas";

export interface RefreshTokenRecord {
  tokenHash: string;
  deviceId: string;
  parentTokenHash: string | null;
  expiresAt: Date;
}

export interface DeviceSession {
  deviceId: string;
  sessionId: string;
  currentTokenHash: string | null;
  parentTokenHash: string | null;
}

export function upsertDeviceSession(
  transaction: Transaction,
  userId: string,
  device: DeviceInput,
  now: Date
): Promise<{ deviceId: string; sessionId: string; serialNumber: number }> {
  return queryRow(
    transaction,
    `INSERT INTO devices (user_id, installation_id, name, session_id, last_active_at)
     VALUES ($1, $2, $3, gen_random_uuid(), $4)
     ON CONFLICT (user_id, installation_id) DO UPDATE
       SET name = $3, session_id = excluded.session_id, current_token_hash = NULL, last_active_at = $4
     RETURNING id AS device_id, session_id, serial_number`,
    [userId, device.installationId, device.deviceName, now]
  );
}

const SELECT_CALLER = prepareStatement(
  "SELECT id AS device_id, user_id FROM devices WHERE session_id = $1"
);

export function selectCaller(database: Database, sessionId: string): Promise<Caller | null> {
  return queryOptionalRow(database, SELECT_CALLER, [sessionId]);
}

export function lockSessionByRefreshToken(
  transaction: Transaction,
  tokenHash: string,
  now: Date
): Promise<DeviceSession | null> {
  return queryOptionalRow(
    transaction,
    `SELECT device.id AS device_id, device.session_id, device.current_token_hash, token.parent_token_hash
     FROM refresh_tokens token
     JOIN devices device ON device.id = token.device_id
     WHERE token.token_hash = $1 AND token.expires_at > $2 AND device.session_id IS NOT NULL
     FOR NO KEY UPDATE OF device`,
    [tokenHash, now]
  );
}

export async function updateCurrentToken(
  transaction: Transaction,
  deviceId: string,
  tokenHash: string,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE devices SET current_token_hash = $2, last_active_at = $3 WHERE id = $1",
    [deviceId, tokenHash, now]
  );
}

export async function clearDeviceSession(
  transaction: Transaction,
  deviceId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE devices SET session_id = NULL, current_token_hash = NULL, push_token = NULL WHERE id = $1",
    [deviceId]
  );
}

export async function insertRefreshToken(
  transaction: Transaction,
  token: RefreshTokenRecord
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO refresh_tokens (token_hash, device_id, parent_token_hash, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [token.tokenHash, token.deviceId, token.parentTokenHash, token.expiresAt]
  );
}

export async function deleteDeviceRefreshTokens(
  transaction: Transaction,
  deviceId: string
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM refresh_tokens WHERE device_id = $1", [
    deviceId
  ]);
}

export async function deleteRefreshTokensBefore(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM refresh_tokens WHERE expires_at < $1", [cutoff]);
}
