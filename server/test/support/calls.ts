import { randomUUID } from "node:crypto";
import { createDirectChat, sendText } from "./chat";
import { connectSocket } from "./sockets";

/** Ben has written to Ada, so her calls ring for him. */
export async function createCallablePair() {
  const chat = await createDirectChat();
  await sendText(chat.ben, chat.conversationId);
  return {
    ...chat,
    adaSocket: await connectSocket(chat.ada),
    benSocket: await connectSocket(chat.ben)
  };
}

export function requestCall(socket, conversationId, overrides = {}) {
  return socket.request("call.ring", {
    id: randomUUID(),
    conversationId,
    type: "video",
    ...overrides
  });
}

export async function createRingingCall() {
  const pair = await createCallablePair();
  return { ...pair, callId: (await requestCall(pair.adaSocket, pair.conversationId)).payload.id };
}

export async function createActiveCall() {
  const call = await createRingingCall();
  await call.benSocket.request("call.answer", { callId: call.callId });
  return call;
}

export async function listCalls(user, query = {}) {
  return (await user.client.get("/calls").query(query).expect(200)).body.items;
}
