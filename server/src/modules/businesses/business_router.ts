import { z } from "zod";
import { defineRoute } from "../../http/route";
import { listMembershipsOfUser } from "./access_service";
import { memberSchema } from "./business_schemas";

export const businessRoutes = [
  defineRoute({
    method: "get",
    path: "/me/memberships",
    operationId: "listMemberships",
    summary: "List the businesses in which the signed-in user is an active member",
    access: "signedIn",
    response: z.array(memberSchema),
    handle: ({ context, caller }) => listMembershipsOfUser(context.pool, caller.userId)
  })
];
