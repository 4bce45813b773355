import type { Tool } from "../business/workspaceEntries";

export const FINANCE_TOOLS: Tool[] = [
  {
    labelKey: "expenses.title",
    icon: "wallet-outline",
    tone: "blue",
    route: "ExpenseList",
    permission: "expenses.manage"
  },
  {
    labelKey: "accounts.title",
    icon: "bank-outline",
    tone: "blue",
    route: "AccountList",
    permission: "expenses.manageAccounts"
  },
  {
    labelKey: "reports.title",
    icon: "chart-bar",
    tone: "blue",
    route: "Reports",
    permission: "reports.view"
  }
];
