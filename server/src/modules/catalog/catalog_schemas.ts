import { idSchema, PRODUCT_ICONS, PRODUCT_TYPES, PRODUCT_UNITS } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema, searchSchema } from "../../http/pagination";

const productFieldsSchema = z.object({
  id: z.uuid(),
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  type: z.enum(PRODUCT_TYPES),
  category: z.string(),
  icon: z.enum(PRODUCT_ICONS),
  unit: z.enum(PRODUCT_UNITS),
  price: z.string(),
  taxRate: z.string(),
  tracksInventory: z.boolean(),
  reorderLevel: z.string().nullable(),
  isArchived: z.boolean(),
  thumbnailUrl: z.string().nullable().describe("The first photo. The address expires.")
});

const locationStockSchema = z
  .object({ locationId: z.uuid(), quantity: z.string(), oversoldQuantity: z.string() })
  .meta({ id: "LocationStock" });

export const productSchema = productFieldsSchema
  .extend({
    cost: z.string().optional().describe("Present only with the products.viewCost permission."),
    photos: z.array(z.object({ id: z.uuid(), url: z.string(), thumbnailUrl: z.string() })),
    preferredSupplier: z.object({ id: z.uuid(), name: z.string() }).nullable(),
    stock: z.array(locationStockSchema).describe("One item for each of the member's locations.")
  })
  .meta({ id: "Product" });
export type Product = z.infer<typeof productSchema>;

export const productListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.describe("Part of a name or SKU, or a whole barcode."),
  status: z.enum(["active", "lowStock", "archived"]).default("active"),
  locationId: idSchema
    .optional()
    .describe("Limits `lowStock` to one location, instead of any open one of the member's.")
});
export type ProductListQuery = z.infer<typeof productListQuerySchema>;

export const registerProductSchema = productFieldsSchema
  .extend({ stockLevel: z.string().describe("The sum of the moves; negative when oversold.") })
  .meta({ id: "RegisterProduct" });
export type RegisterProduct = z.infer<typeof registerProductSchema>;

export const registerCatalogQuerySchema = z.object({
  locationId: idSchema,
  since: z
    .string()
    .regex(/^[\w-]{1,60}\.\d{1,19}$/)
    .optional()
    .describe("The `syncToken` of the previous sync's first page."),
  cursor: pageQuerySchema.shape.cursor
});
export type RegisterCatalogQuery = z.infer<typeof registerCatalogQuerySchema>;

export const registerCatalogPageSchema = createPageSchema(registerProductSchema).extend({
  syncToken: z.string()
});
export type RegisterCatalogPage = z.infer<typeof registerCatalogPageSchema>;
