import type { RouteTable } from "../../navigation/types";

export const socialRoutes = {} satisfies RouteTable;
