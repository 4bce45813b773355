import {
  executeStatement,
  prepareStatement,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { StockCount, StockLevel, StockMove } from "./stock_schemas";

const SELECT_STOCK_LEVELS = prepareStatement(
  `SELECT product_id, location_id, quantity, count_id, counted_at
   FROM stock_levels WHERE product_id = ANY($1)`
);

export function selectStockLevels(database: Database, productIds: string[]): Promise<StockLevel[]> {
  return queryRows(database, SELECT_STOCK_LEVELS, [productIds]);
}

const INSERT_STOCK_MOVES = prepareStatement(`
  WITH move AS (
    INSERT INTO stock_moves (business_id, reason, reference_id, occurred_at, is_cancellation,
      product_id, location_id, delta)
    SELECT $1, * FROM unnest($2::text[], $3::uuid[], $4::timestamptz[], $5::boolean[],
      $6::uuid[], $7::uuid[], $8::numeric[])
    RETURNING product_id, location_id, delta
  )
  INSERT INTO stock_levels AS level (business_id, product_id, location_id, quantity)
  SELECT $1, product_id, location_id, sum(delta) FROM move GROUP BY product_id, location_id
  ON CONFLICT (product_id, location_id) DO UPDATE SET quantity = level.quantity + excluded.quantity`);

/** Writes the moves and adds them to the levels in one statement. */
export async function insertStockMoves(
  transaction: Transaction,
  businessId: string,
  moves: StockMove[]
): Promise<void> {
  await executeStatement(transaction, INSERT_STOCK_MOVES, [
    businessId,
    ...toColumns(moves, [
      "reason",
      "referenceId",
      "occurredAt",
      "isCancellation",
      "productId",
      "locationId",
      "delta"
    ])
  ]);
}

/** Returns, for each line, the counted quantity plus the later moves, less the current level. */
export function selectCountDifferences(
  transaction: Transaction,
  count: StockCount
): Promise<{ productId: string; delta: string; occurredAt: string }[]> {
  return queryRows(
    transaction,
    `SELECT line.product_id, line.counted_at AS occurred_at,
       line.qty + later.delta - coalesce(level.quantity, 0) AS delta
     FROM unnest($2::uuid[], $3::numeric[], $4::timestamptz[]) AS line (product_id, qty, counted_at)
     LEFT JOIN stock_levels level ON level.product_id = line.product_id AND level.location_id = $1
     CROSS JOIN LATERAL (
       SELECT coalesce(sum(delta), 0) AS delta FROM stock_moves
       WHERE product_id = line.product_id AND location_id = $1 AND occurred_at > line.counted_at
     ) later`,
    [count.locationId, ...toColumns(count.lines, ["productId", "qty", "countedAt"])]
  );
}

export async function updateLatestCounts(
  transaction: Transaction,
  businessId: string,
  count: StockCount
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO stock_levels (business_id, location_id, count_id, quantity, product_id, counted_at)
     SELECT $1, $2, $3, 0, * FROM unnest($4::uuid[], $5::timestamptz[])
     ON CONFLICT (product_id, location_id)
     DO UPDATE SET count_id = excluded.count_id, counted_at = excluded.counted_at`,
    [businessId, count.locationId, count.id, ...toColumns(count.lines, ["productId", "countedAt"])]
  );
}
