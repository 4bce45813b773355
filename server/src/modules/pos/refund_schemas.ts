import {
  idSchema,
  MAX_SALE_LINE_COUNT,
  positiveQuantitySchema,
  refundFieldsSchema
} from "@tradehall/shared";
import { z } from "zod";
import { shiftInputSchema } from "./shift_schemas";

export const refundInputSchema = refundFieldsSchema
  .extend({
    id: idSchema,
    shift: shiftInputSchema,
    lines: z
      .array(
        z.object({
          lineNumber: z.int().min(1).max(MAX_SALE_LINE_COUNT),
          qty: positiveQuantitySchema
        })
      )
      .min(1)
      .max(MAX_SALE_LINE_COUNT)
      .refine(
        lines => new Set(lines.map(line => line.lineNumber)).size === lines.length,
        "expected each lineNumber at most once"
      )
  })
  .meta({ id: "RefundInput" });
export type RefundInput = z.infer<typeof refundInputSchema>;

export const refundSchema = z
  .object({
    ...refundFieldsSchema.shape,
    id: z.uuid(),
    total: z.string(),
    accountAmount: z.string().describe("The part of total credited to the customer's account."),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "Refund" });
