import { describe, expect, it } from "vitest";
import { createDirectChat, createGroupChat, getConversation, sendText } from "../support/chat";
import { connectSocket } from "../support/sockets";
import { signInUser } from "../support/users";

describe("message.status", () => {
  it("shows 4, then 0, then 1 unread on a second device as the first one reads", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const secondDevice = await signInUser(ben.email);
    const secondSocket = await connectSocket(secondDevice);
    const getUnreadCount = async () =>
      (await getConversation(secondDevice, conversationId)).unreadCount;
    for (let index = 0; index < 4; index++) await sendText(ada, conversationId);
    expect(await getUnreadCount()).toBe(4);

    await (
      await connectSocket(ben)
    ).request("message.status", { conversationId, status: "read", number: 4 });
    await secondSocket.waitForEvent("message.status");
    expect(await getUnreadCount()).toBe(0);

    await sendText(ada, conversationId);
    expect(await getUnreadCount()).toBe(1);
  });

  it("neither lowers a mark nor raises it past the last message", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    await sendText(ada, conversationId);
    const [adaSocket, benSocket] = [await connectSocket(ada), await connectSocket(ben)];

    for (const number of [50, 0])
      await benSocket.request("message.status", { conversationId, status: "read", number });

    expect(await adaSocket.listEvents("message.status")).toEqual([
      { conversationId, partyId: ben.userId, deliveredNumber: 1, readNumber: 1 }
    ]);
  });

  it("counts a group message as read only when every member has read it", async () => {
    const { ada, ben, cat, conversationId } = await createGroupChat();
    const { number } = await sendText(ada, conversationId);
    const statuses = [];
    for (const [user, status] of [
      [ben, "read"],
      [cat, "delivered"],
      [cat, "read"]
    ]) {
      await (
        await connectSocket(user)
      ).request("message.status", { conversationId, status, number });
      statuses.push((await getConversation(ada, conversationId)).lastMessageStatus);
    }
    expect(statuses).toEqual(["sent", "delivered", "read"]);
  });

  it("lists a message as undelivered until a device confirms it", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    await sendText(ada, conversationId);
    expect((await ben.client.get("/me/inbox")).body.undelivered).toEqual([
      { conversationId, number: 1 }
    ]);

    await (
      await connectSocket(ben)
    ).request("message.status", { conversationId, status: "delivered", number: 1 });

    expect((await ben.client.get("/me/inbox")).body).toMatchObject({
      undelivered: [],
      unreadConversationCount: 1
    });
  });
});
