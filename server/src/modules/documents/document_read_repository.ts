import type { DocumentSide } from "@tradehall/shared";
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import { buildNameCondition, selectIdsByName } from "../../db/search_repository";
import type {
  AwaitedOrderCounts,
  Delivery,
  DocumentListQuery,
  DocumentSummary,
  StoredDocument,
  UnpaidTotals
} from "./document_schemas";

/** A statement that takes this binds `businessId` as $1 and `today` as $2. */
export interface ReadScope {
  businessId: string;
  today: string;
}

const IS_UNPAID =
  "document.kind IN ('invoice', 'bill') AND document.status IN ('sent', 'partlyPaid')";
const IS_OVERDUE = `${IS_UNPAID} AND document.due_date < $2::date`;
const IS_AWAITED = `document.kind = 'purchaseOrder' AND document.status IN ('sent', 'accepted') AND NOT is_closed
  AND EXISTS (SELECT FROM document_lines WHERE document_id = document.id AND moved_qty < qty)`;

const SUMMARY_COLUMNS = `
  document.id, side, document.kind, status, number, location_id, contact_id, contact.name AS contact_name,
  source_document_id, issue_date, due_date, subtotal, tax, total, is_opening_balance, document.created_at,
  is_closed, contact.linked_party_id IS NOT NULL AS is_contact_linked,
  CASE WHEN document.kind IN ('order', 'purchaseOrder') THEN (
    SELECT CASE WHEN bool_and(moved_qty = qty) THEN 'complete' WHEN bool_or(moved_qty > 0) THEN 'partial' END
    FROM document_lines WHERE document_id = document.id) END AS fulfilment,
  round(paid_amount, scale(total)) AS paid_amount,
  round(CASE WHEN ${IS_UNPAID} THEN total - paid_amount ELSE 0 END, scale(total)) AS open_amount,
  CASE WHEN ${IS_OVERDUE} THEN $2::date - due_date ELSE 0 END AS overdue_day_count,
  (SELECT json_build_object('frequency', frequency, 'nextDate', next_date)
   FROM recurring_invoices WHERE document_id = document.id) AS recurrence`;

const FROM_DOCUMENTS =
  "FROM documents document JOIN contacts contact ON contact.id = document.contact_id";

