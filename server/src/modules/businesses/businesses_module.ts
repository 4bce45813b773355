import { businessRoutes } from "./business_router";
import type { ServerModule } from "../server_module";

export const businessesModule: ServerModule = { routes: [...businessRoutes] };
