import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { activityEntrySchema, activityQuerySchema } from "./activity_schemas";
import { listActivity } from "./activity_service";

export const activityRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/activity",
    operationId: "listActivity",
    summary: "List changes at the member's locations, newest first",
    access: "business.viewActivity",
    query: activityQuerySchema,
    response: createPageSchema(activityEntrySchema),
    handle: ({ context, member, query }) => listActivity(context, member, query)
  })
];
