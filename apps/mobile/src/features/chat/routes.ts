import type { RouteTable } from "../../navigation/types";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const chatRoutes = {
  NewChat: { path: "chats/new", getComponent: () => loadScreens().NewChatScreen },
  NewGroup: { path: "chats/new/group", getComponent: () => loadScreens().NewGroupScreen },
  NewGroupDetails: {
    path: "chats/new/group/:userIds",
    getComponent: () => loadScreens().NewGroupDetailsScreen
  },
  ArchivedChats: { path: "chats/archived", getComponent: () => loadScreens().ArchivedChatsScreen },
  MessageSearch: { path: "chats/search", getComponent: () => loadScreens().MessageSearchScreen },
  Conversation: {
    path: "chats/:conversationId",
    getComponent: () => loadScreens().ConversationScreen
  },
  ConversationInfo: {
    path: "chats/:conversationId/info",
    getComponent: () => loadScreens().ConversationInfoScreen
  },
  EditGroup: {
    path: "chats/:conversationId/edit",
    getComponent: () => loadScreens().EditGroupScreen
  },
  AddGroupMembers: {
    path: "chats/:conversationId/add-members",
    getComponent: () => loadScreens().AddGroupMembersScreen
  },
  SharedFiles: {
    path: "chats/:conversationId/files",
    getComponent: () => loadScreens().SharedFilesScreen
  }
} satisfies RouteTable;
