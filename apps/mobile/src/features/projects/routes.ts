import type { RouteTable } from "../../navigation/types";

export const projectsRoutes = {} satisfies RouteTable;
