import { randomUUID } from "node:crypto";
import { sendMessage } from "../../src/modules/chat/sending_service";
import { context } from "./test_server";
import { createTestUser } from "./users";

export async function openConversation(user, target) {
  return (await user.client.post("/conversations").send(target).expect(200)).body.id;
}

export async function createDirectChat() {
  const [ada, ben] = [await createTestUser("Ada"), await createTestUser("Ben")];
  return { ada, ben, conversationId: await openConversation(ada, { userId: ben.userId }) };
}

/** Ada is the admin. The group's first message is its "created" event. */
export async function createGroupChat() {
  const [ada, ben, cat] = await Promise.all(
    ["Ada", "Ben", "Cat"].map(name => createTestUser(name))
  );
  const group = {
    id: randomUUID(),
    title: "Team",
    pictureMediaId: null,
    userIds: [ben.userId, cat.userId]
  };
  await ada.client.post("/conversations/groups").send(group).expect(200);
  return { ada, ben, cat, conversationId: group.id };
}

export function buildMessageInput(conversationId, text = "Hello", overrides = {}) {
  return { id: randomUUID(), conversationId, text, ...overrides };
}

export function sendText(user, conversationId, text?, overrides?) {
  return sendMessage(context, user.userId, buildMessageInput(conversationId, text, overrides));
}

export async function getHistory(user, conversationId, query = {}) {
  return (
    await user.client.get(`/conversations/${conversationId}/messages`).query(query).expect(200)
  ).body;
}

export async function getConversation(user, conversationId) {
  return (await user.client.get(`/conversations/${conversationId}`).expect(200)).body;
}

export async function listConversations(user, query = {}) {
  return (await user.client.get("/conversations").query(query).expect(200)).body.items;
}
