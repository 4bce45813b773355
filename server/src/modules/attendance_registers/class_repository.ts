import type { ClassInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type { ClassSummary, Enrolment } from "./session_schemas";

const CLASS_SELECT = `
  SELECT class.id, location_id, class.name, membership_id, person.name AS teacher_name, capacity::text,
    rate, tax_rate, charges_absences, weekdays, to_char(start_time, 'HH24:MI') AS start_time,
    to_char(end_time, 'HH24:MI') AS end_time, start_date, end_date, class.created_at,
    (SELECT count(*)::int FROM enrolments WHERE class_id = class.id AND withdrawal_date IS NULL) AS enrolled_count
  FROM classes class
  JOIN memberships membership ON membership.id = membership_id
  JOIN users person ON person.id = membership.user_id`;

export function selectClass(
  database: Database,
  businessId: string,
  classId: string
): Promise<ClassSummary | null> {
  return queryOptionalRow(
    database,
    `${CLASS_SELECT} WHERE class.business_id = $1 AND class.id = $2`,
    [businessId, classId]
  );
}

export function selectClassPage(
  database: Database,
  locationId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<ClassSummary[]> {
  return queryRows(
    database,
    `${CLASS_SELECT}
     WHERE location_id = $1 AND ($2::timestamptz IS NULL OR (class.created_at, class.id) < ($2, $3))
     ORDER BY class.created_at DESC, class.id DESC LIMIT $4`,
    [locationId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** Returns false if `input.id` belongs to another location. */
export async function upsertClass(
  transaction: Transaction,
  businessId: string,
  input: ClassInput & { id: string },
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO classes (id, business_id, location_id, name, membership_id, capacity, rate, tax_rate,
       charges_absences, weekdays, start_time, end_time, start_date, end_date, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (id) DO UPDATE SET name = $4, membership_id = $5, capacity = $6, rate = $7, tax_rate = $8,
       charges_absences = $9, weekdays = $10, start_time = $11, end_time = $12, start_date = $13, end_date = $14
     WHERE classes.location_id = $3`,
    [
      input.id,
      businessId,
      input.locationId,
      input.name,
      input.membershipId,
      Number(input.capacity),
      input.rate,
      input.taxRate,
      input.chargesAbsences,
      input.weekdays,
      input.startTime,
      input.endTime,
      input.startDate,
      input.endDate,
      now
    ]
  );
  return rowCount === 1;
}

export function selectEnrolments(database: Database, classId: string): Promise<Enrolment[]> {
  return queryRows(
    database,
    `SELECT enrolment.id, contact_id, pupil.name, payer_contact_id, payer.name AS payer_name, marks.*
     FROM enrolments enrolment
     JOIN contacts pupil ON pupil.id = contact_id
     JOIN contacts payer ON payer.id = payer_contact_id, LATERAL (
       SELECT count(*)::int AS marked_count,
         count(*) FILTER (WHERE mark IN ('present', 'late'))::int AS attended_count
       FROM scheduled_sessions session JOIN session_attendees attendee ON session_id = session.id
       WHERE session.class_id = $1 AND attendee.contact_id = pupil.id
     ) marks
     WHERE class_id = $1 AND withdrawal_date IS NULL ORDER BY lower(pupil.name), pupil.id`,
    [classId]
  );
}

/** Returns false if `enrolment.id` is taken. */
export async function insertEnrolment(
  transaction: Transaction,
  { businessId, classId, today }: { businessId: string; classId: string; today: string },
  { id, contactId, payerContactId }: Pick<Enrolment, "id" | "contactId" | "payerContactId">
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO enrolments (id, business_id, class_id, contact_id, payer_contact_id, start_date)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [id, businessId, classId, contactId, payerContactId, today]
  );
  return rowCount === 1;
}

export async function updateEnrolmentWithdrawn(
  transaction: Transaction,
  { classId, enrolmentId }: { classId: string; enrolmentId: string },
  today: string
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE enrolments SET withdrawal_date = greatest(start_date, $3)
     WHERE class_id = $1 AND id = $2 AND withdrawal_date IS NULL`,
    [classId, enrolmentId, today]
  );
}
