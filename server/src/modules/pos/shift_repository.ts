import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  type Database,
  type Transaction
} from "../../db/query";
import type { Caller } from "../../http/route";
import type { Shift } from "./shift_schemas";

const SHIFT_SELECT = "SELECT id, location_id, user_id, state, open_float, opened_at FROM shifts";

const SELECT_SHIFT = prepareStatement(`${SHIFT_SELECT} WHERE business_id = $1 AND id = $2`);

export function selectShift(
  database: Database,
  businessId: string,
  shiftId: string
): Promise<Shift | null> {
  return queryOptionalRow(database, SELECT_SHIFT, [businessId, shiftId]);
}

export function selectOpenShift(
  database: Database,
  businessId: string,
  deviceId: string
): Promise<Shift | null> {
  return queryOptionalRow(
    database,
    `${SHIFT_SELECT} WHERE business_id = $1 AND device_id = $2 AND state = 'open'`,
    [businessId, deviceId]
  );
}

export interface NewShift {
  id: string;
  locationId: string;
  openFloat: string;
  openedAt: Date;
  closedAt: Date | null;
}

/** Inserts nothing if the id is taken or the location belongs to another business. */
export async function insertShift(
  transaction: Transaction,
  businessId: string,
  caller: Caller,
  shift: NewShift
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO shifts (business_id, location_id, id, user_id, device_id, open_float, opened_at, closed_at, state)
     SELECT business_id, id, $3, $4, $5, $6, $7, $8, $9 FROM locations WHERE business_id = $1 AND id = $2
     ON CONFLICT (id) DO NOTHING`,
    [
      businessId,
      shift.locationId,
      shift.id,
      caller.userId,
      caller.deviceId,
      shift.openFloat,
      shift.openedAt,
      shift.closedAt,
      shift.closedAt ? "closed" : "open"
    ]
  );
}

export async function closeShiftWithoutCount(
  transaction: Transaction,
  shiftId: string,
  closedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE shifts SET state = 'closed', closed_at = $2 WHERE id = $1 AND state = 'open'",
    [shiftId, closedAt]
  );
}
