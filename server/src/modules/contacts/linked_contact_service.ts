import { isConstraintViolation, type Database, type Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import type { Contact, LinkedParty } from "./contact_schemas";
import {
  insertLinkedContact,
  updateFollowerTag,
  updateLinkedUser,
  upsertLinkedContact
} from "./linked_contact_repository";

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

/** Tags the user's contact, which is added if missing. An archived one stays archived. */
export async function addFollowerContact(
  transaction: Transaction,
  businessId: string,
  userId: string,
  now: Date
): Promise<void> {
  await insertLinkedContact(transaction, {
    businessId,
    linkedUserId: userId,
    linkedBusinessId: null,
    kind: "customer",
    createdAt: now
  });
  await updateFollowerTag(transaction, businessId, userId, true);
}

export function removeFollowerTag(
  transaction: Transaction,
  businessId: string,
  userId: string
): Promise<void> {
  return updateFollowerTag(transaction, businessId, userId, false);
}

/** The caller checks that the user's own act allows the link. */
export async function linkContactToUser(
  database: Database,
  businessId: string,
  contactId: string,
  userId: string
): Promise<Contact> {
  const contact = await updateLinkedUser(database, businessId, contactId, userId).catch(error => {
    if (isConstraintViolation(error, "contacts_business_id_linked_party_id_idx")) return null;
    throw error;
  });
  if (contact) return contact;
  const detail = `contactId ${contactId} or userId ${userId} has another link`;
  throw new ApiError("CONTACT_ALREADY_LINKED", detail);
}
