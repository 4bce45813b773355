import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildPurchaseOrder, renderDocument } from "../purchases/purchaseFixtures";
import { buildProblem, NO_RESPONSE } from "../support/fakeServer";
import { pressButton, renderApp, typeText } from "../support/renderApp";
import {
  buildCartPreview,
  buildInvoice,
  buildListing,
  buildOrder,
  RECORD_ID,
  SELLER_ID
} from "./marketplaceFixtures";

const ORDER_ROUTE = `GET /market-orders/${RECORD_ID}`;

function renderListing(listing = buildListing(), handlers = {}) {
  return renderApp({
    path: `listings/${RECORD_ID}`,
    handlers: { [`GET /listings/${RECORD_ID}`]: listing, ...handlers }
  });
}

async function submitQuantity() {
  const button = await screen.findByText("£80.00");
  await act(async () => void fireEvent.press(button));
}

async function renderCart(preview, handlers = {}) {
  const app = await renderListing(buildListing(), { "POST /cart-previews": preview, ...handlers });
  await pressButton("Add to cart");
  await submitQuantity();
  await pressButton("View cart");
  return app;
}

function renderOrder(order) {
  return renderApp({ path: `market-orders/${RECORD_ID}`, handlers: { [ORDER_ROUTE]: order } });
}

function renderInvoice(invoice) {
  return renderApp({
    path: `trade-documents/${RECORD_ID}`,
    handlers: { [`GET /trade-documents/${RECORD_ID}`]: invoice }
  });
}

describe("a listing", () => {
  it("offers no order to the seller's own member", async () => {
    await renderListing(buildListing({ seller: { ...buildListing().seller, isOwn: true } }));
    expect(await screen.findByText(/your business's listing/)).toBeVisible();
    expect(screen.queryByText("Add to cart")).toBeNull();
  });

  it("refuses a quantity below the minimum", async () => {
    await renderListing();
    await pressButton("Add to cart");
    await typeText("Quantity", "9");
    await act(async () => void fireEvent.press(screen.getAllByText("Add to cart").at(-1)));
    expect(await screen.findByText("The smallest order is 10")).toBeVisible();
  });
});

describe("a cart", () => {
  it("survives a restart", async () => {
    const { restartApp } = await renderCart(buildCartPreview());
    restartApp(`carts/${SELLER_ID}`);
    expect(await screen.findByText("10 × £8.00")).toBeVisible();
  });

  it("shows the old price of a listing whose price has changed", async () => {
    const [line] = buildCartPreview().lines;
    await renderCart(
      buildCartPreview({ lines: [{ ...line, listing: buildListing({ price: "9.00" }) }] })
    );
    expect(await screen.findByText("Was £8.00")).toBeVisible();
  });

  it("blocks checkout while a listing is unavailable", async () => {
    await renderCart(buildCartPreview({ lines: [], unavailableListingIds: [RECORD_ID] }));
    await screen.findByText("No longer available");
    expect(screen.getByRole("button", { name: "Go to checkout" })).toBeDisabled();
  });

  it("sends the same order id again after a lost response", async () => {
    const { server } = await renderCart(buildCartPreview(), { "POST /market-orders": NO_RESPONSE });
    await pressButton("Go to checkout");
    await typeText("Deliver to", "1 Mill Lane");
    await pressButton("Place order · £80.00");
    await screen.findByText(/No connection/);
    await pressButton("Place order · £80.00");
    await waitFor(() => expect(server.getRequests("POST /market-orders")).toHaveLength(2));
    const [first, second] = server.getRequests("POST /market-orders");
    expect(second.body.id).toBe(first.body.id);
  });
});

describe("an order", () => {
  it("says why it has no purchase order in another currency", async () => {
    await renderOrder(buildOrder({ buyerCurrency: "EUR" }));
    expect(await screen.findByText(/prices in GBP and your books are in EUR/)).toBeVisible();
  });

  it("shows the seller's step when the server announces it", async () => {
    const { server, chatServer } = await renderOrder(buildOrder());
    await screen.findByText("Order #1001");
    await waitFor(() => expect(chatServer.getSocketCount()).toBe(1));
    server.handlers[ORDER_ROUTE] = buildOrder({ status: "shipped", trackingNote: "Van 2" });
    chatServer.publish("trade.changed", { id: RECORD_ID });
    expect(await screen.findByText("Van 2")).toBeVisible();
  });

  it("keeps the tracking text when shipping is refused", async () => {
    const { server } = await renderOrder(
      buildOrder({ viewerParty: "seller", status: "confirmed" })
    );
    server.handlers[`POST /businesses/${SELLER_ID}/market-orders/${RECORD_ID}/shipment`] =
      buildProblem("ORDER_STATUS_INVALID");
    await pressButton("Ship order");
    await typeText(/^Tracking details/, "Van 2");
    await pressButton("Tell the buyer");
    await screen.findByText(/changed in the meantime/);
    expect(screen.getByDisplayValue("Van 2")).toBeVisible();
  });
});

it("shows what differs between an invoice and its order", async () => {
  const differences = [
    { description: "Milk crate", kind: "unitPrice", expected: "7.50", invoiced: "8.00" }
  ];
  await renderInvoice(
    buildInvoice({ comparison: { expectedTotal: "75.00", differences, receivesGoods: false } })
  );
  expect(await screen.findByText("Invoiced at £8.00, ordered at £7.50")).toBeVisible();
  expect(screen.getByText("£5.00")).toBeVisible();
});

it.each([
  [{ fulfilment: "partial" }, "Partly received"],
  [{ fulfilment: "partial", isClosed: true }, "Closed"]
])("labels a purchase order with %j as %s", async (fields, expectedLabel) => {
  await renderDocument({ ...buildPurchaseOrder(), ...fields });
  expect(await screen.findByText(expectedLabel)).toBeVisible();
});
