import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness } from "../support/businesses";
import {
  answerRequest,
  connectUsers,
  createConnectedUsers,
  getBody,
  listIds,
  listNotificationKinds,
  requestConnection
} from "../support/social";
import { describeResponse } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

async function createPendingRequest() {
  const [sender, recipient] = [await createTestUser(), await createTestUser()];
  await requestConnection(sender, recipient).expect(200);
  return { sender, recipient };
}

describe("a request", () => {
  it("is listed as sent and as received", async () => {
    const { sender, recipient } = await createPendingRequest();
    expect(await listIds(sender, "/me/connections?status=sent")).toEqual([recipient.userId]);
    expect(await listIds(recipient, "/me/connections?status=received")).toEqual([sender.userId]);
  });

  it("notifies the recipient once when it is repeated", async () => {
    const { sender, recipient } = await createPendingRequest();
    await requestConnection(sender, recipient).expect(200);
    expect(await listNotificationKinds(recipient)).toEqual(["connectionRequested"]);
  });

  it("connects both users when it is accepted", async () => {
    const [ada, ben] = await createConnectedUsers();
    expect(await listIds(ada, "/me/connections")).toEqual([ben.userId]);
    expect(await listIds(ben, "/me/connections")).toEqual([ada.userId]);
  });

  it("becomes one connection when both users send one at once", async () => {
    const [ada, ben] = [await createTestUser(), await createTestUser()];
    await Promise.all([
      requestConnection(ada, ben).expect(200),
      requestConnection(ben, ada).expect(200)
    ]);
    const { rows } = await context.pool.query(
      "SELECT status FROM connections WHERE $1 IN (from_user_id, to_user_id)",
      [ada.userId]
    );
    expect(rows).toEqual([{ status: "accepted" }]);
  });

  it("cannot be accepted by its sender", async () => {
    const { sender, recipient } = await createPendingRequest();
    expect(describeResponse(await answerRequest(sender, recipient, true))).toBe(
      "409 CONNECTION_REQUEST_GONE"
    );
  });

  it("cannot be accepted after it is withdrawn", async () => {
    const { sender, recipient } = await createPendingRequest();
    await sender.client.delete(`/me/connections/${recipient.userId}`).expect(200);
    expect(describeResponse(await answerRequest(recipient, sender, true))).toBe(
      "409 CONNECTION_REQUEST_GONE"
    );
  });

  it("takes its notification with it when it is withdrawn", async () => {
    const { sender, recipient } = await createPendingRequest();
    await sender.client.delete(`/me/connections/${recipient.userId}`).expect(200);
    expect(await listNotificationKinds(recipient)).toEqual([]);
  });

  it("to oneself is refused", async () => {
    const user = await createTestUser();
    expect(describeResponse(await requestConnection(user, user))).toBe("422 SELF_NOT_ALLOWED");
  });

  it("is refused past 500 unanswered ones", async () => {
    const user = await createTestUser();
    await context.pool.query(
      `WITH other AS (
         INSERT INTO users (email, created_at) SELECT n || '@many.test', now() FROM generate_series(1, 500) n RETURNING id)
       INSERT INTO connections (from_user_id, to_user_id, status, created_at) SELECT $1, id, 'pending', now() FROM other`,
      [user.userId]
    );
    expect(describeResponse(await requestConnection(user, await createTestUser()))).toBe(
      "409 TOO_MANY_SENT_REQUESTS"
    );
  });
});

describe("after a decline", () => {
  async function createDeclinedRequest() {
    const users = await createPendingRequest();
    await answerRequest(users.recipient, users.sender, false).expect(200);
    return users;
  }

  it("the sender cannot ask again at once, even after a withdrawal", async () => {
    const { sender, recipient } = await createDeclinedRequest();
    await sender.client.delete(`/me/connections/${recipient.userId}`).expect(200);
    expect(describeResponse(await requestConnection(sender, recipient))).toBe(
      "409 CONNECTION_RECENTLY_DECLINED"
    );
  });

  it("the sender can ask again after seven days", async () => {
    const { sender, recipient } = await createDeclinedRequest();
    clock.advanceMinutes(7 * 24 * 60);
    await requestConnection(await signInUser(sender.email), recipient).expect(200, {
      connectionStatus: "sent"
    });
  });

  it("the recipient can ask at once", async () => {
    const { sender, recipient } = await createDeclinedRequest();
    await requestConnection(recipient, sender).expect(200, { connectionStatus: "sent" });
  });
});

it("removes a connection for both users", async () => {
  const [ada, ben] = await createConnectedUsers();
  await ben.client.delete(`/me/connections/${ada.userId}`).expect(200);
  expect(await listIds(ada, "/me/connections")).toEqual([]);
});

describe("finding people", () => {
  it("suggests teammates, then people with mutual connections", async () => {
    const business = await createTestBusiness();
    const teammate = await addTestMember(business, "cashier");
    const [mutual, acquaintance] = await createConnectedUsers();
    await connectUsers(business.owner, mutual);
    expect((await getBody(business.owner, "/me/suggestions")).items).toMatchObject([
      { id: teammate.userId, isTeammate: true, mutualCount: 0 },
      { id: acquaintance.userId, isTeammate: false, mutualCount: 1 }
    ]);
  });

  it("counts mutual connections on a profile", async () => {
    const [mutual, acquaintance] = await createConnectedUsers();
    const viewer = await createTestUser();
    await connectUsers(viewer, mutual);
    await connectUsers(acquaintance, await createTestUser());
    expect(await getBody(viewer, `/people/${acquaintance.userId}`)).toMatchObject({
      connectionStatus: "none",
      connectionCount: 2,
      mutualCount: 1
    });
  });

  it("lists only known people without a search", async () => {
    const [ada, ben] = await createConnectedUsers();
    await createTestUser();
    expect(await listIds(ada, "/me/people")).toEqual([ben.userId]);
  });

  it("finds a stranger by part of a name, with wildcards taken literally", async () => {
    const [match] = [await createTestUser("100% Zoe"), await createTestUser("1000 Zoe")];
    expect(await listIds(await createTestUser(), "/me/people?search=0%25%20z")).toEqual([
      match.userId
    ]);
  });

  it("finds a stranger by an entire email address only", async () => {
    const [user, stranger] = [await createTestUser(), await createTestUser()];
    expect(await listIds(user, `/me/people?search=${stranger.email}`)).toEqual([stranger.userId]);
    expect(await listIds(user, "/me/people?search=@example.test")).toEqual([]);
  });
});
