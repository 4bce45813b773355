import { expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { findOrCreateLinkedContact } from "../../src/modules/contacts/linked_contact_service";
import { openOrAddToLead } from "../../src/modules/crm/inbound_lead_service";
import { createTestBusiness } from "../support/businesses";
import { clock, context } from "../support/test_server";
import { createTestUser } from "../support/users";

function linkContact(business, party, kind: "customer" | "supplier" = "customer") {
  return runInTransaction(context.pool, transaction =>
    findOrCreateLinkedContact(transaction, business.id, party, kind, clock.getNow())
  );
}

it("creates one contact for concurrent links to one user", async () => {
  const [business, { userId }] = await Promise.all([createTestBusiness(), createTestUser()]);
  const contacts = await Promise.all([1, 2, 3, 4].map(() => linkContact(business, { userId })));
  expect(new Set(contacts.map(contact => contact.id)).size).toBe(1);
});

it("does not copy a user's email address", async () => {
  const [business, { userId }] = await Promise.all([createTestBusiness(), createTestUser()]);
  expect(await linkContact(business, { userId })).toMatchObject({
    linkedUserId: userId,
    email: ""
  });
});

it("makes a business that is both customer and supplier a partner", async () => {
  const [business, other] = await Promise.all([createTestBusiness(), createTestBusiness()]);
  const { id } = await linkContact(business, { businessId: other.id });
  expect(await linkContact(business, { businessId: other.id }, "supplier")).toMatchObject({
    id,
    kind: "partner",
    linkedBusinessId: other.id
  });
});

it("opens one lead for concurrent enquiries of one contact", async () => {
  const [business, { userId }] = await Promise.all([createTestBusiness(), createTestUser()]);
  const contact = await linkContact(business, { userId });
  const inbound = { businessId: business.id, contactId: contact.id, title: "Bread" };
  const results = await Promise.all(
    [1, 2, 3].map(() =>
      runInTransaction(context.pool, transaction =>
        openOrAddToLead(transaction, { ...inbound, source: "enquiry" }, clock.getNow())
      )
    )
  );
  expect(results.map(result => result.isNew).sort()).toEqual([false, false, true]);
});
