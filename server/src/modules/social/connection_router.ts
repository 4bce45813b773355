import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { userSummarySchema } from "../users/user_schemas";
import { blockUser, listBlockedUsers, unblockUser } from "./block_service";
import { answerConnectionRequest, removeConnection, requestConnection } from "./connection_service";
import { listPeople } from "./people_service";
import { connectionQuerySchema, connectionStatusSchema, personSchema } from "./social_schemas";

const connectionResultSchema = z.object({ connectionStatus: connectionStatusSchema });

export const connectionRoutes = [
  defineRoute({
    method: "get",
    path: "/me/connections",
    operationId: "listConnections",
    summary: "List connections, or received or sent requests",
    access: "signedIn",
    query: connectionQuerySchema,
    response: createPageSchema(personSchema),
    handle: ({ context, caller, query }) => listPeople(context, caller.userId, query.status, query)
  }),
  defineRoute({
    method: "put",
    path: "/me/connections/{userId}",
    operationId: "requestConnection",
    summary: "Ask a user to connect. If they have asked already, the two are connected.",
    access: "signedIn",
    response: connectionResultSchema,
    handle: ({ context, caller, params }) =>
      requestConnection(context, caller.userId, params.userId)
  }),
  defineRoute({
    method: "post",
    path: "/me/connections/{userId}/answer",
    operationId: "answerConnectionRequest",
    summary: "Accept or decline a user's request",
    access: "signedIn",
    body: z.object({ isAccepted: z.boolean() }),
    response: connectionResultSchema,
    handle: ({ context, caller, params, body }) =>
      answerConnectionRequest(context, caller.userId, params.userId, body.isAccepted)
  }),
  defineRoute({
    method: "delete",
    path: "/me/connections/{userId}",
    operationId: "removeConnection",
    summary: "Withdraw a request or remove a connection",
    access: "signedIn",
    response: connectionResultSchema,
    handle: ({ context, caller, params }) => removeConnection(context, caller.userId, params.userId)
  }),
  defineRoute({
    method: "get",
    path: "/me/blocks",
    operationId: "listBlockedUsers",
    summary: "List the users whom the signed-in user has blocked",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, caller, query }) => listBlockedUsers(context, caller.userId, query)
  }),
  defineRoute({
    method: "put",
    path: "/me/blocks/{userId}",
    operationId: "blockUser",
    summary: "Block a user, which also ends a connection or request",
    access: "signedIn",
    handle: ({ context, caller, params }) => blockUser(context, caller.userId, params.userId)
  }),
  defineRoute({
    method: "delete",
    path: "/me/blocks/{userId}",
    operationId: "unblockUser",
    summary: "Unblock a user",
    access: "signedIn",
    handle: ({ context, caller, params }) => unblockUser(context, caller.userId, params.userId)
  })
];
