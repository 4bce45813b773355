import type { RouteTable } from "../../navigation/types";

export const ordersRoutes = {} satisfies RouteTable;
