import type { RouteTable } from "../../navigation/types";

export const campaignsRoutes = {} satisfies RouteTable;
