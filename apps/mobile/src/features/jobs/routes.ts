import type { RouteTable } from "../../navigation/types";

export const jobsRoutes = {} satisfies RouteTable;
