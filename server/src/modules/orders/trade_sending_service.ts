import { randomUUID } from "node:crypto";
import { isActiveStatus, type DocumentSide } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { publishAfterCommit } from "../../websocket/publisher";
import { findMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { appendMessage } from "../chat/message_service";
import {
  findOrCreateConversation,
  listParticipantUserIds,
  lockParticipation
} from "../chat/participant_service";
import type { Contact } from "../contacts/contact_schemas";
import { getContact } from "../contacts/contact_service";
import {
  assertActive,
  assertDocumentAccess,
  loadDocument,
  lockMemberDocument,
  requireContact,
  runOperation,
  type Operation
} from "../documents/document_access";
import type { StoredDocument } from "../documents/document_schemas";
import { requireSeller } from "../marketplace/supplier_service";
import { notifyUsers } from "../notifications/notification_service";
import { listBuyerUserIds, loadOrder, lockOrder, type BuyerIdentity } from "./order_access";
import { createOrder } from "./order_creation_service";
import { publishOrderChange, tradeChangedEvent } from "./order_events";
import { selectOrderIdOfDocument } from "./order_read_repository";
import type { OrderRecord, TradeLink } from "./order_schemas";
import { selectProductMatches } from "./product_match_repository";
import { insertTradeDocument, selectTradeDocument } from "./trade_document_repository";

interface Recipient extends BuyerIdentity {
  orderId: string | null;
  sellerId: string;
  sellerName: string;
}

/** Posts the card in the buyer's chat with the seller, unless that user has left the buyer. */
async function postCard(
  transaction: Transaction,
  context: ServerContext,
  userId: string,
  { buyerUserId, buyerBusinessId, sellerId }: Recipient,
  document: StoredDocument
): Promise<void> {
  if (!buyerUserId) return;
  const buyerMember =
    buyerBusinessId && (await findMember(transaction, buyerBusinessId, buyerUserId));
  const sellerMember = await findMember(transaction, sellerId, buyerUserId);
  if ((buyerMember && buyerMember.status !== "active") || sellerMember?.status === "active") return;
  const conversationId = await findOrCreateConversation(transaction, context, buyerUserId, {
    businessId: sellerId
  });
  // A member who may not answer the business's chats sends through one who may.
  const userIds = await listParticipantUserIds(transaction, conversationId);
  const senderId = userIds.includes(userId) ? userId : userIds.find(id => id !== buyerUserId);
  const sender = senderId && (await lockParticipation(transaction, conversationId, senderId));
  if (!sender || sender.isClosed) return;
  const parameters = { kind: document.kind, number: document.number ?? "" };
  const card = { kind: "tradeDocument", id: document.id, parameters } as const;
  await appendMessage(transaction, context, sender, { id: randomUUID(), card });
}

/** Lets the recipient read a quotation or invoice, and tells them. A repeat changes nothing. */
async function shareDocument(
  transaction: Transaction,
  context: ServerContext,
  userId: string,
  recipient: Recipient,
  document: StoredDocument
): Promise<void> {
  const { id } = document;
  const now = context.clock.getNow();
  if (!(await insertTradeDocument(transaction, { ...recipient, documentId: id }, now))) return;
  const userIds = await listBuyerUserIds(transaction, recipient);
  await notifyUsers(transaction, userIds, {
    kind: document.kind === "quote" ? "quotationReceived" : "invoiceReceived",
    businessId: recipient.buyerBusinessId,
    subjectId: id,
    parameters: { number: document.number ?? "", sellerName: recipient.sellerName },
    createdAt: now
  });
  publishAfterCommit(transaction, context, tradeChangedEvent, { userIds }, { id });
  await postCard(transaction, context, userId, recipient, document);
}

export async function sendOrderInvoice(
  transaction: Transaction,
  context: ServerContext,
  userId: string,
  order: OrderRecord,
  invoice: StoredDocument
): Promise<void> {
  await shareDocument(transaction, context, userId, { ...order, orderId: order.id }, invoice);
  await publishOrderChange(transaction, context, order);
}

function isSendable(document: StoredDocument, contact: Contact): boolean {
  if (!isActiveStatus(document.status) || !document.isContactLinked) return false;
  if (document.kind === "purchaseOrder")
    return contact.linkedBusinessId !== null && document.fulfilment === null;
  return document.kind === "quote" || document.kind === "invoice";
}

async function requireRecipient(operation: Operation, document: StoredDocument): Promise<Contact> {
  assertActive(document);
  const contact = await requireContact(operation, document.contactId);
  if (isSendable(document, contact)) return contact;
  const detail = `documentId ${document.id} of kind ${document.kind} cannot be sent to contactId ${contact.id}`;
  throw new ApiError("CONTACT_NOT_LINKED", detail);
}

/** Sends a quotation or an invoice to its contact on Tradehall. */
export function sendSalesDocument(
  context: ServerContext,
  member: Member,
  documentId: string
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { business, userId } = member;
    const document = await loadDocument(transaction, business, documentId, now);
    assertDocumentAccess(member, "sales", document);
    const contact = await requireRecipient(operation, document);
    const orderId = await selectOrderIdOfDocument(transaction, document.sourceDocumentId);
    if (orderId) {
      const order = await lockOrder(transaction, orderId);
      return sendOrderInvoice(transaction, context, userId, order, document);
    }
    const recipient = {
      orderId: null,
      sellerId: business.id,
      sellerName: business.name,
      buyerUserId: contact.linkedUserId,
      buyerBusinessId: contact.linkedBusinessId,
      buyerLocationId: null
    };
    await shareDocument(transaction, context, userId, recipient, document);
  });
}

