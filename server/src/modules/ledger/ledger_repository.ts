import {
  executeStatement,
  prepareStatement,
  queryRow,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { AccountKey, AccountType } from "./chart_of_accounts";
import type { JournalEntry } from "./ledger_schemas";

interface NewAccount {
  key: string;
  type: AccountType;
  locationId?: string;
}

export async function insertAccounts(
  transaction: Transaction,
  businessId: string,
  accounts: NewAccount[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO accounts (business_id, key, type, location_id)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::uuid[])`,
    [businessId, ...toColumns(accounts, ["key", "type", "locationId"])]
  );
}

const INSERT_JOURNAL_ENTRY = prepareStatement(`
  WITH entry AS (
    INSERT INTO journal_entries (business_id, location_id, source_kind, source_id, occurred_at)
    VALUES ($1, $2, $3, $4, $5)
    RETURNING id
  )
  INSERT INTO journal_lines (business_id, entry_id, account_key, amount, contact_id, line_number)
  SELECT $1, entry.id, line.*
  FROM entry, unnest($6::text[], $7::numeric[], $8::uuid[]) WITH ORDINALITY AS line`);

export async function insertJournalEntry(
  transaction: Transaction,
  entry: JournalEntry
): Promise<void> {
  await executeStatement(transaction, INSERT_JOURNAL_ENTRY, [
    entry.businessId,
    entry.locationId,
    entry.sourceKind,
    entry.sourceId,
    entry.occurredAt,
    entry.lines.map(line => line.accountKey),
    entry.lines.map(line => line.amount.toFixed()),
    entry.lines.map(line => line.contactId)
  ]);
}

export async function selectAccountBalance(
  database: Database,
  businessId: string,
  accountKey: AccountKey
): Promise<string> {
  const { balance } = await queryRow<{ balance: string }>(
    database,
    `SELECT coalesce(sum(amount), 0) AS balance FROM journal_lines
     WHERE business_id = $1 AND account_key = $2`,
    [businessId, accountKey]
  );
  return balance;
}

export async function selectReceivableBalance(
  database: Database,
  contactId: string,
  locationIds: string[]
): Promise<string> {
  const { balance } = await queryRow<{ balance: string }>(
    database,
    `SELECT coalesce(sum(line.amount), 0) AS balance
     FROM journal_lines line
     JOIN journal_entries entry ON entry.business_id = line.business_id AND entry.id = line.entry_id
     WHERE line.contact_id = $1 AND line.account_key = 'receivables' AND entry.location_id = ANY($2)`,
    [contactId, locationIds]
  );
  return balance;
}
