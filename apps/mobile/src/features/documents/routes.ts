import type { RouteTable } from "../../navigation/types";

export const documentRoutes = {} satisfies RouteTable;
