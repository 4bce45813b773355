import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Caller } from "../../http/route";
import type { SaleReview } from "./sale_review_schemas";
import type { SaleInput } from "./sale_schemas";
import type { TimeKey } from "../../http/pagination";

const REVIEW_SELECT = `
  SELECT review.*, cashier.name AS cashier_name, reviewer.name AS reviewer_name
  FROM (
    SELECT flag.business_id, sale.id, sale.location_id, sale.number, sale.total, sale.user_id,
      sale.received_at, flag.reasons, flag.reviewer_user_id,
      CASE WHEN flag.reviewer_user_id IS NULL THEN 'flagged' ELSE 'reviewed' END AS state
    FROM flagged_sales flag JOIN sales sale ON sale.id = flag.sale_id
    UNION ALL
    SELECT business_id, id, location_id, sale ->> 'number', total, user_id,
      received_at, '{NOT_A_MEMBER}', NULL, 'held'
    FROM held_sales
    -- A member who rejoins can sync a sale that is still held.
    WHERE NOT EXISTS (SELECT FROM sales WHERE id = held_sales.id)
  ) review
  JOIN users cashier ON cashier.id = review.user_id
  LEFT JOIN users reviewer ON reviewer.id = review.reviewer_user_id
  WHERE review.business_id = $1`;

const PENDING_SELECT = `${REVIEW_SELECT} AND review.location_id = ANY($2) AND review.state <> 'reviewed'`;

export function selectSaleReview(
  database: Database,
  businessId: string,
  saleId: string
): Promise<SaleReview | null> {
  return queryOptionalRow(database, `${REVIEW_SELECT} AND review.id = $2`, [businessId, saleId]);
}

export function selectPendingReviewPage(
  database: Database,
  businessId: string,
  locationIds: string[],
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<SaleReview[]> {
  return queryRows(
    database,
    `${PENDING_SELECT} AND ($3::timestamptz IS NULL OR (review.received_at, review.id) < ($3, $4))
     ORDER BY review.received_at DESC, review.id DESC
     LIMIT $5`,
    [businessId, locationIds, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export async function countPendingReviews(
  database: Database,
  businessId: string,
  locationIds: string[]
): Promise<number> {
  const { rowCount } = await queryRow<{ rowCount: number }>(
    database,
    `SELECT count(*)::int AS row_count FROM (${PENDING_SELECT}) pending`,
    [businessId, locationIds]
  );
  return rowCount;
}

interface HeldSale extends Caller {
  sale: SaleInput;
  receivedAt: string;
  cashierName: string;
  contactName: string | null;
}

export function selectHeldSale(
  database: Database,
  businessId: string,
  saleId: string
): Promise<HeldSale | null> {
  return queryOptionalRow(
    database,
    `SELECT held.sale, held.user_id, held.device_id, held.received_at, cashier.name AS cashier_name,
       (SELECT name FROM contacts WHERE business_id = $1 AND id = (held.sale ->> 'contactId')::uuid) AS contact_name
     FROM held_sales held JOIN users cashier ON cashier.id = held.user_id
     WHERE held.business_id = $1 AND held.id = $2`,
    [businessId, saleId]
  );
}

export async function deleteHeldSale(transaction: Transaction, saleId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM held_sales WHERE id = $1", [saleId]);
}

export async function updateSaleReviewer(
  transaction: Transaction,
  saleId: string,
  userId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE flagged_sales SET reviewer_user_id = $2 WHERE sale_id = $1",
    [saleId, userId]
  );
}
