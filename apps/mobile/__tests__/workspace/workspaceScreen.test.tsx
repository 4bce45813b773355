import { screen } from "@testing-library/react-native";
import { buildMember, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const NO_BOOKING_FIGURES = {
  roomCount: 0,
  bookedRoomCount: 0,
  arrivalCount: 0,
  departureCount: 0,
  unitCount: 0,
  vacantUnitCount: 0,
  rentDueAmount: "0.00",
  arrearsAmount: "0.00",
  openRepairCount: 0
};

function renderWorkspace(business, handlers = {}) {
  return renderApp({
    path: "workspace",
    handlers: {
      "GET /me/memberships": [buildMember("owner", business)],
      [`GET ${BUSINESS_PATH}/booking-figures`]: NO_BOOKING_FIGURES,
      ...handlers
    }
  });
}

describe("a business without a register", () => {
  it("sees its net sales of the last 30 days", async () => {
    await renderWorkspace(
      { activeModules: ["reports"] },
      { [`GET ${BUSINESS_PATH}/report-dashboard`]: { netSales: { amount: "108.00" }, series: [] } }
    );

    expect(await screen.findByText("£108.00")).toBeOnTheScreen();
  });

  it("sees what is left to collect", async () => {
    const totals = { unpaidCount: 2, unpaidAmount: "70.00", overdueCount: 0 };
    await renderWorkspace(
      { activeModules: ["sales", "reports"] },
      { [`GET ${BUSINESS_PATH}/unpaid-totals/sales`]: totals }
    );

    expect(await screen.findByText("£70.00 to collect")).toBeOnTheScreen();
  });
});

describe("a school", () => {
  const school = { industry: "education", activeModules: ["bookings"] };

  it("does not see Rooms among its first tools", async () => {
    await renderWorkspace(school);

    await screen.findByText("Your tools");
    expect(screen.queryByText("Rooms")).toBeNull();
  });

  it("finds Rooms under More", async () => {
    await renderWorkspace(school);
    await pressButton("More");

    expect(screen.getByText("Rooms")).toBeOnTheScreen();
  });
});
