import { z } from "zod";
import { LISTING_CATEGORIES } from "../marketplace_rules";
import { MAX_LEAD_DAY_COUNT, MAX_REQUEST_LINE_COUNT } from "../sourcing_rules";
import { fulfilmentInputSchema } from "./marketplace";
import {
  createDecimalSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  taxRateSchema,
  unitPriceSchema
} from "./primitives";
import { PRODUCT_UNITS } from "./product";

const sourcingDateSchema = z.iso.date().refine(date => date >= "2000-01-01");

export const requestLineInputSchema = z.object({
  description: nameSchema,
  qty: positiveQuantitySchema,
  unit: z.enum(PRODUCT_UNITS),
  productId: idSchema.nullable().describe("The buyer's product, which suppliers never see.")
});

export const sourcingRequestInputSchema = z.object({
  id: idSchema,
  buyerBusinessId: idSchema.nullable().describe("Null posts as the signed-in user."),
  title: nameSchema,
  details: createTextSchema(2000),
  category: z.enum(LISTING_CATEGORIES),
  area: createTextSchema(120).describe("Where the goods or services are needed. It is public."),
  neededBy: sourcingDateSchema.nullable(),
  lines: z.array(requestLineInputSchema).min(1).max(MAX_REQUEST_LINE_COUNT)
});
export type SourcingRequestInput = z.infer<typeof sourcingRequestInputSchema>;

export const quotationLineInputSchema = z.object({
  lineNumber: z.int().min(1).max(MAX_REQUEST_LINE_COUNT).describe("The request's line."),
  unitPrice: unitPriceSchema.describe("Includes tax if the business's prices do."),
  taxRate: taxRateSchema,
  productId: idSchema.nullable().describe("The supplier's product, which the buyer never sees.")
});

export const sourcingQuotationInputSchema = z.object({
  lines: z
    .array(quotationLineInputSchema)
    .min(1)
    .max(MAX_REQUEST_LINE_COUNT)
    .describe("A line that is left out is not offered."),
  leadDayCount: createDecimalSchema({ maxDecimals: 0, maxValue: String(MAX_LEAD_DAY_COUNT) }),
  validUntil: sourcingDateSchema,
  note: createTextSchema(1000)
});
export type SourcingQuotationInput = z.infer<typeof sourcingQuotationInputSchema>;

export const quotationAcceptanceSchema = fulfilmentInputSchema.extend({
  id: idSchema.describe("The order's id."),
  quotationId: idSchema,
  locationId: idSchema.nullable().describe("Required if the request is a business's.")
});
export type QuotationAcceptance = z.infer<typeof quotationAcceptanceSchema>;

export const resaleTermsSchema = z.object({
  unitsPerPack: positiveQuantitySchema.describe("The reseller's units in one of the supplier's."),
  markupPct: createDecimalSchema({ maxDecimals: 2, maxValue: "1000" }),
  taxRate: taxRateSchema
});

export const resaleInputSchema = resaleTermsSchema.extend({
  id: idSchema.describe("The new product's id."),
  listingId: idSchema,
  name: nameSchema,
  reorderLevel: quantitySchema.nullable(),
  expectedListingPrice: unitPriceSchema.describe("The listing's price that the member was shown.")
});
export type ResaleInput = z.infer<typeof resaleInputSchema>;
