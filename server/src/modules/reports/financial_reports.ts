import Big from "big.js";
import {
  selectAccountTotals,
  selectDailyAmounts,
  type AccountTotal
} from "./account_figures_repository";
import type { Figure, ReportContent, ReportRow } from "./report_schemas";
import {
  createFigure,
  createLabel,
  createSection,
  createSeries,
  createTermRow,
  negateFigure,
  sumFigures,
  type ReportScope
} from "./report_scope";

type AccountFilter = (account: AccountTotal) => boolean;

// The journal stores credits as negative amounts. The sign turns the usual side positive.
export const DEBIT = 1;
export const CREDIT = -1;
type Sign = typeof DEBIT | typeof CREDIT;

export const isExpense: AccountFilter = ({ key }) => key.startsWith("expense:");
export const isGrossProfit: AccountFilter = ({ key, type }) =>
  type === "income" || key === "costOfGoodsSold";
const isProfit: AccountFilter = ({ type }) => type === "income" || type === "expense";

export function matchKeys(...keys: string[]): AccountFilter {
  return account => keys.includes(account.key);
}

/** Returns a row for each account, with its change over the period or its closing balance. */
export function createAccountRows(
  scope: ReportScope,
  accounts: AccountTotal[],
  measure: "change" | "balance",
  sign: Sign
): ReportRow[] {
  return accounts.flatMap(account => {
    const amount = new Big(account[measure]).times(sign);
    const previousAmount = new Big(
      measure === "change" ? account.previousChange : account.previousBalance
    ).times(sign);
    if (amount.eq(0) && previousAmount.eq(0)) return [];
    return {
      ...(account.locationName && !account.name
        ? { labelType: "cashLocation", label: account.locationName }
        : createLabel(account.name, account.key)),
      ...createFigure(scope, amount, previousAmount),
      records: { type: measure === "change" ? "account" : "balance", key: account.key }
    };
  });
}

export function sumAccounts(...parameters: Parameters<typeof createAccountRows>): Figure {
  return sumFigures(parameters[0], createAccountRows(...parameters));
}

export async function buildExpenseReport(scope: ReportScope): Promise<ReportContent> {
  const accounts = (await selectAccountTotals(scope)).filter(isExpense);
  const keys = accounts.map(account => account.key);
  const section = createSection(
    scope,
    "byCategory",
    createAccountRows(scope, accounts, "change", DEBIT)
  );
  return {
    headline: section.total,
    records: { type: "expenses", key: "" },
    series: createSeries(scope, await selectDailyAmounts(scope, keys, DEBIT)),
    sections: [section]
  };
}

export async function buildProfitAndLoss(scope: ReportScope): Promise<ReportContent> {
  const accounts = (await selectAccountTotals(scope)).filter(isProfit);
  const keys = accounts.map(account => account.key);
  const createRows = (filter: AccountFilter, sign: Sign): ReportRow[] =>
    createAccountRows(scope, accounts.filter(filter), "change", sign);
  const otherCostRows = createRows(
    account => !isGrossProfit(account) && !isExpense(account),
    DEBIT
  );
  return {
    headline: sumAccounts(scope, accounts, "change", CREDIT),
    series: createSeries(scope, await selectDailyAmounts(scope, keys, CREDIT)),
    sections: [
      createSection(scope, "grossProfit", [
        ...createRows(account => account.type === "income", CREDIT),
        ...createRows(matchKeys("costOfGoodsSold"), CREDIT)
      ]),
      createSection(scope, "expenses", createRows(isExpense, DEBIT)),
      ...(otherCostRows.length > 0 ? [createSection(scope, "otherCosts", otherCostRows)] : [])
    ]
  };
}

export async function buildBalanceSheet(scope: ReportScope): Promise<ReportContent> {
  const accounts = await selectAccountTotals(scope);
  const createRows = (types: AccountTotal["type"][], sign: Sign): ReportRow[] =>
    types.flatMap(type =>
      createAccountRows(
        scope,
        accounts.filter(account => account.type === type),
        "balance",
        sign
      )
    );
  const assets = createSection(
    scope,
    "assets",
    createRows(["cash", "bank", "card", "asset"], DEBIT)
  );
  const liabilities = createSection(scope, "liabilities", createRows(["liability"], CREDIT));
  const profitToDate = sumAccounts(scope, accounts.filter(isProfit), "balance", CREDIT);
  return {
    headline: sumFigures(scope, [assets.total, negateFigure(scope, liabilities.total)]),
    series: [],
    sections: [
      assets,
      liabilities,
      createSection(scope, "equity", [
        ...createRows(["equity"], CREDIT),
        createTermRow("profitToDate", profitToDate)
      ])
    ]
  };
}
