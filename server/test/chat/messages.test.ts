import { randomUUID } from "node:crypto";
import { MAX_MESSAGE_LENGTH } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { MAX_CHANGE_COUNT } from "../../src/modules/chat/history_service";
import { appendMessage, changeCardMessage } from "../../src/modules/chat/message_service";
import { lockParticipation } from "../../src/modules/chat/participant_service";
import {
  buildMessageInput,
  createDirectChat,
  createGroupChat,
  getConversation,
  getHistory,
  sendText
} from "../support/chat";
import { connectSocket } from "../support/sockets";
import { clock, context } from "../support/test_server";
import { signInUser } from "../support/users";

const getTexts = timeline => timeline.messages.map(message => message.text);

async function getChanges(user, conversationId, since) {
  return (
    await user.client.get(`/conversations/${conversationId}/changes`).query({ since }).expect(200)
  ).body;
}

describe("message.send", () => {
  it("publishes message.new to the recipient and to the sender's other device", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const listeners = [await connectSocket(ben), await connectSocket(await signInUser(ada.email))];

    const { payload } = await (
      await connectSocket(ada)
    ).request("message.send", buildMessageInput(conversationId));

    for (const listener of listeners)
      expect(await listener.listEvents("message.new")).toEqual([payload]);
  });

  it("stores and publishes a repeated id once", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const benSocket = await connectSocket(ben);
    const input = buildMessageInput(conversationId);
    const adaSockets = [await connectSocket(ada), await connectSocket(ada)];

    const [first, second] = await Promise.all(
      adaSockets.map(socket => socket.request("message.send", input))
    );

    expect(second.payload).toEqual(first.payload);
    expect(await benSocket.listEvents("message.new")).toHaveLength(1);
  });

  it("returns ID_CONFLICT for the id of another sender's message", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const { id } = await sendText(ada, conversationId);
    await expect(sendText(ben, conversationId, "Mine", { id })).rejects.toMatchObject({
      problem: { code: "ID_CONFLICT" }
    });
  });

  it.each([
    ["blank", "  "],
    ["too long", "a".repeat(MAX_MESSAGE_LENGTH + 1)],
    ["NUL", "a\0"]
  ])("refuses %s text with VALIDATION_FAILED", async (_name, text) => {
    const { ada, conversationId } = await createDirectChat();
    const { problem } = await (
      await connectSocket(ada)
    ).request("message.send", buildMessageInput(conversationId, text));
    expect(problem).toMatchObject({ code: "VALIDATION_FAILED", field: "text" });
  });

  it("refuses to quote a message of another conversation", async () => {
    const other = await createDirectChat();
    const secret = await sendText(other.ada, other.conversationId);
    const { ada, conversationId } = await createDirectChat();
    await expect(
      sendText(ada, conversationId, "Hi", { replyToMessageId: secret.id })
    ).rejects.toMatchObject({ problem: { code: "MESSAGE_UNAVAILABLE" } });
  });

  it("notifies a mentioned member", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    await sendText(ada, conversationId, "@Ben look", {
      mentionedUserIds: [ben.userId, randomUUID()]
    });

    const { body } = await ben.client.get("/me/notifications");
    expect(body.items).toMatchObject([{ kind: "mentionedInChat", subjectId: conversationId }]);
    expect((await getConversation(ben, conversationId)).hasUnreadMention).toBe(true);
  });

  it("publishes nothing when the transaction rolls back", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const benSocket = await connectSocket(ben);

    const attempt = runInTransaction(context.pool, async transaction => {
      const sender = await lockParticipation(transaction, conversationId, ada.userId);
      await appendMessage(transaction, context, sender, { id: randomUUID(), text: "Lost" });
      throw new Error("rollback");
    });

    await expect(attempt).rejects.toThrow("rollback");
    expect(await benSocket.listEvents("message.new")).toEqual([]);
  });
});

