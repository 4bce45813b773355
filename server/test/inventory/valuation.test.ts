import { describe, expect, it } from "vitest";
import {
  addMemberWithPermissions,
  allowNegativeStock,
  createTestBusiness
} from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { buildProductInput, createTestProduct, getTestProduct } from "../support/products";
import {
  buildAdjustment,
  buildCount,
  getQuantity,
  postOperation,
  receiveStock
} from "../support/stock";
import { clock } from "../support/test_server";

function editCost(business, product, cost, user = business.owner) {
  return user.client
    .put(`${business.path}/products/${product.id}`)
    .send(buildProductInput(business, { cost }));
}

describe("the moving average cost", () => {
  it("is 5.00 after receiving 5 at 7.00 onto 10 at 4.00", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { openingQuantity: "10", cost: "4.00" });
    await receiveStock(business, product, "5", "7.00");
    expect((await getTestProduct(business, product)).cost).toBe("5");
  });

  it("becomes the receipt's price when stock was negative", async () => {
    const business = await createTestBusiness();
    await allowNegativeStock(business);
    const product = await createTestProduct(business, { openingQuantity: null, cost: "10.00" });
    await postOperation(
      business,
      "adjustments",
      buildAdjustment(business, product, { qty: "5" })
    ).expect(200);
    await receiveStock(business, product, "6", "7.00");
    expect(await getTestProduct(business, product)).toMatchObject({
      cost: "7",
      stock: [{ quantity: "1" }]
    });
    expect(await getBalance(business, "inventory")).toBe("7.00");
  });

  it("keeps the ledger clean when a receipt arrives dated before a count", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { openingQuantity: "10", cost: "4.00" });
    const receivedAt = clock.advanceMinutes(1);
    clock.advanceMinutes(1);
    await postOperation(business, "counts", buildCount(business, product, "13")).expect(200);
    await receiveStock(business, product, "3", "7.33", receivedAt);
    expect(await getQuantity(business, product)).toBe("13");
    await expectCleanLedger(business);
  });
});

describe("editing a product's cost", () => {
  it("revalues its stock", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { openingQuantity: "5", cost: "4.00" });
    await editCost(business, product, "3.00").expect(200);
    expect(await getBalance(business, "stockAdjustments")).toBe("5.00");
    await expectCleanLedger(business);
  });

  it("keeps the cost when it is null", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { cost: "4.25" });
    expect((await editCost(business, product, null)).body.cost).toBe("4.25");
  });

  it("returns 403 without products.viewCost", async () => {
    const business = await createTestBusiness();
    const member = await addMemberWithPermissions(business, ["products.manage"]);
    const response = await editCost(business, await createTestProduct(business), "1", member);
    expect(response.body.code).toBe("PERMISSION_DENIED");
  });
});
