import { sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import { postStockValueChange, type LockedStock } from "../inventory/stock_service";
import { debitAccount } from "../ledger/ledger_service";
import { loadSourceDocument, type Operation } from "./document_access";
import { postDocumentEntry, type PostingEvent, type SidePosting } from "./document_journal";
import type { DocumentLine, PostedDocument } from "./document_schemas";
import { updateLineProgress } from "./document_write_repository";
import { selectHasReclaimedTax } from "./purchase_repository";
import {
  calculateAccrualChange,
  calculateUnitCost,
  getOrderUnitCost,
  getUnbilledQty,
  movePurchasedStock
} from "./purchase_stock";
import { getCurrentCost, lockDocumentStock } from "./sales_stock";
import { findSourceLine } from "./source_rules";

/** `accruedValue` is the part of the cost that earlier goods receipts have already posted. */
async function postCost(
  operation: Operation,
  document: PostedDocument,
  event: PostingEvent,
  accruedValue = new Big(0)
): Promise<void> {
  const { business } = operation.member;
  // A cancellation follows the original entry, even if the tax registration has changed since.
  const reclaimsTax =
    event === "issue"
      ? business.isTaxRegistered
      : await selectHasReclaimedTax(operation.transaction, business.id, document.id);
  const reclaimedTax = reclaimsTax ? document.tax : "0";
  await postDocumentEntry(operation, document, event, [
    debitAccount("goodsReceivedNotBilled", accruedValue),
    debitAccount("taxPaid", reclaimedTax),
    debitAccount("costOfGoodsSold", new Big(document.total).minus(reclaimedTax).minus(accruedValue))
  ]);
}

/**
 * Moves each line's `movedQty`, and transfers the value between cost of goods sold and inventory.
 * It is dated like the document, so that both entries fall in one period.
 */
async function postStock(
  operation: Operation,
  stock: LockedStock,
  document: PostedDocument,
  event: PostingEvent
): Promise<void> {
  const isIssue = event === "issue";
  const isBill = document.kind === "bill";
  const leavesAtAverageCost = isIssue && !isBill;
  const occurredAt = new Date(document.issuedAt);
  const valueChange = await movePurchasedStock(operation, stock, document, {
    direction: isBill === isIssue ? "in" : "out",
    occurredAt,
    moves: document.lines.map(line => ({
      line,
      qty: new Big(line.movedQty),
      unitCost: leavesAtAverageCost ? undefined : line.unitCost
    }))
  });
  await postStockValueChange(operation.transaction, valueChange, "costOfGoodsSold", {
    businessId: operation.member.business.id,
    locationId: document.locationId,
    sourceKind: isIssue ? "documentStock" : "documentStockCancellation",
    sourceId: document.id,
    occurredAt
  });
}

/** Returns the part of a bill line that earlier receipts of its order do not cover. */
function getUnreceivedQty(line: DocumentLine, orderLine: DocumentLine | undefined): string {
  const qty = new Big(line.qty).minus(orderLine ? getUnbilledQty(orderLine) : 0);
  return qty.gt(0) ? qty.toFixed() : "0";
}

/** Posts a bill whose lines have their `movedQty`, and brings its order up to date. */
async function postBill(
  operation: Operation,
  bill: PostedDocument,
  event: PostingEvent
): Promise<void> {
  const { business } = operation.member;
  const sign = event === "issue" ? 1 : -1;
  const order = await loadSourceDocument(operation, bill);
  const pairs = bill.lines.flatMap(line => {
    const orderLine = findSourceLine(order, line);
    return orderLine ? [{ line, orderLine }] : [];
  });
  const accrualChanges = pairs.map(({ line, orderLine }) =>
    calculateAccrualChange(business, orderLine, new Big(line.movedQty).minus(line.qty).times(sign))
  );
  await postCost(operation, bill, event, sumDecimals(accrualChanges).abs());
  await postStock(operation, await lockDocumentStock(operation, bill), bill, event);
  if (!order) return;
  const orderProgress = pairs.map(({ line, orderLine }) => ({
    lineNumber: orderLine.lineNumber,
    movedQty: new Big(line.movedQty).times(sign).plus(orderLine.movedQty).toFixed(),
    unitCost: getOrderUnitCost(business, orderLine)
  }));
  await updateLineProgress(operation.transaction, order.id, orderProgress);
}

async function issueBill(operation: Operation, bill: PostedDocument): Promise<void> {
  const order = await loadSourceDocument(operation, bill);
  const lines = bill.lines.map(line => ({
    ...line,
    movedQty: getUnreceivedQty(line, findSourceLine(order, line)),
    unitCost: calculateUnitCost(operation.member.business, line)
  }));
  await updateLineProgress(operation.transaction, bill.id, lines);
  await postBill(operation, { ...bill, lines }, "issue");
}

async function issueCreditNote(operation: Operation, creditNote: PostedDocument): Promise<void> {
  await postCost(operation, creditNote, "issue");
  if (!creditNote.returnsStock) return;
  const stock = await lockDocumentStock(operation, creditNote);
  const lines = creditNote.lines.map(line => ({
    ...line,
    movedQty: line.qty,
    unitCost: getCurrentCost(stock, line)
  }));
  await updateLineProgress(operation.transaction, creditNote.id, lines);
  await postStock(operation, stock, { ...creditNote, lines }, "issue");
}

export const purchasePosting: SidePosting = {
  async postIssue(operation, document) {
    if (document.kind === "bill") await issueBill(operation, document);
    if (document.kind === "supplierCreditNote") await issueCreditNote(operation, document);
  },
  async postCancellation(operation, document) {
    if (document.kind === "bill") await postBill(operation, document, "cancellation");
    if (document.kind !== "supplierCreditNote") return;
    await postCost(operation, document, "cancellation");
    const stock = await lockDocumentStock(operation, document);
    await postStock(operation, stock, document, "cancellation");
  }
};
