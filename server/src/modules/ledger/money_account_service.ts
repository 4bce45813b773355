import type { MoneyAccountType, NewAccountInput } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import type { AccountKey } from "./chart_of_accounts";
import {
  insertMoneyAccount,
  selectMoneyAccounts,
  updateAccountName
} from "./money_account_repository";

/** A cash, bank or card account. */
export interface MoneyAccountRecord {
  key: AccountKey;
  type: MoneyAccountType;
  name: string | null;
  /** Set on a location's own cash account. */
  locationId: string | null;
}

export function listAllMoneyAccounts(
  database: Database,
  businessId: string
): Promise<MoneyAccountRecord[]> {
  return selectMoneyAccounts(database, businessId);
}

/** A repeated `input.id` changes nothing. Returns the account's key. */
export async function createMoneyAccount(
  transaction: Transaction,
  businessId: string,
  input: NewAccountInput
): Promise<AccountKey> {
  const key: AccountKey = `account:${input.id}`;
  await insertMoneyAccount(transaction, businessId, key, input.type, input.name);
  return key;
}

export function setAccountName(
  database: Database,
  businessId: string,
  key: AccountKey,
  name: string
): Promise<void> {
  return updateAccountName(database, businessId, key, name);
}
