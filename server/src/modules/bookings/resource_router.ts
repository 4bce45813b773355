import { maintenanceInputSchema, resourceInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { loadResource } from "./booking_access";
import { listMaintenanceRequests } from "./booking_query_service";
import {
  availabilityQuerySchema,
  availabilitySchema,
  maintenanceListQuerySchema,
  maintenanceRequestSchema,
  resourceSchema
} from "./booking_schemas";
import { getAvailability, requestMaintenance, saveResource } from "./resource_service";

export const resourceRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/availability",
    operationId: "getAvailability",
    summary: "List a location's rooms or units with their bookings in a period",
    access: "bookings.manage",
    query: availabilityQuerySchema,
    response: availabilitySchema,
    handle: ({ context, member, query }) => getAvailability(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/bookable-resources/{resourceId}",
    operationId: "getBookableResource",
    summary: "Get a room or unit",
    access: "bookings.manage",
    response: resourceSchema,
    handle: ({ context, member, params }) => loadResource(context.pool, member, params.resourceId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/bookable-resources/{resourceId}",
    operationId: "saveBookableResource",
    summary: "Create, change or archive a room or unit",
    access: "bookings.manage",
    body: resourceInputSchema,
    handle: ({ context, member, params, body }) =>
      saveResource(context, member, params.resourceId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/bookable-resources/{resourceId}/maintenance-requests",
    operationId: "requestMaintenance",
    summary: "Report a repair as a task. Also needs `projects.manage`",
    access: "bookings.manage",
    body: maintenanceInputSchema,
    handle: ({ context, member, params, body }) =>
      requestMaintenance(context, member, params.resourceId, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/maintenance-requests",
    operationId: "listMaintenanceRequests",
    summary: "List repairs, newest first",
    access: "bookings.manage",
    query: maintenanceListQuerySchema,
    response: createPageSchema(maintenanceRequestSchema),
    handle: ({ context, query }) => listMaintenanceRequests(context, query)
  })
];
