import Big from "big.js";
import type { Transaction } from "../../db/query";
import { setProductCosts } from "../products/product_service";
import { getHolding, type LockedStock } from "./locked_stock";
import { insertStockMoves } from "./stock_repository";
import type { StockMove } from "./stock_schemas";
import { applyChangeToHolding, calculateHoldingValue, type Holding } from "./stock_valuation";

/** Values moves in the order they are added, and writes them with one statement. */
interface MoveBatch {
  /** Skips moves of zero, and returns the change in stock value. */
  addMoves(moves: StockMove[]): Big;
  writeMoves(transaction: Transaction): Promise<void>;
}

export function createMoveBatch(stock: LockedStock): MoveBatch {
  const { id: businessId, currency } = stock.business;
  const holdings = new Map<string, Holding>();
  const addedMoves: StockMove[] = [];

  return {
    addMoves(moves) {
      let valueChange = new Big(0);
      for (const move of moves.filter(({ delta }) => !new Big(delta).eq(0))) {
        const before = holdings.get(move.productId) ?? getHolding(stock, move.productId);
        const after = applyChangeToHolding(before, move);
        holdings.set(move.productId, after);
        addedMoves.push(move);
        valueChange = valueChange
          .plus(calculateHoldingValue(after, currency))
          .minus(calculateHoldingValue(before, currency));
      }
      return valueChange;
    },
    async writeMoves(transaction) {
      if (addedMoves.length === 0) return;
      await insertStockMoves(transaction, businessId, addedMoves);
      const changedCosts = [...holdings]
        .filter(([id, holding]) => !holding.cost.eq(stock.getProduct(id).cost))
        .map(([id, holding]) => ({ id, cost: holding.cost.toFixed() }));
      await setProductCosts(transaction, changedCosts);
    }
  };
}
