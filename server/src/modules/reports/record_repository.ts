import { queryRows } from "../../db/query";
import {
  AGED_ITEMS,
  DEBT_SIDES,
  PURCHASE_LINES,
  type DebtAccountKey
} from "./document_figures_repository";
import type { RecordFilter, ReportRecord } from "./report_schemas";
import type { ReportScope } from "./report_scope";

/** Selects id, source_kind, source_id, day, occurred_at, due_date and amount. */
export interface RecordSource {
  text: string;
  values: unknown[];
}

// Only the days whose totals include the figure are searched, which keeps a rare one cheap.
// The index range is wider than the day, because a clock change can skip or repeat midnight.
const ENTRIES_OF_DAY = `
  SELECT * FROM journal_entries
  WHERE business_id = $1 AND location_id = ANY($2)
    AND occurred_at > (days.day - interval '2 hours') AT TIME ZONE $5
    AND occurred_at < (days.day + interval '26 hours') AT TIME ZONE $5
    AND (occurred_at AT TIME ZONE $5)::date = days.day
  OFFSET 0`;

/** The entries are sorted first, so that `amountSelect` runs only until the page is full. */
function buildEntrySelect(daySelect: string, amountSelect: string): string {
  return `
    SELECT record_id AS id, source_kind, source_id, day, occurred_at, NULL::date AS due_date, amount
    FROM (
      SELECT id, id::text AS record_id, source_kind, source_id, day, occurred_at
      FROM (${daySelect} ORDER BY day DESC) days, LATERAL (${ENTRIES_OF_DAY}) entry
      ORDER BY day DESC, occurred_at DESC, record_id DESC
    ) entry, LATERAL (${amountSelect}) share`;
}

function toEntryParameters({ business, locationIds, period }: ReportScope): unknown[] {
  return [business.id, locationIds, period.startDate, period.endDate, business.timeZone];
}

export function createAccountSource(scope: ReportScope, filter: RecordFilter): RecordSource {
  const isMatch = "(account_key = $6 OR ($7 = 'expenses' AND account_key LIKE 'expense:%'))";
  return {
    text: buildEntrySelect(
      `SELECT DISTINCT day FROM account_totals
       WHERE business_id = $1 AND location_id = ANY($2) AND ${isMatch}
         AND (day >= $3 OR $7 = 'balance') AND day <= $4`,
      `SELECT sum(CASE WHEN type IN ('income', 'liability', 'equity') THEN -amount ELSE amount END)
         AS amount
       FROM journal_lines line
       JOIN accounts account ON account.business_id = $1 AND account.key = line.account_key
       WHERE line.entry_id = entry.id AND ${isMatch}`
    ),
    values: [...toEntryParameters(scope), filter.key, filter.type]
  };
}

export function createSalesSource(scope: ReportScope, filter: RecordFilter): RecordSource {
  const isMatch = `dimension = CASE WHEN $7 = 'category' THEN 'product' ELSE $7 END
    AND (key = $6 AND ($7 <> 'category' OR $6 = '') OR $7 = 'category'
      AND key IN (SELECT id::text FROM products WHERE business_id = $1 AND category = $6))`;
  return {
    text: buildEntrySelect(
      `SELECT start_date AS day FROM folded_sales_totals
       WHERE business_id = $1 AND location_id = ANY($2) AND span = 'day'
         AND start_date BETWEEN $3 AND $4 AND ${isMatch}
       UNION
       SELECT day FROM unfolded_sales_totals
       WHERE business_id = $1 AND location_id = ANY($2) AND day BETWEEN $3 AND $4 AND ${isMatch}`,
      `SELECT sum(CASE WHEN dimension = 'taxRate' THEN tax ELSE amount END) AS amount
       FROM source_sales
       WHERE source_kind = entry.source_kind AND source_id = entry.source_id AND ${isMatch}`
    ),
    values: [...toEntryParameters(scope), filter.key, filter.type]
  };
}

