import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import type { Caller } from "../../http/route";
import type { Device } from "./auth_schemas";
import { selectSignedInDevices, updatePushToken } from "./device_repository";
import { revokeSession } from "./session_service";

export function listDevices(context: ServerContext, caller: Caller): Promise<Device[]> {
  return selectSignedInDevices(context.pool, caller, context.clock.getNow());
}

export async function revokeDevice(
  context: ServerContext,
  caller: Caller,
  deviceId: string
): Promise<void> {
  const devices = await listDevices(context, caller);
  requireRecord(
    devices.find(device => device.id === deviceId),
    `signed-in deviceId ${deviceId}`
  );
  await runInTransaction(context.pool, transaction => revokeSession(transaction, deviceId));
}

export async function revokeAllDevices(
  transaction: Transaction,
  user: Pick<Caller, "userId">,
  now: Date
): Promise<void> {
  for (const device of await selectSignedInDevices(transaction, user, now)) {
    await revokeSession(transaction, device.id);
  }
}

export function registerPushToken(
  context: ServerContext,
  caller: Caller,
  pushToken: string
): Promise<void> {
  return updatePushToken(context.pool, caller.deviceId, pushToken);
}
