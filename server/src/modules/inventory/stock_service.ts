import { randomUUID } from "node:crypto";
import { findStockShortages, sumDecimals, type ProductQuantity } from "@tradehall/shared";
import Big from "big.js";
import type { Database, Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { Business } from "../businesses/business_schemas";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { lockProducts, setProductCosts, type LockedProducts } from "../products/product_service";
import { insertStockMoves, selectStockLevels } from "./stock_repository";
import type { StockChange, StockEvent, StockLevel } from "./stock_schemas";
import { applyChangeToHolding, calculateHoldingValue, type Holding } from "./stock_valuation";

/** Locked products with their levels at the time of locking. It serves one `moveStock` call. */
export interface LockedStock extends LockedProducts {
  business: Business;
  /** Returns the product's level at each location that has one. */
  getLevels(productId: string): StockLevel[];
}

export function getStockLevels(database: Database, productIds: string[]): Promise<StockLevel[]> {
  return selectStockLevels(database, productIds);
}

export async function lockStock(
  transaction: Transaction,
  business: Business,
  productIds: string[]
): Promise<LockedStock> {
  const products = await lockProducts(transaction, business.id, productIds);
  // A separate statement sees the moves of the transactions that the lock waited for.
  const levelsByProductId = new Map(productIds.map(productId => [productId, [] as StockLevel[]]));
  for (const level of await selectStockLevels(transaction, productIds)) {
    levelsByProductId.get(level.productId)?.push(level);
  }
  return { ...products, business, getLevels: productId => levelsByProductId.get(productId) ?? [] };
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
    return stock.getLevels(productId).find(level => level.locationId === locationId)?.quantity ?? 0;
  });
  if (!shortage) return null;
  const { productId, requestedQuantity, availableQuantity } = shortage;
  return new ApiError(
    "INSUFFICIENT_STOCK",
    `qty ${requestedQuantity} exceeds available quantity ${availableQuantity} for productId ${productId} at locationId ${locationId}`,
    { parameters: { productId, name: stock.getProduct(productId).name, availableQuantity } }
  );
}

function getHolding(stock: LockedStock, productId: string): Holding {
  return {
    quantity: sumDecimals(stock.getLevels(productId).map(level => level.quantity)),
    cost: new Big(stock.getProduct(productId).cost)
  };
}

/**
 * Writes the moves of the products that track inventory, and updates their levels and costs.
 * Returns the change in stock value, which the caller must post to the inventory account.
 */
export async function moveStock(
  transaction: Transaction,
  stock: LockedStock,
  event: StockEvent
): Promise<Big> {
  const { currency } = stock.business;
  const changes = event.changes.filter(
    change => stock.getProduct(change.productId).tracksInventory && !new Big(change.delta).eq(0)
  );
  if (changes.length === 0) return new Big(0);

  const holdings = new Map<string, Holding>();
  let valueChange = new Big(0);
  for (const change of changes) {
    const before = holdings.get(change.productId) ?? getHolding(stock, change.productId);
    const after = applyChangeToHolding(before, change);
    holdings.set(change.productId, after);
    valueChange = valueChange
      .plus(calculateHoldingValue(after, currency))
      .minus(calculateHoldingValue(before, currency));
  }

  await insertStockMoves(transaction, stock.business.id, { ...event, changes });
  const changedCosts = [...holdings]
    .filter(([id, holding]) => !holding.cost.eq(stock.getProduct(id).cost))
    .map(([id, holding]) => ({ id, cost: holding.cost.toFixed() }));
  await setProductCosts(transaction, changedCosts);
  return valueChange;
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
  await postJournalEntry(transaction, {
    businessId,
    locationId: level.locationId,
    sourceKind: "stockRevaluation",
    sourceId: randomUUID(),
    occurredAt,
    lines: [debitAccount("inventory", value), creditAccount("stockAdjustments", value)]
  });
}

/** Opening stock is the owner's contribution, not an expense. */
export async function recordOpeningStock(
  transaction: Transaction,
  business: Business,
  change: Required<StockChange>,
  occurredAt: Date
): Promise<void> {
  const stock = await lockStock(transaction, business, [change.productId]);
  const value = await moveStock(transaction, stock, {
    reason: "adjust",
    referenceId: change.productId,
    occurredAt,
    changes: [change]
  });
  await postJournalEntry(transaction, {
    businessId: business.id,
    locationId: change.locationId,
    sourceKind: "openingStock",
    sourceId: change.productId,
    occurredAt,
    lines: [debitAccount("inventory", value), creditAccount("ownersEquity", value)]
  });
}
