export { ExpenseDetailScreen } from "./ExpenseDetailScreen";
export { ExpenseListScreen } from "./ExpenseListScreen";
export { NewExpenseScreen } from "./NewExpenseScreen";
