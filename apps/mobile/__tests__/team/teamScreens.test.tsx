import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BUILT_IN_ROLE_KINDS, getRolePermissions } from "@tradehall/shared";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const INVITEE = {
  id: "00000000-0000-4000-8000-000000000020",
  name: "Grace Hopper",
  headline: "",
  avatarUrl: null
};
const ROLES = BUILT_IN_ROLE_KINDS.map((kind, index) => ({
  id: `00000000-0000-4000-8000-00000000003${index}`,
  kind,
  name: null,
  permissions: getRolePermissions(kind, [])
}));

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

function renderInvitationForm(handlers = {}) {
  return renderApp({
    path: `team/invite/${INVITEE.id}`,
    handlers: {
      [`GET /users/${INVITEE.id}`]: INVITEE,
      [`GET ${BUSINESS_PATH}/roles`]: ROLES,
      ...handlers
    }
  });
}

describe("the invitation form", () => {
  it("does not offer the Owner role to a manager", async () => {
    await renderInvitationForm({ "GET /me/memberships": [buildMember("manager")] });
    await screen.findByText("Cashier");
    expect(screen.queryByText("Owner")).toBeNull();
  });

  it("asks for a role", async () => {
    await renderInvitationForm();
    await pressButton("Send invitation");
    expect(await screen.findByText("Choose a role")).toBeVisible();
  });

  it("explains the server's refusal", async () => {
    await renderInvitationForm({
      [`POST ${BUSINESS_PATH}/members`]: buildProblem("GRANT_EXCEEDS_ACCESS")
    });
    await pressControl("radio", /^Cashier/);
    await pressButton("Send invitation");
    expect(
      await screen.findByText("You can only give access that you have yourself.")
    ).toBeVisible();
  });
});

describe("the role form", () => {
  it("saves a permission with its prerequisite", async () => {
    const route = `POST ${BUSINESS_PATH}/roles`;
    const { server } = await renderApp({ path: "roles/new", handlers: { [route]: {} } });
    await typeText("Role name", "Supervisor");
    await pressControl("checkbox", "Give refunds");
    await pressButton("Save");
    await waitFor(() =>
      expect(server.getRequests(route)[0].body).toEqual({
        name: "Supervisor",
        permissions: ["pos.sell", "pos.refund"]
      })
    );
  });

  it("clears a permission when its prerequisite is cleared", async () => {
    await renderApp({ path: "roles/new" });
    await pressControl("checkbox", "Give refunds");
    await pressControl("checkbox", "Sell and run their own shift");
    expect(screen.getByRole("checkbox", { name: "Give refunds" })).not.toBeChecked();
  });
});

it("shows the upgrade contact when the free plan has three members", async () => {
  await renderApp({
    path: "team/invite",
    handlers: {
      [`GET ${BUSINESS_PATH}/members`]: [],
      [`GET ${BUSINESS_PATH}/plan`]: {
        plan: "free",
        usage: { locations: 1, members: 3 },
        upgradeContact: "sales@example.test"
      }
    }
  });
  expect(await screen.findByText(/ask sales@example.test for an activation code/)).toBeVisible();
});

it("denies a manager the Modules screen", async () => {
  await renderApp({
    path: "business/modules",
    handlers: { "GET /me/memberships": [buildMember("manager")] }
  });
  expect(await screen.findByText("Access denied")).toBeVisible();
});

it("shows Not found for a link to a removed member", async () => {
  await renderApp({
    path: `team/members/${INVITEE.id}`,
    handlers: { [`GET ${BUSINESS_PATH}/members`]: [] }
  });
  expect(await screen.findByText("Not found")).toBeVisible();
});

it("formats an activity's amounts in the business's currency", async () => {
  const entry = {
    id: "1",
    kind: "priceChanged",
    actorName: "Ada",
    subjectUserName: null,
    locationName: null,
    parameters: { name: "Milk", oldAmount: "1.2", newAmount: "1.45" },
    occurredAt: "2026-06-15T12:00:00.000Z"
  };
  await renderApp({
    path: "activity",
    handlers: { [`GET ${BUSINESS_PATH}/activity`]: buildPage([entry]) }
  });
  expect(await screen.findByText("Changed Milk from £1.20 to £1.45")).toBeVisible();
});

it("opens the location form after an activation code is accepted", async () => {
  let plan = "free";
  await renderApp({
    path: "locations/new",
    handlers: {
      [`GET ${BUSINESS_PATH}/plan`]: () => ({
        plan,
        usage: { locations: 1, members: 1 },
        upgradeContact: null
      }),
      [`POST ${BUSINESS_PATH}/plan/activation`]: () => void (plan = "pro")
    }
  });
  await pressButton("Enter activation code");
  await typeText("Activation code", "ABCD-EFGH-JKLM-NPQR");
  await pressButton("Activate Pro");
  expect(await screen.findByLabelText("Location name")).toBeOnTheScreen();
});
