import type { Database } from "../../db/query";
import { selectRelationship, type Relationship } from "./relationship_repository";

/** `isBlocked` holds whichever of the two users blocked the other. */
export function getRelationship(
  database: Database,
  userId: string,
  otherUserId: string
): Promise<Relationship> {
  return selectRelationship(database, userId, otherUserId);
}

export async function isBlockedEitherWay(
  database: Database,
  userId: string,
  otherUserId: string
): Promise<boolean> {
  return (await selectRelationship(database, userId, otherUserId)).isBlocked;
}
