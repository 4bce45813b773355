import { sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import { scaleComponents, type BillGraph } from "./bill_graph";

const ROLL_UP_DECIMALS = 12;

export interface CostRollUp {
  /** Returns what one unit of the product costs as a component. */
  getComponentCost(productId: string): Big;
  /** Returns what one unit costs when it is made from its bill today. */
  getBillCost(productId: string): Big;
}

/**
 * A stocked component costs its moving average. One that is made to order, or that has no cost
 * yet, costs what its own bill does, which is zero without a bill.
 */
export function createCostRollUp(graph: BillGraph): CostRollUp {
  const billCosts = new Map<string, Big>();

  function getComponentCost(productId: string): Big {
    const { tracksInventory, cost } = graph.getNode(productId);
    return tracksInventory && new Big(cost).gt(0) ? new Big(cost) : getBillCost(productId);
  }

  function getBillCost(productId: string): Big {
    const cost =
      billCosts.get(productId) ??
      sumDecimals(
        scaleComponents(graph, productId, 1).map(component =>
          getComponentCost(component.productId).times(component.qty)
        )
      ).round(ROLL_UP_DECIMALS);
    billCosts.set(productId, cost);
    return cost;
  }

  return { getComponentCost, getBillCost };
}
