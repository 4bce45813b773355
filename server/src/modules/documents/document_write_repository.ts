import type { DeliveryInput, DocumentStatus } from "@tradehall/shared";
import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { CostChange, DocumentLine, StoredDocument } from "./document_schemas";

export type DraftLine = Omit<DocumentLine, "lineNumber" | "movedQty" | "convertedQty" | "unitCost">;

const DRAFT_FIELDS = [
  "id",
  "locationId",
  "contactId",
  "issueDate",
  "dueDate",
  "subtotal",
  "tax",
  "total",
  "statedTax",
  "supplierReference",
  "notes",
  "returnsStock",
  "kind",
  "sourceDocumentId",
  "pricesIncludeTax",
  "isOpeningBalance"
] as const;

export type Draft = Pick<StoredDocument, (typeof DRAFT_FIELDS)[number]> & { lines: DraftLine[] };

/** Inserts the draft or replaces its content. Returns false if its id belongs to another business. */
export async function upsertDraft(
  transaction: Transaction,
  businessId: string,
  draft: Draft,
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO documents AS document (business_id, created_at, id, location_id, contact_id, issue_date,
       due_date, subtotal, tax, total, stated_tax, supplier_reference, notes, returns_stock, kind,
       source_document_id, prices_include_tax, is_opening_balance)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     ON CONFLICT (id) DO UPDATE SET location_id = $4, contact_id = $5, issue_date = $6, due_date = $7,
       subtotal = $8, tax = $9, total = $10, stated_tax = $11, supplier_reference = $12, notes = $13,
       returns_stock = $14, version = document.version + 1
     WHERE document.business_id = $1`,
    [businessId, now, ...DRAFT_FIELDS.map(field => draft[field])]
  );
  if (rowCount === 0) return false;
  await executeStatement(transaction, "DELETE FROM document_lines WHERE document_id = $1", [
    draft.id
  ]);
  await executeStatement(
    transaction,
    `INSERT INTO document_lines (business_id, document_id, source_line_number, product_id, description, qty,
       units_per_pack, unit_price, tax_rate, discount_pct, subtotal, tax, retention_project_id, line_number)
     SELECT $1, $2, * FROM unnest($3::smallint[], $4::uuid[], $5::text[], $6::numeric[], $7::numeric[],
       $8::numeric[], $9::numeric[], $10::numeric[], $11::numeric[], $12::numeric[], $13::uuid[]) WITH ORDINALITY`,
    [
      businessId,
      draft.id,
      ...toColumns(draft.lines, [
        "sourceLineNumber",
        "productId",
        "description",
        "qty",
        "unitsPerPack",
        "unitPrice",
        "taxRate",
        "discountPct",
        "subtotal",
        "tax",
        "retentionProjectId"
      ])
    ]
  );
  return true;
}

export async function deleteDraftRow(transaction: Transaction, documentId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM documents WHERE id = $1", [documentId]);
}

export async function updateDocumentIssued(
  transaction: Transaction,
  documentId: string,
  issue: { status: DocumentStatus; number: string; userId: string; issuedAt: Date }
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE documents SET status = $2, number = $3, issuer_user_id = $4, issued_at = $5 WHERE id = $1",
    [documentId, issue.status, issue.number, issue.userId, issue.issuedAt]
  );
}

export async function updateDocumentStatus(
  transaction: Transaction,
  documentId: string,
  status: DocumentStatus
): Promise<void> {
  await executeStatement(transaction, "UPDATE documents SET status = $2 WHERE id = $1", [
    documentId,
    status
  ]);
}

export async function updateDocumentClosed(
  transaction: Transaction,
  documentId: string,
  isClosed: boolean
): Promise<void> {
  await executeStatement(transaction, "UPDATE documents SET is_closed = $2 WHERE id = $1", [
    documentId,
    isClosed
  ]);
}

/** Recalculates the paid amount and status of the documents that the payment is allocated to. */
export async function updatePaidAmounts(
  transaction: Transaction,
  paymentId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE documents SET (paid_amount, status) = (
       SELECT coalesce(sum(amount), 0),
         CASE WHEN sum(amount) >= total THEN 'paid' WHEN sum(amount) > 0 THEN 'partlyPaid' ELSE 'sent' END
       FROM active_allocations WHERE document_id = documents.id)
     WHERE id IN (SELECT document_id FROM payment_allocations WHERE payment_id = $1)`,
    [paymentId]
  );
}

export interface LineProgress {
  lineNumber: number;
  /** The new total, which the database keeps between zero and the line's qty. */
  movedQty: string;
  /** Omit to keep the stored cost. */
  unitCost?: string;
}

export async function updateLineProgress(
  transaction: Transaction,
  documentId: string,
  lines: LineProgress[]
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE document_lines line
     SET moved_qty = progress.moved_qty, unit_cost = coalesce(progress.unit_cost, line.unit_cost)
     FROM unnest($2::smallint[], $3::numeric[], $4::numeric[]) AS progress (line_number, moved_qty, unit_cost)
     WHERE line.document_id = $1 AND line.line_number = progress.line_number`,
    [documentId, ...toColumns(lines, ["lineNumber", "movedQty", "unitCost"])]
  );
}

/** Returns false if `delivery.id` is taken. */
export async function insertDelivery(
  transaction: Transaction,
  businessId: string,
  documentId: string,
  delivery: DeliveryInput,
  now: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO deliveries (business_id, document_id, id, lines, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [businessId, documentId, delivery.id, JSON.stringify(delivery.lines), now]
  );
  return insertedCount > 0;
}

export async function updateDeliveryCostChanges(
  transaction: Transaction,
  deliveryId: string,
  costChanges: CostChange[]
): Promise<void> {
  await executeStatement(transaction, "UPDATE deliveries SET cost_changes = $2 WHERE id = $1", [
    deliveryId,
    JSON.stringify(costChanges)
  ]);
}
