import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { USER_ID } from "../support/fixtures";
import { renderApp } from "../support/renderApp";

export const CONVERSATION_ID = "00000000-0000-4000-8000-0000000000c1";
export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
export const BEN_ID = "00000000-0000-4000-8000-0000000000b1";

function buildChatMember(partyId, name) {
  return {
    partyId,
    name,
    headline: "",
    avatarUrl: null,
    isAdmin: false,
    deliveredNumber: 0,
    readNumber: 0
  };
}

export function buildConversation(overrides = {}) {
  return {
    id: CONVERSATION_ID,
    kind: "direct",
    title: "Ben Carter",
    pictureMediaId: null,
    pictureUrl: null,
    partyId: USER_ID,
    inboxName: null,
    otherUserId: BEN_ID,
    otherBusinessId: null,
    presence: null,
    isClosed: false,
    isPinned: false,
    isMuted: false,
    isArchived: false,
    lastNumber: 0,
    lastMessageAt: "2026-06-15T12:00:00.000Z",
    lastMessage: null,
    lastMessageStatus: "sent",
    unreadCount: 0,
    hasUnreadMention: false,
    members: [buildChatMember(USER_ID, "Ada Lovelace"), buildChatMember(BEN_ID, "Ben Carter")],
    ...overrides
  };
}

export function addBenMessage(chatServer, text) {
  return chatServer.addMessage({
    id: randomUUID(),
    conversationId: CONVERSATION_ID,
    senderId: BEN_ID,
    senderName: "Ben Carter",
    text
  });
}

export function waitUntilConnected(chatServer) {
  return waitFor(() => expect(chatServer.getSocketCount()).toBe(1));
}

export function listFrames(chatServer, type) {
  return chatServer.frames.filter(frame => frame.type === type).map(frame => frame.payload);
}

/** Opens a conversation whose history and changes are the in-memory server's messages. */
export async function renderConversation({ conversation = {}, handlers = {} } = {}) {
  function getTimeline({ query }) {
    const { messages } = app.chatServer;
    return {
      conversation: buildConversation({ lastNumber: messages.length, ...conversation }),
      messages: messages.filter(message => message.sequence > Number(query.since ?? 0)),
      sequence: Math.max(0, ...messages.map(message => message.sequence)),
      hasMore: false
    };
  }
  const app = await renderApp({
    path: `chats/${CONVERSATION_ID}`,
    handlers: {
      [`GET ${CONVERSATION_PATH}/messages`]: getTimeline,
      [`GET ${CONVERSATION_PATH}/changes`]: getTimeline,
      ...handlers
    }
  });
  await screen.findByText("Say hello");
  await waitUntilConnected(app.chatServer);
  return app;
}
