import { profileInputSchema } from "@tradehall/shared";
import { defineRoute } from "../../http/route";
import { currentUserSchema } from "./user_schemas";
import { getCurrentUser, updateProfile } from "./user_service";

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
  })
];
