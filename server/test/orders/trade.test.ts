import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestMember, removeTestMember } from "../support/businesses";
import {
  buildProductLine,
  buildTextLine,
  createTestDocument,
  getDocumentPath,
  getTestDocument,
  postDocumentAction
} from "../support/documents";
import { getBalance } from "../support/ledger";
import {
  advanceOrder,
  createMarket,
  getTestOrder,
  placeTestOrder,
  postCartPreview,
  postOrder,
  postSellerStep
} from "../support/marketplace";
import { createTestProduct, getTestProduct } from "../support/products";
import { postReceipt } from "../support/purchases";
import { clock, runPendingJobs } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";
import {
  createTrade,
  getSalesOrder,
  getTradeDocument,
  putBill,
  putTradeLink
} from "../support/trade";

describe("an order placed as a business", () => {
  it("is the buyer's purchase order, with the seller's amounts", async () => {
    const { purchaseOrder, product } = await createTrade();
    expect(purchaseOrder).toMatchObject({
      kind: "purchaseOrder",
      contactName: "Valley Wholesale",
      total: "96.00",
      lines: [{ productId: product.id, qty: "10", unitsPerPack: "12" }]
    });
  });

  it("requires purchases.manage", async () => {
    const market = await createMarket({});
    const { body } = await postOrder({
      ...market,
      buyer: await addTestMember(market.shop, "cashier")
    });
    expect(body.code).toBe("PERMISSION_DENIED");
  });

  it("remembers the product match", async () => {
    const trade = await createTrade();
    const { body } = await postCartPreview(trade, [{ listingId: trade.listing.id, qty: "1" }]);
    expect(body.lines[0].match).toEqual({
      product: { id: trade.product.id, name: "Milk" },
      unitsPerPack: "12"
    });
  });

  it("creates the buyer's product from the listing on request", async () => {
    const market = await createMarket({});
    const match = { productId: null, unitsPerPack: "4", createsProduct: true };
    const order = await placeTestOrder(market, {
      lines: [{ listingId: market.listing.id, qty: "1", match }]
    });
    const { lines } = await getTestDocument(market.shop, {
      side: "purchases",
      id: order.ownDocument.id
    });
    expect(await getTestProduct(market.shop, { id: lines[0].productId })).toMatchObject({
      name: "Oat milk",
      price: "2.00",
      preferredSupplier: { name: "Valley Wholesale" }
    });
  });

  it("shows neither party the other's products or documents", async () => {
    const { seller, buyer, listing, product, order, purchaseOrder, invoice } = await createTrade(
      "confirmation",
      "invoices"
    );
    const buyerViews = [await getTestOrder(buyer, order), await getTradeDocument(buyer, invoice)];
    expect(JSON.stringify(buyerViews)).not.toMatch(
      new RegExp(`${listing.productId}|${order.ownDocument.id}|unitCost`)
    );
    expect(JSON.stringify(await getTestOrder(seller.owner, order))).not.toMatch(
      new RegExp(`${product.id}|${purchaseOrder.id}`)
    );
  });

  it("returns 404 to the user who placed it after they leave the business", async () => {
    const market = await createMarket({});
    const buyer = await addTestMember(market.shop, "manager");
    const order = await placeTestOrder({ ...market, buyer });
    await removeTestMember(market.shop, buyer);
    await buyer.client.get(`/market-orders/${order.id}`).expect(404);
  });

  it("posts nothing to the buyer's books when the seller ships and invoices", async () => {
    const { shop } = await createTrade("confirmation", "shipment", "invoices");
    expect([await getBalance(shop, "payables"), await getBalance(shop, "inventory")]).toEqual([
      "0.00",
      "0.00"
    ]);
  });

  it("cancels the purchase order when the seller cancels", async () => {
    const { seller, shop, order, purchaseOrder } = await createTrade();
    await seller.owner.client
      .post(`/market-orders/${order.id}/cancellation`)
      .send({ note: "" })
      .expect(200);
    await runPendingJobs();
    expect((await getTestDocument(shop, purchaseOrder)).status).toBe("cancelled");
  });

  it("cancels the sales order when the buyer cancels the purchase order", async () => {
    const { seller, shop, order, purchaseOrder } = await createTrade("confirmation");
    await postDocumentAction(shop, purchaseOrder, "cancel").expect(200);
    await runPendingJobs();
    expect((await getSalesOrder(seller, order)).status).toBe("cancelled");
  });

  it("works without a purchase order or bill in another currency", async () => {
    const market = await createMarket({ currency: "EUR" });
    const placed = await placeTestOrder(market);
    const { invoices } = await advanceOrder(
      market.seller,
      placed,
      "confirmation",
      "shipment",
      "invoices"
    );
    expect(placed).toMatchObject({ currency: "GBP", buyerCurrency: "EUR", ownDocument: null });
    expect((await putBill(market.shop, invoices[0])).body.code).toBe("CURRENCY_MISMATCH");
  });
});

