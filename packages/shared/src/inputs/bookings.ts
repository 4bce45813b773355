import { z } from "zod";
import { RESOURCE_KINDS } from "../bookings_rules";
import { documentLineInputSchema } from "./document";
import { workDateSchema } from "./hr";
import {
  amountSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  percentageSchema,
  taxRateSchema
} from "./primitives";

export const resourceInputSchema = z.object({
  locationId: idSchema.describe("Cannot change after the resource is created."),
  kind: z.enum(RESOURCE_KINDS).describe("Cannot change after the resource is created."),
  name: createTextSchema(60).min(1),
  category: createTextSchema(60),
  rate: amountSchema.describe("For one night of a room, or one month of a unit."),
  taxRate: taxRateSchema,
  isArchived: z.boolean()
});
export type ResourceInput = z.infer<typeof resourceInputSchema>;

export const bookingInputSchema = z.object({
  resourceId: idSchema,
  contactId: idSchema,
  startDate: workDateSchema,
  endDate: workDateSchema
    .nullable()
    .describe("The last night of a stay, or the last day of a lease. Only a lease may have none."),
  rate: amountSchema,
  notes: createTextSchema(2000),
  rentDay: z
    .int()
    .min(1)
    .max(31)
    .nullable()
    .describe("The day of the month on which rent is due. Null takes the day of `startDate`."),
  rentStartDate: workDateSchema
    .nullable()
    .describe("The first day for which rent is invoiced. Null takes `startDate`.")
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const chargeInputSchema = documentLineInputSchema
  .pick({ productId: true, description: true, qty: true, unitPrice: true, taxRate: true })
  .extend({ discountPct: percentageSchema });
export type ChargeInput = z.infer<typeof chargeInputSchema>;

export const checkOutInputSchema = z.object({
  invoiceId: idSchema,
  expectedTotal: amountSchema.describe("The total that the caller saw. Another one is refused.")
});
export type CheckOutInput = z.infer<typeof checkOutInputSchema>;

export const maintenanceInputSchema = z.object({
  id: idSchema.describe("Becomes the id of the task."),
  title: nameSchema,
  description: createTextSchema(4000)
});
export type MaintenanceInput = z.infer<typeof maintenanceInputSchema>;
