import type { ServerModule } from "../server_module";
import { buyerRoutes, sellerRoutes } from "./listing_router";

export const marketplaceModule: ServerModule = { routes: [...buyerRoutes, ...sellerRoutes] };
