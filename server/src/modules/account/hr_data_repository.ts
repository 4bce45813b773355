import type { UserDataRule } from "./user_data_rule";

const OF_USER = "membership_id IN (SELECT id FROM memberships WHERE user_id = $1)";

function createRule(
  name: string,
  columns: string,
  table: string,
  purgeStatement: string | null = null
): UserDataRule {
  const query = `
    SELECT (SELECT name FROM businesses WHERE id = business_id) AS business_name, ${columns}
    FROM ${table} WHERE ${OF_USER}`;
  return { reference: "memberships.user_id", purgeStatement, export: { name, query } };
}

/** Hours and pay are the business's records and stay. A purge clears positions and leave notes. */
export const HR_DATA_RULES: UserDataRule[] = [
  createRule(
    "attendance",
    "starts_at, ends_at, break_minutes, status, latitude, longitude",
    "attendance_records",
    `UPDATE attendance_records SET latitude = NULL, longitude = NULL WHERE ${OF_USER}`
  ),
  createRule(
    "leave",
    "start_date, end_date, is_paid, note, status",
    "leave_requests",
    `UPDATE leave_requests SET note = '' WHERE ${OF_USER}`
  ),
  createRule("payRates", "effective_date, rate", "pay_rates"),
  createRule(
    "pay",
    "(SELECT end_date FROM payroll_runs WHERE id = run_id), kind, minutes, rate, amount",
    "payroll_items"
  )
];
