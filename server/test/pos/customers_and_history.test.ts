import pg from "pg";
import { describe, expect, it, vi } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import {
  buildRefund,
  buildSale,
  buildSaleLine,
  createTestCustomer,
  getBusinessResource,
  postRefund,
  syncSale
} from "../support/sales";
import { context } from "../support/test_server";

async function createShop() {
  const business = await createTestBusiness();
  const product = await createTestProduct(business);
  const customer = await createTestCustomer(business);
  const sale = buildSale(business, [buildSaleLine(product, "2")], {
    contactId: customer.id,
    tenders: [
      { method: "card", amount: "9.00" },
      { method: "account", amount: "15.00" }
    ],
    cashReceived: null
  });
  return { business, sale, accountPath: `/contacts/${customer.id}/account` };
}

describe("an on-account sale", () => {
  it("shows in the customer's balance", async () => {
    const { business, sale, accountPath } = await createShop();
    await syncSale(business.owner, sale);
    expect(await getBusinessResource(business, accountPath)).toMatchObject({
      balance: "15.00",
      sales: [{ id: sale.id }]
    });
    await expectCleanLedger(business);
  });

  it("is left out of the balance for a member of another location", async () => {
    const { business, sale, accountPath } = await createShop();
    await syncSale(business.owner, sale);
    const cashier = await addTestMember(business, "cashier", [await addTestLocation(business)]);
    expect((await cashier.client.get(business.path + accountPath)).body).toEqual({
      balance: "0.00",
      sales: []
    });
  });

  it("is refunded to the account before any money is paid out", async () => {
    const { business, sale, accountPath } = await createShop();
    await syncSale(business.owner, sale);
    await postRefund(business, sale, buildRefund(sale, "1", { method: "card" })).expect(204);
    expect((await getBusinessResource(business, accountPath)).balance).toBe("3.00");
    expect(await getBalance(business, "card")).toBe("9.00");
    await expectCleanLedger(business);
  });

  it("is refused without a customer", async () => {
    const { business, sale } = await createShop();
    expect((await syncSale(business.owner, { ...sale, contactId: null })).problem.code).toBe(
      "CUSTOMER_REQUIRED"
    );
  });

  it("is refused with another business's customer", async () => {
    const { business, sale } = await createShop();
    const contact = await createTestCustomer(await createTestBusiness());
    expect((await syncSale(business.owner, { ...sale, contactId: contact.id })).problem.code).toBe(
      "CONTACT_UNKNOWN"
    );
  });
});

describe("the sale history", () => {
  it.each([
    ["0001-k3", 1],
    ["oat", 1],
    ["hopper", 1],
    ["24,00", 1],
    ["bread", 0],
    ["%", 0]
  ])("matches search %s %i times", async (search, expectedCount) => {
    const { business, sale } = await createShop();
    await syncSale(business.owner, sale);
    const query = new URLSearchParams({ locationId: business.locationId, search });
    expect((await getBusinessResource(business, `/sales?${query}`)).items).toHaveLength(
      expectedCount
    );
  });

  it("finds a sale by a name that hundreds of contacts share", async () => {
    const { business, sale } = await createShop();
    await syncSale(business.owner, sale);
    await context.pool.query(
      `INSERT INTO contacts (id, business_id, name, kind, created_at)
       SELECT gen_random_uuid(), $1, 'Hopper ' || number, 'customer', now() FROM generate_series(1, 200) number`,
      [sale.businessId]
    );
    const query = new URLSearchParams({ locationId: business.locationId, search: "hopper" });
    expect((await getBusinessResource(business, `/sales?${query}`)).items).toMatchObject([
      { id: sale.id }
    ]);
  });

  it("leaves the cost out of a sale's lines", async () => {
    const { business, sale } = await createShop();
    await syncSale(business.owner, sale);
    expect((await getBusinessResource(business, `/sales/${sale.id}`)).lines[0]).not.toHaveProperty(
      "unitCost"
    );
  });
});

it("records a paid three-line sale with a customer in at most 15 statements", async () => {
  const { business, sale } = await createShop();
  await syncSale(business.owner, sale);
  const products = await Promise.all([1, 2, 3].map(() => createTestProduct(business)));
  const nextSale = buildSale(
    business,
    products.map(product => buildSaleLine(product)),
    { shift: sale.shift, contactId: sale.contactId }
  );
  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  const { status } = await syncSale(business.owner, nextSale);
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  expect(status).toBe("recorded");
  expect(statementCount).toBeLessThanOrEqual(15);
});
