import type { DateRange } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { EventRecord } from "./calendar_schemas";

const SELECT_EVENTS = `
  SELECT event.id, business_id, business.time_zone, organizer_membership_id, title, venue, notes, is_all_day,
    start_date, start_time, end_date, end_time, repeat, repeat_until, skipped_dates::text[], reminder_minutes,
    ARRAY(SELECT membership_id FROM event_attendees WHERE event_id = event.id) AS attendee_membership_ids
  FROM events event JOIN businesses business ON business.id = event.business_id`;

export function selectEvent(database: Database, eventId: string): Promise<EventRecord | null> {
  return queryOptionalRow(database, `${SELECT_EVENTS} WHERE event.id = $1`, [eventId]);
}

/** Returns the events that may have an occurrence in `range`. A null `membershipId` selects everyone's. */
export function selectEvents(
  database: Database,
  businessId: string,
  membershipId: string | null,
  range: DateRange
): Promise<EventRecord[]> {
  return queryRows(
    database,
    `${SELECT_EVENTS}
     WHERE business_id = $1 AND start_date <= $4
       AND (end_date >= $3 OR (repeat <> 'never' AND coalesce(repeat_until + (end_date - start_date) >= $3, true)))
       AND ($2::uuid IS NULL OR organizer_membership_id = $2
         OR EXISTS (SELECT 1 FROM event_attendees WHERE event_id = event.id AND membership_id = $2))`,
    [businessId, membershipId, range.startDate, range.endDate]
  );
}

export function lockNextDueEvent(transaction: Transaction, now: Date): Promise<EventRecord | null> {
  return queryOptionalRow(
    transaction,
    `${SELECT_EVENTS} WHERE next_reminder_at <= $1 LIMIT 1 FOR NO KEY UPDATE OF event SKIP LOCKED`,
    [now]
  );
}

export async function upsertEvent(
  transaction: Transaction,
  event: EventRecord,
  nextReminderAt: Date | null
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO events (id, business_id, organizer_membership_id, title, venue, notes, is_all_day, start_date, start_time,
       end_date, end_time, repeat, repeat_until, skipped_dates, reminder_minutes, next_reminder_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     ON CONFLICT (id) DO UPDATE SET title = $4, venue = $5, notes = $6, is_all_day = $7, start_date = $8, start_time = $9,
       end_date = $10, end_time = $11, repeat = $12, repeat_until = $13, skipped_dates = $14, reminder_minutes = $15,
       next_reminder_at = $16`,
    [
      event.id,
      event.businessId,
      event.organizerMembershipId,
      event.title,
      event.venue,
      event.notes,
      event.isAllDay,
      event.startDate,
      event.startTime,
      event.endDate,
      event.endTime,
      event.repeat,
      event.repeatUntil,
      event.skippedDates,
      event.reminderMinutes,
      nextReminderAt
    ]
  );
  await executeStatement(
    transaction,
    `WITH removed_attendees AS (DELETE FROM event_attendees WHERE event_id = $2 AND membership_id <> ALL($3))
     INSERT INTO event_attendees (business_id, event_id, membership_id) SELECT $1, $2, unnest($3::uuid[])
     ON CONFLICT DO NOTHING`,
    [event.businessId, event.id, event.attendeeMembershipIds]
  );
}

export async function updateNextReminder(
  transaction: Transaction,
  eventId: string,
  nextReminderAt: Date | null
): Promise<void> {
  await executeStatement(transaction, "UPDATE events SET next_reminder_at = $2 WHERE id = $1", [
    eventId,
    nextReminderAt
  ]);
}

export async function deleteEvent(transaction: Transaction, eventId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM events WHERE id = $1", [eventId]);
}

/** Returns the users who are active members while the calendar module is on. */
export async function selectNotifiableUserIds(
  database: Database,
  membershipIds: string[]
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    `SELECT user_id FROM memberships membership JOIN businesses business ON business.id = membership.business_id
     WHERE membership.id = ANY($1) AND status = 'active' AND 'calendar' = ANY(business.active_modules)`,
    [membershipIds]
  );
  return rows.map(row => row.userId);
}
