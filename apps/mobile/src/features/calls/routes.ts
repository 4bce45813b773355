import type { RouteTable } from "../../navigation/types";

export const callsRoutes = {} satisfies RouteTable;
