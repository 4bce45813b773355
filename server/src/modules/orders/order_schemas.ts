import {
  DOCUMENT_STATUSES,
  FULFILMENT_METHODS,
  lineQuantitySchema,
  ORDER_STATUSES,
  ratingInputSchema,
  TRADE_PARTIES,
  type OrderStatus,
  type PricingLine
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";
import type { DocumentOwner } from "../documents/document_access";
import { listingSummarySchema } from "../marketplace/listing_schemas";

export const totalsShape = { subtotal: z.string(), tax: z.string(), total: z.string() };

export const pricedLineSchema = z.object({
  lineNumber: z.int(),
  description: z.string(),
  qty: z.string(),
  unitPrice: z.string(),
  taxRate: z.string(),
  discountPct: z.string(),
  ...totalsShape
});

const ownProductSchema = z.object({ id: z.uuid(), name: z.string() });

export const orderSummarySchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    status: z.enum(ORDER_STATUSES),
    fulfilmentMethod: z.enum(FULFILMENT_METHODS),
    sellerId: z.uuid(),
    sellerName: z.string(),
    buyerBusinessId: z.uuid().nullable(),
    buyerName: z.string(),
    currency: z.string(),
    total: z.string(),
    lineCount: z.int(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "OrderSummary" });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const orderEventSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  party: z.enum(TRADE_PARTIES),
  note: z.string(),
  occurredAt: z.iso.datetime()
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

const orderInvoiceSchema = z.object({
  id: z.uuid(),
  number: z.string(),
  status: z.enum(DOCUMENT_STATUSES),
  total: z.string()
});
export type OrderInvoice = z.infer<typeof orderInvoiceSchema>;

/** It holds the viewer's own documents and products, and never the other party's. */
export const orderDetailSchema = orderSummarySchema
  .extend({
    ...totalsShape,
    viewerParty: z.enum(TRADE_PARTIES),
    canManage: z.boolean(),
    canInvoice: z.boolean(),
    conversationId: z.uuid().nullable().describe("Null unless the viewer takes part in it."),
    address: z.string(),
    note: z.string(),
    trackingNote: z.string(),
    pricesIncludeTax: z.boolean(),
    hasBuyerPrices: z.boolean().describe("The prices are from the buyer's purchase order."),
    sellerLocationId: z.uuid().nullable().describe("Null for the buyer."),
    purchaseOrderNumber: z.string().nullable(),
    buyerCurrency: z
      .string()
      .nullable()
      .describe("Set when it differs from `currency`, so that the order has no purchase order."),
    ownDocument: z
      .object({ id: z.uuid(), number: z.string(), hasGoodsToReceive: z.boolean() })
      .nullable()
      .describe("The viewer's sales order or purchase order."),
    lines: z.array(
      pricedLineSchema.extend({
        orderedQty: z.string(),
        listingId: z.uuid().nullable(),
        sellerProduct: ownProductSchema.nullable().describe("Null for the buyer.")
      })
    ),
    events: z.array(orderEventSchema),
    invoices: z.array(orderInvoiceSchema),
    rating: ratingInputSchema.nullable()
  })
  .meta({ id: "OrderDetail" });
export type OrderDetail = z.infer<typeof orderDetailSchema>;

export interface NewOrderLine extends PricingLine {
  listingId: string | null;
  sellerProductId: string | null;
  /** The buyer's product, which goes on the purchase order. */
  buyerProductId: string | null;
  /** The buyer's units in one of the seller's. */
  unitsPerPack: string;
  description: string;
}

export interface OrderLine extends NewOrderLine {
  lineNumber: number;
  salesLineNumber: number | null;
  orderedQty: string;
  sellerProductName: string | null;
}

export interface OrderRecord
  extends
    OrderSummary,
    Pick<
      OrderDetail,
      | "subtotal"
      | "tax"
      | "address"
      | "note"
      | "trackingNote"
      | "pricesIncludeTax"
      | "hasBuyerPrices"
      | "sellerLocationId"
      | "purchaseOrderNumber"
      | "buyerCurrency"
    > {
  seller: DocumentOwner;
  buyerBusiness: DocumentOwner | null;
  buyerUserId: string;
  buyerLocationId: string | null;
  salesOrderId: string | null;
  purchaseOrderId: string | null;
  conversationId: string;
  lines: OrderLine[];
}

export interface StatusChange extends Pick<OrderEvent, "party" | "note"> {
  status: OrderStatus;
}

export const orderListQuerySchema = pageQuerySchema.extend({
  status: z.enum(ORDER_STATUSES).optional()
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const productMatchResultSchema = z.object({
  product: ownProductSchema.nullable(),
  unitsPerPack: z.string()
});
export type ProductMatch = z.infer<typeof productMatchResultSchema>;

export const cartPreviewSchema = z
  .object({
    ...totalsShape,
    currency: z.string(),
    pricesIncludeTax: z.boolean(),
    lines: z.array(
      z.object({
        listing: listingSummarySchema,
        qty: z.string(),
        ...totalsShape,
        match: productMatchResultSchema.nullable().describe("Null until the buyer has matched it.")
      })
    ),
    unavailableListingIds: z.array(z.uuid()),
    collectionPoints: z.array(z.object({ id: z.uuid(), name: z.string(), address: z.string() }))
  })
  .meta({ id: "CartPreview" });
export type CartPreview = z.infer<typeof cartPreviewSchema>;

export const tradeLinkSchema = z
  .object({
    canSend: z.boolean().describe("Whether the document can be sent on Tradehall now."),
    isSent: z.boolean(),
    order: orderSummarySchema.nullable(),
    shippedLines: z.array(lineQuantitySchema).nullable().describe("On a shipped purchase order.")
  })
  .meta({ id: "TradeLink" });
export type TradeLink = z.infer<typeof tradeLinkSchema>;
