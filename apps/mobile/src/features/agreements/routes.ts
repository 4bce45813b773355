import type { RouteTable } from "../../navigation/types";

export const agreementsRoutes = {} satisfies RouteTable;
