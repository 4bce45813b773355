import { z } from "zod";
import { MAX_BILLING_STAGE_COUNT, MAX_RETENTION_PCT } from "../progress_billing_rules";
import {
  createDecimalSchema,
  idSchema,
  nameSchema,
  percentageSchema,
  taxRateSchema
} from "./primitives";
import { positiveAmountSchema } from "./sale";

function hasUniqueIds(stages: { id: string }[]): boolean {
  return new Set(stages.map(stage => stage.id)).size === stages.length;
}

export const billingScheduleInputSchema = z.object({
  locationId: idSchema.describe("The location whose invoices these are."),
  retentionPct: createDecimalSchema({ maxDecimals: 2, maxValue: MAX_RETENTION_PCT }),
  taxRate: taxRateSchema,
  stages: z
    .array(z.object({ id: idSchema, name: nameSchema, price: positiveAmountSchema }))
    .min(1)
    .max(MAX_BILLING_STAGE_COUNT)
    .refine(hasUniqueIds, "expected each id once")
});
export type BillingScheduleInput = z.infer<typeof billingScheduleInputSchema>;

export const progressInvoiceInputSchema = z.object({
  id: idSchema.describe("Becomes the invoice's id."),
  stages: z
    .array(z.object({ id: idSchema, completePct: percentageSchema }))
    .max(MAX_BILLING_STAGE_COUNT)
    .refine(hasUniqueIds, "expected each id once")
    .describe("How complete each stage is in all, not since the last invoice.")
});
export type ProgressInvoiceInput = z.infer<typeof progressInvoiceInputSchema>;

export const retentionReleaseInputSchema = z.object({
  id: progressInvoiceInputSchema.shape.id,
  amount: positiveAmountSchema.describe("Before tax.")
});
export type RetentionReleaseInput = z.infer<typeof retentionReleaseInputSchema>;
