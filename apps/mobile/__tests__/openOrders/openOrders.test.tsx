import { screen } from "@testing-library/react-native";
import { buildProblem, NO_RESPONSE } from "../support/fakeServer";
import { buildMember, BUSINESS_PATH, LOCATION_ID } from "../support/fixtures";
import { PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp } from "../support/renderApp";

const ORDER_ID = "00000000-0000-4000-8000-000000000010";
const ORDER_PATH = `${BUSINESS_PATH}/open-orders/${ORDER_ID}`;
const ITEM = {
  id: "item",
  productId: PRODUCT_ID,
  roundNumber: 1,
  name: "Pizza",
  optionNames: [],
  note: "",
  unitPrice: "10",
  taxRate: "0",
  qty: 1,
  paidQty: 0,
  voidedQty: 0,
  voidReasons: [],
  status: "sent"
};
const ORDER = {
  id: ORDER_ID,
  locationId: LOCATION_ID,
  kind: "tab",
  tableId: null,
  name: "Sam",
  coverCount: 2,
  openedAt: "2026-06-15T12:00:00.000Z",
  closedAt: null,
  unpaidTotal: "10.00",
  preparingQty: 1,
  readyQty: 0,
  items: [ITEM],
  sales: []
};

function renderRestaurant(path, handlers = {}, roleKind = "owner", serviceOverrides = {}) {
  return renderApp({
    path,
    serviceOverrides,
    handlers: {
      "GET /me/memberships": [buildMember(roleKind, { activeModules: ["pos", "openOrders"] })],
      [`GET ${BUSINESS_PATH}/option-groups`]: [],
      [`GET ${ORDER_PATH}`]: ORDER,
      ...handlers
    }
  });
}

it("tells a waiter who can add the missing tables", async () => {
  const floor = { tables: [], orders: [], todayCoverCount: 0 };
  await renderRestaurant("floor", { [`GET ${BUSINESS_PATH}/floor`]: floor }, "cashier");
  expect(await screen.findByText(/A manager can add your tables/)).toBeVisible();
});

it("asks for a required option before adding the item", async () => {
  const group = {
    id: "size",
    name: "Size",
    isRequired: true,
    allowsMultiple: false,
    options: [{ name: "Large", priceDelta: "1" }],
    productIds: [PRODUCT_ID]
  };
  await renderRestaurant(`open-orders/${ORDER_ID}/menu`, {
    [`GET ${BUSINESS_PATH}/option-groups`]: [group]
  });
  await pressButton("Add Oat milk");
  await pressButton(/^Add to order/);
  expect(await screen.findByText("Choose an option under Size first.")).toBeVisible();
});

it("sends unanswered items again with the same ids after a restart", async () => {
  const route = `POST ${ORDER_PATH}/items`;
  const { server, restartApp } = await renderRestaurant(`open-orders/${ORDER_ID}/menu`, {
    [route]: NO_RESPONSE
  });
  await pressButton("Add Oat milk");
  await pressButton(/^Send to kitchen/);
  await screen.findByText("The kitchen may not have these items");
  server.handlers[route] = ORDER;
  restartApp(`open-orders/${ORDER_ID}`);
  await pressButton("Send to kitchen");
  await screen.findByText("Sent to the kitchen");

  const [firstId, secondId] = server.getRequests(route).map(({ body }) => body.items[0].id);
  expect(secondId).toBe(firstId);
});

it("says that a payment was not recorded when another device has paid the item", async () => {
  await renderRestaurant(`open-orders/${ORDER_ID}/bill`, {
    [`POST ${ORDER_PATH}/payments`]: buildProblem("ITEM_ALREADY_SETTLED", {
      parameters: { name: "Pizza" }
    })
  });
  await pressButton("Open shift");
  await pressButton(/^Charge/);
  await pressButton(/^Exact/);
  expect(await screen.findByText(/Pizza has already been paid or voided/)).toBeVisible();
});

it("shows a ticket that arrived while the kitchen's socket was down", async () => {
  const route = `GET ${BUSINESS_PATH}/kitchen-tickets`;
  const { server, chatServer } = await renderRestaurant("kitchen", { [route]: [] }, "staff");
  await screen.findByText("All caught up");
  await screen.findByText("Live");
  server.handlers[route] = [
    { ...ORDER, orderId: ORDER_ID, roundNumber: 1, waiterName: "Ada", sentAt: ORDER.openedAt }
  ];
  chatServer.dropSockets();
  expect(await screen.findByText("1 × Pizza")).toBeVisible();
});

it("prints the unpaid items as a bill", async () => {
  const printer = { printHtml: jest.fn() };
  const order = { ...ORDER, items: [{ ...ITEM, qty: 3, paidQty: 1 }] };
  await renderRestaurant(`open-orders/${ORDER_ID}`, { [`GET ${ORDER_PATH}`]: order }, "owner", {
    printer
  });
  await pressButton("More");
  await pressButton("Print the bill");
  expect(printer.printHtml).toHaveBeenCalledWith(expect.stringContaining("£20.00"));
});
