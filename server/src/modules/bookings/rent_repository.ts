import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { RentPeriod } from "./rent_periods";

export interface InvoicedPeriod extends RentPeriod {
  invoiceId: string;
}

export interface DueLease {
  businessId: string;
  bookingId: string;
}

export function selectDueLeases(database: Database, now: Date): Promise<DueLease[]> {
  return queryRows(
    database,
    `SELECT business_id, booking.id AS booking_id
     FROM bookings booking JOIN businesses business ON business.id = business_id
     WHERE booking.status = 'booked' AND next_rent_date <= coalesce(end_date, 'infinity')
       AND next_rent_date <= ($1::timestamptz AT TIME ZONE business.time_zone)::date
       AND business.active_modules @> '{bookings,sales}'
     ORDER BY next_rent_date`,
    [now]
  );
}

/** Also moves the lease's `next_rent_date` past the period. */
export async function insertRentPeriod(
  transaction: Transaction,
  { businessId, bookingId }: DueLease,
  { invoiceId, startDate, endDate, rate, monthDayCount }: InvoicedPeriod
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH period AS (
       INSERT INTO rent_periods (invoice_id, business_id, booking_id, start_date, end_date, rate, month_day_count)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
     )
     UPDATE bookings SET next_rent_date = $5::date + 1 WHERE id = $3`,
    [invoiceId, businessId, bookingId, startDate, endDate, rate, monthDayCount]
  );
}

export function selectPeriodsEndingAfter(
  database: Database,
  bookingId: string,
  date: string
): Promise<InvoicedPeriod[]> {
  return queryRows(
    database,
    `SELECT invoice_id, start_date, end_date, rate, month_day_count
     FROM rent_periods WHERE booking_id = $1 AND end_date > $2 ORDER BY start_date`,
    [bookingId, date]
  );
}

/** Removes the days after `lastDate` from the lease's periods. */
export async function truncateRentPeriods(
  transaction: Transaction,
  bookingId: string,
  lastDate: string
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH removed AS (DELETE FROM rent_periods WHERE booking_id = $1 AND start_date > $2)
     UPDATE rent_periods SET end_date = $2 WHERE booking_id = $1 AND start_date <= $2 AND end_date > $2`,
    [bookingId, lastDate]
  );
}

export async function deleteRentPeriods(
  transaction: Transaction,
  bookingId: string
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM rent_periods WHERE booking_id = $1", [
    bookingId
  ]);
}
