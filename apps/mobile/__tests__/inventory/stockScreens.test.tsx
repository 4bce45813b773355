import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFakeScanner } from "../support/fakeScanner";
import { buildProblem, NO_RESPONSE } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct, PRODUCT_ID } from "../support/productFixtures";
import { chooseOption, pressButton, renderApp, typeText } from "../support/renderApp";

const COUNT_ROUTE = `POST ${BUSINESS_PATH}/stock/counts`;
const BARCODE = "036000291452";

async function renderStockScreen(path, handlers = {}) {
  const scanner = createFakeScanner();
  const app = await renderApp({
    path,
    serviceOverrides: { scanner },
    handlers: {
      [`GET ${BUSINESS_PATH}/catalog`]: {
        ...buildPage([buildProduct({ barcode: BARCODE })]),
        syncToken: "1"
      },
      [`GET ${BUSINESS_PATH}/stock/operations`]: buildPage([]),
      [`GET ${BUSINESS_PATH}/stock/summary`]: {
        productCount: 1,
        lowStockCount: 0,
        soldOutCount: 0
      },
      ...handlers
    }
  });
  return { ...app, scanner };
}

async function countMilk(qty, countResponse = {}) {
  const app = await renderStockScreen("stock/count", { [COUNT_ROUTE]: countResponse });
  await pressButton(/^Oat milk/);
  await typeText("Counted quantity", qty);
  await pressButton("Save");
  return app;
}

async function finishCount() {
  await pressButton(/^Review count/);
  await pressButton("Finish count");
}

describe("a stock count", () => {
  it("shows the difference from the cached level in its review", async () => {
    await countMilk("3");
    await pressButton(/^Review count/);
    expect(await screen.findByText("−2")).toBeVisible();
  });

  it("keeps its draft through a restart", async () => {
    const { restartApp } = await countMilk("3");
    restartApp("stock/count/review");
    expect(await screen.findByText("Counted 3 · expected 5")).toBeVisible();
  });

  it("adds one for each scan", async () => {
    const { scanner } = await renderStockScreen("stock/count");
    await screen.findByText("Oat milk");
    await pressButton("Scan barcode");
    await act(async () => [BARCODE, BARCODE].forEach(scanner.passCode));
    expect(screen.getByText("Oat milk: 2 counted")).toBeVisible();
  });

  it("names an unknown code that a Bluetooth scanner typed", async () => {
    await renderStockScreen("stock/count");
    await screen.findByText("Oat milk");
    await typeText("Search name or SKU", "999");
    await act(async () =>
      fireEvent(screen.getByLabelText("Search name or SKU"), "submitEditing", {
        nativeEvent: { text: "999" }
      })
    );
    expect(screen.getByText("No product has the code 999")).toBeVisible();
  });

  it("is sent again with the same id and time after a lost response", async () => {
    const { server } = await countMilk("3", NO_RESPONSE);
    await finishCount();
    await waitFor(() => expect(server.getRequests(COUNT_ROUTE).length).toBeGreaterThan(1));
    const [firstRequest, secondRequest] = server.getRequests(COUNT_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it("stays on the device after a refusal, until a retry succeeds", async () => {
    const { server } = await countMilk("3", buildProblem("PRODUCT_UNKNOWN"));
    await finishCount();
    await screen.findByText("One of these products no longer exists.");
    server.handlers[COUNT_ROUTE] = {};
    await pressButton("Retry");
    await waitFor(() => expect(screen.queryByText("Counts to sync")).toBeNull());
  });
});

describe("the adjustment form", () => {
  it("asks for the reason again when the direction changes", async () => {
    await renderStockScreen(`stock/adjust?productId=${PRODUCT_ID}`);
    await typeText("Quantity", "2");
    await pressButton(/^Reason/);
    await chooseOption("Damaged");
    await chooseOption("Add stock");
    await pressButton("Save adjustment");
    expect(await screen.findByText("This is required")).toBeVisible();
  });
});

it("offers staff a count but no adjustment or stock value", async () => {
  await renderStockScreen("stock", { "GET /me/memberships": [buildMember("staff")] });
  await screen.findByRole("button", { name: "Count stock" });
  expect([screen.queryByText("Adjust"), screen.queryByText(/Stock value/)]).toEqual([null, null]);
});

it("explains that a transfer needs a second location", async () => {
  await renderStockScreen("stock/transfer");
  expect(await screen.findByText("Transfers need two locations")).toBeVisible();
});
