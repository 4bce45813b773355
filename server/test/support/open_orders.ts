import { randomUUID } from "node:crypto";
import { createTestBusiness } from "./businesses";
import { createTestProduct } from "./products";
import { buildShift } from "./sales";
import { clock } from "./test_server";

export async function createTable(business, name = "Table 1") {
  const id = randomUUID();
  const response = await business.owner.client
    .put(`${business.path}/dining-tables/${id}`)
    .send({ locationId: business.locationId, name, area: "", seatCount: 4 });
  return { id, response };
}

export function postOpenOrder(business, table, user = business.owner) {
  return user.client.post(`${business.path}/open-orders`).send({
    id: randomUUID(),
    locationId: business.locationId,
    seating: { kind: "table", tableId: table.id, coverCount: 2 }
  });
}

/** Returns a restaurant with an empty order at a table, and a pizza at 10.00 including tax. */
export async function createRestaurant(productOverrides = {}) {
  const business = await createTestBusiness({ industry: "restaurants", pricesIncludeTax: true });
  const pizza = await createTestProduct(business, {
    name: "Pizza",
    tracksInventory: false,
    openingQuantity: null,
    ...productOverrides
  });
  const table = await createTable(business);
  const { body: order } = await postOpenOrder(business, table).expect(200);
  const path = `${business.path}/open-orders/${order.id}`;
  return { business, pizza, table, order, path, client: business.owner.client };
}

export function buildItem(product, overrides = {}) {
  return { id: randomUUID(), productId: product.id, qty: 1, choices: [], note: "", ...overrides };
}

export function postItems(restaurant, items, client = restaurant.client) {
  return client.post(`${restaurant.path}/items`).send({ items });
}

/** Like `createRestaurant`, with `qty` pizzas sent to the kitchen. */
export async function createOrderWithItem(qty = 1, productOverrides = {}) {
  const restaurant = await createRestaurant(productOverrides);
  const item = buildItem(restaurant.pizza, { qty });
  await postItems(restaurant, [item]).expect(200);
  return { ...restaurant, item };
}

export function buildOrderPayment({ business, item }, qty, amount, overrides = {}) {
  return {
    id: randomUUID(),
    shift: buildShift(business),
    number: "POS-2026-0001-K3",
    createdAt: clock.getNow().toISOString(),
    items: [{ id: item.id, qty }],
    tenders: [{ method: "cash", amount }],
    cashReceived: null,
    ...overrides
  };
}

export function postOrderPayment(restaurant, payment, client = restaurant.client) {
  return client.post(`${restaurant.path}/payments`).send(payment);
}
