import type { MoneyAccountType } from "@tradehall/shared";
import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { AccountKey } from "./chart_of_accounts";
import type { MoneyAccountRecord } from "./money_account_service";

export function selectMoneyAccounts(
  database: Database,
  businessId: string
): Promise<MoneyAccountRecord[]> {
  return queryRows(
    database,
    `SELECT key, type, name, location_id FROM accounts
     WHERE business_id = $1 AND type IN ('cash', 'bank', 'card')
     ORDER BY type, key LIKE 'account:%', name, key`,
    [businessId]
  );
}

export async function insertMoneyAccount(
  transaction: Transaction,
  businessId: string,
  key: AccountKey,
  type: MoneyAccountType,
  name: string
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO accounts (business_id, key, type, name) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
    [businessId, key, type, name]
  );
}

export async function updateAccountName(
  database: Database,
  businessId: string,
  key: AccountKey,
  name: string
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE accounts SET name = $3 WHERE business_id = $1 AND key = $2",
    [businessId, key, name]
  );
}
