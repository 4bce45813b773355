import { PRODUCT_ICONS, PRODUCT_UNITS } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

export const costSchema = z
  .string()
  .optional()
  .describe("Present only with the products.viewCost permission.");

export const billProductSchema = z.object({
  productId: z.uuid(),
  name: z.string(),
  icon: z.enum(PRODUCT_ICONS),
  stockUnit: z.enum(PRODUCT_UNITS)
});

export const billSummarySchema = billProductSchema
  .extend({
    tracksInventory: z.boolean().describe("False for a product that is made to order."),
    yieldQty: z.string(),
    componentCount: z.number().int(),
    unitCost: costSchema
  })
  .meta({ id: "BillOfMaterialsSummary" });
export type BillSummary = z.infer<typeof billSummarySchema>;

export const billSchema = billSummarySchema
  .extend({
    note: z.string(),
    batchCost: costSchema,
    netPrice: z.string().describe("The product's price without tax."),
    components: z.array(
      billProductSchema.extend({
        qty: z.string(),
        unit: z.enum(PRODUCT_UNITS),
        tracksInventory: z.boolean(),
        hasBill: z.boolean(),
        cost: costSchema
      })
    )
  })
  .meta({ id: "BillOfMaterials" });
export type Bill = z.infer<typeof billSchema>;

export const billListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  kind: z.enum(["all", "stocked", "madeToOrder"]).default("all")
});
export type BillListQuery = z.infer<typeof billListQuerySchema>;
