import { sumDecimals, type DeliveryInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { assertActive, lockMemberDocument, runOperation } from "./document_access";
import { selectDeliveries } from "./document_read_repository";
import type { StoredDocument } from "./document_schemas";
import { insertDelivery, updateLineProgress, type LineProgress } from "./document_write_repository";
import { markAccepted } from "./issue_service";
import {
  advanceOrderLine,
  getCurrentCost,
  lockDocumentStock,
  moveSoldStock,
  type LineMove
} from "./sales_stock";

/** Stores the quantities delivered or received so far. The caller holds the document's lock. */
export function setMovedQuantities(
  transaction: Transaction,
  documentId: string,
  lines: LineProgress[]
): Promise<void> {
  return updateLineProgress(transaction, documentId, lines);
}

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

/** Takes goods of a sales order out of stock, once for each `input.id`. */
export function deliverOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  input: DeliveryInput
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const order = await lockMemberDocument(operation, { side: "sales", id: orderId });
    if ((await selectDeliveries(transaction, orderId)).some(({ id }) => id === input.id)) return;
    assertActive(order);
    const moves = buildMoves(order, input);
    if (!(await insertDelivery(transaction, member.business.id, orderId, input, now))) {
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another order's delivery`);
    }
    const stock = await lockDocumentStock(operation, order);
    await moveSoldStock(operation, stock, order, {
      direction: "out",
      sourceKind: "delivery",
      sourceId: input.id,
      occurredAt: now,
      moves
    });
    const progress = moves.map(move => advanceOrderLine(move, getCurrentCost(stock, move.line)));
    await setMovedQuantities(transaction, orderId, progress);
    await markAccepted(transaction, order);
  });
}
