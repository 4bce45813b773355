import type { SourcingQuotationInput } from "@tradehall/shared";
import {
  executeStatement,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { Viewer } from "./request_repository";
import type { QuotationRecord } from "./sourcing_schemas";

/** Returns the quotations of the suppliers that still sell, oldest first. */
export function selectQuotations(
  database: Database,
  { userId, now }: Viewer,
  requestId: string
): Promise<QuotationRecord[]> {
  return queryRows(
    database,
    `SELECT quotation.id, seller.id AS seller_id, quotation.currency, quotation.prices_include_tax,
       lead_day_count, valid_until, note, order_id,
       valid_until < ($2::timestamptz AT TIME ZONE seller.time_zone)::date
         OR quotation.currency <> seller.currency AS is_expired,
       quotation.author_user_id IN (SELECT id FROM hidden_user_ids($1)) AS is_hidden,
       (SELECT json_agg(json_build_object('lineNumber', line.line_number, 'description', requested.description,
          'qty', requested.qty::text, 'unit', requested.unit, 'unitPrice', line.unit_price::text,
          'taxRate', line.tax_rate::text, 'discountPct', '0',
          'product', (SELECT json_build_object('id', id, 'name', name) FROM products WHERE id = line.product_id))
          ORDER BY line.line_number)
        FROM sourcing_quotation_lines line
        JOIN sourcing_request_lines requested ON requested.request_id = $3 AND requested.line_number = line.line_number
        WHERE line.quotation_id = quotation.id) AS lines
     FROM sourcing_quotations quotation
     JOIN businesses seller ON seller.id = quotation.seller_business_id
     WHERE quotation.request_id = $3 AND seller.id IN (SELECT id FROM open_sellers)
     ORDER BY quotation.created_at, quotation.id`,
    [userId, now, requestId]
  );
}

export async function insertQuotation(
  transaction: Transaction,
  { business, userId }: Member,
  quotation: SourcingQuotationInput & { id: string; requestId: string },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO sourcing_quotations (id, request_id, seller_business_id, author_user_id, currency,
       prices_include_tax, lead_day_count, valid_until, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7::numeric, $8, $9, $10)`,
    [
      quotation.id,
      quotation.requestId,
      business.id,
      userId,
      business.currency,
      business.pricesIncludeTax,
      quotation.leadDayCount,
      quotation.validUntil,
      quotation.note,
      now
    ]
  );
  await executeStatement(
    transaction,
    `INSERT INTO sourcing_quotation_lines (quotation_id, line_number, unit_price, tax_rate, product_id)
     SELECT $1, * FROM unnest($2::smallint[], $3::numeric[], $4::numeric[], $5::uuid[])`,
    [
      quotation.id,
      ...toColumns(quotation.lines, ["lineNumber", "unitPrice", "taxRate", "productId"])
    ]
  );
}

export async function deleteQuotation(
  transaction: Transaction,
  requestId: string,
  sellerId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM sourcing_quotations WHERE request_id = $1 AND seller_business_id = $2",
    [requestId, sellerId]
  );
}

export async function updateQuotationOrder(
  transaction: Transaction,
  quotationId: string,
  orderId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE sourcing_quotations SET order_id = $2 WHERE id = $1",
    [quotationId, orderId]
  );
}
