import { screen } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const ID = "00000000-0000-4000-8000-000000000051";
const NIGHTS = {
  id: ID,
  productId: null,
  description: "Stay in Room 1",
  qty: "3",
  unitPrice: "100.00",
  taxRate: "0",
  discountPct: "0"
};
const BILL = { nights: NIGHTS, charges: [], subtotal: "300.00", tax: "0.00", total: "300.00" };
const STAY = {
  id: ID,
  kind: "room",
  stage: "current",
  resourceName: "Room 1",
  contactName: "Amelia Hart",
  startDate: "2026-06-14",
  endDate: "2099-06-16",
  rate: "100.00",
  notes: "",
  invoices: [],
  bill: BILL,
  checkOutBill: { ...BILL, nights: { ...NIGHTS, qty: "1" }, subtotal: "100.00", total: "100.00" }
};

function renderHotel(path, handlers, industry = "hospitality") {
  const member = buildMember("owner", { industry, activeModules: ["bookings", "sales"] });
  return renderApp({
    path,
    handlers: {
      "GET /me/memberships": [member],
      [`GET ${BUSINESS_PATH}/booking-figures`]: { roomCount: 0, unitCount: 0 },
      ...handlers
    }
  });
}

describe("availability", () => {
  it("offers units to a property business", async () => {
    await renderHotel("availability", { [`GET ${BUSINESS_PATH}/availability`]: [] }, "property");
    expect(await screen.findByText("No units yet")).toBeVisible();
  });

  it("mounts a small part of 200 rooms", async () => {
    const rooms = Array.from({ length: 200 }, (_value, index) => ({
      id: `room-${index}`,
      kind: "room",
      name: `Room ${index}`,
      rate: "90",
      bookings: []
    }));
    await renderHotel("availability", { [`GET ${BUSINESS_PATH}/availability`]: rooms });
    expect((await screen.findAllByText(/^Room \d+$/)).length).toBeLessThan(40);
  });
});

describe("checking out", () => {
  it("says how many nights an early departure drops", async () => {
    await renderHotel(`bookings/${ID}`, { [`GET ${BUSINESS_PATH}/bookings/${ID}`]: STAY });
    await pressButton("Check out");
    expect(await screen.findByText(/leaving 2 nights early/)).toBeVisible();
  });

  it("explains a bill that changed meanwhile", async () => {
    await renderHotel(`bookings/${ID}`, {
      [`GET ${BUSINESS_PATH}/bookings/${ID}`]: STAY,
      [`POST ${BUSINESS_PATH}/bookings/${ID}/check-out`]: () =>
        buildProblem("BOOKING_TOTAL_CHANGED")
    });
    await pressButton("Check out");
    await pressButton(/^Issue invoice/);
    expect(await screen.findByText(/The bill has just changed/)).toBeVisible();
  });
});
