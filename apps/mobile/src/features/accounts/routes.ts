import type { RouteTable } from "../../navigation/types";

export const accountRoutes = {} satisfies RouteTable;
