import { hasPermission, type Permission, type TradeParty } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import {
  assertLocationAccess,
  assertPermission,
  findMember,
  hasLocationAccess,
  listPermittedUserIds
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { selectOrder } from "./order_read_repository";
import type { OrderRecord } from "./order_schemas";

export interface PartyAccess {
  party: TradeParty;
  /** Null for a person who bought as themselves. */
  member: Member | null;
}

export async function loadOrder(database: Database, orderId: string): Promise<OrderRecord> {
  return requireRecord(await selectOrder(database, orderId), `orderId ${orderId}`);
}

/** Guards the order, or its id before it exists. Take it before any document's lock. */
export function lockOrderId(transaction: Transaction, orderId: string): Promise<void> {
  return acquireTransactionLock(transaction, `marketOrder:${orderId}`);
}

export async function lockOrder(transaction: Transaction, orderId: string): Promise<OrderRecord> {
  await lockOrderId(transaction, orderId);
  return loadOrder(transaction, orderId);
}

export async function lockSellerOrder(
  transaction: Transaction,
  member: Member,
  orderId: string
): Promise<OrderRecord> {
  const order = await lockOrder(transaction, orderId);
  requireRecord(order.sellerId === member.business.id ? order : null, `orderId ${orderId}`);
  if (order.sellerLocationId) assertLocationAccess(member, order.sellerLocationId);
  return order;
}

/** Returns the membership if it is active and holds one of `permissions` at `locationId`. */
export async function findPermittedMember(
  database: Database,
  userId: string,
  scope: { businessId: string; locationId: string | null },
  permissions: Permission[]
): Promise<Member | null> {
  const member = await findMember(database, scope.businessId, userId);
  const isPermitted =
    member?.status === "active" &&
    permissions.some(permission => hasPermission(member, permission)) &&
    (!scope.locationId || hasLocationAccess(member, scope.locationId));
  return isPermitted ? member : null;
}

export interface BuyerIdentity {
  buyerUserId: string | null;
  buyerBusinessId: string | null;
  buyerLocationId: string | null;
}

/** What a business bought belongs to its present members, and not to whoever placed the order. */
export async function findBuyerAccess(
  database: Database,
  userId: string,
  { buyerUserId, buyerBusinessId: businessId, buyerLocationId: locationId }: BuyerIdentity
): Promise<PartyAccess | null> {
  if (!businessId) return buyerUserId === userId ? { party: "buyer", member: null } : null;
  const scope = { businessId, locationId };
  const member = await findPermittedMember(database, userId, scope, ["purchases.view"]);
  return member && { party: "buyer", member };
}

/** Throws NOT_FOUND unless the user acts for the buyer or the seller. */
export async function getOrderAccess(
  database: Database,
  userId: string,
  order: OrderRecord
): Promise<PartyAccess> {
  const scope = { businessId: order.sellerId, locationId: order.sellerLocationId };
  const member = await findPermittedMember(database, userId, scope, ["marketplace.sell"]);
  if (member) return { party: "seller", member };
  return requireRecord(await findBuyerAccess(database, userId, order), `orderId ${order.id}`);
}

export function canManageTrade({ party, member }: PartyAccess): boolean {
  return party === "seller" || !member || hasPermission(member, "purchases.manage");
}

export function assertCanManageTrade({ party, member }: PartyAccess): void {
  if (party === "buyer" && member) assertPermission(member, "purchases.manage");
}

export async function listBuyerUserIds(
  database: Database,
  { buyerUserId, buyerBusinessId, buyerLocationId }: BuyerIdentity
): Promise<string[]> {
  if (!buyerBusinessId) return buyerUserId ? [buyerUserId] : [];
  return listPermittedUserIds(database, buyerBusinessId, "purchases.manage", buyerLocationId);
}

export function listSellerUserIds(database: Database, order: OrderRecord): Promise<string[]> {
  return listPermittedUserIds(database, order.sellerId, "marketplace.sell", order.sellerLocationId);
}
