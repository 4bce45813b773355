import { screen } from "@testing-library/react-native";
import { buildProblem, NO_RESPONSE } from "../support/fakeServer";
import { BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";
import {
  buildPurchaseOrder,
  DOCUMENT_ID,
  getDocumentApiPath,
  renderDocument
} from "./purchaseFixtures";

const ORDER = buildPurchaseOrder();
const RECEIPT_ROUTE = `POST ${getDocumentApiPath(ORDER)}/receipts`;

function renderReceipt(response) {
  return renderDocument(ORDER, {
    path: `purchases/${DOCUMENT_ID}/receive`,
    handlers: { [RECEIPT_ROUTE]: response }
  });
}

describe("receiving goods", () => {
  it("refuses more than is left to receive, without a request", async () => {
    const { server } = await renderReceipt(ORDER);
    await typeText("Oat milk", "7");
    await pressButton("Add to stock");
    expect(await screen.findByText(/more than you ordered. 6 of Oat milk left/)).toBeVisible();
    expect(server.getRequests(RECEIPT_ROUTE)).toEqual([]);
  });

  it("says what is left when someone else has received the goods first", async () => {
    await renderReceipt(
      buildProblem("RECEIPT_EXCEEDS_ORDER", {
        field: "lines.0.qty",
        parameters: { name: "Oat milk", remainingQty: "0" }
      })
    );
    await pressButton("Add to stock");
    expect(await screen.findByText(/0 of Oat milk left to receive/)).toBeVisible();
  });

  it("sends the same receipt again after a lost response", async () => {
    const { server } = await renderReceipt(NO_RESPONSE);
    await pressButton("Add to stock");
    await screen.findByText(/connection/i);
    server.handlers[RECEIPT_ROUTE] = ORDER;
    await pressButton("Add to stock");
    await screen.findByText("Goods received");
    const [first, second] = server.getRequests(RECEIPT_ROUTE);
    expect(second.body).toEqual({ id: first.body.id, lines: [{ lineNumber: 1, qty: "6" }] });
  });
});

describe("reordering", () => {
  it("says so when nothing is low", async () => {
    await renderApp({
      path: "purchases/reorder",
      handlers: { [`GET ${BUSINESS_PATH}/reorder-proposals`]: { proposals: [], hasMore: false } }
    });
    expect(await screen.findByText("Nothing to reorder")).toBeVisible();
  });
});
