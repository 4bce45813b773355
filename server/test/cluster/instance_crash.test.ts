import { SOCKET_CLOSE_CODES } from "@tradehall/shared";
import { expect, it } from "vitest";
import { createDirectChat, sendText } from "../support/chat";
import { startCluster } from "./cluster";

const { first, second } = await startCluster();

it("makes devices catch up after another instance is killed", async () => {
  const { ada, ben, conversationId } = await createDirectChat();
  await sendText(ben, conversationId);
  const adaSocket = await first.connectSocket(ada);
  await second.connectSocket(ben);
  await adaSocket.waitForEvent("presence.changed");

  await second.stop("SIGKILL");

  expect(await adaSocket.closed).toBe(SOCKET_CLOSE_CODES.eventsMissed);
});
