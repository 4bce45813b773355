import { describe, expect, it } from "vitest";
import {
  addTestLocation,
  addTestMember,
  createTestBusiness,
  removeTestMember
} from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, getBusinessResource, syncSale } from "../support/sales";

async function createSaleToReview(state) {
  const business = await createTestBusiness();
  const cashier = await addTestMember(business, "cashier");
  const line = buildSaleLine(await createTestProduct(business), "1", { discountPct: "50" });
  const sale = buildSale(business, [line], { isCompleted: true });
  if (state === "held") await removeTestMember(business, cashier);
  await syncSale(cashier, sale);
  const approveSale = (user = business.owner) =>
    user.client.post(`${business.path}/sale-reviews/${sale.id}/approval`);
  return { business, cashier, sale, approveSale };
}

describe.each([
  ["flagged", "DISCOUNT_DENIED"],
  ["held", "NOT_A_MEMBER"]
])("a %s sale", (state, reason) => {
  it("is listed with its reason", async () => {
    const { business } = await createSaleToReview(state);
    expect(await getBusinessResource(business, "/sale-reviews")).toMatchObject({
      totalCount: 1,
      items: [{ state, total: "6.00", reasons: [reason] }]
    });
  });

  it("leaves the list once approved", async () => {
    const { business, approveSale } = await createSaleToReview(state);
    await approveSale().expect(204);
    expect((await getBusinessResource(business, "/sale-reviews")).items).toEqual([]);
  });

  it("cannot be approved by a manager of another location", async () => {
    const { business, approveSale } = await createSaleToReview(state);
    const manager = await addTestMember(business, "manager", [await addTestLocation(business)]);
    expect((await approveSale(manager)).body.code).toBe("LOCATION_DENIED");
  });
});

describe("a held sale", () => {
  it("has a receipt before it is approved", async () => {
    const { business, sale } = await createSaleToReview("held");
    expect(await getBusinessResource(business, `/sales/${sale.id}`)).toMatchObject({
      isHeld: true,
      total: "6.00"
    });
  });

  it("posts once when two approvals are concurrent", async () => {
    const { business, approveSale } = await createSaleToReview("held");
    await Promise.all([approveSale().expect(204), approveSale().expect(204)]);
    expect(await getBalance(business, "sales")).toBe("-5.00");
    await expectCleanLedger(business);
  });

  it("is reported to its cashier as recorded after approval", async () => {
    const { cashier, sale, approveSale } = await createSaleToReview("held");
    await approveSale().expect(204);
    expect((await syncSale(cashier, sale)).status).toBe("recorded");
  });
});
