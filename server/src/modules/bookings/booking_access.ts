import type { BookingStage } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createReadScope, runOperation, type Operation } from "../documents/document_access";
import { selectBooking } from "./booking_read_repository";
import type { BookingSummary, Resource } from "./booking_schemas";
import { selectResource } from "./resource_repository";

/**
 * Runs one booking write of a business at a time. Concurrent writers could otherwise deadlock on
 * the exclusion constraint, or add a charge to a stay that is being invoiced.
 */
export function runBookingOperation<Result>(
  context: ServerContext,
  member: Member,
  run: (operation: Operation) => Promise<Result>
): Promise<Result> {
  return runOperation(context, member, async operation => {
    await acquireTransactionLock(operation.transaction, `bookings:${member.business.id}`);
    return run(operation);
  });
}

export async function loadResource(
  database: Database,
  member: Member,
  resourceId: string
): Promise<Resource> {
  const resource = requireRecord(
    await selectResource(database, member.business.id, resourceId),
    `resourceId ${resourceId}`
  );
  assertLocationAccess(member, resource.locationId);
  return resource;
}

export function findBooking(
  { transaction, member, now }: Operation,
  bookingId: string
): Promise<BookingSummary | null> {
  return selectBooking(transaction, createReadScope(member.business, now), bookingId);
}

export async function loadBooking(
  operation: Operation,
  bookingId: string
): Promise<BookingSummary> {
  const booking = requireRecord(await findBooking(operation, bookingId), `bookingId ${bookingId}`);
  assertLocationAccess(operation.member, booking.locationId);
  return booking;
}

export function assertStage({ id, stage }: BookingSummary, stages: BookingStage[]): void {
  if (stages.includes(stage)) return;
  throw new ApiError(
    "BOOKING_STAGE_CHANGED",
    `bookingId ${id} has stage ${stage}, expected ${stages.join(" or ")}`
  );
}
