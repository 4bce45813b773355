import {
  canDecideLeave,
  hasPermission,
  listLeaveDays,
  MAX_LEAVE_DAYS,
  type LeaveInput
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { isConstraintViolation, type Database, type Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import {
  assertModuleActive,
  assertPermission,
  listPermittedUserIds
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { runWithHoursLock } from "./hours_service";
import type { LeaveDetail, LeaveListQuery, LeaveRequest, LeaveRow, RotaShift } from "./hr_schemas";
import {
  deletePaidLeaveDays,
  hasLockedLeaveDays,
  insertLeave,
  insertPaidLeaveDays,
  selectLeave,
  selectLeavePage,
  selectPendingLeaveCount,
  updateLeaveStatus
} from "./leave_repository";
import { selectShiftsOfMember } from "./rota_repository";
import { assertRecordAccess, notifyStaff } from "./staff_service";
import { assertDateRange, toTimeRange } from "./work_time";
import { toBusinessDate } from "../businesses/business_time";
import { addAvatarUrl } from "../users/user_service";

async function loadLeave(database: Database, member: Member, leaveId: string): Promise<LeaveRow> {
  const leave = requireRecord(
    await selectLeave(database, member.business.id, leaveId),
    `leaveId ${leaveId}`
  );
  assertRecordAccess(member, leave);
  return leave;
}

/** Only managers see unpublished shifts. */
async function listOverlappingShifts(
  database: Database,
  member: Member,
  leave: LeaveRow
): Promise<RotaShift[]> {
  const { business } = member;
  const range = toTimeRange(business, leave);
  const shifts = await selectShiftsOfMember(database, business, leave.membershipId, range);
  return shifts.filter(shift => shift.isPublished || hasPermission(member, "hr.manage"));
}

export async function getLeave(
  context: ServerContext,
  member: Member,
  leaveId: string
): Promise<LeaveDetail> {
  const leave = await loadLeave(context.pool, member, leaveId);
  const isCurrent = leave.status === "requested" || leave.status === "approved";
  return {
    ...addAvatarUrl(context, leave),
    overlappingShifts: isCurrent ? await listOverlappingShifts(context.pool, member, leave) : []
  };
}

export async function listLeave(
  context: ServerContext,
  member: Member,
  query: LeaveListQuery
): Promise<Page<LeaveRequest>> {
  assertModuleActive(member, "hr");
  if (query.scope !== "own") assertPermission(member, "hr.manage");
  const page = await loadTimePage(query, (afterKey, rowLimit) =>
    selectLeavePage(context.pool, member, query, afterKey, rowLimit)
  );
  return { ...page, items: page.items.map(leave => addAvatarUrl(context, leave)) };
}

export function countPendingLeave(context: ServerContext, member: Member): Promise<number> {
  return selectPendingLeaveCount(context.pool, member);
}

function listManagerIds(
  transaction: Transaction,
  member: Member,
  locationId: string
): Promise<string[]> {
  return listPermittedUserIds(transaction, member.business.id, "hr.manage", locationId);
}

/** Requests the leave once for each `input.id`. */
export async function requestLeave(
  context: ServerContext,
  member: Member,
  input: LeaveInput
): Promise<LeaveDetail> {
  assertModuleActive(member, "hr");
  assertDateRange(input, MAX_LEAVE_DAYS);
  if (input.isPaid && listLeaveDays(input).length === 0) {
    throw new ApiError(
      "LEAVE_WITHOUT_PAID_DAYS",
      `no day from ${input.startDate} to ${input.endDate} is in weekdays [${input.weekdays}]`,
      { field: "weekdays" }
    );
  }
  const createdAt = context.clock.getNow();
  const dailyMinutes = new Big(input.dailyHours).times(60).round().toNumber();
  await runWithHoursLock(context, member, async transaction => {
    const leave = { ...input, dailyMinutes, createdAt };
    const isInserted = await insertLeave(transaction, member, leave).catch(error => {
      if (!isConstraintViolation(error, "leave_overlap")) throw error;
      throw new ApiError(
        "LEAVE_OVERLAP",
        `membershipId ${member.membershipId} has leave from ${input.startDate} to ${input.endDate}`,
        { field: "startDate" }
      );
    });
    if (!isInserted) return;
    const managerIds = await listManagerIds(transaction, member, input.locationId);
    await notifyStaff(transaction, member, managerIds, {
      kind: "leaveRequested",
      subjectId: input.id,
      createdAt
    });
  });
  return getLeave(context, member, input.id);
}

/** Approval over rota shifts needs `acceptsShiftOverlap`, and leaves those shifts as they are. */
export function decideLeave(
  context: ServerContext,
  member: Member,
  leaveId: string,
  decision: { status: "approved" | "rejected"; acceptsShiftOverlap: boolean }
): Promise<void> {
  const isApproved = decision.status === "approved";
  return runWithHoursLock(context, member, async transaction => {
    const leave = await loadLeave(transaction, member, leaveId);
    if (!canDecideLeave(member, leave))
      throw new ApiError("PERMISSION_DENIED", `leaveId ${leaveId} is the caller's own request`);
    if (leave.status === decision.status) return;
    if (leave.status !== "requested")
      throw new ApiError("LEAVE_ALREADY_DECIDED", `leaveId ${leaveId} is ${leave.status}`);
    if (isApproved && !decision.acceptsShiftOverlap) {
      const { length } = await listOverlappingShifts(transaction, member, leave);
      if (length > 0)
        throw new ApiError("LEAVE_OVERLAPS_SHIFTS", `leaveId ${leaveId} overlaps ${length} shifts`);
    }
    await updateLeaveStatus(transaction, leaveId, decision.status, member.membershipId);
    if (isApproved && leave.isPaid)
      await insertPaidLeaveDays(transaction, member.business.id, leaveId, listLeaveDays(leave));
    await notifyStaff(transaction, member, [leave.userId], {
      kind: isApproved ? "leaveApproved" : "leaveRejected",
      subjectId: leaveId,
      createdAt: context.clock.getNow()
    });
  });
}

/** Once approved leave has started, only a manager can cancel it. */
export function cancelLeave(
  context: ServerContext,
  member: Member,
  leaveId: string
): Promise<void> {
  const now = context.clock.getNow();
  return runWithHoursLock(context, member, async transaction => {
    const leave = await loadLeave(transaction, member, leaveId);
    if (leave.status === "cancelled") return;
    if (leave.status === "rejected")
      throw new ApiError("LEAVE_ALREADY_DECIDED", `leaveId ${leaveId} is rejected`);
    const hasStarted =
      leave.status === "approved" && leave.startDate <= toBusinessDate(member.business, now);
    if (hasStarted && !hasPermission(member, "hr.manage"))
      throw new ApiError("LEAVE_ALREADY_STARTED", `leaveId ${leaveId} began ${leave.startDate}`);
    if (await hasLockedLeaveDays(transaction, leaveId))
      throw new ApiError("HOURS_LOCKED", `leaveId ${leaveId} is in a final payroll run`);
    await deletePaidLeaveDays(transaction, leaveId);
    await updateLeaveStatus(transaction, leaveId, "cancelled", member.membershipId);
    const managerIds = await listManagerIds(transaction, member, leave.locationId);
    await notifyStaff(transaction, member, [leave.userId, ...managerIds], {
      kind: "leaveCancelled",
      subjectId: leaveId,
      createdAt: now
    });
  });
}
