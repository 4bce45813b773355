import { describe, expect, it } from "vitest";
import {
  buildProductLine,
  buildTextLine,
  createTestDocument,
  getTestDocument,
  postPayment
} from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import {
  advanceOrder,
  createMarket,
  createTestListing,
  placeTestOrder,
  postSellerStep
} from "../support/marketplace";
import { getProductStock } from "../support/products";
import { postReceipt } from "../support/purchases";
import { runPendingJobs } from "../support/test_server";
import { createTrade, getSalesOrder, getTradeDocument, putBill } from "../support/trade";

describe("the seller's invoice", () => {
  it("becomes a matching bill, and leaves both ledgers clean once paid", async () => {
    const { seller, shop, product, purchaseOrder, invoice } = await createTrade(
      "confirmation",
      "shipment",
      "invoices"
    );
    await postReceipt(shop, purchaseOrder, "10").expect(200);
    expect((await getTradeDocument(shop.owner, invoice)).comparison.differences).toEqual([]);
    const { body } = await putBill(shop, invoice).expect(200);
    const bill = await getTestDocument(shop, { side: "purchases", id: body.bill.id });
    await postPayment(shop, bill, "96.00").expect(200);
    await postPayment(
      seller,
      await getTestDocument(seller, { ...invoice, side: "sales" }),
      "96.00"
    ).expect(200);

    expect(bill).toMatchObject({ total: "96.00", supplierReference: invoice.number });
    expect((await getProductStock(shop, product)).quantity).toBe("120");
    await expectCleanLedger(shop);
    await expectCleanLedger(seller);
  });

  it("becomes one bill for concurrent requests", async () => {
    const { shop, invoice } = await createTrade("confirmation", "invoices");
    await Promise.all([putBill(shop, invoice).expect(200), putBill(shop, invoice).expect(200)]);
    expect(await getBalance(shop, "payables")).toBe("-96.00");
  });

  it("is pending until it has a bill", async () => {
    const { shop, invoice } = await createTrade("confirmation", "invoices");
    const listPending = async () =>
      (await shop.owner.client.get(`${shop.path}/incoming-invoices`).expect(200)).body.items;
    expect(await listPending()).toMatchObject([{ id: invoice.id }]);
    await putBill(shop, invoice).expect(200);
    expect(await listPending()).toEqual([]);
  });

  it("shows a changed price and an extra line as differences", async () => {
    const { seller, shop, listing, order } = await createTrade("confirmation");
    const salesOrder = await getSalesOrder(seller, order);
    const lines = [
      buildProductLine(listing.product, "10", { unitPrice: "8.50", sourceLineNumber: 1 }),
      buildTextLine("5.00")
    ];
    const invoice = await createTestDocument(seller, { id: salesOrder.contactId }, lines, {
      sourceDocumentId: salesOrder.id
    });
    await runPendingJobs();
    expect((await getTradeDocument(shop.owner, invoice)).comparison).toMatchObject({
      expectedTotal: "96.00",
      differences: [
        { kind: "unitPrice", expected: "8.00", invoiced: "8.50" },
        { kind: "extraLine", invoiced: "5.00" }
      ]
    });
  });

  it("shows a short receipt as a difference", async () => {
    const { shop, purchaseOrder, invoice } = await createTrade(
      "confirmation",
      "shipment",
      "invoices"
    );
    await postReceipt(shop, purchaseOrder, "9").expect(200);
    expect((await getTradeDocument(shop.owner, invoice)).comparison).toMatchObject({
      expectedTotal: "86.40",
      differences: [{ kind: "receivedQty", expected: "9", invoiced: "10" }]
    });
  });

  it("maps onto the purchase order when an earlier line was confirmed at zero", async () => {
    const market = await createMarket({});
    const { seller, shop } = market;
    const listings = [market.listing, await createTestListing(seller, { price: "3.33" })];
    const order = await placeTestOrder(market, {
      lines: listings.map(({ id }) => ({ listingId: id, qty: "3" }))
    });
    await postSellerStep(seller, order, "confirmation", { lines: [{ lineNumber: 1, qty: "0" }] });
    const { invoices } = await advanceOrder(seller, order, "invoices");
    const { body } = await putBill(shop, invoices[0]).expect(200);
    expect(await getTestDocument(shop, { side: "purchases", id: body.bill.id })).toMatchObject({
      total: "11.99",
      lines: [{ sourceLineNumber: 2 }]
    });
  });

  it("returns 404 to a stranger and to another business", async () => {
    const [{ invoice }, other] = [
      await createTrade("confirmation", "invoices"),
      await createMarket({})
    ];
    await other.buyer.client.get(`/trade-documents/${invoice.id}`).expect(404);
    await putBill(other.shop, invoice).expect(404);
  });
});
