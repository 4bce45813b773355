import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";
import { clock } from "../support/test_server";

async function getSummary(business, user = business.owner) {
  const { body } = await user.client
    .get(`${business.path}/workspace`)
    .query({ locationId: business.locationId })
    .expect(200);
  return body;
}

async function recordTakings(business, amountsByTime) {
  const product = await createTestProduct(business, { type: "service", price: "1", taxRate: "0" });
  for (const [createdAt, amount] of Object.entries(amountsByTime)) {
    await syncSale(
      business.owner,
      buildSale(business, [buildSaleLine(product, amount)], { createdAt })
    );
  }
}

describe("GET /businesses/{businessId}/workspace", () => {
  it("totals each day in the business's time zone", async () => {
    clock.setTime("2026-10-02T03:00:00Z");
    const business = await createTestBusiness({ timeZone: "America/Costa_Rica" });
    await recordTakings(business, {
      "2026-10-01T00:01:00Z": "10",
      "2026-10-01T16:00:00Z": "7",
      "2026-10-02T00:01:00Z": "5"
    });
    expect((await getSummary(business)).dailySales.slice(-2)).toEqual([
      { date: "2026-09-30", total: "10.00" },
      { date: "2026-10-01", total: "12.00" }
    ]);
  });

  it("totals last week's day only up to the current time of day", async () => {
    clock.setTime("2026-06-15T12:00:00Z");
    const business = await createTestBusiness();
    await recordTakings(business, { "2026-06-08T11:00:00Z": "3", "2026-06-08T13:00:00Z": "9" });
    expect((await getSummary(business)).lastWeekTotal).toBe("3.00");
  });

  it("omits takings for a cashier", async () => {
    const business = await createTestBusiness();
    expect(await getSummary(business, await addTestMember(business, "cashier"))).toMatchObject({
      dailySales: null,
      lastWeekTotal: null
    });
  });

  it("counts products at or below their reorder level", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { openingQuantity: "5", reorderLevel: "5" });
    await createTestProduct(business, { openingQuantity: "6", reorderLevel: "5" });
    expect((await getSummary(business)).lowStockCount).toBe(1);
  });
});
