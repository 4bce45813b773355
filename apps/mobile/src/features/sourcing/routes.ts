import type { RouteTable } from "../../navigation/types";

export const sourcingRoutes = {} satisfies RouteTable;
