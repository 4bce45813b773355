import type { RouteTable } from "../../navigation/types";

export const formsRoutes = {} satisfies RouteTable;
