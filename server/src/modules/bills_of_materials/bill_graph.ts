import { convertQuantity, type BillComponentInput, type ProductQuantity } from "@tradehall/shared";
import Big from "big.js";
import type { ProductRecord } from "../products/product_schemas";

/** Below the 20 decimals of a division, so that three thirds add up to exactly 1. */
const REQUIREMENT_DECIMALS = 12;

export interface BillNode extends ProductRecord {
  bill: { yieldQty: string; components: BillComponentInput[] } | null;
}

/** Products with their bills, including every component that those bills name. */
export interface BillGraph {
  getNode(productId: string): BillNode;
}

/** Returns the bill's components for `qty` of the product, each in its own unit. */
export function scaleComponents(
  graph: BillGraph,
  productId: string,
  qty: Big.BigSource
): ProductQuantity[] {
  const { bill } = graph.getNode(productId);
  if (!bill) return [];
  return bill.components.map(component => ({
    productId: component.productId,
    qty: convertQuantity(component.qty, component.unit, graph.getNode(component.productId).unit)
      .times(qty)
      .div(bill.yieldQty)
      .toFixed()
  }));
}

/** Returns the products of `lines` and their untracked components, each before its components. */
function sortTopologically(graph: BillGraph, lines: readonly ProductQuantity[]): string[] {
  const visitedIds = new Set<string>();
  const sortedIds: string[] = [];
  function visitProduct(productId: string): void {
    if (visitedIds.has(productId)) return;
    visitedIds.add(productId);
    const { bill, tracksInventory } = graph.getNode(productId);
    if (!tracksInventory) bill?.components.forEach(component => visitProduct(component.productId));
    sortedIds.push(productId);
  }
  lines.forEach(line => visitProduct(line.productId));
  return sortedIds.reverse();
}

/**
 * Returns the stock that `lines` need, unrounded. A product that tracks no inventory is replaced by
 * its components, at any depth, and needs nothing if it has no bill.
 */
export function calculateRequirements(
  graph: BillGraph,
  lines: readonly ProductQuantity[]
): ProductQuantity[] {
  const quantities = new Map<string, Big>();
  const addLine = ({ productId, qty }: ProductQuantity): void => {
    quantities.set(productId, new Big(qty).plus(quantities.get(productId) ?? 0));
  };
  lines.forEach(addLine);
  for (const productId of sortTopologically(graph, lines)) {
    if (graph.getNode(productId).tracksInventory) continue;
    scaleComponents(graph, productId, quantities.get(productId) ?? 0).forEach(addLine);
    quantities.delete(productId);
  }
  return [...quantities].map(([productId, qty]) => ({
    productId,
    qty: qty.round(REQUIREMENT_DECIMALS).toFixed()
  }));
}