describe("order", () => {
  it("gives both users one order when the first writer's clock is 5 minutes fast", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    clock.advanceMinutes(5);
    await sendText(ada, conversationId, "question");
    clock.resetTime();
    await sendText(ben, conversationId, "reply");

    for (const user of [ada, ben])
      expect(getTexts(await getHistory(user, conversationId))).toEqual(["question", "reply"]);
  });

  it("returns two messages of one millisecond and a queued one, each once, after a reconnection", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const { sequence } = await getHistory(ada, conversationId);
    const queuedInput = buildMessageInput(conversationId, "a1");
    await sendText(ben, conversationId, "b1");
    await sendText(ben, conversationId, "b2");

    await (await connectSocket(ada)).request("message.send", queuedInput);

    const changes = await getChanges(ada, conversationId, sequence);
    expect(getTexts(changes)).toEqual(["b1", "b2", "a1"]);
    expect(changes.conversation.unreadCount).toBe(2);
  });

  it("numbers concurrent messages without gaps", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const messages = await Promise.all(
      [ada, ben, ada, ben, ada, ben].map(user => sendText(user, conversationId))
    );
    expect(messages.map(message => message.number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it("pages the history backwards by number", async () => {
    const { ada, conversationId } = await createDirectChat();
    for (const text of ["1", "2", "3", "4"]) await sendText(ada, conversationId, text);
    expect(getTexts(await getHistory(ada, conversationId, { before: 4, limit: 2 }))).toEqual([
      "2",
      "3"
    ]);
  });
});

describe("changes", () => {
  it("returns the edits, deletions, reactions and marks since a sequence number", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const ids = [];
    for (const text of ["unchanged", "edited", "deleted", "liked"])
      ids.push((await sendText(ada, conversationId, text)).id);
    const { sequence } = await getHistory(ben, conversationId);

    await ada.client.put(`/messages/${ids[1]}`).send({ text: "new" }).expect(200);
    await ada.client.delete(`/messages/${ids[2]}`).expect(200);
    await ben.client.put(`/messages/${ids[3]}/reaction`).send({ emoji: "👍" }).expect(200);
    await (
      await connectSocket(ben)
    ).request("message.status", { conversationId, status: "read", number: 4 });

    const changes = await getChanges(ada, conversationId, sequence);
    expect(changes.messages).toMatchObject([
      { text: "new", isEdited: true },
      { text: "", isDeleted: true },
      { reactions: [{ emoji: "👍", name: "Ben" }] }
    ]);
    expect(changes.conversation.members).toContainEqual(
      expect.objectContaining({ name: "Ben", readNumber: 4 })
    );
  });

  it("continues where a full page of changes ended", async () => {
    const { ada, conversationId } = await createDirectChat();
    for (let index = 0; index <= MAX_CHANGE_COUNT; index++)
      await sendText(ada, conversationId, `m${index}`);

    const firstPage = await getChanges(ada, conversationId, 0);

    expect(firstPage.hasMore).toBe(true);
    expect(getTexts(await getChanges(ada, conversationId, firstPage.sequence))).toEqual([
      `m${MAX_CHANGE_COUNT}`
    ]);
  });

  it("refuses to edit or delete another user's message", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const { id } = await sendText(ada, conversationId);
    await ben.client.put(`/messages/${id}`).send({ text: "Forged" }).expect(403);
    await ben.client.delete(`/messages/${id}`).expect(403);
  });

  it("removes a deleted message's text from the replies that quote it", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const { id } = await sendText(ada, conversationId, "Secret");
    await sendText(ben, conversationId, "Oh", { replyToMessageId: id });

    await ada.client.delete(`/messages/${id}`).expect(200);

    expect((await getHistory(ben, conversationId)).messages[1].replyTo).toMatchObject({
      text: "",
      isDeleted: true
    });
  });

  it("publishes a card's new parameters", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const benSocket = await connectSocket(ben);
    const card = { kind: "call", id: randomUUID(), parameters: { state: "ringing" } };

    await runInTransaction(context.pool, async transaction => {
      const sender = await lockParticipation(transaction, conversationId, ada.userId);
      await appendMessage(transaction, context, sender, { id: card.id, card });
      await changeCardMessage(transaction, context, card.id, { parameters: { state: "missed" } });
    });

    expect((await benSocket.waitForEvent("message.changed")).card.parameters).toEqual({
      state: "missed"
    });
  });
});

it("searches the caller's own conversations only, taking wildcards literally", async () => {
  const other = await createDirectChat();
  await sendText(other.ada, other.conversationId, "50% off milk");
  const { ada, ben, conversationId } = await createDirectChat();
  await sendText(ada, conversationId, "50% OFF bread");
  await sendText(ada, conversationId, "500 off cheese");

  const { body } = await ben.client.get("/messages").query({ search: "50% off" }).expect(200);

  expect(body.items).toMatchObject([{ text: "50% OFF bread", conversationTitle: "Ada" }]);
});
