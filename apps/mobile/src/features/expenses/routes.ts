import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    ExpenseList: undefined;
    NewExpense: undefined;
    ExpenseDetail: { expenseId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const expenseRoutes = {
  ExpenseList: {
    path: "expenses",
    getComponent: () => loadScreens().ExpenseListScreen,
    access: "expenses.manage"
  },
  NewExpense: {
    path: "expenses/new",
    getComponent: () => loadScreens().NewExpenseScreen,
    access: "expenses.manage"
  },
  ExpenseDetail: {
    path: "expenses/:expenseId",
    getComponent: () => loadScreens().ExpenseDetailScreen,
    access: "expenses.manage"
  }
} satisfies RouteTable;
