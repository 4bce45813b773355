import type { ExpenseInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import { requireMoneyAccount } from "../accounts/account_service";
import { toBookingAmount, toBookingTime } from "../accounts/booking";
import { recordActivity } from "../activity/activity_service";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { AccountKey } from "../ledger/chart_of_accounts";
import type { JournalEntry } from "../ledger/ledger_schemas";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { createMediaUrl } from "../uploads/media_link_service";
import { setAttachedImages } from "../uploads/media_service";
import {
  insertExpense,
  markExpenseReversed,
  selectExpense,
  selectExpensePage
} from "./expense_repository";
import type { Expense, ExpenseListQuery, ExpenseRecord } from "./expense_schemas";
import { toReversalEntry } from "./reversal";

function toExpense(context: ServerContext, record: ExpenseRecord): Expense {
  return {
    ...record,
    receiptUrl: record.receiptMediaId && createMediaUrl(context, record.receiptMediaId, "original")
  };
}

function toJournalEntry(member: Member, expense: ExpenseRecord): JournalEntry {
  return {
    businessId: member.business.id,
    locationId: expense.locationId,
    sourceKind: "expense",
    sourceId: expense.id,
    occurredAt: new Date(expense.occurredAt),
    lines: [
      debitAccount(`expense:${expense.category}`, new Big(expense.amount).minus(expense.tax)),
      debitAccount("taxPaid", expense.tax),
      creditAccount(expense.accountKey as AccountKey, expense.amount)
    ]
  };
}

async function loadExpense(
  database: Database,
  member: Member,
  expenseId: string
): Promise<ExpenseRecord> {
  const expense = requireRecord(
    await selectExpense(database, member.business.id, expenseId),
    `expenseId ${expenseId}`
  );
  assertLocationAccess(member, expense.locationId);
  return expense;
}

export async function getExpense(
  context: ServerContext,
  member: Member,
  expenseId: string
): Promise<Expense> {
  return toExpense(context, await loadExpense(context.pool, member, expenseId));
}

export async function listExpenses(
  context: ServerContext,
  member: Member,
  query: ExpenseListQuery
): Promise<Page<Expense>> {
  const page = await loadPage<ExpenseRecord, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: expense => [expense.occurredAt, expense.id],
    selectRows: (afterKey, rowLimit) =>
      selectExpensePage(context.pool, member, query, afterKey, rowLimit)
  });
  return { ...page, items: page.items.map(record => toExpense(context, record)) };
}

/** Records the expense once for each `input.id`. Without tax registration, its tax is cost. */
export async function recordExpense(
  context: ServerContext,
  member: Member,
  input: ExpenseInput
): Promise<Expense> {
  const { business } = member;
  const now = context.clock.getNow();
  const amount = toBookingAmount(business, "amount", input.amount);
  const tax = toBookingAmount(business, "tax", business.isTaxRegistered ? input.tax : null);
  const occurredAt = toBookingTime(business, input.date, now);

  await runInTransaction(context.pool, async transaction => {
    await requireMoneyAccount(transaction, member, input.accountKey);
    if (await selectExpense(transaction, business.id, input.id)) return;
    const mediaIds = input.receiptMediaId ? [input.receiptMediaId] : [];
    await setAttachedImages(
      transaction,
      { kind: "expense", id: input.id },
      mediaIds,
      member.userId
    );
    const isInserted = await insertExpense(
      transaction,
      member,
      { ...input, amount, tax },
      occurredAt
    );
    // Throws, and so undoes the attachment, if the id belongs to another business.
    const expense = await loadExpense(transaction, member, input.id);
    if (!isInserted) return;
    await postJournalEntry(transaction, toJournalEntry(member, expense));
    await recordActivity(transaction, member, {
      kind: "expenseRecorded",
      subjectId: input.id,
      locationId: input.locationId,
      parameters: { expenseAmount: amount },
      occurredAt: now
    });
  });
  return getExpense(context, member, input.id);
}

export function reverseExpense(
  context: ServerContext,
  member: Member,
  expenseId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const expense = await loadExpense(transaction, member, expenseId);
    if (!(await markExpenseReversed(transaction, expenseId))) return;
    await postJournalEntry(transaction, toReversalEntry(toJournalEntry(member, expense)));
    await recordActivity(transaction, member, {
      kind: "expenseReversed",
      subjectId: expenseId,
      locationId: expense.locationId,
      parameters: { expenseAmount: expense.amount },
      occurredAt: context.clock.getNow()
    });
  });
}
