import Big from "big.js";
import { creditAccount, debitAccount } from "../ledger/ledger_service";
import { loadSourceDocument, type Operation } from "./document_access";
import { postDocumentEntry, type PostingEvent, type SidePosting } from "./document_journal";
import type { DocumentLine, PostedDocument } from "./document_schemas";
import { updateLineProgress } from "./document_write_repository";
import {
  insertInvoiceIngredients,
  selectInvoiceIngredients
} from "./invoice_ingredient_repository";
import { getRetainedAmount } from "./retention_rules";
import {
  advanceOrderLine,
  allocateSoldIngredients,
  calculateAverageCost,
  getCurrentCost,
  lockDocumentStock,
  lockSoldStock,
  moveSoldStock
} from "./sales_stock";
import { findSourceLine } from "./source_rules";

function postRevenue(
  operation: Operation,
  document: PostedDocument,
  event: PostingEvent
): Promise<void> {
  const retainedAmount = getRetainedAmount(document);
  return postDocumentEntry(operation, document, event, [
    debitAccount("retention", retainedAmount),
    creditAccount("sales", retainedAmount.plus(document.subtotal)),
    creditAccount("taxCollected", document.tax)
  ]);
}

/** Returns the part of an invoice line that earlier deliveries of its order do not cover. */
function getUndeliveredQty(line: DocumentLine, orderLine: DocumentLine | undefined): Big {
  const uninvoicedDeliveredQty = new Big(orderLine?.movedQty ?? 0).minus(
    orderLine?.convertedQty ?? 0
  );
  return uninvoicedDeliveredQty.gte(line.qty)
    ? new Big(0)
    : new Big(line.qty).minus(uninvoicedDeliveredQty);
}

async function moveInvoicedStock(operation: Operation, invoice: PostedDocument): Promise<void> {
  const order = await loadSourceDocument(operation, invoice);
  const stock = await lockSoldStock(operation, invoice);
  const moves = invoice.lines.map(line => {
    const orderLine = findSourceLine(order, line);
    return {
      line,
      orderLine,
      qty: getUndeliveredQty(line, orderLine),
      unitCost: getCurrentCost(stock, line)
    };
  });
  const ingredients = await allocateSoldIngredients(operation, stock, invoice, moves);
  if (ingredients.length > 0)
    await insertInvoiceIngredients(
      operation.transaction,
      stock.business.id,
      invoice.id,
      ingredients
    );
  await moveSoldStock(operation, stock, invoice, {
    direction: "out",
    sourceKind: "documentStock",
    sourceId: invoice.id,
    occurredAt: new Date(invoice.issuedAt),
    moves,
    ingredients
  });
  const progress = moves.map(({ line, orderLine, qty, unitCost }) => ({
    lineNumber: line.lineNumber,
    movedQty: qty.toFixed(),
    unitCost: calculateAverageCost([
      { qty, unitCost },
      { qty: new Big(line.qty).minus(qty), unitCost: orderLine?.unitCost ?? unitCost }
    ])
  }));
  await updateLineProgress(operation.transaction, invoice.id, progress);
  if (!order) return;
  const orderProgress = moves.flatMap(({ orderLine, qty, unitCost }) =>
    orderLine ? [advanceOrderLine({ line: orderLine, qty }, unitCost)] : []
  );
  await updateLineProgress(operation.transaction, order.id, orderProgress);
}

async function restockCreditedLines(
  operation: Operation,
  creditNote: PostedDocument
): Promise<void> {
  const invoice = await loadSourceDocument(operation, creditNote);
  const stock = await lockDocumentStock(operation, creditNote);
  const lines = creditNote.lines.map(line => ({
    ...line,
    movedQty: line.qty,
    unitCost: findSourceLine(invoice, line)?.unitCost ?? getCurrentCost(stock, line)
  }));
  await moveSoldStock(operation, stock, creditNote, {
    direction: "in",
    sourceKind: "documentStock",
    sourceId: creditNote.id,
    occurredAt: new Date(creditNote.issuedAt),
    moves: lines.map(line => ({ line, qty: new Big(line.qty) }))
  });
  await updateLineProgress(operation.transaction, creditNote.id, lines);
}

/** Undoes the moves that the document made itself. Earlier deliveries of its order stay. */
async function undoStockMoves(operation: Operation, document: PostedDocument): Promise<void> {
  const isInvoice = document.kind === "invoice";
  const ingredients = await selectInvoiceIngredients(operation.transaction, document.id);
  const stock = await lockDocumentStock(operation, document, ingredients);
  await moveSoldStock(operation, stock, document, {
    direction: isInvoice ? "in" : "out",
    sourceKind: "documentStockCancellation",
    sourceId: document.id,
    occurredAt: operation.now,
    moves: document.lines.map(line => ({ line, qty: new Big(line.movedQty) })),
    ingredients
  });
  const order = isInvoice ? await loadSourceDocument(operation, document) : null;
  if (!order) return;
  const orderProgress = document.lines.flatMap(line => {
    const orderLine = findSourceLine(order, line);
    if (!orderLine) return [];
    return {
      lineNumber: orderLine.lineNumber,
      movedQty: new Big(orderLine.movedQty).minus(line.movedQty).toFixed()
    };
  });
  await updateLineProgress(operation.transaction, order.id, orderProgress);
}

function postsRevenue({ kind }: PostedDocument): boolean {
  return kind === "invoice" || kind === "creditNote";
}

export const salesPosting: SidePosting = {
  async postIssue(operation, document) {
    if (!postsRevenue(document)) return;
    await postRevenue(operation, document, "issue");
    if (document.kind === "invoice") await moveInvoicedStock(operation, document);
    if (document.returnsStock) await restockCreditedLines(operation, document);
  },
  async postCancellation(operation, document) {
    if (!postsRevenue(document)) return;
    await postRevenue(operation, document, "cancellation");
    await undoStockMoves(operation, document);
  }
};
