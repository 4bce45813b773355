import type { BookingView } from "@tradehall/shared";
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import { buildNameCondition, selectIdsByName } from "../../db/search_repository";
import type { createReadScope } from "../documents/document_access";
import type {
  AvailabilityQuery,
  BillLine,
  BookingFigures,
  BookingInvoice,
  BookingListQuery,
  BookingSpan,
  BookingSummary
} from "./booking_schemas";

type ReadScope = ReturnType<typeof createReadScope>;

// In every statement that takes a ReadScope, $1 is the business and $2 is today.
const STAGE = `CASE
  WHEN booking.status = 'cancelled' THEN 'cancelled'
  WHEN booking.status = 'checkedOut' OR (resource.kind = 'unit' AND booking.end_date < $2) THEN 'ended'
  WHEN booking.status = 'checkedIn' OR (resource.kind = 'unit' AND booking.start_date <= $2) THEN 'current'
  ELSE 'upcoming' END`;

const IS_OPEN = "booking.status IN ('booked', 'checkedIn')";
const IS_ARRIVING = "booking.status = 'booked' AND booking.start_date <= $2";
const IS_DEPARTING = "booking.status = 'checkedIn' AND booking.end_date < $2";
const IS_OVERDUE = "invoice.status IN ('sent', 'partlyPaid') AND invoice.due_date < $2";
const BOOKED_DAYS = "daterange(booking.start_date, booking.end_date, '[]')";
const INVOICES = "booking_invoices link JOIN documents invoice ON invoice.id = link.invoice_id";
const BOOKINGS = `bookings booking
  JOIN bookable_resources resource ON resource.id = booking.resource_id
  JOIN contacts contact ON contact.id = booking.contact_id`;

const SPAN_COLUMNS = `booking.id, booking.resource_id, contact.name AS contact_name,
  ${STAGE} AS stage, booking.start_date, booking.end_date`;

const SUMMARY_SELECT = `
  SELECT ${SPAN_COLUMNS}, resource.kind, resource.location_id, resource.name AS resource_name,
    booking.contact_id, booking.rate, booking.tax_rate, booking.notes, rent_day, rent_start_date,
    next_rent_date, invoiced.*
  FROM ${BOOKINGS}, LATERAL (
    SELECT count(*) > 0 AS is_invoiced,
      coalesce(sum(total - paid_amount) FILTER (WHERE ${IS_OVERDUE}), 0) AS arrears_amount,
      min(due_date) FILTER (WHERE ${IS_OVERDUE}) AS overdue_since
    FROM ${INVOICES} WHERE link.booking_id = booking.id AND invoice.status <> 'cancelled'
  ) invoiced
  WHERE booking.business_id = $1`;

// $4 is the resources' kind. The planner can neither estimate STAGE nor find it in an index.
const CONDITION_BY_VIEW: Record<BookingView, string> = {
  current: `${IS_OPEN} AND (booking.status = 'checkedIn' OR $4 = 'unit') AND ${STAGE} = 'current'`,
  arriving: IS_ARRIVING,
  departing: IS_DEPARTING,
  upcoming: "booking.status = 'booked' AND ($4 <> 'unit' OR booking.start_date > $2)",
  arrears: `booking.id IN (SELECT booking_id FROM ${INVOICES} WHERE link.business_id = $1 AND ${IS_OVERDUE})`,
  past: "(booking.status IN ('checkedOut', 'cancelled') OR $4 = 'unit' AND booking.end_date < $2)"
};

export function selectBooking(
  database: Database,
  { businessId, today }: ReadScope,
  bookingId: string
): Promise<BookingSummary | null> {
  return queryOptionalRow(database, `${SUMMARY_SELECT} AND booking.id = $3`, [
    businessId,
    today,
    bookingId
  ]);
}

/** Past bookings come latest first, and the others earliest first. */
export async function selectBookingPage(
  database: Database,
  { businessId, today }: ReadScope,
  { locationId, kind, view, resourceId, search }: BookingListQuery,
  afterKey: [string, string] | null,
  rowLimit: number
): Promise<BookingSummary[]> {
  const [operator, direction] = view === "past" ? ["<", "DESC"] : [">", "ASC"];
  const contactIds = await selectIdsByName(database, "contacts", businessId, search);
  const resourceIds = await selectIdsByName(database, "bookable_resources", businessId, search);
  return queryRows(
    database,
    `${SUMMARY_SELECT} AND resource.location_id = $3 AND resource.kind = $4 AND ${CONDITION_BY_VIEW[view]}
       AND ($5::uuid IS NULL OR booking.resource_id = $5)
       AND ($6::text IS NULL
         OR ${buildNameCondition("booking.contact_id", "contacts", { ids: "$10", pattern: "$6" })}
         OR ${buildNameCondition("booking.resource_id", "bookable_resources", { ids: "$11", pattern: "$6" })})
       AND ($7::date IS NULL OR (booking.start_date, booking.id) ${operator} ($7, $8))
     ORDER BY booking.start_date ${direction}, booking.id ${direction} LIMIT $9`,
    [
      businessId,
      today,
      locationId,
      kind,
      resourceId,
      search ? toContainsPattern(search) : null,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit,
      contactIds,
      resourceIds
    ]
  );
}

