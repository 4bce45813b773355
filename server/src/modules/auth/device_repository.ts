import { executeStatement, queryRows, type Database } from "../../db/query";
import type { Caller } from "../../http/route";
import type { Device } from "./auth_schemas";

export function selectSignedInDevices(
  database: Database,
  caller: Pick<Caller, "userId"> & Partial<Caller>,
  now: Date
): Promise<Device[]> {
  return queryRows(
    database,
    `SELECT id, name, last_active_at, id = $2 AS is_current FROM devices
     WHERE user_id = $1 AND session_id IS NOT NULL
       AND EXISTS (SELECT 1 FROM refresh_tokens WHERE device_id = devices.id AND expires_at > $3)
     ORDER BY is_current DESC, last_active_at DESC, id`,
    [caller.userId, caller.deviceId, now]
  );
}

/** A token addresses one phone, so any other device row that has it loses it. */
export async function updatePushToken(
  database: Database,
  deviceId: string,
  pushToken: string
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE devices SET push_token = CASE WHEN id = $1 THEN $2 END WHERE id = $1 OR push_token = $2",
    [deviceId, pushToken]
  );
}
