import { randomUUID } from "node:crypto";
import { calculateDocumentTotals, type OrderConfirmation } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { findOrCreateLinkedContact } from "../contacts/linked_contact_service";
import { recordRemainingDelivery } from "../documents/delivery_service";
import {
  assertActive,
  loadDocument,
  lockContactAccount,
  lockMemberDocument,
  runOperation,
  type Operation
} from "../documents/document_access";
import { createDocument, createNextDocument, EMPTY_FIELDS } from "../documents/draft_service";
import { lockProducts } from "../products/product_service";
import { lockSellerOrder } from "./order_access";
import { assertStatusStep, publishOrderChange, recordStatus } from "./order_events";
import type { OrderLine, OrderRecord } from "./order_schemas";
import {
  updateConfirmedOrder,
  updateSellerContact,
  updateTrackingNote
} from "./order_write_repository";
import { upsertProductMatch } from "./product_match_repository";
import { sendOrderInvoice } from "./trade_sending_service";

/** Returns the id of the seller's contact for the buyer of a locked order. */
export async function linkBuyerContact(
  transaction: Transaction,
  { id, sellerId, buyerUserId: userId, buyerBusinessId: businessId }: OrderRecord,
  now: Date
): Promise<string> {
  const party = businessId ? { businessId, userId } : { userId };
  const contact = await findOrCreateLinkedContact(transaction, sellerId, party, "customer", now);
  await updateSellerContact(transaction, id, contact.id);
  return contact.id;
}

function applyConfirmation(order: OrderRecord, input: OrderConfirmation): OrderLine[] {
  input.lines.forEach(({ lineNumber, qty }, index) => {
    const orderedQty = order.lines.find(line => line.lineNumber === lineNumber)?.orderedQty ?? "0";
    if (new Big(qty).lte(orderedQty)) return;
    throw new ApiError(
      "CONFIRMATION_EXCEEDS_ORDER",
      `qty ${qty} exceeds orderedQty ${orderedQty} of lineNumber ${lineNumber}`,
      { field: `lines.${index}.qty`, parameters: { orderedQty } }
    );
  });
  let salesLineCount = 0;
  const lines = order.lines.map(line => {
    const change = input.lines.find(({ lineNumber }) => lineNumber === line.lineNumber);
    const qty = change?.qty ?? line.qty;
    const chosenProductId = line.listingId ? undefined : change?.productId;
    return {
      ...line,
      qty,
      sellerProductId: chosenProductId === undefined ? line.sellerProductId : chosenProductId,
      salesLineNumber: new Big(qty).gt(0) ? ++salesLineCount : null
    };
  });
  if (salesLineCount === 0)
    throw new ApiError("CONFIRMATION_EMPTY", `every qty of orderId ${order.id} is 0`);
  return lines;
}

/** On lines that the buyer wrote, remembers the seller's products and applies the seller's tax. */
async function adoptBuyerLines(
  { transaction, member: { business } }: Operation,
  lines: OrderLine[]
): Promise<OrderLine[]> {
  const productIds = lines.flatMap(line => line.sellerProductId ?? []);
  const products = await lockProducts(transaction, business.id, productIds);
  const taxedLines = lines.map(line => {
    const { taxRate } = line.sellerProductId ? products.getProduct(line.sellerProductId) : line;
    return { ...line, taxRate: business.isTaxRegistered ? taxRate : "0" };
  });
  for (const { buyerProductId, sellerProductId: productId, unitsPerPack } of lines) {
    if (!buyerProductId || !productId) continue;
    const match = { partnerProductId: buyerProductId, productId, unitsPerPack };
    await upsertProductMatch(transaction, business.id, match);
  }
  return taxedLines;
}

/** Issues the seller's sales order for the confirmed quantities. */
export function confirmOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  input: OrderConfirmation
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { locationId } = input;
    const order = await lockSellerOrder(transaction, member, orderId);
    assertStatusStep(order, "confirmed");
    const contactId = await linkBuyerContact(transaction, order, now);
    await lockContactAccount(transaction, contactId);
    const confirmedLines = applyConfirmation(order, input);
    const lines = order.hasBuyerPrices
      ? await adoptBuyerLines(operation, confirmedLines)
      : confirmedLines;
    const salesOrderId = randomUUID();
    await createDocument(operation, {
      ...EMPTY_FIELDS,
      id: salesOrderId,
      kind: "order",
      locationId,
      contactId,
      pricesIncludeTax: order.pricesIncludeTax,
      lines: lines
        .filter(line => line.salesLineNumber !== null)
        .map(line => ({ ...line, productId: line.sellerProductId, sourceLineNumber: null })),
      shouldIssue: true
    });
    const totals = calculateDocumentTotals({ ...order, lines });
    await updateConfirmedOrder(transaction, orderId, {
      ...totals,
      lines,
      salesOrderId,
      locationId
    });
    const change = { status: "confirmed", party: "seller", note: "" } as const;
    await recordStatus(transaction, context, { ...order, lines }, change);
  });
}

function requireSalesOrderId(order: OrderRecord): string {
  if (order.salesOrderId && order.status !== "cancelled") return order.salesOrderId;
  const detail = `orderId ${order.id} has status ${order.status}, and no active sales order`;
  throw new ApiError("ORDER_STATUS_INVALID", detail);
}

/** Takes out of stock whatever an invoice or a delivery of the sales order has not moved already. */
export async function shipLockedOrder(
  context: ServerContext,
  operation: Operation,
  order: OrderRecord,
  trackingNote: string
): Promise<void> {
  const { transaction } = operation;
  assertStatusStep(order, "shipped");
  const reference = { side: "sales", id: requireSalesOrderId(order) } as const;
  const salesOrder = await lockMemberDocument(operation, reference);
  assertActive(salesOrder);
  await recordRemainingDelivery(operation, salesOrder);
  await updateTrackingNote(transaction, order.id, trackingNote);
  await recordStatus(transaction, context, order, { status: "shipped", party: "seller", note: "" });
}

export function shipOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  trackingNote: string
): Promise<void> {
  return runOperation(context, member, async operation => {
    const order = await lockSellerOrder(operation.transaction, member, orderId);
    await shipLockedOrder(context, operation, order, trackingNote);
  });
}

export async function setTrackingNote(
  transaction: Transaction,
  context: ServerContext,
  order: OrderRecord,
  trackingNote: string
): Promise<void> {
  await updateTrackingNote(transaction, order.id, trackingNote);
  await publishOrderChange(transaction, context, order);
}

export function changeTrackingNote(
  context: ServerContext,
  member: Member,
  orderId: string,
  trackingNote: string
): Promise<void> {
  return runOperation(context, member, async ({ transaction }) => {
    const order = await lockSellerOrder(transaction, member, orderId);
    assertStatusStep(order, "delivered");
    await setTrackingNote(transaction, context, order, trackingNote);
  });
}

/** Issues an invoice for what is not invoiced yet and sends it, once for each `invoiceId`. */
export function invoiceOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
  invoiceId: string
): Promise<void> {
  assertPermission(member, "sales.manage");
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const order = await lockSellerOrder(transaction, member, orderId);
    const reference = { side: "sales", id: requireSalesOrderId(order) } as const;
    await createNextDocument(operation, reference, { id: invoiceId, shouldIssue: true });
    const invoice = await loadDocument(transaction, member.business, invoiceId, now);
    if (invoice.sourceDocumentId !== reference.id)
      throw new ApiError("ID_CONFLICT", `id ${invoiceId} belongs to another document`);
    await sendOrderInvoice(transaction, context, member.userId, order, invoice);
  });
}
