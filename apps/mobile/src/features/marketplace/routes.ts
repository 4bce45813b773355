import type { RouteTable } from "../../navigation/types";

export const marketplaceRoutes = {} satisfies RouteTable;
