import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { purgeDueAccounts } from "../../src/modules/account/account_service";
import { sendFollowUpReminders } from "../../src/modules/crm/activity_service";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { openConversation, sendText } from "../support/chat";
import { createTestContact } from "../support/contacts";
import { createBusinessWithFollower, createTestLead, getResource } from "../support/crm";
import { buildTextLine, createBusinessWithContact, createTestDocument } from "../support/documents";
import { connectUsers, listNotificationKinds } from "../support/social";
import { describeResponse } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser } from "../support/users";

const FOLLOW_UP = { kind: "followUp", dueAt: "2026-06-15T12:05:00.000Z" };

function postActivity(business, contact, overrides = {}) {
  const input = { id: randomUUID(), contactId: contact.id, kind: "note", text: "Likes rye" };
  return business.owner.client
    .post(`${business.path}/contact-activities`)
    .send({ ...input, ...overrides });
}

async function listEntryTypes(business, contact, user?) {
  const { items } = await getResource(business, `/contacts/${contact.id}/timeline`, {}, user);
  return items.map(entry => entry.type);
}

async function getOnlyContact(business) {
  const { items } = await getResource(business, "/contacts");
  expect(items).toHaveLength(1);
  return items[0];
}

function postLink(business, body) {
  return business.owner.client.post(`${business.path}/contact-links`).send(body);
}

describe("timeline", () => {
  it("lists documents, leads, chats and activities, newest first", async () => {
    const { business, follower } = await createBusinessWithFollower();
    const contact = await getOnlyContact(business);
    const conversationId = await openConversation(follower, { businessId: business.id });
    for (const addEntry of [
      () => sendText(follower, conversationId).then(() => sendText(follower, conversationId)),
      () => createTestLead(business, { contactId: contact.id }),
      () => postActivity(business, contact).expect(204),
      () => createTestDocument(business, contact, [buildTextLine("10")])
    ]) {
      await addEntry();
      clock.advanceMinutes(1);
    }
    expect(await listEntryTypes(business, contact)).toEqual(["document", "note", "lead", "chat"]);
  });

  it("hides from a cashier what their role may not see", async () => {
    const { business, contact } = await createBusinessWithContact();
    await postActivity(business, contact).expect(204);
    await createTestDocument(business, contact, [buildTextLine("10")]);
    expect(
      await listEntryTypes(business, contact, await addTestMember(business, "cashier"))
    ).toEqual([]);
  });

  it("hides another location's documents", async () => {
    const { business, contact } = await createBusinessWithContact();
    await createTestDocument(business, contact, [buildTextLine("10")]);
    const manager = await addTestMember(business, "manager", [await addTestLocation(business)]);
    expect(await listEntryTypes(business, contact, manager)).toEqual([]);
  });
});

describe("follow-ups", () => {
  it("reminds the author once when it comes due", async () => {
    const { business, contact } = await createBusinessWithContact();
    await postActivity(business, contact, FOLLOW_UP).expect(204);
    const counts = [];
    for (const minutes of [4, 1, 1]) {
      clock.advanceMinutes(minutes);
      await sendFollowUpReminders(context);
      counts.push((await listNotificationKinds(business.owner)).length);
    }
    expect(counts).toEqual([0, 1, 1]);
  });

  it("sends no reminder after completion", async () => {
    const { business, contact } = await createBusinessWithContact();
    const id = randomUUID();
    await postActivity(business, contact, { ...FOLLOW_UP, id }).expect(204);
    await business.owner.client
      .put(`${business.path}/contact-activities/${id}/completed`)
      .send({ isCompleted: true })
      .expect(204);
    clock.advanceMinutes(6);
    await sendFollowUpReminders(context);
    expect(await listNotificationKinds(business.owner)).toEqual([]);
  });

  it("refuses a time in the past", async () => {
    const { business, contact } = await createBusinessWithContact();
    const response = await postActivity(business, contact, {
      ...FOLLOW_UP,
      dueAt: "2026-06-15T11:00:00Z"
    });
    expect(describeResponse(response)).toBe("422 FOLLOW_UP_IN_PAST");
  });
});

describe("links", () => {
  it("makes a follower a tagged contact", async () => {
    const { business, follower } = await createBusinessWithFollower();
    expect(await getOnlyContact(business)).toMatchObject({
      linkedUserId: follower.userId,
      tags: ["Follower"]
    });
  });

  it("removes the tag on unfollowing", async () => {
    const { business, follower } = await createBusinessWithFollower();
    await follower.client.delete(`/me/follows/${business.id}`).expect(204);
    expect((await getOnlyContact(business)).tags).toEqual([]);
  });

  it("refuses a user who is not the member's connection", async () => {
    const response = await postLink(await createTestBusiness(), {
      userId: (await createTestUser()).userId
    });
    expect(describeResponse(response)).toBe("403 CONTACT_NOT_A_CONNECTION");
  });

  it("links an existing contact to a connection", async () => {
    const { business, contact } = await createBusinessWithContact();
    const user = await createTestUser();
    await connectUsers(business.owner, user);
    const { body } = await postLink(business, { userId: user.userId, contactId: contact.id });
    expect(body).toMatchObject({ id: contact.id, linkedUserId: user.userId });
  });

  it("refuses a second contact for one user", async () => {
    const { business, follower } = await createBusinessWithFollower();
    await connectUsers(business.owner, follower);
    const contactId = (await createTestContact(business)).id;
    expect(describeResponse(await postLink(business, { userId: follower.userId, contactId }))).toBe(
      "409 CONTACT_ALREADY_LINKED"
    );
  });

  it.each([
    ["Deleted user", false],
    ["Ada", true]
  ])(
    "a purge clears the link and leaves the name %s when invoiced is %s",
    async (name, isInvoiced) => {
      const { business, follower } = await createBusinessWithFollower();
      const contact = await getOnlyContact(business);
      if (isInvoiced) await createTestDocument(business, contact, [buildTextLine("10")]);
      await follower.client.post("/me/deletion").send({ confirmation: "DELETE" }).expect(204);
      clock.advanceMinutes(29 * 24 * 60);
      await purgeDueAccounts(context);
      clock.resetTime();
      expect(await getOnlyContact(business)).toMatchObject({ name, linkedUserId: null });
    }
  );
});
