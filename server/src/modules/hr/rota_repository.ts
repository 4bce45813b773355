import type { RotaShiftInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Business } from "../businesses/business_schemas";
import type { Rota, RotaShift } from "./hr_schemas";
import type { TimeRange } from "./work_time";

// $1 is the business and $2 its time zone.
const SHIFT_SELECT = `
  SELECT shift.id, membership_id, location_id, location.name AS location_name, starts_at, ends_at,
    local_start::date AS date, to_char(local_start, 'HH24:MI') AS start_time,
    to_char(local_end, 'HH24:MI') AS end_time, local_end::date > local_start::date AS ends_next_day,
    (extract(epoch FROM ends_at - starts_at) / 60)::integer AS minutes, note, is_published
  FROM rota_shifts shift
  JOIN locations location ON location.id = shift.location_id,
  LATERAL (SELECT starts_at AT TIME ZONE $2 AS local_start, ends_at AT TIME ZONE $2 AS local_end) times
  WHERE shift.business_id = $1`;

export function selectShift(
  database: Database,
  { id, timeZone }: Business,
  shiftId: string
): Promise<RotaShift | null> {
  return queryOptionalRow(database, `${SHIFT_SELECT} AND shift.id = $3`, [id, timeZone, shiftId]);
}

/** Returns the shifts that start in the range. */
export function selectShiftsAtLocation(
  database: Database,
  { id, timeZone }: Business,
  locationId: string,
  { startsAt, endsAt }: TimeRange
): Promise<RotaShift[]> {
  return queryRows(
    database,
    `${SHIFT_SELECT} AND location_id = $3 AND starts_at >= $4 AND starts_at < $5 ORDER BY starts_at`,
    [id, timeZone, locationId, startsAt, endsAt]
  );
}

export function selectDaysElsewhere(
  database: Database,
  { id, timeZone }: Business,
  locationId: string,
  { startsAt, endsAt }: TimeRange
): Promise<Rota["daysElsewhere"]> {
  return queryRows(
    database,
    `SELECT DISTINCT membership_id, (starts_at AT TIME ZONE $2)::date AS date FROM rota_shifts
     WHERE location_id IN (SELECT id FROM locations WHERE business_id = $1 AND id <> $3)
       AND starts_at >= $4 AND starts_at < $5`,
    [id, timeZone, locationId, startsAt, endsAt]
  );
}

/** Returns the shifts that overlap the range, at any location. */
export function selectShiftsOfMember(
  database: Database,
  { id, timeZone }: Business,
  membershipId: string,
  { startsAt, endsAt }: TimeRange
): Promise<RotaShift[]> {
  return queryRows(
    database,
    `${SHIFT_SELECT} AND membership_id = $3 AND tstzrange(starts_at, ends_at) && tstzrange($4, $5)
     ORDER BY starts_at`,
    [id, timeZone, membershipId, startsAt, endsAt]
  );
}

/** Returns false if `shift.id` belongs to another business. */
export async function upsertShift(
  transaction: Transaction,
  businessId: string,
  shift: RotaShiftInput & TimeRange & { id: string }
): Promise<boolean> {
  const { id, membershipId, locationId, startsAt, endsAt, note } = shift;
  const writtenCount = await executeStatement(
    transaction,
    `INSERT INTO rota_shifts AS shift (id, business_id, membership_id, location_id, starts_at, ends_at, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
       SET membership_id = $3, location_id = $4, starts_at = $5, ends_at = $6, note = $7
       WHERE shift.business_id = $2`,
    [id, businessId, membershipId, locationId, startsAt, endsAt, note]
  );
  return writtenCount === 1;
}

export async function deleteShift(transaction: Transaction, shiftId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM rota_shifts WHERE id = $1", [shiftId]);
}

/**
 * Inserts drafts at the same wall-clock times a week later, except those that would overlap a
 * shift or approved leave. Returns their number.
 */
export function insertNextWeekCopies(
  transaction: Transaction,
  timeZone: string,
  shiftIds: string[]
): Promise<number> {
  return executeStatement(
    transaction,
    `INSERT INTO rota_shifts (business_id, membership_id, location_id, note, starts_at, ends_at)
     SELECT business_id, membership_id, location_id, note,
       local_start AT TIME ZONE $1, local_end AT TIME ZONE $1
     FROM rota_shifts shift,
     LATERAL (SELECT starts_at AT TIME ZONE $1 + interval '7 days' AS local_start,
                ends_at AT TIME ZONE $1 + interval '7 days' AS local_end) times
     WHERE id = ANY($2) AND local_end AT TIME ZONE $1 > local_start AT TIME ZONE $1
       AND NOT EXISTS (
         SELECT FROM leave_requests
         WHERE membership_id = shift.membership_id AND status = 'approved'
           AND start_date < local_end AND end_date + 1 > local_start)
     ON CONFLICT DO NOTHING`,
    [timeZone, shiftIds]
  );
}

/** Returns the user of each shift that was a draft. */
export function markShiftsPublished(
  transaction: Transaction,
  locationId: string,
  { startsAt, endsAt }: TimeRange
): Promise<{ userId: string }[]> {
  return queryRows(
    transaction,
    `UPDATE rota_shifts SET is_published = true FROM memberships membership
     WHERE membership.id = membership_id AND location_id = $1 AND NOT is_published
       AND starts_at >= $2 AND starts_at < $3
     RETURNING user_id`,
    [locationId, startsAt, endsAt]
  );
}
