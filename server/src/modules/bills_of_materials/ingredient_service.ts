import { QUANTITY_DECIMALS, type ProductQuantity } from "@tradehall/shared";
import Big from "big.js";
import type { Transaction } from "../../db/query";
import type { Business } from "../businesses/business_schemas";
import { loadLockedStock, lockStock, type LockedStock } from "../inventory/stock_service";
import { createProductLookup } from "../products/product_service";
import { calculateRequirements, type BillGraph } from "./bill_graph";
import { selectIngredientNodesForUpdate } from "./bill_graph_repository";
import { addFractionalUses } from "./ingredient_repository";

export interface StockWithIngredients extends LockedStock {
  /** Null while the module is off. */
  billGraph: BillGraph | null;
}

/** Like `lockStock`, with as many statements, but also locks what made-to-order products use up. */
export async function lockStockWithIngredients(
  transaction: Transaction,
  business: Business,
  productIds: string[]
): Promise<StockWithIngredients> {
  if (!business.activeModules.includes("billsOfMaterials"))
    return { ...(await lockStock(transaction, business, productIds)), billGraph: null };
  const nodes = await selectIngredientNodesForUpdate(transaction, business.id, productIds);
  const getNode = createProductLookup(business.id, nodes);
  const lockedIds = nodes.map(node => node.id);
  const stock = await loadLockedStock(transaction, business, { getProduct: getNode }, lockedIds);
  return { ...stock, billGraph: { getNode } };
}

function roundQuantity(qty: Big.BigSource): Big {
  return new Big(qty).round(QUANTITY_DECIMALS);
}

/**
 * Returns the ingredients that selling `lines` uses up, which the caller must move out of stock
 * without a shortage check. A use that is finer than a stock quantity is rounded cumulatively,
 * so that 1,000 uses of 0.0004 kg take exactly 0.4 kg.
 */
export async function allocateIngredients(
  transaction: Transaction,
  { billGraph, business }: StockWithIngredients,
  locationId: string,
  lines: readonly ProductQuantity[]
): Promise<ProductQuantity[]> {
  if (!billGraph) return [];
  const madeToOrderLines = lines.filter(line => !billGraph.getNode(line.productId).tracksInventory);
  const uses = calculateRequirements(billGraph, madeToOrderLines);
  const fractionalUses = uses.filter(use => !roundQuantity(use.qty).eq(use.qty));
  const totals =
    fractionalUses.length > 0
      ? await addFractionalUses(transaction, business.id, locationId, fractionalUses)
      : [];
  return uses.flatMap(({ productId, qty }) => {
    const total = new Big(totals.find(total => total.productId === productId)?.qty ?? qty);
    const roundedQty = roundQuantity(total).minus(roundQuantity(total.minus(qty)));
    return roundedQty.gt(0) ? [{ productId, qty: roundedQty.toFixed() }] : [];
  });
}
