import { describe, expect, it } from "vitest";
import {
  addTestLocation,
  addTestMember,
  allowNegativeStock,
  createTestBusiness,
  setActiveModules
} from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";
import { buildSale, buildSaleLine, buildShift, listTestSales, syncSale } from "../support/sales";
import { createTestUser } from "../support/users";

async function createShop(productOverrides = {}) {
  const business = await createTestBusiness();
  return {
    business,
    owner: business.owner,
    product: await createTestProduct(business, productOverrides)
  };
}

describe("an online sale", () => {
  it("reduces the stock level", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "5" });
    await syncSale(owner, buildSale(business, [buildSaleLine(product, "2")]));
    expect((await getProductStock(business, product)).quantity).toBe("3");
  });

  it("posts cash, revenue, tax and cost of goods sold", async () => {
    const { business, owner, product } = await createShop({
      price: "10.00",
      taxRate: "0.2",
      cost: "4.00"
    });
    await syncSale(owner, buildSale(business, [buildSaleLine(product, "2")]));
    const accountKeys = [
      `cash:${business.locationId}`,
      "sales",
      "taxCollected",
      "costOfGoodsSold",
      "inventory"
    ];
    const balances = await Promise.all(
      accountKeys.map(accountKey => getBalance(business, accountKey))
    );
    expect(balances).toEqual(["24.00", "-20.00", "-4.00", "8.00", "12.00"]);
  });

  it("leaves no stock value after selling every unit of a fractional cost", async () => {
    const { business, owner, product } = await createShop({ cost: "0.335", openingQuantity: "3" });
    for (let index = 0; index < 3; index++)
      await syncSale(owner, buildSale(business, [buildSaleLine(product)]));
    expect(await getBalance(business, "inventory")).toBe("0.00");
  });

  it("is recorded once when it is sent again after a lost response", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "5" });
    const sale = buildSale(business, [buildSaleLine(product, "2")]);
    await syncSale(owner, sale);
    expect(await syncSale(owner, { ...sale, isCompleted: true })).toEqual({
      id: sale.id,
      status: "recorded"
    });
    expect((await getProductStock(business, product)).quantity).toBe("3");
  });

  it("is recorded once when it is sent in two concurrent calls", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "1" });
    const sale = buildSale(business, [buildSaleLine(product)]);
    const results = await Promise.all([syncSale(owner, sale), syncSale(owner, sale)]);
    expect(results.map(result => result.status)).toEqual(["recorded", "recorded"]);
    expect(await listTestSales(business)).toHaveLength(1);
  });

  it("returns 409 INSUFFICIENT_STOCK when qty exceeds the stock level", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "2" });
    const result = await syncSale(owner, buildSale(business, [buildSaleLine(product, "3")]));
    expect(result.problem).toMatchObject({
      status: 409,
      code: "INSUFFICIENT_STOCK",
      parameters: { availableQuantity: "2" }
    });
  });

  it("moves no stock when two lines of one product exceed the level together", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "2" });
    const result = await syncSale(
      owner,
      buildSale(business, [buildSaleLine(product, "2"), buildSaleLine(product, "1")])
    );
    expect(result.problem.code).toBe("INSUFFICIENT_STOCK");
    expect((await getProductStock(business, product)).quantity).toBe("2");
  });

  it("claims no id when it is refused", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "2" });
    const refusedSale = buildSale(business, [buildSaleLine(product, "3")]);
    await syncSale(owner, refusedSale);
    await syncSale(
      owner,
      buildSale(business, [buildSaleLine(product, "1")], { id: refusedSale.id })
    );
    expect(await listTestSales(business)).toMatchObject([{ total: "12.00" }]);
  });

  it("gives the last unit to one of two concurrent sales", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "1" });
    const cashier = await addTestMember(business, "cashier");
    const results = await Promise.all(
      [owner, cashier].map(user => syncSale(user, buildSale(business, [buildSaleLine(product)])))
    );
    expect(results.map(result => result.problem?.code ?? result.status).sort()).toEqual([
      "INSUFFICIENT_STOCK",
      "recorded"
    ]);
    await expectCleanLedger(business);
  });

  it("takes stock below zero when the business allows it", async () => {
    const { business, owner, product } = await createShop({ openingQuantity: "2" });
    await allowNegativeStock(business);
    await syncSale(owner, buildSale(business, [buildSaleLine(product, "3")]));
    expect(await getProductStock(business, product)).toMatchObject({
      quantity: "-1",
      oversoldQuantity: "0"
    });
  });

  it("sells a service without moving stock", async () => {
    const { business, owner, product } = await createShop({
      type: "service",
      openingQuantity: null
    });
    expect((await syncSale(owner, buildSale(business, [buildSaleLine(product, "9")]))).status).toBe(
      "recorded"
    );
    expect(await getBalance(business, "inventory")).toBe("0.00");
  });

  it("is refused with PRICE_CHANGED at an outdated price", async () => {
    const { business, owner, product } = await createShop({ price: "10.00" });
    const result = await syncSale(
      owner,
      buildSale(business, [buildSaleLine(product, "1", { unitPrice: "9.00" })])
    );
    expect(result.problem.code).toBe("PRICE_CHANGED");
  });

  it("is refused with TENDER_MISMATCH when the tenders fall short", async () => {
    const { business, owner, product } = await createShop();
    const sale = buildSale(business, [buildSaleLine(product)], {
      tenders: [{ method: "cash", amount: "11.99" }]
    });
    expect((await syncSale(owner, sale)).problem.code).toBe("TENDER_MISMATCH");
  });

  it.each([
    [{ discountPct: "10" }, "recorded"],
    [{ discountPct: "10.01" }, "refused"],
    [{ discountAmount: "1.01" }, "refused"]
  ])("by a cashier with discount %j is %s", async (discount, expectedStatus) => {
    const { business, product } = await createShop({ price: "10.00" });
    const cashier = await addTestMember(business, "cashier");
    expect(
      (await syncSale(cashier, buildSale(business, [buildSaleLine(product, "1", discount)]))).status
    ).toBe(expectedStatus);
  });
});

