import {
  executeStatement,
  queryOptionalRow,
  queryRow,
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
  lastEntryId: string;
}

const SELECT_EXPORTS = `
  SELECT export.*, business.name AS business_name, business.locale, business.currency, business.time_zone
  FROM journal_exports export JOIN businesses business ON business.id = export.business_id`;

const IS_DUE = `business.closed_at IS NULL AND 'integrations' = ANY(business.active_modules)
  AND (next_month + interval '1 month') AT TIME ZONE business.time_zone <= $1`;

const LAST_ENTRY_ID = "(SELECT coalesce(max(id), 0) FROM journal_entries WHERE business_id = $1)";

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
    `INSERT INTO journal_exports (business_id, email, next_month, last_entry_id) VALUES ($1, $2, $3, ${LAST_ENTRY_ID})
     ON CONFLICT (business_id) DO UPDATE SET email = $2, is_failing = false`,
    [businessId, email, firstMonth]
  );
}

export async function deleteExport(database: Database, businessId: string): Promise<void> {
  await executeStatement(database, "DELETE FROM journal_exports WHERE business_id = $1", [
    businessId
  ]);
}

export async function selectLastEntryId(database: Database, businessId: string): Promise<string> {
  return (await queryRow<{ id: string }>(database, `SELECT ${LAST_ENTRY_ID} AS id`, [businessId]))
    .id;
}

export async function updateNextMonth(
  transaction: Transaction,
  businessId: string,
  lastEntryId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE journal_exports SET next_month = next_month + interval '1 month', last_entry_id = $2 WHERE business_id = $1",
    [businessId, lastEntryId]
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

/**
 * Returns the lines dated in `month`, and those dated earlier whose entry follows `afterEntryId`,
 * up to `lastEntryId`. A location's till sales of one day are summed into one entry.
 */
export function selectJournalRows(
  database: Database,
  { businessId, timeZone }: ExportRecord,
  range: { month: string; afterEntryId: string; lastEntryId: string }
): Promise<JournalRow[]> {
  return queryRows(
    database,
    `WITH entries AS (
       SELECT *, (occurred_at AT TIME ZONE $2)::date AS date FROM journal_entries
       WHERE business_id = $1 AND id <= $5 AND occurred_at < ($3::date + interval '1 month') AT TIME ZONE $2
         AND (occurred_at >= $3::date::timestamp AT TIME ZONE $2 OR id > $4)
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
    [businessId, timeZone, range.month, range.afterEntryId, range.lastEntryId]
  );
}
