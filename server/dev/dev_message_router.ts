import { randomUUID } from "node:crypto";
import { json, Router } from "express";
import type { ServerContext } from "../src/context";
import { sendMessage } from "../src/modules/chat/sending_service";

/** Lets a test fill a conversation without opening a socket. */
export function createDevMessageRouter(context: ServerContext): Router {
  return Router().post("/messages", json(), async (request, response) => {
    const { userId, conversationId, texts } = request.body;
    for (const text of texts)
      await sendMessage(context, userId, { id: randomUUID(), conversationId, text });
    response.status(204).end();
  });
}
