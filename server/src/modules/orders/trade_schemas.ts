import { DOCUMENT_STATUSES, TRADE_PARTIES } from "@tradehall/shared";
import { z } from "zod";
import type { DocumentOwner } from "../documents/document_access";
import type { BuyerIdentity } from "./order_access";
import { pricedLineSchema, totalsShape } from "./order_schemas";

const differenceSchema = z.object({
  description: z.string(),
  kind: z
    .enum(["qty", "receivedQty", "unitPrice", "taxRate", "discountPct", "extraLine"])
    .describe("`qty` compares with the confirmed quantity, and `receivedQty` with the receipts."),
  expected: z.string(),
  invoiced: z.string()
});
export type Difference = z.infer<typeof differenceSchema>;

const comparisonSchema = z.object({
  expectedTotal: z.string(),
  differences: z.array(differenceSchema).describe("Empty when the invoice matches the order."),
  receivesGoods: z.boolean().describe("The bill would take goods into stock that no receipt has.")
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const incomingInvoiceSchema = z
  .object({
    id: z.uuid(),
    number: z.string(),
    sellerName: z.string(),
    currency: z.string(),
    total: z.string(),
    dueDate: z.iso.date().nullable()
  })
  .meta({ id: "IncomingInvoice" });
export type IncomingInvoice = z.infer<typeof incomingInvoiceSchema> & { createdAt: string };

/** A quotation or invoice as its recipient sees it, without the sender's products and costs. */
export const tradeDocumentSchema = incomingInvoiceSchema
  .extend({
    ...totalsShape,
    kind: z.enum(["quote", "invoice"]),
    status: z.enum(DOCUMENT_STATUSES),
    isPastDue: z.boolean().describe("An unpaid invoice is overdue, or a quotation has expired."),
    issueDate: z.iso.date(),
    openAmount: z.string(),
    pricesIncludeTax: z.boolean(),
    notes: z.string(),
    lines: z.array(pricedLineSchema),
    sellerId: z.uuid(),
    buyerBusinessId: z.uuid().nullable(),
    orderId: z.uuid().nullable(),
    viewerParty: z.enum(TRADE_PARTIES),
    action: z.enum(["acceptQuotation", "addBill"]).nullable().describe("What the viewer can do."),
    buyerCurrency: z
      .string()
      .nullable()
      .describe("Set when it differs from `currency`, so that no bill can be made."),
    bill: z
      .object({ id: z.uuid(), number: z.string(), status: z.enum(DOCUMENT_STATUSES) })
      .nullable()
      .describe("Null for the seller."),
    comparison: comparisonSchema.nullable().describe("For the buyer, until there is a bill.")
  })
  .meta({ id: "TradeDocument" });
export type TradeDocument = z.infer<typeof tradeDocumentSchema>;

export interface TradeDocumentRecord extends BuyerIdentity {
  seller: DocumentOwner;
  sellerName: string;
  currency: string;
  buyerCurrency: string | null;
  orderId: string | null;
  /** Null again once the bill is cancelled. */
  bill: TradeDocument["bill"];
}
