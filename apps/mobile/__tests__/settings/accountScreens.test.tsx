import { screen, waitFor } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildPage, BUSINESS_ID } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";
import { createFakePushService } from "../../dev/fakePushService";

function renderInbox(handlers = {}) {
  const notification = {
    id: "00000000-0000-4000-8000-000000000040",
    kind: "accessChanged",
    businessId: BUSINESS_ID,
    businessName: "Corner Shop",
    subjectId: BUSINESS_ID,
    actorName: "Grace",
    parameters: {},
    createdAt: "2026-06-15T12:00:00.000Z",
    isRead: false
  };
  return renderApp({
    path: "notifications",
    handlers: {
      "GET /me/notifications": buildPage([notification]),
      "POST /me/notifications/read": {},
      ...handlers
    }
  });
}

describe("a notification", () => {
  it("opens its subject", async () => {
    await renderInbox();
    await pressButton(/Grace changed your access/);
    expect(await screen.findByText("Your access")).toBeVisible();
  });

  it("is refused after the user has left its business", async () => {
    await renderInbox({ "GET /me/memberships": [] });
    await pressButton(/Grace changed your access/);
    expect(await screen.findByText("You no longer have access to Corner Shop.")).toBeOnTheScreen();
  });
});

it("registers the token of a PushService that is passed in", async () => {
  const pushService = createFakePushService({ generateId: () => "1" });
  const { server } = await renderApp({ serviceOverrides: { pushService } });
  await waitFor(() =>
    expect(server.getRequests("PUT /me/push-token")[0].body).toEqual({ pushToken: "fake-1" })
  );
});

describe("Delete account", () => {
  it("stays disabled until DELETE is typed exactly", async () => {
    await renderApp({
      path: "settings/delete-account",
      handlers: { "GET /me/sole-owned-businesses": [] }
    });
    await typeText("Type DELETE to confirm", "delete");
    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("stops requesting the owned businesses once that is denied", async () => {
    const route = "GET /me/sole-owned-businesses";
    const { server } = await renderApp({
      path: "settings/delete-account",
      handlers: { [route]: buildProblem("PERMISSION_DENIED") }
    });

    await screen.findByText("Access denied");
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it("leads a sole owner to transfer or close first", async () => {
    await renderApp({
      path: "settings/delete-account",
      handlers: { "GET /me/sole-owned-businesses": [{ id: BUSINESS_ID, name: "Corner Shop" }] }
    });
    expect(await screen.findByText("Transfer ownership")).toBeVisible();
    expect(screen.queryByText("Delete my account")).toBeNull();
  });
});
