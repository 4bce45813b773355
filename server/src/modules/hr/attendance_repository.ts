import {
  MAX_UNREVIEWED_HOURS,
  type AttendanceInput,
  type ClockInInput,
  type DateRange
} from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { AttendanceRow, Correction } from "./hr_schemas";
import type { TimeRange } from "./work_time";

// $1 is the business and $2 the present time. An overdue record reads as flagged without a job.
const RECORD_SELECT = `
  SELECT record.id, membership_id, user_id, users.name, avatar_media_id, location_id,
    location.name AS location_name, date, starts_at, ends_at, break_minutes, break_started_at,
    worked_minutes, latitude, longitude, payroll_run_id IS NOT NULL AS is_locked,
    CASE WHEN record.status = 'open'
      AND $2 > starts_at + interval '${MAX_UNREVIEWED_HOURS} hours'
      THEN 'flagged' ELSE record.status END AS status
  FROM attendance_records record
  JOIN memberships membership ON membership.id = record.membership_id
  JOIN users ON users.id = membership.user_id
  JOIN locations location ON location.id = record.location_id
  WHERE record.business_id = $1`;

export function selectRecord(
  database: Database,
  member: Member,
  now: Date,
  recordId: string
): Promise<AttendanceRow | null> {
  return queryOptionalRow(database, `${RECORD_SELECT} AND record.id = $3`, [
    member.business.id,
    now,
    recordId
  ]);
}

export function selectOpenRecord(
  database: Database,
  member: Member,
  now: Date,
  membershipId: string
): Promise<AttendanceRow | null> {
  return queryOptionalRow(
    database,
    `${RECORD_SELECT} AND membership_id = $3 AND record.status = 'open'`,
    [member.business.id, now, membershipId]
  );
}

/** Returns the open and flagged records at the member's locations, oldest first. */
export function selectUnclosedRecords(
  database: Database,
  member: Member,
  now: Date
): Promise<AttendanceRow[]> {
  return queryRows(
    database,
    `${RECORD_SELECT} AND location_id = ANY($3) AND record.status IN ('open', 'flagged')
     ORDER BY starts_at, record.id`,
    [member.business.id, now, getLocationIds(member)]
  );
}

/** A member's own records are returned from every location. */
export function selectRecordsOfMember(
  database: Database,
  member: Member,
  now: Date,
  { membershipId, startDate, endDate }: DateRange & { membershipId: string }
): Promise<AttendanceRow[]> {
  return queryRows(
    database,
    `${RECORD_SELECT} AND membership_id = $3 AND date BETWEEN $4 AND $5
       AND (membership_id = $6 OR location_id = ANY($7))
     ORDER BY starts_at DESC, record.id`,
    [
      member.business.id,
      now,
      membershipId,
      startDate,
      endDate,
      member.membershipId,
      getLocationIds(member)
    ]
  );
}

export function selectWorkedMinutes(
  database: Database,
  member: Member,
  { startDate, endDate }: DateRange
): Promise<{ membershipId: string; minutes: number }[]> {
  return queryRows(
    database,
    `SELECT membership_id, sum(worked_minutes)::integer AS minutes FROM attendance_records
     WHERE business_id = $1 AND location_id = ANY($2) AND date BETWEEN $3 AND $4
     GROUP BY membership_id`,
    [member.business.id, getLocationIds(member), startDate, endDate]
  );
}

/** Returns false if `input.id` is taken. */
export async function insertOpenRecord(
  transaction: Transaction,
  member: Member,
  { id, locationId, position, date, startsAt }: ClockInInput & { date: string; startsAt: Date }
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO attendance_records (id, business_id, membership_id, location_id, date, starts_at,
       latitude, longitude, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'open') ON CONFLICT (id) DO NOTHING`,
    [
      id,
      member.business.id,
      member.membershipId,
      locationId,
      date,
      startsAt,
      position?.latitude,
      position?.longitude
    ]
  );
  return insertedCount === 1;
}

export async function updateRecordState(
  transaction: Transaction,
  { id, status, endsAt, breakMinutes, breakStartedAt }: AttendanceRow
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE attendance_records
     SET status = $2, ends_at = $3, break_minutes = $4, break_started_at = $5 WHERE id = $1`,
    [id, status, endsAt, breakMinutes, breakStartedAt]
  );
}

/** Returns false if `record.id` belongs to another membership. */
export async function upsertClosedRecord(
  transaction: Transaction,
  businessId: string,
  record: AttendanceInput & TimeRange & { id: string }
): Promise<boolean> {
  const { id, membershipId, locationId, date, startsAt, endsAt, breakMinutes } = record;
  const writtenCount = await executeStatement(
    transaction,
    `INSERT INTO attendance_records AS record (id, business_id, membership_id, location_id, date,
       starts_at, ends_at, break_minutes, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'closed')
     ON CONFLICT (id) DO UPDATE SET location_id = $4, date = $5, starts_at = $6, ends_at = $7,
       break_minutes = $8, break_started_at = NULL, status = 'closed'
     WHERE record.membership_id = $3`,
    [id, businessId, membershipId, locationId, date, startsAt, endsAt, Number(breakMinutes)]
  );
  return writtenCount === 1;
}

export interface NewCorrection {
  recordId: string;
  kind: Correction["kind"];
  reason: string;
  previous: AttendanceRow | null;
  createdAt: Date;
}

export async function insertCorrection(
  transaction: Transaction,
  editor: Member,
  { recordId, kind, reason, previous, createdAt }: NewCorrection
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO attendance_corrections (business_id, editor_membership_id, record_id, kind, reason,
       previous_starts_at, previous_ends_at, previous_break_minutes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      editor.business.id,
      editor.membershipId,
      recordId,
      kind,
      reason,
      previous?.startsAt,
      previous?.endsAt,
      previous?.breakMinutes,
      createdAt
    ]
  );
}

export function selectCorrections(database: Database, recordId: string): Promise<Correction[]> {
  return queryRows(
    database,
    `SELECT correction.id, kind, users.name AS editor_name, reason, previous_starts_at,
       previous_ends_at, previous_break_minutes, correction.created_at
     FROM attendance_corrections correction
     JOIN memberships membership ON membership.id = correction.editor_membership_id
     JOIN users ON users.id = membership.user_id
     WHERE record_id = $1 ORDER BY correction.id DESC`,
    [recordId]
  );
}
