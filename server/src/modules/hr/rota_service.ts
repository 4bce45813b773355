import {
  addCalendarDays,
  getWeekRange,
  type DateRange,
  type RotaShiftInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { isConstraintViolation, type Database, type Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertModuleActive, assertLocationAccess } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { addAvatarUrl } from "../users/user_service";
import { runWithHoursLock } from "./hours_service";
import type { MemberSchedule, Rota, RotaShift, RotaWeek } from "./hr_schemas";
import { selectApprovedLeave } from "./leave_repository";
import {
  deleteShift,
  insertNextWeekCopies,
  markShiftsPublished,
  selectDaysElsewhere,
  selectShift,
  selectShiftsAtLocation,
  selectShiftsOfMember,
  upsertShift
} from "./rota_repository";
import { getStaffMember, isActiveAt, listStaff, notifyStaff } from "./staff_service";
import { assertDateRange, resolveWorkTimes, toTimeRange } from "./work_time";

const MAX_SCHEDULE_DAYS = 366;

/** Returns the published shifts and approved leave that overlap `range`. It checks no access. */
export async function listMemberSchedule(
  database: Database,
  business: Business,
  membershipId: string,
  range: DateRange
): Promise<MemberSchedule> {
  const timeRange = toTimeRange(business, range);
  const shifts = await selectShiftsOfMember(database, business, membershipId, timeRange);
  return {
    shifts: shifts.filter(shift => shift.isPublished),
    leave: await selectApprovedLeave(database, business.id, [membershipId], range)
  };
}

export function getOwnSchedule(
  context: ServerContext,
  member: Member,
  range: DateRange
): Promise<MemberSchedule> {
  assertModuleActive(member, "hr");
  assertDateRange(range, MAX_SCHEDULE_DAYS);
  return listMemberSchedule(context.pool, member.business, member.membershipId, range);
}

function listShiftsOfWeek(
  database: Database,
  business: Business,
  { locationId, date }: RotaWeek
): Promise<RotaShift[]> {
  const range = toTimeRange(business, getWeekRange(date));
  return selectShiftsAtLocation(database, business, locationId, range);
}

/** Lists the location's members, and anyone else who still has a shift there that week. */
export async function getRota(
  context: ServerContext,
  { business }: Member,
  week: RotaWeek
): Promise<Rota> {
  const { pool } = context;
  const shifts = await listShiftsOfWeek(pool, business, week);
  const scheduledIds = new Set(shifts.map(shift => shift.membershipId));
  const members = (await listStaff(pool, business.id)).filter(
    person => isActiveAt(person, [week.locationId]) || scheduledIds.has(person.membershipId)
  );
  const membershipIds = members.map(person => person.membershipId);
  const range = getWeekRange(week.date);
  const daysElsewhere = await selectDaysElsewhere(
    pool,
    business,
    week.locationId,
    toTimeRange(business, range)
  );
  return {
    shifts,
    daysElsewhere: daysElsewhere.filter(day => membershipIds.includes(day.membershipId)),
    members: members.map(person => addAvatarUrl(context, person)),
    leave: await selectApprovedLeave(pool, business.id, membershipIds, range)
  };
}

/** Notifies the member of a published shift, and `nextUserId` if it passes to them. */
async function notifyOfShiftChange(
  transaction: Transaction,
  actor: Member,
  { shift, nextUserId, now }: { shift: RotaShift; nextUserId?: string; now: Date }
): Promise<void> {
  if (!shift.isPublished) return;
  const { userId } = await getStaffMember(transaction, actor.business.id, shift.membershipId);
  await notifyStaff(transaction, actor, [userId, nextUserId ?? userId], {
    kind: "rotaShiftChanged",
    subjectId: shift.id,
    createdAt: now
  });
}

/** A new shift is a draft. A published one stays published. */
export function saveRotaShift(
  context: ServerContext,
  member: Member,
  shiftId: string,
  input: RotaShiftInput
): Promise<void> {
  const { business } = member;
  const { membershipId, locationId } = input;
  const shift = { ...input, ...resolveWorkTimes(business, input), id: shiftId };
  return runWithHoursLock(context, member, async transaction => {
    const assignee = await getStaffMember(transaction, business.id, membershipId);
    if (!isActiveAt(assignee, [locationId])) {
      throw new ApiError(
        "MEMBER_NOT_AT_LOCATION",
        `membershipId ${membershipId} is not active at locationId ${locationId}`,
        { field: "membershipId" }
      );
    }
    const previous = await selectShift(transaction, business, shiftId);
    if (previous) assertLocationAccess(member, previous.locationId);
    const isWritten = await upsertShift(transaction, business.id, shift).catch(error => {
      if (!isConstraintViolation(error, "rota_shift_overlap")) throw error;
      throw new ApiError(
        "ROTA_SHIFT_OVERLAP",
        `membershipId ${membershipId} has a shift between ${shift.startsAt.toISOString()} and ${shift.endsAt.toISOString()}`,
        { field: "startTime" }
      );
    });
    if (!isWritten)
      throw new ApiError("ID_CONFLICT", `shiftId ${shiftId} belongs to another business`);
    if (!previous) return;
    await notifyOfShiftChange(transaction, member, {
      shift: previous,
      nextUserId: assignee.userId,
      now: context.clock.getNow()
    });
  });
}

export function removeRotaShift(
  context: ServerContext,
  member: Member,
  shiftId: string
): Promise<void> {
  return runWithHoursLock(context, member, async transaction => {
    const shift = requireRecord(
      await selectShift(transaction, member.business, shiftId),
      `shiftId ${shiftId}`
    );
    assertLocationAccess(member, shift.locationId);
    await deleteShift(transaction, shiftId);
    await notifyOfShiftChange(transaction, member, { shift, now: context.clock.getNow() });
  });
}

export function copyPreviousWeek(
  context: ServerContext,
  member: Member,
  { locationId, date }: RotaWeek
): Promise<{ copiedCount: number; skippedCount: number }> {
  const { business } = member;
  return runWithHoursLock(context, member, async transaction => {
    const previousWeek = { locationId, date: addCalendarDays(date, -7) };
    const shifts = await listShiftsOfWeek(transaction, business, previousWeek);
    const activeIds = new Set(
      (await listStaff(transaction, business.id))
        .filter(person => isActiveAt(person, [locationId]))
        .map(person => person.membershipId)
    );
    const shiftIds = shifts.filter(shift => activeIds.has(shift.membershipId)).map(({ id }) => id);
    const copiedCount = await insertNextWeekCopies(transaction, business.timeZone, shiftIds);
    return { copiedCount, skippedCount: shifts.length - copiedCount };
  });
}

export function publishRota(
  context: ServerContext,
  member: Member,
  { locationId, date }: RotaWeek
): Promise<void> {
  const range = toTimeRange(member.business, getWeekRange(date));
  return runWithHoursLock(context, member, async transaction => {
    const shifts = await markShiftsPublished(transaction, locationId, range);
    const userIds = shifts.map(shift => shift.userId);
    await notifyStaff(transaction, member, userIds, {
      kind: "rotaPublished",
      subjectId: locationId,
      createdAt: context.clock.getNow()
    });
  });
}
