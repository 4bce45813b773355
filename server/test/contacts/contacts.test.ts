import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { createTestContact, postContact } from "../support/contacts";

async function listNames(business, query = {}) {
  const { body } = await business.owner.client
    .get(`${business.path}/contacts`)
    .query(query)
    .expect(200);
  return body.items.map(contact => contact.name);
}

describe("adding a contact", () => {
  it("creates one contact when it is retried", async () => {
    const business = await createTestBusiness();
    const { id } = await createTestContact(business);
    await createTestContact(business, { id });
    expect(await listNames(business)).toEqual(["Grace Hopper"]);
  });

  it("returns 409 ID_CONFLICT for the id of another business's contact", async () => {
    const { id } = await createTestContact(await createTestBusiness());
    expect((await postContact(await createTestBusiness(), { id })).body.code).toBe("ID_CONFLICT");
  });

  it("keeps one of the tags that differ only in case", async () => {
    const contact = await createTestContact(await createTestBusiness(), {
      tags: ["Trade", "trade", "VIP"]
    });
    expect(contact.tags).toEqual(["Trade", "VIP"]);
  });

  it("returns 422 for a malformed email", async () => {
    const { body } = await postContact(await createTestBusiness(), { email: "grace@" });
    expect(body).toMatchObject({ status: 422, field: "email" });
  });

  it.each([
    ["customer", 200],
    ["supplier", 403]
  ])("answers a cashier who adds a %s with %i", async (kind, expectedStatus) => {
    const business = await createTestBusiness();
    const cashier = await addTestMember(business, "cashier");
    expect((await postContact(business, { kind }, cashier)).status).toBe(expectedStatus);
  });
});

describe("the contact list", () => {
  it.each([
    [{ search: "hopp" }, ["Grace Hopper"]],
    [{ search: "0770 0900123" }, ["Grace Hopper"]],
    [{ search: "@mill" }, ["Mill Farm"]],
    [{ search: "%" }, []],
    [{ kind: "supplier" }, ["Mill Farm"]],
    [{ tag: "VIP" }, ["Grace Hopper"]]
  ])("filters by %j", async (query, expectedNames) => {
    const business = await createTestBusiness();
    await createTestContact(business, { phone: "07700 900123", tags: ["VIP"] });
    await createTestContact(business, {
      name: "Mill Farm",
      kind: "supplier",
      email: "orders@mill.test"
    });
    expect(await listNames(business, query)).toEqual(expectedNames);
  });

  it("lists an archived contact only with status archived", async () => {
    const business = await createTestBusiness();
    const { id } = await createTestContact(business);
    await business.owner.client
      .put(`${business.path}/contacts/${id}/archived`)
      .send({ isArchived: true })
      .expect(200);
    expect([await listNames(business), await listNames(business, { status: "archived" })]).toEqual([
      [],
      ["Grace Hopper"]
    ]);
  });

  it("lists the tags by use", async () => {
    const business = await createTestBusiness();
    await createTestContact(business, { tags: ["Local", "Trade"] });
    await createTestContact(business, { tags: ["Trade"] });
    expect((await business.owner.client.get(`${business.path}/contact-tags`)).body.tags).toEqual([
      "Trade",
      "Local"
    ]);
  });
});

describe("editing a contact", () => {
  it("stores the new details", async () => {
    const business = await createTestBusiness();
    const contact = await createTestContact(business);
    const edited = { ...contact, address: "1 Quay Street", taxNumber: "GB123456789" };
    await business.owner.client
      .put(`${business.path}/contacts/${contact.id}`)
      .send(edited)
      .expect(200);
    expect(
      (await business.owner.client.get(`${business.path}/contacts/${contact.id}`)).body
    ).toEqual(edited);
  });

  it("returns 404 for another business's contact", async () => {
    const business = await createTestBusiness();
    const contact = await createTestContact(await createTestBusiness());
    const response = await business.owner.client
      .put(`${business.path}/contacts/${contact.id}`)
      .send(contact);
    expect(response.status).toBe(404);
  });
});
