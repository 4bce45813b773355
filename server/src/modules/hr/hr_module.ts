import type { ServerModule } from "../server_module";
import { attendanceRoutes } from "./attendance_router";
import { leaveRoutes } from "./leave_router";
import { rotaRoutes } from "./rota_router";

export const hrModule: ServerModule = {
  routes: [...attendanceRoutes, ...leaveRoutes, ...rotaRoutes]
};
