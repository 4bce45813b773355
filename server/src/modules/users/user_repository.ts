import type { ProfileInput } from "@tradehall/shared";
import { executeStatement, queryRow, type Database, type Transaction } from "../../db/query";
import type { UserRecord } from "./user_schemas";

export async function upsertUser(
  transaction: Transaction,
  email: string,
  createdAt: Date
): Promise<string> {
  const user = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, createdAt]
  );
  return user.id;
}

export function selectUser(database: Database, userId: string): Promise<UserRecord> {
  return queryRow(
    database,
    "SELECT id, email, name, headline, avatar_media_id, created_at FROM users WHERE id = $1",
    [userId]
  );
}

export async function updateUserProfile(
  transaction: Transaction,
  userId: string,
  profile: ProfileInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE users SET name = $2, headline = $3, avatar_media_id = $4 WHERE id = $1",
    [userId, profile.name, profile.headline, profile.avatarMediaId]
  );
}
