import { describe, expect, it } from "vitest";
import { purgeDueAccounts } from "../../src/modules/account/account_service";
import { USER_DATA_RULES } from "../../src/modules/account/user_data_repository";
import { deleteUnusedMedia } from "../../src/modules/uploads/media_service";
import { addTestMember, buildBusinessInput, createTestBusiness } from "../support/businesses";
import { uploadPhoto } from "../support/media";
import { answerInvitation, describeResponse, inviteUser } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

function requestDeletion(user, confirmation = "DELETE") {
  return user.client.post("/me/deletion").send({ confirmation });
}

function runPurgeAfterDays(dayCount) {
  clock.advanceMinutes(dayCount * 24 * 60);
  return purgeDueAccounts(context);
}

async function isPurged(user) {
  return (await signInUser(user.email)).userId !== user.userId;
}

it("has a rule for every foreign key to users", async () => {
  const { rows } = await context.pool.query(
    `SELECT conrelid::regclass || '.' || attname AS reference
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE contype = 'f' AND confrelid = 'users'::regclass`
  );
  expect([...new Set(USER_DATA_RULES.map(rule => rule.reference))].sort()).toEqual(
    rows.map(row => row.reference).sort()
  );
});

describe("POST /me/deletion", () => {
  it("signs out every device", async () => {
    const user = await createTestUser();
    const otherDevice = await signInUser(user.email);
    await requestDeletion(user).expect(204);
    await otherDevice.client.get("/me").expect(401);
  });

  it("requires the confirmation word", async () => {
    await requestDeletion(await createTestUser(), "delete").expect(422);
  });

  it("refuses a sole owner and changes nothing", async () => {
    const { owner } = await createTestBusiness();
    expect(describeResponse(await requestDeletion(owner))).toBe("409 SOLE_OWNER");
    expect((await owner.client.get("/me")).body.deletionRequestedAt).toBeNull();
  });

  it("accepts one of two owners who request it concurrently", async () => {
    const business = await createTestBusiness();
    const owners = [business.owner, await addTestMember(business, "owner")];
    const responses = await Promise.all(owners.map(owner => requestDeletion(owner)));
    expect(responses.map(describeResponse).sort()).toEqual(["204", "409 SOLE_OWNER"]);
  });
});

describe("the purge", () => {
  it.each([
    [27, false],
    [28, true]
  ])("after %i days has run: %s", async (dayCount, expected) => {
    const user = await createTestUser();
    await requestDeletion(user);
    await runPurgeAfterDays(dayCount);
    expect(await isPurged(user)).toBe(expected);
  });

  it("skips a cancelled deletion", async () => {
    const user = await createTestUser();
    await requestDeletion(user);
    await (await signInUser(user.email)).client.delete("/me/deletion").expect(204);
    await runPurgeAfterDays(28);
    expect(await isPurged(user)).toBe(false);
  });

  it("skips a user who has become a sole owner", async () => {
    const user = await createTestUser();
    await requestDeletion(user);
    await (
      await signInUser(user.email)
    ).client
      .post("/businesses")
      .send(buildBusinessInput())
      .expect(200);
    await runPurgeAfterDays(28);
    expect(await isPurged(user)).toBe(false);
  });

  it("keeps the business's activity under an anonymous name", async () => {
    const [business, user] = await Promise.all([createTestBusiness(), createTestUser("Grace")]);
    await answerInvitation(user, (await inviteUser(business, user)).body.id, true);
    await requestDeletion(user);
    await runPurgeAfterDays(28);
    const { client } = await signInUser(business.owner.email);
    expect((await client.get(`${business.path}/activity`)).body.items).toMatchObject([
      { kind: "memberJoined", actorName: "Deleted user" },
      { kind: "memberInvited", subjectUserName: "Deleted user" }
    ]);
  });

  it("leaves the avatar for the media job to delete", async () => {
    const user = await createTestUser();
    const { id } = await uploadPhoto(user);
    await user.client
      .put("/me/profile")
      .send({ name: "Grace", headline: "", avatarMediaId: id })
      .expect(200);
    await requestDeletion(user);
    await runPurgeAfterDays(28);
    await deleteUnusedMedia(context);
    expect((await context.pool.query("SELECT 1 FROM media WHERE id = $1", [id])).rowCount).toBe(0);
  });
});

describe("GET /me/export", () => {
  it("contains only the caller's profile and memberships", async () => {
    const business = await createTestBusiness();
    const cashier = await addTestMember(business, "cashier");
    const { body } = await cashier.client.get("/me/export").expect(200);
    expect(body).toMatchObject({
      profile: { email: cashier.email },
      memberships: [{ businessName: "Corner Shop", role: "cashier" }]
    });
  });
});
