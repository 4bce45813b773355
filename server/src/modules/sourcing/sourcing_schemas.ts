import {
  LISTING_CATEGORIES,
  PRODUCT_UNITS,
  QUOTATION_STATUSES,
  REQUEST_SCOPES,
  REQUEST_STATUSES
} from "@tradehall/shared";
import { z } from "zod";
import { searchQuerySchema, supplierSchema } from "../marketplace/listing_schemas";

export const requestListQuerySchema = searchQuerySchema.extend({
  scope: z.enum(REQUEST_SCOPES).default("open"),
  category: z.enum(LISTING_CATEGORIES).optional()
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

export const requestSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    category: z.enum(LISTING_CATEGORIES),
    area: z.string(),
    neededBy: z.iso.date().nullable(),
    status: z.enum(REQUEST_STATUSES),
    buyerName: z.string(),
    buyerBusinessId: z.uuid().nullable(),
    quotationCount: z.int(),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime()
  })
  .meta({ id: "SourcingRequestSummary" });
export type RequestSummary = z.infer<typeof requestSummarySchema>;

const requestLineSchema = z.object({
  lineNumber: z.int(),
  description: z.string(),
  qty: z.string(),
  unit: z.enum(PRODUCT_UNITS)
});

export interface RequestRecord extends RequestSummary {
  sequence: number;
  authorUserId: string;
  details: string;
  isRemoved: boolean;
  /** False across a block, after a removal, and once the buyer's business is closed. */
  isListed: boolean;
  lines: (z.infer<typeof requestLineSchema> & { productId: string | null })[];
}

const totalsShape = { subtotal: z.string(), tax: z.string(), total: z.string() };

const quotationSchema = z
  .object({
    ...totalsShape,
    id: z.uuid(),
    status: z.enum(QUOTATION_STATUSES),
    seller: supplierSchema,
    collectionPoints: z.array(z.object({ id: z.uuid(), name: z.string(), address: z.string() })),
    currency: z.string(),
    pricesIncludeTax: z.boolean(),
    leadDayCount: z.int(),
    validUntil: z.iso.date(),
    note: z.string(),
    orderId: z.uuid().nullable(),
    lines: z.array(
      requestLineSchema.extend({
        ...totalsShape,
        unitPrice: z.string(),
        taxRate: z.string(),
        discountPct: z.string(),
        product: z
          .object({ id: z.uuid(), name: z.string() })
          .nullable()
          .describe("The supplier's product. Always null for the buyer.")
      })
    )
  })
  .meta({ id: "SourcingQuotation" });
export type Quotation = z.infer<typeof quotationSchema>;

type ComputedKey = "status" | "seller" | "collectionPoints" | "lines" | keyof typeof totalsShape;

export interface QuotationRecord extends Omit<Quotation, ComputedKey> {
  sellerId: string;
  isExpired: boolean;
  /** Whether the viewer and the quotation's author are across a block. */
  isHidden: boolean;
  lines: Omit<Quotation["lines"][number], keyof typeof totalsShape>[];
}

export const requestDetailSchema = requestSummarySchema
  .extend({
    details: z.string(),
    lines: z.array(requestLineSchema),
    isBuyer: z.boolean(),
    isRemoved: z.boolean().describe("Removed by the operator after a report."),
    isOwn: z.boolean().describe("The viewer posted it or is a member of its business."),
    canManage: z.boolean().describe("The viewer may accept a quotation or close the request."),
    quotations: z
      .array(quotationSchema)
      .describe("All for the buyer. Otherwise those of the viewer's businesses.")
  })
  .meta({ id: "SourcingRequestDetail" });
export type RequestDetail = z.infer<typeof requestDetailSchema>;
