import { COST_DECIMALS, type ProductQuantity } from "@tradehall/shared";
import Big from "big.js";
import {
  allocateIngredients,
  lockStockWithIngredients,
  type StockWithIngredients
} from "../bills_of_materials/ingredient_service";
import {
  findShortageError,
  lockStock,
  moveStock,
  postStockValueChange,
  type LockedStock
} from "../inventory/stock_service";
import type { Operation } from "./document_access";
import type { DocumentLine, StoredDocument } from "./document_schemas";
import type { LineProgress } from "./document_write_repository";
import type { UsedIngredient } from "./invoice_ingredient_repository";

export interface LineMove {
  line: DocumentLine;
  qty: Big;
}

export interface SalesStockEvent {
  direction: "out" | "in";
  sourceKind: "delivery" | "documentStock" | "documentStockCancellation";
  sourceId: string;
  occurredAt: Date;
  /** Incoming goods are valued at their line's `unitCost`. */
  moves: LineMove[];
  /** What the made-to-order lines use up. These move with the goods, without a shortage check. */
  ingredients?: UsedIngredient[];
}

function listProductIds(document: StoredDocument): string[] {
  return document.lines.flatMap(line => line.productId ?? []);
}

function listGoods(moves: LineMove[]): UsedIngredient[] {
  return moves.flatMap(({ line: { productId, unitCost }, qty }) =>
    productId && qty.gt(0) ? [{ productId, unitCost, qty: qty.toFixed() }] : []
  );
}

export function lockDocumentStock(
  { transaction, member }: Operation,
  document: StoredDocument,
  ingredients: ProductQuantity[] = []
): Promise<LockedStock> {
  const ingredientIds = ingredients.map(ingredient => ingredient.productId);
  return lockStock(transaction, member.business, [...listProductIds(document), ...ingredientIds]);
}

export function lockSoldStock(
  { transaction, member }: Operation,
  document: StoredDocument
): Promise<StockWithIngredients> {
  return lockStockWithIngredients(transaction, member.business, listProductIds(document));
}

export async function allocateSoldIngredients(
  { transaction }: Operation,
  stock: StockWithIngredients,
  { locationId }: StoredDocument,
  moves: LineMove[]
): Promise<UsedIngredient[]> {
  const uses = await allocateIngredients(transaction, stock, locationId, listGoods(moves));
  return uses.map(use => ({ ...use, unitCost: stock.getProduct(use.productId).cost }));
}

/** Returns the product's current cost, or zero for a line that moves no stock. */
export function getCurrentCost(stock: LockedStock, line: DocumentLine): string {
  const product = line.productId ? stock.getProduct(line.productId) : null;
  return product?.tracksInventory ? product.cost : "0";
}

/** Returns the average unit cost of `parts`, weighted by quantity. */
export function calculateAverageCost(parts: { qty: Big; unitCost: string }[]): string {
  const totalQty = parts.reduce((sum, part) => sum.plus(part.qty), new Big(0));
  const totalCost = parts.reduce(
    (sum, part) => sum.plus(part.qty.times(part.unitCost)),
    new Big(0)
  );
  return totalQty.eq(0) ? "0" : totalCost.div(totalQty).round(COST_DECIMALS).toFixed();
}

/** Moves goods to or from the customer, and posts their value to cost of goods sold. */
export async function moveSoldStock(
  { transaction, member }: Operation,
  stock: LockedStock,
  { id: referenceId, locationId }: StoredDocument,
  { direction, moves, ingredients = [], ...entry }: SalesStockEvent
): Promise<void> {
  const isOutgoing = direction === "out";
  const goods = listGoods(moves);
  if (goods.length === 0) return;
  const shortageError = isOutgoing && findShortageError(stock, locationId, goods);
  if (shortageError) throw shortageError;
  const valueChange = await moveStock(transaction, stock, {
    reason: isOutgoing ? "sale" : "refund",
    referenceId,
    occurredAt: entry.occurredAt,
    changes: [...goods, ...ingredients].map(({ productId, qty, unitCost }) =>
      isOutgoing
        ? { productId, locationId, delta: `-${qty}` }
        : { productId, locationId, delta: qty, unitCost }
    )
  });
  await postStockValueChange(transaction, valueChange, "costOfGoodsSold", {
    ...entry,
    businessId: member.business.id,
    locationId
  });
}

/** Returns an order line's progress after `qty` more has left at `unitCost`. */
export function advanceOrderLine({ line, qty }: LineMove, unitCost: string): LineProgress {
  return {
    lineNumber: line.lineNumber,
    movedQty: qty.plus(line.movedQty).toFixed(),
    unitCost: calculateAverageCost([
      { qty: new Big(line.movedQty), unitCost: line.unitCost },
      { qty, unitCost }
    ])
  };
}
