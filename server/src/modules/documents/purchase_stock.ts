import { COST_DECIMALS, QUANTITY_DECIMALS, roundAmount } from "@tradehall/shared";
import Big from "big.js";
import type { Business } from "../businesses/business_schemas";
import { findShortageError, moveStock, type LockedStock } from "../inventory/stock_service";
import type { Operation } from "./document_access";
import type { DocumentLine, StoredDocument } from "./document_schemas";
import type { LineMove } from "./sales_stock";

export interface PurchaseStockEvent {
  direction: "in" | "out";
  occurredAt: Date;
  /** `qty` counts packs. Without `unitCost` the goods move at the product's average cost. */
  moves: (LineMove & { unitCost?: string })[];
}

/** Returns the cost of one selling unit. Tax is cost for a business that cannot reclaim it. */
export function calculateUnitCost(business: Business, line: DocumentLine): string {
  return new Big(business.isTaxRegistered ? line.subtotal : line.total)
    .div(new Big(line.qty).times(line.unitsPerPack))
    .round(COST_DECIMALS)
    .toFixed();
}

/** The first receipt fixes an order line's cost, so that its bill clears what was accrued. */
export function getOrderUnitCost(business: Business, orderLine: DocumentLine): string {
  return new Big(orderLine.movedQty).gt(0)
    ? orderLine.unitCost
    : calculateUnitCost(business, orderLine);
}

export function getUnbilledQty(orderLine: DocumentLine): Big {
  return new Big(orderLine.movedQty).minus(orderLine.convertedQty);
}

/**
 * Returns the change in goods received not billed when the order line's unbilled quantity changes
 * by `qtyChange`. It is the difference of two rounded values, so the account returns to zero exactly.
 */
export function calculateAccrualChange(
  business: Business,
  orderLine: DocumentLine,
  qtyChange: Big
): Big {
  const packCost = new Big(getOrderUnitCost(business, orderLine)).times(orderLine.unitsPerPack);
  const calculateValue = (qty: Big): Big => roundAmount(qty.times(packCost), business.currency);
  const unbilledQty = getUnbilledQty(orderLine);
  return calculateValue(unbilledQty.plus(qtyChange)).minus(calculateValue(unbilledQty));
}

/** Moves goods from or to the supplier. Returns the change in stock value, which the caller posts. */
export async function movePurchasedStock(
  { transaction }: Operation,
  stock: LockedStock,
  { id: referenceId, locationId }: StoredDocument,
  { direction, occurredAt, moves }: PurchaseStockEvent
): Promise<Big> {
  const isOutgoing = direction === "out";
  const goods = moves.flatMap(({ line: { productId, unitsPerPack }, qty, unitCost }) => {
    const unitQty = qty.times(unitsPerPack).round(QUANTITY_DECIMALS);
    return productId && unitQty.gt(0) ? [{ productId, unitCost, qty: unitQty.toFixed() }] : [];
  });
  const shortageError = isOutgoing && findShortageError(stock, locationId, goods);
  if (shortageError) throw shortageError;
  return moveStock(transaction, stock, {
    reason: "purchase",
    referenceId,
    occurredAt,
    changes: goods.map(({ productId, qty, unitCost }) => ({
      productId,
      locationId,
      unitCost,
      delta: isOutgoing ? `-${qty}` : qty
    }))
  });
}
