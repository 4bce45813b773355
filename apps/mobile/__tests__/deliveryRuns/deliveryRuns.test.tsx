import { fireEvent, screen } from "@testing-library/react-native";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const RUN = {
  id: "run",
  date: "2026-06-15",
  status: "active",
  driverName: "Ada",
  pendingCount: 1,
  deliveredCount: 0,
  failedCount: 0,
  stops: [
    {
      id: "stop",
      status: "pending",
      contactName: "Bea",
      address: "1 Mill Lane",
      instructions: "",
      phone: "",
      lines: []
    }
  ]
};

function renderCourier(path, roleKind) {
  return renderApp({
    path,
    handlers: {
      "GET /me/memberships": [buildMember(roleKind, { activeModules: ["deliveryRuns"] })],
      [`GET ${BUSINESS_PATH}/my-delivery-runs`]: buildPage([]),
      [`GET ${BUSINESS_PATH}/drivers`]: [],
      [`GET ${BUSINESS_PATH}/delivery-runs/run`]: RUN
    }
  });
}

it("shows a driver without runs the empty state", async () => {
  await renderCourier("my-deliveries", "staff");
  expect(await screen.findByText("No deliveries for you")).toBeVisible();
});

it("offers a driver no way to edit the run", async () => {
  await renderCourier("delivery-runs/run", "staff");
  await screen.findByText("Next stop: Bea");
  expect(screen.queryByRole("button", { name: "Edit run" })).toBeNull();
});

it("refuses a run without stops", async () => {
  await renderCourier("delivery-runs/new", "owner");
  await pressButton("Save run");
  expect(await screen.findByText("Add at least one stop.")).toBeVisible();
});

it("requires a note for the failure reason Something else", async () => {
  await renderCourier("delivery-runs/run/stops/stop", "staff");
  await pressButton("Not delivered");
  fireEvent.press(await screen.findByText("Something else"));
  await pressButton("Record as not delivered");
  expect(await screen.findByText(/required/i)).toBeVisible();
});
