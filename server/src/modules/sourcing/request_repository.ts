import type { SourcingRequestInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { RequestListQuery, RequestRecord } from "./sourcing_schemas";

export interface Viewer {
  userId: string;
  now: Date;
}

// In these fragments, $1 is the viewer's id and $2 the present time.
const IS_LISTED = `(NOT request.is_removed AND business.closed_at IS NULL
  AND request.author_user_id NOT IN (SELECT id FROM hidden_user_ids($1)))`;

const REQUEST_SELECT = `
  SELECT request.id, request.sequence, request.author_user_id, request.buyer_business_id, request.title,
    request.details, request.category, request.area, request.needed_by, request.is_removed,
    request.created_at, request.expires_at, ${IS_LISTED} AS is_listed,
    CASE WHEN request.status = 'open' AND request.expires_at <= $2 THEN 'expired' ELSE request.status END AS status,
    coalesce(business.name, author.name) AS buyer_name,
    (SELECT count(*)::integer FROM sourcing_quotations quotation
     JOIN open_sellers seller ON seller.id = quotation.seller_business_id
     WHERE request_id = request.id
       AND quotation.author_user_id NOT IN (SELECT id FROM hidden_user_ids($1))) AS quotation_count,
    (SELECT json_agg(json_build_object('lineNumber', line_number, 'description', description,
       'qty', qty::text, 'unit', unit, 'productId', product_id) ORDER BY line_number)
     FROM sourcing_request_lines WHERE request_id = request.id) AS lines
  FROM sourcing_requests request
  JOIN users author ON author.id = request.author_user_id
  LEFT JOIN businesses business ON business.id = request.buyer_business_id`;

export function selectRequest(
  database: Database,
  { userId, now }: Viewer,
  requestId: string
): Promise<RequestRecord | null> {
  return queryOptionalRow(database, `${REQUEST_SELECT} WHERE request.id = $3`, [
    userId,
    now,
    requestId
  ]);
}

/** `businessIds` are those that the viewer buys for in scope `mine`, and sells for in `quoted`. */
export function selectRequestPage(
  database: Database,
  { userId, now }: Viewer,
  { scope, search, category, businessIds }: RequestListQuery & { businessIds: string[] },
  beforeSequence: number | null,
  rowLimit: number
): Promise<RequestRecord[]> {
  return queryRows(
    database,
    `${REQUEST_SELECT}
     WHERE ($3 = 'open' AND request.status = 'open' AND request.expires_at > $2 AND ${IS_LISTED}
         OR $3 = 'mine' AND (request.buyer_business_id = ANY($4)
           OR request.buyer_business_id IS NULL AND request.author_user_id = $1)
         OR $3 = 'quoted' AND ${IS_LISTED}
           AND request.id IN (SELECT request_id FROM sourcing_quotations WHERE seller_business_id = ANY($4)))
       AND ($5 = '' OR request.search_text LIKE '%' || trim(fold_search_text($5)) || '%'
         OR request.search_text %> fold_search_text($5))
       AND ($6::text IS NULL OR request.category = $6)
       AND ($7::integer IS NULL OR request.sequence < $7)
     ORDER BY request.sequence DESC LIMIT $8`,
    [userId, now, scope, businessIds, search, category, beforeSequence, rowLimit]
  );
}

export async function selectOpenRequestCount(
  database: Database,
  { userId, now }: Viewer
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::integer FROM sourcing_requests
     WHERE author_user_id = $1 AND status = 'open' AND expires_at > $2`,
    [userId, now]
  );
  return count;
}

export async function insertRequest(
  transaction: Transaction,
  { userId, now }: Viewer,
  input: SourcingRequestInput,
  expiresAt: Date
): Promise<void> {
  const { id, buyerBusinessId, title, details, category, area, neededBy, lines } = input;
  const searchText = [title, details, area, ...lines.map(line => line.description)].join(" ");
  await executeStatement(
    transaction,
    `INSERT INTO sourcing_requests (id, author_user_id, buyer_business_id, title, details, category, area,
       needed_by, search_text, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, fold_search_text($9), $10, $11)`,
    [
      id,
      userId,
      buyerBusinessId,
      title,
      details,
      category,
      area,
      neededBy,
      searchText,
      now,
      expiresAt
    ]
  );
  await executeStatement(
    transaction,
    `INSERT INTO sourcing_request_lines (request_id, description, qty, unit, product_id, line_number)
     SELECT $1, * FROM unnest($2::text[], $3::numeric[], $4::text[], $5::uuid[]) WITH ORDINALITY`,
    [id, ...toColumns(lines, ["description", "qty", "unit", "productId"])]
  );
}

export async function updateRequestStatus(
  transaction: Transaction,
  requestId: string,
  status: "ordered" | "closed"
): Promise<void> {
  await executeStatement(transaction, "UPDATE sourcing_requests SET status = $2 WHERE id = $1", [
    requestId,
    status
  ]);
}

export async function updateRequestRemoved(
  transaction: Transaction,
  requestId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE sourcing_requests
     SET is_removed = true, status = CASE status WHEN 'open' THEN 'closed' ELSE status END WHERE id = $1`,
    [requestId]
  );
}