export function createPurchaseSource(scope: ReportScope, filter: RecordFilter): RecordSource {
  const { business, locationIds, period } = scope;
  return {
    text: `
      SELECT id::text, 'document' AS source_kind, id AS source_id, issue_date AS day,
        issued_at AS occurred_at, NULL::date AS due_date, sum(amount) AS amount
      FROM (${PURCHASE_LINES}) line
      WHERE $6 = 'purchases'
        OR $5 = coalesce((CASE WHEN $6 = 'supplier' THEN contact_id ELSE product_id END)::text, '')
      GROUP BY id, issue_date, issued_at`,
    values: [business.id, locationIds, period.startDate, period.endDate, filter.key, filter.type]
  };
}

/** `key` is an age or a contact's id. */
export function createDebtSource(
  { business, locationIds, period }: ReportScope,
  accountKey: DebtAccountKey,
  key: string
): RecordSource {
  return {
    text: `
      SELECT id::text, source_kind, id AS source_id, (occurred_at AT TIME ZONE $6)::date AS day,
        occurred_at, due_date, amount
      FROM (${AGED_ITEMS}) item WHERE $5 IN (age, contact_id::text)`,
    values: [
      business.id,
      locationIds,
      period.endDate,
      DEBT_SIDES[accountKey],
      key,
      business.timeZone
    ]
  };
}

/** Returns the records that sort after `afterKey`: their day, time and id. */
export function selectRecords(
  scope: ReportScope,
  source: RecordSource,
  afterKey: [string, string, string] | null,
  rowLimit: number
): Promise<(ReportRecord & { day: string })[]> {
  const [day, time, id, limit] = [1, 2, 3, 4].map(offset => `$${source.values.length + offset}`);
  return queryRows(
    scope.database,
    `SELECT record.id, record.source_kind, record.day, record.occurred_at, record.due_date,
       record.amount, document.kind AS document_kind, coalesce(document.side, payment.side) AS side,
       coalesce(sale.id, document.id, cash_movement.shift_id, wage_posting.run_id,
         record.source_id) AS target_id,
       coalesce(sale.number, document.number) AS number, movement.account_key,
       coalesce(contact.name, nullif(expense.description, ''), nullif(movement.note, ''),
         nullif(cash_movement.note, '')) AS name
     FROM (
       SELECT * FROM (${source.text}) record
       WHERE amount IS NOT NULL AND (${day}::date IS NULL
         OR day <= ${day} AND (day, occurred_at, id) < (${day}, ${time}::timestamptz, ${id}::text))
       ORDER BY day DESC, occurred_at DESC, id DESC LIMIT ${limit}
     ) record
     LEFT JOIN refunds refund ON refund.id = record.source_id AND source_kind = 'refund'
     LEFT JOIN sales sale
       ON sale.business_id = $1 AND sale.id = coalesce(refund.sale_id, record.source_id)
     LEFT JOIN deliveries delivery ON delivery.business_id = $1 AND delivery.id = record.source_id
     LEFT JOIN documents document
       ON document.business_id = $1 AND document.id = coalesce(delivery.document_id, record.source_id)
     LEFT JOIN payments payment ON payment.business_id = $1 AND payment.id = record.source_id
     LEFT JOIN expenses expense ON expense.business_id = $1 AND expense.id = record.source_id
     LEFT JOIN money_movements movement ON movement.business_id = $1 AND movement.id = record.source_id
     LEFT JOIN cash_movements cash_movement
       ON cash_movement.business_id = $1 AND cash_movement.id = record.source_id
     LEFT JOIN wage_postings wage_posting
       ON wage_posting.business_id = $1 AND wage_posting.id = record.source_id
     LEFT JOIN contacts contact
       ON contact.id = coalesce(sale.contact_id, document.contact_id, payment.contact_id)
     ORDER BY record.day DESC, record.occurred_at DESC, record.id DESC`,
    [...source.values, ...(afterKey ?? [null, null, null]), rowLimit]
  );
}
