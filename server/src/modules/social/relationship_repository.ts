import { queryRow, type Database } from "../../db/query";

export interface Relationship {
  isBlocked: boolean;
  isConnected: boolean;
  isTeammate: boolean;
}

export function selectRelationship(
  database: Database,
  userId: string,
  otherUserId: string
): Promise<Relationship> {
  return queryRow(
    database,
    `SELECT
       EXISTS (SELECT 1 FROM blocked_pairs WHERE user_id = $1 AND other_user_id = $2) AS is_blocked,
       EXISTS (SELECT 1 FROM connected_pairs WHERE user_id = $1 AND other_user_id = $2) AS is_connected,
       EXISTS (SELECT 1 FROM teammate_pairs WHERE user_id = $1 AND other_user_id = $2) AS is_teammate`,
    [userId, otherUserId]
  );
}
