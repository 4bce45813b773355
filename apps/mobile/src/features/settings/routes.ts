import type { RouteTable } from "../../navigation/types";

export const settingsRoutes = {} satisfies RouteTable;
