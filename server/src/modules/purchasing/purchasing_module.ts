import type { ServerModule } from "../server_module";
import { purchasingRoutes } from "./purchasing_router";

export const purchasingModule: ServerModule = { routes: purchasingRoutes };
