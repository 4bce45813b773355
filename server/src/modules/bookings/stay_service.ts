import {
  addCalendarDays,
  calculateDocumentTotals,
  countCalendarDays,
  MAX_CHARGE_COUNT,
  type ChargeInput,
  type CheckOutInput,
  type DateRange
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { isConstraintViolation } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { assertPermission } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { createReadScope, type Operation } from "../documents/document_access";
import { issueGeneratedDocument } from "../documents/generated_document_service";
import { assertStage, loadBooking, runBookingOperation } from "./booking_access";
import { selectBookingInvoices, selectCharges } from "./booking_read_repository";
import type { Bill, BillLine, BookingSummary } from "./booking_schemas";
import { describePeriod } from "./period_description";
import {
  deleteCharge,
  insertBookingInvoice,
  updateBookingStatus,
  upsertCharge
} from "./booking_write_repository";

type Stay = BookingSummary & DateRange;

/** A stay is open until it is cancelled or invoiced. Cancelling its invoice opens it again. */
export function isOpenStay(booking: BookingSummary): booking is Stay {
  return booking.kind === "room" && booking.stage !== "cancelled" && !booking.isInvoiced;
}

async function loadOpenStay(operation: Operation, bookingId: string): Promise<Stay> {
  const booking = await loadBooking(operation, bookingId);
  if (isOpenStay(booking)) return booking;
  throw new ApiError("BOOKING_STAGE_CHANGED", `bookingId ${bookingId} is not an open stay`);
}

/** Returns the stay as a check-out on `today` ends it: without later nights, but with at least one. */
export function shortenStay(stay: Stay, today: string): Stay {
  const lastNight = today > stay.startDate ? addCalendarDays(today, -1) : stay.startDate;
  return lastNight < stay.endDate ? { ...stay, endDate: lastNight } : stay;
}

export function buildBill(business: Business, stay: Stay, charges: BillLine[]): Bill {
  const nights = {
    id: stay.id,
    productId: null,
    description: describePeriod(business, "stay", stay.resourceName, {
      startDate: stay.startDate,
      endDate: addCalendarDays(stay.endDate, 1)
    }),
    qty: String(countCalendarDays(stay)),
    unitPrice: stay.rate,
    taxRate: stay.taxRate,
    discountPct: "0"
  };
  const { currency, pricesIncludeTax } = business;
  const lines = [nights, ...charges];
  return { ...calculateDocumentTotals({ currency, pricesIncludeTax, lines }), nights, charges };
}

export function rethrowOccupiedRoom(error: unknown): never {
  if (!isConstraintViolation(error, "booking_occupant")) throw error;
  throw new ApiError("ROOM_STILL_OCCUPIED", "the room has another stay with status checkedIn");
}

/** A repeat changes nothing. */
export function checkIn(context: ServerContext, member: Member, bookingId: string): Promise<void> {
  return runBookingOperation(context, member, async operation => {
    const stay = await loadOpenStay(operation, bookingId);
    assertStage(stay, ["upcoming", "current"]);
    const today = toBusinessDate(member.business, operation.now);
    if (today < stay.startDate)
      throw new ApiError("CHECK_IN_TOO_EARLY", `startDate ${stay.startDate} is after ${today}`);
    await updateBookingStatus(operation.transaction, stay, "checkedIn").catch(rethrowOccupiedRoom);
  });
}

export function saveCharge(
  context: ServerContext,
  member: Member,
  { bookingId, chargeId }: { bookingId: string; chargeId: string },
  input: ChargeInput
): Promise<void> {
  return runBookingOperation(context, member, async operation => {
    const { transaction } = operation;
    await loadOpenStay(operation, bookingId);
    const key = { businessId: member.business.id, bookingId, id: chargeId };
    const isSaved = await upsertCharge(transaction, key, input).catch(error => {
      if (!isConstraintViolation(error, "booking_charge_product")) throw error;
      throw new ApiError("PRODUCT_UNKNOWN", `productId ${input.productId} does not exist`);
    });
    if (!isSaved)
      throw new ApiError("ID_CONFLICT", `chargeId ${chargeId} belongs to another booking`);
    if ((await selectCharges(transaction, bookingId)).length > MAX_CHARGE_COUNT) {
      throw new ApiError(
        "BOOKING_CHARGE_LIMIT",
        `bookingId ${bookingId} has the maximum of ${MAX_CHARGE_COUNT} charges`,
        { parameters: { limit: String(MAX_CHARGE_COUNT) } }
      );
    }
  });
}

export function removeCharge(
  context: ServerContext,
  member: Member,
  { bookingId, chargeId }: { bookingId: string; chargeId: string }
): Promise<void> {
  return runBookingOperation(context, member, async operation => {
    await loadOpenStay(operation, bookingId);
    await deleteCharge(operation.transaction, bookingId, chargeId);
  });
}

/** Ends the stay and issues its invoice, once for each `invoiceId`. */
export function checkOut(
  context: ServerContext,
  member: Member,
  bookingId: string,
  { invoiceId, expectedTotal }: CheckOutInput
): Promise<void> {
  assertPermission(member, "sales.manage");
  const { business } = member;
  return runBookingOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const scope = createReadScope(business, now);
    const invoices = await selectBookingInvoices(transaction, scope, bookingId);
    if (invoices.some(invoice => invoice.id === invoiceId)) return;
    const stay = shortenStay(await loadOpenStay(operation, bookingId), scope.today);
    assertStage(stay, ["current", "ended"]);
    const bill = buildBill(business, stay, await selectCharges(transaction, bookingId));
    if (!new Big(bill.total).eq(expectedTotal)) {
      throw new ApiError(
        "BOOKING_TOTAL_CHANGED",
        `expectedTotal ${expectedTotal} differs from total ${bill.total}`
      );
    }
    await issueGeneratedDocument(operation, {
      id: invoiceId,
      kind: "invoice",
      locationId: stay.locationId,
      contactId: stay.contactId,
      dueDate: scope.today,
      lines: [bill.nights, ...bill.charges]
    });
    await insertBookingInvoice(transaction, business.id, bookingId, invoiceId);
    await updateBookingStatus(transaction, stay, "checkedOut");
  });
}
