import type { RouteTable } from "../../navigation/types";
import { ChatListScreen } from "./screens/ChatListScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Conversation: { conversationId: string };
  }
}

export const chatRoutes = {
  Conversation: { path: "chats/:conversationId", component: ChatListScreen }
} satisfies RouteTable;
