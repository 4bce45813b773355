import {
  DOCUMENT_KINDS,
  idSchema,
  MAX_REPORT_DAYS,
  PRODUCT_ICONS,
  PRODUCT_UNITS,
  REPORT_KINDS
} from "@tradehall/shared";
import { differenceInCalendarDays, parseISO } from "date-fns";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";
import { leadSummarySchema } from "../crm/crm_schemas";

const daySchema = z.iso.date().regex(/^(19|20)/, "must be between the years 1900 and 2099");
const periodSchema = z.object({
  startDate: daySchema,
  endDate: daySchema.describe("The last day of the period, in the business's time zone.")
});
export type Period = z.infer<typeof periodSchema>;

export const reportQuerySchema = periodSchema
  .extend({ locationId: idSchema.optional().describe("Defaults to all the member's locations.") })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate &&
      differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) < MAX_REPORT_DAYS,
    { path: ["endDate"], message: `must be within ${MAX_REPORT_DAYS} days from startDate` }
  );
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const reportParamsSchema = z.object({ kind: z.enum(REPORT_KINDS) });

const recordFilterSchema = z.object({
  type: z.enum([
    "account",
    "balance",
    "expenses",
    "product",
    "category",
    "member",
    "paymentMethod",
    "taxRate",
    "purchases",
    "supplier",
    "purchasedProduct",
    "receivables",
    "payables"
  ]),
  key: z
    .string()
    .max(200)
    .regex(/^[^\0]*$/)
});
export type RecordFilter = z.infer<typeof recordFilterSchema>;

export const recordQuerySchema = reportQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  type: recordFilterSchema.shape.type,
  key: recordFilterSchema.shape.key.default("")
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;

export const reportRecordSchema = z
  .object({
    id: z.string(),
    sourceKind: z.string(),
    targetId: z.uuid().describe("The record to open: the source, or a refund's sale."),
    documentKind: z.enum(DOCUMENT_KINDS).nullable(),
    side: z.enum(["sales", "purchases"]).nullable().describe("Of a document or payment."),
    accountKey: z.string().nullable().describe("The account of a money movement."),
    number: z.string().nullable(),
    name: z.string().nullable().describe("The contact, or else the description."),
    occurredAt: z.iso.datetime(),
    dueDate: z.iso.date().nullable(),
    amount: z.string().describe("The record's share of the figure.")
  })
  .meta({ id: "ReportRecord" });
export type ReportRecord = z.infer<typeof reportRecordSchema>;

const figureSchema = z.object({ amount: z.string(), previousAmount: z.string().nullable() });
export type Figure = z.infer<typeof figureSchema>;

const rowSchema = figureSchema
  .extend({
    labelType: z
      .enum(["name", "term", "day", "rate", "cashLocation"])
      .describe("The app translates a term, formats a day or rate, and names a location's cash."),
    label: z.string(),
    quantity: z.string().optional(),
    minutes: z.int().optional().describe("The time that a labour cost pays for."),
    netAmount: z.string().optional().describe("The amount on which a tax was charged."),
    product: z
      .object({ id: z.uuid(), icon: z.enum(PRODUCT_ICONS), unit: z.enum(PRODUCT_UNITS) })
      .optional(),
    records: recordFilterSchema.optional().describe("Selects the records behind the amount.")
  })
  .meta({ id: "ReportRow" });
export type ReportRow = z.infer<typeof rowSchema>;

const sectionSchema = z
  .object({
    key: z.enum([
      "summary",
      "byDay",
      "byProduct",
      "byCategory",
      "byMember",
      "byPaymentMethod",
      "bySupplier",
      "byCustomer",
      "byAge",
      "byPayType",
      "lowStock",
      "stockChanges",
      "grossProfit",
      "expenses",
      "otherCosts",
      "assets",
      "liabilities",
      "equity",
      "taxForPeriod",
      "taxByRate",
      "taxBalance"
    ]),
    total: figureSchema.nullable(),
    rows: z.array(rowSchema)
  })
  .meta({ id: "ReportSection" });
export type ReportSection = z.infer<typeof sectionSchema>;

const pointSchema = periodSchema.extend({ amount: z.string() }).meta({ id: "ReportPoint" });
export type ReportPoint = z.infer<typeof pointSchema>;

const contentSchema = z.object({
  headline: figureSchema,
  records: recordFilterSchema.optional().describe("Selects the records behind the headline."),
  series: z.array(pointSchema).describe("By day, or by month for more than 62 days."),
  sections: z.array(sectionSchema)
});
export type ReportContent = z.infer<typeof contentSchema>;

export const reportSchema = contentSchema
  .extend({ previousPeriod: periodSchema })
  .meta({ id: "Report" });
export type Report = z.infer<typeof reportSchema>;

const fulfilmentSchema = z
  .object({
    placedCount: z.int().describe("Now, as are the next two."),
    confirmedCount: z.int(),
    shippedCount: z.int(),
    deliveredCount: z.int().describe("In the period, as are the next two."),
    cancelledCount: z.int(),
    averageHoursToShip: z.int().nullable()
  })
  .meta({ id: "Fulfilment" });
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const dashboardSchema = z
  .object({
    previousPeriod: periodSchema,
    netSales: figureSchema,
    series: contentSchema.shape.series,
    grossProfit: figureSchema.nullable().describe("Null without products.viewCost."),
    expenses: figureSchema,
    receivables: figureSchema,
    stockValue: z.string().nullable().describe("Today's. Null without products.viewCost."),
    bestSellers: z.array(rowSchema),
    pipeline: leadSummarySchema
      .omit({ dueFollowUpCount: true })
      .nullable()
      .describe("Open leads now, and those closed in the period. Null without crm.manage."),
    fulfilment: fulfilmentSchema.nullable().describe("Null without marketplace.sell.")
  })
  .meta({ id: "ReportDashboard" });
export type Dashboard = z.infer<typeof dashboardSchema>;