describe("a shipment", () => {
  it("offers the confirmed quantities for the goods receipt", async () => {
    const { seller, shop, order, purchaseOrder } = await createTrade();
    await postSellerStep(seller, order, "confirmation", { lines: [{ lineNumber: 1, qty: "8" }] });
    await advanceOrder(seller, order, "shipment");
    const { body } = await shop.owner.client.get(
      `${getDocumentPath(shop, purchaseOrder)}/trade-link`
    );
    expect(body.shippedLines).toEqual([{ lineNumber: 1, qty: "8" }]);
  });

  it("is delivered by the receipt, which closes a purchase order confirmed in part", async () => {
    const { seller, shop, order, purchaseOrder } = await createTrade();
    await postSellerStep(seller, order, "confirmation", { lines: [{ lineNumber: 1, qty: "8" }] });
    await advanceOrder(seller, order, "shipment");
    await postReceipt(shop, purchaseOrder, "8").expect(200);
    await runPendingJobs();
    expect((await getTestOrder(seller.owner, order)).status).toBe("delivered");
    expect((await getTestDocument(shop, purchaseOrder)).isClosed).toBe(true);
  });
});

describe("a purchase order sent on Tradehall", () => {
  async function sendPurchaseOrder({ seller, shop }, line) {
    const { body } = await shop.owner.client
      .post(`${shop.path}/supplier-contacts`)
      .send({ supplierId: seller.id });
    const document = await createTestDocument(shop, { id: body.contactId }, [line], {
      kind: "purchaseOrder"
    });
    return putTradeLink(shop, document);
  }

  it("arrives with the seller's product that the buyer matched at checkout", async () => {
    const trade = await createTrade();
    const { body } = await sendPurchaseOrder(
      trade,
      buildProductLine(trade.product, "2", { unitsPerPack: "12" })
    );
    expect(await getTestOrder(trade.seller.owner, body.order)).toMatchObject({
      status: "placed",
      hasBuyerPrices: true,
      lines: [{ sellerProduct: { id: trade.listing.productId } }]
    });
  });

  it("remembers the product that the seller matched at confirmation", async () => {
    const market = await createMarket({});
    const { productId } = market.listing;
    const line = buildProductLine(await createTestProduct(market.shop), "2");
    const first = (await sendPurchaseOrder(market, line)).body.order;
    await postSellerStep(market.seller, first, "confirmation", {
      lines: [{ lineNumber: 1, qty: "2", productId }]
    }).expect(200);
    const second = (await sendPurchaseOrder(market, line)).body.order;
    expect((await getTestOrder(market.seller.owner, second)).lines[0].sellerProduct.id).toBe(
      productId
    );
  });

  it("returns CURRENCY_MISMATCH for a seller in another currency", async () => {
    const { body } = await sendPurchaseOrder(
      await createMarket({ currency: "EUR" }),
      buildTextLine("5")
    );
    expect(body.code).toBe("CURRENCY_MISMATCH");
  });
});

describe("a quotation sent on Tradehall", () => {
  async function sendQuotation() {
    const { seller, buyer, listing } = await createMarket();
    await buyer.client
      .post(`/listings/${listing.id}/enquiries`)
      .send({ id: randomUUID(), text: "Price?" });
    const [contact] = (await seller.owner.client.get(`${seller.path}/contacts`)).body.items;
    const quotation = await createTestDocument(seller, contact, [buildTextLine("50")], {
      kind: "quote",
      dueDate: "2026-06-20"
    });
    await putTradeLink(seller, quotation).expect(200);
    return { seller, buyer, quotation, path: `/trade-documents/${quotation.id}/acceptance` };
  }

  it("is accepted by its recipient", async () => {
    const { seller, buyer, quotation, path } = await sendQuotation();
    await buyer.client.post(path).expect(200);
    expect((await getTestDocument(seller, quotation)).status).toBe("accepted");
  });

  it("returns 404 to a stranger's acceptance", async () => {
    const { path } = await sendQuotation();
    await (await createTestUser()).client.post(path).expect(404);
  });

  it("returns QUOTATION_EXPIRED after its last day", async () => {
    const { buyer, path } = await sendQuotation();
    clock.setTime("2026-06-21T12:00:00Z");
    expect((await (await signInUser(buyer.email)).client.post(path)).body.code).toBe(
      "QUOTATION_EXPIRED"
    );
  });
});
