import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";

export function selectAccountBalances(
  database: Database,
  businessId: string,
  locationIds: string[] | null
): Promise<{ accountKey: string; balance: string }[]> {
  return queryRows(
    database,
    `SELECT account_key, sum(amount) AS balance FROM account_totals
     WHERE business_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
     GROUP BY account_key`,
    [businessId, locationIds]
  );
}

export async function selectUnfoldedBusinessIds(database: Database): Promise<string[]> {
  const rows = await queryRows<{ businessId: string }>(
    database,
    "SELECT DISTINCT business_id FROM unfolded_entries"
  );
  return rows.map(row => row.businessId);
}

/** Keeps the business's time zone from changing until `transaction` ends. */
export async function lockTimeZone(transaction: Transaction, businessId: string): Promise<void> {
  await executeStatement(transaction, "SELECT 1 FROM businesses WHERE id = $1 FOR SHARE", [
    businessId
  ]);
}

export async function selectUnfoldedEntryIds(
  transaction: Transaction,
  businessId: string,
  rowLimit: number
): Promise<string[]> {
  const rows = await queryRows<{ entryId: string }>(
    transaction,
    "SELECT entry_id FROM unfolded_entries WHERE business_id = $1 ORDER BY entry_id LIMIT $2",
    [businessId, rowLimit]
  );
  return rows.map(row => row.entryId);
}

export async function moveEntriesToAccountTotals(
  transaction: Transaction,
  businessId: string,
  entryIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH dequeued AS (
       DELETE FROM unfolded_entries WHERE business_id = $1 AND entry_id = ANY($2)
     )
     INSERT INTO folded_account_totals AS total
       (business_id, day, location_id, account_key, source_kind, amount)
     SELECT business_id, day, location_id, account_key, source_kind, sum(amount)
     FROM unfolded_account_totals WHERE business_id = $1 AND entry_id = ANY($2)
     GROUP BY business_id, day, location_id, account_key, source_kind
     ON CONFLICT (business_id, day, location_id, account_key, source_kind)
     DO UPDATE SET amount = total.amount + excluded.amount`,
    [businessId, entryIds]
  );
}
