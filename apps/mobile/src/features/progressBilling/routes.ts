import type { RouteTable } from "../../navigation/types";

export const progressBillingRoutes = {} satisfies RouteTable;
