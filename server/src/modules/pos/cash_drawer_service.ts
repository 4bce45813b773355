import { toAmountString } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import { getCashAccountKey } from "../ledger/chart_of_accounts";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { assertPayableAmount } from "./sale_checks";
import { selectCashMovements, selectShiftSummary } from "./shift_report_repository";
import { insertCashMovement, selectShiftForUpdate, updateShiftCount } from "./shift_repository";
import type { CashMovementInput, Shift } from "./shift_schemas";
import { getUnpaidTips } from "./shift_report_service";
import { assertShiftAccess, assertShiftOpen } from "./shift_service";

const COUNTERPART_ACCOUNT_KEYS = {
  expense: "expense:other",
  bank: "bank",
  owner: "ownersEquity",
  tips: "tipsPayable"
} as const;

async function lockShift(
  transaction: Transaction,
  member: Member,
  shiftId: string
): Promise<Shift> {
  const shift = requireRecord(
    await selectShiftForUpdate(transaction, member.business.id, shiftId),
    `shiftId ${shiftId}`
  );
  assertShiftAccess(member, shift);
  return shift;
}

async function assertTipsCover(
  transaction: Transaction,
  { business }: Member,
  amount: string
): Promise<void> {
  await acquireTransactionLock(transaction, `tips:${business.id}`);
  const unpaidAmount = await getUnpaidTips(transaction, business);
  if (new Big(amount).lte(unpaidAmount)) return;
  throw new ApiError("TIPS_EXCEEDED", `amount ${amount} exceeds unpaid tips ${unpaidAmount}`, {
    field: "amount"
  });
}

/** Records cash put into or taken out of the drawer, once for each `input.id`. */
export function recordCashMovement(
  context: ServerContext,
  member: Member,
  shiftId: string,
  input: CashMovementInput
): Promise<void> {
  const { business } = member;
  const now = context.clock.getNow();
  assertPayableAmount(input.amount, business.currency, "amount");
  const cashAmount = toAmountString(input.amount, business.currency);
  const amount = input.direction === "in" ? cashAmount : `-${cashAmount}`;

  return runInTransaction(context.pool, async transaction => {
    const shift = await lockShift(transaction, member, shiftId);
    if (!(await insertCashMovement(transaction, member, shiftId, { ...input, amount }, now))) {
      const movements = await selectCashMovements(transaction, shiftId);
      if (movements.some(movement => movement.id === input.id)) return;
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another shift's cash movement`);
    }
    assertShiftOpen(shift);
    if (input.counterpart === "tips" && input.direction === "out")
      await assertTipsCover(transaction, member, cashAmount);
    await postJournalEntry(transaction, {
      businessId: business.id,
      locationId: shift.locationId,
      sourceKind: "cashMovement",
      sourceId: input.id,
      occurredAt: now,
      lines: [
        debitAccount(getCashAccountKey(shift.locationId), amount),
        creditAccount(COUNTERPART_ACCOUNT_KEYS[input.counterpart], amount)
      ]
    });
    await recordActivity(transaction, member, {
      kind: input.direction === "in" ? "cashAdded" : "cashRemoved",
      subjectId: shiftId,
      locationId: shift.locationId,
      parameters: { cashAmount, note: input.note },
      occurredAt: now
    });
  });
}

/** Also counts a shift that a later one closed without a count. Repeating the count is a no-op. */
export function closeShift(
  context: ServerContext,
  member: Member,
  shiftId: string,
  countedCash: string
): Promise<void> {
  const { business } = member;
  const now = context.clock.getNow();
  assertPayableAmount(countedCash, business.currency, "countedCash");

  return runInTransaction(context.pool, async transaction => {
    const shift = await lockShift(transaction, member, shiftId);
    if (shift.countedCash !== null) {
      if (new Big(shift.countedCash).eq(countedCash)) return;
      throw new ApiError(
        "SHIFT_CLOSED",
        `shiftId ${shiftId} was closed with countedCash ${shift.countedCash}`
      );
    }
    await updateShiftCount(
      transaction,
      shiftId,
      toAmountString(countedCash, business.currency),
      now
    );
    const { expectedCash } = requireRecord(
      await selectShiftSummary(transaction, business.id, shiftId),
      `shiftId ${shiftId}`
    );
    const difference = new Big(countedCash).minus(expectedCash);
    await postJournalEntry(transaction, {
      businessId: business.id,
      locationId: shift.locationId,
      sourceKind: "shiftClose",
      sourceId: shiftId,
      occurredAt: now,
      lines: [
        debitAccount(getCashAccountKey(shift.locationId), difference),
        creditAccount("cashDifferences", difference)
      ]
    });
    await recordActivity(transaction, member, {
      kind: "shiftClosed",
      subjectId: shiftId,
      locationId: shift.locationId,
      parameters: { differenceAmount: toAmountString(difference, business.currency) },
      occurredAt: now
    });
  });
}
