import { idSchema, messageInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineClientEvent } from "../../websocket/events";
import { markMessages } from "./conversation_service";
import { messageSchema, statusInputSchema } from "./message_schemas";
import { publishTyping } from "./presence_service";
import { sendMessage } from "./sending_service";

export const chatClientEvents = [
  defineClientEvent({
    type: "message.send",
    summary: "Send a message. Repeating its id returns the first result.",
    payload: messageInputSchema,
    response: messageSchema,
    handle: ({ context, caller, payload }) => sendMessage(context, caller.userId, payload)
  }),
  defineClientEvent({
    type: "message.status",
    summary: "Mark messages as delivered or read",
    payload: statusInputSchema,
    handle: ({ context, caller, payload }) => markMessages(context, caller.userId, payload)
  }),
  defineClientEvent({
    type: "conversation.typing",
    summary: "Report that the caller is typing",
    payload: z.object({ conversationId: idSchema }),
    handle: ({ context, caller, payload }) =>
      publishTyping(context, caller.userId, payload.conversationId)
  })
];
