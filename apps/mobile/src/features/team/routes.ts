import type { RouteTable } from "../../navigation/types";

export const teamRoutes = {} satisfies RouteTable;
