import { z } from "zod";
import { defineRoute } from "../../http/route";
import { listMembershipsOfUser, toMemberResponse } from "./access_service";
import { memberSchema } from "./business_schemas";

export const businessRoutes = [
  defineRoute({
    method: "get",
    path: "/me/memberships",
    operationId: "listMemberships",
    summary: "List the businesses in which the signed-in user is an active member",
    access: "signedIn",
    response: z.array(memberSchema),
    async handle({ context, caller }) {
      const members = await listMembershipsOfUser(context.pool, caller.userId);
      return members.map(member => toMemberResponse(context, member));
    }
  })
];
