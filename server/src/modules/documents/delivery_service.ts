import { randomUUID } from "node:crypto";
import { sumDecimals, type DeliveryInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { lockMemberDocument, runOperation, type Operation } from "./document_access";
import type { StoredDocument } from "./document_schemas";
import { updateLineProgress } from "./document_write_repository";
import { markAccepted } from "./issue_service";
import { recordFulfilment } from "./order_fulfilment";
import {
  advanceOrderLine,
  allocateSoldIngredients,
  getCurrentCost,
  lockSoldStock,
  moveSoldStock,
  type LineMove
} from "./sales_stock";

function buildMoves(order: StoredDocument, input: DeliveryInput): LineMove[] {
  if (
    order.kind !== "order" ||
    input.lines.some(({ lineNumber }) => lineNumber > order.lines.length)
  ) {
    throw new ApiError(
      "VALIDATION_FAILED",
      `documentId ${order.id} is not an order with these lines`,
      { field: "lines" }
    );
  }
  return order.lines.map(line => {
    const qty = sumDecimals(
      input.lines.filter(part => part.lineNumber === line.lineNumber).map(part => part.qty)
    );
    const remainingQty = new Big(line.qty).minus(line.movedQty).toFixed();
    if (qty.lte(remainingQty)) return { line, qty };
    throw new ApiError(
      "DELIVERY_EXCEEDS_ORDER",
      `qty ${qty.toFixed()} exceeds undelivered quantity ${remainingQty} of lineNumber ${line.lineNumber} in documentId ${order.id}`,
      { parameters: { remainingQty, name: line.description } }
    );
  });
}

/** Takes goods of the locked sales order out of stock, once for each `input.id`. */
async function recordDelivery(
  operation: Operation,
  order: StoredDocument,
  input: DeliveryInput
): Promise<void> {
  const { transaction, now } = operation;
  const moves = await recordFulfilment(operation, order, input, buildMoves);
  if (!moves) return;
  const stock = await lockSoldStock(operation, order);
  await moveSoldStock(operation, stock, order, {
    direction: "out",
    sourceKind: "delivery",
    sourceId: input.id,
    occurredAt: now,
    moves,
    ingredients: await allocateSoldIngredients(operation, stock, order, moves)
  });
  const progress = moves.map(move => advanceOrderLine(move, getCurrentCost(stock, move.line)));
  await updateLineProgress(transaction, order.id, progress);
  await markAccepted(transaction, order);
}

/** Delivers whatever an invoice or an earlier delivery of the locked sales order has not moved. */
export async function recordRemainingDelivery(
  operation: Operation,
  order: StoredDocument
): Promise<void> {
  const lines = order.lines.flatMap(({ lineNumber, ...line }) => {
    const qty = new Big(line.qty).minus(line.movedQty);
    return qty.gt(0) ? { lineNumber, qty: qty.toFixed() } : [];
  });
  if (lines.length > 0 && !order.isClosed)
    await recordDelivery(operation, order, { id: randomUUID(), lines });
}

export function deliverOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  input: DeliveryInput
): Promise<void> {
  return runOperation(context, member, async operation => {
    const order = await lockMemberDocument(operation, { side: "sales", id: orderId });
    await recordDelivery(operation, order, input);
  });
}
