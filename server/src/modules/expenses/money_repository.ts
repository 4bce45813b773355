import type { MoneyMovementInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { AccountKey } from "../ledger/chart_of_accounts";
import type { AccountTransaction } from "./money_schemas";

export interface MoneyMovement extends MoneyMovementInput {
  accountKey: AccountKey;
  toAccountKey: AccountKey | null;
  fee: string;
  occurredAt: string;
}

/** Returns false if `movement.id` is taken. */
export async function insertMoneyMovement(
  transaction: Transaction,
  businessId: string,
  movement: MoneyMovement
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO money_movements (id, business_id, location_id, kind, account_key, to_account_key,
       date, amount, fee, note, occurred_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT DO NOTHING`,
    [
      movement.id,
      businessId,
      movement.locationId,
      movement.kind,
      movement.accountKey,
      movement.toAccountKey,
      movement.date,
      movement.amount,
      movement.fee,
      movement.note,
      movement.occurredAt
    ]
  );
  return insertedCount === 1;
}

export function selectMoneyMovement(
  database: Database,
  businessId: string,
  movementId: string
): Promise<MoneyMovement | null> {
  return queryOptionalRow(
    database,
    `SELECT id, location_id, kind, account_key, to_account_key, date, amount, fee, note, occurred_at
     FROM money_movements WHERE business_id = $1 AND id = $2`,
    [businessId, movementId]
  );
}

/** Returns false if the movement is already reversed. */
export async function markMovementReversed(
  transaction: Transaction,
  movementId: string
): Promise<boolean> {
  return (
    (await executeStatement(
      transaction,
      "UPDATE money_movements SET is_reversed = true WHERE id = $1 AND NOT is_reversed",
      [movementId]
    )) === 1
  );
}

/** Returns the account's entries, last recorded first. Null `locationIds` means every location. */
export function selectTransactionPage(
  database: Database,
  businessId: string,
  accountKey: AccountKey,
  locationIds: string[] | null,
  beforeEntryId: string | null,
  rowLimit: number
): Promise<AccountTransaction[]> {
  return queryRows(
    database,
    `WITH page AS (
       SELECT line.entry_id, sum(line.amount) AS amount
       FROM journal_lines line
       WHERE line.business_id = $1 AND line.account_key = $2
         AND ($3::uuid[] IS NULL OR EXISTS (
           SELECT FROM journal_entries WHERE business_id = $1 AND id = line.entry_id AND location_id = ANY($3)))
         AND ($4::bigint IS NULL OR line.entry_id < $4)
       GROUP BY line.entry_id ORDER BY line.entry_id DESC LIMIT $5
     )
     SELECT entry.id, entry.source_kind, entry.source_id, entry.occurred_at, page.amount,
       movement.kind AS movement_kind,
       payment.side AS payment_side,
       coalesce(sale.number, contact.name, expense.description, movement.note, '') AS description,
       coalesce(expense.is_reversed, movement.is_reversed, false) AS is_reversed
     FROM page
     JOIN journal_entries entry ON entry.business_id = $1 AND entry.id = page.entry_id
     LEFT JOIN sales sale ON sale.business_id = $1 AND sale.id = entry.source_id
     LEFT JOIN payments payment ON payment.business_id = $1 AND payment.id = entry.source_id
     LEFT JOIN contacts contact ON contact.id = payment.contact_id
     LEFT JOIN expenses expense ON expense.business_id = $1 AND expense.id = entry.source_id
     LEFT JOIN money_movements movement ON movement.business_id = $1 AND movement.id = entry.source_id
     ORDER BY entry.id DESC`,
    [businessId, accountKey, locationIds, beforeEntryId, rowLimit]
  );
}
