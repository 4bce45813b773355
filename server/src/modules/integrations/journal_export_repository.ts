import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { JournalExport } from "./integration_schemas";

export interface ExportRecord extends JournalExport {
  businessId: string;
  businessName: string;
  locale: string;
  currency: string;
  timeZone: string;
}

const SELECT_EXPORTS = `
  SELECT export.*, business.name AS business_name, business.locale, business.currency, business.time_zone
  FROM journal_exports export JOIN businesses business ON business.id = export.business_id`;

const IS_DUE = `business.closed_at IS NULL AND 'integrations' = ANY(business.active_modules)
  AND (next_month + interval '1 month') AT TIME ZONE business.time_zone <= $1`;

export function selectExport(database: Database, businessId: string): Promise<ExportRecord | null> {
  return queryOptionalRow(database, `${SELECT_EXPORTS} WHERE business_id = $1`, [businessId]);
}

export function selectDueExports(database: Database, now: Date): Promise<ExportRecord[]> {
  return queryRows(database, `${SELECT_EXPORTS} WHERE ${IS_DUE}`, [now]);
}

export function lockDueExport(
  transaction: Transaction,
  businessId: string,
  now: Date
): Promise<ExportRecord | null> {
  return queryOptionalRow(
    transaction,
    `${SELECT_EXPORTS} WHERE ${IS_DUE} AND business_id = $2 FOR UPDATE OF export SKIP LOCKED`,
    [now, businessId]
  );
}

/** A new address keeps the export's position, so that no month is skipped. */
export async function upsertExport(
  database: Database,
  businessId: string,
  email: string,
  firstMonth: string
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO journal_exports (business_id, email, next_month, first_month, last_prior_entry_id)
     SELECT $1, $2, $3, $3, coalesce(max(id), 0) FROM journal_entries WHERE business_id = $1
     ON CONFLICT (business_id) DO UPDATE SET email = $2, is_failing = false`,
    [businessId, email, firstMonth]
  );
}

export async function deleteExport(database: Database, businessId: string): Promise<void> {
  await executeStatement(database, "DELETE FROM journal_exports WHERE business_id = $1", [
    businessId
  ]);
}

export async function selectMonthEntryIds(
  database: Database,
  { businessId, timeZone }: ExportRecord,
  month: string
): Promise<string[]> {
  const entries = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM journal_entries
     WHERE business_id = $1 AND occurred_at >= $3::date::timestamp AT TIME ZONE $2
       AND occurred_at < ($3::date + interval '1 month') AT TIME ZONE $2`,
    [businessId, timeZone, month]
  );
  return entries.map(entry => entry.id);
}

/** Marks the unsent entries dated up to the end of `nextMonth` as sent, and returns their ids. */
export async function insertExportedEntries(
  transaction: Transaction,
  { businessId, timeZone }: ExportRecord
): Promise<string[]> {
  const entries = await queryRows<{ entryId: string }>(
    transaction,
    `INSERT INTO exported_entries (business_id, entry_id)
     SELECT business_id, entry.id FROM journal_entries entry JOIN journal_exports USING (business_id)
     WHERE business_id = $1 AND occurred_at < (next_month + interval '1 month') AT TIME ZONE $2
       AND (occurred_at >= first_month::timestamp AT TIME ZONE $2 OR entry.id > last_prior_entry_id)
       AND NOT EXISTS (SELECT 1 FROM exported_entries WHERE business_id = $1 AND entry_id = entry.id)
     RETURNING entry_id`,
    [businessId, timeZone]
  );
  return entries.map(entry => entry.entryId);
}

export async function updateNextMonth(transaction: Transaction, businessId: string): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE journal_exports SET next_month = next_month + interval '1 month' WHERE business_id = $1",
    [businessId]
  );
}

/** A null `sentAt` records a failure. */
export async function updateOutcome(
  database: Database,
  businessId: string,
  sentAt: Date | null
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE journal_exports SET last_sent_at = coalesce($2, last_sent_at), is_failing = $2 IS NULL WHERE business_id = $1",
    [businessId, sentAt]
  );
}

export interface JournalRow {
  date: string;
  entryId: string;
  sourceKind: string;
  reference: string | null;
  locationName: string;
  accountKey: string;
  accountName: string | null;
  amount: string;
}

/** Returns the lines of `entryIds`. A location's till sales of one day are summed into one entry. */
export function selectJournalRows(
  database: Database,
  { businessId, timeZone }: ExportRecord,
  entryIds: string[]
): Promise<JournalRow[]> {
  return queryRows(
    database,
    `WITH entries AS (
       SELECT *, (occurred_at AT TIME ZONE $2)::date AS date FROM journal_entries
       WHERE business_id = $1 AND id = ANY($3::bigint[])
     ), grouped_entries AS (
       SELECT *, CASE WHEN source_kind = 'sale' THEN min(id) OVER (PARTITION BY date, location_id, source_kind) ELSE id END AS group_id,
         coalesce((SELECT number FROM documents WHERE id = source_id), (SELECT description FROM expenses WHERE id = source_id)) AS reference
       FROM entries)
     SELECT entry.date, entry.group_id AS entry_id, entry.source_kind, entry.reference, location.name AS location_name,
       line.account_key, coalesce(account.name, 'Cash at ' || cash_location.name) AS account_name, sum(line.amount) AS amount
     FROM grouped_entries entry
     JOIN journal_lines line ON line.entry_id = entry.id
     JOIN locations location ON location.id = entry.location_id
     JOIN accounts account ON account.business_id = $1 AND account.key = line.account_key
     LEFT JOIN locations cash_location ON cash_location.id = account.location_id
     GROUP BY 1, 2, 3, 4, 5, 6, 7 HAVING sum(line.amount) <> 0
     ORDER BY 1, 2, amount DESC`,
    [businessId, timeZone, entryIds]
  );
}
