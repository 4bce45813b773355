import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { CallFacts, CallRecord, ParticipantStatus } from "./call_schemas";
import type { TimeKey } from "../../http/pagination";

const CALL_COLUMNS = `
  call.id, call.conversation_id, call.caller_user_id, call.type, call.is_meeting, call.state, call.end_reason,
  call.version, call.started_at, call.answered_at, call.ended_at`;

const SELECT_CALLS = `
  SELECT ${CALL_COLUMNS}, (
    SELECT coalesce(json_agg(json_build_object(
      'userId', user_id, 'status', status, 'deviceId', device_id, 'joinVersion', join_version,
      'missedHeartbeatCount', missed_heartbeat_count) ORDER BY join_version), '[]')
    FROM call_participants WHERE call_id = call.id) AS participants
  FROM calls call`;

export function selectCall(database: Database, callId: string): Promise<CallRecord | null> {
  return queryOptionalRow(database, `${SELECT_CALLS} WHERE id = $1`, [callId]);
}

export function selectLiveCall(
  database: Database,
  conversationId: string
): Promise<CallRecord | null> {
  return queryOptionalRow(
    database,
    `${SELECT_CALLS} WHERE conversation_id = $1 AND ended_at IS NULL`,
    [conversationId]
  );
}

export async function selectLiveCallIds(database: Database): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    "SELECT id FROM calls WHERE ended_at IS NULL"
  );
  return rows.map(row => row.id);
}

/** Returns the calls that any of `userIds` is in or is rung by. */
export function selectCallsOfUsers(database: Database, userIds: string[]): Promise<CallRecord[]> {
  return queryRows(
    database,
    `${SELECT_CALLS} WHERE id IN (
       SELECT call_id FROM call_participants WHERE user_id = ANY($1) AND status IN ('ringing', 'joined'))`,
    [userIds]
  );
}

export async function upsertCall(transaction: Transaction, call: CallRecord): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO calls (id, conversation_id, caller_user_id, type, is_meeting, state, end_reason, version,
       started_at, answered_at, ended_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE SET state = $6, end_reason = $7, version = $8, answered_at = $10, ended_at = $11`,
    [
      call.id,
      call.conversationId,
      call.callerUserId,
      call.type,
      call.isMeeting,
      call.state,
      call.endReason,
      call.version,
      call.startedAt,
      call.answeredAt,
      call.endedAt
    ]
  );
  await executeStatement(
    transaction,
    `INSERT INTO call_participants (call_id, started_at, user_id, status, device_id, join_version, missed_heartbeat_count)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::uuid[], $6::integer[], $7::integer[])
     ON CONFLICT (call_id, user_id) DO UPDATE SET status = excluded.status, device_id = excluded.device_id,
       join_version = excluded.join_version, missed_heartbeat_count = excluded.missed_heartbeat_count
     WHERE call_participants.status <> excluded.status`,
    [
      call.id,
      call.startedAt,
      ...toColumns(call.participants, [
        "userId",
        "status",
        "deviceId",
        "joinVersion",
        "missedHeartbeatCount"
      ])
    ]
  );
}

export async function incrementMissedHeartbeats(
  transaction: Transaction,
  callId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE call_participants SET missed_heartbeat_count = missed_heartbeat_count + 1 WHERE call_id = $1 AND status = 'joined'",
    [callId]
  );
}

export async function resetMissedHeartbeats(
  database: Database,
  callId: string,
  deviceId: string
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE call_participants SET missed_heartbeat_count = 0 WHERE call_id = $1 AND device_id = $2",
    [callId, deviceId]
  );
}

export interface CallLabels {
  groupTitle: string | null;
  businessName: string | null;
}

export function selectCallLabels(
  database: Database,
  conversationId: string
): Promise<CallLabels | null> {
  return queryOptionalRow(
    database,
    `SELECT title AS group_title, (
       SELECT name FROM conversation_members JOIN businesses ON businesses.id = business_id
       WHERE conversation_id = $1) AS business_name
     FROM conversations WHERE id = $1`,
    [conversationId]
  );
}

export function selectPeople(
  database: Database,
  userIds: string[]
): Promise<{ userId: string; name: string; avatarMediaId: string | null }[]> {
  return queryRows(
    database,
    "SELECT id AS user_id, name, avatar_media_id FROM users WHERE id = ANY($1)",
    [userIds]
  );
}

/**
 * Returns those of `userIds` whom `callerUserId` may ring: connections, teammates, and whoever has
 * written to the caller's party in a conversation of two. A block rules each of them out.
 */
export async function selectRingableUserIds(
  database: Database,
  caller: { userId: string; partyId: string; conversationId: string },
  userIds: string[]
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM visible_users($1) callee WHERE id = ANY($4) AND (
       EXISTS (SELECT 1 FROM connected_pairs WHERE user_id = $1 AND other_user_id = callee.id)
       OR EXISTS (SELECT 1 FROM teammate_pairs WHERE user_id = $1 AND other_user_id = callee.id)
       OR EXISTS (
         SELECT 1 FROM conversation_members own
         JOIN conversations conversation ON conversation.id = own.conversation_id AND conversation.kind <> 'group'
         JOIN conversation_members other ON other.conversation_id = own.conversation_id AND other.party_id <> $2
         WHERE own.party_id = $2 AND other.has_written AND (other.party_id = callee.id OR conversation.id = $3)))`,
    [caller.userId, caller.partyId, caller.conversationId, userIds]
  );
  return rows.map(row => row.id);
}

export type HistoryRow = CallFacts & { status: ParticipantStatus };

export function selectCallHistory(
  database: Database,
  filter: { userId: string; isMissedOnly: boolean },
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<HistoryRow[]> {
  return queryRows(
    database,
    `SELECT ${CALL_COLUMNS}, participant.status
     FROM call_participants participant JOIN calls call ON call.id = participant.call_id
     WHERE participant.user_id = $1 AND participant.status <> 'answeredByOther'
       AND (NOT $2 OR participant.status = 'missed')
       AND ($3::timestamptz IS NULL OR (participant.started_at, participant.call_id) < ($3, $4))
     ORDER BY participant.started_at DESC, participant.call_id DESC LIMIT $5`,
    [filter.userId, filter.isMissedOnly, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}
