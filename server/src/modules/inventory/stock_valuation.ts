import { COST_DECIMALS, roundAmount } from "@tradehall/shared";
import Big from "big.js";
import type { StockChange } from "./stock_schemas";

/** A product's quantity across all locations, and its moving average cost. */
export interface Holding {
  quantity: Big;
  cost: Big;
}

export function calculateHoldingValue(holding: Holding, currency: string): Big {
  return roundAmount(holding.quantity.times(holding.cost), currency);
}

export function applyChangeToHolding(holding: Holding, { delta, unitCost }: StockChange): Holding {
  const quantity = holding.quantity.plus(delta);
  if (unitCost === undefined) return { quantity, cost: holding.cost };
  if (holding.quantity.lte(0) && new Big(delta).gt(0)) return { quantity, cost: new Big(unitCost) };
  const totalCost = holding.quantity.times(holding.cost).plus(new Big(delta).times(unitCost));
  // Taking a receipt back can leave no quantity or value to average.
  if (quantity.lte(0) || totalCost.lt(0)) return { quantity, cost: holding.cost };
  return { quantity, cost: totalCost.div(quantity).round(COST_DECIMALS) };
}
