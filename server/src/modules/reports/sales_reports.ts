import { toAmountString } from "@tradehall/shared";
import Big from "big.js";
import { selectAccountTotals, selectDailyAmounts } from "./account_figures_repository";
import { createAccountRows, CREDIT, matchKeys, sumAccounts } from "./financial_reports";
import type { RecordFilter, ReportContent, ReportRow } from "./report_schemas";
import {
  createFigure,
  createLabel,
  createSection,
  createSeries,
  createTermRow,
  sumFiguresByKey,
  type ReportScope
} from "./report_scope";
import {
  selectMemberTotals,
  selectProductTotals,
  selectSalesTotals,
  type ProductTotal
} from "./sales_figures_repository";

const SALES_RECORDS: RecordFilter = { type: "account", key: "sales" };

export function createProductRow(scope: ReportScope, total: ProductTotal): ReportRow {
  return {
    ...createLabel(total.name, "freeText"),
    ...createFigure(scope, total.amount, total.previousAmount),
    ...(total.product && { product: total.product, quantity: new Big(total.quantity).toFixed() }),
    records: { type: "product", key: total.key }
  };
}

function createCategoryRows(scope: ReportScope, products: ProductTotal[]): ReportRow[] {
  return sumFiguresByKey(scope, products, product => product.category ?? "").map(
    ({ key, figure }) => ({
      ...createLabel(key, "noCategory"),
      ...figure,
      records: { type: "category", key }
    })
  );
}

export async function buildSalesReport(scope: ReportScope): Promise<ReportContent> {
  const accounts = await selectAccountTotals(scope);
  const days = await selectDailyAmounts(scope, ["sales"], CREDIT);
  const products = await selectProductTotals(scope);
  const memberRows = (await selectMemberTotals(scope)).map((total): ReportRow => ({
    ...createLabel(total.name, "noMember"),
    ...createFigure(scope, total.amount, total.previousAmount),
    quantity: total.quantity,
    records: { type: "member", key: total.key }
  }));
  const methodRows = (await selectSalesTotals(scope, "paymentMethod")).map(total =>
    createTermRow(total.key, createFigure(scope, total.amount, total.previousAmount), {
      type: "paymentMethod",
      key: total.key
    })
  );
  const dayRows = days.map(({ day, amount }): ReportRow => ({
    labelType: "day",
    label: day,
    ...createFigure(scope, amount, null),
    records: SALES_RECORDS
  }));
  const summaryRows = ["sales", "taxCollected"].flatMap(key =>
    createAccountRows(scope, accounts.filter(matchKeys(key)), "change", CREDIT)
  );
  return {
    headline: sumAccounts(scope, accounts.filter(matchKeys("sales")), "change", CREDIT),
    records: SALES_RECORDS,
    series: createSeries(scope, days),
    sections: [
      createSection(
        scope,
        "byProduct",
        products.map(total => createProductRow(scope, total))
      ),
      createSection(scope, "byCategory", createCategoryRows(scope, products)),
      createSection(scope, "byMember", memberRows),
      createSection(scope, "byPaymentMethod", methodRows),
      createSection(scope, "byDay", dayRows),
      createSection(scope, "summary", summaryRows)
    ]
  };
}

export async function buildTaxSummary(scope: ReportScope): Promise<ReportContent> {
  const accounts = await selectAccountTotals(scope);
  const createRows = (keys: string[], measure: "change" | "balance"): ReportRow[] =>
    keys.flatMap(key => createAccountRows(scope, accounts.filter(matchKeys(key)), measure, CREDIT));
  const rateRows = (await selectSalesTotals(scope, "taxRate")).map((total): ReportRow => ({
    labelType: "rate",
    label: total.key,
    ...createFigure(scope, total.tax, total.previousTax),
    netAmount: toAmountString(total.amount, scope.business.currency),
    records: { type: "taxRate", key: total.key }
  }));
  const taxForPeriod = createSection(
    scope,
    "taxForPeriod",
    createRows(["taxCollected", "taxPaid"], "change")
  );
  return {
    headline: taxForPeriod.total,
    series: [],
    sections: [
      taxForPeriod,
      createSection(scope, "taxByRate", rateRows),
      createSection(
        scope,
        "taxBalance",
        createRows(["taxCollected", "taxPaid", "taxSettlements"], "balance")
      )
    ]
  };
}
