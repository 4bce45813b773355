import { randomUUID } from "node:crypto";
import { contactInputSchema } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { addContact } from "../../src/modules/contacts/contact_service";

/** Returns the id of a new customer. */
export async function addDemoCustomer(
  context: ServerContext,
  owner: Member,
  details: { name: string; address?: string; phone?: string }
): Promise<string> {
  const id = randomUUID();
  await addContact(context, owner, {
    ...contactInputSchema.parse({ ...details, kind: "customer" }),
    id
  });
  return id;
}
