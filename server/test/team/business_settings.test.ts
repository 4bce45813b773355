import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { recordActivity } from "../../src/modules/activity/activity_service";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { uploadPhoto } from "../support/media";
import { describeResponse, getMembership, inviteUser } from "../support/team";
import { clock, context, createClient } from "../support/test_server";
import { createTestUser } from "../support/users";

function saveSettings({ owner, path, ...settings }, changes) {
  return owner.client.put(`${path}/settings`).send({ ...settings, ...changes });
}

function setModuleActive(business, module, isActive) {
  return business.owner.client
    .put(`${business.path}/modules/${module}`)
    .send({ isActive })
    .expect(204);
}

describe("business settings", () => {
  it("are returned with the membership after saving", async () => {
    const business = await createTestBusiness();
    const changes = {
      taxNumber: "GB1",
      timeZone: "Asia/Tokyo",
      allowsNegativeStock: true,
      receiptFooter: "Thanks",
      numberPrefixes: { ...business.numberPrefixes, sale: "TILL" }
    };
    await saveSettings(business, changes).expect(204);
    expect((await getMembership(business.owner)).business).toMatchObject(changes);
  });

  it("serve the logo at logoUrl", async () => {
    const business = await createTestBusiness();
    await saveSettings(business, { logoMediaId: (await uploadPhoto(business.owner)).id }).expect(
      204
    );
    await createClient()
      .get((await getMembership(business.owner)).business.logoUrl)
      .expect(200);
  });

  it("refuse a prefix with a hyphen", async () => {
    const business = await createTestBusiness();
    const { body } = await saveSettings(business, {
      numberPrefixes: { ...business.numberPrefixes, sale: "A-B" }
    });
    expect(body).toMatchObject({ status: 422, field: "numberPrefixes.sale" });
  });
});

describe("modules", () => {
  it("keep both of two concurrent changes, and the other modules", async () => {
    const business = await createTestBusiness();
    await Promise.all(["pos", "reports"].map(module => setModuleActive(business, module, false)));
    expect((await getMembership(business.owner)).business.activeModules).toEqual(
      business.activeModules.filter(module => module !== "pos" && module !== "reports")
    );
  });
});

describe("closing a business", () => {
  it("ends memberships and invitations", async () => {
    const [business, invitee] = await Promise.all([createTestBusiness(), createTestUser()]);
    await inviteUser(business, invitee);
    await business.owner.client
      .post(`${business.path}/closure`)
      .send({ name: business.name })
      .expect(204);
    expect(await getMembership(business.owner)).toBeUndefined();
    expect((await invitee.client.get("/me/invitations")).body).toEqual([]);
  });

  it("is refused with another name", async () => {
    const business = await createTestBusiness();
    const response = await business.owner.client
      .post(`${business.path}/closure`)
      .send({ name: "Other" });
    expect(describeResponse(response)).toBe("422 BUSINESS_NAME_MISMATCH");
  });
});

describe("the activity log", () => {
  async function getActivityPage(business, query = {}, user = business.owner) {
    return (await user.client.get(`${business.path}/activity`).query(query).expect(200)).body;
  }

  it("names who changed whose role in the team category", async () => {
    const business = await createTestBusiness();
    await inviteUser(business, await createTestUser("Grace"));
    await setModuleActive(business, "pos", false);
    expect((await getActivityPage(business, { category: "team" })).items).toMatchObject([
      {
        kind: "memberInvited",
        actorName: "Test Owner",
        subjectUserName: "Grace",
        parameters: { roleKind: "cashier" }
      }
    ]);
  });

  it("continues with older entries at the cursor", async () => {
    const business = await createTestBusiness();
    await setModuleActive(business, "pos", false);
    await setModuleActive(business, "pos", true);
    const { nextCursor } = await getActivityPage(business, { limit: 1 });
    expect((await getActivityPage(business, { cursor: nextCursor })).items).toMatchObject([
      { kind: "moduleDeactivated" }
    ]);
  });

  it("omits entries of locations that the member lacks", async () => {
    const business = await createTestBusiness();
    const manager = await addTestMember(business, "manager", [await addTestLocation(business)]);
    const owner = await getMembership(business.owner);
    await runInTransaction(context.pool, transaction =>
      recordActivity(transaction, owner, {
        kind: "stockCounted",
        subjectId: business.id,
        locationId: business.locationId,
        parameters: {},
        occurredAt: clock.getNow()
      })
    );
    expect((await getActivityPage(business, {}, manager)).items).toEqual([]);
  });
});
