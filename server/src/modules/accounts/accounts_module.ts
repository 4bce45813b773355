import type { ServerModule } from "../server_module";
import { moneyAccountRoutes } from "./account_router";

export const accountsModule: ServerModule = { routes: moneyAccountRoutes };
