import { toAmountString } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { clampDeviceTime } from "../../http/device_time";
import type { Caller } from "../../http/route";
import { assertLocationAccess, assertPermission } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import {
  closeShiftWithoutCount,
  insertShift,
  selectOpenShift,
  selectShiftForShare
} from "./shift_repository";
import type { Shift, ShiftInput } from "./shift_schemas";

/** A device has at most one open shift, so the earlier of two closes when the later opens. */
async function createShift(
  transaction: Transaction,
  business: Business,
  caller: Caller,
  input: ShiftInput,
  now: Date
): Promise<Shift | null> {
  await acquireTransactionLock(transaction, `shift:${caller.deviceId}`);
  const concurrentlyCreatedShift = await selectShiftForShare(transaction, business.id, input.id);
  if (concurrentlyCreatedShift) return concurrentlyCreatedShift;

  const openedAt = clampDeviceTime(input.openedAt, now);
  const otherShift = await selectOpenShift(transaction, business.id, caller.deviceId);
  const closedAt =
    otherShift && new Date(otherShift.openedAt) > openedAt ? new Date(otherShift.openedAt) : null;
  if (otherShift && !closedAt) await closeShiftWithoutCount(transaction, otherShift.id, openedAt);

  const openFloat = toAmountString(input.openFloat, business.currency);
  await insertShift(transaction, business.id, caller, { ...input, openFloat, openedAt, closedAt });
  return selectShiftForShare(transaction, business.id, input.id);
}

/** A shift opened offline first reaches the server with one of its sales. */
export async function findOrCreateShift(
  transaction: Transaction,
  business: Business,
  caller: Caller,
  input: ShiftInput,
  now: Date
): Promise<Shift> {
  const shift =
    (await selectShiftForShare(transaction, business.id, input.id)) ??
    (await createShift(transaction, business, caller, input, now));
  if (shift?.userId !== caller.userId || shift.locationId !== input.locationId) {
    throw new ApiError(
      "ID_CONFLICT",
      `shiftId ${input.id} is not a shift of userId ${caller.userId} at locationId ${input.locationId}`
    );
  }
  return shift;
}

export function openShift(
  context: ServerContext,
  member: Member,
  caller: Caller,
  input: ShiftInput
): Promise<Shift> {
  return runInTransaction(context.pool, transaction =>
    findOrCreateShift(transaction, member.business, caller, input, context.clock.getNow())
  );
}

export function assertShiftAccess(member: Member, shift: Shift): void {
  assertLocationAccess(member, shift.locationId);
  if (shift.userId !== member.userId) assertPermission(member, "pos.manage");
}

export function assertShiftOpen(shift: Shift): void {
  if (shift.state === "closed") throw new ApiError("SHIFT_CLOSED", `shiftId ${shift.id} is closed`);
}
