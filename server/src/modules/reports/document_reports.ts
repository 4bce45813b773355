import { sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import { selectAccountTotals } from "./account_figures_repository";
import {
  AGES,
  selectAgedTotals,
  selectDailyPurchases,
  selectPurchasesByProduct,
  selectPurchasesBySupplier,
  type DebtAccountKey
} from "./document_figures_repository";
import { CREDIT, DEBIT, matchKeys, sumAccounts } from "./financial_reports";
import type { ReportContent, ReportRow } from "./report_schemas";
import {
  createFigure,
  createLabel,
  createSection,
  createSeries,
  createTermRow,
  sumFiguresByKey,
  type ReportScope
} from "./report_scope";

export async function buildPurchaseReport(scope: ReportScope): Promise<ReportContent> {
  const supplierRows = (await selectPurchasesBySupplier(scope)).map((total): ReportRow => ({
    labelType: "name",
    label: total.name ?? "",
    ...createFigure(scope, total.amount, total.previousAmount),
    records: { type: "supplier", key: total.key }
  }));
  const productRows = (await selectPurchasesByProduct(scope)).map((total): ReportRow => ({
    ...createLabel(total.name, "freeText"),
    ...createFigure(scope, total.amount, total.previousAmount),
    ...(total.product && { product: total.product, quantity: total.quantity }),
    records: { type: "purchasedProduct", key: total.key }
  }));
  const bySupplier = createSection(scope, "bySupplier", supplierRows);
  return {
    headline: bySupplier.total,
    records: { type: "purchases", key: "" },
    series: createSeries(scope, await selectDailyPurchases(scope)),
    sections: [bySupplier, createSection(scope, "byProduct", productRows)]
  };
}

export async function buildAgedReport(
  scope: ReportScope,
  accountKey: DebtAccountKey
): Promise<ReportContent> {
  const isReceivables = accountKey === "receivables";
  const accounts = (await selectAccountTotals(scope)).filter(matchKeys(accountKey));
  const balance = sumAccounts(scope, accounts, "balance", isReceivables ? DEBIT : CREDIT);
  const totals = await selectAgedTotals(scope, accountKey);
  const names = new Map(totals.map(total => [total.contactId, total.name]));

  const ageRows = AGES.map(age => {
    const amounts = totals.filter(total => total.age === age).map(total => total.amount);
    return createTermRow(age, createFigure(scope, sumDecimals(amounts), null), {
      type: accountKey,
      key: age
    });
  });
  const contactRows = sumFiguresByKey(scope, totals, total => total.contactId).map(
    ({ key, figure }): ReportRow => ({
      labelType: "name",
      label: names.get(key) ?? "",
      ...figure,
      records: { type: accountKey, key }
    })
  );
  // Overpayments and credit notes reduce the balance before they are applied to any item.
  const credit = new Big(balance.amount).minus(sumDecimals(totals.map(total => total.amount)));
  const creditRows = credit.eq(0)
    ? []
    : [createTermRow("unappliedCredit", createFigure(scope, credit, null))];
  return {
    headline: balance,
    records: { type: "balance", key: accountKey },
    series: [],
    sections: [
      createSection(scope, "byAge", [...ageRows, ...creditRows]),
      createSection(scope, isReceivables ? "byCustomer" : "bySupplier", [
        ...contactRows,
        ...creditRows
      ])
    ]
  };
}
