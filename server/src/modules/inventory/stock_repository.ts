import {
  executeStatement,
  prepareStatement,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { StockEvent, StockLevel } from "./stock_schemas";

const SELECT_STOCK_LEVELS = prepareStatement(
  "SELECT product_id, location_id, quantity FROM stock_levels WHERE product_id = ANY($1)"
);

export function selectStockLevels(database: Database, productIds: string[]): Promise<StockLevel[]> {
  return queryRows(database, SELECT_STOCK_LEVELS, [productIds]);
}

const INSERT_STOCK_MOVES = prepareStatement(`
  WITH move AS (
    INSERT INTO stock_moves (business_id, reason, reference_id, occurred_at, product_id, location_id, delta)
    SELECT $1, $2, $3, $4, * FROM unnest($5::uuid[], $6::uuid[], $7::numeric[])
    RETURNING product_id, location_id, delta
  )
  INSERT INTO stock_levels AS level (business_id, product_id, location_id, quantity)
  SELECT $1, product_id, location_id, sum(delta) FROM move GROUP BY product_id, location_id
  ON CONFLICT (product_id, location_id) DO UPDATE SET quantity = level.quantity + excluded.quantity`);

/** Writes the moves and adds them to the levels in one statement. */
export async function insertStockMoves(
  transaction: Transaction,
  businessId: string,
  event: StockEvent
): Promise<void> {
  await executeStatement(transaction, INSERT_STOCK_MOVES, [
    businessId,
    event.reason,
    event.referenceId,
    event.occurredAt,
    ...toColumns(event.changes, ["productId", "locationId", "delta"])
  ]);
}
