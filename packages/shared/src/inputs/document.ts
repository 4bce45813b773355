import { z } from "zod";
import { DOCUMENT_KINDS } from "../document_rules";
import { accountKeySchema } from "./finance";
import {
  amountSchema,
  createTextSchema,
  idSchema,
  percentageSchema,
  positiveQuantitySchema,
  taxRateSchema,
  unitPriceSchema
} from "./primitives";
import { positiveAmountSchema } from "./sale";

export const MAX_DOCUMENT_LINE_COUNT = 200;
export const MAX_ALLOCATION_COUNT = 200;

/** A calendar date in the business's time zone. */
export const documentDateSchema = z.iso
  .date()
  .refine(date => date >= "1970" && date < "2200", "expected a year from 1970 to 2199");
const lineNumberSchema = z.int().min(1).max(MAX_DOCUMENT_LINE_COUNT);

export const documentLineInputSchema = z.object({
  productId: idSchema.nullable().default(null).describe("Null on a free-text line."),
  description: createTextSchema(500).min(1),
  qty: positiveQuantitySchema,
  unitsPerPack: positiveQuantitySchema.default("1").describe("Always 1 on the sales side."),
  unitPrice: unitPriceSchema,
  taxRate: taxRateSchema,
  discountPct: percentageSchema
    .optional()
    .describe("Defaults to the customer's standing discount."),
  sourceLineNumber: lineNumberSchema.nullable().default(null)
});

const documentInputSchema = z.object({
  locationId: idSchema,
  contactId: idSchema,
  issueDate: documentDateSchema.optional().describe("Defaults to today."),
  dueDate: documentDateSchema
    .nullish()
    .describe("On an invoice or bill, defaults to the contact's payment terms."),
  notes: createTextSchema(2000).default(""),
  supplierReference: createTextSchema(60).default(""),
  statedTax: amountSchema.nullable().default(null).describe("Used on the purchases side only."),
  returnsStock: z.boolean().default(false).describe("Used on credit notes only."),
  lines: z.array(documentLineInputSchema).min(1).max(MAX_DOCUMENT_LINE_COUNT),
  shouldIssue: z.boolean().default(false).describe("Issues the document in the same transaction.")
});

export const newDocumentInputSchema = documentInputSchema.extend({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  sourceDocumentId: idSchema.nullable().default(null)
});
export type NewDocumentInput = z.infer<typeof newDocumentInputSchema>;

export const documentVersionSchema = z.object({
  version: z.int().describe("The version of the draft that the caller saw.")
});
export const documentEditSchema = documentInputSchema.extend(documentVersionSchema.shape);
export type DocumentEdit = z.infer<typeof documentEditSchema>;

export const openingBalanceInputSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  contactId: idSchema,
  number: createTextSchema(40).min(1).describe("The number on the original document."),
  description: documentLineInputSchema.shape.description,
  issueDate: documentDateSchema,
  dueDate: documentDateSchema,
  amount: positiveAmountSchema.describe("What is left to pay, with tax.")
});
export type OpeningBalanceInput = z.infer<typeof openingBalanceInputSchema>;

export const lineQuantitySchema = z.object({
  lineNumber: lineNumberSchema,
  qty: positiveQuantitySchema
});
export type LineQuantity = z.infer<typeof lineQuantitySchema>;

export const deliveryInputSchema = z.object({
  id: idSchema,
  lines: z.array(lineQuantitySchema).min(1).max(MAX_DOCUMENT_LINE_COUNT)
});
export type DeliveryInput = z.infer<typeof deliveryInputSchema>;

export const paymentInputSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  contactId: idSchema,
  accountKey: accountKeySchema.nullable().describe("Null spends the contact's credit."),
  isRefund: z.boolean().default(false).describe("Pays the contact's credit out."),
  amount: positiveAmountSchema,
  paidOn: documentDateSchema.optional().describe("Defaults to today."),
  reference: createTextSchema(120).default(""),
  allocations: z
    .array(z.object({ itemId: idSchema, amount: positiveAmountSchema }))
    .max(MAX_ALLOCATION_COUNT)
    .default([])
    .describe("What `amount` leaves over becomes the contact's credit.")
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;
