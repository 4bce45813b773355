import Big from "big.js";
import type { Database, Transaction } from "../../db/query";
import { selectAccountBalances } from "./account_totals_repository";
import { BUILT_IN_ACCOUNT_TYPES, getCashAccountKey, type AccountKey } from "./chart_of_accounts";
import {
  insertAccounts,
  insertJournalEntry,
  selectAccountBalance,
  selectReceivableBalance
} from "./ledger_repository";
import type { JournalEntry, JournalLine } from "./ledger_schemas";

export function createBuiltInAccounts(transaction: Transaction, businessId: string): Promise<void> {
  const accounts = Object.entries(BUILT_IN_ACCOUNT_TYPES).map(([key, type]) => ({ key, type }));
  return insertAccounts(transaction, businessId, accounts);
}

export function createCashAccount(
  transaction: Transaction,
  businessId: string,
  locationId: string
): Promise<void> {
  return insertAccounts(transaction, businessId, [
    { key: getCashAccountKey(locationId), type: "cash", locationId }
  ]);
}

export function debitAccount(accountKey: AccountKey, amount: Big.BigSource): JournalLine {
  return { accountKey, amount: new Big(amount) };
}

export function creditAccount(accountKey: AccountKey, amount: Big.BigSource): JournalLine {
  return { accountKey, amount: new Big(amount).neg() };
}

/** Omits zero lines, and posts nothing if all are zero. The database refuses an unbalanced entry. */
export async function postJournalEntry(
  transaction: Transaction,
  entry: JournalEntry
): Promise<void> {
  const lines = entry.lines.filter(line => !line.amount.eq(0));
  if (lines.length > 0) await insertJournalEntry(transaction, { ...entry, lines });
}

/** Returns debits less credits. */
export async function getAccountBalance(
  database: Database,
  businessId: string,
  accountKey: AccountKey
): Promise<Big> {
  return new Big(await selectAccountBalance(database, businessId, accountKey));
}

/**
 * Returns debits less credits for each account with postings at `locationIds`, or at any location
 * if it is null. It reads daily totals, so its cost does not grow with the number of sales.
 */
export async function getAccountBalances(
  database: Database,
  businessId: string,
  locationIds: string[] | null
): Promise<Map<string, Big>> {
  const rows = await selectAccountBalances(database, businessId, locationIds);
  return new Map(rows.map(row => [row.accountKey, new Big(row.balance)]));
}

/** Returns what the contact owes from entries at `locationIds`. */
export async function getReceivableBalance(
  database: Database,
  contactId: string,
  locationIds: string[]
): Promise<Big> {
  return new Big(await selectReceivableBalance(database, contactId, locationIds));
}
