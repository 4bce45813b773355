import {
  DOCUMENT_KINDS,
  DOCUMENT_SIDES,
  DOCUMENT_STATUSES,
  idSchema,
  lineQuantitySchema,
  RECURRENCE_FREQUENCIES
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { paymentSchema } from "./payment_schemas";

const totalsShape = { subtotal: z.string(), tax: z.string(), total: z.string() };

export const documentSummarySchema = z
  .object({
    id: z.uuid(),
    side: z.enum(DOCUMENT_SIDES),
    kind: z.enum(DOCUMENT_KINDS),
    status: z.enum(DOCUMENT_STATUSES),
    number: z.string().nullable().describe("Null on a draft."),
    locationId: z.uuid(),
    contactId: z.uuid(),
    contactName: z.string(),
    sourceDocumentId: z.uuid().nullable(),
    issueDate: z.iso.date(),
    dueDate: z.iso.date().nullable().describe("On a quotation, the last day that it is valid."),
    overdueDayCount: z.int().describe("Zero unless an invoice or bill is unpaid after `dueDate`."),
    ...totalsShape,
    paidAmount: z.string(),
    openAmount: z.string().describe("What is left to pay on an invoice or bill."),
    isOpeningBalance: z.boolean(),
    fulfilment: z
      .enum(["partial", "complete"])
      .nullable()
      .describe("On an order, how much has been delivered or received. Null while nothing has."),
    isClosed: z.boolean().describe("The rest of the order is no longer expected."),
    isContactLinked: z.boolean().describe("The contact is a user or a business on Tradehall."),
    recurrence: z
      .object({ frequency: z.enum(RECURRENCE_FREQUENCIES), nextDate: z.iso.date() })
      .nullable(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "DocumentSummary" });
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

const documentLineSchema = z
  .object({
    lineNumber: z.int(),
    sourceLineNumber: z.int().nullable(),
    productId: z.uuid().nullable(),
    description: z.string(),
    qty: z.string(),
    unitsPerPack: z.string(),
    unitPrice: z.string(),
    taxRate: z.string(),
    discountPct: z.string(),
    ...totalsShape,
    retentionProjectId: z
      .uuid()
      .nullable()
      .describe("Set on a line that withholds (a negative amount) or releases retention."),
    movedQty: z.string().describe("On an order, the quantity delivered or received."),
    convertedQty: z.string().describe("The quantity on active documents made from this line.")
  })
  .meta({ id: "DocumentLine" });
export type DocumentLine = z.infer<typeof documentLineSchema> & { unitCost: string };

const documentSchema = documentSummarySchema.extend({
  pricesIncludeTax: z.boolean(),
  statedTax: z.string().nullable(),
  supplierReference: z.string(),
  notes: z.string(),
  returnsStock: z.boolean(),
  version: z.int(),
  issuedAt: z.iso.datetime().nullable(),
  lines: z.array(documentLineSchema)
});
export type StoredDocument = Omit<z.infer<typeof documentSchema>, "lines"> & {
  lines: DocumentLine[];
};
export type PostedDocument = StoredDocument & { issuedAt: string };
export type IssuedDocument = PostedDocument & { number: string };

const costChangeSchema = z.object({
  productId: z.uuid(),
  name: z.string(),
  previousCost: z.string(),
  cost: z.string()
});
export type CostChange = z.infer<typeof costChangeSchema>;

const deliverySchema = z.object({
  id: z.uuid(),
  lines: z.array(lineQuantitySchema),
  costChanges: z
    .array(costChangeSchema)
    .describe("The average costs that a goods receipt changed. Needs products.viewCost."),
  createdAt: z.iso.datetime()
});
export type Delivery = z.infer<typeof deliverySchema>;

export const documentDetailSchema = documentSchema
  .extend({
    chain: z.array(documentSummarySchema).describe("Every linked document, this one included."),
    payments: z.array(paymentSchema),
    deliveries: z.array(deliverySchema),
    contactCredit: z.string().describe("The contact's unapplied credit at the location.")
  })
  .meta({ id: "DocumentDetail" });
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export const documentListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  kind: z.enum(DOCUMENT_KINDS).optional(),
  state: z.enum([...DOCUMENT_STATUSES, "unpaid", "overdue", "recurring", "awaited"]).optional(),
  contactId: idSchema.optional(),
  locationId: idSchema.optional()
});
export type DocumentListQuery = z.infer<typeof documentListQuerySchema>;

export const unpaidTotalsSchema = z
  .object({
    unpaidCount: z.int(),
    unpaidAmount: z.string(),
    overdueCount: z.int(),
    overdueAmount: z.string()
  })
  .meta({ id: "UnpaidTotals" });
export type UnpaidTotals = z.infer<typeof unpaidTotalsSchema>;

export const awaitedOrderCountsSchema = z
  .object({
    awaitedCount: z.int().describe("Open purchase orders that have not arrived in full."),
    dueCount: z.int().describe("Those of them that are expected today or earlier.")
  })
  .meta({ id: "AwaitedOrderCounts" });
export type AwaitedOrderCounts = z.infer<typeof awaitedOrderCountsSchema>;
