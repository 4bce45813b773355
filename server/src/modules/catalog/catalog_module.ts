import { catalogRoutes } from "./catalog_router";
import { registerCatalogRoutes } from "./register_catalog_router";
import type { ServerModule } from "../server_module";

export const catalogModule: ServerModule = { routes: [...catalogRoutes, ...registerCatalogRoutes] };
