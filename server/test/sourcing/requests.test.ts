import { randomUUID } from "node:crypto";
import { MAX_OPEN_REQUEST_COUNT } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { REPORT_SUBJECTS } from "../../src/modules/moderation/report_subjects";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { getTestDocument } from "../support/documents";
import { advanceOrder, listNotificationKinds } from "../support/marketplace";
import { createTestProduct } from "../support/products";
import { getQuantity } from "../support/stock";
import { clock, context } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

const DAY_MS = 86_400_000;
const BAGS = { description: "Paper bags", qty: "500", unit: "each", productId: null };
const TWINE = { description: "Twine", qty: "2.5", unit: "kg", productId: null };
const PRICED_BAGS = { lineNumber: 1, unitPrice: "0.125", taxRate: "0.2", productId: null };

const getDate = dayCount =>
  new Date(+clock.getNow() + dayCount * DAY_MS).toISOString().slice(0, 10);

function postRequest(user, overrides = {}) {
  return user.client.post("/sourcing-requests").send({
    id: randomUUID(),
    buyerBusinessId: null,
    title: "Packaging",
    details: "",
    category: "packaging",
    area: "Bristol",
    neededBy: null,
    lines: [BAGS, TWINE],
    ...overrides
  });
}

const getQuotationPath = (seller, request) =>
  `${seller.path}/sourcing-requests/${request.id}/quotation`;

function putQuotation(seller, request, overrides = {}, user = seller.owner) {
  const body = { lines: [PRICED_BAGS], leadDayCount: "3", validUntil: getDate(7), note: "" };
  return user.client.put(getQuotationPath(seller, request)).send({ ...body, ...overrides });
}

async function createQuotation(request, overrides = {}) {
  const seller = await createTestBusiness();
  const { body } = await putQuotation(seller, request, overrides).expect(200);
  return { seller, quotation: body.quotations[0] };
}

async function createQuotedRequest() {
  const buyer = await createTestUser();
  const { body: request } = await postRequest(buyer).expect(200);
  return { buyer, request, ...(await createQuotation(request)) };
}

function postAcceptance({ buyer, request, quotation }, overrides = {}) {
  return buyer.client.post(`/sourcing-requests/${request.id}/acceptance`).send({
    id: randomUUID(),
    quotationId: quotation.id,
    locationId: null,
    fulfilmentMethod: "delivery",
    deliveryAddress: "1 Mill Lane",
    collectionPointId: null,
    note: "",
    ...overrides
  });
}

const getRequest = (user, request) => user.client.get(`/sourcing-requests/${request.id}`);

async function listRequestIds(user, query) {
  const { body } = await user.client.get("/sourcing-requests").query(query).expect(200);
  return body.items.map(item => item.id);
}

describe("a request", () => {
  it("is found by a line, despite accents and a typo", async () => {
    const user = await createTestUser();
    const { body } = await postRequest(user, {
      lines: [{ ...BAGS, description: "Crème fraîche" }]
    });
    await postRequest(user).expect(200);
    expect(await listRequestIds(user, { search: "creme fraice" })).toEqual([body.id]);
  });

  it("is posted once for an id", async () => {
    const user = await createTestUser();
    const id = randomUUID();
    await Promise.all([1, 2].map(() => postRequest(user, { id }).expect(200)));
    expect(await listRequestIds(user, { scope: "mine" })).toEqual([id]);
  });

  it("requires purchases.manage as a business", async () => {
    const shop = await createTestBusiness();
    const cashier = await addTestMember(shop, "cashier");
    const { body } = await postRequest(cashier, { buyerBusinessId: shop.id });
    expect(body.code).toBe("PERMISSION_DENIED");
  });

  it("is refused past the limit of open requests", async () => {
    const user = await createTestUser();
    for (let index = 0; index < MAX_OPEN_REQUEST_COUNT; index++)
      await postRequest(user).expect(200);
    expect((await postRequest(user)).body.code).toBe("REQUEST_LIMIT_REACHED");
  });

  it("is hidden across a block, with its quotation", async () => {
    const { buyer, seller, request } = await createQuotedRequest();
    await buyer.client.put(`/me/blocks/${seller.owner.userId}`).expect(204);
    await putQuotation(seller, request).expect(404);
    expect(await listRequestIds(seller.owner, {})).not.toContain(request.id);
    expect((await getRequest(buyer, request)).body.quotations).toEqual([]);
  });

  it("takes no quotation once it is closed", async () => {
    const { buyer, seller, request } = await createQuotedRequest();
    await buyer.client.post(`/sourcing-requests/${request.id}/closure`).expect(200);
    expect((await putQuotation(seller, request)).body.code).toBe("REQUEST_CLOSED");
  });

  it("takes no new quotation after 30 days", async () => {
    const { request } = await createQuotedRequest();
    clock.setTime(`${getDate(31)}T12:00:00Z`);
    const { body } = await putQuotation(await createTestBusiness(), request);
    expect(body.code).toBe("REQUEST_CLOSED");
  });

  it("is hidden from suppliers once the operator removes it", async () => {
    const { buyer, seller, request } = await createQuotedRequest();
    await runInTransaction(context.pool, transaction =>
      REPORT_SUBJECTS.sourcingRequest.removeContent(transaction, request.id)
    );
    await getRequest(seller.owner, request).expect(404);
    expect((await getRequest(buyer, request)).body).toMatchObject({
      isRemoved: true,
      status: "closed"
    });
  });

  it("cannot be closed or ordered by a non-participant", async () => {
    const quoted = await createQuotedRequest();
    const stranger = await createTestUser();
    await stranger.client.post(`/sourcing-requests/${quoted.request.id}/closure`).expect(404);
    await postAcceptance({ ...quoted, buyer: stranger }).expect(404);
    expect((await getRequest(stranger, quoted.request)).body).toMatchObject({
      status: "open",
      quotations: []
    });
  });
});

