import type Big from "big.js";
import type { Transaction } from "../../db/query";
import { findLevel, type LockedStock } from "./locked_stock";
import { createMoveBatch } from "./move_batch";
import { selectCountDifferences, updateLatestCounts } from "./stock_repository";
import type { CountedQuantity, StockCount } from "./stock_schemas";

interface CountResult {
  /** The caller must post it to the inventory account. */
  valueChange: Big;
  /** Omits products that a later count has already set, or that no longer track inventory. */
  deltasByProductId: Map<string, string>;
}

/** Counts with the same time are ordered by id, so that the order of arrival never matters. */
function isLatestCount(stock: LockedStock, count: StockCount, line: CountedQuantity): boolean {
  const level = findLevel(stock, line.productId, count.locationId);
  if (!level?.countId || !level.countedAt) return true;
  const differenceMs = line.countedAt.getTime() - Date.parse(level.countedAt);
  return differenceMs === 0 ? count.id > level.countId : differenceMs > 0;
}

/** Sets each level to the counted quantity plus the moves that occurred after it was counted. */
export async function applyStockCount(
  transaction: Transaction,
  stock: LockedStock,
  count: StockCount
): Promise<CountResult> {
  const lines = count.lines.filter(
    line => stock.getProduct(line.productId).tracksInventory && isLatestCount(stock, count, line)
  );
  const differences = await selectCountDifferences(transaction, { ...count, lines });
  const batch = createMoveBatch(stock);
  const valueChange = batch.addMoves(
    differences.map(({ productId, delta, occurredAt }) => ({
      productId,
      locationId: count.locationId,
      delta,
      reason: "adjust",
      referenceId: count.id,
      occurredAt: new Date(occurredAt),
      isCancellation: false
    }))
  );
  await batch.writeMoves(transaction);
  await updateLatestCounts(transaction, stock.business.id, { ...count, lines });
  return {
    valueChange,
    deltasByProductId: new Map(differences.map(({ productId, delta }) => [productId, delta]))
  };
}
