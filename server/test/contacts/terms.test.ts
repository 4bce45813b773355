import { expect, it } from "vitest";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { createTestContact, postContact } from "../support/contacts";

it("keeps a contact's terms when an edit omits them", async () => {
  const business = await createTestBusiness();
  const terms = { paymentTermDays: 7, discountPct: "5" };
  const contact = await createTestContact(business, terms);
  const { body } = await business.owner.client
    .put(`${business.path}/contacts/${contact.id}`)
    .send({ name: "Ada", kind: "customer" });
  expect(body).toMatchObject(terms);
});

it("returns 403 when a cashier adds a customer with a standing discount", async () => {
  const business = await createTestBusiness();
  const cashier = await addTestMember(business, "cashier");
  expect((await postContact(business, { discountPct: "5" }, cashier)).status).toBe(403);
});
