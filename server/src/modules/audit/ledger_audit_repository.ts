import { queryOptionalRow, queryRow, queryRows, type Database } from "../../db/query";

export async function selectBusinessCurrency(
  database: Database,
  businessId: string
): Promise<string | undefined> {
  const business = await queryOptionalRow<{ currency: string }>(
    database,
    "SELECT currency FROM businesses WHERE id = $1",
    [businessId]
  );
  return business?.currency;
}

export function selectUnbalancedEntries(
  database: Database,
  businessId: string
): Promise<{ entryId: string; difference: string }[]> {
  return queryRows(
    database,
    `SELECT entry_id, sum(amount) AS difference FROM journal_lines
     WHERE business_id = $1 GROUP BY entry_id HAVING sum(amount) <> 0`,
    [businessId]
  );
}

export function selectMismatchedStockLevels(
  database: Database,
  businessId: string
): Promise<{ productId: string; locationId: string; quantity: string; moveTotal: string }[]> {
  return queryRows(
    database,
    `SELECT product_id, location_id, coalesce(quantity, 0) AS quantity, coalesce(move_total, 0) AS move_total
     FROM (SELECT * FROM stock_levels WHERE business_id = $1) level
     FULL JOIN (SELECT product_id, location_id, sum(delta) AS move_total FROM stock_moves
                WHERE business_id = $1 GROUP BY product_id, location_id) move USING (product_id, location_id)
     WHERE coalesce(quantity, 0) <> coalesce(move_total, 0)`,
    [businessId]
  );
}

export async function selectStockValue(
  database: Database,
  businessId: string,
  currencyDigits: number
): Promise<string> {
  const { stockValue } = await queryRow<{ stockValue: string }>(
    database,
    `SELECT coalesce(sum(round(quantity * cost, $2)), 0) AS stock_value
     FROM (SELECT product_id, sum(quantity) AS quantity FROM stock_levels
           WHERE business_id = $1 GROUP BY product_id) holding
     JOIN products ON products.id = holding.product_id`,
    [businessId, currencyDigits]
  );
  return stockValue;
}

/** Net of refunds. */
export function selectSalesTotals(
  database: Database,
  businessId: string
): Promise<{ subtotal: string; tax: string }> {
  return queryRow(
    database,
    `SELECT coalesce(sum(subtotal), 0) AS subtotal, coalesce(sum(tax), 0) AS tax
     FROM (SELECT subtotal, tax FROM sales WHERE business_id = $1
           UNION ALL
           SELECT -subtotal, -tax FROM refunds WHERE business_id = $1) record`,
    [businessId]
  );
}

/** Net of refunds. `cashShortfall` is what tenders and counted drawers lack. */
export function selectPaymentTotals(
  database: Database,
  businessId: string
): Promise<{ card: string; cashShortfall: string; unpaidTips: string }> {
  return queryRow(
    database,
    `SELECT coalesce(sum(amount) FILTER (WHERE method = 'card'), 0) AS card,
       (SELECT coalesce(sum(tip), 0) FROM sales WHERE business_id = $1)
         + (SELECT coalesce(sum(amount), 0) FROM cash_movements
            WHERE business_id = $1 AND counterpart = 'tips') AS unpaid_tips,
       (SELECT coalesce(sum(total + tip), 0) FROM sales WHERE business_id = $1)
         - coalesce(sum(amount) FILTER (WHERE amount > 0), 0)
         + (SELECT coalesce(sum(expected_cash - counted_cash), 0)
            FROM shifts JOIN shift_cash ON shift_id = id WHERE business_id = $1) AS cash_shortfall
     FROM shift_payments WHERE business_id = $1`,
    [businessId]
  );
}
