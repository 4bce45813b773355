import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import {
  loadPage,
  timeKeySchema,
  type Page,
  type PageQuery,
  type TimeKey
} from "../../http/pagination";
import { recordActivity } from "../activity/activity_service";
import { assertLocationAccess, findMember, getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { recordSale } from "./sale_recording_service";
import {
  countPendingReviews,
  deleteHeldSale,
  selectHeldSale,
  selectPendingReviewPage,
  selectSaleReview,
  updateSaleReviewer
} from "./sale_review_repository";
import type { SaleReview } from "./sale_review_schemas";
import { insertFlaggedSale } from "./sale_write_repository";

export async function getSaleReview(
  database: Database,
  member: Member,
  saleId: string
): Promise<SaleReview> {
  const review = requireRecord(
    await selectSaleReview(database, member.business.id, saleId),
    `review of saleId ${saleId}`
  );
  assertLocationAccess(member, review.locationId);
  return review;
}

export async function listPendingReviews(
  { pool }: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<SaleReview> & { totalCount: number }> {
  const locationIds = getLocationIds(member);
  const page = await loadPage<SaleReview, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: review => [review.receivedAt, review.id],
    selectRows: (afterKey, rowLimit) =>
      selectPendingReviewPage(pool, member.business.id, locationIds, afterKey, rowLimit)
  });
  return { ...page, totalCount: await countPendingReviews(pool, member.business.id, locationIds) };
}

/** Records the sale in its cashier's name, as of the time at which it arrived. */
async function recordHeldSale(
  transaction: Transaction,
  businessId: string,
  saleId: string
): Promise<void> {
  const heldSale = requireRecord(
    await selectHeldSale(transaction, businessId, saleId),
    `held saleId ${saleId}`
  );
  const { sale, userId, receivedAt } = heldSale;
  const cashier = requireRecord(
    await findMember(transaction, businessId, userId),
    `membership of userId ${userId}`
  );
  const reasons = await recordSale(transaction, cashier, heldSale, sale, new Date(receivedAt));
  await insertFlaggedSale(transaction, sale, ["NOT_A_MEMBER", ...reasons]);
  await deleteHeldSale(transaction, saleId);
}

/** Marks a flagged sale as reviewed, or records a held one. Repeating it is a no-op. */
export function approveSale(context: ServerContext, member: Member, saleId: string): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `review:${saleId}`);
    const review = await getSaleReview(transaction, member, saleId);
    if (review.state === "reviewed") return;
    if (review.state === "held") await recordHeldSale(transaction, member.business.id, saleId);
    await updateSaleReviewer(transaction, saleId, member.userId);
    await recordActivity(transaction, member, {
      kind: "saleReviewed",
      subjectId: saleId,
      locationId: review.locationId,
      parameters: { number: review.number },
      occurredAt: context.clock.getNow()
    });
  });
}
