import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";
import { buildCount, getQuantity, postOperation } from "../support/stock";
import { clock } from "../support/test_server";

function getTime(hour) {
  return `2026-06-15T${String(hour).padStart(2, "0")}:00:00.000Z`;
}

/** Stock is 10 at a cost of 4.00 since 01:00, and the time is 12:00. */
async function createShop() {
  const business = await createTestBusiness();
  clock.setTime(getTime(1));
  const product = await createTestProduct(business, { openingQuantity: "10" });
  clock.setTime(getTime(12));
  return {
    business,
    product,
    syncCount: (qty, hour) =>
      postOperation(business, "counts", buildCount(business, product, qty, getTime(hour))).expect(
        200
      ),
    syncOfflineSale: (qty, hour) =>
      syncSale(
        business.owner,
        buildSale(business, [buildSaleLine(product, qty)], {
          isCompleted: true,
          createdAt: getTime(hour)
        })
      )
  };
}

describe("a stock count", () => {
  it("returns the difference and its value", async () => {
    const { syncCount } = await createShop();
    expect((await syncCount("7", 10)).body).toMatchObject({
      valueChange: "-12.00",
      lines: [{ qty: "7", delta: "-3" }]
    });
  });

  it("stays at the counted quantity when an earlier sale syncs after it", async () => {
    const { business, product, syncCount, syncOfflineSale } = await createShop();
    await syncCount("8", 10);
    await syncOfflineSale("2", 9);
    expect(await getQuantity(business, product)).toBe("8");
    await expectCleanLedger(business);
  });

  it("moves a late sale's cost from stock adjustments to cost of goods sold", async () => {
    const { business, syncCount, syncOfflineSale } = await createShop();
    await syncCount("8", 10);
    await syncOfflineSale("2", 9);
    expect([
      await getBalance(business, "stockAdjustments"),
      await getBalance(business, "costOfGoodsSold")
    ]).toEqual(["0.00", "8.00"]);
  });

  it("keeps the sales that occurred after it", async () => {
    const { business, product, syncCount, syncOfflineSale } = await createShop();
    await syncOfflineSale("3", 11);
    await syncCount("8", 10);
    expect(await getQuantity(business, product)).toBe("5");
  });

  it("changes nothing when a later count has already synced", async () => {
    const { business, product, syncCount } = await createShop();
    await syncCount("6", 11);
    const { body } = await syncCount("9", 10);
    expect([body.lines[0].delta, await getQuantity(business, product)]).toEqual([null, "6"]);
  });

  it("cancels late sales even when it found no difference", async () => {
    const { business, product, syncCount, syncOfflineSale } = await createShop();
    await syncCount("10", 10);
    await syncOfflineSale("2", 9);
    expect(await getQuantity(business, product)).toBe("10");
  });

  it("settles an oversold product", async () => {
    const { business, product, syncCount, syncOfflineSale } = await createShop();
    await syncOfflineSale("11", 9);
    await syncCount("0", 10);
    expect(await getProductStock(business, product)).toMatchObject({
      quantity: "0",
      oversoldQuantity: "0"
    });
  });

  it("is dated now when the device's time is in the future", async () => {
    const { syncCount } = await createShop();
    expect((await syncCount("8", 20)).body.occurredAt).toBe(getTime(12));
  });

  it("is recorded once when it is sent twice concurrently", async () => {
    const { business, product } = await createShop();
    const count = buildCount(business, product, "8");
    const responses = await Promise.all(
      [1, 2].map(() => postOperation(business, "counts", count).expect(200))
    );
    expect(responses[0].body).toEqual(responses[1].body);
    expect(await getBalance(business, "stockAdjustments")).toBe("8.00");
  });

  it("omits its value for a member without products.viewCost", async () => {
    const { business, product } = await createShop();
    const staff = await addTestMember(business, "staff");
    const { body } = await postOperation(
      business,
      "counts",
      buildCount(business, product, "8"),
      staff
    ).expect(200);
    expect(body).not.toHaveProperty("valueChange");
  });

  it("returns 422 PRODUCT_UNKNOWN for another business's product", async () => {
    const [{ business }, { product }] = [await createShop(), await createShop()];
    const { body } = await postOperation(business, "counts", buildCount(business, product, "8"));
    expect(body).toMatchObject({ status: 422, code: "PRODUCT_UNKNOWN" });
  });

  it("ends at the latest count less the later sales, in any order of syncing", async () => {
    const saleArbitrary = fc.record({
      isCount: fc.constant(false),
      qty: fc.integer({ min: 1, max: 3 }),
      hour: fc.integer({ min: 2, max: 11 })
    });
    const countArbitrary = fc.record({
      isCount: fc.constant(true),
      qty: fc.integer({ min: 20, max: 30 }),
      hour: fc.integer({ min: 2, max: 11 })
    });
    const eventsArbitrary = fc
      .tuple(
        fc.array(saleArbitrary, { minLength: 1, maxLength: 5 }),
        fc.uniqueArray(countArbitrary, {
          minLength: 1,
          maxLength: 3,
          selector: count => count.hour
        })
      )
      .map(groups => groups.flat())
      .chain(events => fc.shuffledSubarray(events, { minLength: events.length }));

    const property = fc.asyncProperty(eventsArbitrary, async events => {
      const { business, product, syncCount, syncOfflineSale } = await createShop();
      for (const { isCount, qty, hour } of events)
        await (isCount ? syncCount : syncOfflineSale)(String(qty), hour);

      const [latestCount] = events.filter(event => event.isCount).sort((a, b) => b.hour - a.hour);
      const expectedQuantity = events
        .filter(event => event.hour > latestCount.hour)
        .reduce((quantity, sale) => quantity - sale.qty, latestCount.qty);
      expect(await getQuantity(business, product)).toBe(String(expectedQuantity));
      await expectCleanLedger(business);
    });
    await fc.assert(property, { seed: 7, numRuns: 15 });
  });

  it("gives the same level in either order for two counts with the same time", async () => {
    const quantities = [];
    for (const order of [
      [1, 2],
      [2, 1]
    ]) {
      const { business, product } = await createShop();
      for (const digit of order) {
        const count = buildCount(business, product, String(digit));
        await postOperation(business, "counts", { ...count, id: digit + count.id.slice(1) }).expect(
          200
        );
      }
      quantities.push(await getQuantity(business, product));
    }
    expect(quantities).toEqual(["2", "2"]);
  });
});
