import type { RouteTable } from "../../navigation/types";

export const contactRoutes = {} satisfies RouteTable;
