import type { RouteTable } from "../../navigation/types";

export const billsOfMaterialsRoutes = {} satisfies RouteTable;
