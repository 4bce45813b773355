import { describe, expect, it } from "vitest";
import { purgeDueAccounts } from "../../src/modules/account/account_service";
import { deleteUnusedMedia } from "../../src/modules/uploads/media_service";
import {
  buildMessageInput,
  createDirectChat,
  createGroupChat,
  getConversation,
  getHistory,
  listConversations,
  openConversation,
  sendText
} from "../support/chat";
import { uploadPhoto } from "../support/media";
import { connectSocket } from "../support/sockets";
import { clock, context } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

async function createOutsider() {
  const chat = await createGroupChat();
  return { ...chat, outsider: await createTestUser() };
}

async function createRemovedMember() {
  const chat = await createGroupChat();
  await chat.ada.client
    .delete(`/conversations/${chat.conversationId}/members/${chat.cat.userId}`)
    .expect(204);
  return { ...chat, outsider: chat.cat };
}

async function sendPhoto(user, conversationId) {
  const photo = await uploadPhoto(user);
  const message = await sendText(user, conversationId, "", { mediaIds: [photo.id] });
  return { message, filePath: `/files/${photo.id}` };
}

describe.each([
  ["a non-member", createOutsider],
  ["a removed member", createRemovedMember]
])("%s", (_name, createScenario) => {
  it("gets 404 from every route", async () => {
    const { ada, outsider, conversationId } = await createScenario();
    const { message, filePath } = await sendPhoto(ada, conversationId);
    const [path, messagePath] = [`/conversations/${conversationId}`, `/messages/${message.id}`];

    for (const [method, url, body] of [
      ["get", path],
      ["get", `${path}/messages`],
      ["get", `${path}/changes?since=0`],
      ["get", `${path}/files?kind=visual`],
      ["get", filePath],
      ["put", path, { title: "Mine", pictureMediaId: null }],
      ["patch", `${path}/settings`, { isPinned: true }],
      ["post", `${path}/members`, { userIds: [outsider.userId] }],
      ["put", `${path}/members/${ada.userId}`, { isAdmin: false }],
      ["delete", `${path}/members/${ada.userId}`],
      ["put", messagePath, { text: "Mine" }],
      ["put", `${messagePath}/reaction`, { emoji: "👍" }],
      ["delete", messagePath]
    ]) {
      expect((await outsider.client[method](url).send(body)).status, `${method} ${url}`).toBe(404);
    }
  });

  it("gets NOT_FOUND for every socket event", async () => {
    const { outsider, conversationId } = await createScenario();
    const socket = await connectSocket(outsider);
    for (const [type, payload] of [
      ["message.send", buildMessageInput(conversationId)],
      ["message.status", { conversationId, status: "read", number: 1 }],
      ["conversation.typing", { conversationId }]
    ]) {
      expect((await socket.request(type, payload)).problem.code, type).toBe("NOT_FOUND");
    }
  });

  it("receives no events", async () => {
    const { ada, outsider, conversationId } = await createScenario();
    const socket = await connectSocket(outsider);

    const { id } = await sendText(ada, conversationId);
    await ada.client.put(`/messages/${id}`).send({ text: "Edited" }).expect(200);
    await (await connectSocket(ada)).request("conversation.typing", { conversationId });

    for (const type of ["message.new", "message.changed", "conversation.typing"])
      expect(await socket.listEvents(type)).toEqual([]);
  });

  it("cannot forward a message", async () => {
    const { ada, ben, outsider, conversationId } = await createScenario();
    const { id } = await sendText(ada, conversationId);
    const ownId = await openConversation(outsider, { userId: ben.userId });
    await expect(sendText(outsider, ownId, "", { forwardedMessageId: id })).rejects.toMatchObject({
      problem: { code: "MESSAGE_UNAVAILABLE" }
    });
  });
});

it("hides and stops a direct chat for both users after a block", async () => {
  const { ada, ben, conversationId } = await createDirectChat();
  await sendText(ada, conversationId);

  await context.pool.query("INSERT INTO blocks VALUES ($1, $2, now())", [ben.userId, ada.userId]);

  for (const user of [ada, ben]) {
    expect(await listConversations(user)).toEqual([]);
    await expect(sendText(user, conversationId)).rejects.toMatchObject({
      problem: { code: "NOT_FOUND" }
    });
  }
});

describe("files", () => {
  it("refuses another user's upload", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const mediaIds = [(await uploadPhoto(ben)).id];
    await expect(sendText(ada, conversationId, "", { mediaIds })).rejects.toMatchObject({
      problem: { code: "MEDIA_UNAVAILABLE" }
    });
  });

  it("lists a photo among the shared media only", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const { message } = await sendPhoto(ada, conversationId);
    const listFiles = async kind =>
      (await ben.client.get(`/conversations/${conversationId}/files`).query({ kind })).body.items;

    expect(await listFiles("visual")).toMatchObject([
      { id: message.id, media: [{ kind: "image" }] }
    ]);
    expect(await listFiles("document")).toEqual([]);
  });

  it("keeps a forwarded file readable in its new conversation only, once the original is deleted", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const cat = await createTestUser();
    const { message, filePath } = await sendPhoto(ada, conversationId);
    await sendText(ben, await openConversation(ben, { userId: cat.userId }), "", {
      forwardedMessageId: message.id
    });

    await ada.client.delete(`/messages/${message.id}`).expect(200);

    await cat.client.get(filePath).expect(200);
    await ada.client.get(filePath).expect(404);
  });

  it("deletes the file of a deleted message", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const { message, filePath } = await sendPhoto(ada, conversationId);

    await ada.client.delete(`/messages/${message.id}`).expect(200);
    await ben.client.get(filePath).expect(404);

    clock.advanceMinutes(25 * 60);
    await deleteUnusedMedia(context);
    await (await signInUser(ada.email)).client.get(filePath).expect(404);
  });
});

describe("an account purge", () => {
  async function purgeUser(user) {
    await user.client.post("/me/deletion").send({ confirmation: "DELETE" }).expect(204);
    clock.advanceMinutes(29 * 24 * 60);
    await purgeDueAccounts(context);
  }

  it("erases the user's messages through catch-up, and closes the chat", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    await sendText(ada, conversationId);
    await sendPhoto(ada, conversationId);
    const { sequence } = await getHistory(ben, conversationId);

    await purgeUser(ada);

    const { body } = await (
      await signInUser(ben.email)
    ).client.get(`/conversations/${conversationId}/changes?since=${sequence}`);
    const erased = { isDeleted: true, text: "", senderName: "Deleted user", media: [] };
    expect(body).toMatchObject({ messages: [erased, erased], conversation: { isClosed: true } });
  });

  it("leaves the user's group with an admin", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    await purgeUser(ada);
    const { members } = await getConversation(await signInUser(ben.email), conversationId);
    expect(members.map(member => member.isAdmin)).toEqual([true, false]);
  });
});
