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

// The planner drops a LEFT JOIN that a count does not need.
const FLAGGED_SELECT = `
  SELECT flag.business_id, flag.sale_id AS id, flag.location_id, sale.number, sale.total, sale.user_id,
    flag.received_at, flag.reasons, flag.reviewer_user_id,
    CASE WHEN flag.reviewer_user_id IS NULL THEN 'flagged' ELSE 'reviewed' END AS state
  FROM flagged_sales flag LEFT JOIN sales sale ON sale.id = flag.sale_id`;

// A member who rejoins can sync a sale that is still held.
const HELD_SELECT = `
  SELECT business_id, id, location_id, sale ->> 'number' AS number, total, user_id, received_at,
    '{NOT_A_MEMBER}'::text[] AS reasons, NULL::uuid AS reviewer_user_id, 'held' AS state
  FROM held_sales WHERE NOT EXISTS (SELECT FROM sales WHERE id = held_sales.id)`;

const IS_PENDING = "location_id = ANY($2) AND reviewer_user_id IS NULL";
const NEWEST_FIRST = "ORDER BY received_at DESC, id DESC LIMIT $5";

/** Applies `clauses` to each kind of review, so that a LIMIT among them ends an index scan. */
function buildReviewSelect(clauses: string): string {
  const selects = [FLAGGED_SELECT, HELD_SELECT].map(
    select => `(SELECT * FROM (${select}) review WHERE business_id = $1 AND ${clauses})`
  );
  return `
    SELECT *, (SELECT name FROM users WHERE id = review.user_id) AS cashier_name,
      (SELECT name FROM users WHERE id = review.reviewer_user_id) AS reviewer_name
    FROM (${selects.join(" UNION ALL ")}) review`;
}

export function selectSaleReview(
  database: Database,
  businessId: string,
  saleId: string
): Promise<SaleReview | null> {
  return queryOptionalRow(database, buildReviewSelect("id = $2"), [businessId, saleId]);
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
    `${buildReviewSelect(
      `${IS_PENDING} AND ($3::timestamptz IS NULL OR (received_at, id) < ($3, $4)) ${NEWEST_FIRST}`
    )} ${NEWEST_FIRST}`,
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
    `SELECT count(*)::int AS row_count FROM (${buildReviewSelect(IS_PENDING)}) pending`,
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
