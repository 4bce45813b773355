import type { DateRange, PayrollRunInput, WagePaymentInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { PayrollRunSummary, Payslip, RunRecord } from "./payroll_schemas";

/** A run's end date and id. */
export type RunKey = [string, string];

const RUN_COLUMNS = "run.id, start_date, end_date, status, paid_date";
const PAGE_CONDITION =
  "run.business_id = $1 AND ($2::date IS NULL OR (end_date, run.id) < ($2, $3))";
const PAGE_ORDER = "ORDER BY end_date DESC, run.id DESC LIMIT $4";

export function selectRun(
  database: Database,
  businessId: string,
  runId: string
): Promise<RunRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${RUN_COLUMNS} FROM payroll_runs run WHERE business_id = $1 AND id = $2`,
    [businessId, runId]
  );
}

export function selectRunPage(
  database: Database,
  businessId: string,
  afterKey: RunKey | null,
  rowLimit: number
): Promise<PayrollRunSummary[]> {
  return queryRows(
    database,
    `SELECT ${RUN_COLUMNS}, (SELECT sum(amount) FROM wage_postings WHERE run_id = run.id) AS total
     FROM payroll_runs run WHERE ${PAGE_CONDITION} ${PAGE_ORDER}`,
    [businessId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectPayslipPage(
  database: Database,
  { businessId, membershipId }: { businessId: string; membershipId: string },
  afterKey: RunKey | null,
  rowLimit: number
): Promise<Payslip[]> {
  return queryRows(
    database,
    `SELECT ${RUN_COLUMNS}, sum(minutes)::integer AS minutes, sum(amount) AS gross
     FROM payroll_runs run JOIN payroll_items item ON item.run_id = run.id
     WHERE membership_id = $5 AND ${PAGE_CONDITION} GROUP BY run.id ${PAGE_ORDER}`,
    [businessId, afterKey?.[0], afterKey?.[1], rowLimit, membershipId]
  );
}

/** Returns the periods of the final and paid runs that start by `lastDate`. */
export function selectFinalPeriods(
  database: Database,
  businessId: string,
  lastDate: string
): Promise<DateRange[]> {
  return queryRows(
    database,
    `SELECT start_date, end_date FROM payroll_runs
     WHERE business_id = $1 AND status <> 'draft' AND start_date <= $2`,
    [businessId, lastDate]
  );
}

export async function insertDraftRun(
  transaction: Transaction,
  businessId: string,
  { id, startDate, endDate }: PayrollRunInput
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO payroll_runs (id, business_id, start_date, end_date, status)
     VALUES ($1, $2, $3, $4, 'draft') ON CONFLICT (id) DO NOTHING`,
    [id, businessId, startDate, endDate]
  );
}

export async function deleteRun(transaction: Transaction, runId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM payroll_runs WHERE id = $1", [runId]);
}

export async function markRunFinal(transaction: Transaction, runId: string): Promise<void> {
  await executeStatement(transaction, "UPDATE payroll_runs SET status = 'final' WHERE id = $1", [
    runId
  ]);
}

export async function markRunPaid(
  transaction: Transaction,
  runId: string,
  { date, accountKey }: WagePaymentInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE payroll_runs SET status = 'paid', paid_date = $2, account_key = $3 WHERE id = $1",
    [runId, date, accountKey]
  );
}
