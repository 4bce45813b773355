import type { RouteTable } from "../../navigation/types";

export const purchaseRoutes = {} satisfies RouteTable;
