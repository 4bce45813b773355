import type { RouteTable } from "../../navigation/types";

export const hrRoutes = {} satisfies RouteTable;
