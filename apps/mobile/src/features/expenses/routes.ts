import type { RouteTable } from "../../navigation/types";

export const expenseRoutes = {} satisfies RouteTable;
