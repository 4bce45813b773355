import type { RouteTable } from "../../navigation/types";

export const attendanceRegistersRoutes = {} satisfies RouteTable;
