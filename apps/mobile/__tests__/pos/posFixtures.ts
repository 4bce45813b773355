import { calculateUnrefundedSale } from "@tradehall/shared";
import { BUSINESS_PATH, LOCATION_ID, USER_ID } from "../support/fixtures";
import { PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp } from "../support/renderApp";

export const SALE_ID = "00000000-0000-4000-8000-000000000010";
export const SALE_ROUTE = `GET ${BUSINESS_PATH}/sales/${SALE_ID}`;

export function buildSale(overrides = {}) {
  const line = {
    productId: PRODUCT_ID,
    description: "Oat milk",
    qty: "2",
    unitPrice: "10.00",
    taxRate: "0.2",
    discountPct: "0",
    discountAmount: "0"
  };
  return {
    ...calculateUnrefundedSale({ lines: [line], pricesIncludeTax: false }, "GBP"),
    id: SALE_ID,
    tip: "0",
    locationId: LOCATION_ID,
    number: "POS-2026-0001-K3",
    createdAt: "2026-06-15T12:00:00.000Z",
    userId: USER_ID,
    cashierName: "Ada Lovelace",
    contactId: null,
    contactName: null,
    isHeld: false,
    pricesIncludeTax: false,
    tenders: [{ method: "cash", amount: "24.00" }],
    cashReceived: "24.00",
    ...overrides
  };
}

/** Returns a POST /sales/sync handler that gives every sale the same result. */
export function answerSales(result) {
  return ({ body }) => ({ results: body.sales.map(({ id }) => ({ id, ...result })) });
}

export async function renderRegister(options = {}) {
  const app = await renderApp({ path: "pos", ...options });
  await pressButton("Open shift");
  return app;
}
