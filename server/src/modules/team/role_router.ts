import { roleInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { changeRole, createRole, deleteRole, listRoles } from "./role_service";
import { roleSchema } from "./team_schemas";

export const roleRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/roles",
    operationId: "listRoles",
    summary: "List built-in and custom roles",
    access: "team.view",
    response: z.array(roleSchema),
    handle: ({ context, member }) => listRoles(context, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/roles",
    operationId: "createRole",
    summary: "Create a custom role",
    access: "team.manage",
    body: roleInputSchema,
    response: roleSchema,
    handle: ({ context, member, body }) => createRole(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/roles/{roleId}",
    operationId: "changeRole",
    summary: "Set a custom role's name and permissions",
    access: "team.manage",
    body: roleInputSchema,
    response: roleSchema,
    handle: ({ context, member, params, body }) => changeRole(context, member, params.roleId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/roles/{roleId}",
    operationId: "deleteRole",
    summary: "Delete a custom role that nobody holds",
    access: "team.manage",
    handle: ({ context, member, params }) => deleteRole(context, member, params.roleId)
  })
];
