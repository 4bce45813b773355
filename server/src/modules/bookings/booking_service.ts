import {
  addCalendarDays,
  MAX_BACK_RENT_DAYS,
  MAX_STAY_NIGHTS,
  type BookingInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { isConstraintViolation } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { toBookingAmount } from "../accounts/booking";
import { assertLocationAccess, assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { requireContact, type Operation } from "../documents/document_access";
import { assertDateRange } from "../hr/work_time";
import {
  assertStage,
  findBooking,
  loadBooking,
  loadResource,
  runBookingOperation
} from "./booking_access";
import { selectCharges } from "./booking_read_repository";
import type { BookingSummary, Resource } from "./booking_schemas";
import { updateBookingStatus, upsertBooking, type BookingRow } from "./booking_write_repository";
import { deleteRentPeriods } from "./rent_repository";
import { creditUnusedRent, invoiceDueRent } from "./rent_service";
import { rethrowOccupiedRoom } from "./stay_service";

type RentFields = Pick<BookingRow, "rentDay" | "rentStartDate" | "nextRentDate">;

function assertUnchanged<Fields>(
  previous: Fields,
  next: Fields,
  fields: (keyof Fields & string)[]
): void {
  const field = fields.find(name => previous[name] !== next[name]);
  if (!field) return;
  throw new ApiError(
    "BOOKING_FIELD_LOCKED",
    `${field} is ${String(previous[field])} and cannot change to ${String(next[field])}`,
    { field }
  );
}

function resolveStay(input: BookingInput, previous: BookingSummary | null): RentFields {
  const { startDate, endDate } = input;
  if (!endDate)
    throw new ApiError("VALIDATION_FAILED", "endDate is required for a room", { field: "endDate" });
  assertDateRange({ startDate, endDate }, MAX_STAY_NIGHTS);
  // A guest who has left keeps their dates. The rest can be corrected until it is invoiced.
  if (previous?.isInvoiced) assertStage(previous, ["upcoming", "current"]);
  if (previous && previous.stage !== "upcoming")
    assertUnchanged<BookingInput>(previous, input, ["startDate"]);
  if (previous?.stage === "ended")
    assertUnchanged<BookingInput>(previous, input, ["endDate", "resourceId"]);
  return { rentDay: null, rentStartDate: null, nextRentDate: null };
}

function resolveLease(
  { member, now }: Operation,
  input: BookingInput,
  previous: BookingSummary | null
): RentFields {
  assertPermission(member, "sales.manage");
  const { startDate, endDate } = input;
  if (endDate) assertDateRange({ startDate, endDate }, Infinity);
  const rentStartDate = input.rentStartDate ?? startDate;
  const rent = { rentStartDate, rentDay: input.rentDay ?? Number(startDate.slice(8)) };
  const keepsRentStart =
    previous?.rentStartDate === rentStartDate && previous.contactId === input.contactId;
  if (previous?.isInvoiced) {
    const fields = ["contactId", "resourceId", "startDate", "rentStartDate"] as const;
    assertUnchanged<BookingInput>(previous, { ...input, rentStartDate }, [...fields]);
  }
  const earliestDate = addCalendarDays(toBusinessDate(member.business, now), -MAX_BACK_RENT_DAYS);
  if (rentStartDate < startDate || (!keepsRentStart && rentStartDate < earliestDate)) {
    throw new ApiError(
      "RENT_START_OUT_OF_RANGE",
      `rentStartDate ${rentStartDate} is before startDate ${startDate} or ${earliestDate}`,
      { field: "rentStartDate" }
    );
  }
  if (!keepsRentStart || !previous.nextRentDate) return { ...rent, nextRentDate: rentStartDate };
  // Days that an earlier end credits are invoiced again if the lease is extended later.
  const isShortened = endDate && endDate < previous.nextRentDate;
  const nextRentDate = isShortened ? addCalendarDays(endDate, 1) : previous.nextRentDate;
  return { ...rent, nextRentDate: nextRentDate < rentStartDate ? rentStartDate : nextRentDate };
}

function assertBookable(member: Member, resource: Resource, previous: BookingSummary | null): void {
  if (resource.isArchived) {
    throw new ApiError("RESOURCE_ARCHIVED", `resourceId ${resource.id} is archived`, {
      field: "resourceId"
    });
  }
  if (!previous) return;
  assertLocationAccess(member, previous.locationId);
  assertStage(previous, ["upcoming", "current", "ended"]);
  assertUnchanged<Pick<Resource, "kind">>(previous, resource, ["kind"]);
}

/** Creates or changes a booking. A lease's due rent is invoiced, and its unused rent credited. */
export async function saveBooking(
  context: ServerContext,
  member: Member,
  bookingId: string,
  input: BookingInput
): Promise<void> {
  const rate = toBookingAmount(member.business, "rate", input.rate);
  await runBookingOperation(context, member, async operation => {
    const { transaction } = operation;
    const previous = await findBooking(operation, bookingId);
    const resource = await loadResource(transaction, member, input.resourceId);
    assertBookable(member, resource, previous);
    await requireContact(operation, input.contactId);
    const isLease = resource.kind === "unit";
    const rent = isLease ? resolveLease(operation, input, previous) : resolveStay(input, previous);
    const taxRate = previous?.resourceId === resource.id ? previous.taxRate : resource.taxRate;
    const row = { ...input, ...rent, id: bookingId, rate, taxRate };
    if (!(await upsertBooking(transaction, member.business.id, row)))
      throw new ApiError("ID_CONFLICT", `bookingId ${bookingId} belongs to another business`);
    if (!isLease) return;
    // Without a current invoice, the periods on record are all on cancelled ones.
    if (previous && !previous.isInvoiced) await deleteRentPeriods(transaction, bookingId);
    const lease = await loadBooking(operation, bookingId);
    await creditUnusedRent(operation, lease);
    await invoiceDueRent(operation, lease);
  }).catch(error => {
    if (!isConstraintViolation(error, "booking_overlap")) rethrowOccupiedRoom(error);
    throw new ApiError(
      "RESOURCE_ALREADY_BOOKED",
      `resourceId ${input.resourceId} is booked between ${input.startDate} and ${input.endDate}`,
      { field: "resourceId" }
    );
  });
}

/** Frees the dates of a booking that has no charges and no current invoice. */
export function cancelBooking(
  context: ServerContext,
  member: Member,
  bookingId: string
): Promise<void> {
  return runBookingOperation(context, member, async operation => {
    const booking = await loadBooking(operation, bookingId);
    if (booking.isInvoiced)
      throw new ApiError("BOOKING_HAS_INVOICES", `bookingId ${bookingId} has a current invoice`);
    if ((await selectCharges(operation.transaction, bookingId)).length > 0)
      throw new ApiError("BOOKING_HAS_CHARGES", `bookingId ${bookingId} has charges`);
    await updateBookingStatus(operation.transaction, booking, "cancelled");
  });
}
