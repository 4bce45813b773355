import { describe, expect, it } from "vitest";
import { convertTestDocument, getTestDocument, postDocumentAction } from "../support/documents";
import { expectCleanLedger } from "../support/ledger";
import { createPurchasingBusiness, getPurchaseBalances, postReceipt } from "../support/purchases";
import { buildAdjustment, postOperation } from "../support/stock";
import { context } from "../support/test_server";

async function receiveOrder(orderedQty, receivedQty, businessOverrides = {}) {
  const shop = await createPurchasingBusiness({}, businessOverrides);
  const order = await shop.createPurchase("purchaseOrder", orderedQty, "3.00", { taxRate: "0.2" });
  await postReceipt(shop.business, order, receivedQty).expect(200);
  return { ...shop, order };
}

describe("a bill", () => {
  it("clears goods received not billed", async () => {
    const { business, order } = await receiveOrder("10", "10");
    await convertTestDocument(business, order);
    expect(await getPurchaseBalances(business)).toEqual({
      inventory: "30.00",
      taxPaid: "6.00",
      payables: "-36.00"
    });
    await expectCleanLedger(business);
  });

  it("posts a price above its receipt to cost of goods sold", async () => {
    const { business, order, continuePurchase } = await receiveOrder("10", "10");
    await continuePurchase(order, "bill", "10", "3.50");
    expect(await getPurchaseBalances(business)).toEqual({
      inventory: "30.00",
      costOfGoodsSold: "5.00",
      taxPaid: "7.00",
      payables: "-42.00"
    });
  });

  it("receives only what earlier receipts left", async () => {
    const { business, order, getHolding } = await receiveOrder("10", "4");
    await convertTestDocument(business, order);
    expect((await getHolding()).quantity).toBe(10);
    expect((await getTestDocument(business, order)).lines[0].movedQty).toBe("10");
    await expectCleanLedger(business);
  });

  it("leaves no accrual after receipts and bills of thirds that do not round evenly", async () => {
    const { business, createPurchase, continuePurchase } = await createPurchasingBusiness();
    const order = await createPurchase("purchaseOrder", "3", "0.335");
    for (const qty of ["1", "2"]) await postReceipt(business, order, qty).expect(200);
    for (const qty of ["1", "1", "1"]) await continuePurchase(order, "bill", qty, "0.335");
    expect(await getPurchaseBalances(business)).not.toHaveProperty("goodsReceivedNotBilled");
    await expectCleanLedger(business);
  });

  it("posts the supplier's stated tax in place of the computed tax", async () => {
    const { business, createPurchase } = await createPurchasingBusiness();
    await createPurchase("bill", "10", "3.00", {}, { statedTax: "5.98" });
    expect(await getPurchaseBalances(business)).toEqual({
      inventory: "30.00",
      taxPaid: "5.98",
      payables: "-35.98"
    });
  });

  it("counts tax as cost in a business that is not tax-registered", async () => {
    const { business, order } = await receiveOrder("10", "10", { isTaxRegistered: false });
    await convertTestDocument(business, order);
    expect(await getPurchaseBalances(business)).toEqual({ inventory: "36.00", payables: "-36.00" });
  });
});

describe("cancelling a bill", () => {
  it("restores the accrual and keeps the earlier receipt", async () => {
    const { business, order } = await receiveOrder("10", "4");
    await postDocumentAction(business, await convertTestDocument(business, order), "cancel").expect(
      200
    );
    expect(await getPurchaseBalances(business)).toEqual({
      inventory: "12.00",
      goodsReceivedNotBilled: "-12.00"
    });
    await expectCleanLedger(business);
  });

  it("takes a mistyped price out of the average cost", async () => {
    const { business, createPurchase, getHolding } = await createPurchasingBusiness({
      openingQuantity: "10"
    });
    await postDocumentAction(business, await createPurchase("bill", "5", "700"), "cancel").expect(
      200
    );
    expect(await getHolding()).toEqual({ quantity: 10, cost: 4 });
  });

  it("reverses the tax that it posted, after the business has deregistered", async () => {
    const { business, createPurchase } = await createPurchasingBusiness();
    const bill = await createPurchase("bill", "10", "3.00");
    await context.pool.query("UPDATE businesses SET is_tax_registered = false WHERE id = $1", [
      business.id
    ]);
    await postDocumentAction(business, bill, "cancel").expect(200);
    expect(await getPurchaseBalances(business)).toEqual({});
  });

  it("returns 409 INSUFFICIENT_STOCK once its goods are gone", async () => {
    const { business, product, createPurchase } = await createPurchasingBusiness();
    const bill = await createPurchase("bill", "3", "3.00");
    await postOperation(business, "adjustments", buildAdjustment(business, product)).expect(200);
    expect((await postDocumentAction(business, bill, "cancel")).body.code).toBe(
      "INSUFFICIENT_STOCK"
    );
  });
});

describe("a supplier's credit note", () => {
  async function creditTwoOfTen(returnsStock) {
    const shop = await createPurchasingBusiness();
    const bill = await shop.createPurchase("bill", "10", "3.00");
    await shop.continuePurchase(bill, "supplierCreditNote", "2", "3.00", { returnsStock });
    return shop;
  }

  it("takes returned goods out of stock and off the bill", async () => {
    const { business } = await creditTwoOfTen(true);
    expect(await getPurchaseBalances(business)).toEqual({
      inventory: "24.00",
      taxPaid: "4.80",
      payables: "-28.80"
    });
    await expectCleanLedger(business);
  });

  it("reduces cost of goods sold when the goods stay", async () => {
    const { business } = await creditTwoOfTen(false);
    expect(await getPurchaseBalances(business)).toMatchObject({
      inventory: "30.00",
      costOfGoodsSold: "-6.00"
    });
  });

  it("puts the goods back when it is cancelled", async () => {
    const { business, createPurchase } = await createPurchasingBusiness({ openingQuantity: "10" });
    const creditNote = await createPurchase(
      "supplierCreditNote",
      "2",
      "3.00",
      {},
      { returnsStock: true }
    );
    await postDocumentAction(business, creditNote, "cancel").expect(200);
    expect(await getPurchaseBalances(business)).toEqual({ inventory: "40.00" });
  });
});
