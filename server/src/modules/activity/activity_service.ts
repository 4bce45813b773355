import type { Transaction } from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import { insertActivityEntry } from "./activity_repository";
import type { NewActivity } from "./activity_schemas";

/** Logs that `member` changed roles, prices, stock or money. */
export function recordActivity(
  transaction: Transaction,
  member: Member,
  activity: NewActivity
): Promise<void> {
  return insertActivityEntry(transaction, member.business.id, member.userId, activity);
}
