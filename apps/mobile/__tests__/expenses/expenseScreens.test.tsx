import { screen } from "@testing-library/react-native";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const BANK_ACCOUNT = { key: "bank", type: "bank", name: null, locationId: null };
const handlers = { [`GET ${BUSINESS_PATH}/accounts`]: [BANK_ACCOUNT] };

it("shows the empty state without expenses", async () => {
  await renderApp({
    path: "expenses",
    handlers: { [`GET ${BUSINESS_PATH}/expenses`]: buildPage([]) }
  });
  expect(await screen.findByText("No expenses yet")).toBeVisible();
});

it("hides the tax field from a business that charges no tax", async () => {
  await renderApp({
    path: "expenses/new",
    handlers: {
      ...handlers,
      "GET /me/memberships": [buildMember("owner", { isTaxRegistered: false })]
    }
  });
  await screen.findByLabelText("Amount paid");
  expect(screen.queryByLabelText("Tax included")).toBeNull();
});

it("refuses a transfer fee that is not less than the amount", async () => {
  await renderApp({ path: "accounts/record/transfer", handlers });
  await typeText("Amount", "5");
  await typeText("Fee", "5");
  await pressButton("Save");
  expect(await screen.findByText("This must be less than the amount")).toBeVisible();
});

it("shows Access denied to a cashier who opens the accounts link", async () => {
  await renderApp({
    path: "accounts",
    handlers: { "GET /me/memberships": [buildMember("cashier")] }
  });
  expect(await screen.findByText("Access denied")).toBeVisible();
});