describe("access to POST /sales/sync", () => {
  it("refuses a completed sale from a user who was never a member", async () => {
    const { business, product } = await createShop();
    const sale = buildSale(business, [buildSaleLine(product)], { isCompleted: true });
    expect((await syncSale(await createTestUser(), sale)).problem.code).toBe("NOT_A_MEMBER");
  });

  it("refuses a member without pos.sell", async () => {
    const { business, product } = await createShop();
    const staff = await addTestMember(business, "staff");
    expect(
      (await syncSale(staff, buildSale(business, [buildSaleLine(product)]))).problem.code
    ).toBe("PERMISSION_DENIED");
  });

  it("refuses a sale while the pos module is inactive", async () => {
    const { business, owner, product } = await createShop();
    await setActiveModules(business, []);
    expect(
      (await syncSale(owner, buildSale(business, [buildSaleLine(product)]))).problem.code
    ).toBe("MODULE_INACTIVE");
  });

  it("refuses a member of another location", async () => {
    const { business, product } = await createShop();
    const cashier = await addTestMember(business, "cashier", [await addTestLocation(business)]);
    expect(
      (await syncSale(cashier, buildSale(business, [buildSaleLine(product)]))).problem.code
    ).toBe("LOCATION_DENIED");
  });

  it("refuses another business's product", async () => {
    const { product } = await createShop();
    const business = await createTestBusiness();
    expect(
      (await syncSale(business.owner, buildSale(business, [buildSaleLine(product)]))).problem.code
    ).toBe("PRODUCT_UNKNOWN");
  });

  it("refuses a sale in another member's shift", async () => {
    const { business, owner, product } = await createShop();
    const shift = buildShift(business);
    await owner.client.post(`${business.path}/shifts`).send(shift).expect(200);
    const cashier = await addTestMember(business, "cashier");
    expect(
      (await syncSale(cashier, buildSale(business, [buildSaleLine(product)], { shift }))).problem
        .code
    ).toBe("ID_CONFLICT");
  });
});
