import type { RouteTable } from "../../navigation/types";

export const payrollRoutes = {} satisfies RouteTable;
