import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addMemberWithPermissions, addTestLocation, addTestMember } from "../support/businesses";
import { expectCleanLedger } from "../support/ledger";
import {
  advanceOrder,
  createMarket,
  createTestListing,
  getTestOrder,
  listNotificationKinds,
  placeTestOrder,
  postOrder,
  postSellerStep,
  putListing
} from "../support/marketplace";
import { getProductStock } from "../support/products";
import { connectSocket } from "../support/sockets";
import { createTestUser } from "../support/users";

async function createOrder(...steps) {
  const market = await createMarket();
  const order = await advanceOrder(market.seller, await placeTestOrder(market), ...steps);
  return { ...market, order, path: `/market-orders/${order.id}` };
}

describe("checkout", () => {
  it("prices the order from the listing", async () => {
    const { order } = await createOrder();
    expect(order).toMatchObject({
      status: "placed",
      subtotal: "80.00",
      tax: "16.00",
      total: "96.00"
    });
  });

  it("returns PRICE_CHANGED when the total is not the one shown", async () => {
    const market = await createMarket();
    await putListing(market.seller, market.listing.product, { price: "8.50" }).expect(200);
    expect((await postOrder(market, { expectedTotal: "96.00" })).body.code).toBe("PRICE_CHANGED");
  });

  it("returns BELOW_MINIMUM_QUANTITY under the listing's minimum", async () => {
    const market = await createMarket();
    await putListing(market.seller, market.listing.product, { minQty: "12" }).expect(200);
    expect((await postOrder(market)).body.code).toBe("BELOW_MINIMUM_QUANTITY");
  });

  it("returns LISTING_UNAVAILABLE for another seller's listing", async () => {
    const [market, { listing }] = [await createMarket(), await createMarket()];
    expect((await postOrder({ ...market, listing })).body.code).toBe("LISTING_UNAVAILABLE");
  });

  it("returns OWN_BUSINESS to a member of the seller", async () => {
    const market = await createMarket();
    const buyer = await addTestMember(market.seller, "cashier");
    expect((await postOrder({ ...market, buyer })).body.code).toBe("OWN_BUSINESS");
  });

  it("requires an address for delivery", async () => {
    const { body } = await postOrder(await createMarket(), { deliveryAddress: " " });
    expect(body).toMatchObject({ code: "VALIDATION_FAILED", field: "deliveryAddress" });
  });

  it("takes a collection's address from the seller's location", async () => {
    const market = await createMarket();
    const collection = {
      fulfilmentMethod: "collection",
      collectionPointId: market.seller.locationId
    };
    expect((await placeTestOrder(market, collection)).address).toBe("Main");
  });

  it("places one order for concurrent requests with one id", async () => {
    const market = await createMarket();
    const id = randomUUID();
    const responses = await Promise.all([postOrder(market, { id }), postOrder(market, { id })]);
    expect(responses.map(response => response.status)).toEqual([200, 200]);
    expect((await market.buyer.client.get("/market-orders")).body.items).toHaveLength(1);
  });
});

