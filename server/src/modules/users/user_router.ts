import { profileInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { currentUserSchema, userSearchQuerySchema, userSummarySchema } from "./user_schemas";
import { getCurrentUser, getUserSummary, searchUsers, updateProfile } from "./user_service";

export const userRoutes = [
  defineRoute({
    method: "get",
    path: "/me",
    operationId: "getCurrentUser",
    summary: "Get the signed-in user",
    access: "signedIn",
    response: currentUserSchema,
    handle: ({ context, caller }) => getCurrentUser(context, caller.userId)
  }),
  defineRoute({
    method: "put",
    path: "/me/profile",
    operationId: "updateProfile",
    summary: "Set the signed-in user's name, headline and avatar",
    access: "signedIn",
    body: profileInputSchema,
    response: currentUserSchema,
    handle: ({ context, caller, body }) => updateProfile(context, caller.userId, body)
  }),
  defineRoute({
    method: "get",
    path: "/users",
    operationId: "searchUsers",
    summary: "Find users by name or email address",
    access: "signedIn",
    query: userSearchQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, caller, query }) => searchUsers(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/users/{userId}",
    operationId: "getUserSummary",
    summary: "Get a user's name, headline and avatar",
    access: "signedIn",
    response: userSummarySchema,
    handle: ({ context, caller, params }) => getUserSummary(context, caller.userId, params.userId)
  })
];
