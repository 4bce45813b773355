import { isAwaitingDecision } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { findMember } from "../businesses/access_service";
import {
  assertCanManageTrade,
  findBuyerAccess,
  type BuyerIdentity,
  type PartyAccess
} from "../orders/order_access";
import { selectRequest, type Viewer } from "./request_repository";
import type { RequestRecord } from "./sourcing_schemas";

export function toBuyerIdentity({ authorUserId, buyerBusinessId }: RequestRecord): BuyerIdentity {
  return { buyerUserId: authorUserId, buyerBusinessId, buyerLocationId: null };
}

/** Throws NOT_FOUND unless the viewer is the buyer or the request is listed for them. */
export async function getVisibleRequest(
  database: Database,
  viewer: Viewer,
  requestId: string
): Promise<{ request: RequestRecord; buyerAccess: PartyAccess | null }> {
  const subject = `requestId ${requestId}`;
  const request = requireRecord(await selectRequest(database, viewer, requestId), subject);
  const buyerAccess = await findBuyerAccess(database, viewer.userId, toBuyerIdentity(request));
  return requireRecord(buyerAccess || request.isListed ? { request, buyerAccess } : null, subject);
}

/** Guards the request and its quotations, or its id before it exists. Take it before any other lock. */
export function lockRequestId(transaction: Transaction, requestId: string): Promise<void> {
  return acquireTransactionLock(transaction, `sourcingRequest:${requestId}`);
}

/** Locks a request for a viewer who may accept its quotations or close it. */
export async function lockManagedRequest(
  transaction: Transaction,
  viewer: Viewer,
  requestId: string
): Promise<{ request: RequestRecord; buyerAccess: PartyAccess }> {
  await lockRequestId(transaction, requestId);
  const found = await getVisibleRequest(transaction, viewer, requestId);
  const buyerAccess = requireRecord(found.buyerAccess, `the caller's requestId ${requestId}`);
  assertCanManageTrade(buyerAccess);
  return { request: found.request, buyerAccess };
}

export async function isActiveMember(
  database: Database,
  businessId: string | null,
  userId: string
): Promise<boolean> {
  return (
    businessId !== null && (await findMember(database, businessId, userId))?.status === "active"
  );
}

export function isOwnRequest(
  database: Database,
  { authorUserId, buyerBusinessId }: RequestRecord,
  userId: string
): Promise<boolean> {
  if (!buyerBusinessId) return Promise.resolve(authorUserId === userId);
  return isActiveMember(database, buyerBusinessId, userId);
}

export function createClosedError({ id, status }: RequestRecord): ApiError {
  return new ApiError("REQUEST_CLOSED", `requestId ${id} has status ${status}`);
}

export function assertAwaitingDecision(request: RequestRecord): void {
  if (!isAwaitingDecision(request.status)) throw createClosedError(request);
}
