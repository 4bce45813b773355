import { screen } from "@testing-library/react-native";
import { LEAD_STAGES } from "@tradehall/shared";
import { findDropStage } from "../../src/features/crm/useLeadDrag";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const ID = "00000000-0000-4000-8000-000000000031";
const LEAD = {
  id: ID,
  contactId: ID,
  contactName: "Quay Diner",
  title: "Weekly milk",
  source: "enquiry",
  stage: "new",
  value: "1800.00",
  nextFollowUpAt: null,
  updatedAt: "2026-06-15T10:00:00.000Z"
};
const CAMPAIGN = {
  id: ID,
  tag: "Regular",
  channel: "inApp",
  message: "Fresh bread",
  listingId: null,
  postId: null,
  status: "draft",
  pendingCount: 0,
  sentCount: 0,
  openCount: 0,
  replyCount: 0,
  sentAt: null
};
const EMPTY_AUDIENCE = {
  reachableCount: 0,
  notLinkedCount: 3,
  optedOutCount: 0,
  unavailableCount: 0,
  names: []
};

function renderBoard(handleMove) {
  const stages = LEAD_STAGES.map(stage => ({ stage, count: Number(stage === "new"), value: "0" }));
  return renderApp({
    path: "leads",
    handlers: {
      [`GET ${BUSINESS_PATH}/lead-summary`]: { stages, openValue: "1800.00", dueFollowUpCount: 0 },
      [`GET ${BUSINESS_PATH}/leads`]: ({ query }) => buildPage(query.stage === "new" ? [LEAD] : []),
      [`PUT ${BUSINESS_PATH}/leads/${ID}/stage`]: handleMove
    }
  });
}

async function submitLostReason(reason) {
  await pressButton("Move Weekly milk");
  await pressButton("Lost");
  await typeText(/^Reason/, reason);
  await pressButton("Mark as lost");
}

function renderCampaign(overrides = {}) {
  return renderApp({
    path: `campaigns/${ID}`,
    handlers: {
      [`GET ${BUSINESS_PATH}/campaigns/${ID}`]: { ...CAMPAIGN, ...overrides },
      [`GET ${BUSINESS_PATH}/campaign-audience`]: EMPTY_AUDIENCE
    }
  });
}

describe("lead board", () => {
  it("shows the empty state without leads", async () => {
    await renderApp({ path: "leads" });
    expect(await screen.findByText("No leads yet")).toBeVisible();
  });

  it("denies access to a cashier", async () => {
    await renderApp({
      path: "leads",
      handlers: { "GET /me/memberships": [buildMember("cashier")] }
    });
    expect(await screen.findByText("Access denied")).toBeVisible();
  });

  it("sends the reason when a lead is lost through its menu", async () => {
    const handleMove = jest.fn(() => LEAD);
    await renderBoard(handleMove);
    await submitLostReason("Too far");
    await screen.findByText("Moved to Lost");
    expect(handleMove.mock.calls[0][0].body).toEqual({ stage: "lost", lostReason: "Too far" });
  });

  it("keeps the typed reason when the move fails", async () => {
    await renderBoard(buildProblem("NOT_FOUND"));
    await submitLostReason("Too far");
    await screen.findByRole("alert");
    expect(screen.getByDisplayValue("Too far")).toBeOnTheScreen();
  });

  it.each([
    ["the next column", { x: 360, y: 100 }, 0, "contacted"],
    ["a scrolled column", { x: 100, y: 100 }, 636, "qualified"],
    ["the drop bar", { x: 380, y: 590 }, 0, "lost"],
    ["the header", { x: 100, y: -5 }, 0, null]
  ])("finds the drop stage over %s", (_name, point, scrollX, expectedStage) => {
    expect(findDropStage(point, { width: 390, height: 600, columnStride: 318, scrollX })).toBe(
      expectedStage
    );
  });
});

describe("campaign", () => {
  it("shows the progress while it is being sent", async () => {
    await renderCampaign({ status: "sending", sentCount: 2500, pendingCount: 7500 });
    expect(await screen.findByText(/^2,500 of 10,000 sent/)).toBeVisible();
  });

  it("cannot be sent to an empty audience", async () => {
    await renderCampaign();
    await screen.findByText("Not on Tradehall");
    expect(screen.getByRole("button", { name: "Send campaign" })).toBeDisabled();
  });
});
