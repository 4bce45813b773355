import { messageTextInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { changesSchema, timelineSchema } from "./conversation_schemas";
import { getChanges, getHistory, listSharedFiles, searchMessages } from "./history_service";
import { deleteMessage, editMessage, setReaction } from "./message_change_service";
import {
  changesQuerySchema,
  historyQuerySchema,
  messageSchema,
  messageSearchQuerySchema,
  messageSearchResultSchema,
  reactionInputSchema,
  sharedFilesQuerySchema
} from "./message_schemas";

export const messageRoutes = [
  defineRoute({
    method: "get",
    path: "/conversations/{conversationId}/messages",
    operationId: "getConversationHistory",
    summary: "Get a page of consecutive messages, oldest first",
    access: "signedIn",
    query: historyQuerySchema,
    response: timelineSchema,
    handle: ({ context, caller, params, query }) =>
      getHistory(context, caller.userId, params.conversationId, query)
  }),
  defineRoute({
    method: "get",
    path: "/conversations/{conversationId}/changes",
    operationId: "getConversationChanges",
    summary: "Get the messages, edits, deletions and marks since a sequence number",
    access: "signedIn",
    query: changesQuerySchema,
    response: changesSchema,
    handle: ({ context, caller, params, query }) =>
      getChanges(context, caller.userId, params.conversationId, query.since)
  }),
  defineRoute({
    method: "get",
    path: "/conversations/{conversationId}/files",
    operationId: "listSharedFiles",
    summary: "List the messages that carry files, newest first",
    access: "signedIn",
    query: sharedFilesQuerySchema,
    response: createPageSchema(messageSchema),
    handle: ({ context, caller, params, query }) =>
      listSharedFiles(context, caller.userId, params.conversationId, query)
  }),
  defineRoute({
    method: "get",
    path: "/messages",
    operationId: "searchMessages",
    summary: "Search the caller's messages, newest first",
    access: "signedIn",
    query: messageSearchQuerySchema,
    response: createPageSchema(messageSearchResultSchema),
    handle: ({ context, caller, query }) => searchMessages(context, caller.userId, query)
  }),
  defineRoute({
    method: "put",
    path: "/messages/{messageId}",
    operationId: "editMessage",
    summary: "Edit a message's text",
    access: "signedIn",
    body: messageTextInputSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) =>
      editMessage(context, caller.userId, params.messageId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/messages/{messageId}",
    operationId: "deleteMessage",
    summary: "Delete a message for everyone",
    access: "signedIn",
    response: messageSchema,
    handle: ({ context, caller, params }) => deleteMessage(context, caller.userId, params.messageId)
  }),
  defineRoute({
    method: "put",
    path: "/messages/{messageId}/reaction",
    operationId: "setMessageReaction",
    summary: "Set or remove the caller's reaction",
    access: "signedIn",
    body: reactionInputSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) =>
      setReaction(context, caller.userId, params.messageId, body.emoji)
  })
];
