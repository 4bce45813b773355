import type { ServerModule } from "../server_module";
import { publicSiteRoutes } from "./public_site_router";
import { siteRoutes } from "./site_router";

export const websiteModule: ServerModule = { routes: [...siteRoutes, ...publicSiteRoutes] };
