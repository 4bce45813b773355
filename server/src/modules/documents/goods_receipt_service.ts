import { sumDecimals, type DeliveryInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import type { LockedStock } from "../inventory/stock_service";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { loadProducts } from "../products/product_service";
import { lockMemberDocument, runOperation, type Operation } from "./document_access";
import type { StoredDocument } from "./document_schemas";
import { updateDeliveryCostChanges, updateLineProgress } from "./document_write_repository";
import { markAccepted } from "./issue_service";
import { recordFulfilment } from "./order_fulfilment";
import { calculateAccrualChange, getOrderUnitCost, movePurchasedStock } from "./purchase_stock";
import { lockDocumentStock, type LineMove } from "./sales_stock";

/** The error names the input's own field, so that the form shows it beside the quantity. */
function buildReceiptMoves(order: StoredDocument, input: DeliveryInput): LineMove[] {
  return input.lines.map(({ lineNumber, qty }, index) => {
    const line = order.lines.find(candidate => candidate.lineNumber === lineNumber);
    const isRepeated = input.lines.findIndex(other => other.lineNumber === lineNumber) < index;
    if (order.kind !== "purchaseOrder" || !line || isRepeated) {
      throw new ApiError(
        "VALIDATION_FAILED",
        `lineNumber ${lineNumber} is repeated, or documentId ${order.id} is not a purchase order with that line`,
        { field: `lines.${index}.lineNumber` }
      );
    }
    const remainingQty = new Big(line.qty).minus(line.movedQty).toFixed();
    if (new Big(qty).lte(remainingQty)) return { line, qty: new Big(qty) };
    throw new ApiError(
      "RECEIPT_EXCEEDS_ORDER",
      `qty ${qty} exceeds unreceived quantity ${remainingQty} of lineNumber ${lineNumber} in documentId ${order.id}`,
      { field: `lines.${index}.qty`, parameters: { remainingQty, name: line.description } }
    );
  });
}

/** Stores how the receipt changed the average costs that `stock` was locked with. */
async function recordCostChanges(
  transaction: Transaction,
  stock: LockedStock,
  receiptId: string,
  moves: LineMove[]
): Promise<void> {
  const productIds = [...new Set(moves.flatMap(move => move.line.productId ?? []))];
  const getUpdatedProduct = await loadProducts(transaction, stock.business.id, productIds);
  const costChanges = productIds.flatMap(productId => {
    const { name, cost } = getUpdatedProduct(productId);
    const previousCost = stock.getProduct(productId).cost;
    return new Big(cost).eq(previousCost) ? [] : [{ productId, name, previousCost, cost }];
  });
  await updateDeliveryCostChanges(transaction, receiptId, costChanges);
}

async function postReceipt(
  operation: Operation,
  order: StoredDocument,
  receiptId: string,
  lineMoves: LineMove[]
): Promise<void> {
  const { transaction, member, now: occurredAt } = operation;
  const { business } = member;
  const moves = lineMoves.map(move => ({
    ...move,
    unitCost: getOrderUnitCost(business, move.line)
  }));
  const stock = await lockDocumentStock(operation, order);
  const stockEvent = { direction: "in", occurredAt, moves } as const;
  const valueChange = await movePurchasedStock(operation, stock, order, stockEvent);
  await recordCostChanges(transaction, stock, receiptId, moves);
  const accruedValue = sumDecimals(
    moves.map(({ line, qty }) => calculateAccrualChange(business, line, qty))
  );
  await postJournalEntry(transaction, {
    businessId: business.id,
    locationId: order.locationId,
    sourceKind: "goodsReceipt",
    sourceId: receiptId,
    occurredAt,
    lines: [
      debitAccount("inventory", valueChange),
      debitAccount("costOfGoodsSold", accruedValue.minus(valueChange)),
      creditAccount("goodsReceivedNotBilled", accruedValue)
    ]
  });
  const progress = moves.map(({ line, qty, unitCost }) => ({
    lineNumber: line.lineNumber,
    movedQty: qty.plus(line.movedQty).toFixed(),
    unitCost
  }));
  await updateLineProgress(transaction, order.id, progress);
}

/** Takes packs of a purchase order into stock, once for each `input.id`. */
export function receiveGoods(
  context: ServerContext,
  member: Member,
  orderId: string,
  input: DeliveryInput
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const order = await lockMemberDocument(operation, { side: "purchases", id: orderId });
    const moves = await recordFulfilment(operation, order, input, buildReceiptMoves);
    if (!moves) return;
    await postReceipt(operation, order, input.id, moves);
    await markAccepted(transaction, order);
    await recordActivity(transaction, member, {
      kind: "goodsReceived",
      subjectId: orderId,
      locationId: order.locationId,
      parameters: { number: order.number ?? "" },
      occurredAt: now
    });
  });
}