describe("fulfilment", () => {
  it("shows the buyer a smaller confirmed quantity and its total", async () => {
    const { seller, buyer, order } = await createOrder();
    await postSellerStep(seller, order, "confirmation", {
      lines: [{ lineNumber: 1, qty: "7" }]
    }).expect(200);
    expect(await getTestOrder(buyer, order)).toMatchObject({
      total: "67.20",
      lines: [{ qty: "7", orderedQty: "10" }]
    });
    expect(await listNotificationKinds(buyer)).toEqual(["orderReduced"]);
  });

  it.each([
    ["11", "CONFIRMATION_EXCEEDS_ORDER"],
    ["0", "CONFIRMATION_EMPTY"]
  ])("refuses a confirmed quantity of %s with %s", async (qty, expectedCode) => {
    const { seller, order } = await createOrder();
    const { body } = await postSellerStep(seller, order, "confirmation", {
      lines: [{ lineNumber: 1, qty }]
    });
    expect(body.code).toBe(expectedCode);
  });

  it.each([
    [[], "shipment"],
    [[], "invoices"],
    [["confirmation"], "confirmation"],
    [["confirmation", "shipment"], "confirmation"]
  ])("after %j returns ORDER_STATUS_INVALID for %s", async (steps, step) => {
    const { seller, order } = await createOrder(...steps);
    expect((await postSellerStep(seller, order, step)).body.code).toBe("ORDER_STATUS_INVALID");
  });

  it("moves the stock once for concurrent shipments", async () => {
    const { seller, listing, order } = await createOrder("confirmation");
    const responses = await Promise.all(
      [1, 2].map(() => postSellerStep(seller, order, "shipment"))
    );
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect((await getProductStock(seller, listing.product)).quantity).toBe("90");
  });

  it.each([
    ["shipment", "invoices"],
    ["invoices", "shipment"]
  ])("moves the stock once for %s before %s", async (...steps) => {
    const { seller, listing } = await createOrder("confirmation", ...steps);
    expect((await getProductStock(seller, listing.product)).quantity).toBe("90");
    await expectCleanLedger(seller);
  });

  it("stays confirmed when the stock is insufficient", async () => {
    const market = await createMarket();
    const listing = await createTestListing(market.seller, {}, { openingQuantity: "3" });
    const order = await advanceOrder(
      market.seller,
      await placeTestOrder({ ...market, listing }),
      "confirmation"
    );
    expect((await postSellerStep(market.seller, order, "shipment")).body.code).toBe(
      "INSUFFICIENT_STOCK"
    );
    expect((await getTestOrder(market.buyer, order)).status).toBe("confirmed");
  });

  it("records each step with its party", async () => {
    const { buyer, path } = await createOrder("confirmation", "shipment");
    const { body } = await buyer.client.post(`${path}/delivery`).expect(200);
    expect(body.events.map(({ status, party }) => `${status} ${party}`)).toEqual([
      "placed buyer",
      "confirmed seller",
      "shipped seller",
      "delivered buyer"
    ]);
  });

  it("notifies the other party of each step", async () => {
    const { seller, buyer, path } = await createOrder("confirmation", "shipment", "invoices");
    await buyer.client.post(`${path}/delivery`).expect(200);
    expect(await listNotificationKinds(buyer)).toEqual([
      "invoiceReceived",
      "orderConfirmed",
      "orderShipped"
    ]);
    expect(await listNotificationKinds(seller.owner)).toEqual(["orderDelivered", "orderPlaced"]);
  });

  it("publishes a step to the buyer's socket", async () => {
    const { seller, buyer, order } = await createOrder();
    const socket = await connectSocket(buyer);
    await advanceOrder(seller, order, "confirmation");
    expect(await socket.waitForEvent("trade.changed")).toEqual({ id: order.id });
  });

  it.each([
    ["shipment", "ORDER_STATUS_INVALID"],
    ["invoices", "ORDER_INVOICED"]
  ])("refuses a cancellation after %s with %s", async (step, expectedCode) => {
    const { buyer, path } = await createOrder("confirmation", step);
    const { body } = await buyer.client.post(`${path}/cancellation`).send({ note: "" });
    expect(body.code).toBe(expectedCode);
  });
});

describe("access", () => {
  it.each([
    ["get", ""],
    ["post", "/cancellation"],
    ["post", "/delivery"],
    ["put", "/rating"]
  ])("returns 404 to a stranger for %s %j", async (method, suffix) => {
    const { path } = await createOrder();
    const { client } = await createTestUser();
    await client[method](path + suffix)
      .send(method === "get" ? undefined : { note: "", stars: 1, comment: "" })
      .expect(404);
  });

  it("returns 404 to another seller's confirmation", async () => {
    const [{ order }, other] = [await createOrder(), await createMarket()];
    await postSellerStep(other.seller, order, "confirmation").expect(404);
  });

  it("hides a confirmed order from a member of another location", async () => {
    const { seller, path } = await createOrder("confirmation");
    const manager = await addTestMember(seller, "manager", [await addTestLocation(seller)]);
    await manager.client.get(path).expect(404);
    expect((await manager.client.get(`${seller.path}/market-orders`)).body.items).toEqual([]);
  });

  it("requires sales.manage to invoice", async () => {
    const { seller, order } = await createOrder("confirmation");
    const member = await addMemberWithPermissions(seller, ["marketplace.sell"]);
    await postSellerStep(seller, order, "invoices", {}, member).expect(403);
  });

  it("lets a member without business.chat send the invoice", async () => {
    const { seller, order } = await createOrder("confirmation");
    const member = await addMemberWithPermissions(seller, [
      "marketplace.sell",
      "sales.view",
      "sales.manage"
    ]);
    await postSellerStep(seller, order, "invoices", {}, member).expect(200);
  });
});

describe("a rating", () => {
  const rating = { stars: 4, comment: "On time" };

  it("returns ORDER_NOT_DELIVERED before delivery", async () => {
    const { buyer, path } = await createOrder("confirmation", "shipment");
    expect((await buyer.client.put(`${path}/rating`).send(rating)).body.code).toBe(
      "ORDER_NOT_DELIVERED"
    );
  });

  it("returns OWN_BUSINESS to the seller", async () => {
    const { seller, path } = await createOrder("confirmation", "shipment");
    await seller.owner.client.post(`${path}/delivery`).expect(200);
    expect((await seller.owner.client.put(`${path}/rating`).send(rating)).body.code).toBe(
      "OWN_BUSINESS"
    );
  });

  it("counts once for the listing and the supplier, also after a change", async () => {
    const { buyer, listing, path } = await createOrder("confirmation", "shipment");
    await buyer.client.post(`${path}/delivery`).expect(200);
    await buyer.client
      .put(`${path}/rating`)
      .send({ ...rating, stars: 1 })
      .expect(200);
    await buyer.client.put(`${path}/rating`).send(rating).expect(200);
    const summary = { average: 4, count: 1 };
    expect((await buyer.client.get(`/listings/${listing.id}`)).body).toMatchObject({
      rating: summary,
      seller: { rating: summary }
    });
  });
});
