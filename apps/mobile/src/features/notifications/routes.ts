import type { RouteTable } from "../../navigation/types";

export const notificationRoutes = {} satisfies RouteTable;