/** Places an issued purchase order as the supplier's order. A repeat changes nothing. */
export function sendPurchaseOrder(
  context: ServerContext,
  member: Member,
  documentId: string
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction } = operation;
    const { business, userId } = member;
    const document = await lockMemberDocument(operation, { side: "purchases", id: documentId });
    if (await selectOrderIdOfDocument(transaction, documentId)) return;
    const { linkedBusinessId } = await requireRecipient(operation, document);
    const seller = await requireSeller(transaction, userId, linkedBusinessId ?? "");
    if (seller.currency !== business.currency) {
      throw new ApiError(
        "CURRENCY_MISMATCH",
        `currency ${business.currency} is not the seller's currency ${seller.currency}`,
        { parameters: { currency: seller.currency, buyerCurrency: business.currency } }
      );
    }
    const productIds = document.lines.flatMap(line => line.productId ?? []);
    const matches = await selectProductMatches(transaction, seller.id, productIds);
    const location = member.locations.find(({ id }) => id === document.locationId);
    await createOrder(transaction, context, {
      id: randomUUID(),
      sellerId: seller.id,
      buyerUserId: userId,
      buyerBusiness: { member, locationId: document.locationId },
      purchaseOrderId: documentId,
      pricesIncludeTax: document.pricesIncludeTax,
      fulfilmentMethod: "delivery",
      deliveryAddress: [location?.name, location?.address].filter(Boolean).join(", "),
      collectionPointId: null,
      note: document.notes,
      lines: document.lines.map(line => {
        // A crate and a single bottle of one product are different products of the seller.
        const match = matches.find(
          ({ partnerProductId, unitsPerPack }) =>
            partnerProductId === line.productId && new Big(unitsPerPack).eq(line.unitsPerPack)
        );
        const sellerProductId = match?.product?.id ?? null;
        return { ...line, listingId: null, buyerProductId: line.productId, sellerProductId };
      })
    });
  });
}

async function findDocumentOrder(
  database: Database,
  document: StoredDocument
): Promise<OrderRecord | null> {
  const orderId =
    (await selectOrderIdOfDocument(database, document.id)) ??
    (await selectOrderIdOfDocument(database, document.sourceDocumentId));
  return orderId ? loadOrder(database, orderId) : null;
}

/** Returns how one of the member's documents is connected to the other party. */
export async function getTradeLink(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  documentId: string
): Promise<TradeLink> {
  const { pool, clock } = context;
  const document = await loadDocument(pool, member.business, documentId, clock.getNow());
  assertDocumentAccess(member, side, document);
  const contact = await getContact(context, member, document.contactId);
  const order = await findDocumentOrder(pool, document);
  const isPurchaseOrder = order?.purchaseOrderId === documentId;
  const isSent = isPurchaseOrder || (await selectTradeDocument(pool, documentId)) !== null;
  const isShipped = isPurchaseOrder && (order.status === "shipped" || order.status === "delivered");
  return {
    canSend: !isSent && isSendable(document, contact),
    isSent,
    order,
    shippedLines: isShipped ? order.lines.filter(line => line.salesLineNumber !== null) : null
  };
}
