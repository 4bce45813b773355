import { executeStatement, queryOptionalRow, type Database } from "../../db/query";

export interface FeedOwner {
  businessId: string;
  userId: string;
}

export function selectFeed(
  database: Database,
  owner: FeedOwner
): Promise<{ id: string; lastReadAt: string | null } | null> {
  return queryOptionalRow(
    database,
    "SELECT id, last_read_at FROM calendar_feeds WHERE business_id = $1 AND user_id = $2",
    [owner.businessId, owner.userId]
  );
}

export async function insertFeed(database: Database, owner: FeedOwner): Promise<void> {
  await executeStatement(
    database,
    "INSERT INTO calendar_feeds (business_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [owner.businessId, owner.userId]
  );
}

export async function deleteFeed(database: Database, owner: FeedOwner): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM calendar_feeds WHERE business_id = $1 AND user_id = $2",
    [owner.businessId, owner.userId]
  );
}

export function updateLastReadAt(
  database: Database,
  feedId: string,
  now: Date
): Promise<FeedOwner | null> {
  return queryOptionalRow(
    database,
    "UPDATE calendar_feeds SET last_read_at = $2 WHERE id = $1 RETURNING business_id, user_id",
    [feedId, now]
  );
}
