import { randomUUID } from "node:crypto";
import { calculateDocumentTotals, type FulfilmentInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { assertLocationAccess, assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { appendMessage } from "../chat/message_service";
import { findOrCreateConversation, lockParticipation } from "../chat/participant_service";
import type { Operation } from "../documents/document_access";
import { createDocument, EMPTY_FIELDS } from "../documents/draft_service";
import { listCollectionPoints, requireSeller } from "../marketplace/supplier_service";
import { loadOrder, lockOrderId } from "./order_access";
import { recordStatus } from "./order_events";
import { selectOrder } from "./order_read_repository";
import type { NewOrderLine } from "./order_schemas";
import { insertOrder } from "./order_write_repository";
import { lockSupplierContact } from "./product_match_service";

export interface NewOrder extends FulfilmentInput {
  id: string;
  sellerId: string;
  buyerUserId: string;
  /** Null for a person who buys as themselves. */
  buyerBusiness: { member: Member; locationId: string } | null;
  pricesIncludeTax: boolean;
  /** Priced in the seller's currency. */
  lines: NewOrderLine[];
  /** An issued purchase order with exactly these lines. Without it, one is created. */
  purchaseOrderId?: string;
}

/** Locks `orderId`, and returns whether `userId` has placed it already. */
export async function isOrderPlaced(
  transaction: Transaction,
  userId: string,
  orderId: string
): Promise<boolean> {
  await lockOrderId(transaction, orderId);
  const order = await selectOrder(transaction, orderId);
  if (order && order.buyerUserId !== userId)
    throw new ApiError("ID_CONFLICT", `id ${orderId} belongs to another order`);
  return order !== null;
}

async function resolveDestination(
  database: Database,
  order: NewOrder
): Promise<{ address: string; sellerLocationId: string | null }> {
  if (order.fulfilmentMethod === "delivery") {
    if (order.deliveryAddress) return { address: order.deliveryAddress, sellerLocationId: null };
    const detail = "deliveryAddress is required for fulfilmentMethod delivery";
    throw new ApiError("VALIDATION_FAILED", detail, { field: "deliveryAddress" });
  }
  const points = await listCollectionPoints(database, order.sellerId);
  const point = points.find(({ id }) => id === order.collectionPointId);
  if (!point) {
    const detail = `collectionPointId ${order.collectionPointId} is not an open location of the seller`;
    throw new ApiError("VALIDATION_FAILED", detail, { field: "collectionPointId" });
  }
  const address = [point.name, point.address].filter(Boolean).join(", ");
  return { address, sellerLocationId: point.id };
}

async function createPurchaseOrder(
  operation: Operation,
  order: NewOrder,
  locationId: string
): Promise<string> {
  const id = randomUUID();
  await createDocument(operation, {
    ...EMPTY_FIELDS,
    id,
    kind: "purchaseOrder",
    locationId,
    contactId: await lockSupplierContact(operation, order.sellerId),
    pricesIncludeTax: order.pricesIncludeTax,
    notes: order.note,
    lines: order.lines.map(line => ({
      ...line,
      productId: line.buyerProductId,
      sourceLineNumber: null
    })),
    shouldIssue: true
  });
  return id;
}

/**
 * Places an order at the given prices, once for each `order.id`, and sends it as a card. A business
 * in the seller's currency gets its purchase order. A job adds the buyer to the seller's contacts.
 */
export async function createOrder(
  transaction: Transaction,
  context: ServerContext,
  order: NewOrder
): Promise<void> {
  const { id, sellerId, buyerUserId, buyerBusiness } = order;
  const now = context.clock.getNow();
  if (await isOrderPlaced(transaction, buyerUserId, id)) return;
  const { currency } = await requireSeller(transaction, buyerUserId, sellerId);
  const destination = await resolveDestination(transaction, order);

  let purchaseOrderId = order.purchaseOrderId ?? null;
  if (buyerBusiness) {
    const { member, locationId } = buyerBusiness;
    assertPermission(member, "purchases.manage");
    assertLocationAccess(member, locationId);
    if (member.business.currency === currency)
      purchaseOrderId ??= await createPurchaseOrder(
        { transaction, member, now },
        order,
        locationId
      );
  }

  const conversationId = await findOrCreateConversation(transaction, context, buyerUserId, {
    businessId: sellerId
  });
  const row = {
    ...calculateDocumentTotals({ ...order, currency }),
    ...order,
    ...destination,
    buyerBusinessId: buyerBusiness?.member.business.id ?? null,
    buyerLocationId: buyerBusiness?.locationId ?? null,
    hasBuyerPrices: order.purchaseOrderId !== undefined,
    purchaseOrderId,
    conversationId,
    currency
  };
  await insertOrder(transaction, row, now);
  const stored = await loadOrder(transaction, id);
  await recordStatus(transaction, context, stored, { status: "placed", party: "buyer", note: "" });
  const sender = await lockParticipation(transaction, conversationId, buyerUserId);
  await appendMessage(transaction, context, sender, {
    id: randomUUID(),
    card: { kind: "order", id, parameters: { number: String(stored.number) } }
  });
}
