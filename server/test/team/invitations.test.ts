import { describe, expect, it } from "vitest";
import {
  addTestLocation,
  addTestMember,
  createTestBusiness,
  removeTestMember
} from "../support/businesses";
import {
  answerInvitation,
  describeResponse,
  getMembership,
  inviteUser,
  listNotifications
} from "../support/team";
import { createTestUser } from "../support/users";

async function createInvitation() {
  const [business, user] = await Promise.all([createTestBusiness(), createTestUser()]);
  const { body } = await inviteUser(business, user);
  return { business, user, invitationId: body.id };
}

describe("an invitation", () => {
  it("grants no access before it is accepted", async () => {
    const { business, user } = await createInvitation();
    expect(describeResponse(await user.client.get(`${business.path}/plan`))).toBe(
      "403 NOT_A_MEMBER"
    );
  });

  it("grants its role once accepted", async () => {
    const { user, invitationId } = await createInvitation();
    await answerInvitation(user, invitationId, true).expect(204);
    expect(await getMembership(user)).toMatchObject({ roleKind: "cashier" });
  });

  it("notifies the inviter when declined", async () => {
    const { business, user, invitationId } = await createInvitation();
    await answerInvitation(user, invitationId, false).expect(204);
    expect(await listNotifications(business.owner)).toMatchObject([{ kind: "invitationDeclined" }]);
  });

  it("cannot be answered by another user", async () => {
    const { invitationId } = await createInvitation();
    expect(
      describeResponse(await answerInvitation(await createTestUser(), invitationId, true))
    ).toBe("404 NOT_FOUND");
  });

  it("cannot be accepted after it is cancelled", async () => {
    const { business, user, invitationId } = await createInvitation();
    await business.owner.client.delete(`${business.path}/members/${invitationId}`).expect(204);
    expect(describeResponse(await answerInvitation(user, invitationId, true))).toBe(
      "404 NOT_FOUND"
    );
  });

  it("cannot be repeated", async () => {
    const { business, user } = await createInvitation();
    expect(describeResponse(await inviteUser(business, user))).toBe("409 ALREADY_A_MEMBER");
  });

  it("can be sent to a removed member", async () => {
    const business = await createTestBusiness();
    const user = await addTestMember(business, "staff");
    await removeTestMember(business, user);
    await inviteUser(business, user);
    expect((await user.client.get("/me/invitations")).body).toMatchObject([
      { businessId: business.id, role: { kind: "cashier" } }
    ]);
  });

  it("cannot grant the owner role from a manager", async () => {
    const business = await createTestBusiness();
    const inviter = await addTestMember(business, "manager");
    const response = await inviteUser(business, await createTestUser(), { inviter, kind: "owner" });
    expect(describeResponse(response)).toBe("403 GRANT_EXCEEDS_ACCESS");
  });

  it("cannot grant every location from a manager of one", async () => {
    const business = await createTestBusiness();
    const inviter = await addTestMember(business, "manager", [await addTestLocation(business)]);
    expect(describeResponse(await inviteUser(business, await createTestUser(), { inviter }))).toBe(
      "403 GRANT_EXCEEDS_ACCESS"
    );
  });

  it("cannot grant another business's location", async () => {
    const [business, other] = await Promise.all([createTestBusiness(), createTestBusiness()]);
    const response = await inviteUser(business, await createTestUser(), {
      locationIds: [other.locationId]
    });
    expect(describeResponse(response)).toBe("403 GRANT_EXCEEDS_ACCESS");
  });
});

describe("GET /users", () => {
  async function searchUsers(search) {
    const { client } = await createTestUser();
    return (await client.get("/users").query({ search }).expect(200)).body.items;
  }

  it("matches part of a name without revealing the email address", async () => {
    const { userId } = await createTestUser("Zuleika Dobson");
    expect(await searchUsers("zuleik")).toEqual([
      { id: userId, name: "Zuleika Dobson", headline: "", avatarUrl: null }
    ]);
  });

  it("does not match part of an email address", async () => {
    const { email } = await createTestUser();
    expect(await searchUsers(email.slice(0, -1))).toEqual([]);
  });

  it("treats LIKE wildcards as text", async () => {
    expect(await searchUsers("%%")).toEqual([]);
  });
});
