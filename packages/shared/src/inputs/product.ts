import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  taxRateSchema,
  unitPriceSchema
} from "./primitives";

export const PRODUCT_TYPES = ["good", "service"] as const;
export const PRODUCT_UNITS = ["each", "kg", "g", "lb", "l", "ml", "m", "hour"] as const;
export type ProductUnit = (typeof PRODUCT_UNITS)[number];

export const PRODUCT_ICONS = [
  "box",
  "bread",
  "pastry",
  "cake",
  "milk",
  "eggs",
  "cheese",
  "fruit",
  "grapes",
  "leaf",
  "carrot",
  "meat",
  "fish",
  "meal",
  "coffee",
  "tea",
  "bottle",
  "wine",
  "sweets",
  "flower",
  "gift",
  "clothing",
  "book",
  "cleaning",
  "health",
  "device",
  "tools",
  "haircut",
  "delivery",
  "time"
] as const;
export type ProductIcon = (typeof PRODUCT_ICONS)[number];

export const MAX_PRODUCT_PHOTO_COUNT = 6;

export const productInputSchema = z.object({
  name: nameSchema,
  type: z.enum(PRODUCT_TYPES),
  sku: createTextSchema(64).describe("An empty string asks the server to generate one."),
  barcode: createTextSchema(64).nullable().default(null),
  category: createTextSchema(60),
  icon: z.enum(PRODUCT_ICONS),
  unit: z.enum(PRODUCT_UNITS),
  price: unitPriceSchema,
  taxRate: taxRateSchema,
  tracksInventory: z.boolean(),
  reorderLevel: quantitySchema.nullable(),
  preferredSupplierId: idSchema.nullable().default(null),
  photoIds: z
    .array(idSchema)
    .max(MAX_PRODUCT_PHOTO_COUNT)
    .default([])
    .describe("Media ids. The first is the product's picture.")
});
export type ProductInput = z.infer<typeof productInputSchema>;

export const editedProductInputSchema = productInputSchema.extend({
  cost: unitPriceSchema
    .nullable()
    .default(null)
    .describe("Null keeps the cost. A new cost revalues the stock, and needs products.viewCost.")
});
export type EditedProductInput = z.infer<typeof editedProductInputSchema>;

export const newProductInputSchema = productInputSchema.extend({
  id: idSchema,
  cost: unitPriceSchema.nullable(),
  locationId: idSchema.describe("The location that receives the opening stock."),
  openingQuantity: quantitySchema.nullable()
});
export type NewProductInput = z.infer<typeof newProductInputSchema>;
