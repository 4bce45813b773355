import { randomUUID } from "node:crypto";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { insertContact } from "./contact_repository";
import { selectContactByDetails } from "./visitor_contact_repository";

/** Returns the contact's id. A visitor's details are unverified, so an existing contact is never changed. */
export async function findOrCreateVisitorContact(
  transaction: Transaction,
  businessId: string,
  visitor: { name: string; email: string; phone: string },
  now: Date
): Promise<string> {
  await acquireTransactionLock(
    transaction,
    `visitorContact:${businessId}:${visitor.email || visitor.phone}`
  );
  const contact = await selectContactByDetails(transaction, businessId, visitor);
  if (contact) return contact.id;
  const id = randomUUID();
  await insertContact(
    transaction,
    businessId,
    { ...visitor, id, kind: "customer", address: "", taxNumber: "", tags: [] },
    now
  );
  return id;
}
