import {
  calculateLineTotals,
  hasPermission,
  isAwaitingDecision,
  sumTotals,
  type Permission,
  type QuotationStatus
} from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { loadPage, type Page } from "../../http/pagination";
import { listMembershipsOfUser } from "../businesses/access_service";
import { getSupplier, listCollectionPoints } from "../marketplace/supplier_service";
import { canManageTrade } from "../orders/order_access";
import { selectQuotations } from "./quotation_repository";
import { getVisibleRequest, isOwnRequest } from "./request_access";
import { selectRequestPage } from "./request_repository";
import type {
  Quotation,
  QuotationRecord,
  RequestDetail,
  RequestListQuery,
  RequestRecord
} from "./sourcing_schemas";

async function listPermittedBusinessIds(
  database: Database,
  userId: string,
  permission: Permission
): Promise<string[]> {
  const members = await listMembershipsOfUser(database, userId);
  return members.flatMap(member => (hasPermission(member, permission) ? member.business.id : []));
}

export async function listRequests(
  { pool, clock }: ServerContext,
  userId: string,
  query: RequestListQuery
): Promise<Page<RequestRecord>> {
  const viewer = { userId, now: clock.getNow() };
  const permission = query.scope === "quoted" ? "marketplace.sell" : "purchases.view";
  const businessIds = await listPermittedBusinessIds(pool, userId, permission);
  return loadPage<RequestRecord, number>(query, {
    keySchema: z.int32(),
    getKey: request => request.sequence,
    selectRows: (beforeSequence, rowLimit) =>
      selectRequestPage(pool, viewer, { ...query, businessIds }, beforeSequence, rowLimit)
  });
}

function getQuotationStatus(request: RequestRecord, record: QuotationRecord): QuotationStatus {
  if (record.orderId) return "accepted";
  if (!isAwaitingDecision(request.status)) return "declined";
  return record.isExpired ? "expired" : "sent";
}

export async function getRequestDetail(
  context: ServerContext,
  userId: string,
  requestId: string
): Promise<RequestDetail> {
  const { pool, clock } = context;
  const viewer = { userId, now: clock.getNow() };
  const { request, buyerAccess } = await getVisibleRequest(pool, viewer, requestId);
  const ownSellerIds = await listPermittedBusinessIds(pool, userId, "marketplace.sell");
  const quotations: Quotation[] = [];
  for (const record of await selectQuotations(pool, viewer, requestId)) {
    const isSeller = ownSellerIds.includes(record.sellerId);
    const isShownToBuyer = !record.isHidden || record.orderId !== null;
    if (!isSeller && !(buyerAccess && isShownToBuyer)) continue;
    const lines = record.lines.map(line => ({
      ...line,
      ...calculateLineTotals(line, record),
      product: isSeller ? line.product : null
    }));
    quotations.push({
      ...record,
      ...sumTotals(lines, record.currency),
      lines,
      status: getQuotationStatus(request, record),
      seller: await getSupplier(context, userId, record.sellerId),
      collectionPoints: await listCollectionPoints(pool, record.sellerId)
    });
  }
  return {
    ...request,
    quotations,
    isBuyer: buyerAccess !== null,
    isOwn: await isOwnRequest(pool, request, userId),
    canManage: buyerAccess !== null && canManageTrade(buyerAccess)
  };
}
