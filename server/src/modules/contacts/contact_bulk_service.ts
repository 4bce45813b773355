import type { NewContactInput } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import { selectAllContacts, upsertContacts } from "./contact_bulk_repository";

/** Returns every contact, archived ones included, oldest first. */
export function listAllContacts(
  database: Database,
  businessId: string
): Promise<(NewContactInput & { isArchived: boolean })[]> {
  return selectAllContacts(database, businessId);
}

/** Creates or updates by id. */
export function saveContacts(
  transaction: Transaction,
  businessId: string,
  contacts: NewContactInput[],
  now: Date
): Promise<void> {
  return upsertContacts(transaction, businessId, contacts, now);
}