/** Reads the exclusion constraint's index, so the time does not depend on the history's length. */
export function selectBookingSpans(
  database: Database,
  { businessId, today }: ReadScope,
  { locationId, kind, startDate, endDate }: AvailabilityQuery
): Promise<BookingSpan[]> {
  return queryRows(
    database,
    `SELECT ${SPAN_COLUMNS} FROM ${BOOKINGS}
     WHERE resource.business_id = $1 AND resource.location_id = $3 AND resource.kind = $4
       AND booking.status <> 'cancelled' AND ${BOOKED_DAYS} && daterange($5, $6, '[]')
     ORDER BY booking.start_date`,
    [businessId, today, locationId, kind, startDate, endDate]
  );
}

export async function selectHasOpenBooking(
  database: Database,
  { businessId, today }: ReadScope,
  resourceId: string
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT 1 FROM ${BOOKINGS} WHERE booking.business_id = $1 AND resource.id = $3
       AND ${STAGE} IN ('upcoming', 'current') LIMIT 1`,
    [businessId, today, resourceId]
  );
  return row !== null;
}

export function selectCharges(database: Database, bookingId: string): Promise<BillLine[]> {
  return queryRows(
    database,
    `SELECT id, product_id, description, qty, unit_price, tax_rate, discount_pct
     FROM booking_charges WHERE booking_id = $1 ORDER BY sequence_number`,
    [bookingId]
  );
}

export function selectBookingInvoices(
  database: Database,
  { businessId, today }: ReadScope,
  bookingId: string
): Promise<BookingInvoice[]> {
  return queryRows(
    database,
    `SELECT invoice.id, number, issue_date, total,
       CASE WHEN ${IS_OVERDUE} THEN 'overdue' ELSE status END AS status
     FROM ${INVOICES} WHERE link.business_id = $1 AND link.booking_id = $3
     ORDER BY status IN ('sent', 'partlyPaid') DESC, issue_date DESC, number DESC LIMIT 36`,
    [businessId, today, bookingId]
  );
}

export function selectLeasesDueBy(
  database: Database,
  { businessId, today }: ReadScope,
  locationId: string,
  lastDate: string
): Promise<BookingSummary[]> {
  return queryRows(
    database,
    `${SUMMARY_SELECT} AND resource.location_id = $3 AND booking.status = 'booked'
       AND next_rent_date <= coalesce(end_date, 'infinity') AND next_rent_date <= $4`,
    [businessId, today, locationId, lastDate]
  );
}

export function selectBookingFigures(
  database: Database,
  { businessId, today }: ReadScope,
  locationId: string
): Promise<Omit<BookingFigures, "rentDueAmount">> {
  return queryRow(
    database,
    `WITH resource AS (
       SELECT id, kind, is_archived, EXISTS (
         SELECT FROM bookings booking WHERE resource_id = bookable_resources.id
           AND booking.status <> 'cancelled' AND ${BOOKED_DAYS} @> $2::date) AS is_booked
       FROM bookable_resources WHERE business_id = $1 AND location_id = $3
     )
     SELECT * FROM (
       SELECT count(*) FILTER (WHERE kind = 'room')::int AS room_count,
         count(*) FILTER (WHERE kind = 'room' AND is_booked)::int AS booked_room_count,
         count(*) FILTER (WHERE kind = 'unit')::int AS unit_count,
         count(*) FILTER (WHERE kind = 'unit' AND NOT is_booked)::int AS vacant_unit_count
       FROM resource WHERE NOT is_archived
     ) resources, (
       SELECT count(*) FILTER (WHERE ${IS_ARRIVING})::int AS arrival_count,
         count(*) FILTER (WHERE ${IS_DEPARTING})::int AS departure_count
       FROM bookings booking JOIN resource ON resource.id = resource_id
       WHERE booking.business_id = $1 AND kind = 'room' AND ${IS_OPEN} AND start_date <= $2
     ) stays, (
       SELECT count(*)::int AS open_repair_count
       FROM maintenance_requests JOIN resource ON resource.id = resource_id
       JOIN tasks task ON task.id = task_id WHERE task.status <> 'done'
     ) repairs, (
       SELECT coalesce(sum(total - paid_amount), 0) AS arrears_amount
       FROM ${INVOICES} JOIN bookings booking ON booking.id = link.booking_id
       JOIN resource ON resource.id = resource_id WHERE resource.kind = 'unit' AND ${IS_OVERDUE}
     ) arrears`,
    [businessId, today, locationId]
  );
}
