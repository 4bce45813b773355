import { screen } from "@testing-library/react-native";
import { getDefaultModules } from "@tradehall/shared";
import { NO_RESPONSE } from "../support/fakeServer";
import { buildMember, BUSINESS_PATH, LOCATION_ID } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const PROJECT_ID = "00000000-0000-4000-8000-0000000000a1";
const PROJECT_PATH = `${BUSINESS_PATH}/projects/${PROJECT_ID}`;
const INVOICE_ROUTE = `POST ${PROJECT_PATH}/progress-invoices`;
const WALLS = {
  id: "00000000-0000-4000-8000-0000000000b1",
  name: "Walls",
  price: "3000.00",
  billedAmount: "1000.00"
};
const ROOF = {
  id: "00000000-0000-4000-8000-0000000000b2",
  name: "Roof",
  price: "2000.00",
  billedAmount: "0"
};

const SCHEDULE = {
  id: PROJECT_ID,
  name: "Extension",
  contactName: "Hale family",
  locationId: LOCATION_ID,
  retentionPct: "5",
  taxRate: "0.2",
  price: "5000.00",
  billedAmount: "1000.00",
  retainedAmount: "50.00",
  heldAmount: "50.00",
  stages: [WALLS, ROOF],
  invoices: []
};

function renderBillingForm(schedule = SCHEDULE) {
  const member = buildMember("owner", { activeModules: getDefaultModules("construction") });
  return renderApp({
    path: `stage-billing/${PROJECT_ID}/bill`,
    handlers: {
      "GET /me/memberships": [member],
      [`GET ${PROJECT_PATH}/billing-schedule`]: { schedule },
      [INVOICE_ROUTE]: NO_RESPONSE
    }
  });
}

describe("billing progress", () => {
  it("shows the total after retention and tax", async () => {
    await renderBillingForm();
    await typeText("Roof", "50");
    expect(screen.getByText("£1,140.00")).toBeVisible();
  });

  it("leaves out a stage that still shows its rounded billed percentage", async () => {
    const { server } = await renderBillingForm();
    await typeText("Roof", "50");
    await pressButton("Issue invoice");
    await screen.findByText(/connection/i);
    expect(server.getRequests(INVOICE_ROUTE)[0].body.stages).toEqual([
      { id: ROOF.id, completePct: "50" }
    ]);
  });

  it.each([
    ["20", /Walls is already billed to 33.33%/],
    ["101", "Enter a percentage from 0 to 100"]
  ])("refuses %s percent beside the field", async (text, expectedMessage) => {
    await renderBillingForm();
    await typeText("Walls", text);
    await pressButton("Issue invoice");
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it("offers to price a project that has no stages", async () => {
    await renderBillingForm(null);
    expect(await screen.findByRole("button", { name: "Price the stages" })).toBeVisible();
  });
});
