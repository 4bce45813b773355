import { z } from "zod";
import type { ServerContext } from "../../context";
import { defineJobHandler } from "../../jobs/job";
import { foldJournalEntries } from "../ledger/folding_service";
import type { ServerModule } from "../server_module";
import { reportRoutes } from "./report_router";
import { addEntriesToSalesTotals } from "./sales_figures_repository";

const FOLD_TOTALS_JOB = { name: "foldTotals", payloadSchema: z.unknown() };

export function foldTotals(context: ServerContext): Promise<void> {
  return foldJournalEntries(context.pool, addEntriesToSalesTotals);
}

export const reportsModule: ServerModule = {
  routes: reportRoutes,
  jobHandlers: [{ ...defineJobHandler(FOLD_TOTALS_JOB, foldTotals), schedule: "* * * * *" }]
};
