import { randomUUID } from "node:crypto";
import { findStockShortages, type ProductQuantity } from "@tradehall/shared";
import Big from "big.js";
import type { Database, Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { Business } from "../businesses/business_schemas";
import type { AccountKey } from "../ledger/chart_of_accounts";
import type { JournalEntry } from "../ledger/ledger_schemas";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import type { ProductRecord } from "../products/product_schemas";
import { lockProducts, setProductCosts, type LockedProducts } from "../products/product_service";
import { findLevel, getHolding, type LockedStock } from "./locked_stock";
import { createMoveBatch } from "./move_batch";
import { selectStockLevels } from "./stock_repository";
import type { StockChange, StockEvent, StockLevel, StockMove } from "./stock_schemas";
import { calculateHoldingValue } from "./stock_valuation";

export type { LockedStock };

export function getStockLevels(database: Database, productIds: string[]): Promise<StockLevel[]> {
  return selectStockLevels(database, productIds);
}

export async function lockStock(
  transaction: Transaction,
  business: Business,
  productIds: string[]
): Promise<LockedStock> {
  const products = await lockProducts(transaction, business.id, productIds);
  return loadLockedStock(transaction, business, products, productIds);
}

/** Adds the stock levels to products that are already locked. */
export async function loadLockedStock(
  transaction: Transaction,
  business: Business,
  products: LockedProducts,
  productIds: string[]
): Promise<LockedStock> {
  // A separate statement sees the moves of the transactions that the lock waited for.
  const levelsByProductId = new Map(productIds.map(productId => [productId, [] as StockLevel[]]));
  for (const level of await selectStockLevels(transaction, productIds)) {
    levelsByProductId.get(level.productId)?.push(level);
  }
  return { ...products, business, getLevels: productId => levelsByProductId.get(productId) ?? [] };
}

export function assertTracksInventory({ id, name, tracksInventory }: ProductRecord): void {
  if (tracksInventory) return;
  throw new ApiError("STOCK_NOT_TRACKED", `productId ${id} does not track inventory`, {
    parameters: { name }
  });
}

/** Returns INSUFFICIENT_STOCK if taking `lines` from the location would make a level negative. */
export function findShortageError(
  stock: LockedStock,
  locationId: string,
  lines: readonly ProductQuantity[]
): ApiError | null {
  if (stock.business.allowsNegativeStock) return null;
  const [shortage] = findStockShortages(lines, productId => {
    if (!stock.getProduct(productId).tracksInventory) return null;
    return findLevel(stock, productId, locationId)?.quantity ?? 0;
  });
  if (!shortage) return null;
  const { productId, requestedQuantity, availableQuantity } = shortage;
  return new ApiError(
    "INSUFFICIENT_STOCK",
    `qty ${requestedQuantity} exceeds available quantity ${availableQuantity} for productId ${productId} at locationId ${locationId}`,
    { parameters: { productId, name: stock.getProduct(productId).name, availableQuantity } }
  );
}

function isIncludedInCount(stock: LockedStock, move: StockMove): boolean {
  const countedAt = findLevel(stock, move.productId, move.locationId)?.countedAt;
  return countedAt != null && move.occurredAt <= new Date(countedAt);
}

/**
 * Writes the moves of the products that track inventory, and updates their levels and costs.
 * Returns the change in stock value, which the caller must post to the inventory account.
 *
 * A move dated up to the product's latest count is already part of the counted quantity. An
 * opposite move cancels it, and this function posts that move's value itself.
 */
export async function moveStock(
  transaction: Transaction,
  stock: LockedStock,
  { changes, ...event }: StockEvent
): Promise<Big> {
  const moves = changes
    .filter(change => stock.getProduct(change.productId).tracksInventory)
    .map(change => ({ ...change, ...event, isCancellation: false }));
  const batch = createMoveBatch(stock);
  const valueChange = batch.addMoves(moves);

  const lateMoves = moves.filter(move => isIncludedInCount(stock, move));
  for (const locationId of new Set(lateMoves.map(move => move.locationId))) {
    const referenceId = randomUUID();
    const cancellations = lateMoves
      .filter(move => move.locationId === locationId)
      .map(({ productId, delta, occurredAt }): StockMove => ({
        productId,
        locationId,
        delta: new Big(delta).neg().toFixed(),
        reason: "adjust",
        referenceId,
        occurredAt,
        isCancellation: true
      }));
    await postStockValueChange(transaction, batch.addMoves(cancellations), "stockAdjustments", {
      businessId: stock.business.id,
      locationId,
      sourceKind: "stockMoveCancellation",
      sourceId: referenceId,
      occurredAt: event.occurredAt
    });
  }
  await batch.writeMoves(transaction);
  return valueChange;
}

/** Posts `valueChange` to the inventory account, against `oppositeAccountKey`. */
export function postStockValueChange(
  transaction: Transaction,
  valueChange: Big,
  oppositeAccountKey: AccountKey,
  entry: Omit<JournalEntry, "lines">
): Promise<void> {
  return postJournalEntry(transaction, {
    ...entry,
    lines: [debitAccount("inventory", valueChange), creditAccount(oppositeAccountKey, valueChange)]
  });
}

/** Replaces the product's cost, and posts the change in stock value as an adjustment. */
export async function revalueStock(
  transaction: Transaction,
  stock: LockedStock,
  productId: string,
  cost: string,
  occurredAt: Date
): Promise<void> {
  const before = getHolding(stock, productId);
  if (before.cost.eq(cost)) return;
  await setProductCosts(transaction, [{ id: productId, cost }]);
  const [level] = stock.getLevels(productId);
  if (!level) return;
  const { id: businessId, currency } = stock.business;
  const value = calculateHoldingValue({ ...before, cost: new Big(cost) }, currency).minus(
    calculateHoldingValue(before, currency)
  );
  await postStockValueChange(transaction, value, "stockAdjustments", {
    businessId,
    locationId: level.locationId,
    sourceKind: "stockRevaluation",
    sourceId: randomUUID(),
    occurredAt
  });
}

/** Opening stock is the owner's contribution, not an expense. The products must be new. */
export async function recordOpeningStock(
  transaction: Transaction,
  business: Business,
  locationId: string,
  changes: Omit<Required<StockChange>, "locationId">[],
  occurredAt: Date
): Promise<void> {
  const productIds = changes.map(change => change.productId);
  const [sourceId] = productIds;
  if (!sourceId) return;
  const stock = await lockStock(transaction, business, productIds);
  const batch = createMoveBatch(stock);
  // A move that refers to its own product is what marks it as opening stock.
  const value = batch.addMoves(
    changes
      .filter(change => stock.getProduct(change.productId).tracksInventory)
      .map(change => ({
        ...change,
        locationId,
        reason: "adjust",
        referenceId: change.productId,
        occurredAt,
        isCancellation: false
      }))
  );
  await batch.writeMoves(transaction);
  await postStockValueChange(transaction, value, "ownersEquity", {
    businessId: business.id,
    locationId,
    sourceKind: "openingStock",
    sourceId,
    occurredAt
  });
}
