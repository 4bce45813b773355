import type { RecurrenceFrequency } from "@tradehall/shared";
import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";

export interface Recurrence {
  businessId: string;
  documentId: string;
  userId: string;
  frequency: RecurrenceFrequency;
  nextDate: string;
}

export async function upsertRecurrence(
  transaction: Transaction,
  recurrence: Recurrence
): Promise<void> {
  const { businessId, documentId, userId, frequency, nextDate } = recurrence;
  await executeStatement(
    transaction,
    `INSERT INTO recurring_invoices (business_id, document_id, user_id, frequency, next_date)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (document_id) DO UPDATE SET user_id = $3, frequency = $4, next_date = $5`,
    [businessId, documentId, userId, frequency, nextDate]
  );
}

export async function deleteRecurrence(
  transaction: Transaction,
  documentId: string
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM recurring_invoices WHERE document_id = $1", [
    documentId
  ]);
}

/** Returns the recurrences whose next date has begun in their business's time zone. */
export function selectDueRecurrences(database: Database, now: Date): Promise<Recurrence[]> {
  return queryRows(
    database,
    `SELECT business_id, document_id, user_id, frequency, next_date
     FROM recurring_invoices JOIN businesses business ON business.id = business_id
     WHERE next_date <= ($1::timestamptz AT TIME ZONE business.time_zone)::date
     ORDER BY next_date`,
    [now]
  );
}
