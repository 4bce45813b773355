import { diningTableInputSchema, optionGroupInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { diningTableSchema, locationQuerySchema, optionGroupSchema } from "./open_order_schemas";
import {
  archiveTable,
  listOptionGroups,
  listTables,
  removeOptionGroup,
  saveOptionGroup,
  saveTable
} from "./setup_service";

export const setupRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/dining-tables",
    operationId: "listDiningTables",
    summary: "List a location's tables",
    access: "openOrders.manage",
    query: locationQuerySchema,
    response: z.array(diningTableSchema),
    handle: ({ context, query }) => listTables(context, query.locationId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/dining-tables/{tableId}",
    operationId: "saveDiningTable",
    summary: "Create or replace a table",
    access: "openOrders.manage",
    body: diningTableInputSchema,
    handle: ({ context, member, params, body }) => saveTable(context, member, params.tableId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/dining-tables/{tableId}",
    operationId: "archiveDiningTable",
    summary: "Remove a table that has no open order",
    access: "openOrders.manage",
    handle: ({ context, member, params }) => archiveTable(context, member, params.tableId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/option-groups",
    operationId: "listOptionGroups",
    summary: "List the option groups, with the products that offer them",
    access: "products.view",
    response: z.array(optionGroupSchema),
    handle: ({ context, member }) => listOptionGroups(context, member)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/option-groups/{groupId}",
    operationId: "saveOptionGroup",
    summary: "Create or replace an option group",
    access: "openOrders.manage",
    body: optionGroupInputSchema,
    handle: ({ context, member, params, body }) =>
      saveOptionGroup(context, member, params.groupId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/option-groups/{groupId}",
    operationId: "removeOptionGroup",
    summary: "Delete an option group",
    access: "openOrders.manage",
    handle: ({ context, member, params }) => removeOptionGroup(context, member, params.groupId)
  })
];
