import {
  MAX_OPEN_REQUEST_COUNT,
  REQUEST_OPEN_DAY_COUNT,
  type SourcingRequestInput
} from "@tradehall/shared";
import { addDays } from "date-fns";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { publishAfterCommit } from "../../websocket/publisher";
import {
  assertPermission,
  getActiveMember,
  listPermittedUserIds
} from "../businesses/access_service";
import { notifyUsers } from "../notifications/notification_service";
import { listBuyerUserIds } from "../orders/order_access";
import { tradeChangedEvent } from "../orders/order_events";
import { lockProducts } from "../products/product_service";
import { selectQuotations } from "./quotation_repository";
import {
  assertAwaitingDecision,
  lockManagedRequest,
  lockRequestId,
  toBuyerIdentity
} from "./request_access";
import {
  insertRequest,
  selectOpenRequestCount,
  selectRequest,
  updateRequestRemoved,
  updateRequestStatus,
  type Viewer
} from "./request_repository";
import type { RequestRecord } from "./sourcing_schemas";

/** Throws NOT_FOUND if a line names a product that is not the business's. */
export async function assertOwnProducts(
  transaction: Transaction,
  businessId: string,
  lines: { productId: string | null }[]
): Promise<void> {
  const productIds = lines.flatMap(line => line.productId ?? []);
  const products = await lockProducts(transaction, businessId, productIds);
  productIds.forEach(productId => products.getProduct(productId));
}

async function assertBelowRequestLimit(transaction: Transaction, viewer: Viewer): Promise<void> {
  await acquireTransactionLock(transaction, `sourcingAuthor:${viewer.userId}`);
  if ((await selectOpenRequestCount(transaction, viewer)) < MAX_OPEN_REQUEST_COUNT) return;
  const detail = `userId ${viewer.userId} has ${MAX_OPEN_REQUEST_COUNT} open requests`;
  const parameters = { limit: String(MAX_OPEN_REQUEST_COUNT) };
  throw new ApiError("REQUEST_LIMIT_REACHED", detail, { parameters });
}

/** Posts the request once for each `input.id`. */
export function postRequest(
  context: ServerContext,
  userId: string,
  input: SourcingRequestInput
): Promise<void> {
  const viewer = { userId, now: context.clock.getNow() };
  const { id, buyerBusinessId, lines } = input;
  return runInTransaction(context.pool, async transaction => {
    await lockRequestId(transaction, id);
    const existing = await selectRequest(transaction, viewer, id);
    if (existing?.authorUserId === userId) return;
    if (existing) throw new ApiError("ID_CONFLICT", `id ${id} belongs to another request`);
    await assertBelowRequestLimit(transaction, viewer);
    if (buyerBusinessId) {
      const member = await getActiveMember(transaction, buyerBusinessId, userId);
      assertPermission(member, "purchases.manage");
      await assertOwnProducts(transaction, buyerBusinessId, lines);
    } else if (lines.some(line => line.productId)) {
      const detail = "a line's productId requires buyerBusinessId";
      throw new ApiError("VALIDATION_FAILED", detail, { field: "lines" });
    }
    await insertRequest(transaction, viewer, input, addDays(viewer.now, REQUEST_OPEN_DAY_COUNT));
  });
}

/** Ends a locked request, and notifies the suppliers whose quotations were not accepted. */
export async function endRequest(
  transaction: Transaction,
  context: ServerContext,
  viewer: Viewer,
  request: RequestRecord,
  status: "ordered" | "closed"
): Promise<void> {
  const { id, title, buyerName } = request;
  await updateRequestStatus(transaction, id, status);
  const userIds = await listBuyerUserIds(transaction, toBuyerIdentity(request));
  for (const { sellerId, orderId, isHidden } of await selectQuotations(transaction, viewer, id)) {
    const sellerUserIds = await listPermittedUserIds(
      transaction,
      sellerId,
      "marketplace.sell",
      null
    );
    userIds.push(...sellerUserIds);
    if (orderId || isHidden) continue;
    await notifyUsers(transaction, sellerUserIds, {
      kind: "requestEnded",
      businessId: sellerId,
      subjectId: id,
      parameters: { title, buyerName },
      createdAt: viewer.now
    });
  }
  publishAfterCommit(transaction, context, tradeChangedEvent, { userIds }, { id });
}

/** Closes the request without an order. A repeat changes nothing. */
export function closeRequest(
  context: ServerContext,
  userId: string,
  requestId: string
): Promise<void> {
  const viewer = { userId, now: context.clock.getNow() };
  return runInTransaction(context.pool, async transaction => {
    const { request } = await lockManagedRequest(transaction, viewer, requestId);
    if (request.status === "closed") return;
    assertAwaitingDecision(request);
    await endRequest(transaction, context, viewer, request, "closed");
  });
}

export async function removeRequest(transaction: Transaction, requestId: string): Promise<void> {
  await lockRequestId(transaction, requestId);
  await updateRequestRemoved(transaction, requestId);
}
