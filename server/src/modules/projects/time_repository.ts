import type { TimeEntryInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { TimeKey } from "../../http/pagination";
import type { TimeEntryRecord } from "./task_schemas";

// Not EXISTS: the planner may answer that by reading every document into a hash table.
const IS_BILLED =
  "coalesce((SELECT status <> 'cancelled' FROM documents WHERE id = entry.invoice_id), false)";

const ENTRY_SELECT = `
  SELECT entry.id, task_id, task.project_id, task.title AS task_title, membership_id,
    person.name AS member_name, date, hours, note, is_billable, entry.created_at, ${IS_BILLED} AS is_billed
  FROM time_entries entry
  JOIN tasks task ON task.id = task_id
  JOIN memberships membership ON membership.id = membership_id
  JOIN users person ON person.id = membership.user_id`;

export function selectTimeEntry(
  database: Database,
  businessId: string,
  entryId: string
): Promise<TimeEntryRecord | null> {
  return queryOptionalRow(
    database,
    `${ENTRY_SELECT} WHERE entry.business_id = $1 AND entry.id = $2`,
    [businessId, entryId]
  );
}

export function selectTimeEntryPage(
  database: Database,
  filter: { projectId: string; membershipId: string | null },
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<TimeEntryRecord[]> {
  return queryRows(
    database,
    `${ENTRY_SELECT}
     WHERE entry.business_id = (SELECT business_id FROM projects WHERE id = $1)
       AND task.project_id = $1 AND ($2::uuid IS NULL OR membership_id = $2)
       AND ($3::timestamptz IS NULL OR (entry.created_at, entry.id) < ($3, $4))
     ORDER BY entry.created_at DESC, entry.id DESC LIMIT $5`,
    [filter.projectId, filter.membershipId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** Returns false if `entry.id` is taken. */
export async function insertTimeEntry(
  transaction: Transaction,
  { business, membershipId }: Member,
  entry: TimeEntryInput & { taskId: string },
  now: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO time_entries (id, business_id, task_id, membership_id, date, hours, note, is_billable, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [
      entry.id,
      business.id,
      entry.taskId,
      membershipId,
      entry.date,
      entry.hours,
      entry.note,
      entry.isBillable,
      now
    ]
  );
  return insertedCount === 1;
}

export async function deleteTimeEntry(transaction: Transaction, entryId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM time_entries WHERE id = $1", [entryId]);
}

export async function selectDayHours(
  database: Database,
  membershipId: string,
  date: string
): Promise<string> {
  const { hours } = await queryRow<{ hours: string }>(
    database,
    "SELECT coalesce(sum(hours), 0) AS hours FROM time_entries WHERE membership_id = $1 AND date = $2",
    [membershipId, date]
  );
  return hours;
}

export async function selectLoggedHours(database: Database, projectId: string): Promise<string> {
  const { hours } = await queryRow<{ hours: string }>(
    database,
    `SELECT trim_scale(coalesce(sum(hours), 0)) AS hours
     FROM time_entries JOIN tasks task ON task.id = task_id WHERE project_id = $1`,
    [projectId]
  );
  return hours;
}

/** Selects one row for each task that has billable time on no current invoice. */
export function selectUnbilledTime(
  database: Database,
  projectId: string
): Promise<{ title: string; hours: string; entryIds: string[] }[]> {
  return queryRows(
    database,
    `SELECT task.title, trim_scale(sum(hours)) AS hours, array_agg(entry.id::text) AS entry_ids
     FROM time_entries entry JOIN tasks task ON task.id = task_id
     WHERE project_id = $1 AND is_billable AND NOT ${IS_BILLED}
     GROUP BY task.id ORDER BY min(date), task.created_at, task.id`,
    [projectId]
  );
}

export async function updateEntriesInvoice(
  transaction: Transaction,
  entryIds: string[],
  invoiceId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE time_entries SET invoice_id = $2 WHERE id = ANY($1)",
    [entryIds, invoiceId]
  );
}
