import type { DateRange } from "@tradehall/shared";
import { queryOptionalRow, queryRow, queryRows, toColumns, type Database } from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type {
  AttendeeRecord,
  SessionFigures,
  SessionNote,
  SessionSummary
} from "./session_schemas";
import type { PlannedSession } from "./session_write_repository";

/** Selects either a location's sessions or a member's. */
export interface SessionScope {
  businessId: string;
  locationId: string | null;
  membershipId: string | null;
}

const IS_IN_SCOPE = `session.business_id = $1 AND ($2::uuid IS NULL OR session.location_id = $2)
  AND ($3::uuid IS NULL OR session.membership_id = $3)`;
const IS_UNFINISHED = "session.status IN ('scheduled', 'started')";

// A lesson that had no pupils has no register to mark.
const HAS_ATTENDEES = `(session.class_id IS NULL OR EXISTS (
  SELECT FROM enrolments WHERE class_id = session.class_id
    AND daterange(start_date, withdrawal_date) @> session.date))`;

const SESSION_SELECT = `
  SELECT session.id, CASE WHEN class_id IS NULL THEN 'visit' ELSE 'lesson' END AS kind, session.status,
    coalesce(class.name, (
      SELECT name FROM session_attendees JOIN contacts client ON client.id = contact_id
      WHERE session_id = session.id)) AS title,
    class_id, series_id, session.location_id, session.membership_id, person.name AS member_name,
    date, starts_at, ends_at, checked_in_at, checked_out_at
  FROM scheduled_sessions session
  LEFT JOIN classes class ON class.id = class_id
  JOIN memberships membership ON membership.id = session.membership_id
  JOIN users person ON person.id = membership.user_id`;

export function selectSession(
  database: Database,
  businessId: string,
  sessionId: string
): Promise<SessionSummary | null> {
  return queryOptionalRow(
    database,
    `${SESSION_SELECT} WHERE session.business_id = $1 AND session.id = $2`,
    [businessId, sessionId]
  );
}

/** Selects the sessions of `date`, or without one those that are unfinished at `now`. */
export function selectSessionPage(
  database: Database,
  { businessId, locationId, membershipId }: SessionScope,
  { date, now }: { date?: string; now: Date },
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<SessionSummary[]> {
  const condition = date ? "date = $4" : `${IS_UNFINISHED} AND ends_at < $4 AND ${HAS_ATTENDEES}`;
  return queryRows(
    database,
    `${SESSION_SELECT} WHERE ${IS_IN_SCOPE} AND ${condition}
       AND ($5::timestamptz IS NULL OR (starts_at, session.id) > ($5, $6))
     ORDER BY starts_at, session.id LIMIT $7`,
    [businessId, locationId, membershipId, date ?? now, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectMemberSessions(
  database: Database,
  membershipId: string,
  { startDate, endDate }: DateRange
): Promise<SessionSummary[]> {
  return queryRows(
    database,
    `${SESSION_SELECT} WHERE session.membership_id = $1 AND date BETWEEN $2 AND $3
       AND session.status <> 'cancelled'`,
    [membershipId, startDate, endDate]
  );
}

export function selectNextLessons(
  database: Database,
  classId: string,
  today: string
): Promise<SessionSummary[]> {
  return queryRows(
    database,
    `${SESSION_SELECT} WHERE class_id = $1 AND date >= $2 ORDER BY date LIMIT 4`,
    [classId, today]
  );
}

/**
 * Selects the member's first session that overlaps one of `planned`. It skips the sessions being
 * replaced, and the dates on which `classId` has a lesson that no longer moves.
 */
export function selectOverlappingSession(
  database: Database,
  membershipId: string,
  planned: PlannedSession[],
  classId: string | null
): Promise<SessionSummary | null> {
  return queryOptionalRow(
    database,
    `${SESSION_SELECT}
     JOIN unnest($2::uuid[], $3::timestamptz[], $4::timestamptz[], $6::date[])
       planned (id, start_time, end_time, day)
       ON tstzrange(starts_at, ends_at) && tstzrange(planned.start_time, planned.end_time)
     WHERE session.membership_id = $1 AND session.status <> 'cancelled' AND session.id <> planned.id
       AND ($5::uuid IS NULL OR class_id IS DISTINCT FROM $5)
       AND planned.day NOT IN (SELECT date FROM scheduled_sessions WHERE class_id = $5 AND status <> 'scheduled')
     ORDER BY starts_at LIMIT 1`,
    [
      membershipId,
      ...toColumns(planned, ["id", "startsAt", "endsAt"]),
      classId,
      planned.map(session => session.date)
    ]
  );
}

export async function selectHasLaterVisits(
  database: Database,
  { seriesId, startsAt }: SessionSummary
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT 1 FROM scheduled_sessions
     WHERE series_id = $1 AND starts_at > $2 AND status = 'scheduled' LIMIT 1`,
    [seriesId, startsAt]
  );
  return row !== null;
}

/** Selects the stored attendees, and the unmarked pupils who are enrolled on the lesson's day. */
export function selectAttendees(
  database: Database,
  { id, classId, date }: SessionSummary
): Promise<AttendeeRecord[]> {
  return queryRows(
    database,
    `SELECT attendee.*, contact.name,
       CASE WHEN $2::uuid IS NULL THEN contact.address ELSE '' END AS address,
       CASE WHEN $2::uuid IS NULL THEN contact.phone ELSE '' END AS phone
     FROM (
       SELECT contact_id, payer_contact_id, mark, rate, tax_rate, fee,
         EXISTS (SELECT FROM documents WHERE id = invoice_id AND status <> 'cancelled') AS is_billed
       FROM session_attendees WHERE session_id = $1
       UNION ALL
       SELECT contact_id, payer_contact_id, NULL, rate, tax_rate, 0, false
       FROM enrolments enrolment JOIN classes class ON class.id = class_id
       WHERE class_id = $2 AND daterange(enrolment.start_date, withdrawal_date) @> $3::date
         AND contact_id NOT IN (SELECT contact_id FROM session_attendees WHERE session_id = $1)
     ) attendee JOIN contacts contact ON contact.id = attendee.contact_id
     ORDER BY lower(contact.name), contact.id`,
    [id, classId, date]
  );
}

export function selectNote(
  database: Database,
  sessionId: string
): Promise<(SessionNote & { authorMembershipId: string }) | null> {
  return queryOptionalRow(
    database,
    `SELECT text, author_membership_id, person.name AS author_name FROM session_notes
     JOIN memberships membership ON membership.id = author_membership_id
     JOIN users person ON person.id = membership.user_id WHERE session_id = $1`,
    [sessionId]
  );
}

export function selectSessionFigures(
  database: Database,
  { businessId, locationId, membershipId }: SessionScope,
  today: string,
  now: Date
): Promise<Omit<SessionFigures, "unbilledAmount">> {
  const sessions = `FROM scheduled_sessions session WHERE ${IS_IN_SCOPE}`;
  return queryRow(
    database,
    `SELECT EXISTS (SELECT ${sessions}) AS has_sessions,
       count(*)::int AS today_count,
       count(*) FILTER (WHERE status = 'completed')::int AS completed_count,
       (SELECT count(*)::int ${sessions}
          AND ${IS_UNFINISHED} AND date <= $4 AND ends_at < $5 AND ${HAS_ATTENDEES}) AS overdue_count
     ${sessions} AND date = $4 AND status <> 'cancelled'`,
    [businessId, locationId, membershipId, today, now]
  );
}
