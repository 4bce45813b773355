import { randomUUID } from "node:crypto";
import { MAX_GROUP_MEMBER_COUNT } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import {
  addMemberWithPermissions,
  addTestMember,
  createTestBusiness,
  removeTestMember
} from "../support/businesses";
import {
  createDirectChat,
  createGroupChat,
  getConversation,
  getHistory,
  listConversations,
  openConversation,
  sendText
} from "../support/chat";
import { connectSocket } from "../support/sockets";
import { describeResponse } from "../support/team";
import { clock, context, socketServer } from "../support/test_server";
import { createTestUser } from "../support/users";

const listTitles = async (user, query?) =>
  (await listConversations(user, query)).map(item => item.title);

function changeSettings(user, conversationId, settings) {
  return user.client.patch(`/conversations/${conversationId}/settings`).send(settings).expect(204);
}

/** Gives `user` a chat with each name, the last being the most recent. */
async function createChats(user, names) {
  const ids = [];
  for (const name of names) {
    const other = await createTestUser(name);
    ids.push(await openConversation(other, { userId: user.userId }));
    clock.advanceMinutes(1);
    await sendText(other, ids.at(-1));
  }
  return ids;
}

describe("POST /conversations", () => {
  it("gives two users one conversation when both open it at once", async () => {
    const [ada, ben] = [await createTestUser(), await createTestUser()];
    const ids = await Promise.all([
      openConversation(ada, { userId: ben.userId }),
      openConversation(ben, { userId: ada.userId })
    ]);
    expect(ids[0]).toBe(ids[1]);
  });

  it("refuses the caller's own business", async () => {
    const { owner, id: businessId } = await createTestBusiness();
    expect(describeResponse(await owner.client.post("/conversations").send({ businessId }))).toBe(
      "409 CONVERSATION_WITH_SELF"
    );
  });
});

describe("GET /conversations", () => {
  it("leaves out a conversation without messages", async () => {
    expect(await listTitles((await createDirectChat()).ben)).toEqual([]);
  });

  it("pages through pinned chats first, then the most recent", async () => {
    const user = await createTestUser();
    const [oldestId] = await createChats(user, ["Oldest", "Middle", "Newest"]);
    await changeSettings(user, oldestId, { isPinned: true });

    const { body } = await user.client.get("/conversations").query({ limit: 2 });

    expect(body.items.map(item => item.title)).toEqual(["Oldest", "Newest"]);
    expect(await listTitles(user, { cursor: body.nextCursor })).toEqual(["Middle"]);
  });

  it("filters by unread messages", async () => {
    const user = await createTestUser();
    const [conversationId] = await createChats(user, ["Read", "Unread"]);
    await (
      await connectSocket(user)
    ).request("message.status", { conversationId, status: "read", number: 1 });
    expect(await listTitles(user, { filter: "unread" })).toEqual(["Unread"]);
  });

  it("finds an archived chat by part of its title", async () => {
    const user = await createTestUser();
    const [conversationId] = await createChats(user, ["Harbour Café", "Valley Dairy"]);
    await changeSettings(user, conversationId, { isArchived: true });
    expect(await listTitles(user, { search: "harb" })).toEqual(["Harbour Café"]);
  });

  it.each([
    [false, ["Ada"]],
    [true, []]
  ])(
    "with isMuted %s, lists %j after a message in an archived chat",
    async (isMuted, expectedTitles) => {
      const { ada, ben, conversationId } = await createDirectChat();
      await changeSettings(ben, conversationId, { isArchived: true, isMuted });
      await sendText(ada, conversationId);
      expect(await listTitles(ben)).toEqual(expectedTitles);
    }
  );

  it("leaves a muted chat out of the unread count", async () => {
    const user = await createTestUser();
    const [conversationId] = await createChats(user, ["Muted", "Audible"]);
    await changeSettings(user, conversationId, { isMuted: true });
    expect((await user.client.get("/me/inbox")).body.unreadConversationCount).toBe(1);
  });
});

