import { getCurrencyDigits } from "@tradehall/shared";
import { queryRow } from "../../db/query";
import type { ReportRow } from "./report_schemas";
import type { ReportScope } from "./report_scope";

export interface ProductStock {
  name: string;
  product: NonNullable<ReportRow["product"]>;
  quantity: string;
  value: string;
}

/** The first `rows` of a list. `rowCount` and `value` are those of the whole list. */
export interface StockList {
  rows: ProductStock[];
  rowCount: number;
  value: string;
}

export interface StockFigures {
  held: StockList;
  /** The products that are at or below the reorder level at any of the open locations. */
  low: StockList;
  categories: { category: string; value: string }[];
}

// A value is rounded once for each product, as the inventory account's is.
const HOLDINGS = `
  SELECT product.id, sum(level.quantity) AS quantity,
    round(sum(level.quantity) * product.cost, $3) AS value
  FROM products product
  JOIN stock_levels level ON level.product_id = product.id AND level.location_id = ANY($2)
  WHERE product.business_id = $1
  GROUP BY product.id`;

function toHoldingParameters({ business, locationIds }: ReportScope): unknown[] {
  return [business.id, locationIds, getCurrencyDigits(business.currency)];
}

export async function selectStockValue(scope: ReportScope): Promise<string> {
  const { value } = await queryRow<{ value: string }>(
    scope.database,
    `SELECT coalesce(sum(value), 0) AS value FROM (${HOLDINGS}) holding`,
    toHoldingParameters(scope)
  );
  return value;
}

function buildStockList(condition: string, order: string): string {
  return `
    SELECT json_build_object('rowCount', count(*), 'value', coalesce(sum(value), 0)::text, 'rows', ARRAY(
      SELECT json_build_object('name', name, 'quantity', trim_scale(quantity)::text, 'value', value::text,
        'product', json_build_object('id', id, 'icon', icon, 'unit', unit))
      FROM (SELECT * FROM stock WHERE ${condition} ORDER BY ${order} LIMIT $4) first_rows))
    FROM stock WHERE ${condition}`;
}

/** A null `rowLimit` selects whole lists. */
export function selectStockFigures(
  scope: ReportScope,
  rowLimit: number | null
): Promise<StockFigures> {
  return queryRow(
    scope.database,
    `WITH stock AS (
       SELECT product.id, product.name, category, icon, unit, coalesce(sum(quantity), 0) AS quantity,
         round(coalesce(sum(quantity), 0) * cost, $3) AS value,
         NOT product.is_archived
           AND min(coalesce(quantity, 0)) FILTER (WHERE NOT location.is_archived) <= reorder_level AS is_low
       FROM products product
       JOIN locations location ON location.id = ANY($2)
       LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = location.id
       WHERE product.business_id = $1 AND tracks_inventory
       GROUP BY product.id
     )
     SELECT (${buildStockList("quantity <> 0", "value DESC, name, id")}) AS held,
       (${buildStockList("is_low", "value, name DESC, id DESC")}) AS low,
       array_to_json(ARRAY(
         SELECT json_build_object('category', category, 'value', sum(value)::text)
         FROM stock WHERE quantity <> 0 GROUP BY category ORDER BY sum(value) DESC, category)) AS categories`,
    [...toHoldingParameters(scope), rowLimit]
  );
}
