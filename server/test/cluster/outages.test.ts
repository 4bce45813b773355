import { SOCKET_CLOSE_CODES } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { buildMessageInput, createDirectChat } from "../support/chat";
import { startCluster } from "./cluster";

const { first, second, runWithoutRedis } = await startCluster();

async function sendFromFirstInstance(user, conversationId, text) {
  const socket = await first.connectSocket(user);
  const acknowledgement = await socket.request(
    "message.send",
    buildMessageInput(conversationId, text)
  );
  expect(acknowledgement.problem).toBeUndefined();
}

describe("while Redis is down", () => {
  it("delivers to sockets on the sender's instance", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const message = await runWithoutRedis(async () => {
      const benSocket = await first.connectSocket(ben);
      await sendFromFirstInstance(ada, conversationId, "Local");
      return benSocket.waitForEvent("message.new");
    });
    expect(message).toMatchObject({ text: "Local" });
  });

  it("makes a device on the other instance catch up on each message, once and in order", async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const texts = ["one", "two", "three"];
    const benSocket = await runWithoutRedis(async () => {
      const socket = await second.connectSocket(ben);
      for (const text of texts) await sendFromFirstInstance(ada, conversationId, text);
      // This request's rate limit command fails only after the publications queued before it.
      await first.createClient(ada).get("/me").expect(200);
      return socket;
    });

    expect(await benSocket.closed).toBe(SOCKET_CLOSE_CODES.eventsMissed);
    const { body } = await second
      .createClient(ben)
      .get(`/conversations/${conversationId}/changes?since=0`);
    expect(body.messages.map(message => message.text)).toEqual(texts);
  });
});

it("delivers across instances again after Redis returns", async () => {
  const { ada, ben, conversationId } = await createDirectChat();
  await runWithoutRedis(() => first.createClient(ada).get("/me").expect(200));

  // A socket may be closed once more to catch up, and the app then reconnects in the same way.
  async function exchangeMessage() {
    const benSocket = await second.connectSocket(ben);
    await sendFromFirstInstance(ada, conversationId, "Back");
    return benSocket.waitForEvent("message.new");
  }
  await expect.poll(exchangeMessage, { timeout: 30_000 }).toMatchObject({ text: "Back" });
});
