import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { socketUrl } from "./test_server";

/** Opens a socket as `user`, until the end of the test. */
export async function connectSocket(user, { url = socketUrl, ...options } = {}) {
  const socket = new WebSocket(url, {
    headers: { Authorization: `Bearer ${user.tokens.accessToken}` },
    ...options
  });
  const frames = [];
  socket.on("message", data => frames.push(JSON.parse(data.toString())));
  const closed = new Promise(resolve => socket.once("close", resolve));
  await once(socket, "open");
  onTestFinished(() => socket.terminate());

  let lastRequestId = 0;
  const waitForFrame = isMatch =>
    vi.waitUntil(() => frames.find(isMatch), { timeout: 5000, interval: 5 });

  /** Resolves with the acknowledgement, which has a `payload` or a `problem`. */
  function sendRequest(type, payload) {
    const requestId = ++lastRequestId;
    socket.send(JSON.stringify({ type, requestId, payload }));
    return waitForFrame(frame => frame.type === "ack" && frame.requestId === requestId);
  }

  return {
    socket,
    /** Resolves with the close code. */
    closed,
    request: sendRequest,
    /** Resolves with the payload of the first matching event, even one that has already arrived. */
    async waitForEvent(type, isMatch = _payload => true) {
      return (await waitForFrame(frame => frame.type === type && isMatch(frame.payload))).payload;
    },
    /** Returns the payloads of all the events of `type` that the server has published so far. */
    async listEvents(type) {
      await sendRequest("ping", null);
      return frames.filter(frame => frame.type === type).map(frame => frame.payload);
    }
  };
}
