import type { DateRange, LeaveInput, LeaveStatus } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { TimeKey } from "../../http/pagination";
import type { LeaveListQuery, LeaveRow, LeaveSpan } from "./hr_schemas";

const LEAVE_SELECT = `
  SELECT request.id, membership_id, membership.user_id, users.name, users.avatar_media_id,
    location_id, start_date, end_date, is_paid, daily_minutes, weekdays, note, request.status,
    request.created_at, decider.name AS decider_name
  FROM leave_requests request
  JOIN memberships membership ON membership.id = request.membership_id
  JOIN users ON users.id = membership.user_id
  LEFT JOIN memberships decider_membership ON decider_membership.id = request.decider_membership_id
  LEFT JOIN users decider ON decider.id = decider_membership.user_id
  WHERE request.business_id = $1`;

export function selectLeave(
  database: Database,
  businessId: string,
  leaveId: string
): Promise<LeaveRow | null> {
  return queryOptionalRow(database, `${LEAVE_SELECT} AND request.id = $2`, [businessId, leaveId]);
}

export function selectLeavePage(
  database: Database,
  member: Member,
  { scope }: LeaveListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<LeaveRow[]> {
  return queryRows(
    database,
    `${LEAVE_SELECT}
       AND CASE WHEN $2 = 'own' THEN membership_id = $3 ELSE location_id = ANY($4) END
       AND ($2 <> 'requested' OR request.status = 'requested')
       AND ($5::timestamptz IS NULL OR (request.created_at, request.id) < ($5, $6))
     ORDER BY request.created_at DESC, request.id DESC LIMIT $7`,
    [
      member.business.id,
      scope,
      member.membershipId,
      getLocationIds(member),
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

export async function selectPendingLeaveCount(database: Database, member: Member): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::integer FROM leave_requests
     WHERE business_id = $1 AND location_id = ANY($2) AND status = 'requested'`,
    [member.business.id, getLocationIds(member)]
  );
  return count;
}

export function selectApprovedLeave(
  database: Database,
  businessId: string,
  membershipIds: string[],
  { startDate, endDate }: DateRange
): Promise<LeaveSpan[]> {
  return queryRows(
    database,
    `SELECT id, membership_id, start_date, end_date, is_paid FROM leave_requests
     WHERE business_id = $1 AND membership_id = ANY($2) AND status = 'approved'
       AND end_date >= $3 AND start_date <= $4
     ORDER BY start_date`,
    [businessId, membershipIds, startDate, endDate]
  );
}

/** Returns false if `leave.id` is taken. */
export async function insertLeave(
  transaction: Transaction,
  member: Member,
  leave: LeaveInput & { dailyMinutes: number; createdAt: Date }
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO leave_requests (id, business_id, membership_id, location_id, start_date, end_date,
       is_paid, daily_minutes, weekdays, note, created_at, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'requested') ON CONFLICT (id) DO NOTHING`,
    [
      leave.id,
      member.business.id,
      member.membershipId,
      leave.locationId,
      leave.startDate,
      leave.endDate,
      leave.isPaid,
      leave.dailyMinutes,
      leave.weekdays,
      leave.note,
      leave.createdAt
    ]
  );
  return insertedCount === 1;
}

export async function updateLeaveStatus(
  transaction: Transaction,
  leaveId: string,
  status: LeaveStatus,
  deciderMembershipId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE leave_requests SET status = $2, decider_membership_id = $3 WHERE id = $1",
    [leaveId, status, deciderMembershipId]
  );
}

export async function insertPaidLeaveDays(
  transaction: Transaction,
  businessId: string,
  leaveId: string,
  dates: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO paid_leave_days (business_id, leave_id, date) SELECT $1, $2, unnest($3::date[])",
    [businessId, leaveId, dates]
  );
}

export async function hasLockedLeaveDays(database: Database, leaveId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    "SELECT 1 FROM paid_leave_days WHERE leave_id = $1 AND payroll_run_id IS NOT NULL LIMIT 1",
    [leaveId]
  );
  return row !== null;
}

export async function deletePaidLeaveDays(
  transaction: Transaction,
  leaveId: string
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM paid_leave_days WHERE leave_id = $1", [leaveId]);
}
