import type { WagePaymentInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { requireMoneyAccount } from "../accounts/account_service";
import { toBookingTime } from "../accounts/booking";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import { assignHoursToRun, runWithHoursLock } from "../hr/hours_service";
import { listStaff, notifyStaff } from "../hr/staff_service";
import { toBusinessDate } from "../businesses/business_time";
import type { AccountKey } from "../ledger/chart_of_accounts";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { sumPay } from "./pay_calculation";
import { insertPayItems, selectWagePostings } from "./pay_item_repository";
import { assertPayrollAccess } from "./payroll_access";
import { markRunFinal, markRunPaid } from "./payroll_repository";
import type { PayItem } from "./payroll_schemas";
import { assertNoFinalOverlap, listPayablePeriods, listPayItems, loadRun } from "./payroll_service";

interface WageEntry {
  sourceKind: "wages" | "wagesPayment";
  debitKey: AccountKey;
  creditKey: AccountKey;
  occurredAt: Date;
}

/** Posts one entry for each location, so that a location's reports carry its own wages. */
async function postWages(
  transaction: Transaction,
  businessId: string,
  runId: string,
  { debitKey, creditKey, ...entry }: WageEntry
): Promise<void> {
  for (const { id, locationId, amount } of await selectWagePostings(transaction, runId)) {
    await postJournalEntry(transaction, {
      ...entry,
      businessId,
      locationId,
      sourceId: id,
      lines: [debitAccount(debitKey, amount), creditAccount(creditKey, amount)]
    });
  }
}

function assertPayable(items: PayItem[], currency: string, expectedTotal: string): void {
  if (items.length === 0) throw new ApiError("PAYROLL_RUN_EMPTY", "the period has no unpaid hours");
  const unratedItem = items.find(item => item.rate === null);
  if (unratedItem) {
    throw new ApiError(
      "PAY_RATE_MISSING",
      `membershipId ${unratedItem.membershipId} has hours without a rate`
    );
  }
  const total = sumPay(items, currency);
  if (!new Big(total).eq(expectedTotal))
    throw new ApiError("PAYROLL_RUN_CHANGED", `total is ${total}, expectedTotal ${expectedTotal}`);
}

/** Wages post on the period's last day. A repeated request changes nothing. */
export function finalisePayrollRun(
  context: ServerContext,
  member: Member,
  runId: string,
  expectedTotal: string
): Promise<void> {
  assertPayrollAccess(member);
  const { business } = member;
  const now = context.clock.getNow();
  return runWithHoursLock(context, member, async transaction => {
    const run = await loadRun(transaction, business, runId);
    if (run.status !== "draft") return;
    await assertNoFinalOverlap(transaction, business, run);
    if (run.endDate > toBusinessDate(business, now))
      throw new ApiError("PAYROLL_PERIOD_NOT_ENDED", `endDate ${run.endDate} is in the future`);
    const items = await listPayItems(transaction, business, run);
    assertPayable(items, business.currency, expectedTotal);

    const periods = await listPayablePeriods(transaction, business, run);
    await assignHoursToRun(transaction, business.id, runId, periods);
    await insertPayItems(transaction, business.id, runId, items);
    await markRunFinal(transaction, runId);
    await postWages(transaction, business.id, runId, {
      sourceKind: "wages",
      debitKey: "wages",
      creditKey: "wagesPayable",
      occurredAt: toBookingTime(business, run.endDate, now)
    });
    await recordActivity(transaction, member, {
      kind: "payrollFinalised",
      subjectId: runId,
      parameters: {},
      occurredAt: now
    });
    const userIds = (await listStaff(transaction, business.id))
      .filter(person => items.some(item => item.membershipId === person.membershipId))
      .map(person => person.userId);
    await notifyStaff(transaction, member, userIds, {
      kind: "payslipIssued",
      subjectId: runId,
      createdAt: now
    });
  });
}

/** A repeated request changes nothing. */
export function payPayrollRun(
  context: ServerContext,
  member: Member,
  runId: string,
  input: WagePaymentInput
): Promise<void> {
  assertPayrollAccess(member);
  const { business } = member;
  const now = context.clock.getNow();
  const occurredAt = toBookingTime(business, input.date, now);
  return runWithHoursLock(context, member, async transaction => {
    const { status } = await loadRun(transaction, business, runId);
    if (status === "paid") return;
    if (status === "draft")
      throw new ApiError("PAYROLL_RUN_NOT_FINAL", `runId ${runId} is a draft`);
    const account = await requireMoneyAccount(transaction, member, input.accountKey);
    await markRunPaid(transaction, runId, input);
    await postWages(transaction, business.id, runId, {
      sourceKind: "wagesPayment",
      debitKey: "wagesPayable",
      creditKey: account.key,
      occurredAt
    });
    await recordActivity(transaction, member, {
      kind: "payrollPaid",
      subjectId: runId,
      parameters: {},
      occurredAt: now
    });
  });
}
