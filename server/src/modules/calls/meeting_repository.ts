import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { MeetingRecord } from "./meeting_schemas";

const MEETING_COLUMNS =
  "id, conversation_id, organizer_user_id, title, starts_at, ends_at, is_cancelled";

export async function insertMeeting(
  transaction: Transaction,
  meeting: Omit<MeetingRecord, "isCancelled">
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO meetings (id, conversation_id, organizer_user_id, title, starts_at, ends_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [
      meeting.id,
      meeting.conversationId,
      meeting.organizerUserId,
      meeting.title,
      meeting.startsAt,
      meeting.endsAt
    ]
  );
}

export function selectMeeting(
  database: Database,
  meetingId: string
): Promise<MeetingRecord | null> {
  return queryOptionalRow(database, `SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = $1`, [
    meetingId
  ]);
}

/** Includes the conversations of the user's businesses, whatever the user's role allows. */
export function selectMeetingsEndingAfter(
  database: Database,
  userId: string,
  time: Date,
  rowLimit: number
): Promise<MeetingRecord[]> {
  return queryRows(
    database,
    `SELECT ${MEETING_COLUMNS} FROM meetings
     WHERE NOT is_cancelled AND ends_at > $2 AND conversation_id IN (
       SELECT conversation_id FROM conversation_members WHERE party_id IN (
         SELECT $1::uuid UNION ALL SELECT business_id FROM memberships WHERE user_id = $1 AND status = 'active'))
     ORDER BY starts_at, id LIMIT $3`,
    [userId, time, rowLimit]
  );
}

export async function updateCancelled(transaction: Transaction, meetingId: string): Promise<void> {
  await executeStatement(transaction, "UPDATE meetings SET is_cancelled = true WHERE id = $1", [
    meetingId
  ]);
}

/** Returns the meeting only the first time, and only if it is not cancelled. */
export function claimReminder(
  transaction: Transaction,
  meetingId: string
): Promise<MeetingRecord | null> {
  return queryOptionalRow(
    transaction,
    `UPDATE meetings SET is_reminded = true WHERE id = $1 AND NOT is_reminded AND NOT is_cancelled RETURNING ${MEETING_COLUMNS}`,
    [meetingId]
  );
}
