import { idSchema, WORK_ORDER_STATUSES } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";
import { billProductSchema, costSchema } from "./bill_schemas";

const workOrderRecordSchema = billProductSchema.extend({
  id: z.uuid(),
  number: z.string(),
  locationId: z.uuid(),
  status: z.enum(WORK_ORDER_STATUSES),
  plannedQty: z.string(),
  producedQty: z.string().nullable(),
  dueDate: z.iso.date(),
  note: z.string(),
  finishedAt: z.iso.datetime().nullable()
});
export type WorkOrderRecord = z.infer<typeof workOrderRecordSchema> & { unitCost: string | null };

export const workOrderSummarySchema = workOrderRecordSchema
  .extend({ shortageCount: z.number().int().describe("The number of components that are short.") })
  .meta({ id: "WorkOrderSummary" });
export type WorkOrderSummary = z.infer<typeof workOrderSummarySchema>;

const workOrderLineSchema = billProductSchema.extend({
  plannedQty: z.string(),
  usedQty: z.string().nullable().describe("Null until the work order is completed."),
  availableQty: z.string().nullable().describe("The stock at the location, while planned."),
  shortQty: z.string(),
  cost: costSchema
});
export type WorkOrderLine = Omit<z.infer<typeof workOrderLineSchema>, "cost"> & {
  unitCost: string;
};

export const workOrderSchema = workOrderSummarySchema
  .extend({
    lines: z.array(workOrderLineSchema),
    totalCost: costSchema,
    unitCost: costSchema
  })
  .meta({ id: "WorkOrder" });
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const workOrderListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  status: z.enum(WORK_ORDER_STATUSES).default("planned")
});
export type WorkOrderListQuery = z.infer<typeof workOrderListQuerySchema>;

export const productionSummarySchema = z
  .object({
    hasWorkOrders: z.boolean(),
    dueCount: z.number().int().describe("Planned for today or earlier."),
    shortCount: z.number().int().describe("Due, and short of a component."),
    completedTodayCount: z.number().int()
  })
  .meta({ id: "ProductionSummary" });
export type ProductionSummary = z.infer<typeof productionSummarySchema>;
