import { z } from "zod";
import { MAX_CLASS_CAPACITY, REGISTER_MARKS } from "../attendance_registers_rules";
import { clockTimeSchema, dateRangeInputSchema, workDateSchema, workTimesSchema } from "./hr";
import {
  amountSchema,
  createDecimalSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  taxRateSchema
} from "./primitives";

const weekdaysSchema = z.array(z.int().min(1).max(7)).max(7).describe("ISO weekdays.");

export const classInputSchema = dateRangeInputSchema.extend({
  locationId: idSchema.describe("Cannot change after the class is created."),
  name: nameSchema,
  membershipId: idSchema.describe("The teacher."),
  capacity: createDecimalSchema({
    maxDecimals: 0,
    maxValue: String(MAX_CLASS_CAPACITY),
    isPositive: true
  }),
  rate: amountSchema.describe("The fee for one pupil and one lesson."),
  taxRate: taxRateSchema,
  chargesAbsences: z.boolean().describe("An excused absence is never charged."),
  weekdays: weekdaysSchema.min(1),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema
});
export type ClassInput = z.infer<typeof classInputSchema>;

export const enrolmentInputSchema = z.object({
  id: idSchema,
  contactId: idSchema,
  payerContactId: idSchema.nullable().describe("Null if the attendee pays.")
});
export type EnrolmentInput = z.infer<typeof enrolmentInputSchema>;

export const registerInputSchema = z.object({
  marks: z
    .array(z.object({ contactId: idSchema, mark: z.enum(REGISTER_MARKS) }))
    .min(1)
    .max(MAX_CLASS_CAPACITY * 2)
});
export type RegisterInput = z.infer<typeof registerInputSchema>;

export const visitScheduleSchema = workTimesSchema.extend({
  membershipId: idSchema.describe("The carer.")
});
export type VisitSchedule = z.infer<typeof visitScheduleSchema>;

export const visitInputSchema = visitScheduleSchema.extend({
  ...enrolmentInputSchema.shape,
  locationId: idSchema,
  rate: amountSchema.describe("For one scheduled hour."),
  taxRate: taxRateSchema,
  repeatUntil: workDateSchema.nullable().describe("Null for a single visit."),
  weekdays: weekdaysSchema.describe("The ISO weekdays of a repeating visit.")
});
export type VisitInput = z.infer<typeof visitInputSchema>;

export const visitNoteInputSchema = z.object({ note: createTextSchema(4000).min(1) });
export type VisitNoteInput = z.infer<typeof visitNoteInputSchema>;

export const feeInvoiceInputSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  payerContactId: idSchema
});
export type FeeInvoiceInput = z.infer<typeof feeInvoiceInputSchema>;
