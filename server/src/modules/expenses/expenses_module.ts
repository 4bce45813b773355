import type { ServerModule } from "../server_module";
import { expenseRoutes } from "./expense_router";
import { moneyRoutes } from "./money_router";

export const expensesModule: ServerModule = { routes: [...expenseRoutes, ...moneyRoutes] };
