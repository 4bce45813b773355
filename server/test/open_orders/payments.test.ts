import { expect, it } from "vitest";
import { addMemberWithPermissions, addTestMember } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import {
  buildItem,
  buildOrderPayment,
  createOrderWithItem,
  postItems,
  postOpenOrder,
  postOrderPayment
} from "../support/open_orders";
import {
  buildSale,
  buildSaleLine,
  getBusinessResource,
  listTestSales,
  postShiftCount,
  syncSale
} from "../support/sales";

async function createPaidOrder() {
  const restaurant = await createOrderWithItem();
  await postOrderPayment(restaurant, buildOrderPayment(restaurant, 1, "10.00")).expect(200);
  return restaurant;
}

it("records a POS sale with its tip, and closes the order", async () => {
  const restaurant = await createOrderWithItem(2);
  const { body } = await postOrderPayment(
    restaurant,
    buildOrderPayment(restaurant, 2, "23.00", { tip: "3.00" })
  );
  expect(body).toMatchObject({
    closedAt: expect.any(String),
    sales: [{ total: "20.00", tip: "3.00" }]
  });
  expect(await getBalance(restaurant.business, "tipsPayable")).toBe("-3.00");
  await expectCleanLedger(restaurant.business);
});

it("leaves the order open with the rest after a part is paid", async () => {
  const restaurant = await createOrderWithItem(3);
  const { body } = await postOrderPayment(restaurant, buildOrderPayment(restaurant, 1, "10.00"));
  expect(body).toMatchObject({ closedAt: null, unpaidTotal: "20.00" });
});

it("records one sale when a payment is sent twice at once", async () => {
  const restaurant = await createOrderWithItem(2);
  const payment = buildOrderPayment(restaurant, 1, "10.00");
  await Promise.all([1, 2].map(() => postOrderPayment(restaurant, payment).expect(200)));
  expect((await restaurant.client.get(restaurant.path)).body.unpaidTotal).toBe("10.00");
  expect(await listTestSales(restaurant.business)).toHaveLength(1);
});

it("lets one of two devices pay for the same item", async () => {
  const restaurant = await createOrderWithItem();
  const waiter = await addTestMember(restaurant.business, "cashier");
  const responses = await Promise.all(
    [restaurant.client, waiter.client].map(client =>
      postOrderPayment(restaurant, buildOrderPayment(restaurant, 1, "10.00"), client)
    )
  );
  expect(responses.map(response => response.body.code).sort()).toEqual([
    "ITEM_ALREADY_SETTLED",
    undefined
  ]);
  expect(await listTestSales(restaurant.business)).toHaveLength(1);
});

it("returns TENDER_MISMATCH for tenders below the bill", async () => {
  const restaurant = await createOrderWithItem();
  const response = await postOrderPayment(restaurant, buildOrderPayment(restaurant, 1, "9.99"));
  expect(response.body.code).toBe("TENDER_MISMATCH");
});

it("returns VALIDATION_FAILED when a payment lists an item twice", async () => {
  const restaurant = await createOrderWithItem();
  const items = Array(2).fill({ id: restaurant.item.id, qty: 1 });
  const response = await postOrderPayment(
    restaurant,
    buildOrderPayment(restaurant, 1, "20.00", { items })
  );
  expect(response.body.code).toBe("VALIDATION_FAILED");
});

it("returns PERMISSION_DENIED to a waiter without pos.sell", async () => {
  const restaurant = await createOrderWithItem();
  const waiter = await addMemberWithPermissions(restaurant.business, ["openOrders.serve"]);
  const response = await postOrderPayment(
    restaurant,
    buildOrderPayment(restaurant, 1, "10.00"),
    waiter.client
  );
  expect(response.body.code).toBe("PERMISSION_DENIED");
});

it("charges the ordered price, unflagged, after the menu price has changed", async () => {
  const restaurant = await createOrderWithItem();
  const { business, client, pizza } = restaurant;
  await client
    .put(`${business.path}/products/${pizza.id}`)
    .send({ ...pizza, price: "12.00" })
    .expect(200);
  await postOrderPayment(restaurant, buildOrderPayment(restaurant, 1, "10.00")).expect(200);
  expect((await getBusinessResource(business, "/sale-reviews")).items).toEqual([]);
});

it("takes the payment and flags it when the stock has run out since the order", async () => {
  const restaurant = await createOrderWithItem(1, { tracksInventory: true, openingQuantity: "1" });
  const { business, pizza } = restaurant;
  await syncSale(business.owner, buildSale(business, [buildSaleLine(pizza)]));
  await postOrderPayment(restaurant, buildOrderPayment(restaurant, 1, "10.00")).expect(200);
  expect((await getBusinessResource(business, "/sale-reviews")).items).toMatchObject([
    { reasons: ["INSUFFICIENT_STOCK"] }
  ]);
  await expectCleanLedger(business);
});

it.each([
  [false, 409],
  [true, 200]
])(
  "with isResent %s, answers %i to a payment in a closed shift",
  async (isResent, expectedStatus) => {
    const restaurant = await createOrderWithItem();
    const { business, client } = restaurant;
    const payment = buildOrderPayment(restaurant, 1, "10.00", { isResent });
    await client.post(`${business.path}/shifts`).send(payment.shift).expect(200);
    await postShiftCount(business, payment.shift, "110.00").expect(204);
    expect((await postOrderPayment(restaurant, payment)).status).toBe(expectedStatus);
    await expectCleanLedger(business);
  }
);

it("reopens a paid order at its table for a late item", async () => {
  const restaurant = await createPaidOrder();
  const { body } = await postItems(restaurant, [buildItem(restaurant.pizza)]);
  expect(body).toMatchObject({ closedAt: null, kind: "table", unpaidTotal: "10.00" });
});

it("reopens a paid order as a tab when its table has new guests", async () => {
  const restaurant = await createPaidOrder();
  await postOpenOrder(restaurant.business, restaurant.table).expect(200);
  const { body } = await postItems(restaurant, [buildItem(restaurant.pizza)]);
  expect(body).toMatchObject({ closedAt: null, kind: "tab", name: "Table 1" });
});
