import { queryRow, queryRows, type Database } from "../../db/query";

export function selectWageTotals(
  database: Database,
  businessId: string
): Promise<Record<"total" | "unpaid" | "card", string>> {
  return queryRow(
    database,
    `SELECT coalesce(sum(amount), 0) AS total,
       coalesce(sum(amount) FILTER (WHERE status = 'final'), 0) AS unpaid,
       coalesce(sum(amount) FILTER (WHERE account_key = 'card'), 0) AS card
     FROM payroll_runs run JOIN payroll_items item ON item.run_id = run.id
     WHERE run.business_id = $1`,
    [businessId]
  );
}

export function selectMismatchedPayrollRuns(
  database: Database,
  businessId: string
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `SELECT id FROM payroll_runs run
     WHERE business_id = $1
       AND (SELECT sum(minutes) FROM payroll_items WHERE run_id = run.id) IS DISTINCT FROM
         (SELECT sum(minutes) FROM payable_hours WHERE business_id = $1 AND payroll_run_id = run.id)`,
    [businessId]
  );
}
