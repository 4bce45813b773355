import { randomUUID } from "node:crypto";
import { addCalendarDays, isActiveStatus, sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { getActiveMember, listPermittedUserIds } from "../businesses/access_service";
import { toBusinessDate } from "../businesses/business_time";
import { lockDocument, type Operation } from "../documents/document_access";
import { listSuccessors } from "../documents/document_query_service";
import type { DocumentSummary } from "../documents/document_schemas";
import { issueGeneratedDocument } from "../documents/generated_document_service";
import { findBooking, runBookingOperation } from "./booking_access";
import type { BookingSummary } from "./booking_schemas";
import { describePeriod } from "./period_description";
import { insertBookingInvoice } from "./booking_write_repository";
import { calculateRent, findNextRentPeriod } from "./rent_periods";
import {
  insertRentPeriod,
  selectDueLeases,
  selectPeriodsEndingAfter,
  truncateRentPeriods,
  type DueLease,
  type InvoicedPeriod
} from "./rent_repository";

// The agreed rent is invoiced as it is, without the tenant's standing discount.
const RENT_LINE = { qty: "1", discountPct: "0" };

/** Invoices every period that has begun and is not invoiced. Rent is due on its first day. */
export async function invoiceDueRent(operation: Operation, lease: BookingSummary): Promise<void> {
  const { transaction, member, now } = operation;
  const { id: businessId, currency } = member.business;
  const { id: bookingId, locationId, contactId, taxRate } = lease;
  const today = toBusinessDate(member.business, now);
  let period = findNextRentPeriod(lease);
  while (period && period.startDate <= today) {
    const invoiceId = randomUUID();
    const description = describePeriod(member.business, "rent", lease.resourceName, period);
    await issueGeneratedDocument(operation, {
      id: invoiceId,
      kind: "invoice",
      locationId,
      contactId,
      issueDate: period.startDate,
      dueDate: period.startDate,
      lines: [{ ...RENT_LINE, description, taxRate, unitPrice: calculateRent(period, currency) }]
    });
    await insertBookingInvoice(transaction, businessId, bookingId, invoiceId);
    await insertRentPeriod(transaction, { businessId, bookingId }, { ...period, invoiceId });
    period = findNextRentPeriod({ ...lease, nextRentDate: addCalendarDays(period.endDate, 1) });
  }
}

/** Credits the days of `period` after `lastDate`, up to what earlier credit notes have left. */
async function creditPeriod(
  operation: Operation,
  lease: BookingSummary,
  period: InvoicedPeriod,
  lastDate: string
): Promise<void> {
  const { transaction, member, now } = operation;
  const { currency } = member.business;
  const invoice = await lockDocument(transaction, member.business, period.invoiceId, now);
  if (!isActiveStatus(invoice.status)) return;
  const getLineAmount = (document: DocumentSummary): string =>
    invoice.pricesIncludeTax ? document.total : document.subtotal;
  const creditNotes = (await listSuccessors(operation, invoice.id)).filter(note =>
    isActiveStatus(note.status)
  );
  const amount = new Big(getLineAmount(invoice))
    .minus(sumDecimals(creditNotes.map(getLineAmount)))
    .minus(calculateRent({ ...period, endDate: lastDate }, currency));
  if (amount.lte(0)) return;
  const startDate = lastDate < period.startDate ? period.startDate : addCalendarDays(lastDate, 1);
  await issueGeneratedDocument(operation, {
    id: randomUUID(),
    kind: "creditNote",
    sourceDocumentId: invoice.id,
    locationId: invoice.locationId,
    contactId: invoice.contactId,
    lines: [
      {
        ...RENT_LINE,
        description: describePeriod(operation.member.business, "rent", lease.resourceName, {
          ...period,
          startDate
        }),
        taxRate: lease.taxRate,
        unitPrice: amount.toFixed()
      }
    ]
  });
}

/** Credits the rent that was invoiced for days after the lease's end. */
export async function creditUnusedRent(operation: Operation, lease: BookingSummary): Promise<void> {
  const { id, endDate } = lease;
  if (!endDate) return;
  for (const period of await selectPeriodsEndingAfter(operation.transaction, id, endDate))
    await creditPeriod(operation, lease, period, endDate);
  await truncateRentPeriods(operation.transaction, id, endDate);
}

/** Acts as an owner, so that rent continues after whoever entered the lease has left. */
async function invoiceLeaseAsOwner(context: ServerContext, due: DueLease): Promise<void> {
  const [ownerId] = await listPermittedUserIds(context.pool, due.businessId, "business.own", null);
  // A closed business has no owner.
  if (!ownerId) return;
  const owner = await getActiveMember(context.pool, due.businessId, ownerId);
  await runBookingOperation(context, owner, async operation => {
    const lease = await findBooking(operation, due.bookingId);
    if (lease && lease.stage !== "cancelled") await invoiceDueRent(operation, lease);
  });
}

export async function issueRentInvoices(context: ServerContext): Promise<void> {
  for (const due of await selectDueLeases(context.pool, context.clock.getNow())) {
    await invoiceLeaseAsOwner(context, due).catch(error =>
      context.logger.error({ err: error, ...due }, "rent invoice was not issued")
    );
  }
}
