import { queryOptionalRow, queryRows, type Database } from "../../db/query";
import type { Sale, SaleSummary } from "./sale_schemas";

const SUMMARY_COLUMNS = `
  sale.id, sale.location_id, sale.number, sale.total, sale.created_at,
  (SELECT coalesce(json_agg(
      json_build_object('method', method, 'amount', amount::text) ORDER BY line_number), '[]')
   FROM sale_tenders WHERE sale_id = sale.id) AS tenders`;

export function selectSale(
  database: Database,
  businessId: string,
  saleId: string
): Promise<Sale | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, sale.user_id, cashier.name AS cashier_name, sale.prices_include_tax,
       sale.subtotal, sale.tax, sale.cash_received,
       (SELECT json_agg(json_build_object(
           'productId', product_id, 'description', description, 'qty', qty::text,
           'unitPrice', unit_price::text, 'taxRate', tax_rate::text,
           'discountPct', discount_pct::text, 'discountAmount', discount_amount::text
         ) ORDER BY line_number)
        FROM sale_lines WHERE sale_id = sale.id) AS lines
     FROM sales sale
     JOIN users cashier ON cashier.id = sale.user_id
     WHERE sale.business_id = $1 AND sale.id = $2`,
    [businessId, saleId]
  );
}

export function selectSalePage(
  database: Database,
  locationId: string,
  afterKey: [createdAt: string, id: string] | null,
  rowLimit: number
): Promise<SaleSummary[]> {
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} FROM sales sale
     WHERE sale.location_id = $1
       AND ($2::timestamptz IS NULL OR (sale.created_at, sale.id) < ($2, $3))
     ORDER BY sale.created_at DESC, sale.id DESC
     LIMIT $4`,
    [locationId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}
