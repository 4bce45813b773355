import { screen } from "@testing-library/react-native";
import { compareQuotations } from "../../src/features/sourcing/quotationComparison";
import { buildListing, RECORD_ID } from "../marketplace/marketplaceFixtures";
import { pressButton, renderApp } from "../support/renderApp";

const LINES = [
  { lineNumber: 1, description: "Paper bags", qty: "500", unit: "each" },
  { lineNumber: 2, description: "Twine", qty: "2", unit: "kg" }
];

function buildQuotation(id, total, overrides = {}) {
  return {
    id,
    total,
    status: "sent",
    currency: "GBP",
    leadDayCount: 3,
    lines: LINES,
    ...overrides
  };
}

function buildRequest(overrides = {}) {
  return {
    id: RECORD_ID,
    title: "Packaging",
    details: "",
    category: "packaging",
    area: "",
    neededBy: null,
    status: "open",
    buyerName: "Bea Buyer",
    expiresAt: "2026-07-01T12:00:00Z",
    isBuyer: false,
    isOwn: false,
    canManage: false,
    lines: LINES,
    quotations: [],
    ...overrides
  };
}

function listCheapestIds(quotations) {
  return compareQuotations(buildRequest({ quotations }))
    .filter(({ isCheapest }) => isCheapest)
    .map(({ id }) => id);
}

function renderRequest(overrides, subpath = "") {
  const handlers = { [`GET /sourcing-requests/${RECORD_ID}`]: buildRequest(overrides) };
  return renderApp({ path: `requests/${RECORD_ID}${subpath}`, handlers });
}

describe("compareQuotations", () => {
  it("does not rank an incomplete or expired quotation as the cheapest", () => {
    const quotations = [
      buildQuotation("incomplete", "5.00", { lines: LINES.slice(1) }),
      buildQuotation("expired", "6.00", { status: "expired" }),
      buildQuotation("high", "100.00"),
      buildQuotation("low", "90.00")
    ];
    expect(listCheapestIds(quotations)).toEqual(["low"]);
  });

  it("does not rank totals in different currencies", () => {
    const quotations = [
      buildQuotation("gbp", "90.00"),
      buildQuotation("eur", "80.00", { currency: "EUR" })
    ];
    expect(listCheapestIds(quotations)).toEqual([]);
  });
});

describe("a request", () => {
  it("offers no quotation once it is closed", async () => {
    await renderRequest({ status: "closed" });
    expect(await screen.findByText("Closed")).toBeVisible();
    expect(screen.queryByText("Send a quotation")).toBeNull();
  });

  it("says that a withdrawn quotation is gone", async () => {
    await renderRequest({ isBuyer: true }, `/quotations/${RECORD_ID}/accept`);
    expect(await screen.findByText("The supplier may have withdrawn it.")).toBeVisible();
  });

  it("refuses an empty quotation", async () => {
    await renderRequest({}, "/quote");
    await pressButton("Send · £0.00");
    expect(await screen.findAllByText("This is required")).not.toHaveLength(0);
  });
});

it("explains why a listing in another currency cannot be resold", async () => {
  const listing = buildListing({ allowsReselling: true, currency: "EUR" });
  await renderApp({
    path: `listings/${RECORD_ID}`,
    handlers: { [`GET /listings/${RECORD_ID}`]: listing }
  });
  expect(await screen.findByText(/This is priced in EUR/)).toBeVisible();
});
