import {
  BOOKING_STAGES,
  BOOKING_VIEWS,
  dateRangeInputSchema,
  idSchema,
  RESOURCE_KINDS,
  TASK_STATUSES
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

const kindSchema = z.enum(RESOURCE_KINDS);

export const resourceSchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    kind: kindSchema,
    name: z.string(),
    category: z.string(),
    rate: z.string(),
    taxRate: z.string(),
    isArchived: z.boolean()
  })
  .meta({ id: "BookableResource" });
export type Resource = z.infer<typeof resourceSchema>;

const bookingSpanSchema = z
  .object({
    id: z.uuid(),
    resourceId: z.uuid(),
    contactName: z.string(),
    stage: z.enum(BOOKING_STAGES),
    startDate: z.iso.date(),
    endDate: z.iso.date().nullable().describe("The last night or day, included.")
  })
  .meta({ id: "BookingSpan" });
export type BookingSpan = z.infer<typeof bookingSpanSchema>;

export const locationQuerySchema = z.object({ locationId: idSchema });

export const availabilityQuerySchema = dateRangeInputSchema.extend({
  locationId: idSchema,
  kind: kindSchema
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export const availabilitySchema = z.array(
  z
    .object({ ...resourceSchema.shape, bookings: z.array(bookingSpanSchema) })
    .meta({ id: "ResourceAvailability" })
);
export type Availability = z.infer<typeof availabilitySchema>;

export const bookingSummarySchema = z
  .object({
    ...bookingSpanSchema.shape,
    kind: kindSchema,
    locationId: z.uuid(),
    resourceName: z.string(),
    contactId: z.uuid(),
    rate: z.string(),
    taxRate: z.string(),
    notes: z.string(),
    rentDay: z.int().nullable(),
    rentStartDate: z.iso.date().nullable(),
    nextRentDate: z.iso.date().nullable().describe("The first day that is not invoiced."),
    isInvoiced: z.boolean().describe("It has an invoice that is not cancelled."),
    arrearsAmount: z.string().describe("What is left to pay on its overdue invoices."),
    overdueSince: z.iso.date().nullable()
  })
  .meta({ id: "BookingSummary" });
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

const billLineSchema = z
  .object({
    id: z.uuid(),
    productId: z.uuid().nullable(),
    description: z.string(),
    qty: z.string(),
    unitPrice: z.string(),
    taxRate: z.string(),
    discountPct: z.string()
  })
  .meta({ id: "BookingLine" });
export type BillLine = z.infer<typeof billLineSchema>;

const billSchema = z.object({
  nights: billLineSchema,
  charges: z.array(billLineSchema),
  subtotal: z.string(),
  tax: z.string(),
  total: z.string()
});
export type Bill = z.infer<typeof billSchema>;

const bookingInvoiceSchema = z.object({
  id: z.uuid(),
  number: z.string(),
  issueDate: z.iso.date(),
  total: z.string(),
  status: z.enum(["sent", "partlyPaid", "paid", "overdue", "cancelled"])
});
export type BookingInvoice = z.infer<typeof bookingInvoiceSchema>;

export const bookingSchema = z
  .object({
    ...bookingSummarySchema.shape,
    bill: billSchema.nullable().describe("A stay's bill, until it is invoiced."),
    checkOutBill: billSchema.nullable().describe("What checking out today would invoice."),
    nextRent: z.object({ date: z.iso.date(), total: z.string() }).nullable(),
    invoices: z.array(bookingInvoiceSchema).describe("The unpaid ones, and the latest others.")
  })
  .meta({ id: "Booking" });
export type Booking = z.infer<typeof bookingSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  kind: kindSchema,
  view: z.enum(BOOKING_VIEWS),
  resourceId: idSchema.optional(),
  search: searchSchema
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

export const maintenanceListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  resourceId: idSchema.optional(),
  status: z.enum(["open", "done"])
});
export type MaintenanceListQuery = z.infer<typeof maintenanceListQuerySchema>;

export const maintenanceRequestSchema = z
  .object({
    id: z.uuid().describe("The id of the task."),
    title: z.string(),
    status: z.enum(TASK_STATUSES),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "MaintenanceRequest" });
export type MaintenanceRequest = z.infer<typeof maintenanceRequestSchema>;

export const bookingFiguresSchema = z
  .object({
    roomCount: z.int(),
    bookedRoomCount: z.int().describe("The rooms that are booked for tonight."),
    arrivalCount: z.int(),
    departureCount: z.int(),
    unitCount: z.int(),
    vacantUnitCount: z.int(),
    openRepairCount: z.int(),
    arrearsAmount: z.string().describe("Overdue rent."),
    rentDueAmount: z.string().describe("The next rent of each lease that is due within 31 days.")
  })
  .meta({ id: "BookingFigures" });
export type BookingFigures = z.infer<typeof bookingFiguresSchema>;
