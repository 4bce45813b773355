import { z } from "zod";
import { MAX_BILL_COMPONENT_COUNT, MAX_WORK_ORDER_LINE_COUNT } from "../bills_of_materials_rules";
import { workDateSchema } from "./hr";
import { createTextSchema, idSchema, positiveQuantitySchema, quantitySchema } from "./primitives";
import { PRODUCT_UNITS } from "./product";
import { hasUniqueProducts } from "./stock";

export const billComponentInputSchema = z.object({
  productId: idSchema,
  qty: positiveQuantitySchema,
  unit: z.enum(PRODUCT_UNITS).describe("The component's own unit, or one that converts to it.")
});
export type BillComponentInput = z.infer<typeof billComponentInputSchema>;

export const billOfMaterialsInputSchema = z.object({
  yieldQty: positiveQuantitySchema.describe("What the components make, in the product's unit."),
  components: z
    .array(billComponentInputSchema)
    .min(1)
    .max(MAX_BILL_COMPONENT_COUNT)
    .refine(hasUniqueProducts, "expected each productId once"),
  note: createTextSchema(2000).default("")
});
export type BillOfMaterialsInput = z.infer<typeof billOfMaterialsInputSchema>;

export const workOrderInputSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  productId: idSchema,
  plannedQty: positiveQuantitySchema,
  dueDate: workDateSchema,
  note: createTextSchema(500).default("")
});
export type WorkOrderInput = z.infer<typeof workOrderInputSchema>;

export const workOrderCompletionSchema = z.object({
  producedQty: positiveQuantitySchema,
  lines: z
    .array(z.object({ productId: idSchema, qty: quantitySchema }))
    .max(MAX_WORK_ORDER_LINE_COUNT)
    .refine(hasUniqueProducts, "expected each productId once")
    .describe("What was really used, in each component's own unit.")
});
export type WorkOrderCompletion = z.infer<typeof workOrderCompletionSchema>;
