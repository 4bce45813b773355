import { leaveInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { createPageSchema } from "../../http/pagination";
import { leaveDetailSchema, leaveListQuerySchema, leaveSchema } from "./hr_schemas";
import { cancelLeave, decideLeave, getLeave, listLeave, requestLeave } from "./leave_service";

export const leaveRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/leave",
    operationId: "listLeave",
    summary: "List leave requests, newest first",
    access: "member",
    query: leaveListQuerySchema,
    response: createPageSchema(leaveSchema),
    handle: ({ context, member, query }) => listLeave(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/leave",
    operationId: "requestLeave",
    summary: "Request leave",
    access: "member",
    body: leaveInputSchema,
    response: leaveDetailSchema,
    handle: ({ context, member, body }) => requestLeave(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/leave/{leaveId}",
    operationId: "getLeave",
    summary: "Get a leave request with the rota shifts that it overlaps",
    access: "member",
    response: leaveDetailSchema,
    handle: ({ context, member, params }) => getLeave(context, member, params.leaveId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/leave/{leaveId}/decision",
    operationId: "decideLeave",
    summary: "Approve or reject a leave request",
    access: "hr.manage",
    body: z.object({ status: z.enum(["approved", "rejected"]), acceptsShiftOverlap: z.boolean() }),
    handle: ({ context, member, params, body }) =>
      decideLeave(context, member, params.leaveId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/leave/{leaveId}/cancellation",
    operationId: "cancelLeave",
    summary: "Cancel requested or approved leave",
    access: "member",
    handle: ({ context, member, params }) => cancelLeave(context, member, params.leaveId)
  })
];
