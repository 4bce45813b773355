import { billOfMaterialsInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { billListQuerySchema, billSchema, billSummarySchema } from "./bill_schemas";
import { getBill, listBills, removeBill, saveBill } from "./bill_service";

export const billRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/bills-of-materials",
    operationId: "listBillsOfMaterials",
    summary: "List or search bills of materials, with their rolled-up costs",
    access: "billsOfMaterials.manage",
    query: billListQuerySchema,
    response: createPageSchema(billSummarySchema),
    handle: ({ context, member, query }) => listBills(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/bills-of-materials/{productId}",
    operationId: "getBillOfMaterials",
    summary: "Get a product's bill of materials",
    access: "billsOfMaterials.manage",
    response: billSchema,
    handle: ({ context, member, params }) => getBill(context, member, params.productId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/bills-of-materials/{productId}",
    operationId: "saveBillOfMaterials",
    summary: "Create or replace a product's bill of materials",
    access: "billsOfMaterials.manage",
    body: billOfMaterialsInputSchema,
    response: billSchema,
    handle: ({ context, member, params, body }) => saveBill(context, member, params.productId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/bills-of-materials/{productId}",
    operationId: "removeBillOfMaterials",
    summary: "Remove a product's bill of materials",
    access: "billsOfMaterials.manage",
    handle: ({ context, member, params }) => removeBill(context, member, params.productId)
  })
];
