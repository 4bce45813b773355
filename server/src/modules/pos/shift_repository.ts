import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  type Database,
  type Transaction
} from "../../db/query";
import type { Caller } from "../../http/route";
import type { Member } from "../businesses/business_schemas";
import type { CashMovementInput, Shift } from "./shift_schemas";

const SHIFT_SELECT =
  "SELECT id, location_id, user_id, state, open_float, opened_at, closed_at, counted_cash FROM shifts";

const SELECT_SHIFT = prepareStatement(
  `${SHIFT_SELECT} WHERE business_id = $1 AND id = $2 FOR SHARE`
);

/** The lock makes a concurrent close wait, so that its count includes this transaction's cash. */
export function selectShiftForShare(
  transaction: Transaction,
  businessId: string,
  shiftId: string
): Promise<Shift | null> {
  return queryOptionalRow(transaction, SELECT_SHIFT, [businessId, shiftId]);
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

export function selectShiftForUpdate(
  transaction: Transaction,
  businessId: string,
  shiftId: string
): Promise<Shift | null> {
  return queryOptionalRow(
    transaction,
    `${SHIFT_SELECT} WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE`,
    [businessId, shiftId]
  );
}

export async function updateShiftCount(
  transaction: Transaction,
  shiftId: string,
  countedCash: string,
  closedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE shifts SET state = 'closed', counted_cash = $2, closed_at = coalesce(closed_at, $3) WHERE id = $1",
    [shiftId, countedCash, closedAt]
  );
}

/** Returns false if `movement.id` is taken. */
export async function insertCashMovement(
  transaction: Transaction,
  member: Member,
  shiftId: string,
  movement: CashMovementInput,
  createdAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO cash_movements (business_id, user_id, shift_id, id, amount, counterpart, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING`,
    [
      member.business.id,
      member.userId,
      shiftId,
      movement.id,
      movement.amount,
      movement.counterpart,
      movement.note,
      createdAt
    ]
  );
  return insertedCount === 1;
}
