import { z } from "zod";

const dailySalesSchema = z
  .object({ date: z.iso.date(), total: z.string() })
  .meta({ id: "DailySales" });

export const workspaceSummarySchema = z
  .object({
    dailySales: z
      .array(dailySalesSchema)
      .nullable()
      .describe(
        "POS takings from seven days ago to today. Null without the reports.view permission."
      ),
    lastWeekTotal: z
      .string()
      .nullable()
      .describe("POS takings a week ago, up to the current time of day."),
    lowStockCount: z.int()
  })
  .meta({ id: "WorkspaceSummary" });
export type WorkspaceSummary = z.infer<typeof workspaceSummarySchema>;

export const setupProgressSchema = z
  .object({
    hasDetails: z.boolean(),
    hasProducts: z.boolean(),
    hasSales: z.boolean(),
    hasInvoices: z.boolean(),
    hasTeammates: z.boolean()
  })
  .meta({ id: "SetupProgress" });
export type SetupProgress = z.infer<typeof setupProgressSchema>;
