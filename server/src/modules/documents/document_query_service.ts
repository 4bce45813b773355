import {
  documentDateSchema,
  hasPermission,
  idSchema,
  toAmountString,
  type DocumentSide
} from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInSnapshot } from "../../db/transaction";
import { keyTimeSchema, loadPage, type Page } from "../../http/pagination";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  assertDocumentAccess,
  createReadScope,
  loadDocument,
  type DocumentReference,
  type Operation
} from "./document_access";
import {
  selectAwaitedOrderCounts,
  selectDeliveries,
  selectDocumentChain,
  selectDocumentPage,
  selectUnpaidTotals,
  type DocumentKey
} from "./document_read_repository";
import type {
  AwaitedOrderCounts,
  DocumentDetail,
  DocumentListQuery,
  DocumentSummary,
  UnpaidTotals
} from "./document_schemas";
import { selectCredit, selectDocumentPayments } from "./payment_repository";

export function getDocumentDetail(
  context: ServerContext,
  member: Member,
  { side, id }: DocumentReference
): Promise<DocumentDetail> {
  const { business } = member;
  const now = context.clock.getNow();
  return runInSnapshot(context.pool, async transaction => {
    const document = await loadDocument(transaction, business, id, now);
    assertDocumentAccess(member, side, document);
    const deliveries = await selectDeliveries(transaction, id);
    return {
      ...document,
      chain: await selectDocumentChain(transaction, createReadScope(business, now), id),
      payments: await selectDocumentPayments(transaction, id),
      deliveries: deliveries.map(delivery =>
        hasPermission(member, "products.viewCost") ? delivery : { ...delivery, costChanges: [] }
      ),
      contactCredit: toAmountString(await selectCredit(transaction, document), business.currency)
    };
  });
}

/** Returns the documents made from `documentId` that are not cancelled, drafts included. */
export async function listSuccessors(
  { transaction, member, now }: Operation,
  documentId: string
): Promise<DocumentSummary[]> {
  const chain = await selectDocumentChain(
    transaction,
    createReadScope(member.business, now),
    documentId
  );
  return chain.filter(link => link.sourceDocumentId === documentId && link.status !== "cancelled");
}

export function listDocuments(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  query: DocumentListQuery
): Promise<Page<DocumentSummary>> {
  const scope = createReadScope(member.business, context.clock.getNow());
  const locationIds = query.locationId ? [query.locationId] : getLocationIds(member);
  return loadPage<DocumentSummary, DocumentKey>(query, {
    keySchema: z.tuple([documentDateSchema, keyTimeSchema, idSchema]),
    getKey: document => [document.issueDate, document.createdAt, document.id],
    selectRows: (afterKey, rowLimit) =>
      selectDocumentPage(context.pool, scope, { ...query, side, locationIds }, afterKey, rowLimit)
  });
}

export function getUnpaidTotals(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  locationId: string | undefined
): Promise<UnpaidTotals> {
  const scope = createReadScope(member.business, context.clock.getNow());
  return selectUnpaidTotals(
    context.pool,
    scope,
    side,
    locationId ? [locationId] : getLocationIds(member)
  );
}

export function countAwaitedOrders(
  { pool, clock }: ServerContext,
  member: Member,
  locationId: string
): Promise<AwaitedOrderCounts> {
  return selectAwaitedOrderCounts(
    pool,
    createReadScope(member.business, clock.getNow()),
    locationId
  );
}
