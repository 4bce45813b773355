import type { Database, Transaction } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import type { Contact, LinkedParty } from "./contact_schemas";
import { selectLinkedContact, upsertLinkedContact } from "./linked_contact_repository";

/**
 * Returns the one contact that `businessId` has for `party`, locked and no longer archived. A
 * customer who becomes a supplier too, or the reverse, becomes a partner. Pass a `userId` only for
 * that user's own act, because it lets campaigns reach them.
 */
export async function findOrCreateLinkedContact(
  transaction: Transaction,
  businessId: string,
  party: LinkedParty,
  kind: "customer" | "supplier",
  now: Date
): Promise<Contact> {
  const contact = await upsertLinkedContact(transaction, {
    businessId,
    linkedUserId: party.userId ?? null,
    linkedBusinessId: "businessId" in party ? party.businessId : null,
    kind,
    createdAt: now
  });
  return requireRecord(contact, `party ${JSON.stringify(party)}`);
}

/** `partyId` is the id of a user or of a business. */
export function findLinkedContact(
  database: Database,
  businessId: string,
  partyId: string
): Promise<Contact | null> {
  return selectLinkedContact(database, businessId, partyId);
}
