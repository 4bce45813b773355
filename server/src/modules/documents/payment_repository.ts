import type { DocumentSide } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { AccountScope, OpenItem, Payment } from "./payment_schemas";

const SELECT_PAYMENTS = `
  SELECT payment.id, side, location_id, contact_id, contact.name AS contact_name, is_refund, method,
    account_key, amount, reference, paid_on, occurred_at, reversed_at,
    (SELECT coalesce(json_agg(json_build_object(
       'itemId', coalesce(document_id, sale_id), 'isSale', sale_id IS NOT NULL,
       'number', coalesce(document.number, sale.number), 'amount', allocation.amount::text
     ) ORDER BY document.number, sale.number), '[]')
     FROM payment_allocations allocation
     LEFT JOIN documents document ON document.id = allocation.document_id
     LEFT JOIN sales sale ON sale.id = allocation.sale_id
     WHERE payment_id = payment.id) AS allocations
  FROM payments payment JOIN contacts contact ON contact.id = payment.contact_id`;

export function selectPayment(
  database: Database,
  businessId: string,
  side: DocumentSide,
  paymentId: string
): Promise<Payment | null> {
  return queryOptionalRow(
    database,
    `${SELECT_PAYMENTS} WHERE payment.business_id = $1 AND side = $2 AND payment.id = $3`,
    [businessId, side, paymentId]
  );
}

export function selectDocumentPayments(database: Database, documentId: string): Promise<Payment[]> {
  return queryRows(
    database,
    `${SELECT_PAYMENTS}
     WHERE payment.id IN (SELECT payment_id FROM payment_allocations WHERE document_id = $1)
     ORDER BY occurred_at, payment.created_at`,
    [documentId]
  );
}

/** Null `itemIds` selects any item. */
export function selectOpenItems(
  database: Database,
  scope: AccountScope,
  itemIds: string[] | null,
  rowLimit: number
): Promise<OpenItem[]> {
  return queryRows(
    database,
    `SELECT id, kind, number, issue_date, due_date, total, open_amount FROM open_items
     WHERE side = $1 AND contact_id = $2 AND location_id = $3 AND ($4::uuid[] IS NULL OR id = ANY($4))
     ORDER BY due_date, issue_date, number LIMIT $5`,
    [scope.side, scope.contactId, scope.locationId, itemIds, rowLimit]
  );
}

export async function selectCredit(database: Database, scope: AccountScope): Promise<string> {
  const { credit } = await queryRow<{ credit: string }>(
    database,
    `SELECT coalesce(sum(amount), 0) AS credit FROM credit_changes
     WHERE side = $1 AND contact_id = $2 AND location_id = $3`,
    [scope.side, scope.contactId, scope.locationId]
  );
  return credit;
}

export type NewPayment = Omit<Payment, "contactName" | "reversedAt">;

/** Returns false if `payment.id` is taken. */
export async function insertPayment(
  transaction: Transaction,
  member: Member,
  payment: NewPayment,
  now: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `WITH payment AS (
       INSERT INTO payments (business_id, user_id, created_at, id, side, is_refund, location_id, contact_id,
         method, account_key, amount, reference, paid_on, occurred_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       ON CONFLICT DO NOTHING
       RETURNING business_id, id
     ), allocation AS (
       INSERT INTO payment_allocations (business_id, payment_id, document_id, sale_id, amount)
       SELECT payment.*, CASE WHEN NOT is_sale THEN item_id END, CASE WHEN is_sale THEN item_id END, amount
       FROM payment, unnest($15::uuid[], $16::boolean[], $17::numeric[]) AS item (item_id, is_sale, amount)
     )
     SELECT id FROM payment`,
    [
      member.business.id,
      member.userId,
      now,
      payment.id,
      payment.side,
      payment.isRefund,
      payment.locationId,
      payment.contactId,
      payment.method,
      payment.accountKey,
      payment.amount,
      payment.reference,
      payment.paidOn,
      payment.occurredAt,
      ...toColumns(payment.allocations, ["itemId", "isSale", "amount"])
    ]
  );
  return insertedCount > 0;
}

export async function updatePaymentReversed(
  transaction: Transaction,
  paymentId: string,
  now: Date
): Promise<void> {
  await executeStatement(transaction, "UPDATE payments SET reversed_at = $2 WHERE id = $1", [
    paymentId,
    now
  ]);
}
