import { queryOptionalRow, queryRow, queryRows, type Database } from "../../db/query";
import type {
  OperationLine,
  OperationSummary,
  StockMoveItem,
  StockSummary
} from "./stock_control_schemas";
import type { TimeKey } from "../../http/pagination";

const SELECT_OPERATIONS = `
  SELECT operation.id, operation.kind, operation.location_id, operation.to_location_id,
    operation.reason, operation.note, operation.occurred_at, users.name AS user_name,
    location.name AS location_name, destination.name AS to_location_name,
    line.line_count, line.first_product_name
  FROM stock_operations operation
  JOIN users ON users.id = operation.user_id
  JOIN locations location ON location.id = operation.location_id
  LEFT JOIN locations destination ON destination.id = operation.to_location_id
  CROSS JOIN LATERAL (
    SELECT count(*)::integer AS line_count, min(products.name) AS first_product_name
    FROM stock_operation_lines JOIN products ON products.id = product_id
    WHERE operation_id = operation.id
  ) line`;

export function selectOperation(
  database: Database,
  businessId: string,
  operationId: string
): Promise<OperationSummary | null> {
  return queryOptionalRow(
    database,
    `${SELECT_OPERATIONS} WHERE operation.business_id = $1 AND operation.id = $2`,
    [businessId, operationId]
  );
}

export function selectOperationPage(
  database: Database,
  businessId: string,
  locationId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<OperationSummary[]> {
  return queryRows(
    database,
    `${SELECT_OPERATIONS}
     WHERE operation.business_id = $1 AND $2 IN (operation.location_id, operation.to_location_id)
       AND ($3::timestamptz IS NULL OR (operation.occurred_at, operation.id) < ($3, $4))
     ORDER BY operation.occurred_at DESC, operation.id DESC
     LIMIT $5`,
    [businessId, locationId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** Lines that changed stock come first. */
export function selectOperationLines(
  database: Database,
  operationId: string
): Promise<OperationLine[]> {
  return queryRows(
    database,
    `SELECT product_id, name, unit, qty, delta
     FROM stock_operation_lines JOIN products ON products.id = product_id
     WHERE operation_id = $1
     ORDER BY coalesce(delta, 0) = 0, lower(name)`,
    [operationId]
  );
}

export async function selectOperationValueChange(
  database: Database,
  businessId: string,
  operationId: string
): Promise<string> {
  const { valueChange } = await queryRow<{ valueChange: string }>(
    database,
    `SELECT coalesce(sum(line.amount), 0) AS value_change
     FROM journal_entries entry JOIN journal_lines line ON line.entry_id = entry.id
     WHERE entry.business_id = $1 AND entry.source_kind = 'stockOperation' AND entry.source_id = $2
       AND line.account_key = 'inventory'`,
    [businessId, operationId]
  );
  return valueChange;
}

export function selectStockMovePage(
  database: Database,
  productId: string,
  locationIds: string[],
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<StockMoveItem[]> {
  return queryRows(
    database,
    `SELECT move.id, move.delta, move.reason, move.occurred_at, location.name AS location_name,
       operation.id AS operation_id,
       CASE
         WHEN move.is_cancellation THEN 'cancellation'
         WHEN move.reference_id = move.product_id THEN 'opening'
         WHEN operation.kind = 'count' THEN 'count'
         ELSE operation.reason
       END AS adjustment_cause
     FROM stock_moves move
     JOIN locations location ON location.id = move.location_id
     LEFT JOIN stock_operations operation
       ON operation.business_id = move.business_id AND operation.id = move.reference_id
     WHERE move.product_id = $1 AND move.location_id = ANY($2)
       AND ($3::timestamptz IS NULL OR (move.occurred_at, move.id) < ($3, $4))
     ORDER BY move.occurred_at DESC, move.id DESC
     LIMIT $5`,
    [productId, locationIds, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** The counts leave archived products out. The value includes them, as the ledger does. */
export function selectStockSummary(
  database: Database,
  businessId: string,
  locationId: string
): Promise<Required<StockSummary>> {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE NOT is_archived)::integer AS product_count,
       count(*) FILTER (WHERE NOT is_archived AND coalesce(quantity, 0) <= reorder_level)::integer
         AS low_stock_count,
       count(*) FILTER (WHERE NOT is_archived AND coalesce(quantity, 0) <= 0)::integer
         AS sold_out_count,
       coalesce(sum(quantity * cost), 0) AS stock_value
     FROM products product
     LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = $2
     WHERE product.business_id = $1 AND tracks_inventory`,
    [businessId, locationId]
  );
}
