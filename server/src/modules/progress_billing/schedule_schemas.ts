import { DOCUMENT_STATUSES, PROGRESS_INVOICE_KINDS } from "@tradehall/shared";
import { z } from "zod";

export const scheduleSummarySchema = z
  .object({
    id: z.uuid().describe("The project's id."),
    name: z.string(),
    contactName: z.string().nullable(),
    price: z.string().describe("The sum of the stages' prices. Amounts are before tax."),
    billedAmount: z.string().describe("Before retention."),
    retainedAmount: z.string().describe("All that invoices have withheld, released or not."),
    heldAmount: z.string().describe("The retention that is not released yet.")
  })
  .meta({ id: "BillingScheduleSummary" });

const scheduleRecordSchema = scheduleSummarySchema.extend({
  locationId: z.uuid(),
  retentionPct: z.string(),
  taxRate: z.string()
});
export type ScheduleRecord = z.infer<typeof scheduleRecordSchema> & { createdAt: string };

const stageSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  price: z.string(),
  billedAmount: z.string()
});
export type Stage = z.infer<typeof stageSchema>;

const progressInvoiceSchema = z.object({
  id: z.uuid(),
  kind: z.enum(PROGRESS_INVOICE_KINDS),
  number: z.string(),
  status: z.enum(DOCUMENT_STATUSES),
  issueDate: z.iso.date(),
  contactId: z.uuid(),
  total: z.string()
});
export type ProgressInvoice = z.infer<typeof progressInvoiceSchema>;

export const scheduleSchema = scheduleRecordSchema
  .extend({ stages: z.array(stageSchema), invoices: z.array(progressInvoiceSchema) })
  .meta({ id: "BillingSchedule" });
export type Schedule = z.infer<typeof scheduleSchema>;

export const billingTotalsSchema = z
  .object({
    scheduleCount: z.int(),
    unbilledAmount: z.string().describe("On active projects."),
    heldAmount: z.string(),
    openAmount: z.string().describe("Left to pay on progress and release invoices, with tax.")
  })
  .meta({ id: "ProgressBillingTotals" });
export type BillingTotals = z.infer<typeof billingTotalsSchema>;
