import {
  addCalendarDays,
  calculateDocumentTotals,
  idSchema,
  RENT_FORECAST_DAYS,
  sumDecimals,
  toAmountString,
  workDateSchema
} from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInSnapshot } from "../../db/transaction";
import { loadPage, loadTimePage, type Page } from "../../http/pagination";
import type { Business, Member } from "../businesses/business_schemas";
import { createReadScope } from "../documents/document_access";
import { loadBooking } from "./booking_access";
import {
  selectBookingFigures,
  selectBookingInvoices,
  selectBookingPage,
  selectCharges,
  selectLeasesDueBy
} from "./booking_read_repository";
import type {
  Booking,
  BookingFigures,
  BookingListQuery,
  BookingSummary,
  MaintenanceListQuery,
  MaintenanceRequest
} from "./booking_schemas";
import { calculateRent, findNextRentPeriod } from "./rent_periods";
import { selectMaintenancePage } from "./resource_repository";
import { buildBill, isOpenStay, shortenStay } from "./stay_service";

function findNextRent(
  { currency, pricesIncludeTax }: Business,
  booking: BookingSummary
): Booking["nextRent"] {
  const period = booking.stage === "cancelled" ? null : findNextRentPeriod(booking);
  if (!period) return null;
  const unitPrice = calculateRent(period, currency);
  const lines = [{ qty: "1", unitPrice, taxRate: booking.taxRate, discountPct: "0" }];
  const { total } = calculateDocumentTotals({ currency, pricesIncludeTax, lines });
  return { date: period.startDate, total };
}

export function getBooking(
  context: ServerContext,
  member: Member,
  bookingId: string
): Promise<Booking> {
  const { business } = member;
  const now = context.clock.getNow();
  const scope = createReadScope(business, now);
  return runInSnapshot(context.pool, async transaction => {
    const booking = await loadBooking({ transaction, member, now }, bookingId);
    const details = {
      ...booking,
      nextRent: findNextRent(business, booking),
      invoices: await selectBookingInvoices(transaction, scope, bookingId)
    };
    if (!isOpenStay(booking)) return { ...details, bill: null, checkOutBill: null };
    const charges = await selectCharges(transaction, bookingId);
    return {
      ...details,
      bill: buildBill(business, booking, charges),
      checkOutBill:
        booking.stage === "upcoming"
          ? null
          : buildBill(business, shortenStay(booking, scope.today), charges)
    };
  });
}

export function listBookings(
  { pool, clock }: ServerContext,
  { business }: Member,
  query: BookingListQuery
): Promise<Page<BookingSummary>> {
  const scope = createReadScope(business, clock.getNow());
  return loadPage<BookingSummary, [string, string]>(query, {
    keySchema: z.tuple([workDateSchema, idSchema]),
    getKey: booking => [booking.startDate, booking.id],
    selectRows: (afterKey, rowLimit) => selectBookingPage(pool, scope, query, afterKey, rowLimit)
  });
}

export function listMaintenanceRequests(
  { pool }: ServerContext,
  query: MaintenanceListQuery
): Promise<Page<MaintenanceRequest>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectMaintenancePage(pool, query, afterKey, rowLimit)
  );
}

export async function getBookingFigures(
  { pool, clock }: ServerContext,
  { business }: Member,
  locationId: string
): Promise<BookingFigures> {
  const scope = createReadScope(business, clock.getNow());
  const lastDate = addCalendarDays(scope.today, RENT_FORECAST_DAYS);
  const leases = await selectLeasesDueBy(pool, scope, locationId, lastDate);
  const rents = leases.flatMap(lease => findNextRent(business, lease)?.total ?? []);
  return {
    ...(await selectBookingFigures(pool, scope, locationId)),
    rentDueAmount: toAmountString(sumDecimals(rents), business.currency)
  };
}
