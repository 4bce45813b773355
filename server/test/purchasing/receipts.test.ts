import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { allowNegativeStock } from "../support/businesses";
import { buildProductLine, createTestDocument, postDocumentAction } from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createPurchasingBusiness, getPurchaseBalances, postReceipt } from "../support/purchases";

describe("a goods receipt", () => {
  it("turns 2 packs of 12 at 6.00 into stock 24 at cost 0.50", async () => {
    const { business, createPurchase, getHolding } = await createPurchasingBusiness();
    const order = await createPurchase("purchaseOrder", "2", "6.00", { unitsPerPack: "12" });
    await postReceipt(business, order, "2").expect(200);
    expect(await getHolding()).toEqual({ quantity: 24, cost: 0.5 });
  });

  it("averages 10 at 4.00 and 5 at 7.00 to 5.00", async () => {
    const { business, createPurchase, getHolding } = await createPurchasingBusiness({
      openingQuantity: "10"
    });
    await postReceipt(business, await createPurchase("purchaseOrder", "5", "7.00"), "5").expect(
      200
    );
    expect(await getHolding()).toEqual({ quantity: 15, cost: 5 });
  });

  it("takes the receipt's price as cost when 6 at 7.00 arrive on stock -5 at 10.00", async () => {
    const { business, supplier, product, createPurchase, getHolding } =
      await createPurchasingBusiness({ cost: "10.00" });
    await allowNegativeStock(business);
    await createTestDocument(business, supplier, [buildProductLine(product, "5")]);
    await postReceipt(business, await createPurchase("purchaseOrder", "6", "7.00"), "6").expect(
      200
    );
    expect(await getHolding()).toEqual({ quantity: 1, cost: 7 });
    expect(await getBalance(business, "inventory")).toBe("7.00");
    await expectCleanLedger(business);
  });

  it("accrues a partial receipt as goods received not billed", async () => {
    const { business, createPurchase } = await createPurchasingBusiness();
    await postReceipt(business, await createPurchase("purchaseOrder", "10", "3.00"), "4").expect(
      200
    );
    expect(await getPurchaseBalances(business)).toEqual({
      inventory: "12.00",
      goodsReceivedNotBilled: "-12.00"
    });
  });

  it("returns 409 RECEIPT_EXCEEDS_ORDER with what is left to receive", async () => {
    const { business, createPurchase } = await createPurchasingBusiness();
    const order = await createPurchase("purchaseOrder", "10", "3.00");
    await postReceipt(business, order, "4").expect(200);
    expect((await postReceipt(business, order, "7").expect(409)).body).toMatchObject({
      code: "RECEIPT_EXCEEDS_ORDER",
      field: "lines.0.qty",
      parameters: { remainingQty: "6" }
    });
  });

  it("moves stock once for two concurrent requests with one id", async () => {
    const { business, createPurchase, getHolding } = await createPurchasingBusiness();
    const order = await createPurchase("purchaseOrder", "10", "3.00");
    const id = randomUUID();
    await Promise.all([1, 2].map(() => postReceipt(business, order, "4", id).expect(200)));
    expect((await getHolding()).quantity).toBe(4);
  });

  it("refuses one of two concurrent receipts of the whole order", async () => {
    const { business, createPurchase, getHolding } = await createPurchasingBusiness();
    const order = await createPurchase("purchaseOrder", "10", "3.00");
    const responses = await Promise.all([1, 2].map(() => postReceipt(business, order, "10")));
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect((await getHolding()).quantity).toBe(10);
  });

  it("returns 409 DOCUMENT_NOT_ACTIVE for a cancelled order", async () => {
    const { business, createPurchase } = await createPurchasingBusiness();
    const order = await createPurchase("purchaseOrder", "1", "3.00");
    await postDocumentAction(business, order, "cancel").expect(200);
    expect((await postReceipt(business, order, "1")).body.code).toBe("DOCUMENT_NOT_ACTIVE");
  });

  it("returns 422 for a bill", async () => {
    const { business, createPurchase } = await createPurchasingBusiness();
    const response = await postReceipt(business, await createPurchase("bill", "1", "3.00"), "1");
    expect(response.status).toBe(422);
  });
});
