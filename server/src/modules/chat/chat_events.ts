import { z } from "zod";
import { defineServerEvent } from "../../websocket/events";
import { marksSchema, presenceSchema } from "./conversation_schemas";
import { messageSchema } from "./message_schemas";

const conversationReferenceSchema = z.object({ conversationId: z.uuid() });

export const messageNewEvent = defineServerEvent({
  type: "message.new",
  summary: "A message was sent",
  payload: messageSchema
});

export const messageChangedEvent = defineServerEvent({
  type: "message.changed",
  summary: "A message was edited, deleted or reacted to, or its card changed",
  payload: messageSchema
});

export const messageStatusEvent = defineServerEvent({
  type: "message.status",
  summary: "A member received or read messages",
  payload: conversationReferenceSchema.extend({ partyId: z.uuid(), ...marksSchema.shape })
});

export const conversationChangedEvent = defineServerEvent({
  type: "conversation.changed",
  summary: "The details, members or settings changed, or the recipient lost access",
  payload: conversationReferenceSchema
});

export const typingEvent = defineServerEvent({
  type: "conversation.typing",
  summary: "A participant is typing",
  payload: conversationReferenceSchema.extend({ userId: z.uuid(), name: z.string() })
});

export const presenceChangedEvent = defineServerEvent({
  type: "presence.changed",
  summary: "The other user of a conversation came online or went offline",
  payload: conversationReferenceSchema.extend({ presence: presenceSchema })
});
