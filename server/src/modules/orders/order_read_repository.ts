import type { OrderStatus, RatingInput } from "@tradehall/shared";
import { queryOptionalRow, queryRow, queryRows, type Database } from "../../db/query";
import type { OrderEvent, OrderInvoice, OrderRecord, OrderSummary } from "./order_schemas";

const SUMMARY_COLUMNS = `
  market.id, market.number, market.status, fulfilment_method, seller.id AS seller_id, seller.name AS seller_name,
  buyer_business_id, coalesce(buyer.name, person.name) AS buyer_name, market.currency, market.total, market.created_at,
  (SELECT count(*)::int FROM market_order_lines WHERE order_id = market.id AND qty > 0) AS line_count`;

const FROM_ORDERS = `
  FROM market_orders market
  JOIN businesses seller ON seller.id = seller_business_id
  JOIN users person ON person.id = buyer_user_id
  LEFT JOIN businesses buyer ON buyer.id = buyer_business_id`;

export function selectOrder(database: Database, orderId: string): Promise<OrderRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, subtotal, tax, market.address, note, tracking_note, market.prices_include_tax,
       has_buyer_prices, seller_location_id, buyer_user_id, buyer_location_id, sales_order_id, purchase_order_id,
       conversation_id,
       CASE WHEN purchase_order_id IS NULL THEN buyer.currency END AS buyer_currency,
       json_build_object('id', seller.id, 'timeZone', seller.time_zone) AS seller,
       CASE WHEN buyer.id IS NOT NULL
         THEN json_build_object('id', buyer.id, 'timeZone', buyer.time_zone) END AS buyer_business,
       (SELECT number FROM documents WHERE id = purchase_order_id) AS purchase_order_number,
       (SELECT json_agg(json_build_object(
          'lineNumber', line.line_number, 'salesLineNumber', sales_line_number, 'listingId', listing_id,
          'sellerProductId', seller_product_id, 'sellerProductName', product.name,
          'buyerProductId', purchase_line.product_id, 'unitsPerPack', coalesce(units_per_pack, 1)::text,
          'description', line.description, 'orderedQty', ordered_qty::text, 'qty', line.qty::text,
          'unitPrice', line.unit_price::text, 'taxRate', line.tax_rate::text, 'discountPct', line.discount_pct::text
        ) ORDER BY line.line_number)
        FROM market_order_lines line
        LEFT JOIN products product ON product.id = seller_product_id
        LEFT JOIN document_lines purchase_line
          ON purchase_line.document_id = purchase_order_id AND purchase_line.line_number = line.line_number
        WHERE order_id = market.id) AS lines
     ${FROM_ORDERS} WHERE market.id = $1`,
    [orderId]
  );
}

/** `documentId` is a sales order or a purchase order. */
export async function selectOrderIdOfDocument(
  database: Database,
  documentId: string | null
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ id: string }>(
    database,
    "SELECT id FROM market_orders WHERE sales_order_id = $1 OR purchase_order_id = $1",
    [documentId]
  );
  return row?.id;
}

/** `locationIds` are the locations whose orders the viewer may see. */
export type OrderScope =
  | { party: "seller"; businessId: string; locationIds: string[] }
  | { party: "buyer"; userId: string; locationIds: string[] };

const SCOPE_CONDITIONS = {
  seller:
    "seller_business_id = $1 AND (seller_location_id IS NULL OR seller_location_id = ANY($2))",
  buyer: "(buyer_user_id = $1 AND buyer_business_id IS NULL OR buyer_location_id = ANY($2))"
};

function toScopeValues(scope: OrderScope): unknown[] {
  return [scope.party === "seller" ? scope.businessId : scope.userId, scope.locationIds];
}

export function selectOrderPage(
  database: Database,
  scope: OrderScope,
  status: OrderStatus | undefined,
  beforeNumber: number | null,
  rowLimit: number
): Promise<OrderSummary[]> {
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} ${FROM_ORDERS}
     WHERE ${SCOPE_CONDITIONS[scope.party]}
       AND ($3::text IS NULL OR market.status = $3) AND ($4::integer IS NULL OR market.number < $4)
     ORDER BY market.number DESC LIMIT $5`,
    [...toScopeValues(scope), status, beforeNumber, rowLimit]
  );
}

export function selectOpenOrderCounts(
  database: Database,
  scope: OrderScope
): Promise<{ placedOrderCount: number; confirmedOrderCount: number }> {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE status = 'placed')::int AS placed_order_count,
       count(*) FILTER (WHERE status = 'confirmed')::int AS confirmed_order_count
     FROM market_orders WHERE ${SCOPE_CONDITIONS[scope.party]}`,
    toScopeValues(scope)
  );
}

export function selectOrderEvents(database: Database, orderId: string): Promise<OrderEvent[]> {
  return queryRows(
    database,
    `SELECT status, party, note, occurred_at FROM market_order_events WHERE order_id = $1
     ORDER BY array_position('{placed,confirmed,shipped,delivered,cancelled}', status)`,
    [orderId]
  );
}

export function selectOrderInvoices(database: Database, orderId: string): Promise<OrderInvoice[]> {
  return queryRows(
    database,
    `SELECT id, number, status, total FROM trade_documents JOIN documents ON id = document_id
     WHERE order_id = $1 ORDER BY issued_at, number`,
    [orderId]
  );
}

export function selectOrderRating(
  database: Database,
  orderId: string
): Promise<RatingInput | null> {
  return queryOptionalRow(database, "SELECT stars, comment FROM ratings WHERE order_id = $1", [
    orderId
  ]);
}
