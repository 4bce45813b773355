import type { BookingInput, ChargeInput } from "@tradehall/shared";
import { executeStatement, type Transaction } from "../../db/query";

export interface BookingRow extends BookingInput {
  id: string;
  taxRate: string;
  nextRentDate: string | null;
}

/** Returns false if `booking.id` belongs to another business. */
export async function upsertBooking(
  transaction: Transaction,
  businessId: string,
  booking: BookingRow
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO bookings (id, business_id, resource_id, contact_id, start_date, end_date, rate,
       tax_rate, notes, rent_day, rent_start_date, next_rent_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE SET resource_id = $3, contact_id = $4, start_date = $5, end_date = $6,
       rate = $7, tax_rate = $8, notes = $9, rent_day = $10, rent_start_date = $11, next_rent_date = $12
     WHERE bookings.business_id = $2`,
    [
      booking.id,
      businessId,
      booking.resourceId,
      booking.contactId,
      booking.startDate,
      booking.endDate,
      booking.rate,
      booking.taxRate,
      booking.notes,
      booking.rentDay,
      booking.rentStartDate,
      booking.nextRentDate
    ]
  );
  return rowCount === 1;
}

export async function updateBookingStatus(
  transaction: Transaction,
  { id, endDate }: Pick<BookingRow, "id" | "endDate">,
  status: "checkedIn" | "checkedOut" | "cancelled"
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE bookings SET status = $2, end_date = $3 WHERE id = $1",
    [id, status, endDate]
  );
}

/** Returns false if `id` belongs to another booking. */
export async function upsertCharge(
  transaction: Transaction,
  { businessId, bookingId, id }: { businessId: string; bookingId: string; id: string },
  { productId, description, qty, unitPrice, taxRate, discountPct }: ChargeInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO booking_charges
       (id, business_id, booking_id, product_id, description, qty, unit_price, tax_rate, discount_pct)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET product_id = $4, description = $5, qty = $6, unit_price = $7, tax_rate = $8, discount_pct = $9
     WHERE booking_charges.booking_id = $3`,
    [id, businessId, bookingId, productId, description, qty, unitPrice, taxRate, discountPct]
  );
  return rowCount === 1;
}

export async function deleteCharge(
  transaction: Transaction,
  bookingId: string,
  chargeId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM booking_charges WHERE booking_id = $1 AND id = $2",
    [bookingId, chargeId]
  );
}

export async function insertBookingInvoice(
  transaction: Transaction,
  businessId: string,
  bookingId: string,
  invoiceId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO booking_invoices (invoice_id, business_id, booking_id) VALUES ($1, $2, $3)",
    [invoiceId, businessId, bookingId]
  );
}
