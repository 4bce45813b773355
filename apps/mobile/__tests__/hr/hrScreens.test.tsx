import { screen, waitFor } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const RUN_ID = "00000000-0000-4000-8000-000000000070";
const CLOCK_IN_ROUTE = `POST ${BUSINESS_PATH}/time-clock/in`;
const { membershipId } = buildMember();

function renderTimeClock({ record = null, clockInResponse = { record: null } } = {}) {
  return renderApp({
    path: "time-clock",
    handlers: {
      [`GET ${BUSINESS_PATH}/time-clock`]: { record },
      [`GET ${BUSINESS_PATH}/timesheets/${membershipId}`]: { records: [] },
      [CLOCK_IN_ROUTE]: clockInResponse
    },
    serviceOverrides: { geolocation: { getPosition: async () => null } }
  });
}

function renderDraftRun() {
  const line = { rate: null, workedMinutes: 480, leaveMinutes: 0, gross: "0.00" };
  return renderApp({
    path: `payroll/${RUN_ID}`,
    handlers: {
      "GET /me/memberships": [buildMember("owner", { activeModules: ["hr", "payroll"] })],
      [`GET ${BUSINESS_PATH}/payroll-runs/${RUN_ID}`]: {
        id: RUN_ID,
        startDate: "2026-05-01",
        endDate: "2026-05-31",
        status: "draft",
        paidDate: null,
        total: "0.00",
        carriedMinutes: 0,
        flaggedRecordCount: 0,
        members: [{ membershipId, name: "Ada", avatarUrl: null, gross: "0.00", lines: [line] }]
      }
    }
  });
}

it("clocks in without a position when location access is denied", async () => {
  const { server } = await renderTimeClock();
  await pressButton("Clock in");
  await waitFor(() =>
    expect(server.getRequests(CLOCK_IN_ROUTE)).toMatchObject([{ body: { position: null } }])
  );
});

it("gives the reason for a refused clock-in", async () => {
  await renderTimeClock({ clockInResponse: buildProblem("ALREADY_CLOCKED_IN") });
  await pressButton("Clock in");
  expect(await screen.findByText("You're already clocked in.")).toBeOnTheScreen();
});

it("tells a member about a forgotten clock-out", async () => {
  await renderTimeClock({ record: { status: "flagged", startsAt: "2026-05-04T08:00:00.000Z" } });
  expect(await screen.findByText(/never clocked out/)).toBeVisible();
});

it("disables finalising while a rate is missing", async () => {
  await renderDraftRun();
  expect(await screen.findByRole("button", { name: "Finalise payroll" })).toBeDisabled();
});

it("says that a run is gross pay", async () => {
  await renderDraftRun();
  expect(await screen.findByText(/gross pay, without tax/)).toBeVisible();
});

it("shows Access denied to a manager who opens the payroll link", async () => {
  await renderApp({
    path: "payroll",
    handlers: { "GET /me/memberships": [buildMember("manager", { activeModules: ["payroll"] })] }
  });
  expect(await screen.findByText("Access denied")).toBeVisible();
});

it("hides the time clock tile while the module is inactive", async () => {
  await renderApp({
    path: "workspace",
    handlers: { "GET /me/memberships": [buildMember("owner", { activeModules: [] })] }
  });
  await screen.findByText("Team");
  expect(screen.queryByText("Time clock")).toBeNull();
});
