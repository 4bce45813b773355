import { screen, waitFor } from "@testing-library/react-native";
import { findPeriodError, getPresetPeriod } from "../../src/features/reports/periods";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { chooseOption, pressButton, renderApp } from "../support/renderApp";

const DASHBOARD_ROUTE = `GET ${BUSINESS_PATH}/report-dashboard`;
const RECORDS_ROUTE = `GET ${BUSINESS_PATH}/report-records`;
const previousPeriod = { startDate: "2025-03-01", endDate: "2025-03-02" };

function buildFigure(amount, previousAmount = "0.00") {
  return { amount, previousAmount };
}

function buildDashboard(overrides = {}) {
  return {
    previousPeriod,
    netSales: buildFigure("108.00", "100.00"),
    series: [
      { startDate: "2025-03-03", endDate: "2025-03-03", amount: "70.00" },
      { startDate: "2025-03-04", endDate: "2025-03-04", amount: "38.00" }
    ],
    grossProfit: buildFigure("40.00"),
    expenses: buildFigure("11.00"),
    receivables: buildFigure("23.00"),
    stockValue: "145.00",
    bestSellers: [],
    ...overrides
  };
}

function renderDashboard(handlers = {}) {
  return renderApp({
    path: "reports",
    handlers: { [DASHBOARD_ROUTE]: buildDashboard(), [RECORDS_ROUTE]: buildPage([]), ...handlers }
  });
}

it("shows the change against the previous period", async () => {
  await renderDashboard();

  expect(await screen.findByLabelText("Up 8%")).toBeOnTheScreen();
});

it("requests the records of the touched bar's day", async () => {
  const { server } = await renderDashboard();
  await chooseOption(/£38\.00$/);
  await pressButton(/Net sales/);

  await screen.findByText("No records");
  expect(server.getRequests(RECORDS_ROUTE)[0].query).toEqual({
    type: "account",
    key: "sales",
    startDate: "2025-03-04",
    endDate: "2025-03-04"
  });
});

it("steps to a day of a chart whose bars are too narrow to touch", async () => {
  const series = Array.from({ length: 30 }, (_value, index) => {
    const date = `2025-03-${String(index + 1).padStart(2, "0")}`;
    return { startDate: date, endDate: date, amount: `${index + 1}.50` };
  });
  await renderDashboard({ [DASHBOARD_ROUTE]: buildDashboard({ series }) });
  await pressButton("Previous bar");

  expect(screen.getByText("£29.50")).toBeOnTheScreen();
});

it("requests the chosen location", async () => {
  const member = buildMember();
  const branch = {
    ...member.locations[0],
    id: "00000000-0000-4000-8000-000000000009",
    name: "Market"
  };
  const { server } = await renderDashboard({
    "GET /me/memberships": [{ ...member, locations: [...member.locations, branch] }]
  });
  await pressButton("Choose location");
  await pressButton(/Market/);

  await waitFor(() =>
    expect(server.getRequests(DASHBOARD_ROUTE).at(-1).query.locationId).toBe(branch.id)
  );
});

it("hides the reports of costs from a member without products.viewCost", async () => {
  await renderDashboard({
    "GET /me/memberships": [{ ...buildMember("staff"), permissions: ["reports.view"] }],
    [DASHBOARD_ROUTE]: buildDashboard({ grossProfit: null, stockValue: null })
  });

  await screen.findByText("Tax summary");
  expect(screen.queryByText(/Gross profit|Profit and loss|Stock value/)).toBeNull();
});

it("loads the dashboard on Retry after a failure", async () => {
  const { server } = await renderDashboard({ [DASHBOARD_ROUTE]: buildProblem("RATE_LIMITED") });
  await screen.findByRole("button", { name: "Retry" });
  server.handlers[DASHBOARD_ROUTE] = buildDashboard();
  await pressButton("Retry");

  expect(await screen.findByText("£108.00")).toBeOnTheScreen();
});

it("shows the breakdown of the chosen tab", async () => {
  const buildSection = (key, labelType, label) => ({
    key,
    total: buildFigure("5.00"),
    rows: [{ labelType, label, ...buildFigure("5.00") }]
  });
  await renderApp({
    path: "reports/sales",
    handlers: {
      [`GET ${BUSINESS_PATH}/reports/sales`]: {
        previousPeriod,
        headline: buildFigure("5.00"),
        series: [],
        sections: [
          buildSection("byProduct", "name", "Oat milk"),
          buildSection("byPaymentMethod", "term", "card")
        ]
      }
    }
  });
  await chooseOption("Payment method");

  expect(screen.getByText("Card")).toBeOnTheScreen();
  expect(screen.queryByText("Oat milk")).toBeNull();
});

it.each([
  ["last7Days", "2026-03-25", "2026-03-31"],
  ["lastMonth", "2026-02-01", "2026-02-28"],
  ["lastQuarter", "2025-10-01", "2025-12-31"]
])("resolves %s on 31 March 2026", (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, "2026-03-31")).toEqual({ startDate, endDate });
});

it.each([
  ["2026-03-02", "2026-03-01", "reversed"],
  ["2020-01-01", "2026-01-01", "tooLong"]
])("refuses the period from %s to %s as %s", (startDate, endDate, expectedError) => {
  expect(findPeriodError({ startDate, endDate })).toBe(expectedError);
});
