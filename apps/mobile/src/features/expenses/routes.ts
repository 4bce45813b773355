import type { RouteTable } from "../../navigation/types";
import { ExpenseDetailScreen } from "./screens/ExpenseDetailScreen";
import { ExpenseListScreen } from "./screens/ExpenseListScreen";
import { NewExpenseScreen } from "./screens/NewExpenseScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    ExpenseList: undefined;
    NewExpense: undefined;
    ExpenseDetail: { expenseId: string };
  }
}

export const expenseRoutes = {
  ExpenseList: { path: "expenses", component: ExpenseListScreen, access: "expenses.manage" },
  NewExpense: { path: "expenses/new", component: NewExpenseScreen, access: "expenses.manage" },
  ExpenseDetail: {
    path: "expenses/:expenseId",
    component: ExpenseDetailScreen,
    access: "expenses.manage"
  }
} satisfies RouteTable;
