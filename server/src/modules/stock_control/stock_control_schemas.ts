import {
  ADJUSTMENT_REASONS,
  hasUniqueProducts,
  idSchema,
  MAX_COUNT_LINE_COUNT,
  PRODUCT_UNITS,
  quantitySchema,
  type AdjustmentReason
} from "@tradehall/shared";
import { z } from "zod";
import { deviceTimeSchema } from "../../http/device_time";
import { pageQuerySchema } from "../../http/pagination";

const OPERATION_KINDS = ["adjustment", "transfer", "count"] as const;

export const stockCountInputSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    lines: z
      .array(z.object({ productId: idSchema, qty: quantitySchema, countedAt: deviceTimeSchema }))
      .min(1)
      .max(MAX_COUNT_LINE_COUNT)
      .refine(hasUniqueProducts, "expected each productId once")
  })
  .meta({ id: "StockCountInput" });
export type StockCountInput = z.infer<typeof stockCountInputSchema>;

export interface NewOperation {
  id: string;
  kind: (typeof OPERATION_KINDS)[number];
  locationId: string;
  toLocationId?: string;
  reason?: AdjustmentReason;
  note?: string;
  occurredAt: Date;
}

export interface NewOperationLine {
  productId: string;
  qty: string;
  delta: string | null;
}

export const operationSummarySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(OPERATION_KINDS),
    locationId: z.uuid(),
    locationName: z.string(),
    toLocationId: z.uuid().nullable(),
    toLocationName: z.string().nullable(),
    reason: z.enum(ADJUSTMENT_REASONS).nullable(),
    note: z.string(),
    userName: z.string(),
    occurredAt: z.iso.datetime(),
    lineCount: z.int(),
    firstProductName: z.string()
  })
  .meta({ id: "StockOperationSummary" });
export type OperationSummary = z.infer<typeof operationSummarySchema>;

const operationLineSchema = z.object({
  productId: z.uuid(),
  name: z.string(),
  unit: z.enum(PRODUCT_UNITS),
  qty: z.string().describe("The quantity that was adjusted, transferred or counted."),
  delta: z
    .string()
    .nullable()
    .describe("The change at `locationId`; null if a later count had replaced this line.")
});
export type OperationLine = z.infer<typeof operationLineSchema>;

export const operationSchema = operationSummarySchema
  .extend({
    lines: z.array(operationLineSchema),
    valueChange: z
      .string()
      .optional()
      .describe("Present only with the products.viewCost permission.")
  })
  .meta({ id: "StockOperation" });
export type Operation = z.infer<typeof operationSchema>;

export const operationListQuerySchema = pageQuerySchema.extend({ locationId: idSchema });
export type OperationListQuery = z.infer<typeof operationListQuerySchema>;

export const stockMoveSchema = z
  .object({
    id: z.string(),
    locationName: z.string(),
    delta: z.string(),
    reason: z.enum(["sale", "refund", "purchase", "adjust", "transfer", "production"]),
    adjustmentCause: z
      .enum([...ADJUSTMENT_REASONS, "count", "opening", "cancellation"])
      .nullable()
      .describe("Why an `adjust` move was written."),
    operationId: z.uuid().nullable(),
    occurredAt: z.iso.datetime()
  })
  .meta({ id: "StockMove" });
export type StockMoveItem = z.infer<typeof stockMoveSchema>;

export const stockSummarySchema = z
  .object({
    productCount: z.int(),
    lowStockCount: z.int(),
    soldOutCount: z.int(),
    stockValue: z
      .string()
      .optional()
      .describe("Present only with the products.viewCost permission.")
  })
  .meta({ id: "StockSummary" });
export type StockSummary = z.infer<typeof stockSummarySchema>;
