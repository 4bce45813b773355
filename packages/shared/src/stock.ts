import Big from "big.js";

export const QUANTITY_DECIMALS = 3;
export const COST_DECIMALS = 6;

export interface ProductQuantity {
  productId: string;
  qty: string;
}

export interface StockShortage {
  productId: string;
  requestedQuantity: string;
  availableQuantity: string;
}

export interface StockStatus {
  quantity: string;
  oversoldQuantity: string;
}

export function sumQuantitiesByProduct(lines: readonly ProductQuantity[]): Map<string, Big> {
  const quantities = new Map<string, Big>();
  for (const { productId, qty } of lines) {
    quantities.set(productId, new Big(qty).plus(quantities.get(productId) ?? 0));
  }
  return quantities;
}

/**
 * Returns the products whose lines add up to more than the stock level.
 * `getStockLevel` returns null for a product that does not track inventory.
 */
export function findStockShortages(
  lines: readonly ProductQuantity[],
  getStockLevel: (productId: string) => Big.BigSource | null
): StockShortage[] {
  return [...sumQuantitiesByProduct(lines)].flatMap(([productId, requestedQuantity]) => {
    const level = getStockLevel(productId);
    if (level === null || requestedQuantity.lte(level)) return [];
    return {
      productId,
      requestedQuantity: requestedQuantity.toFixed(),
      availableQuantity: getStockStatus(level, false).quantity
    };
  });
}

/** Where negative stock is off, a negative sum of moves reads as 0 with an oversold quantity. */
export function getStockStatus(level: Big.BigSource, allowsNegativeStock: boolean): StockStatus {
  const quantity = new Big(level);
  if (allowsNegativeStock || quantity.gte(0)) {
    return { quantity: quantity.toFixed(), oversoldQuantity: "0" };
  }
  return { quantity: "0", oversoldQuantity: quantity.abs().toFixed() };
}
