import type { RouteTable } from "../../navigation/types";

export const integrationsRoutes = {} satisfies RouteTable;
