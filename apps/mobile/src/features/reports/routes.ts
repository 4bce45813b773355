import type { RouteTable } from "../../navigation/types";

export const reportRoutes = {} satisfies RouteTable;
