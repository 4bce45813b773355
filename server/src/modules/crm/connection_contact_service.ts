import type { ConnectionContactInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import type { Contact } from "../contacts/contact_schemas";
import { getContact } from "../contacts/contact_service";
import { findOrCreateLinkedContact, linkContactToUser } from "../contacts/linked_contact_service";
import { getRelationship } from "../social/relationship_service";
import { getListedUser } from "../users/user_service";

/** Accepting the member's connection is the user's own act that allows the link. */
export async function linkConnection(
  context: ServerContext,
  member: Member,
  { userId, contactId }: ConnectionContactInput
): Promise<Contact> {
  const businessId = member.business.id;
  await getListedUser(context.pool, member.userId, userId);
  if (!(await getRelationship(context.pool, member.userId, userId)).isConnected) {
    const detail = `userId ${userId} is not a connection of userId ${member.userId}`;
    throw new ApiError("CONTACT_NOT_A_CONNECTION", detail);
  }
  if (contactId) {
    await getContact(context, member, contactId);
    return linkContactToUser(context.pool, businessId, contactId, userId);
  }
  return runInTransaction(context.pool, transaction =>
    findOrCreateLinkedContact(
      transaction,
      businessId,
      { userId },
      "customer",
      context.clock.getNow()
    )
  );
}
