import type { ServerModule } from "../server_module";
import { stockControlRoutes } from "./stock_control_router";

export const stockControlModule: ServerModule = { routes: stockControlRoutes };
