import type { RouteTable } from "../../navigation/types";
import { AddGroupMembersScreen } from "./screens/AddGroupMembersScreen";
import { ArchivedChatsScreen } from "./screens/ArchivedChatsScreen";
import { ConversationInfoScreen } from "./screens/ConversationInfoScreen";
import { ConversationScreen } from "./screens/ConversationScreen";
import { EditGroupScreen } from "./screens/EditGroupScreen";
import { MessageSearchScreen } from "./screens/MessageSearchScreen";
import { NewChatScreen } from "./screens/NewChatScreen";
import { NewGroupDetailsScreen } from "./screens/NewGroupDetailsScreen";
import { NewGroupScreen } from "./screens/NewGroupScreen";
import { SharedFilesScreen } from "./screens/SharedFilesScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    NewChat: undefined;
    NewGroup: undefined;
    /** `userIds` is comma-separated, so that it fits in a deep link. */
    NewGroupDetails: { userIds: string };
    ArchivedChats: undefined;
    MessageSearch: { conversationId?: string; search?: string } | undefined;
    Conversation: { conversationId: string; messageNumber?: number };
    ConversationInfo: { conversationId: string };
    EditGroup: { conversationId: string };
    AddGroupMembers: { conversationId: string };
    SharedFiles: { conversationId: string };
  }
}

export const chatRoutes = {
  NewChat: { path: "chats/new", component: NewChatScreen },
  NewGroup: { path: "chats/new/group", component: NewGroupScreen },
  NewGroupDetails: { path: "chats/new/group/:userIds", component: NewGroupDetailsScreen },
  ArchivedChats: { path: "chats/archived", component: ArchivedChatsScreen },
  MessageSearch: { path: "chats/search", component: MessageSearchScreen },
  Conversation: { path: "chats/:conversationId", component: ConversationScreen },
  ConversationInfo: { path: "chats/:conversationId/info", component: ConversationInfoScreen },
  EditGroup: { path: "chats/:conversationId/edit", component: EditGroupScreen },
  AddGroupMembers: { path: "chats/:conversationId/add-members", component: AddGroupMembersScreen },
  SharedFiles: { path: "chats/:conversationId/files", component: SharedFilesScreen }
} satisfies RouteTable;