describe("groups", () => {
  it("accepts 256 members and refuses one more", async () => {
    const { ada, conversationId } = await createGroupChat();
    const { rows } = await context.pool.query(
      `INSERT INTO users (email, name, created_at)
       SELECT gen_random_uuid() || '@example.test', 'Member', now() FROM generate_series(1, $1) RETURNING id`,
      [MAX_GROUP_MEMBER_COUNT - 2]
    );
    const [extraId, ...userIds] = rows.map(row => row.id);
    const addMembers = userIds =>
      ada.client.post(`/conversations/${conversationId}/members`).send({ userIds });

    await addMembers(userIds).expect(204);

    expect(describeResponse(await addMembers([extraId]))).toBe("409 GROUP_FULL");
  });

  it("refuses a group of the caller alone", async () => {
    const ada = await createTestUser();
    const group = { id: randomUUID(), title: "Me", pictureMediaId: null, userIds: [ada.userId] };
    await ada.client.post("/conversations/groups").send(group).expect(422);
  });

  it("refuses every change by a member who is not an admin", async () => {
    const { ben, cat, conversationId } = await createGroupChat();
    const path = `/conversations/${conversationId}`;
    await ben.client.put(path).send({ title: "Mine", pictureMediaId: null }).expect(403);
    await ben.client
      .post(`${path}/members`)
      .send({ userIds: [randomUUID()] })
      .expect(403);
    await ben.client.put(`${path}/members/${ben.userId}`).send({ isAdmin: true }).expect(403);
    await ben.client.delete(`${path}/members/${cat.userId}`).expect(403);
  });

  it("lets an admin delete a member's message", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    const { id } = await sendText(ben, conversationId);
    expect((await ada.client.delete(`/messages/${id}`).expect(200)).body.isDeleted).toBe(true);
  });

  it("promotes a member when the last admin leaves", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    await ada.client.delete(`/conversations/${conversationId}/members/${ada.userId}`).expect(204);
    expect(
      (await getConversation(ben, conversationId)).members.map(member => member.isAdmin)
    ).toEqual([true, false]);
  });

  it("refuses to dismiss the only admin", async () => {
    const { ada, conversationId } = await createGroupChat();
    const response = await ada.client
      .put(`/conversations/${conversationId}/members/${ada.userId}`)
      .send({ isAdmin: false });
    expect(describeResponse(response)).toBe("409 GROUP_LAST_ADMIN");
  });

  it("records each change in the history", async () => {
    const { ada, cat, conversationId } = await createGroupChat();
    await ada.client
      .put(`/conversations/${conversationId}`)
      .send({ title: "Bakers", pictureMediaId: null });
    await ada.client.delete(`/conversations/${conversationId}/members/${cat.userId}`);

    expect((await getHistory(ada, conversationId)).messages).toMatchObject([
      { groupEvent: "created", text: "Team" },
      { groupEvent: "changed", text: "Bakers" },
      { groupEvent: "removed", mentions: [{ name: "Cat" }] }
    ]);
  });
});

describe("a business's conversation", () => {
  async function createBusinessChat() {
    const [business, customer] = [await createTestBusiness(), await createTestUser("Customer")];
    const conversationId = await openConversation(customer, { businessId: business.id });
    await sendText(customer, conversationId);
    return { business, customer, conversationId };
  }

  it("is answered in the business's name by a member with business.chat", async () => {
    const { business, customer, conversationId } = await createBusinessChat();
    const agent = await addMemberWithPermissions(business, ["business.chat"]);

    await sendText(agent, conversationId, "Yes");

    expect(await listConversations(customer, { filter: "business" })).toMatchObject([
      { title: "Corner Shop", lastMessage: { partyId: business.id, senderId: agent.userId } }
    ]);
  });

  it("is hidden from a member without business.chat", async () => {
    const { business } = await createBusinessChat();
    expect(await listTitles(await addTestMember(business, "cashier"))).toEqual([]);
  });

  it("shares its read mark among the members", async () => {
    const { business, conversationId } = await createBusinessChat();
    const manager = await addTestMember(business, "manager");
    await (
      await connectSocket(manager)
    ).request("message.status", { conversationId, status: "read", number: 1 });
    expect((await getConversation(business.owner, conversationId)).unreadCount).toBe(0);
  });

  it("stops reaching a member who is removed from the business", async () => {
    const { business, customer, conversationId } = await createBusinessChat();
    const manager = await addTestMember(business, "manager");
    const socket = await connectSocket(manager);

    await removeTestMember(business, manager);
    await sendText(customer, conversationId);

    expect(await socket.listEvents("message.new")).toEqual([]);
  });
});

describe("presence and typing", () => {
  it("reports a user who has written as online, then offline", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    await sendText(ada, conversationId);
    const benSocket = await connectSocket(ben);

    const adaSocket = await connectSocket(ada);
    await benSocket.waitForEvent("presence.changed", event => event.presence.isOnline);
    adaSocket.socket.close();
    await adaSocket.closed;
    await socketServer.checkSessions();

    expect(
      await benSocket.waitForEvent("presence.changed", event => !event.presence.isOnline)
    ).toEqual({
      conversationId,
      presence: { isOnline: false, lastSeenAt: clock.getNow().toISOString() }
    });
  });

  it("hides presence from a stranger who has had no answer", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    await connectSocket(ben);
    await sendText(ada, conversationId);
    expect((await getConversation(ada, conversationId)).presence).toBeNull();
  });

  it("relays typing to the other participants", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const benSocket = await connectSocket(ben);
    await (await connectSocket(ada)).request("conversation.typing", { conversationId });
    expect(await benSocket.listEvents("conversation.typing")).toEqual([
      { conversationId, userId: ada.userId, name: "Ada" }
    ]);
  });
});
