import { screen, waitFor } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct, PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const LIST_ROUTE = `GET ${BUSINESS_PATH}/products`;
const ADD_ROUTE = `POST ${BUSINESS_PATH}/products`;

describe("the product list", () => {
  it("shows the empty state without products", async () => {
    await renderApp({ path: "products", handlers: { [LIST_ROUTE]: buildPage([]) } });
    expect(await screen.findByText("No products yet")).toBeVisible();
  });

  it("names the search that has no results", async () => {
    await renderApp({
      path: "products",
      handlers: { [LIST_ROUTE]: ({ query }) => buildPage(query.search ? [] : [buildProduct()]) }
    });
    await typeText("Search name or SKU", "kale");
    expect(await screen.findByText("Nothing matches “kale”")).toBeVisible();
  });

  it("loads on Retry after a server error", async () => {
    const { server } = await renderApp({
      path: "products",
      handlers: { [LIST_ROUTE]: buildProblem("INTERNAL_ERROR") }
    });
    await screen.findByText("Couldn't load this");
    server.handlers[LIST_ROUTE] = buildPage([buildProduct()]);
    await pressButton("Retry");
    expect(await screen.findByText("Oat milk")).toBeVisible();
  });

  it("shows Access denied after a 403", async () => {
    await renderApp({
      path: "products",
      handlers: { [LIST_ROUTE]: buildProblem("PERMISSION_DENIED") }
    });
    expect(await screen.findByText("Access denied")).toBeVisible();
  });

  it("disables adding while offline", async () => {
    const { setOnline } = await renderApp({
      path: "products",
      handlers: { [LIST_ROUTE]: buildPage([buildProduct()]) }
    });
    await screen.findByText("Oat milk");
    await setOnline(false);
    expect(screen.getByRole("button", { name: "Add product" })).toBeDisabled();
  });
});

describe("the product detail", () => {
  it("shows Not found after a 404", async () => {
    await renderApp({ path: `products/${PRODUCT_ID}` });
    expect(await screen.findByText("Not found")).toBeVisible();
  });
});

describe("the product form", () => {
  async function saveProductWithPrice(price, addResponse = buildProduct()) {
    const app = await renderApp({ path: "products/new", handlers: { [ADD_ROUTE]: addResponse } });
    await typeText("Name", "Oat milk");
    await typeText("Price, before tax", price);
    await pressButton("Save product");
    return app;
  }

  it("shows Access denied to a cashier who opens its deep link", async () => {
    await renderApp({
      path: "products/new",
      handlers: { "GET /me/memberships": [buildMember("cashier")] }
    });
    expect(await screen.findByText("Access denied")).toBeVisible();
  });

  it("sends a price typed with a decimal comma as a decimal string", async () => {
    const { server } = await saveProductWithPrice("12,50");
    await waitFor(() =>
      expect(server.getRequests(ADD_ROUTE)).toMatchObject([
        { body: { price: "12.5", taxRate: "0.2" } }
      ])
    );
  });

  it.each([
    ["1,250", "This could mean thousands or decimals. Type 1250 or 1.250"],
    ["12.5.0", "Enter a number, using digits only"],
    ["-1", "This can't be negative"]
  ])("refuses the price %j with its reason", async (price, expectedMessage) => {
    await saveProductWithPrice(price);
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it("keeps the typed values when the body is too large", async () => {
    await saveProductWithPrice("2.50", buildProblem("BODY_TOO_LARGE"));
    await screen.findByText(/The limit is 2 MB/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Oat milk");
  });

  it("asks before leaving with changes", async () => {
    await renderApp({ path: "products/new" });
    await typeText("Name", "Oat milk");
    await pressButton("Back");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
