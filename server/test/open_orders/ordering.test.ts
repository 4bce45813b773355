import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember } from "../support/businesses";
import {
  buildItem,
  createOrderWithItem,
  createRestaurant,
  createTable,
  postItems,
  postOpenOrder
} from "../support/open_orders";
import { getBusinessResource } from "../support/sales";
import { connectSocket } from "../support/sockets";

const listTickets = ({ business }) =>
  getBusinessResource(business, `/kitchen-tickets?locationId=${business.locationId}`);

const putStatus = ({ client, path, item }, status) =>
  client
    .put(`${path}/item-statuses`)
    .send({ itemIds: [item.id], status })
    .expect(204);

const postVoid = ({ path, item }, client, voidedQty = 1) =>
  client.post(`${path}/items/${item.id}/voids`).send({ voidedQty, reason: "Wrong table" });

describe("tables", () => {
  const putTable = ({ client, path }, table) =>
    client
      .put(`${path}/seating`)
      .send({ seating: { kind: "table", tableId: table.id, coverCount: 2 } });

  it("gives two waiters who open one table at once the same order", async () => {
    const { business } = await createRestaurant();
    const table = await createTable(business, "Table 2");
    const waiter = await addTestMember(business, "cashier");
    const [first, second] = await Promise.all([
      postOpenOrder(business, table).expect(200),
      postOpenOrder(business, table, waiter).expect(200)
    ]);
    expect(first.body.id).toBe(second.body.id);
  });

  it("moves an order to a free table", async () => {
    const restaurant = await createRestaurant();
    const table = await createTable(restaurant.business, "Table 2");
    expect((await putTable(restaurant, table)).body).toMatchObject({
      tableId: table.id,
      name: "Table 2"
    });
  });

  it("returns TABLE_OCCUPIED for a move to a table with an order", async () => {
    const restaurant = await createRestaurant();
    const table = await createTable(restaurant.business, "Table 2");
    await postOpenOrder(restaurant.business, table).expect(200);
    expect((await putTable(restaurant, table)).body.code).toBe("TABLE_OCCUPIED");
  });

  it("returns TABLE_OCCUPIED for the removal of a table with an order", async () => {
    const { business, client, table } = await createRestaurant();
    const response = await client.delete(`${business.path}/dining-tables/${table.id}`);
    expect(response.body.code).toBe("TABLE_OCCUPIED");
  });

  it("returns DUPLICATE_TABLE_NAME for a name in use", async () => {
    const { business } = await createRestaurant();
    expect((await createTable(business, "table 1")).response.body.code).toBe(
      "DUPLICATE_TABLE_NAME"
    );
  });

  it("returns OPEN_ORDER_UNPAID when an order with a bill is closed", async () => {
    const { client, path } = await createOrderWithItem();
    expect((await client.post(`${path}/close`)).body.code).toBe("OPEN_ORDER_UNPAID");
  });

  it("returns LOCATION_DENIED to a waiter of another location", async () => {
    const { business, path } = await createRestaurant();
    const waiter = await addTestMember(business, "cashier", [await addTestLocation(business)]);
    expect((await waiter.client.get(path)).body.code).toBe("LOCATION_DENIED");
  });
});

