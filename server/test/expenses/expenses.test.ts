import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { buildExpense, postExpense } from "../support/finances";
import { getBalance } from "../support/ledger";
import { uploadPhoto } from "../support/media";
import { context } from "../support/test_server";

function getBalances(business) {
  return Promise.all(
    ["expense:supplies", "taxPaid", "bank"].map(accountKey => getBalance(business, accountKey))
  );
}

describe("recording an expense", () => {
  it("posts its net amount, its tax and the payment", async () => {
    const business = await createTestBusiness();
    await postExpense(business, buildExpense(business)).expect(200);
    expect(await getBalances(business)).toEqual(["10.00", "2.00", "-12.00"]);
  });

  it("posts the tax as cost for a business that is not tax-registered", async () => {
    const business = await createTestBusiness({ isTaxRegistered: false });
    await postExpense(business, buildExpense(business)).expect(200);
    expect(await getBalances(business)).toEqual(["12.00", "0.00", "-12.00"]);
  });

  it("posts once when it is sent twice concurrently", async () => {
    const business = await createTestBusiness();
    const expense = buildExpense(business);
    await Promise.all([
      postExpense(business, expense).expect(200),
      postExpense(business, expense).expect(200)
    ]);
    expect(await getBalance(business, "bank")).toBe("-12.00");
  });

  it("posts an earlier date at noon in the business's time zone", async () => {
    const business = await createTestBusiness({ timeZone: "Pacific/Auckland" });
    const { body } = await postExpense(business, buildExpense(business, { date: "2026-06-01" }));
    const { rows } = await context.pool.query(
      "SELECT occurred_at FROM journal_entries WHERE source_id = $1",
      [body.id]
    );
    expect(rows).toEqual([{ occurred_at: "2026-06-01T00:00:00.000Z" }]);
  });

  it.each([
    [{ amount: "0", tax: null }, "amount"],
    [{ amount: "12.005" }, "amount"],
    [{ amount: "abc" }, "amount"],
    [{ tax: "12.00" }, "tax"],
    [{ date: "2026-06-16" }, "date"],
    [{ accountKey: "sales" }, "accountKey"]
  ])("refuses %j on field %s", async (overrides, field) => {
    const business = await createTestBusiness();
    expect((await postExpense(business, buildExpense(business, overrides))).body).toMatchObject({
      status: 422,
      field
    });
  });
});

describe("reversing an expense", () => {
  it("undoes its entry once when it is requested twice concurrently", async () => {
    const business = await createTestBusiness();
    const { body } = await postExpense(business, buildExpense(business));
    await Promise.all(
      [1, 2].map(() =>
        business.owner.client.post(`${business.path}/expenses/${body.id}/reversal`).expect(204)
      )
    );
    expect(await getBalances(business)).toEqual(["0.00", "0.00", "0.00"]);
  });
});

describe("reading expenses", () => {
  it("lists only the member's locations", async () => {
    const business = await createTestBusiness();
    const branchId = await addTestLocation(business);
    await postExpense(business, buildExpense(business));
    await postExpense(
      business,
      buildExpense(business, { locationId: branchId, description: "Branch bags" })
    );
    const manager = await addTestMember(business, "manager", [branchId]);
    expect((await manager.client.get(`${business.path}/expenses`)).body.items).toMatchObject([
      { description: "Branch bags" }
    ]);
  });

  it.each([
    ["manager", 200],
    ["cashier", 404]
  ])("answers a %s's request for the receipt photo with %i", async (roleKind, status) => {
    const business = await createTestBusiness();
    const photo = await uploadPhoto(business.owner);
    await postExpense(business, buildExpense(business, { receiptMediaId: photo.id })).expect(200);
    const member = await addTestMember(business, roleKind);
    expect((await member.client.get(`/media/${photo.id}`)).status).toBe(status);
  });
});
