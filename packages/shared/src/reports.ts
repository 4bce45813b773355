export const REPORT_KINDS = [
  "sales",
  "purchases",
  "inventory",
  "expenses",
  "profitAndLoss",
  "balanceSheet",
  "tax",
  "receivables",
  "payables",
  "labour"
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** These reports reveal what products cost, so they also need `products.viewCost`. */
export const COST_REPORT_KINDS: readonly ReportKind[] = [
  "purchases",
  "inventory",
  "profitAndLoss",
  "balanceSheet"
];

export const MAX_REPORT_DAYS = 1830;
