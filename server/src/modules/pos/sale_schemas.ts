import {
  amountSchema,
  createTextSchema,
  idSchema,
  MAX_SALE_LINE_COUNT,
  MAX_SALES_PER_SYNC,
  MAX_TENDER_COUNT,
  nameSchema,
  percentageSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  taxRateSchema,
  TENDER_METHODS,
  unitPriceSchema
} from "@tradehall/shared";
import { z } from "zod";
import { problemSchema } from "../../http/api_error";
import { deviceTimeSchema } from "../../http/device_time";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { refundSchema } from "./refund_schemas";
import { shiftInputSchema } from "./shift_schemas";

const saleLineSchema = z
  .object({
    productId: idSchema,
    description: nameSchema,
    qty: positiveQuantitySchema,
    unitPrice: unitPriceSchema,
    taxRate: taxRateSchema,
    discountPct: percentageSchema,
    discountAmount: amountSchema
  })
  .meta({ id: "SaleLine" });
export type SaleLine = z.infer<typeof saleLineSchema>;

const tenderSchema = z
  .object({ method: z.enum(TENDER_METHODS), amount: positiveAmountSchema })
  .meta({ id: "Tender" });

export const saleInputSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    shift: shiftInputSchema,
    contactId: idSchema
      .nullable()
      .default(null)
      .describe("The customer. Required for an account tender."),
    number: createTextSchema(40).min(1),
    createdAt: deviceTimeSchema,
    isCompleted: z
      .boolean()
      .describe("Whether the receipt was shown. A completed sale is flagged, not refused."),
    pricesIncludeTax: z.boolean(),
    lines: z.array(saleLineSchema).min(1).max(MAX_SALE_LINE_COUNT),
    tenders: z.array(tenderSchema).max(MAX_TENDER_COUNT),
    tip: amountSchema.optional().describe("Tendered on top of the total. It is not revenue."),
    cashReceived: amountSchema.nullable().describe("The cash handed over, including the change.")
  })
  .meta({ id: "SaleInput" });
export type SaleInput = z.infer<typeof saleInputSchema>;

// An invalid sale needs only an id to get its own refusal, so it does not block the batch.
export const saleSyncInputSchema = z.object({
  sales: z
    .array(z.union([saleInputSchema, z.looseObject({ id: idSchema })]))
    .min(1)
    .max(MAX_SALES_PER_SYNC)
});

export const saleSyncResultSchema = z
  .object({
    id: z.uuid(),
    status: z
      .enum(["recorded", "held", "refused", "failed"])
      .describe("A failed sale hit a server fault and should be sent again."),
    problem: problemSchema.optional()
  })
  .meta({ id: "SaleSyncResult" });
export type SaleSyncResult = z.infer<typeof saleSyncResultSchema>;

export const saleSummarySchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    number: z.string(),
    total: z.string(),
    refundedTotal: z.string(),
    contactName: z.string().nullable(),
    createdAt: z.iso.datetime(),
    tenders: z.array(tenderSchema)
  })
  .meta({ id: "SaleSummary" });
export type SaleSummary = z.infer<typeof saleSummarySchema>;

export const saleSchema = z
  .object({
    ...saleSummarySchema.shape,
    userId: z.uuid(),
    cashierName: z.string(),
    pricesIncludeTax: z.boolean(),
    subtotal: z.string(),
    tax: z.string(),
    tip: z.string(),
    cashReceived: z.string().nullable(),
    contactId: z.uuid().nullable(),
    isHeld: z.boolean().describe("Whether the sale awaits a manager's approval."),
    lines: z.array(
      z.object({
        ...saleLineSchema.shape,
        tax: z.string(),
        total: z.string(),
        refundedQty: z.string()
      })
    ),
    refunds: z.array(refundSchema)
  })
  .meta({ id: "Sale" });
export type Sale = z.infer<typeof saleSchema>;

export const saleListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  search: searchSchema
});
export type SaleListQuery = z.infer<typeof saleListQuerySchema>;

export const contactAccountSchema = z
  .object({
    balance: z.string().describe("What the contact owes at the member's locations."),
    sales: z.array(saleSummarySchema).describe("The latest on-account sales.")
  })
  .meta({ id: "ContactAccount" });
export type ContactAccount = z.infer<typeof contactAccountSchema>;
