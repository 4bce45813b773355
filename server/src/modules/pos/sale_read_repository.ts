import {
  prepareStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import { buildNameCondition, selectIdsByName } from "../../db/search_repository";
import type { Sale, SaleListQuery, SaleSummary } from "./sale_schemas";
import type { TimeKey } from "../../http/pagination";

export type StoredSaleLine = Sale["lines"][number] & { unitCost: string };
export type StoredSale = Omit<Sale, "lines"> & { lines: StoredSaleLine[] };

const SUMMARY_COLUMNS = `
  sale.id, sale.location_id, sale.number, sale.total, sale.created_at,
  (SELECT name FROM contacts WHERE id = sale.contact_id) AS contact_name,
  (SELECT coalesce(sum(total), 0) FROM refunds WHERE sale_id = sale.id) AS refunded_total,
  (SELECT coalesce(json_agg(
      json_build_object('method', method, 'amount', amount::text) ORDER BY line_number), '[]')
   FROM sale_tenders WHERE sale_id = sale.id) AS tenders`;

export function selectSale(
  database: Database,
  businessId: string,
  saleId: string
): Promise<StoredSale | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, sale.user_id, cashier.name AS cashier_name, sale.prices_include_tax,
       sale.subtotal, sale.tax, sale.tip, sale.cash_received, sale.contact_id, false AS is_held,
       (SELECT json_agg(json_build_object(
           'productId', product_id, 'description', description, 'qty', qty::text,
           'unitPrice', unit_price::text, 'taxRate', tax_rate::text,
           'discountPct', discount_pct::text, 'discountAmount', discount_amount::text,
           'unitCost', unit_cost::text, 'tax', tax::text, 'total', (subtotal + tax)::text,
           'refundedQty', (SELECT coalesce(sum(qty), 0)::text FROM refund_lines
                           WHERE sale_id = line.sale_id AND line_number = line.line_number)
         ) ORDER BY line_number)
        FROM sale_lines line WHERE sale_id = sale.id) AS lines,
       (SELECT coalesce(json_agg(json_build_object(
           'id', id, 'total', total::text, 'accountAmount', account_amount::text, 'method', method,
           'restocksItems', restocks_items, 'note', note,
           'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
         ) ORDER BY created_at, id), '[]')
        FROM refunds WHERE sale_id = sale.id) AS refunds
     FROM sales sale
     JOIN users cashier ON cashier.id = sale.user_id
     WHERE sale.business_id = $1 AND sale.id = $2`,
    [businessId, saleId]
  );
}

const SELECT_LATEST_SALES = prepareStatement(
  `SELECT ${SUMMARY_COLUMNS} FROM sales sale WHERE sale.location_id = $1
   ORDER BY sale.created_at DESC, sale.id DESC LIMIT $2`
);

/** A search matches part of the number, the total, a description or the customer's name. */
export async function selectSalePage(
  database: Database,
  businessId: string,
  { locationId, search }: SaleListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<SaleSummary[]> {
  if (!search && !afterKey) return queryRows(database, SELECT_LATEST_SALES, [locationId, rowLimit]);
  const contactIds = await selectIdsByName(database, "contacts", businessId, search);
  // Totals are stored with a decimal point.
  const totalPattern = /^\d+,\d+$/.test(search)
    ? toContainsPattern(search.replace(",", "."))
    : null;
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} FROM sales sale
     WHERE sale.location_id = $1
       AND ($2::timestamptz IS NULL OR (sale.created_at, sale.id) < ($2, $3))
       AND (search_text ILIKE $5 OR search_text LIKE $6
         OR ${buildNameCondition("sale.contact_id", "contacts", { ids: "$7", pattern: "$5" })})
     ORDER BY sale.created_at DESC, sale.id DESC
     LIMIT $4`,
    [
      locationId,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit,
      toContainsPattern(search),
      totalPattern,
      contactIds
    ]
  );
}

export function selectAccountSales(
  database: Database,
  contactId: string,
  locationIds: string[],
  rowLimit: number
): Promise<SaleSummary[]> {
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} FROM sales sale
     WHERE sale.contact_id = $1 AND sale.location_id = ANY($2)
       AND EXISTS (SELECT FROM sale_tenders WHERE sale_id = sale.id AND method = 'account')
     ORDER BY sale.created_at DESC, sale.id DESC
     LIMIT $3`,
    [contactId, locationIds, rowLimit]
  );
}
