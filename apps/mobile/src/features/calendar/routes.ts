import type { RouteTable } from "../../navigation/types";

export const calendarRoutes = {} satisfies RouteTable;
