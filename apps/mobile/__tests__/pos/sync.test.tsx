import { screen } from "@testing-library/react-native";
import { MAX_JSON_BODY_BYTES } from "@tradehall/shared";
import { createOfflineQueue } from "../../src/services/offlineQueue";
import { buildProblem, NO_RESPONSE } from "../support/fakeServer";
import { createMemoryStorage } from "../support/fakeServices";
import { BUSINESS_ID, LOCATION_ID, USER_ID } from "../support/fixtures";
import { PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp } from "../support/renderApp";
import { answerSales, renderRegister } from "./posFixtures";

const SYNC_ROUTE = "POST /sales/sync";

/** Queues one sale, then restarts on the Sync screen with `handlers`. */
async function restartWithQueuedSale(handlers) {
  const app = await renderRegister({ handlers: { [SYNC_ROUTE]: NO_RESPONSE } });
  await pressButton(/^Add Oat milk/);
  await pressButton(/^Charge/);
  await pressButton(/^Exact/);
  await screen.findByText("Saved on this phone");
  Object.assign(app.server.handlers, handlers);
  app.restartApp("sync");
  return app;
}

describe("the Sync screen", () => {
  it("syncs a refused sale on retry", async () => {
    const problem = buildProblem("CUSTOMER_REQUIRED");
    const { server } = await restartWithQueuedSale({
      [SYNC_ROUTE]: answerSales({ status: "refused", problem })
    });
    await screen.findByText("Choose a customer to sell on account.");
    server.handlers[SYNC_ROUTE] = answerSales({ status: "recorded" });
    await pressButton(/^Retry POS-/);
    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });

  it("lists a refused stock count with its reason", async () => {
    const app = await renderApp();
    await screen.findByText("Find people");
    const payload = {
      id: "count",
      businessId: BUSINESS_ID,
      locationId: LOCATION_ID,
      lines: [{ productId: PRODUCT_ID, qty: "1" }]
    };
    const item = { version: 1, sequence: 1, payload, problem: buildProblem("ID_CONFLICT") };
    app.services.openStorage(`${USER_ID}.queue`).setItem("stockCount/count", JSON.stringify(item));
    app.restartApp("sync");
    expect(await screen.findByText("This clashes with something already saved.")).toBeOnTheScreen();
  });

  it("shows a held sale to a user without a business", async () => {
    await restartWithQueuedSale({
      [SYNC_ROUTE]: answerSales({ status: "held" }),
      "GET /me/memberships": []
    });
    expect(await screen.findByText(/a manager has to approve this sale/)).toBeOnTheScreen();
    expect(screen.getByText("£12.00")).toBeOnTheScreen();
  });
});

it("keeps each batch of long sales under the body limit", async () => {
  const batches = [];
  const queue = createOfflineQueue({
    storage: createMemoryStorage(),
    name: "sale",
    maxBatchSize: 25,
    async sendBatch(sales) {
      batches.push(sales);
      return { acceptedIds: sales.map(sale => sale.id), refusals: [] };
    }
  });
  for (let index = 0; index < 25; index++)
    queue.addItem({ id: String(index), text: "茶".repeat(60_000) });
  const stopQueue = queue.start();
  await queue.flushItems();
  stopQueue();
  expect(batches.flat()).toHaveLength(25);
  expect(
    Math.max(...batches.map(sales => Buffer.byteLength(JSON.stringify({ sales }))))
  ).toBeLessThan(MAX_JSON_BODY_BYTES);
});
