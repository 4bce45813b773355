import { idSchema, workOrderCompletionSchema, workOrderInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { getProductionSummary, getWorkOrder, listWorkOrders } from "./work_order_query_service";
import {
  productionSummarySchema,
  workOrderListQuerySchema,
  workOrderSchema,
  workOrderSummarySchema
} from "./work_order_schemas";
import { cancelWorkOrder, completeWorkOrder, createWorkOrder } from "./work_order_service";

export const workOrderRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/production-summary",
    operationId: "getProductionSummary",
    summary: "Count a location's due and completed work orders",
    access: "billsOfMaterials.manage",
    query: z.object({ locationId: idSchema }),
    response: productionSummarySchema,
    handle: ({ context, member, query }) => getProductionSummary(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/work-orders",
    operationId: "listWorkOrders",
    summary: "List a location's work orders",
    access: "billsOfMaterials.manage",
    query: workOrderListQuerySchema,
    response: createPageSchema(workOrderSummarySchema),
    handle: ({ context, member, query }) => listWorkOrders(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/work-orders",
    operationId: "createWorkOrder",
    summary: "Plan a work order",
    access: "billsOfMaterials.manage",
    body: workOrderInputSchema,
    response: workOrderSchema,
    handle: ({ context, member, body }) => createWorkOrder(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/work-orders/{workOrderId}",
    operationId: "getWorkOrder",
    summary: "Get a work order with its components and shortages",
    access: "billsOfMaterials.manage",
    response: workOrderSchema,
    handle: ({ context, member, params }) => getWorkOrder(context, member, params.workOrderId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/work-orders/{workOrderId}/completion",
    operationId: "completeWorkOrder",
    summary: "Consume a work order's components and add its output to stock",
    access: "billsOfMaterials.manage",
    body: workOrderCompletionSchema,
    response: workOrderSchema,
    handle: ({ context, member, params, body }) =>
      completeWorkOrder(context, member, params.workOrderId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/work-orders/{workOrderId}/cancellation",
    operationId: "cancelWorkOrder",
    summary: "Cancel a planned work order",
    access: "billsOfMaterials.manage",
    response: workOrderSchema,
    handle: ({ context, member, params }) => cancelWorkOrder(context, member, params.workOrderId)
  })
];
