import { calculateDocumentTotals } from "@tradehall/shared";
import Big from "big.js";
import type { DocumentLine, StoredDocument } from "../documents/document_schemas";
import type { OrderRecord } from "./order_schemas";
import type { Comparison, Difference } from "./trade_schemas";

/** The buyer's purchase order, and the order that ties its lines to the seller's. */
export interface Purchase {
  order: OrderRecord;
  purchaseOrder: StoredDocument;
}

const PRICE_FIELDS = ["unitPrice", "discountPct", "taxRate"] as const;

export function findPurchaseLine(
  { order, purchaseOrder }: Purchase,
  { sourceLineNumber }: DocumentLine
): DocumentLine | undefined {
  if (sourceLineNumber === null) return undefined;
  const orderLine = order.lines.find(line => line.salesLineNumber === sourceLineNumber);
  return purchaseOrder.lines.find(line => line.lineNumber === orderLine?.lineNumber);
}

/**
 * Compares an invoice with the purchase order's prices, and with its unbilled quantities: those
 * received if any are, and otherwise those that the seller confirmed.
 */
export function compareInvoice(purchase: Purchase, invoice: StoredDocument): Comparison {
  const { order, purchaseOrder } = purchase;
  const hasReceipts = purchaseOrder.lines.some(line =>
    new Big(line.movedQty).gt(line.convertedQty)
  );
  const differences: Difference[] = [];
  let receivesGoods = false;

  const expectedLines = purchaseOrder.lines.map((line, index) => {
    const { description, movedQty, convertedQty } = line;
    const invoiceLine = invoice.lines.find(other => findPurchaseLine(purchase, other) === line);
    const invoicedQty = invoiceLine?.qty ?? "0";
    const unbilledQty = new Big(hasReceipts ? movedQty : (order.lines[index]?.qty ?? 0)).minus(
      convertedQty
    );
    const qty = unbilledQty.gt(0) ? unbilledQty.toFixed() : "0";
    if (!new Big(invoicedQty).eq(qty)) {
      const kind = hasReceipts ? "receivedQty" : "qty";
      differences.push({ description, kind, expected: qty, invoiced: invoicedQty });
    }
    for (const kind of PRICE_FIELDS) {
      if (invoiceLine && !new Big(invoiceLine[kind]).eq(line[kind]))
        differences.push({ description, kind, expected: line[kind], invoiced: invoiceLine[kind] });
    }
    if (line.productId && new Big(invoicedQty).plus(convertedQty).gt(movedQty))
      receivesGoods = true;
    return { ...line, qty };
  });
  for (const line of invoice.lines.filter(line => !findPurchaseLine(purchase, line))) {
    const { description, total } = line;
    differences.push({ description, kind: "extraLine", expected: "0", invoiced: total });
  }
  const { total } = calculateDocumentTotals({ ...order, lines: expectedLines });
  return { expectedTotal: total, differences, receivesGoods };
}
