import { describe, expect, it } from "vitest";
import { addMemberWithPermissions, addTestMember, createTestBusiness } from "../support/businesses";
import {
  describeResponse,
  getMemberPath,
  getMembership,
  getRoleId,
  inviteUser
} from "../support/team";
import { createTestUser } from "../support/users";

describe("removing a member", () => {
  it("refuses their next request", async () => {
    const business = await createTestBusiness();
    const cashier = await addTestMember(business, "cashier");
    await business.owner.client.delete(await getMemberPath(business, cashier)).expect(204);
    expect(describeResponse(await cashier.client.get(`${business.path}/products`))).toBe(
      "403 NOT_A_MEMBER"
    );
  });

  it("is refused when the member has more access than the caller", async () => {
    const business = await createTestBusiness();
    const manager = await addTestMember(business, "manager");
    const response = await manager.client.delete(await getMemberPath(business, business.owner));
    expect(describeResponse(response)).toBe("403 MEMBER_EXCEEDS_ACCESS");
  });

  it("returns 404 for another business's membership", async () => {
    const [business, other] = await Promise.all([createTestBusiness(), createTestBusiness()]);
    await business.owner.client.delete(await getMemberPath(business, other.owner)).expect(404);
  });
});

describe("the last owner", () => {
  it("cannot be removed", async () => {
    const business = await createTestBusiness();
    const response = await business.owner.client.delete(
      await getMemberPath(business, business.owner)
    );
    expect(describeResponse(response)).toBe("409 LAST_OWNER");
  });

  it("cannot be demoted", async () => {
    const business = await createTestBusiness();
    const response = await business.owner.client
      .put(await getMemberPath(business, business.owner))
      .send({ roleId: await getRoleId(business, "manager"), locationIds: null });
    expect(describeResponse(response)).toBe("409 LAST_OWNER");
  });

  it("stays when two owners leave concurrently", async () => {
    const business = await createTestBusiness();
    const owners = [business.owner, await addTestMember(business, "owner")];
    const responses = await Promise.all(
      owners.map(owner => owner.client.delete(`${business.path}/membership`))
    );
    expect(responses.map(describeResponse).sort()).toEqual(["204", "409 LAST_OWNER"]);
  });
});

describe("an ownership transfer", () => {
  function transferTo(business, membershipId) {
    return business.owner.client.post(`${business.path}/ownership-transfer`).send({ membershipId });
  }

  it("makes the member an owner at every location, and the caller a manager", async () => {
    const business = await createTestBusiness();
    const cashier = await addTestMember(business, "cashier", [business.locationId]);
    await transferTo(business, (await getMembership(cashier)).membershipId).expect(204);
    expect([await getMembership(cashier), await getMembership(business.owner)]).toMatchObject([
      { roleKind: "owner", hasAllLocations: true },
      { roleKind: "manager" }
    ]);
  });

  it("is refused for someone who has only been invited", async () => {
    const business = await createTestBusiness();
    const { body } = await inviteUser(business, await createTestUser());
    expect(describeResponse(await transferTo(business, body.id))).toBe("409 NEW_OWNER_INELIGIBLE");
  });
});

describe("a custom role", () => {
  function createRole(business, permissions, { name = "Supervisor", user = business.owner } = {}) {
    return user.client.post(`${business.path}/roles`).send({ name, permissions });
  }

  async function createAssignedRole() {
    const business = await createTestBusiness();
    const user = await addTestMember(business, "staff");
    const { body: role } = await createRole(business, ["pos.sell"]);
    await business.owner.client
      .put(await getMemberPath(business, user))
      .send({ roleId: role.id, locationIds: null })
      .expect(204);
    return { business, user, rolePath: `${business.path}/roles/${role.id}` };
  }

  it("includes the prerequisites of its permissions", async () => {
    const { body } = await createRole(await createTestBusiness(), ["pos.refund"]);
    expect(body.permissions).toEqual(["pos.sell", "pos.refund"]);
  });

  it("cannot hold business.own", async () => {
    await createRole(await createTestBusiness(), ["business.own"]).expect(422);
  });

  it("cannot hold a permission that its author lacks", async () => {
    const business = await createTestBusiness();
    const user = await addMemberWithPermissions(business, ["team.view", "team.manage"]);
    expect(describeResponse(await createRole(business, ["reports.view"], { user }))).toBe(
      "403 GRANT_EXCEEDS_ACCESS"
    );
  });

  it("cannot repeat a name in another case", async () => {
    const business = await createTestBusiness();
    await createRole(business, ["pos.sell"]);
    expect(describeResponse(await createRole(business, ["pos.sell"], { name: "SUPERVISOR" }))).toBe(
      "409 ROLE_NAME_TAKEN"
    );
  });

  it("changes its holders' permissions when edited", async () => {
    const { business, user, rolePath } = await createAssignedRole();
    await business.owner.client
      .put(rolePath)
      .send({ name: "Analyst", permissions: ["reports.view"] })
      .expect(200);
    expect(await getMembership(user)).toMatchObject({
      roleName: "Analyst",
      permissions: ["reports.view"]
    });
  });

  it("cannot be deleted while a member holds it", async () => {
    const { business, rolePath } = await createAssignedRole();
    expect(describeResponse(await business.owner.client.delete(rolePath))).toBe("409 ROLE_IN_USE");
  });

  it("can be deleted after its holder has left", async () => {
    const { business, user, rolePath } = await createAssignedRole();
    await user.client.delete(`${business.path}/membership`).expect(204);
    await business.owner.client.delete(rolePath).expect(204);
  });
});
