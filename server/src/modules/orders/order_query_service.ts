import {
  calculateLineTotals,
  getUnconvertedQty,
  hasPermission,
  isActiveStatus
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInSnapshot } from "../../db/transaction";
import { loadPage, type Page } from "../../http/pagination";
import { getLocationIds, listMembershipsOfUser } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { listParticipantUserIds } from "../chat/participant_service";
import { loadDocument } from "../documents/document_access";
import type { StoredDocument } from "../documents/document_schemas";
import { canManageTrade, getOrderAccess, loadOrder, type PartyAccess } from "./order_access";
import {
  selectOpenOrderCounts,
  selectOrderEvents,
  selectOrderInvoices,
  selectOrderPage,
  selectOrderRating,
  type OrderScope
} from "./order_read_repository";
import type { OrderDetail, OrderListQuery, OrderRecord, OrderSummary } from "./order_schemas";
import { selectPendingInvoiceCount } from "./trade_document_repository";

/** Returns whether the purchase order has received less than the seller confirmed. */
export function hasGoodsToReceive(order: OrderRecord, purchaseOrder: StoredDocument): boolean {
  return (
    isActiveStatus(purchaseOrder.status) &&
    !purchaseOrder.isClosed &&
    purchaseOrder.lines.some((line, index) =>
      new Big(line.movedQty).lt(order.lines[index]?.qty ?? 0)
    )
  );
}

async function loadOwnDocument(
  database: Database,
  order: OrderRecord,
  { party, member }: PartyAccess,
  now: Date
): Promise<StoredDocument | null> {
  if (!member || (party === "seller" && !hasPermission(member, "sales.view"))) return null;
  const documentId = party === "seller" ? order.salesOrderId : order.purchaseOrderId;
  return documentId ? loadDocument(database, member.business, documentId, now) : null;
}

function canInvoice({ party, member }: PartyAccess, salesOrder: StoredDocument | null): boolean {
  if (party !== "seller" || !member || !salesOrder) return false;
  return (
    hasPermission(member, "sales.manage") &&
    isActiveStatus(salesOrder.status) &&
    salesOrder.lines.some(line => getUnconvertedQty(salesOrder, line).gt(0))
  );
}

export function getOrderDetail(
  context: ServerContext,
  userId: string,
  orderId: string
): Promise<OrderDetail> {
  return runInSnapshot(context.pool, async transaction => {
    const order = await loadOrder(transaction, orderId);
    const access = await getOrderAccess(transaction, userId, order);
    const isSeller = access.party === "seller";
    const document = await loadOwnDocument(transaction, order, access, context.clock.getNow());
    const participantIds = await listParticipantUserIds(transaction, order.conversationId);
    return {
      ...order,
      viewerParty: access.party,
      canManage: canManageTrade(access),
      canInvoice: order.status !== "cancelled" && canInvoice(access, document),
      conversationId: participantIds.includes(userId) ? order.conversationId : null,
      sellerLocationId: isSeller ? order.sellerLocationId : null,
      ownDocument: document && {
        id: document.id,
        number: document.number ?? "",
        hasGoodsToReceive: !isSeller && hasGoodsToReceive(order, document)
      },
      lines: order.lines.map(({ sellerProductId: id, sellerProductName: name, ...line }) => ({
        ...line,
        ...calculateLineTotals(line, order),
        sellerProduct: isSeller && id && name ? { id, name } : null
      })),
      events: await selectOrderEvents(transaction, orderId),
      invoices: await selectOrderInvoices(transaction, orderId),
      rating: await selectOrderRating(transaction, orderId)
    };
  });
}

function listOrders(
  database: Database,
  scope: OrderScope,
  query: OrderListQuery
): Promise<Page<OrderSummary>> {
  return loadPage<OrderSummary, number>(query, {
    keySchema: z.int32(),
    getKey: order => order.number,
    selectRows: (beforeNumber, rowLimit) =>
      selectOrderPage(database, scope, query.status, beforeNumber, rowLimit)
  });
}

function toSellerScope(member: Member): OrderScope {
  return { party: "seller", businessId: member.business.id, locationIds: getLocationIds(member) };
}

export function listSellerOrders(
  context: ServerContext,
  member: Member,
  query: OrderListQuery
): Promise<Page<OrderSummary>> {
  return listOrders(context.pool, toSellerScope(member), query);
}

/** Lists the user's own orders, and those of the businesses whose purchases they may see. */
export async function listBuyerOrders(
  context: ServerContext,
  userId: string,
  query: OrderListQuery
): Promise<Page<OrderSummary>> {
  const members = await listMembershipsOfUser(context.pool, userId);
  const locationIds = members
    .filter(member => hasPermission(member, "purchases.view"))
    .flatMap(getLocationIds);
  return listOrders(context.pool, { party: "buyer", userId, locationIds }, query);
}

export interface TradeCounts {
  placedOrderCount: number;
  confirmedOrderCount: number;
  pendingInvoiceCount: number;
}

/** A count that the member may not see is zero. */
export async function getTradeCounts(
  { pool }: ServerContext,
  member: Member
): Promise<TradeCounts> {
  const orderCounts = hasPermission(member, "marketplace.sell")
    ? await selectOpenOrderCounts(pool, toSellerScope(member))
    : { placedOrderCount: 0, confirmedOrderCount: 0 };
  const pendingInvoiceCount = hasPermission(member, "purchases.view")
    ? await selectPendingInvoiceCount(pool, member.business.id, getLocationIds(member))
    : 0;
  return { ...orderCounts, pendingInvoiceCount };
}
