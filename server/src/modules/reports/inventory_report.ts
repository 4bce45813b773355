import Big from "big.js";
import { selectAccountTotals } from "./account_figures_repository";
import { matchKeys } from "./financial_reports";
import type { ReportContent, ReportRow, ReportSection } from "./report_schemas";
import {
  createFigure,
  createLabel,
  createSection,
  createTermRow,
  sumFiguresByKey,
  type ReportScope
} from "./report_scope";
import { selectProductStock, type ProductStock } from "./stock_figures_repository";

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

export async function buildInventoryReport(scope: ReportScope): Promise<ReportContent> {
  const stock = await selectProductStock(scope);
  const heldStock = stock.filter(({ quantity }) => !new Big(quantity).eq(0));
  const createRow = ({ name, product, quantity, value }: ProductStock): ReportRow => ({
    labelType: "name",
    label: name,
    ...createFigure(scope, value, null),
    product,
    quantity
  });
  const categoryRows = sumFiguresByKey(
    scope,
    heldStock.map(({ category, value }) => ({ category, amount: value, previousAmount: null })),
    product => product.category
  ).map(({ key, figure }) => ({ ...createLabel(key, "noCategory"), ...figure }));
  const byProduct = createSection(scope, "byProduct", heldStock.map(createRow));
  const lowStockRows = stock.filter(product => product.isLow).map(createRow);
  return {
    headline: { amount: byProduct.total.amount, previousAmount: null },
    series: [],
    sections: [
      byProduct,
      { key: "lowStock", rows: lowStockRows.reverse(), total: null },
      createSection(scope, "byCategory", categoryRows),
      // A transfer posts no entry, so the journal holds stock value only for the whole business.
      ...(scope.hasAllLocations ? [await buildStockChanges(scope)] : [])
    ]
  };
}
