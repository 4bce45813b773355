import type { ServerModule } from "../server_module";
import { runRoutes } from "./run_router";

export const deliveryRunsModule: ServerModule = { routes: runRoutes };
