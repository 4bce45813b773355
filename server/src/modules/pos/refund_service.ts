import {
  calculateAccountCredit,
  calculateRefundShare,
  sumTotals,
  type Totals
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import type { Caller } from "../../http/route";
import { recordActivity } from "../activity/activity_service";
import { assertLocationAccess } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { lockStock, moveStock } from "../inventory/stock_service";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { insertRefund, type NewRefund } from "./refund_repository";
import type { RefundInput } from "./refund_schemas";
import { selectSale, type StoredSale, type StoredSaleLine } from "./sale_read_repository";
import { assertShiftOpen, findOrCreateShift } from "./shift_service";
import { buildTenderLine } from "./tender_accounts";

type RefundLine = StoredSaleLine & Totals & { lineNumber: number };

function priceRefundLines(sale: StoredSale, input: RefundInput, currency: string): RefundLine[] {
  return input.lines.map(({ lineNumber, qty }) => {
    const line = sale.lines[lineNumber - 1];
    const remainingQty = line ? new Big(line.qty).minus(line.refundedQty) : new Big(0);
    if (!line || remainingQty.lt(qty)) {
      throw new ApiError(
        "REFUND_EXCEEDS_SALE",
        `qty ${qty} exceeds refundable quantity ${remainingQty.toFixed()} of lineNumber ${lineNumber} in saleId ${sale.id}`
      );
    }
    return { ...line, ...calculateRefundShare(line, qty, currency), lineNumber, qty };
  });
}

/** Returns the change in stock value. */
async function restockLines(
  transaction: Transaction,
  business: Business,
  refund: NewRefund,
  lines: RefundLine[]
): Promise<Big> {
  const stock = await lockStock(
    transaction,
    business,
    lines.map(line => line.productId)
  );
  const { locationId } = refund.shift;
  return moveStock(transaction, stock, {
    reason: "refund",
    referenceId: refund.id,
    occurredAt: refund.createdAt,
    changes: lines.map(({ productId, qty, unitCost }) => ({
      productId,
      locationId,
      delta: qty,
      unitCost
    }))
  });
}

/** Refunds shares of the sale's lines from the caller's open shift, once for each `input.id`. */
export function refundSale(
  context: ServerContext,
  member: Member,
  caller: Caller,
  saleId: string,
  input: RefundInput
): Promise<void> {
  const { business } = member;
  const now = context.clock.getNow();
  assertLocationAccess(member, input.shift.locationId);

  return runInTransaction(context.pool, async transaction => {
    const shift = await findOrCreateShift(transaction, business, caller, input.shift, now);
    await acquireTransactionLock(transaction, `refund:${saleId}`);
    const sale = requireRecord(
      await selectSale(transaction, business.id, saleId),
      `saleId ${saleId}`
    );
    assertLocationAccess(member, sale.locationId);
    if (sale.refunds.some(refund => refund.id === input.id)) return;
    assertShiftOpen(shift);

    const lines = priceRefundLines(sale, input, business.currency);
    const totals = sumTotals(lines, business.currency);
    const accountAmount = calculateAccountCredit(sale, totals.total, business.currency);
    const refund = { ...input, ...totals, saleId, lines, accountAmount, createdAt: now };
    if (!(await insertRefund(transaction, member, refund)))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another sale's refund`);

    const stockValueChange = input.restocksItems
      ? await restockLines(transaction, business, refund, lines)
      : 0;
    await postJournalEntry(transaction, {
      businessId: business.id,
      locationId: shift.locationId,
      sourceKind: "refund",
      sourceId: refund.id,
      occurredAt: now,
      lines: [
        debitAccount("sales", totals.subtotal),
        debitAccount("taxCollected", totals.tax),
        buildTenderLine(shift, sale.contactId, "account", new Big(accountAmount).neg()),
        buildTenderLine(
          shift,
          sale.contactId,
          input.method,
          new Big(accountAmount).minus(totals.total)
        ),
        debitAccount("inventory", stockValueChange),
        creditAccount("costOfGoodsSold", stockValueChange)
      ]
    });
    await recordActivity(transaction, member, {
      kind: "saleRefunded",
      subjectId: saleId,
      locationId: shift.locationId,
      parameters: { number: sale.number, refundAmount: totals.total },
      occurredAt: now
    });
  });
}
