import type { ClockInInput } from "@tradehall/shared";
import { differenceInMinutes, startOfMinute } from "date-fns";
import type { ServerContext } from "../../context";
import { assertModuleActive } from "../businesses/access_service";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import {
  insertOpenRecord,
  selectOpenRecord,
  selectRecord,
  updateRecordState
} from "./attendance_repository";
import { runWithHoursLock } from "./hours_service";
import type { AttendanceRow, TimeClock } from "./hr_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { addAvatarUrl } from "../users/user_service";

export async function getTimeClock(context: ServerContext, member: Member): Promise<TimeClock> {
  assertModuleActive(member, "hr");
  const now = context.clock.getNow();
  const record = await selectOpenRecord(context.pool, member, now, member.membershipId);
  return { record: record && addAvatarUrl(context, record) };
}

/** Stores the flag of an overdue record, so that it no longer overlaps later ones. */
export async function flagOverdueRecord(
  transaction: Transaction,
  member: Member,
  now: Date,
  membershipId: string
): Promise<void> {
  const record = await selectOpenRecord(transaction, member, now, membershipId);
  if (record?.status === "flagged") await updateRecordState(transaction, record);
}

/** Clocks in once for each `input.id`. */
export async function clockIn(
  context: ServerContext,
  member: Member,
  input: ClockInInput
): Promise<TimeClock> {
  assertModuleActive(member, "hr");
  const { membershipId, business } = member;
  await runWithHoursLock(context, member, async transaction => {
    const now = startOfMinute(context.clock.getNow());
    if ((await selectRecord(transaction, member, now, input.id))?.membershipId === membershipId)
      return;
    await flagOverdueRecord(transaction, member, context.clock.getNow(), membershipId);
    if (await selectOpenRecord(transaction, member, now, membershipId))
      throw new ApiError("ALREADY_CLOCKED_IN", `membershipId ${membershipId} has an open record`);
    const record = { ...input, date: toBusinessDate(business, now), startsAt: now };
    if (!(await insertOpenRecord(transaction, member, record)))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another member`);
  });
  return getTimeClock(context, member);
}

async function changeOpenRecord(
  context: ServerContext,
  member: Member,
  applyChange: (record: AttendanceRow, now: Date) => AttendanceRow
): Promise<TimeClock> {
  assertModuleActive(member, "hr");
  await runWithHoursLock(context, member, async transaction => {
    const now = startOfMinute(context.clock.getNow());
    const record = await selectOpenRecord(transaction, member, now, member.membershipId);
    if (!record)
      throw new ApiError("NOT_CLOCKED_IN", `membershipId ${member.membershipId} is clocked out`);
    await updateRecordState(transaction, applyChange(record, now));
  });
  return getTimeClock(context, member);
}

function endBreak(record: AttendanceRow, now: Date): AttendanceRow {
  const elapsedMinutes = differenceInMinutes(now, record.breakStartedAt ?? now);
  return { ...record, breakMinutes: record.breakMinutes + elapsedMinutes, breakStartedAt: null };
}

export function setOnBreak(
  context: ServerContext,
  member: Member,
  isOnBreak: boolean
): Promise<TimeClock> {
  return changeOpenRecord(context, member, (record, now) =>
    isOnBreak
      ? { ...record, breakStartedAt: record.breakStartedAt ?? now.toISOString() }
      : endBreak(record, now)
  );
}

/** An overdue record keeps its flag, and so stays unpaid until a manager corrects it. */
export function clockOut(context: ServerContext, member: Member): Promise<TimeClock> {
  return changeOpenRecord(context, member, (record, now) => ({
    ...endBreak(record, now),
    endsAt: now.toISOString(),
    status: record.status === "open" ? "closed" : "flagged"
  }));
}
