import { describe, expect, it } from "vitest";
import { convertTestDocument, getDocumentPath } from "../support/documents";
import { expectCleanLedger } from "../support/ledger";
import { createPurchasingBusiness, postReceipt } from "../support/purchases";

async function createReceivedOrder(receivedQty) {
  const { business, createPurchase } = await createPurchasingBusiness();
  const order = await createPurchase("purchaseOrder", "10", "2.00");
  if (receivedQty) await postReceipt(business, order, receivedQty).expect(200);
  const path = `${getDocumentPath(business, order)}/closed`;
  return {
    business,
    order,
    putClosed: isClosed => business.owner.client.put(path).send({ isClosed })
  };
}

describe("a purchase order", () => {
  it.each([
    [null, null],
    ["4", "partial"],
    ["10", "complete"]
  ])(
    "with %s of 10 received is listed with fulfilment %s",
    async (receivedQty, expectedFulfilment) => {
      const { business } = await createReceivedOrder(receivedQty);
      const { body } = await business.owner.client.get(`${business.path}/documents/purchases`);
      expect(body.items[0].fulfilment).toBe(expectedFulfilment);
    }
  );

  it("cannot be closed before a receipt", async () => {
    const { putClosed } = await createReceivedOrder(null);
    await putClosed(true).expect(422);
  });

  it("returns ORDER_CLOSED for a receipt until it is reopened", async () => {
    const { business, order, putClosed } = await createReceivedOrder("4");
    await putClosed(true).expect(200);
    expect((await postReceipt(business, order, "1")).body.code).toBe("ORDER_CLOSED");
    await putClosed(false).expect(200);
    await postReceipt(business, order, "1").expect(200);
  });

  it("is billed only for what was received once it is closed", async () => {
    const { business, order, putClosed } = await createReceivedOrder("4");
    await putClosed(true).expect(200);
    expect((await convertTestDocument(business, order)).lines).toMatchObject([{ qty: "4" }]);
    await expectCleanLedger(business);
  });
});
