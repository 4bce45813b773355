import type { ServerModule } from "../server_module";
import { activityRoutes } from "./activity_router";

export const activityModule: ServerModule = { routes: activityRoutes };
