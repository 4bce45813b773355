import { getWeekRange, type AttendanceInput } from "@tradehall/shared";
import { differenceInMinutes } from "date-fns";
import type { ServerContext } from "../../context";
import { isConstraintViolation, type Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { recordActivity } from "../activity/activity_service";
import {
  assertModuleActive,
  assertLocationAccess,
  assertPermission,
  getLocationIds
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  insertCorrection,
  selectCorrections,
  selectRecord,
  selectRecordsOfMember,
  selectUnclosedRecords,
  selectWorkedMinutes,
  updateRecordState,
  upsertClosedRecord,
  type NewCorrection
} from "./attendance_repository";
import { flagOverdueRecord } from "./clock_service";
import { runWithHoursLock } from "./hours_service";
import type {
  AttendanceDetail,
  AttendanceRecord,
  AttendanceRow,
  TeamAttendance,
  Timesheet
} from "./hr_schemas";
import {
  assertRecordAccess,
  getStaffMember,
  isActiveAt,
  listStaff,
  notifyStaff
} from "./staff_service";
import { resolveWorkTimes, toBusinessTime, type TimeRange } from "./work_time";
import { toBusinessDate } from "../businesses/business_time";
import { addAvatarUrl } from "../users/user_service";

export async function getTimesheet(
  context: ServerContext,
  member: Member,
  membershipId: string,
  date: string
): Promise<Timesheet> {
  assertModuleActive(member, "hr");
  if (membershipId !== member.membershipId) assertPermission(member, "hr.manage");
  const staffMember = await getStaffMember(context.pool, member.business.id, membershipId);
  const records = await selectRecordsOfMember(context.pool, member, context.clock.getNow(), {
    ...getWeekRange(date),
    membershipId
  });
  return {
    ...addAvatarUrl(context, staffMember),
    records: records.map(record => addAvatarUrl(context, record))
  };
}

export async function listUnclosedRecords(
  context: ServerContext,
  member: Member
): Promise<AttendanceRecord[]> {
  const records = await selectUnclosedRecords(context.pool, member, context.clock.getNow());
  return records.map(record => addAvatarUrl(context, record));
}

export async function getTeamAttendance(
  context: ServerContext,
  member: Member,
  date: string
): Promise<TeamAttendance> {
  const totals = await selectWorkedMinutes(context.pool, member, getWeekRange(date));
  const minutesById = new Map(totals.map(total => [total.membershipId, total.minutes]));
  const locationIds = getLocationIds(member);
  return {
    unclosedRecords: await listUnclosedRecords(context, member),
    members: (await listStaff(context.pool, member.business.id))
      .filter(person => isActiveAt(person, locationIds) || minutesById.has(person.membershipId))
      .map(person => ({
        ...addAvatarUrl(context, person),
        workedMinutes: minutesById.get(person.membershipId) ?? 0
      }))
  };
}

export async function getAttendanceRecord(
  context: ServerContext,
  member: Member,
  recordId: string
): Promise<AttendanceDetail> {
  const record = requireRecord(
    await selectRecord(context.pool, member, context.clock.getNow(), recordId),
    `recordId ${recordId}`
  );
  assertRecordAccess(member, record);
  const { business } = member;
  const endsAt = record.endsAt === null ? null : new Date(record.endsAt);
  return {
    ...addAvatarUrl(context, record),
    startTime: toBusinessTime(business, new Date(record.startsAt)),
    endTime: endsAt && toBusinessTime(business, endsAt),
    endsNextDay: endsAt !== null && toBusinessDate(business, endsAt) > record.date,
    corrections: await selectCorrections(context.pool, recordId)
  };
}

function assertCorrectable(member: Member, record: AttendanceRow): void {
  assertLocationAccess(member, record.locationId);
  if (record.isLocked)
    throw new ApiError("HOURS_LOCKED", `recordId ${record.id} is in a final payroll run`);
}

function assertWorkedTimes({ startsAt, endsAt }: TimeRange, breakMinutes: string, now: Date): void {
  if (endsAt > now) {
    throw new ApiError("ATTENDANCE_IN_FUTURE", `end ${endsAt.toISOString()} is in the future`, {
      field: "endTime"
    });
  }
  const elapsedMinutes = differenceInMinutes(endsAt, startsAt);
  if (Number(breakMinutes) >= elapsedMinutes) {
    throw new ApiError(
      "BREAK_TOO_LONG",
      `breakMinutes ${breakMinutes} is not below the elapsed ${elapsedMinutes}`,
      { field: "breakMinutes" }
    );
  }
}

async function logCorrection(
  transaction: Transaction,
  editor: Member,
  { userId, locationId }: { userId: string; locationId: string },
  correction: NewCorrection
): Promise<void> {
  const { recordId, createdAt } = correction;
  await insertCorrection(transaction, editor, correction);
  await recordActivity(transaction, editor, {
    kind: "attendanceCorrected",
    subjectId: userId,
    locationId,
    parameters: {},
    occurredAt: createdAt
  });
  await notifyStaff(transaction, editor, [userId], {
    kind: "attendanceCorrected",
    subjectId: recordId,
    createdAt
  });
}

/** Adds the record, or replaces its times. Either way it becomes closed and payable. */
export function correctAttendance(
  context: ServerContext,
  member: Member,
  recordId: string,
  input: AttendanceInput
): Promise<void> {
  const { business } = member;
  const now = context.clock.getNow();
  const times = resolveWorkTimes(business, input);
  assertWorkedTimes(times, input.breakMinutes, now);
  return runWithHoursLock(context, member, async transaction => {
    const { userId } = await getStaffMember(transaction, business.id, input.membershipId);
    const previous = await selectRecord(transaction, member, now, recordId);
    if (previous) assertCorrectable(member, previous);
    await flagOverdueRecord(transaction, member, now, input.membershipId);
    const record = { ...input, ...times, id: recordId };
    const isWritten = await upsertClosedRecord(transaction, business.id, record).catch(error => {
      if (!isConstraintViolation(error, "attendance_overlap")) throw error;
      throw new ApiError(
        "ATTENDANCE_OVERLAP",
        `membershipId ${input.membershipId} has another record at that time`,
        { field: "startTime" }
      );
    });
    if (!isWritten)
      throw new ApiError("ID_CONFLICT", `recordId ${recordId} belongs to another member`);
    await logCorrection(
      transaction,
      member,
      { userId, locationId: input.locationId },
      {
        recordId,
        kind: previous ? "changed" : "added",
        reason: input.reason,
        previous,
        createdAt: now
      }
    );
  });
}

/** The record stays on the timesheet with its history, and counts no hours. */
export function removeAttendance(
  context: ServerContext,
  member: Member,
  recordId: string
): Promise<void> {
  const now = context.clock.getNow();
  return runWithHoursLock(context, member, async transaction => {
    const previous = requireRecord(
      await selectRecord(transaction, member, now, recordId),
      `recordId ${recordId}`
    );
    assertCorrectable(member, previous);
    if (previous.status === "removed") return;
    await updateRecordState(transaction, { ...previous, status: "removed" });
    await logCorrection(transaction, member, previous, {
      recordId,
      kind: "removed",
      reason: "",
      previous,
      createdAt: now
    });
  });
}
