import {
  MAX_ALLOCATION_COUNT,
  sumDecimals,
  toAmountString,
  type DocumentSide,
  type PaymentInput
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { requireMoneyAccount } from "../accounts/account_service";
import { toBookingAmount, toBookingTime } from "../accounts/booking";
import { recordActivity } from "../activity/activity_service";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { getContact } from "../contacts/contact_service";
import type { AccountKey } from "../ledger/chart_of_accounts";
import { creditAccount, postJournalEntry } from "../ledger/ledger_service";
import {
  lockContactAccount,
  requireContact,
  runOperation,
  type Operation
} from "./document_access";
import { toBusinessDate } from "../businesses/business_time";
import { announcePayment } from "./document_jobs";
import { buildDebtLine, negateLines } from "./document_journal";
import { updatePaidAmounts } from "./document_write_repository";
import {
  insertPayment,
  selectCredit,
  selectOpenItems,
  selectPayment,
  updatePaymentReversed
} from "./payment_repository";
import type { AccountScope, OpenAccount, OpenItem, Payment } from "./payment_schemas";
import { emitInvoiceEvent } from "./invoice_events";

export async function getOpenAccount(
  context: ServerContext,
  member: Member,
  scope: AccountScope
): Promise<OpenAccount> {
  const contact = await getContact(context, member, scope.contactId);
  return {
    contactName: contact.name,
    items: await selectOpenItems(context.pool, scope, null, MAX_ALLOCATION_COUNT),
    credit: toAmountString(await selectCredit(context.pool, scope), member.business.currency)
  };
}

/** Returns undefined when nothing is owed for `itemId`. */
export async function findOpenItem(
  database: Database,
  scope: AccountScope,
  itemId: string
): Promise<OpenItem | undefined> {
  const [item] = await selectOpenItems(database, scope, [itemId], 1);
  return item;
}

export async function getPayment(
  database: Database,
  member: Member,
  side: DocumentSide,
  paymentId: string
): Promise<Payment> {
  const payment = requireRecord(
    await selectPayment(database, member.business.id, side, paymentId),
    `paymentId ${paymentId}`
  );
  assertLocationAccess(member, payment.locationId);
  return payment;
}

/** Call after removing a source of credit, so that the transaction rolls back if it was spent. */
export async function assertCreditNotOverdrawn(
  database: Database,
  scope: AccountScope
): Promise<void> {
  const credit = await selectCredit(database, scope);
  if (new Big(credit).gte(0)) return;
  throw new ApiError("CREDIT_IN_USE", `contactId ${scope.contactId} would have credit ${credit}`);
}

function findAllocationProblem({
  accountKey,
  isRefund,
  amount,
  allocations
}: PaymentInput): string | null {
  const allocatedAmount = sumDecimals(allocations.map(allocation => allocation.amount));
  if (isRefund && (accountKey === null || allocations.length > 0))
    return "a refund needs an accountKey and no allocations";
  if (new Set(allocations.map(({ itemId }) => itemId)).size < allocations.length)
    return "allocations repeat an itemId";
  if (allocatedAmount.gt(amount) || (accountKey === null && allocatedAmount.lt(amount))) {
    return `allocations add up to ${allocatedAmount.toFixed()}, which does not fit amount ${amount}`;
  }
  return null;
}

async function resolveAllocations(
  { transaction, member }: Operation,
  input: PaymentInput & AccountScope
): Promise<Payment["allocations"]> {
  const problem = findAllocationProblem(input);
  if (problem) throw new ApiError("VALIDATION_FAILED", problem, { field: "allocations" });
  const itemIds = input.allocations.map(allocation => allocation.itemId);
  const items = await selectOpenItems(transaction, input, itemIds, itemIds.length);
  return input.allocations.map(({ itemId, amount }) => {
    const item = items.find(candidate => candidate.id === itemId);
    if (!item || new Big(amount).gt(item.openAmount)) {
      throw new ApiError(
        "ALLOCATION_EXCEEDS_BALANCE",
        `amount ${amount} exceeds open amount ${item?.openAmount ?? 0} of itemId ${itemId}`
      );
    }
    return {
      itemId,
      isSale: item.kind === "sale",
      number: item.number,
      amount: toBookingAmount(member.business, "allocations", amount)
    };
  });
}

/** Updates the settled documents and posts the money. A reversal is dated like its payment. */
async function postPayment(operation: Operation, payment: Payment): Promise<void> {
  const { transaction, member, now } = operation;
  await updatePaidAmounts(transaction, payment.id);
  await announcePayment(transaction, member, payment);
  for (const { itemId } of payment.allocations.filter(allocation => !allocation.isSale))
    await emitInvoiceEvent(operation, itemId, "paid");
  if (payment.accountKey === null) return;
  const isReversal = payment.reversedAt !== null;
  const debtLine = buildDebtLine(payment, payment.amount);
  const refundLines = [debtLine, creditAccount(payment.accountKey as AccountKey, debtLine.amount)];
  await postJournalEntry(transaction, {
    businessId: member.business.id,
    locationId: payment.locationId,
    sourceKind: isReversal ? "paymentReversal" : "payment",
    sourceId: payment.id,
    occurredAt: new Date(payment.occurredAt),
    lines: payment.isRefund === isReversal ? negateLines(refundLines) : refundLines
  });
  await recordActivity(transaction, member, {
    kind: isReversal ? "paymentReversed" : "paymentRecorded",
    subjectId: payment.id,
    locationId: payment.locationId,
    parameters: { name: payment.contactName, paymentAmount: payment.amount },
    occurredAt: now
  });
}

/** Validates, stores and posts a new payment. The caller holds the lock of its contact's account. */
export async function savePayment(
  operation: Operation,
  side: DocumentSide,
  input: PaymentInput
): Promise<void> {
  const { transaction, member, now } = operation;
  const { business } = member;
  const scopedInput = { ...input, side };
  const amount = toBookingAmount(business, "amount", input.amount);
  const contact = await requireContact(operation, input.contactId);
  const account =
    input.accountKey === null
      ? null
      : await requireMoneyAccount(transaction, member, input.accountKey);
  const allocations = await resolveAllocations(operation, scopedInput);
  if (input.isRefund || !account) {
    const credit = await selectCredit(transaction, scopedInput);
    if (new Big(input.amount).gt(credit)) {
      throw new ApiError(
        "CREDIT_INSUFFICIENT",
        `amount ${input.amount} exceeds credit ${credit} of contactId ${contact.id}`,
        { field: "amount" }
      );
    }
  }
  const paidOn = input.paidOn ?? toBusinessDate(business, now);
  const payment: Payment = {
    ...scopedInput,
    contactName: contact.name,
    method: account?.type ?? "credit",
    amount,
    paidOn,
    occurredAt: toBookingTime(business, paidOn, now).toISOString(),
    reversedAt: null,
    allocations
  };
  if (!(await insertPayment(transaction, member, payment, now))) {
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another payment`);
  }
  await postPayment(operation, payment);
}

/** Records a payment, a use of credit or a refund of credit, once for each `input.id`. */
export function recordPayment(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  input: PaymentInput
): Promise<Payment> {
  return runOperation(context, member, async operation => {
    const { transaction } = operation;
    await lockContactAccount(transaction, input.contactId);
    if (!(await selectPayment(transaction, member.business.id, side, input.id)))
      await savePayment(operation, side, input);
    return getPayment(transaction, member, side, input.id);
  });
}

/** Reopens what the payment settled. A repeat changes nothing. */
export function reversePayment(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  paymentId: string
): Promise<Payment> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { contactId } = await getPayment(transaction, member, side, paymentId);
    await lockContactAccount(transaction, contactId);
    const payment = await getPayment(transaction, member, side, paymentId);
    if (payment.reversedAt) return payment;
    const reversedPayment = { ...payment, reversedAt: now.toISOString() };
    await updatePaymentReversed(transaction, paymentId, now);
    await assertCreditNotOverdrawn(transaction, payment);
    await postPayment(operation, reversedPayment);
    return reversedPayment;
  });
}
