import { describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { inviteUser, listNotifications } from "../support/team";
import { clock } from "../support/test_server";
import { createTestUser } from "../support/users";

async function createNotifiedUser(notificationCount) {
  const user = await createTestUser();
  for (let index = 0; index < notificationCount; index++) {
    clock.advanceMinutes(1);
    await inviteUser(await createTestBusiness({ name: `Shop ${index}` }), user);
  }
  return user;
}

async function getUnreadCount(user) {
  return (await user.client.get("/me/notifications/unread-count")).body.unreadCount;
}

function markRead(user, notificationId) {
  return user.client.post("/me/notifications/read").send({ notificationId }).expect(204);
}

describe("notifications", () => {
  it("are paged newest first", async () => {
    const user = await createNotifiedUser(2);
    const { body: firstPage } = await user.client.get("/me/notifications").query({ limit: 1 });
    const { body: secondPage } = await user.client
      .get("/me/notifications")
      .query({ cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(item => item.businessName)).toEqual([
      "Shop 1",
      "Shop 0"
    ]);
  });

  it("are marked read one at a time", async () => {
    const user = await createNotifiedUser(2);
    await markRead(user, (await listNotifications(user))[0].id);
    expect(await getUnreadCount(user)).toBe(1);
  });

  it("are all marked read by a null id", async () => {
    const user = await createNotifiedUser(2);
    await markRead(user, null);
    expect(await getUnreadCount(user)).toBe(0);
  });

  it("cannot be marked read by another user", async () => {
    const user = await createNotifiedUser(1);
    await markRead(await createTestUser(), (await listNotifications(user))[0].id);
    expect(await getUnreadCount(user)).toBe(1);
  });

  it("are not created for a muted kind", async () => {
    const user = await createTestUser();
    await user.client
      .put("/me/notification-settings/invitationReceived")
      .send({ isMuted: true })
      .expect(204);
    await inviteUser(await createTestBusiness(), user);
    expect(await listNotifications(user)).toEqual([]);
  });
});
