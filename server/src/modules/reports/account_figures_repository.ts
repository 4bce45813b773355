import { queryRows } from "../../db/query";
import type { AccountType } from "../ledger/chart_of_accounts";
import type { DailyAmount, ReportScope } from "./report_scope";

/** Every amount is debits less credits. */
export interface AccountTotal {
  key: string;
  type: AccountType;
  /** Set for a money account that the business has named. */
  name: string | null;
  /** Set for a location's cash account. */
  locationName: string | null;
  change: string;
  previousChange: string;
  balance: string;
  previousBalance: string;
}

export function selectAccountTotals(scope: ReportScope): Promise<AccountTotal[]> {
  return queryRows(
    scope.database,
    `SELECT account.key, account.type, account.name, location.name AS location_name, total.*
     FROM (
       SELECT account_key,
         coalesce(sum(amount) FILTER (WHERE day >= $4), 0) AS change,
         coalesce(sum(amount) FILTER (WHERE day >= $3 AND day < $4), 0) AS previous_change,
         sum(amount) AS balance,
         coalesce(sum(amount) FILTER (WHERE day < $4), 0) AS previous_balance
       FROM account_totals
       WHERE business_id = $1 AND location_id = ANY($2) AND day <= $5
       GROUP BY account_key
     ) total
     JOIN accounts account ON account.business_id = $1 AND account.key = total.account_key
     LEFT JOIN locations location ON location.id = account.location_id
     ORDER BY abs(total.change) DESC, account.key`,
    [
      scope.business.id,
      scope.locationIds,
      scope.previousPeriod.startDate,
      scope.period.startDate,
      scope.period.endDate
    ]
  );
}

/** Returns the sum of the accounts on each day of the period, multiplied by `sign`. */
export function selectDailyAmounts(
  scope: ReportScope,
  accountKeys: string[],
  sign: 1 | -1
): Promise<DailyAmount[]> {
  return queryRows(
    scope.database,
    `SELECT day, sum(amount) * $6 AS amount FROM account_totals
     WHERE business_id = $1 AND location_id = ANY($2) AND day BETWEEN $3 AND $4
       AND account_key = ANY($5)
     GROUP BY day ORDER BY day DESC`,
    [
      scope.business.id,
      scope.locationIds,
      scope.period.startDate,
      scope.period.endDate,
      accountKeys,
      sign
    ]
  );
}
