import { screen } from "@testing-library/react-native";
import { describePay } from "../../src/features/jobs/vacancyLabels";
import { buildPage } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const VACANCY = {
  id: "v1",
  businessId: "b1",
  businessName: "Valley Dairy",
  logoUrl: null,
  title: "Driver",
  description: "Early starts",
  type: "job",
  status: "open",
  location: "Wells",
  isRemote: false,
  minPay: "12.50",
  maxPay: "14.00",
  payPeriod: "hour",
  currency: "GBP",
  createdAt: "2026-06-01T09:00:00.000Z",
  isSaved: false,
  isOwnBusiness: false,
  applicationId: null
};

it.each([
  ["12.50", "14.00", "£12.50 – £14 an hour"],
  ["12.50", null, "£12.50 an hour"],
  [null, "14.00", "Up to £14 an hour"],
  [null, null, null]
])("describes minPay %s and maxPay %s as %s", (minPay, maxPay, expectedText) => {
  expect(describePay("en-GB", { ...VACANCY, minPay, maxPay })).toBe(expectedText);
});

it("offers no application for a closed vacancy", async () => {
  await renderApp({
    path: "jobs/v1",
    handlers: { "GET /vacancies/v1": { ...VACANCY, status: "closed" } }
  });
  expect(await screen.findByText(/^This vacancy is closed/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
});

it("asks for a CV before it sends an application", async () => {
  await renderApp({
    path: "jobs/v1/apply",
    handlers: { "GET /vacancies/v1": VACANCY, "GET /me/candidate-profile": { cv: null } }
  });
  await pressButton("Send application");
  expect(await screen.findByText("Attach your CV to apply.")).toBeVisible();
});

it("shows the empty state without applications", async () => {
  await renderApp({ path: "applications", handlers: { "GET /me/applications": buildPage([]) } });
  expect(await screen.findByText("No applications yet")).toBeVisible();
});
