import type { MoneyMovementInput, MoneyMovementKind } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { requireMoneyAccount } from "../accounts/account_service";
import { toBookingAmount, toBookingTime } from "../accounts/booking";
import { recordActivity } from "../activity/activity_service";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { AccountKey } from "../ledger/chart_of_accounts";
import type { JournalEntry } from "../ledger/ledger_schemas";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import {
  insertMoneyMovement,
  markMovementReversed,
  selectMoneyMovement,
  type MoneyMovement
} from "./money_repository";
import { toReversalEntry } from "./reversal";

/** Returns the account that the money leaves, then the one that it reaches. */
function getAccountPair({
  kind,
  accountKey,
  toAccountKey
}: MoneyMovement): [AccountKey, AccountKey] {
  const pairs: Record<MoneyMovementKind, [AccountKey, AccountKey]> = {
    transfer: [accountKey, toAccountKey ?? accountKey],
    contribution: ["ownersEquity", accountKey],
    drawing: [accountKey, "ownersDrawings"],
    taxPayment: [accountKey, "taxSettlements"],
    taxRefund: ["taxSettlements", accountKey],
    openingBalance: ["ownersEquity", accountKey],
    openingDebt: [accountKey, "ownersEquity"]
  };
  return pairs[kind];
}

function toJournalEntry(member: Member, movement: MoneyMovement): JournalEntry {
  const [sourceKey, targetKey] = getAccountPair(movement);
  return {
    businessId: member.business.id,
    locationId: movement.locationId,
    sourceKind: "moneyMovement",
    sourceId: movement.id,
    occurredAt: new Date(movement.occurredAt),
    lines: [
      creditAccount(sourceKey, movement.amount),
      debitAccount(targetKey, new Big(movement.amount).minus(movement.fee)),
      debitAccount("expense:bankFees", movement.fee)
    ]
  };
}

function logMovement(
  transaction: Transaction,
  member: Member,
  kind: "moneyMoved" | "moneyMovementReversed",
  movement: MoneyMovement,
  now: Date
): Promise<void> {
  return recordActivity(transaction, member, {
    kind,
    subjectId: movement.id,
    locationId: movement.locationId,
    parameters: { movedAmount: movement.amount },
    occurredAt: now
  });
}

/** Records the movement once for each `input.id`. */
export function moveMoney(
  context: ServerContext,
  member: Member,
  input: MoneyMovementInput
): Promise<void> {
  const { business } = member;
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const account = await requireMoneyAccount(transaction, member, input.accountKey);
    const toAccount =
      input.kind === "transfer"
        ? await requireMoneyAccount(transaction, member, input.toAccountKey ?? "", "toAccountKey")
        : null;
    const movement: MoneyMovement = {
      ...input,
      locationId: account.locationId ?? toAccount?.locationId ?? input.locationId,
      accountKey: account.key,
      toAccountKey: toAccount?.key ?? null,
      amount: toBookingAmount(business, "amount", input.amount),
      fee: toBookingAmount(business, "fee", toAccount && input.fee),
      occurredAt: toBookingTime(business, input.date, now).toISOString()
    };
    if (!(await insertMoneyMovement(transaction, business.id, movement))) {
      if (await selectMoneyMovement(transaction, business.id, input.id)) return;
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business's movement`);
    }
    await postJournalEntry(transaction, toJournalEntry(member, movement));
    await logMovement(transaction, member, "moneyMoved", movement, now);
  });
}

export function reverseMoneyMovement(
  context: ServerContext,
  member: Member,
  movementId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const movement = requireRecord(
      await selectMoneyMovement(transaction, member.business.id, movementId),
      `movementId ${movementId}`
    );
    assertLocationAccess(member, movement.locationId);
    if (!(await markMovementReversed(transaction, movementId))) return;
    await postJournalEntry(transaction, toReversalEntry(toJournalEntry(member, movement)));
    await logMovement(
      transaction,
      member,
      "moneyMovementReversed",
      movement,
      context.clock.getNow()
    );
  });
}
