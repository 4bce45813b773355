import type { ServerModule } from "../server_module";
import { payrollRoutes } from "./payroll_router";

export const payrollModule: ServerModule = { routes: payrollRoutes };
