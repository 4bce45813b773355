export type AccountType =
  "cash" | "bank" | "card" | "asset" | "liability" | "equity" | "income" | "expense";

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
  tipsPayable: "liability",
  wagesPayable: "liability",
  sales: "income",
  costOfGoodsSold: "expense",
  stockAdjustments: "expense",
  cashDifferences: "expense",
  wages: "expense",
  ownersEquity: "equity"
} as const satisfies Record<string, AccountType>;

export type AccountKey = keyof typeof BUILT_IN_ACCOUNT_TYPES | `cash:${string}`;

export function getCashAccountKey(locationId: string): AccountKey {
  return `cash:${locationId}`;
}
