import type { RouteTable } from "../../navigation/types";

export const crmRoutes = {} satisfies RouteTable;
