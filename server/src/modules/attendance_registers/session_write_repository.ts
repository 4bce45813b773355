import type { SessionStatus } from "@tradehall/shared";
import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { TimeRange } from "../hr/work_time";
import type { AttendeeRecord, SessionSummary } from "./session_schemas";

export interface PlannedSession extends TimeRange {
  id: string;
  date: string;
}

export type SessionSeries = Pick<
  SessionSummary,
  "locationId" | "membershipId" | "classId" | "seriesId"
>;

export type AttendeeRow = { sessionId: string } & Pick<
  AttendeeRecord,
  "contactId" | "payerContactId" | "mark" | "rate" | "taxRate" | "fee"
>;

/** A class's lesson on the same date keeps its id, and is moved only while it is scheduled. */
export async function upsertSessions(
  transaction: Transaction,
  businessId: string,
  { locationId, membershipId, classId, seriesId }: SessionSeries,
  sessions: PlannedSession[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO scheduled_sessions AS session
       (business_id, location_id, membership_id, class_id, series_id, id, date, starts_at, ends_at)
     SELECT $1, $2, $3, $4, $5, * FROM unnest($6::uuid[], $7::date[], $8::timestamptz[], $9::timestamptz[])
     ON CONFLICT (class_id, date) DO UPDATE
     SET membership_id = $3, starts_at = excluded.starts_at, ends_at = excluded.ends_at
     WHERE session.status = 'scheduled'`,
    [
      businessId,
      locationId,
      membershipId,
      classId,
      seriesId,
      ...toColumns(sessions, ["id", "date", "startsAt", "endsAt"])
    ]
  );
}

/** Deletes the scheduled lessons from `today` on whose dates are not in `keptDates`. */
export async function deleteOtherLessons(
  transaction: Transaction,
  classId: string,
  today: string,
  keptDates: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `DELETE FROM scheduled_sessions
     WHERE class_id = $1 AND status = 'scheduled' AND date >= $2 AND date <> ALL($3)`,
    [classId, today, keptDates]
  );
}

export async function updateSessionSchedule(
  transaction: Transaction,
  membershipId: string,
  { id, date, startsAt, endsAt }: PlannedSession
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE scheduled_sessions SET membership_id = $2, date = $3, starts_at = $4, ends_at = $5 WHERE id = $1",
    [id, membershipId, date, startsAt, endsAt]
  );
}

/** A time that is already recorded stays as it is. */
export async function updateSessionStatus(
  transaction: Transaction,
  sessionId: string,
  status: SessionStatus,
  { checkedInAt, checkedOutAt }: { checkedInAt?: Date; checkedOutAt?: Date } = {}
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE scheduled_sessions SET status = $2, checked_in_at = coalesce(checked_in_at, $3),
       checked_out_at = coalesce(checked_out_at, $4) WHERE id = $1`,
    [sessionId, status, checkedInAt, checkedOutAt]
  );
}

export async function cancelLaterVisits(
  transaction: Transaction,
  { seriesId, startsAt }: SessionSummary
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE scheduled_sessions SET status = 'cancelled'
     WHERE series_id = $1 AND starts_at > $2 AND status = 'scheduled'`,
    [seriesId, startsAt]
  );
}

export async function upsertAttendees(
  transaction: Transaction,
  businessId: string,
  attendees: AttendeeRow[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO session_attendees
       (business_id, session_id, contact_id, payer_contact_id, mark, rate, tax_rate, fee)
     SELECT $1, * FROM unnest(
       $2::uuid[], $3::uuid[], $4::uuid[], $5::text[], $6::numeric[], $7::numeric[], $8::numeric[])
     ON CONFLICT (session_id, contact_id) DO UPDATE SET mark = excluded.mark, fee = excluded.fee`,
    [
      businessId,
      ...toColumns(attendees, [
        "sessionId",
        "contactId",
        "payerContactId",
        "mark",
        "rate",
        "taxRate",
        "fee"
      ])
    ]
  );
}

export async function insertNote(
  transaction: Transaction,
  businessId: string,
  note: { sessionId: string; authorMembershipId: string; text: string }
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO session_notes (session_id, business_id, author_membership_id, text) VALUES ($1, $2, $3, $4)",
    [note.sessionId, businessId, note.authorMembershipId, note.text]
  );
}
