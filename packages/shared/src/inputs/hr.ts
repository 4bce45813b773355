import { z } from "zod";
import { MAX_SHIFT_HOURS } from "../hr_rules";
import { accountKeySchema } from "./finance";
import { createDecimalSchema, createTextSchema, idSchema } from "./primitives";

export const workDateSchema = z.iso.date().regex(/^20/, "expected a year from 2000 to 2099");
export const dateRangeInputSchema = z.object({
  startDate: workDateSchema,
  endDate: workDateSchema.describe("The last day, included.")
});

export const clockTimeSchema = z.iso.time({ precision: -1 });

/** Wall-clock times in the business's time zone. */
export const workTimesSchema = z.object({
  date: workDateSchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  endsNextDay: z.boolean()
});
export type WorkTimes = z.infer<typeof workTimesSchema>;

export const clockInInputSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  position: z
    .object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
    .nullable()
});
export type ClockInInput = z.infer<typeof clockInInputSchema>;

export const attendanceInputSchema = workTimesSchema.extend({
  membershipId: idSchema,
  locationId: idSchema,
  breakMinutes: createDecimalSchema({ maxDecimals: 0, maxValue: String(MAX_SHIFT_HOURS * 60) }),
  reason: createTextSchema(200).min(1)
});
export type AttendanceInput = z.infer<typeof attendanceInputSchema>;

export const leaveInputSchema = dateRangeInputSchema.extend({
  id: idSchema,
  locationId: idSchema,
  isPaid: z.boolean(),
  dailyHours: createDecimalSchema({
    maxDecimals: 2,
    maxValue: String(MAX_SHIFT_HOURS),
    isPositive: true
  }),
  weekdays: z.array(z.int().min(1).max(7)).max(7).describe("The ISO weekdays that are paid."),
  note: createTextSchema(500)
});
export type LeaveInput = z.infer<typeof leaveInputSchema>;

export const rotaShiftInputSchema = workTimesSchema.extend({
  membershipId: idSchema,
  locationId: idSchema,
  note: createTextSchema(120)
});
export type RotaShiftInput = z.infer<typeof rotaShiftInputSchema>;

export const payRateInputSchema = z.object({
  rate: createDecimalSchema({ maxDecimals: 6, maxValue: "999999999" }),
  effectiveDate: workDateSchema
});
export type PayRateInput = z.infer<typeof payRateInputSchema>;

export const payrollRunInputSchema = dateRangeInputSchema.extend({ id: idSchema });
export type PayrollRunInput = z.infer<typeof payrollRunInputSchema>;

export const wagePaymentInputSchema = z.object({
  accountKey: accountKeySchema,
  date: workDateSchema
});
export type WagePaymentInput = z.infer<typeof wagePaymentInputSchema>;
