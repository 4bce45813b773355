import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";
import {
  buildAdjustment,
  buildCount,
  buildTransfer,
  getQuantity,
  postOperation
} from "../support/stock";
import { clock } from "../support/test_server";

/** The product has 5 in stock at a cost of 4.00, and none at the branch. */
async function createShop(productOverrides = {}) {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, productOverrides);
  const branchId = await addTestLocation(business);
  return {
    business,
    product,
    branchId,
    postAdjustment: overrides =>
      postOperation(business, "adjustments", buildAdjustment(business, product, overrides)),
    postTransfer: (qty, toLocationId = branchId) =>
      postOperation(business, "transfers", buildTransfer(business, toLocationId, product, qty)),
    readPath: async (path, query = {}, user = business.owner) =>
      (await user.client.get(business.path + path).query(query)).body
  };
}

describe("an adjustment", () => {
  it("writes damaged stock off at cost", async () => {
    const { business, product, postAdjustment } = await createShop();
    await postAdjustment({ qty: "2" }).expect(200);
    expect([
      await getQuantity(business, product),
      await getBalance(business, "stockAdjustments")
    ]).toEqual(["3", "8.00"]);
    await expectCleanLedger(business);
  });

  it("posts a delivery without changing profit", async () => {
    const { business, postAdjustment } = await createShop();
    await postAdjustment({ direction: "add", qty: "10", reason: "delivery" }).expect(200);
    expect([
      await getBalance(business, "inventory"),
      await getBalance(business, "stockAdjustments")
    ]).toEqual(["60.00", "0.00"]);
  });

  it("leaves 9 after 10 are delivered onto 1 oversold", async () => {
    const { business, product, postAdjustment } = await createShop();
    await syncSale(
      business.owner,
      buildSale(business, [buildSaleLine(product, "6")], { isCompleted: true })
    );
    await postAdjustment({ direction: "add", qty: "10", reason: "delivery" }).expect(200);
    expect(await getQuantity(business, product)).toBe("9");
  });

  it("moves stock once when it is retried", async () => {
    const { business, product, postAdjustment } = await createShop();
    const { body } = await postAdjustment({}).expect(200);
    await postAdjustment({ id: body.id }).expect(200);
    expect(await getQuantity(business, product)).toBe("3");
  });

  it("returns 409 ID_CONFLICT for the id of another business's operation", async () => {
    const [shop, otherShop] = [await createShop(), await createShop()];
    const { body } = await otherShop.postAdjustment({}).expect(200);
    expect((await shop.postAdjustment({ id: body.id })).body.code).toBe("ID_CONFLICT");
  });

  it("returns 409 INSUFFICIENT_STOCK when qty exceeds the stock level", async () => {
    const { postAdjustment } = await createShop();
    expect((await postAdjustment({ qty: "6" })).body.code).toBe("INSUFFICIENT_STOCK");
  });

  it("returns 422 STOCK_NOT_TRACKED for a service", async () => {
    const { postAdjustment } = await createShop({ type: "service" });
    expect((await postAdjustment({})).body.code).toBe("STOCK_NOT_TRACKED");
  });

  it("returns 422 for a reason of the other direction", async () => {
    const { postAdjustment } = await createShop();
    expect((await postAdjustment({ direction: "add" })).body).toMatchObject({
      status: 422,
      field: "reason"
    });
  });
});

describe("a transfer", () => {
  it("moves stock between locations without changing its value", async () => {
    const { business, product, branchId, postTransfer } = await createShop();
    await postTransfer("2").expect(200);
    expect([
      await getQuantity(business, product),
      await getQuantity(business, product, branchId),
      await getBalance(business, "inventory")
    ]).toEqual(["3", "2", "20.00"]);
  });

  it("refuses one of two concurrent transfers of the same stock", async () => {
    const { postTransfer } = await createShop();
    const responses = await Promise.all([postTransfer("4"), postTransfer("4")]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it("returns 422 when both locations are the same", async () => {
    const { business, postTransfer } = await createShop();
    expect((await postTransfer("1", business.locationId)).body).toMatchObject({
      status: 422,
      field: "toLocationId"
    });
  });

  it("is visible to a member of the receiving location", async () => {
    const { business, branchId, postTransfer, readPath } = await createShop();
    const { body } = await postTransfer("2").expect(200);
    const staff = await addTestMember(business, "staff", [branchId]);
    expect(await readPath("/stock/operations", { locationId: branchId }, staff)).toMatchObject({
      items: [{ id: body.id, lineCount: 1 }]
    });
    expect(await readPath(`/stock/operations/${body.id}`, {}, staff)).toMatchObject({
      toLocationName: "Branch"
    });
  });
});

describe("stock history", () => {
  it("returns 403 for an operation at another location", async () => {
    const { business, branchId, postAdjustment, readPath } = await createShop();
    const { body } = await postAdjustment({}).expect(200);
    const staff = await addTestMember(business, "staff", [branchId]);
    expect((await readPath(`/stock/operations/${body.id}`, {}, staff)).code).toBe(
      "LOCATION_DENIED"
    );
  });

  it("lists a product's moves newest first, with their causes, across pages", async () => {
    const { business, product, postAdjustment, readPath } = await createShop();
    await postAdjustment({}).expect(200);
    clock.advanceMinutes(1);
    await postOperation(business, "counts", buildCount(business, product, "4")).expect(200);
    const firstPage = await readPath(`/products/${product.id}/moves`, { limit: 2 });
    const secondPage = await readPath(`/products/${product.id}/moves`, {
      cursor: firstPage.nextCursor
    });
    expect(
      [...firstPage.items, ...secondPage.items].map(move => [move.adjustmentCause, move.delta])
    ).toEqual([
      ["count", "1"],
      ["damaged", "-2"],
      ["opening", "5"]
    ]);
  });

  it("lists only the moves at the member's locations", async () => {
    const { business, product, branchId, postTransfer, readPath } = await createShop();
    await postTransfer("2").expect(200);
    const staff = await addTestMember(business, "staff", [branchId]);
    expect((await readPath(`/products/${product.id}/moves`, {}, staff)).items).toMatchObject([
      { delta: "2" }
    ]);
  });

  it("summarises a location's stock", async () => {
    const { business, readPath } = await createShop({ reorderLevel: "5" });
    await createTestProduct(business, { openingQuantity: null });
    expect(await readPath("/stock/summary", { locationId: business.locationId })).toEqual({
      productCount: 2,
      lowStockCount: 1,
      soldOutCount: 1,
      stockValue: "20.00"
    });
  });

  it("omits the stock value for a member without products.viewCost", async () => {
    const { business, readPath } = await createShop();
    const staff = await addTestMember(business, "staff");
    expect(await readPath("/stock/summary", { locationId: business.locationId }, staff)).toEqual({
      productCount: 1,
      lowStockCount: 0,
      soldOutCount: 0
    });
  });
});
