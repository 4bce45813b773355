import { executeStatement, type Transaction } from "../../db/query";

export async function updatePayrollRunOfHours(
  transaction: Transaction,
  businessId: string,
  runId: string,
  periods: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH leave_days AS (
       UPDATE paid_leave_days SET payroll_run_id = $2
       WHERE business_id = $1 AND payroll_run_id IS NULL AND date <@ ANY($3::daterange[])
     )
     UPDATE attendance_records SET payroll_run_id = $2
     WHERE business_id = $1 AND payroll_run_id IS NULL AND date <@ ANY($3::daterange[])
       AND status = 'closed'`,
    [businessId, runId, periods]
  );
}
