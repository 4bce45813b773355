import {
  executeStatement,
  prepareStatement,
  queryRow,
  queryRows,
  type Database
} from "../../db/query";

/** Whether the user of `other` shows presence to the user of `member`. Writing to a stranger is not enough. */
export const SHARES_PRESENCE = `(other.has_written
  OR EXISTS (SELECT 1 FROM connected_pairs WHERE user_id = member.user_id AND other_user_id = other.user_id)
  OR EXISTS (SELECT 1 FROM teammate_pairs WHERE user_id = member.user_id AND other_user_id = other.user_id))`;

const SELECT_PRESENCE_VIEWERS = prepareStatement(
  `SELECT member.user_id, member.conversation_id
   FROM conversation_members other
   JOIN conversations conversation ON conversation.id = other.conversation_id AND kind = 'direct'
   JOIN conversation_members member ON member.conversation_id = conversation.id AND member.party_id <> $1
   WHERE other.party_id = $1 AND ${SHARES_PRESENCE}
     AND member.user_id NOT IN (SELECT other_user_id FROM blocked_pairs WHERE user_id = $1)`
);

export function selectPresenceViewers(
  database: Database,
  userId: string
): Promise<{ userId: string; conversationId: string }[]> {
  return queryRows(database, SELECT_PRESENCE_VIEWERS, [userId]);
}

export async function upsertLastSeenAt(
  database: Database,
  userId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO user_presence (user_id, last_seen_at) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET last_seen_at = $2`,
    [userId, now]
  );
}

export function selectUserName(database: Database, userId: string): Promise<{ name: string }> {
  return queryRow(database, "SELECT name FROM users WHERE id = $1", [userId]);
}
