import { sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import { selectAccountTotals } from "./account_figures_repository";
import { matchKeys } from "./financial_reports";
import type { ReportContent, ReportRow, ReportSection } from "./report_schemas";
import {
  createFigure,
  createLabel,
  createSection,
  createTermRow,
  type ReportScope
} from "./report_scope";
import { selectStockFigures, type StockList } from "./stock_figures_repository";

async function buildStockChanges(scope: ReportScope): Promise<ReportSection> {
  const account = (await selectAccountTotals(scope)).find(matchKeys("inventory"));
  return createSection(scope, "stockChanges", [
    createTermRow("openingValue", createFigure(scope, account?.previousBalance ?? 0, null)),
    createTermRow(
      "changeInValue",
      createFigure(scope, account?.change ?? 0, account?.previousChange ?? 0),
      { type: "account", key: "inventory" }
    )
  ]);
}

function createStockRows(scope: ReportScope, list: StockList): ReportRow[] {
  const rows = list.rows.map(({ name, product, quantity, value }): ReportRow => ({
    labelType: "name",
    label: name,
    ...createFigure(scope, value, null),
    product,
    quantity
  }));
  if (rows.length === list.rowCount) return rows;
  const remainder = new Big(list.value).minus(sumDecimals(list.rows.map(row => row.value)));
  return [...rows, createTermRow("remainder", createFigure(scope, remainder, null))];
}

/** The database sums the products past `rowLimit`, which can be a hundred thousand. */
export async function buildInventoryReport(
  scope: ReportScope,
  rowLimit: number | null
): Promise<ReportContent> {
  const { held, low, categories } = await selectStockFigures(scope, rowLimit);
  const categoryRows = categories.map(({ category, value }) => ({
    ...createLabel(category, "noCategory"),
    ...createFigure(scope, value, null)
  }));
  const byProduct = createSection(scope, "byProduct", createStockRows(scope, held));
  return {
    headline: { amount: byProduct.total.amount, previousAmount: null },
    series: [],
    sections: [
      byProduct,
      { key: "lowStock", rows: createStockRows(scope, low), total: null },
      createSection(scope, "byCategory", categoryRows),
      // A transfer posts no entry, so the journal holds stock value only for the whole business.
      ...(scope.hasAllLocations ? [await buildStockChanges(scope)] : [])
    ]
  };
}
