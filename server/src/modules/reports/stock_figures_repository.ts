import { getCurrencyDigits } from "@tradehall/shared";
import { queryRow, queryRows } from "../../db/query";
import type { ReportRow } from "./report_schemas";
import type { ReportScope } from "./report_scope";

export interface ProductStock {
  name: string;
  category: string;
  product: NonNullable<ReportRow["product"]>;
  quantity: string;
  value: string;
  /** Whether any of the open locations is at or below the reorder level. */
  isLow: boolean;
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

export function selectProductStock(scope: ReportScope): Promise<ProductStock[]> {
  return queryRows(
    scope.database,
    `SELECT product.name, product.category,
       json_build_object('id', product.id, 'icon', product.icon, 'unit', product.unit) AS product,
       trim_scale(coalesce(holding.quantity, 0)) AS quantity, coalesce(holding.value, 0) AS value,
       product.reorder_level IS NOT NULL AND NOT product.is_archived AND EXISTS (
         SELECT FROM locations location
         LEFT JOIN stock_levels level
           ON level.product_id = product.id AND level.location_id = location.id
         WHERE location.id = ANY($2) AND NOT location.is_archived
           AND coalesce(level.quantity, 0) <= product.reorder_level
       ) AS is_low
     FROM products product
     LEFT JOIN (${HOLDINGS}) holding ON holding.id = product.id
     WHERE product.business_id = $1 AND product.tracks_inventory
     ORDER BY value DESC, product.name, product.id`,
    toHoldingParameters(scope)
  );
}
