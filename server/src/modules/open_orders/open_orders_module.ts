import type { ServerModule } from "../server_module";
import { openOrderRoutes } from "./open_order_router";
import { openOrderChangedEvent } from "./order_access";
import { setupRoutes } from "./setup_router";

export const openOrdersModule: ServerModule = {
  routes: [...setupRoutes, ...openOrderRoutes],
  serverEvents: [openOrderChangedEvent]
};
