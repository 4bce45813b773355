import type { ServerModule } from "../server_module";
import { sourcingRoutes } from "./sourcing_router";

export const sourcingModule: ServerModule = { routes: sourcingRoutes };
