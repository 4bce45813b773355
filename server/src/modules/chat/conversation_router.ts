import {
  groupDetailsInputSchema,
  groupInputSchema,
  groupMembersInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  conversationListQuerySchema,
  conversationSchema,
  conversationSummarySchema,
  conversationTargetSchema,
  inboxSchema,
  settingsInputSchema
} from "./conversation_schemas";
import {
  changeSettings,
  getConversation,
  getInbox,
  listConversations,
  openConversation
} from "./conversation_service";
import {
  addGroupMembers,
  changeGroupDetails,
  createGroup,
  removeGroupMember,
  setGroupAdmin
} from "./group_service";

export const conversationRoutes = [
  defineRoute({
    method: "get",
    path: "/conversations",
    operationId: "listConversations",
    summary: "List or search the caller's conversations, pinned and recent first",
    access: "signedIn",
    query: conversationListQuerySchema,
    response: createPageSchema(conversationSummarySchema),
    handle: ({ context, caller, query }) => listConversations(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/me/inbox",
    operationId: "getInbox",
    summary: "Count unread and archived conversations, and list undelivered messages",
    access: "signedIn",
    response: inboxSchema,
    handle: ({ context, caller }) => getInbox(context, caller.userId)
  }),
  defineRoute({
    method: "post",
    path: "/conversations",
    operationId: "openConversation",
    summary: "Find or create the conversation with a user or a business",
    access: "signedIn",
    body: conversationTargetSchema,
    response: conversationSchema,
    handle: ({ context, caller, body }) => openConversation(context, caller.userId, body)
  }),
  defineRoute({
    method: "post",
    path: "/conversations/groups",
    operationId: "createGroup",
    summary: "Create a group",
    access: "signedIn",
    body: groupInputSchema,
    response: conversationSchema,
    handle: ({ context, caller, body }) => createGroup(context, caller.userId, body)
  }),
  defineRoute({
    method: "get",
    path: "/conversations/{conversationId}",
    operationId: "getConversation",
    summary: "Get a conversation with its members",
    access: "signedIn",
    response: conversationSchema,
    handle: ({ context, caller, params }) =>
      getConversation(context.pool, context, caller.userId, params.conversationId)
  }),
  defineRoute({
    method: "put",
    path: "/conversations/{conversationId}",
    operationId: "changeGroupDetails",
    summary: "Change a group's title and picture",
    access: "signedIn",
    body: groupDetailsInputSchema,
    handle: ({ context, caller, params, body }) =>
      changeGroupDetails(context, caller.userId, params.conversationId, body)
  }),
  defineRoute({
    method: "patch",
    path: "/conversations/{conversationId}/settings",
    operationId: "changeConversationSettings",
    summary: "Pin, mute or archive a conversation",
    access: "signedIn",
    body: settingsInputSchema,
    handle: ({ context, caller, params, body }) =>
      changeSettings(context, caller.userId, params.conversationId, body)
  }),
  defineRoute({
    method: "post",
    path: "/conversations/{conversationId}/members",
    operationId: "addGroupMembers",
    summary: "Add members to a group",
    access: "signedIn",
    body: groupMembersInputSchema,
    handle: ({ context, caller, params, body }) =>
      addGroupMembers(context, caller.userId, params.conversationId, body.userIds)
  }),
  defineRoute({
    method: "put",
    path: "/conversations/{conversationId}/members/{userId}",
    operationId: "setGroupAdmin",
    summary: "Grant or revoke a member's admin rights",
    access: "signedIn",
    body: z.object({ isAdmin: z.boolean() }),
    handle: ({ context, caller, params, body }) =>
      setGroupAdmin(context, caller.userId, params.conversationId, {
        memberId: params.userId,
        ...body
      })
  }),
  defineRoute({
    method: "delete",
    path: "/conversations/{conversationId}/members/{userId}",
    operationId: "removeGroupMember",
    summary: "Remove a member, or leave the group",
    access: "signedIn",
    handle: ({ context, caller, params }) =>
      removeGroupMember(context, caller.userId, params.conversationId, params.userId)
  })
];
