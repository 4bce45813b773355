import { screen } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH, LOCATION_ID } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const CONTACT_ID = "00000000-0000-4000-8000-000000000021";
const PAYMENT_ROUTE = `POST ${BUSINESS_PATH}/payments/sales`;

function buildOpenItem(sequence, openAmount) {
  return {
    id: `00000000-0000-4000-8000-00000000003${sequence}`,
    kind: "invoice",
    number: `INV-2026-000${sequence}`,
    issueDate: "2026-06-01",
    dueDate: "2026-07-01",
    total: openAmount,
    openAmount
  };
}

const ITEMS = [buildOpenItem(1, "120.00"), buildOpenItem(2, "30.00")];

function renderPaymentForm(paymentResponse = {}) {
  return renderApp({
    path: `payments/sales/new/${CONTACT_ID}`,
    handlers: {
      [`GET ${BUSINESS_PATH}/contacts/${CONTACT_ID}/open-items/sales`]: {
        contactName: "Harbour Café",
        items: ITEMS,
        credit: "0.00"
      },
      [PAYMENT_ROUTE]: paymentResponse
    }
  });
}

describe("the sales list", () => {
  it("shows the empty state without documents", async () => {
    await renderApp({
      path: "sales",
      handlers: { [`GET ${BUSINESS_PATH}/documents/sales`]: buildPage([]) }
    });
    expect(await screen.findByText("No invoices yet")).toBeVisible();
  });

  it("denies a cashier who follows a link", async () => {
    await renderApp({
      path: "documents/sales",
      handlers: { "GET /me/memberships": [buildMember("cashier")] }
    });
    expect(await screen.findByText("Access denied")).toBeVisible();
  });

  it("shows not found for an unknown side", async () => {
    await renderApp({ path: "documents/other" });
    expect(await screen.findByText("Not found")).toBeVisible();
  });
});

describe("the document form", () => {
  it("asks for an item before issuing", async () => {
    await renderApp({ path: "documents/sales/new/invoice" });
    await pressButton("Issue invoice");
    expect(await screen.findByText("Add at least one item.")).toBeVisible();
  });
});

describe("the payment form", () => {
  it("refuses a zero amount beside its field", async () => {
    const { server } = await renderPaymentForm();
    await typeText("Amount", "0");
    await pressButton("Save payment");
    expect(await screen.findByText("Enter a number above zero")).toBeVisible();
    expect(server.getRequests(PAYMENT_ROUTE)).toEqual([]);
  });

  it("says that an overpayment becomes credit", async () => {
    await renderPaymentForm();
    await typeText("Amount", "200");
    expect(await screen.findByText("The extra £50.00 is kept as credit.")).toBeVisible();
  });

  it("allocates to the earliest item first, and keeps the amount after a refusal", async () => {
    const { server } = await renderPaymentForm(buildProblem("ALLOCATION_EXCEEDS_BALANCE"));
    await typeText("Amount", "130");
    await pressButton("Save payment");
    expect(await screen.findByText(/What's left to pay has changed/)).toBeVisible();
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("130");
    expect(server.getRequests(PAYMENT_ROUTE)[0].body).toMatchObject({
      locationId: LOCATION_ID,
      allocations: [
        { itemId: ITEMS[0].id, amount: "120" },
        { itemId: ITEMS[1].id, amount: "10" }
      ]
    });
  });
});
