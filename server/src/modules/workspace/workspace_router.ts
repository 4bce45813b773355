import { idSchema, newBusinessInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { toMemberResponse } from "../businesses/access_service";
import { memberSchema } from "../businesses/business_schemas";
import { getSetupProgress, setUpBusiness } from "./business_setup_service";
import { setupProgressSchema, workspaceSummarySchema } from "./workspace_schemas";
import { getWorkspaceSummary } from "./workspace_service";

export const workspaceRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses",
    operationId: "createBusiness",
    summary: "Create a business with its first location",
    access: "signedIn",
    body: newBusinessInputSchema,
    response: memberSchema,
    handle: async ({ context, caller, body }) =>
      toMemberResponse(context, await setUpBusiness(context, caller.userId, body))
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/workspace",
    operationId: "getWorkspaceSummary",
    summary: "Get a location's recent sales and what needs attention",
    access: "member",
    query: z.object({ locationId: idSchema }),
    response: workspaceSummarySchema,
    handle: ({ context, member, query }) => getWorkspaceSummary(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/setup-progress",
    operationId: "getSetupProgress",
    summary: "Get which first steps the business has completed",
    access: "business.manage",
    response: setupProgressSchema,
    handle: ({ context, member }) => getSetupProgress(context, member)
  })
];