describe("a quotation", () => {
  it("is priced by the server, and notifies the buyer", async () => {
    const { buyer, quotation } = await createQuotedRequest();
    expect(quotation).toMatchObject({ subtotal: "62.50", tax: "12.50", total: "75.00" });
    expect(await listNotificationKinds(buyer)).toEqual(["requestQuoted"]);
  });

  it("is not shown to another supplier", async () => {
    const { request } = await createQuotedRequest();
    const { seller, quotation } = await createQuotation(request);
    expect((await getRequest(seller.owner, request)).body.quotations).toEqual([quotation]);
  });

  it("does not show the buyer the supplier's product", async () => {
    const { buyer, seller, request } = await createQuotedRequest();
    const { id: productId } = await createTestProduct(seller);
    await putQuotation(seller, request, { lines: [{ ...PRICED_BAGS, productId }] }).expect(200);
    expect((await getRequest(buyer, request).expect(200)).text).not.toContain(productId);
  });

  it("is refused on a request of the business's own member", async () => {
    const seller = await createTestBusiness();
    const { body: request } = await postRequest(await addTestMember(seller, "cashier"));
    expect((await putQuotation(seller, request)).body.code).toBe("OWN_REQUEST");
  });

  it("is refused with a lineNumber that the request lacks", async () => {
    const { seller, request } = await createQuotedRequest();
    const { body } = await putQuotation(seller, request, {
      lines: [{ ...PRICED_BAGS, lineNumber: 3 }]
    });
    expect(body).toMatchObject({ code: "VALIDATION_FAILED", field: "lines" });
  });
});

describe("accepting a quotation", () => {
  it("makes the business's purchase order, and ships from the supplier's stock", async () => {
    const [shop, seller] = [await createTestBusiness(), await createTestBusiness()];
    const product = await createTestProduct(shop);
    const sellerProduct = await createTestProduct(seller, { openingQuantity: "600" });
    const { body: request } = await postRequest(shop.owner, {
      buyerBusinessId: shop.id,
      lines: [{ ...BAGS, productId: product.id }]
    });
    const lines = [{ ...PRICED_BAGS, productId: sellerProduct.id }];
    const [quotation] = (await putQuotation(seller, request, { lines })).body.quotations;
    const { body: order } = await postAcceptance(
      { buyer: shop.owner, request, quotation },
      { locationId: shop.locationId }
    ).expect(200);
    await advanceOrder(seller, order, "confirmation", "shipment");

    expect(await getTestDocument(shop, { ...order.ownDocument, side: "purchases" })).toMatchObject({
      total: "75.00",
      lines: [{ productId: product.id, qty: "500" }]
    });
    expect(await getQuantity(seller, sellerProduct)).toBe("100");
  });

  it("accepts one of two quotations sent at once, and notifies the other supplier", async () => {
    const first = await createQuotedRequest();
    const second = { ...first, ...(await createQuotation(first.request)) };
    const responses = await Promise.all([postAcceptance(first), postAcceptance(second)]);
    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      "REQUEST_CLOSED",
      "placed"
    ]);
    const { seller } = responses[0].ok ? second : first;
    expect(await listNotificationKinds(seller.owner)).toEqual(["requestEnded"]);
  });

  it("keeps a line's unit in the order's description", async () => {
    const quoted = await createQuotedRequest();
    const twine = await createQuotation(quoted.request, {
      lines: [{ ...PRICED_BAGS, lineNumber: 2 }]
    });
    const { body } = await postAcceptance({ ...quoted, ...twine }).expect(200);
    expect(body.lines).toMatchObject([{ description: "Twine (kg)", qty: "2.5" }]);
  });

  it("returns the first order to a retry", async () => {
    const quoted = await createQuotedRequest();
    const { body: order } = await postAcceptance(quoted).expect(200);
    expect((await postAcceptance(quoted, { id: order.id })).body.number).toBe(order.number);
  });

  it("is refused after a revision", async () => {
    const quoted = await createQuotedRequest();
    await putQuotation(quoted.seller, quoted.request, { leadDayCount: "30" }).expect(200);
    expect((await postAcceptance(quoted)).body.code).toBe("QUOTATION_CHANGED");
  });

  it("is refused after a withdrawal", async () => {
    const quoted = await createQuotedRequest();
    await quoted.seller.owner.client
      .delete(getQuotationPath(quoted.seller, quoted.request))
      .expect(200);
    expect((await postAcceptance(quoted)).body.code).toBe("QUOTATION_CHANGED");
  });

  it("is refused after validUntil", async () => {
    const quoted = await createQuotedRequest();
    clock.setTime(`${getDate(9)}T12:00:00Z`);
    const buyer = await signInUser(quoted.buyer.email);
    expect((await postAcceptance({ ...quoted, buyer })).body.code).toBe("QUOTATION_EXPIRED");
  });
});