export function selectDocument(
  database: Database,
  { businessId, today }: ReadScope,
  documentId: string
): Promise<StoredDocument | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, prices_include_tax, stated_tax, supplier_reference, notes, returns_stock,
       version, issued_at,
       (SELECT json_agg(json_build_object(
          'lineNumber', line_number, 'sourceLineNumber', source_line_number, 'productId', product_id,
          'description', description, 'qty', qty::text, 'unitsPerPack', units_per_pack::text,
          'unitPrice', unit_price::text, 'taxRate', tax_rate::text, 'discountPct', line.discount_pct::text,
          'subtotal', line.subtotal::text, 'tax', line.tax::text, 'total', (line.subtotal + line.tax)::text,
          'movedQty', moved_qty::text, 'unitCost', unit_cost::text, 'retentionProjectId', retention_project_id,
          'convertedQty', (
            SELECT coalesce(sum(successor_line.qty), 0)::text
            FROM documents successor
            JOIN document_lines successor_line ON successor_line.document_id = successor.id
            WHERE successor.source_document_id = document.id
              AND successor.status NOT IN ('draft', 'cancelled')
              AND successor_line.source_line_number = line.line_number)
        ) ORDER BY line_number)
        FROM document_lines line WHERE line.document_id = document.id) AS lines
     ${FROM_DOCUMENTS}
     WHERE document.business_id = $1 AND document.id = $3`,
    [businessId, today, documentId]
  );
}

/** Returns the document's first ancestor and all that descends from it, parents first. */
export function selectDocumentChain(
  database: Database,
  { businessId, today }: ReadScope,
  documentId: string
): Promise<DocumentSummary[]> {
  return queryRows(
    database,
    `WITH RECURSIVE ancestor (id, parent_id) AS (
       SELECT id, source_document_id FROM documents WHERE id = $3
       UNION ALL
       SELECT parent.id, parent.source_document_id FROM documents parent JOIN ancestor ON parent.id = parent_id
     ), descendant (id, depth) AS (
       SELECT id, 0 FROM ancestor WHERE parent_id IS NULL
       UNION ALL
       SELECT child.id, depth + 1 FROM documents child JOIN descendant ON child.source_document_id = descendant.id
     )
     SELECT ${SUMMARY_COLUMNS} ${FROM_DOCUMENTS}
     JOIN descendant ON descendant.id = document.id
     WHERE document.business_id = $1
     ORDER BY depth, document.created_at, number`,
    [businessId, today, documentId]
  );
}

export type DocumentKey = [issueDate: string, createdAt: string, id: string];

const CONDITIONS_BY_STATE: Record<string, string> = {
  unpaid: IS_UNPAID,
  overdue: IS_OVERDUE,
  awaited: IS_AWAITED,
  recurring: "document.id IN (SELECT document_id FROM recurring_invoices)"
};

export async function selectDocumentPage(
  database: Database,
  { businessId, today }: ReadScope,
  filter: DocumentListQuery & { side: DocumentSide; locationIds: string[] },
  afterKey: DocumentKey | null,
  rowLimit: number
): Promise<DocumentSummary[]> {
  const stateCondition = CONDITIONS_BY_STATE[filter.state ?? ""];
  const contactIds = await selectIdsByName(database, "contacts", businessId, filter.search);
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} ${FROM_DOCUMENTS}
     WHERE document.business_id = $1 AND side = $3 AND location_id = ANY($4)
       AND ($5::text IS NULL OR document.kind = $5)
       AND ($6::uuid IS NULL OR contact_id = $6)
       AND ${stateCondition ?? "true"} AND ($7::text IS NULL OR status = $7)
       AND (coalesce(number, '') || ' ' || supplier_reference ILIKE $8
         OR ${buildNameCondition("document.contact_id", "contacts", { ids: "$13", pattern: "$8" })})
       AND ($10::date IS NULL OR (issue_date, document.created_at, document.id) < ($10, $11::timestamptz, $12::uuid))
     ORDER BY issue_date DESC, document.created_at DESC, document.id DESC
     LIMIT $9`,
    [
      businessId,
      today,
      filter.side,
      filter.locationIds,
      filter.kind,
      filter.contactId,
      stateCondition ? null : filter.state,
      toContainsPattern(filter.search),
      rowLimit,
      ...(afterKey ?? [null, null, null]),
      contactIds
    ]
  );
}

export function selectUnpaidTotals(
  database: Database,
  { businessId, today }: ReadScope,
  side: DocumentSide,
  locationIds: string[]
): Promise<UnpaidTotals> {
  return queryRow(
    database,
    `SELECT count(*)::int AS unpaid_count, coalesce(sum(total - paid_amount), 0) AS unpaid_amount,
       count(*) FILTER (WHERE ${IS_OVERDUE})::int AS overdue_count,
       coalesce(sum(total - paid_amount) FILTER (WHERE ${IS_OVERDUE}), 0) AS overdue_amount
     FROM documents document
     WHERE business_id = $1 AND side = $3 AND location_id = ANY($4) AND ${IS_UNPAID}`,
    [businessId, today, side, locationIds]
  );
}

export function selectAwaitedOrderCounts(
  database: Database,
  { businessId, today }: ReadScope,
  locationId: string
): Promise<AwaitedOrderCounts> {
  return queryRow(
    database,
    `SELECT count(*)::int AS awaited_count, count(*) FILTER (WHERE due_date <= $2)::int AS due_count
     FROM documents document
     WHERE business_id = $1 AND side = 'purchases' AND location_id = $3 AND ${IS_AWAITED}`,
    [businessId, today, locationId]
  );
}

export function selectDeliveries(database: Database, documentId: string): Promise<Delivery[]> {
  return queryRows(
    database,
    "SELECT id, lines, cost_changes, created_at FROM deliveries WHERE document_id = $1 ORDER BY created_at",
    [documentId]
  );
}

export async function selectUnknownProductId(
  database: Database,
  businessId: string,
  productIds: string[]
): Promise<string | undefined> {
  const unknown = await queryOptionalRow<{ id: string }>(
    database,
    "SELECT unnest($2::uuid[]) AS id EXCEPT SELECT id FROM products WHERE business_id = $1 AND id = ANY($2)",
    [businessId, productIds]
  );
  return unknown?.id;
}
