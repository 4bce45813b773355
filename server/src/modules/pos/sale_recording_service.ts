import {
  calculateDocumentTotals,
  type ErrorCode,
  type NotificationKind,
  type Totals
} from "@tradehall/shared";
import type Big from "big.js";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { clampDeviceTime } from "../../http/device_time";
import type { Caller } from "../../http/route";
import {
  allocateIngredients,
  lockStockWithIngredients
} from "../bills_of_materials/ingredient_service";
import { listPermittedUserIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createUnknownContactError, findContact } from "../contacts/contact_service";
import { moveStock } from "../inventory/stock_service";
import type { JournalLine } from "../ledger/ledger_schemas";
import { creditAccount, debitAccount, postJournalEntry } from "../ledger/ledger_service";
import { notifyUsers } from "../notifications/notification_service";
import { assertValidAmounts, calculateTenderShortfall, findSaleErrors } from "./sale_checks";
import { selectSale } from "./sale_read_repository";
import type { SaleInput } from "./sale_schemas";
import {
  insertFlaggedSale,
  insertHeldSale,
  insertSale,
  insertSaleLines,
  insertSaleTenders
} from "./sale_write_repository";
import type { Shift } from "./shift_schemas";
import { assertShiftOpen, findOrCreateShift } from "./shift_service";
import { buildTenderLine } from "./tender_accounts";
import { emitWebhookEvent } from "../webhooks/delivery_service";

function buildJournalLines(
  sale: SaleInput,
  shift: Shift,
  totals: Totals,
  stockValueChange: Big
): JournalLine[] {
  return [
    ...sale.tenders.map(tender =>
      buildTenderLine(shift, sale.contactId, tender.method, tender.amount)
    ),
    // Non-zero only for a completed sale that is flagged with TENDER_MISMATCH.
    debitAccount("cashDifferences", calculateTenderShortfall(sale, totals)),
    creditAccount("sales", totals.subtotal),
    creditAccount("taxCollected", totals.tax),
    creditAccount("tipsPayable", sale.tip ?? 0),
    debitAccount("inventory", stockValueChange),
    creditAccount("costOfGoodsSold", stockValueChange)
  ];
}

async function notifyManagers(
  transaction: Transaction,
  kind: NotificationKind,
  sale: SaleInput,
  now: Date
): Promise<void> {
  const userIds = await listPermittedUserIds(
    transaction,
    sale.businessId,
    "pos.manage",
    sale.shift.locationId
  );
  await notifyUsers(transaction, userIds, {
    kind,
    businessId: sale.businessId,
    subjectId: sale.id,
    parameters: { number: sale.number },
    createdAt: now
  });
}

export async function isSaleRecorded(
  transaction: Transaction,
  caller: Caller,
  sale: SaleInput
): Promise<boolean> {
  return (await selectSale(transaction, sale.businessId, sale.id))?.userId === caller.userId;
}

/**
 * Records the sale with its stock moves and journal entry, once for each `sale.id`.
 * Returns the codes of the checks that a completed sale failed.
 */
export async function recordSale(
  transaction: Transaction,
  member: Member,
  caller: Caller,
  sale: SaleInput,
  now: Date
): Promise<ErrorCode[]> {
  const { business } = member;
  const { locationId } = sale.shift;
  assertValidAmounts(sale, business.currency);
  const totals = calculateDocumentTotals({ ...sale, currency: business.currency });
  const createdAt = clampDeviceTime(sale.createdAt, now);

  if (sale.contactId && !(await findContact(transaction, business.id, sale.contactId)))
    throw createUnknownContactError(sale.contactId, "contactId");

  const shift = await findOrCreateShift(transaction, business, caller, sale.shift, now);
  if (
    !(await insertSale(transaction, sale, totals, {
      userId: caller.userId,
      createdAt,
      receivedAt: now
    }))
  ) {
    if (await isSaleRecorded(transaction, caller, sale)) return [];
    throw new ApiError("ID_CONFLICT", `id ${sale.id} belongs to another user's sale`);
  }

  const stock = await lockStockWithIngredients(
    transaction,
    business,
    sale.lines.map(line => line.productId)
  );
  const errors = findSaleErrors(member, stock, sale, totals);
  if (!sale.isCompleted) {
    if (errors[0]) throw errors[0];
    assertShiftOpen(shift);
  }

  const lines = sale.lines.map((line, index) => ({
    ...line,
    ...totals.lines[index],
    unitCost: stock.getProduct(line.productId).cost
  }));
  await insertSaleLines(transaction, sale, lines);
  await insertSaleTenders(transaction, sale);
  const ingredients = await allocateIngredients(transaction, stock, locationId, sale.lines);
  const stockValueChange = await moveStock(transaction, stock, {
    reason: "sale",
    referenceId: sale.id,
    occurredAt: createdAt,
    changes: [...sale.lines, ...ingredients].map(({ productId, qty }) => ({
      productId,
      locationId,
      delta: `-${qty}`
    }))
  });
  await postJournalEntry(transaction, {
    businessId: business.id,
    locationId,
    sourceKind: "sale",
    sourceId: sale.id,
    occurredAt: createdAt,
    lines: buildJournalLines(sale, shift, totals, stockValueChange)
  });
  // Most businesses have no webhooks, and this check spares their sales a statement.
  if (business.activeModules.includes("integrations")) {
    const { id, number, contactId, tenders } = sale;
    const { subtotal, tax, total } = totals;
    const saleLines = lines.map(({ productId, description, qty, unitPrice, total }) => ({
      productId,
      description,
      qty,
      unitPrice,
      total
    }));
    await emitWebhookEvent(transaction, {
      businessId: business.id,
      type: "sale.created",
      occurredAt: now,
      data: {
        id,
        number,
        locationId,
        contactId,
        createdAt,
        currency: business.currency,
        subtotal,
        tax,
        total,
        tenders,
        lines: saleLines
      }
    });
  }
  return errors.map(error => error.problem.code);
}

export async function flagSale(
  transaction: Transaction,
  sale: SaleInput,
  reasons: ErrorCode[],
  now: Date
): Promise<void> {
  await insertFlaggedSale(transaction, sale, reasons);
  await notifyManagers(transaction, "saleFlagged", sale, now);
}

/** Stores a removed member's completed sale for a manager's approval, and posts nothing. */
export async function holdSale(
  transaction: Transaction,
  { business: { currency } }: Member,
  caller: Caller,
  sale: SaleInput,
  now: Date
): Promise<void> {
  assertValidAmounts(sale, currency);
  const { total } = calculateDocumentTotals({ ...sale, currency });
  if (await insertHeldSale(transaction, caller, sale, total, now))
    await notifyManagers(transaction, "saleHeld", sale, now);
}
