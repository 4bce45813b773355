import type { DocumentSide } from "@tradehall/shared";
import { queryRow, queryRows, type Database } from "../../db/query";
import type { AccountKey } from "../ledger/chart_of_accounts";

const WITH_DEBTS = `
  WITH debt AS (
    SELECT side, contact_id, open_amount AS amount FROM open_items WHERE business_id = $1
    UNION ALL
    SELECT side, contact_id, -amount FROM credit_changes WHERE business_id = $1
  )`;

/** Net of credit notes, cancellations and reversals. */
export function selectDocumentFigures(
  database: Database,
  businessId: string
): Promise<Record<"revenue" | "tax" | "card" | "receivables" | "payables", string>> {
  return queryRow(
    database,
    `${WITH_DEBTS}
     SELECT coalesce(sum(sign * subtotal), 0) AS revenue, coalesce(sum(sign * tax), 0) AS tax,
       (SELECT coalesce(sum(CASE WHEN (side = 'sales') = is_refund THEN -amount ELSE amount END), 0)
        FROM payments WHERE business_id = $1 AND account_key = 'card' AND reversed_at IS NULL) AS card,
       (SELECT coalesce(sum(amount), 0) FROM debt WHERE side = 'sales') AS receivables,
       (SELECT coalesce(sum(amount), 0) FROM debt WHERE side = 'purchases') AS payables
     FROM documents JOIN (VALUES ('invoice', 1), ('creditNote', -1)) AS signs (kind, sign) USING (kind)
     WHERE business_id = $1 AND status NOT IN ('draft', 'cancelled') AND NOT is_opening_balance`,
    [businessId]
  );
}

/** Returns what active invoices have withheld as retention, less what they have released. */
export async function selectRetentionTotal(
  database: Database,
  businessId: string
): Promise<string> {
  const { total } = await queryRow<{ total: string }>(
    database,
    `SELECT coalesce(-sum(line.subtotal), 0) AS total
     FROM document_lines line JOIN documents invoice ON invoice.id = document_id
     WHERE line.business_id = $1 AND retention_project_id IS NOT NULL AND status <> 'cancelled'`,
    [businessId]
  );
  return total;
}

/** Returns the stages whose active invoices add up to more than their price. */
export function selectOverbilledStages(
  database: Database,
  businessId: string
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `SELECT id FROM billing_stages stage
     WHERE business_id = $1 AND price < (
       SELECT sum(amount) FROM stage_charges charge JOIN documents ON documents.id = document_id
       WHERE charge.project_id = stage.project_id AND stage_id = stage.id AND status <> 'cancelled')`,
    [businessId]
  );
}

/** Returns what expenses and money movements have posted to the account. */
export async function selectBookedAmount(
  database: Database,
  businessId: string,
  accountKey: AccountKey
): Promise<string> {
  const { total } = await queryRow<{ total: string }>(
    database,
    `SELECT coalesce(sum(amount), 0) AS total FROM journal_lines line
     JOIN journal_entries entry ON entry.business_id = line.business_id AND entry.id = line.entry_id
     WHERE line.business_id = $1 AND account_key = $2
       AND source_kind IN ('expense', 'expenseReversal', 'moneyMovement', 'moneyMovementReversal')`,
    [businessId, accountKey]
  );
  return total;
}

/** Compares each contact's receivables and payables with their open items less their credit. */
export function selectMismatchedDebts(
  database: Database,
  businessId: string
): Promise<{ side: DocumentSide; contactId: string; balance: string; expectedBalance: string }[]> {
  return queryRows(
    database,
    `${WITH_DEBTS}
     SELECT side, contact_id, coalesce(journal.total, 0) AS balance, coalesce(record.total, 0) AS expected_balance
     FROM (SELECT side, contact_id, sum(sign * amount) AS total FROM journal_lines
           JOIN (VALUES ('receivables', 'sales', 1), ('payables', 'purchases', -1))
             AS sides (account_key, side, sign) USING (account_key)
           WHERE business_id = $1 AND contact_id IS NOT NULL GROUP BY side, contact_id) journal
     FULL JOIN (SELECT side, contact_id, sum(amount) AS total FROM debt GROUP BY side, contact_id) record
       USING (side, contact_id)
     WHERE coalesce(journal.total, 0) <> coalesce(record.total, 0)`,
    [businessId]
  );
}

export function selectMismatchedDocuments(
  database: Database,
  businessId: string
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `SELECT id FROM documents
     WHERE business_id = $1 AND (
       (subtotal, tax) <> (SELECT sum(subtotal), sum(tax) FROM document_lines WHERE document_id = documents.id)
       OR paid_amount <> (SELECT coalesce(sum(amount), 0) FROM active_allocations WHERE document_id = documents.id))`,
    [businessId]
  );
}
