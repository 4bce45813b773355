import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { PayerFees } from "./session_schemas";

interface FeeScope {
  businessId: string;
  locationId: string;
}

export interface UnbilledFee {
  id: string;
  /** Null for a visit. */
  className: string | null;
  attendeeName: string;
  date: string;
  startsAt: string;
  endsAt: string;
  fee: string;
  taxRate: string;
}

// Each half of the union has an index, so the fees that are billed are never read.
const UNBILLED_FEES = `(
    SELECT * FROM session_attendees WHERE business_id = $1 AND fee > 0 AND invoice_id IS NULL
    UNION ALL
    SELECT billed.* FROM documents invoice JOIN session_attendees billed ON invoice_id = invoice.id
    WHERE invoice.business_id = $1 AND invoice.status = 'cancelled' AND fee > 0
  ) attendee
  JOIN scheduled_sessions session ON session.id = session_id AND session.location_id = $2`;

export function selectPayerFeesPage(
  database: Database,
  { businessId, locationId }: FeeScope,
  afterKey: [string, string] | null,
  rowLimit: number
): Promise<PayerFees[]> {
  return queryRows(
    database,
    `SELECT payer.id, payer.name, count(*)::int AS fee_count, sum(fee) AS amount,
       min(date) AS start_date, max(date) AS end_date
     FROM ${UNBILLED_FEES} JOIN contacts payer ON payer.id = payer_contact_id
     WHERE $3::text IS NULL OR (lower(payer.name), payer.id) > (lower($3), $4)
     GROUP BY payer.id ORDER BY lower(payer.name), payer.id LIMIT $5`,
    [businessId, locationId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export async function selectUnbilledAmount(
  database: Database,
  { businessId, locationId }: FeeScope
): Promise<string> {
  const { amount } = await queryRow<{ amount: string }>(
    database,
    `SELECT coalesce(sum(fee), 0) AS amount FROM ${UNBILLED_FEES}`,
    [businessId, locationId]
  );
  return amount;
}

export function selectUnbilledFees(
  database: Database,
  { businessId, locationId }: FeeScope,
  payerContactId: string,
  rowLimit: number
): Promise<UnbilledFee[]> {
  return queryRows(
    database,
    `SELECT attendee.id, class.name AS class_name, contact.name AS attendee_name, date, starts_at,
       ends_at, fee, attendee.tax_rate
     FROM ${UNBILLED_FEES}
     JOIN contacts contact ON contact.id = contact_id
     LEFT JOIN classes class ON class.id = class_id
     WHERE payer_contact_id = $3 ORDER BY starts_at, contact.name, attendee.id LIMIT $4`,
    [businessId, locationId, payerContactId, rowLimit]
  );
}

export async function selectIsFeeInvoice(
  database: Database,
  payerContactId: string,
  invoiceId: string
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    "SELECT 1 FROM session_attendees WHERE invoice_id = $1 AND payer_contact_id = $2 LIMIT 1",
    [invoiceId, payerContactId]
  );
  return row !== null;
}

export async function updateFeesInvoice(
  transaction: Transaction,
  attendeeIds: string[],
  invoiceId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE session_attendees SET invoice_id = $2 WHERE id = ANY($1)",
    [attendeeIds, invoiceId]
  );
}
