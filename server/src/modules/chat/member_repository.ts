import type { GroupDetailsInput, MessageMarks } from "@tradehall/shared";
import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { ConversationKind, Participation, SettingsInput } from "./conversation_schemas";
import type { StatusInput } from "./message_schemas";

/** Returns the id of the conversation with `partyKey`, which is locked. */
export async function upsertPairConversation(
  transaction: Transaction,
  kind: ConversationKind,
  partyKey: string,
  now: Date
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO conversations (kind, party_key, last_message_at) VALUES ($1, $2, $3)
     ON CONFLICT (party_key) DO UPDATE SET kind = excluded.kind
     RETURNING id`,
    [kind, partyKey, now]
  );
  return id;
}

/** Returns false if a conversation with this id exists. */
export async function insertGroup(
  transaction: Transaction,
  group: { id: string; title: string },
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO conversations (id, kind, title, last_message_at) VALUES ($1, 'group', $2, $3)
     ON CONFLICT (id) DO NOTHING`,
    [group.id, group.title, now]
  );
  return rowCount === 1;
}

/** Returns whether anything changed. */
export async function updateGroupDetails(
  transaction: Transaction,
  conversationId: string,
  details: GroupDetailsInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `UPDATE conversations SET title = $2, picture_media_id = $3
     WHERE id = $1 AND (title, picture_media_id) IS DISTINCT FROM ($2, $3)`,
    [conversationId, details.title, details.pictureMediaId]
  );
  return rowCount === 1;
}

/** The earlier messages count as read for a new member. Existing members are left as they are. */
export async function insertMembers(
  transaction: Transaction,
  conversationId: string,
  parties: { userId?: string; businessId?: string }[],
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO conversation_members (conversation_id, user_id, business_id, delivered_number, read_number, joined_at)
     SELECT id, party.user_id, party.business_id, last_number, last_number, $4
     FROM conversations, unnest($2::uuid[], $3::uuid[]) AS party (user_id, business_id)
     WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [
      conversationId,
      parties.map(party => party.userId),
      parties.map(party => party.businessId),
      now
    ]
  );
}

export async function deleteMember(
  transaction: Transaction,
  conversationId: string,
  userId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM conversation_members WHERE conversation_id = $1 AND party_id = $2",
    [conversationId, userId]
  );
}

export async function updateIsAdmin(
  transaction: Transaction,
  conversationId: string,
  userId: string,
  isAdmin: boolean
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE conversation_members SET is_admin = $3 WHERE conversation_id = $1 AND party_id = $2",
    [conversationId, userId, isAdmin]
  );
}

/** Returns an admin if the group has one, and otherwise its longest-standing member. */
export function selectSeniorMember(
  transaction: Transaction,
  conversationId: string
): Promise<{ userId: string; isAdmin: boolean } | null> {
  return queryOptionalRow(
    transaction,
    `SELECT user_id, is_admin FROM conversation_members WHERE conversation_id = $1
     ORDER BY is_admin DESC, joined_at, party_id LIMIT 1`,
    [conversationId]
  );
}

export async function selectVisibleUserIds(
  database: Database,
  viewerId: string,
  userIds: string[]
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    "SELECT id FROM visible_users($1) WHERE id = ANY($2)",
    [viewerId, userIds]
  );
  return rows.map(row => row.id);
}

export async function updateSettings(
  database: Database,
  { conversationId, partyId }: Participation,
  settings: SettingsInput
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE conversation_members
     SET is_pinned = coalesce($3, is_pinned), is_muted = coalesce($4, is_muted), is_archived = coalesce($5, is_archived)
     WHERE conversation_id = $1 AND party_id = $2`,
    [conversationId, partyId, settings.isPinned, settings.isMuted, settings.isArchived]
  );
}

const UPDATE_MARKS = prepareStatement(
  `WITH mark AS (
     SELECT least($3, last_number) AS number,
       CASE WHEN $4 THEN read_number ELSE delivered_number END AS previous_number
     FROM conversations JOIN conversation_members ON conversation_id = id
     WHERE id = $1 AND party_id = $2
   ), next_sequence AS (
     UPDATE conversations SET sequence = sequence + 1 FROM mark WHERE id = $1 AND number > previous_number
   )
   UPDATE conversation_members
   SET delivered_number = greatest(delivered_number, number),
     read_number = CASE WHEN $4 THEN number ELSE read_number END
   FROM mark WHERE conversation_id = $1 AND party_id = $2 AND number > previous_number
   RETURNING delivered_number, read_number, ARRAY(
     SELECT DISTINCT sender_id FROM messages
     WHERE conversation_id = $1 AND messages.number > previous_number AND messages.number <= mark.number
   ) AS sender_ids`
);

/** Moves a mark forward. Returns null if it did not move, and otherwise who wrote what it passed. */
export function updateMarks(
  transaction: Transaction,
  partyId: string,
  { conversationId, number, status }: StatusInput
): Promise<(MessageMarks & { senderIds: string[] }) | null> {
  const values = [conversationId, partyId, number, status === "read"];
  return queryOptionalRow(transaction, UPDATE_MARKS, values);
}
