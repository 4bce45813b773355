import type { RouteTable } from "../../navigation/types";

export const chatRoutes = {} satisfies RouteTable;
