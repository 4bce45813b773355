import {
  COST_REPORT_KINDS,
  hasPermission,
  toAmountString,
  type ReportKind
} from "@tradehall/shared";
import type Big from "big.js";
import type { ServerContext } from "../../context";
import { runInSnapshot } from "../../db/transaction";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { getPipeline } from "../crm/lead_service";
import { getAccountBalances } from "../ledger/ledger_service";
import { selectAccountTotals, selectDailyAmounts } from "./account_figures_repository";
import { buildAgedReport, buildPurchaseReport } from "./document_reports";
import {
  buildBalanceSheet,
  buildExpenseReport,
  buildProfitAndLoss,
  CREDIT,
  DEBIT,
  isExpense,
  isGrossProfit,
  matchKeys,
  sumAccounts
} from "./financial_reports";
import { selectFulfilment } from "./fulfilment_repository";
import { buildInventoryReport } from "./inventory_report";
import { buildLabourReport } from "./labour_report";
import { formatReportCsv } from "./report_csv";
import type {
  Dashboard,
  Report,
  ReportContent,
  ReportQuery,
  ReportSection
} from "./report_schemas";
import {
  createReportScope,
  createSeries,
  createTermRow,
  sumFigures,
  type ReportScope
} from "./report_scope";
import { selectBestSellers } from "./sales_figures_repository";
import { buildSalesReport, buildTaxSummary, createProductRow } from "./sales_reports";
import { selectStockValue } from "./stock_figures_repository";

const BEST_SELLER_COUNT = 5;
const MAX_SECTION_ROWS = 100;

/** A builder may merge the rows of a section that come after `rowLimit` into one. */
type ReportBuilder = (scope: ReportScope, rowLimit: number | null) => Promise<ReportContent>;

const REPORT_BUILDERS: Record<ReportKind, ReportBuilder> = {
  sales: buildSalesReport,
  purchases: buildPurchaseReport,
  inventory: buildInventoryReport,
  expenses: buildExpenseReport,
  profitAndLoss: buildProfitAndLoss,
  balanceSheet: buildBalanceSheet,
  tax: buildTaxSummary,
  receivables: scope => buildAgedReport(scope, "receivables"),
  payables: scope => buildAgedReport(scope, "payables"),
  labour: buildLabourReport
};

/** Runs `read` on one snapshot, so that a concurrent sale or fold cannot split its figures. */
export function runInReportScope<Result>(
  context: ServerContext,
  member: Member,
  query: ReportQuery,
  read: (scope: ReportScope) => Promise<Result>
): Promise<Result> {
  return runInSnapshot(context.pool, transaction =>
    read(createReportScope(transaction, member, query))
  );
}

async function buildReport(
  scope: ReportScope,
  member: Member,
  kind: ReportKind,
  rowLimit: number | null
): Promise<Report> {
  if (COST_REPORT_KINDS.includes(kind)) assertPermission(member, "products.viewCost");
  if (kind === "labour") assertPermission(member, "payroll.manage");
  return {
    ...(await REPORT_BUILDERS[kind](scope, rowLimit)),
    previousPeriod: scope.previousPeriod
  };
}

/** Merges the rows past MAX_SECTION_ROWS into one, so that the section still adds up. */
function limitRows(scope: ReportScope, section: ReportSection): ReportSection {
  if (section.rows.length <= MAX_SECTION_ROWS) return section;
  const remainder = sumFigures(scope, section.rows.slice(MAX_SECTION_ROWS));
  return {
    ...section,
    rows: [...section.rows.slice(0, MAX_SECTION_ROWS), createTermRow("remainder", remainder)]
  };
}

export function getReport(
  context: ServerContext,
  member: Member,
  kind: ReportKind,
  query: ReportQuery
): Promise<Report> {
  return runInReportScope(context, member, query, async scope => {
    const report = await buildReport(scope, member, kind, MAX_SECTION_ROWS);
    return { ...report, sections: report.sections.map(section => limitRows(scope, section)) };
  });
}

export function exportReport(
  context: ServerContext,
  member: Member,
  kind: ReportKind,
  query: ReportQuery
): Promise<string> {
  return runInReportScope(context, member, query, async scope =>
    formatReportCsv(kind, scope.period, await buildReport(scope, member, kind, null))
  );
}

/** The inventory account equals the value of all stock, and is summed without reading every product. */
async function getStockValue(scope: ReportScope): Promise<Big | string> {
  if (!scope.hasAllLocations) return selectStockValue(scope);
  const balances = await getAccountBalances(scope.database, scope.business.id, null);
  return balances.get("inventory") ?? "0";
}

export function getDashboard(
  context: ServerContext,
  member: Member,
  query: ReportQuery
): Promise<Dashboard> {
  const canViewCost = hasPermission(member, "products.viewCost");
  return runInReportScope(context, member, query, async scope => {
    const accounts = await selectAccountTotals(scope);
    const bestSellers = await selectBestSellers(scope, BEST_SELLER_COUNT);
    return {
      previousPeriod: scope.previousPeriod,
      netSales: sumAccounts(scope, accounts.filter(matchKeys("sales")), "change", CREDIT),
      series: createSeries(scope, await selectDailyAmounts(scope, ["sales"], CREDIT)),
      grossProfit: canViewCost
        ? sumAccounts(scope, accounts.filter(isGrossProfit), "change", CREDIT)
        : null,
      expenses: sumAccounts(scope, accounts.filter(isExpense), "change", DEBIT),
      receivables: sumAccounts(scope, accounts.filter(matchKeys("receivables")), "balance", DEBIT),
      stockValue: canViewCost
        ? toAmountString(await getStockValue(scope), scope.business.currency)
        : null,
      bestSellers: bestSellers.map(total => createProductRow(scope, total)),
      pipeline: hasPermission(member, "crm.manage")
        ? await getPipeline(scope.database, scope.business, { closedIn: scope.period })
        : null,
      fulfilment: hasPermission(member, "marketplace.sell") ? await selectFulfilment(scope) : null
    };
  });
}
