import { screen } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const ID = "00000000-0000-4000-8000-000000000052";
const SESSION_PATH = `${BUSINESS_PATH}/scheduled-sessions/${ID}`;
const CARER = buildMember("staff", { industry: "care", activeModules: ["attendanceRegisters"] });
const VISIT = {
  id: ID,
  kind: "visit",
  status: "started",
  title: "Edith Marsh",
  classId: null,
  membershipId: CARER.membershipId,
  memberName: "Joy Mwangi",
  date: "2020-06-15",
  startsAt: "2020-06-15T08:00:00.000Z",
  endsAt: "2020-06-15T09:00:00.000Z",
  attendees: [],
  noteAccess: "none"
};

function renderAsCarer(path, handlers) {
  return renderApp({ path, handlers: { "GET /me/memberships": [CARER], ...handlers } });
}

describe("visits for a carer", () => {
  it("explains an empty day, without a create action", async () => {
    await renderAsCarer("schedule", { [`GET ${BUSINESS_PATH}/scheduled-sessions`]: buildPage([]) });
    expect(await screen.findByText("No visits on this day")).toBeVisible();
    expect(screen.queryByRole("button", { name: "New visit" })).toBeNull();
  });

  it("keeps a note that the server refuses", async () => {
    await renderAsCarer(`sessions/${ID}`, {
      [`GET ${SESSION_PATH}`]: VISIT,
      [`POST ${SESSION_PATH}/check-out`]: () => buildProblem("SESSION_STATUS_CHANGED")
    });
    await typeText("Visit note", "Tablets taken");
    await pressButton("Check out");
    expect(await screen.findByText(/has changed since you opened it/)).toBeVisible();
    expect(screen.getByDisplayValue("Tablets taken")).toBeVisible();
  });

  it("says that a restricted note is private", async () => {
    await renderAsCarer(`sessions/${ID}`, {
      [`GET ${SESSION_PATH}`]: { ...VISIT, status: "completed", noteAccess: "restricted" }
    });
    expect(await screen.findByText("This note is private")).toBeVisible();
  });
});