describe("items", () => {
  it("keeps every item that two waiters send at once", async () => {
    const restaurant = await createRestaurant();
    const waiter = await addTestMember(restaurant.business, "cashier");
    const clients = Array(5).fill([restaurant.client, waiter.client]).flat();
    await Promise.all(
      clients.map(client =>
        postItems(restaurant, [buildItem(restaurant.pizza)], client).expect(200)
      )
    );
    expect((await restaurant.client.get(restaurant.path)).body.unpaidTotal).toBe("100.00");
  });

  it("adds an item once when it is sent again", async () => {
    const restaurant = await createOrderWithItem();
    expect((await postItems(restaurant, [restaurant.item])).body.items).toHaveLength(1);
  });

  it("returns INSUFFICIENT_STOCK for more of a stocked product than there is", async () => {
    const restaurant = await createRestaurant({ tracksInventory: true, openingQuantity: "1" });
    const response = await postItems(restaurant, [buildItem(restaurant.pizza, { qty: 2 })]);
    expect(response.body.code).toBe("INSUFFICIENT_STOCK");
  });

  it("takes a voided unit off the bill once, and keeps the reason", async () => {
    const restaurant = await createOrderWithItem(3);
    await postVoid(restaurant, restaurant.client).expect(200);
    expect((await postVoid(restaurant, restaurant.client)).body).toMatchObject({
      unpaidTotal: "20.00",
      items: [{ voidReasons: ["Wrong table"] }]
    });
  });

  it("returns VOID_NEEDS_MANAGER to a waiter once the item is ready", async () => {
    const restaurant = await createOrderWithItem();
    const waiter = await addTestMember(restaurant.business, "cashier");
    await putStatus(restaurant, "ready");
    expect((await postVoid(restaurant, waiter.client)).body.code).toBe("VOID_NEEDS_MANAGER");
  });
});

describe("options", () => {
  async function orderWithSizes(names) {
    const restaurant = await createRestaurant();
    const { business, client, pizza } = restaurant;
    const groupId = randomUUID();
    const options = [
      { name: "Regular", priceDelta: "0" },
      { name: "Large", priceDelta: "2.50" }
    ];
    await client
      .put(`${business.path}/option-groups/${groupId}`)
      .send({
        name: "Size",
        isRequired: true,
        allowsMultiple: false,
        options,
        productIds: [pizza.id]
      })
      .expect(204);
    const choices = names.map(name => ({ groupId, name }));
    return (await postItems(restaurant, [buildItem(pizza, { choices })])).body;
  }

  it("adds the chosen option's delta to the price", async () => {
    expect(await orderWithSizes(["Large"])).toMatchObject({
      unpaidTotal: "12.50",
      items: [{ optionNames: ["Large"] }]
    });
  });

  it.each([[[]], [["Regular", "Large"]], [["Large", "Giant"]]])(
    "returns ITEM_OPTIONS_INVALID for choices %j in a required single-choice group",
    async names => {
      expect((await orderWithSizes(names)).code).toBe("ITEM_OPTIONS_INVALID");
    }
  );
});

describe("kitchen", () => {
  it("announces sent items to a cook's socket", async () => {
    const restaurant = await createRestaurant();
    const socket = await connectSocket(await addTestMember(restaurant.business, "staff"));
    await postItems(restaurant, [buildItem(restaurant.pizza)]).expect(200);
    expect((await socket.waitForEvent("openOrder.changed")).orderId).toBe(restaurant.order.id);
  });

  it("announces nothing to a cook of another location", async () => {
    const restaurant = await createRestaurant();
    const { business } = restaurant;
    const socket = await connectSocket(
      await addTestMember(business, "staff", [await addTestLocation(business)])
    );
    await postItems(restaurant, [buildItem(restaurant.pizza)]).expect(200);
    expect(await socket.listEvents("openOrder.changed")).toEqual([]);
  });

  it("lists each round as a ticket, oldest first", async () => {
    const restaurant = await createOrderWithItem();
    await postItems(restaurant, [buildItem(restaurant.pizza, { note: "No basil" })]).expect(200);
    expect(await listTickets(restaurant)).toMatchObject([
      { name: "Table 1", roundNumber: 1 },
      { roundNumber: 2, items: [{ note: "No basil" }] }
    ]);
  });

  it("does not bring a served ticket back when it is marked ready late", async () => {
    const restaurant = await createOrderWithItem();
    await putStatus(restaurant, "served");
    await putStatus(restaurant, "ready");
    expect(await listTickets(restaurant)).toEqual([]);
  });
});
