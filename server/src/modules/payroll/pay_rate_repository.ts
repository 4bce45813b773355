import type { PayRateInput } from "@tradehall/shared";
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { PayRate } from "./payroll_schemas";

export function selectPayRates(database: Database, membershipId: string): Promise<PayRate[]> {
  return queryRows(
    database,
    "SELECT effective_date, rate FROM pay_rates WHERE membership_id = $1 ORDER BY effective_date DESC",
    [membershipId]
  );
}

/** Returns the last day with locked hours that a rate from `effectiveDate` would apply to. */
export async function selectLastLockedDate(
  database: Database,
  membershipId: string,
  effectiveDate: string
): Promise<string | null> {
  const { date } = await queryRow<{ date: string | null }>(
    database,
    `SELECT max(date) AS date FROM payable_hours
     WHERE membership_id = $1 AND payroll_run_id IS NOT NULL AND date >= $2
       AND date < ALL (SELECT effective_date FROM pay_rates
                       WHERE membership_id = $1 AND effective_date > $2)`,
    [membershipId, effectiveDate]
  );
  return date;
}

export async function upsertPayRate(
  transaction: Transaction,
  businessId: string,
  membershipId: string,
  { effectiveDate, rate }: PayRateInput
): Promise<void> {
  await executeStatement(
    transaction,
    // trim_scale gives equal rates equal strings, by which payroll lines are grouped.
    `INSERT INTO pay_rates (business_id, membership_id, effective_date, rate)
     VALUES ($1, $2, $3, trim_scale($4::numeric))
     ON CONFLICT (membership_id, effective_date) DO UPDATE SET rate = excluded.rate`,
    [businessId, membershipId, effectiveDate, rate]
  );
}

export async function deletePayRate(
  transaction: Transaction,
  membershipId: string,
  effectiveDate: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM pay_rates WHERE membership_id = $1 AND effective_date = $2",
    [membershipId, effectiveDate]
  );
}
