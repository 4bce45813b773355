import type { DocumentSide } from "@tradehall/shared";
import { queryRow, queryRows, type Database } from "../../db/query";
import { CONTACT_ACCOUNT_KEYS } from "./document_journal";
import type { StatementEntry } from "./payment_schemas";

export interface StatementScope {
  side: DocumentSide;
  contactId: string;
  from: string;
  to: string;
  locationIds: string[];
  timeZone: string;
}

const WITH_CONTACT_ENTRIES = `
  WITH entry AS (
    SELECT entry.id, source_kind, source_id, occurred_at, (occurred_at AT TIME ZONE $4)::date AS date,
      CASE account_key WHEN 'payables' THEN -amount ELSE amount END AS amount
    FROM journal_lines line
    JOIN journal_entries entry ON entry.business_id = line.business_id AND entry.id = line.entry_id
    WHERE contact_id = $1 AND account_key = $2 AND location_id = ANY($3)
  )`;

function toScopeValues(scope: StatementScope): unknown[] {
  return [
    scope.contactId,
    CONTACT_ACCOUNT_KEYS[scope.side],
    scope.locationIds,
    scope.timeZone,
    scope.from
  ];
}

export async function selectOpeningBalance(
  database: Database,
  scope: StatementScope
): Promise<string> {
  const { balance } = await queryRow<{ balance: string }>(
    database,
    `${WITH_CONTACT_ENTRIES} SELECT coalesce(sum(amount), 0) AS balance FROM entry WHERE date < $5`,
    toScopeValues(scope)
  );
  return balance;
}

export function selectStatementEntries(
  database: Database,
  scope: StatementScope,
  rowLimit: number
): Promise<StatementEntry[]> {
  return queryRows(
    database,
    `${WITH_CONTACT_ENTRIES}
     SELECT date, entry.amount, coalesce(refund.sale_id, source_id) AS record_id,
       coalesce(document.kind,
         CASE WHEN payment.is_refund THEN 'creditRefund' WHEN payment.id IS NOT NULL THEN 'payment'
           WHEN refund.id IS NOT NULL THEN 'saleRefund' ELSE 'sale' END) AS kind,
       coalesce(document.number, payment.reference, sale.number, '') AS reference,
       source_kind IN ('documentCancellation', 'paymentReversal') AS is_correction
     FROM entry
     LEFT JOIN documents document ON document.id = source_id AND source_kind LIKE 'document%'
     LEFT JOIN payments payment ON payment.id = source_id AND source_kind LIKE 'payment%'
     LEFT JOIN refunds refund ON refund.id = source_id AND source_kind = 'refund'
     LEFT JOIN sales sale ON sale.id = coalesce(refund.sale_id, source_id)
     WHERE date BETWEEN $5 AND $6
     ORDER BY date, entry.id LIMIT $7`,
    [...toScopeValues(scope), scope.to, rowLimit]
  );
}
