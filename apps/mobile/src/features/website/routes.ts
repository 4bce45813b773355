import type { RouteTable } from "../../navigation/types";

export const websiteRoutes = {} satisfies RouteTable;
