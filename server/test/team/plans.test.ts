import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import {
  createActivationCode,
  describeResponse,
  getMembership,
  inviteUser,
  redeemCode,
  upgradeToPro
} from "../support/team";
import { createTestUser } from "../support/users";

function addLocation(business, id = randomUUID()) {
  return business.owner.client
    .post(`${business.path}/locations`)
    .send({ id, name: "Branch", address: "" });
}

function setArchived(business, locationId, isArchived) {
  return business.owner.client
    .put(`${business.path}/locations/${locationId}/archived`)
    .send({ isArchived });
}

describe("the free plan", () => {
  it("refuses a second location and creates none", async () => {
    const business = await createTestBusiness();
    expect(describeResponse(await addLocation(business))).toBe("409 LOCATION_LIMIT_REACHED");
    expect((await getMembership(business.owner)).locations).toHaveLength(1);
  });

  it("refuses to restore a second location", async () => {
    const business = await createTestBusiness();
    const locationId = await addTestLocation(business);
    await setArchived(business, locationId, true).expect(204);
    expect(describeResponse(await setArchived(business, locationId, false))).toBe(
      "409 LOCATION_LIMIT_REACHED"
    );
  });

  it("accepts two of five concurrent invitations", async () => {
    const business = await createTestBusiness();
    const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser()));
    const responses = await Promise.all(users.map(user => inviteUser(business, user)));
    expect(responses.map(describeResponse).sort()).toEqual([
      "200",
      "200",
      ...Array(3).fill("409 MEMBER_LIMIT_REACHED")
    ]);
  });
});

describe("an activation code", () => {
  it("is accepted in lower case without hyphens", async () => {
    const business = await createTestBusiness();
    await redeemCode(business, (await createActivationCode()).toLowerCase().replaceAll("-", ""));
    expect((await getMembership(business.owner)).business.plan).toBe("pro");
  });

  it("upgrades one of two businesses that redeem it concurrently", async () => {
    const code = await createActivationCode();
    const businesses = await Promise.all([createTestBusiness(), createTestBusiness()]);
    const responses = await Promise.all(businesses.map(business => redeemCode(business, code)));
    expect(responses.map(describeResponse).sort()).toEqual(["204", "422 ACTIVATION_CODE_INVALID"]);
  });

  it("is not consumed by a business that is already on Pro", async () => {
    const [code, business] = await Promise.all([createActivationCode(), createTestBusiness()]);
    await upgradeToPro(business);
    await redeemCode(business, code);
    await redeemCode(await createTestBusiness(), code).expect(204);
  });
});

describe("a location", () => {
  it("is created once when its request is repeated", async () => {
    const business = await createTestBusiness();
    await upgradeToPro(business);
    const id = randomUUID();
    await Promise.all([
      addLocation(business, id).expect(204),
      addLocation(business, id).expect(204)
    ]);
    expect((await getMembership(business.owner)).locations).toHaveLength(2);
  });

  it("can be renamed", async () => {
    const business = await createTestBusiness();
    await business.owner.client
      .put(`${business.path}/locations/${business.locationId}`)
      .send({ name: "Quay", address: "1 Quay" });
    expect((await getMembership(business.owner)).locations).toMatchObject([
      { name: "Quay", address: "1 Quay" }
    ]);
  });

  it("cannot be archived when it is the last one", async () => {
    const business = await createTestBusiness();
    expect(describeResponse(await setArchived(business, business.locationId, true))).toBe(
      "409 LAST_LOCATION"
    );
  });

  it("cannot be archived while it is a member's only one", async () => {
    const business = await createTestBusiness();
    const locationId = await addTestLocation(business);
    await addTestMember(business, "cashier", [locationId]);
    expect(describeResponse(await setArchived(business, locationId, true))).toBe(
      "409 LOCATION_IN_USE"
    );
  });
});
