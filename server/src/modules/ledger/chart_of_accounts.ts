import { EXPENSE_CATEGORIES, type ExpenseCategory } from "@tradehall/shared";

export type AccountType =
  "cash" | "bank" | "card" | "asset" | "liability" | "equity" | "income" | "expense";

const EXPENSE_ACCOUNT_TYPES = Object.fromEntries(
  EXPENSE_CATEGORIES.map(category => [`expense:${category}`, "expense"])
) as Record<`expense:${ExpenseCategory}`, "expense">;

/** The accounts of every business. Each location has a cash account as well. */
export const BUILT_IN_ACCOUNT_TYPES = {
  bank: "bank",
  card: "card",
  receivables: "asset",
  retention: "asset",
  inventory: "asset",
  taxPaid: "asset",
  payables: "liability",
  goodsReceivedNotBilled: "liability",
  taxCollected: "liability",
  /** Tax paid to, less refunds from, the tax authority. */
  taxSettlements: "liability",
  tipsPayable: "liability",
  wagesPayable: "liability",
  sales: "income",
  costOfGoodsSold: "expense",
  stockAdjustments: "expense",
  cashDifferences: "expense",
  wages: "expense",
  ...EXPENSE_ACCOUNT_TYPES,
  ownersEquity: "equity",
  ownersDrawings: "equity"
} as const satisfies Record<string, AccountType>;

export type AccountKey =
  keyof typeof BUILT_IN_ACCOUNT_TYPES | `cash:${string}` | `account:${string}`;

export function getCashAccountKey(locationId: string): AccountKey {
  return `cash:${locationId}`;
}
