import type { ServerModule } from "../server_module";
import { classRoutes } from "./class_router";
import { feeRoutes } from "./fee_router";
import { sessionRoutes } from "./session_router";

export const attendanceRegistersModule: ServerModule = {
  routes: [...classRoutes, ...sessionRoutes, ...feeRoutes]
};
