import type { RouteTable } from "../../navigation/types";

export const feedRoutes = {} satisfies RouteTable;
