import { SOCKET_CLOSE_CODES } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { requestCall } from "../support/calls";
import { buildMessageInput, createDirectChat, sendText } from "../support/chat";
import { startCluster } from "./cluster";

const { first, second } = await startCluster();

/** Ada is connected to the first instance, and Ben, who has written to her, to the second. */
async function connectAcrossInstances() {
  const chat = await createDirectChat();
  await sendText(chat.ben, chat.conversationId);
  return {
    ...chat,
    adaSocket: await first.connectSocket(chat.ada),
    benSocket: await second.connectSocket(chat.ben)
  };
}

describe("chat", () => {
  it("delivers a message to a socket on the other instance", async () => {
    const { adaSocket, benSocket, conversationId } = await connectAcrossInstances();
    await adaSocket.request("message.send", buildMessageInput(conversationId, "Across"));
    expect(await benSocket.waitForEvent("message.new")).toMatchObject({ text: "Across" });
  });

  it("delivers a message once to a socket on the sender's instance", async () => {
    const { ben, adaSocket, benSocket, conversationId } = await connectAcrossInstances();
    const localSocket = await first.connectSocket(ben);
    await adaSocket.request("message.send", buildMessageInput(conversationId));
    await benSocket.waitForEvent("message.new");
    expect(await localSocket.listEvents("message.new")).toHaveLength(1);
  });
});

describe("presence", () => {
  async function getIsBenOnline({ ada, conversationId }) {
    const { body } = await first.createClient(ada).get(`/conversations/${conversationId}`);
    return body.presence.isOnline;
  }

  it("shows a user on the other instance as online", async () => {
    const chat = await connectAcrossInstances();
    await expect.poll(() => getIsBenOnline(chat)).toBe(true);
  });

  it("announces that a user on the other instance went offline", async () => {
    const { adaSocket, benSocket, conversationId } = await connectAcrossInstances();
    benSocket.socket.close();
    expect(
      await adaSocket.waitForEvent("presence.changed", event => !event.presence.isOnline)
    ).toMatchObject({ conversationId });
  });
});

describe("calls", () => {
  it("rings on the other instance", async () => {
    const { adaSocket, benSocket, conversationId } = await connectAcrossInstances();
    const { payload: call } = await requestCall(adaSocket, conversationId);
    expect(await benSocket.waitForEvent("call.ring")).toMatchObject({ id: call.id });
  });

  it("relays signalling to the other instance", async () => {
    const { ben, adaSocket, benSocket, conversationId } = await connectAcrossInstances();
    const callId = (await requestCall(adaSocket, conversationId)).payload.id;
    await benSocket.request("call.answer", { callId });
    const signal = { kind: "offer", attempt: 1, sdp: "v=0" };
    await adaSocket.request("call.signal", { callId, toUserId: ben.userId, signal });
    expect(await benSocket.waitForEvent("call.signal")).toMatchObject({ callId, signal });
  });
});

describe("revocation", () => {
  it("closes the device's socket on the other instance", async () => {
    const { ben, benSocket } = await connectAcrossInstances();
    await first.createClient(ben).delete(`/me/devices/${ben.deviceId}`).expect(204);
    expect(await benSocket.closed).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  });

  it("refuses the device's next request on the other instance", async () => {
    const { ben } = await createDirectChat();
    await first.createClient(ben).delete(`/me/devices/${ben.deviceId}`).expect(204);
    expect((await second.createClient(ben).get("/me")).status).toBe(401);
  });
});
