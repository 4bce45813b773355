import type { FulfilmentMethod, Totals } from "@tradehall/shared";
import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { NewOrderLine, OrderLine, StatusChange } from "./order_schemas";

export interface NewOrderRow extends Totals {
  id: string;
  sellerId: string;
  sellerLocationId: string | null;
  buyerUserId: string;
  buyerBusinessId: string | null;
  buyerLocationId: string | null;
  purchaseOrderId: string | null;
  hasBuyerPrices: boolean;
  conversationId: string;
  fulfilmentMethod: FulfilmentMethod;
  address: string;
  note: string;
  currency: string;
  pricesIncludeTax: boolean;
  lines: NewOrderLine[];
}

export async function insertOrder(
  transaction: Transaction,
  order: NewOrderRow,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO market_orders (id, seller_business_id, seller_location_id, buyer_user_id, buyer_business_id,
       buyer_location_id, purchase_order_id, has_buyer_prices, conversation_id, fulfilment_method, address, note,
       currency, prices_include_tax, subtotal, tax, total, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)`,
    [
      order.id,
      order.sellerId,
      order.sellerLocationId,
      order.buyerUserId,
      order.buyerBusinessId,
      order.buyerLocationId,
      order.purchaseOrderId,
      order.hasBuyerPrices,
      order.conversationId,
      order.fulfilmentMethod,
      order.address,
      order.note,
      order.currency,
      order.pricesIncludeTax,
      order.subtotal,
      order.tax,
      order.total,
      now
    ]
  );
  await executeStatement(
    transaction,
    `INSERT INTO market_order_lines (order_id, listing_id, seller_product_id, description, ordered_qty, qty,
       unit_price, tax_rate, discount_pct, line_number)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::numeric[], $5::numeric[],
       $6::numeric[], $7::numeric[], $8::numeric[]) WITH ORDINALITY`,
    [
      order.id,
      ...toColumns(order.lines, [
        "listingId",
        "sellerProductId",
        "description",
        "qty",
        "unitPrice",
        "taxRate",
        "discountPct"
      ])
    ]
  );
}

/** Sets the order's status and adds the step to its timeline. */
export async function insertOrderEvent(
  transaction: Transaction,
  orderId: string,
  { status, party, note }: StatusChange,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH changed AS (UPDATE market_orders SET status = $2 WHERE id = $1)
     INSERT INTO market_order_events (order_id, status, party, note, occurred_at) VALUES ($1, $2, $3, $4, $5)`,
    [orderId, status, party, note, now]
  );
}

export async function updateSellerContact(
  transaction: Transaction,
  orderId: string,
  contactId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE market_orders SET seller_contact_id = $2 WHERE id = $1",
    [orderId, contactId]
  );
}

export async function updateConfirmedOrder(
  transaction: Transaction,
  orderId: string,
  confirmed: Totals & { salesOrderId: string; locationId: string; lines: OrderLine[] }
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH changed AS (
       UPDATE market_orders SET sales_order_id = $2, seller_location_id = $3, subtotal = $4, tax = $5, total = $6
       WHERE id = $1
     )
     UPDATE market_order_lines line
     SET sales_line_number = input.sales_line_number, seller_product_id = input.product_id,
       qty = input.qty, tax_rate = input.tax_rate
     FROM unnest($7::smallint[], $8::smallint[], $9::uuid[], $10::numeric[], $11::numeric[])
       AS input (line_number, sales_line_number, product_id, qty, tax_rate)
     WHERE line.order_id = $1 AND line.line_number = input.line_number`,
    [
      orderId,
      confirmed.salesOrderId,
      confirmed.locationId,
      confirmed.subtotal,
      confirmed.tax,
      confirmed.total,
      ...toColumns(confirmed.lines, [
        "lineNumber",
        "salesLineNumber",
        "sellerProductId",
        "qty",
        "taxRate"
      ])
    ]
  );
}

export async function updateTrackingNote(
  transaction: Transaction,
  orderId: string,
  trackingNote: string
): Promise<void> {
  await executeStatement(transaction, "UPDATE market_orders SET tracking_note = $2 WHERE id = $1", [
    orderId,
    trackingNote
  ]);
}
