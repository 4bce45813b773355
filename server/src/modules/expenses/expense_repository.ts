import type { ExpenseInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { TimeKey } from "../../http/pagination";
import type { ExpenseListQuery, ExpenseRecord } from "./expense_schemas";

const EXPENSE_SELECT = `
  SELECT expense.id, location_id, account_key, category, description, date, amount, tax,
    receipt_media_id, occurred_at, is_reversed, recorder.name AS recorder_name
  FROM expenses expense
  JOIN memberships membership ON membership.id = expense.membership_id
  JOIN users recorder ON recorder.id = membership.user_id`;

/** Returns false if `expense.id` is taken. */
export async function insertExpense(
  transaction: Transaction,
  member: Member,
  expense: ExpenseInput,
  occurredAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO expenses (id, business_id, membership_id, location_id, account_key, category,
       description, date, amount, tax, receipt_media_id, occurred_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT DO NOTHING`,
    [
      expense.id,
      member.business.id,
      member.membershipId,
      expense.locationId,
      expense.accountKey,
      expense.category,
      expense.description,
      expense.date,
      expense.amount,
      expense.tax,
      expense.receiptMediaId,
      occurredAt
    ]
  );
  return insertedCount === 1;
}

export function selectExpense(
  database: Database,
  businessId: string,
  expenseId: string
): Promise<ExpenseRecord | null> {
  return queryOptionalRow(
    database,
    `${EXPENSE_SELECT} WHERE expense.business_id = $1 AND expense.id = $2`,
    [businessId, expenseId]
  );
}

export function selectExpensePage(
  database: Database,
  member: Member,
  { search, category }: ExpenseListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<ExpenseRecord[]> {
  return queryRows(
    database,
    `${EXPENSE_SELECT}
     WHERE expense.business_id = $1 AND location_id = ANY($2)
       AND ($3::text IS NULL OR description ILIKE $3)
       AND ($4::text IS NULL OR category = $4)
       AND ($5::timestamptz IS NULL OR (occurred_at, expense.id) < ($5, $6))
     ORDER BY occurred_at DESC, expense.id DESC
     LIMIT $7`,
    [
      member.business.id,
      getLocationIds(member),
      search ? toContainsPattern(search) : null,
      category,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

/** Returns false if the expense is already reversed. */
export async function markExpenseReversed(
  transaction: Transaction,
  expenseId: string
): Promise<boolean> {
  return (
    (await executeStatement(
      transaction,
      "UPDATE expenses SET is_reversed = true WHERE id = $1 AND NOT is_reversed",
      [expenseId]
    )) === 1
  );
}
