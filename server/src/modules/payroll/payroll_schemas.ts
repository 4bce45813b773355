import { z } from "zod";
import { staffMemberSchema } from "../hr/hr_schemas";

export const payRateSchema = z
  .object({ effectiveDate: z.iso.date(), rate: z.string() })
  .meta({ id: "PayRate" });
export type PayRate = z.infer<typeof payRateSchema>;

/** A member's hours of one kind, at one rate and location. */
export interface HoursItem {
  membershipId: string;
  /** Null if the member had no rate on those days. */
  rate: string | null;
  locationId: string;
  kind: "worked" | "leave";
  minutes: number;
  carriedMinutes: number;
}
export type PayItem = HoursItem & { amount: string };

const payrollLineSchema = z.object({
  rate: z.string().nullable().describe("Null blocks the run."),
  workedMinutes: z.int(),
  leaveMinutes: z.int(),
  gross: z.string()
});
export type PayrollLine = z.infer<typeof payrollLineSchema>;

const runSchema = z.object({
  id: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  status: z.enum(["draft", "final", "paid"]),
  paidDate: z.iso.date().nullable()
});
export type RunRecord = z.infer<typeof runSchema>;

export const payrollRunSummarySchema = runSchema
  .extend({ total: z.string().nullable().describe("Null for a draft.") })
  .meta({ id: "PayrollRunSummary" });
export type PayrollRunSummary = z.infer<typeof payrollRunSummarySchema>;

export const payrollRunSchema = runSchema
  .extend({
    total: z.string(),
    carriedMinutes: z.int().describe("Hours that an earlier final run's period left unpaid."),
    flaggedRecordCount: z.int().describe("Of a draft: records left out until they are corrected."),
    members: z.array(
      staffMemberSchema.extend({ gross: z.string(), lines: z.array(payrollLineSchema) })
    )
  })
  .meta({ id: "PayrollRun" });
export type PayrollRun = z.infer<typeof payrollRunSchema>;

export const payslipSchema = runSchema
  .extend({ minutes: z.int(), gross: z.string() })
  .meta({ id: "Payslip" });
export type Payslip = z.infer<typeof payslipSchema>;
