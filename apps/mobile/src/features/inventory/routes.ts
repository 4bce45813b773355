import type { RouteTable } from "../../navigation/types";

export const inventoryRoutes = {} satisfies RouteTable;
