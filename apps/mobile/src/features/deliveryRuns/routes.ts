import type { RouteTable } from "../../navigation/types";

export const deliveryRunsRoutes = {} satisfies RouteTable;
