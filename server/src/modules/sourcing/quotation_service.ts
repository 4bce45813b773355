import { randomUUID } from "node:crypto";
import { MAX_QUOTATION_COUNT, type SourcingQuotationInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { publishAfterCommit } from "../../websocket/publisher";
import type { Member } from "../businesses/business_schemas";
import { runOperation, type Operation } from "../documents/document_access";
import { toBusinessDate } from "../businesses/business_time";
import { notifyUsers } from "../notifications/notification_service";
import { listBuyerUserIds } from "../orders/order_access";
import { tradeChangedEvent } from "../orders/order_events";
import { deleteQuotation, insertQuotation, selectQuotations } from "./quotation_repository";
import {
  assertAwaitingDecision,
  createClosedError,
  getVisibleRequest,
  isActiveMember,
  isOwnRequest,
  lockRequestId,
  toBuyerIdentity
} from "./request_access";
import { assertOwnProducts } from "./request_service";
import type { RequestRecord } from "./sourcing_schemas";

async function lockUndecidedRequest(
  { transaction, member: { userId }, now }: Operation,
  requestId: string
): Promise<RequestRecord> {
  await lockRequestId(transaction, requestId);
  const { request } = await getVisibleRequest(transaction, { userId, now }, requestId);
  assertAwaitingDecision(request);
  return request;
}

async function assertMayQuote(
  { transaction, member: { userId, business }, now }: Operation,
  request: RequestRecord
): Promise<void> {
  if (
    (await isOwnRequest(transaction, request, userId)) ||
    (await isActiveMember(transaction, business.id, request.authorUserId))
  )
    throw new ApiError(
      "OWN_REQUEST",
      `requestId ${request.id} is from businessId ${business.id} or its member`
    );
  const quotations = await selectQuotations(transaction, { userId, now }, request.id);
  if (quotations.some(({ sellerId }) => sellerId === business.id)) return;
  if (request.status !== "open") throw createClosedError(request);
  if (quotations.length < MAX_QUOTATION_COUNT) return;
  const detail = `requestId ${request.id} has ${MAX_QUOTATION_COUNT} quotations`;
  const parameters = { limit: String(MAX_QUOTATION_COUNT) };
  throw new ApiError("QUOTATION_LIMIT_REACHED", detail, { parameters });
}

function assertValidQuotation(
  request: RequestRecord,
  { lines, validUntil }: SourcingQuotationInput,
  today: string
): void {
  const lineNumbers = new Set(lines.map(line => line.lineNumber));
  if (lineNumbers.size < lines.length || Math.max(...lineNumbers) > request.lines.length) {
    const detail = `lines must name distinct lineNumbers from 1 to ${request.lines.length}`;
    throw new ApiError("VALIDATION_FAILED", detail, { field: "lines" });
  }
  if (validUntil < today) {
    const detail = `validUntil ${validUntil} is before ${today}`;
    throw new ApiError("VALIDATION_FAILED", detail, { field: "validUntil" });
  }
}

/** Sends the business's quotation, or replaces the one that it has sent. */
export function saveQuotation(
  context: ServerContext,
  member: Member,
  requestId: string,
  input: SourcingQuotationInput
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { business } = member;
    const request = await lockUndecidedRequest(operation, requestId);
    await assertMayQuote(operation, request);
    assertValidQuotation(request, input, toBusinessDate(business, now));
    await assertOwnProducts(transaction, business.id, input.lines);
    const lines = input.lines.map(line => ({
      ...line,
      taxRate: business.isTaxRegistered ? line.taxRate : "0"
    }));
    await deleteQuotation(transaction, requestId, business.id);
    await insertQuotation(
      transaction,
      member,
      { ...input, id: randomUUID(), requestId, lines },
      now
    );
    const userIds = await listBuyerUserIds(transaction, toBuyerIdentity(request));
    await notifyUsers(transaction, userIds, {
      kind: "requestQuoted",
      businessId: request.buyerBusinessId,
      subjectId: requestId,
      parameters: { title: request.title, sellerName: business.name },
      createdAt: now
    });
    publishAfterCommit(transaction, context, tradeChangedEvent, { userIds }, { id: requestId });
  });
}

export function withdrawQuotation(
  context: ServerContext,
  member: Member,
  requestId: string
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction } = operation;
    const request = await lockUndecidedRequest(operation, requestId);
    await deleteQuotation(transaction, requestId, member.business.id);
    const userIds = await listBuyerUserIds(transaction, toBuyerIdentity(request));
    publishAfterCommit(transaction, context, tradeChangedEvent, { userIds }, { id: requestId });
  });
}
