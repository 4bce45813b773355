import { z } from "zod";
import { createTextSchema, idSchema, positiveQuantitySchema } from "./primitives";

export const MAX_TRANSFER_LINE_COUNT = 200;
export const MAX_COUNT_LINE_COUNT = 5000;

export const ADJUSTMENT_REASONS = [
  "damaged",
  "expired",
  "lost",
  "ownUse",
  "delivery",
  "found",
  "correction"
] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

export const ADJUSTMENT_DIRECTIONS = ["remove", "add"] as const;
export type AdjustmentDirection = (typeof ADJUSTMENT_DIRECTIONS)[number];

export const ADJUSTMENT_REASONS_BY_DIRECTION: Record<AdjustmentDirection, AdjustmentReason[]> = {
  remove: ["damaged", "expired", "lost", "ownUse", "correction"],
  add: ["delivery", "found", "correction"]
};

const noteSchema = createTextSchema(500).default("");

export function hasUniqueProducts(lines: { productId: string }[]): boolean {
  return new Set(lines.map(line => line.productId)).size === lines.length;
}

export const stockAdjustmentInputSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    productId: idSchema,
    direction: z.enum(ADJUSTMENT_DIRECTIONS),
    qty: positiveQuantitySchema,
    reason: z.enum(ADJUSTMENT_REASONS),
    note: noteSchema
  })
  .refine(input => ADJUSTMENT_REASONS_BY_DIRECTION[input.direction].includes(input.reason), {
    path: ["reason"],
    message: "expected a reason that applies to the direction"
  });
export type StockAdjustmentInput = z.infer<typeof stockAdjustmentInputSchema>;

export const stockTransferInputSchema = z
  .object({
    id: idSchema,
    fromLocationId: idSchema,
    toLocationId: idSchema,
    lines: z
      .array(z.object({ productId: idSchema, qty: positiveQuantitySchema }))
      .min(1)
      .max(MAX_TRANSFER_LINE_COUNT)
      .refine(hasUniqueProducts, "expected each productId once"),
    note: noteSchema
  })
  .refine(input => input.fromLocationId !== input.toLocationId, {
    path: ["toLocationId"],
    message: "expected a location other than fromLocationId"
  });
export type StockTransferInput = z.infer<typeof stockTransferInputSchema>;
