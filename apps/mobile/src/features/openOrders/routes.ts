import type { RouteTable } from "../../navigation/types";

export const openOrdersRoutes = {} satisfies RouteTable;
