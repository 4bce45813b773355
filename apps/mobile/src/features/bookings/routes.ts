import type { RouteTable } from "../../navigation/types";

export const bookingsRoutes = {} satisfies RouteTable;
