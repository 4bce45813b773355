import type { ServerModule } from "../server_module";
import {
  conversationChangedEvent,
  messageChangedEvent,
  messageNewEvent,
  messageStatusEvent,
  presenceChangedEvent,
  typingEvent
} from "./chat_events";
import { chatClientEvents } from "./chat_socket_router";
import { conversationRoutes } from "./conversation_router";
import { messageRoutes } from "./message_router";
import { publishPresence } from "./presence_service";

export const chatModule: ServerModule = {
  routes: [...conversationRoutes, ...messageRoutes],
  clientEvents: chatClientEvents,
  serverEvents: [
    messageNewEvent,
    messageChangedEvent,
    messageStatusEvent,
    conversationChangedEvent,
    typingEvent,
    presenceChangedEvent
  ],
  onPresenceChange: publishPresence
};
