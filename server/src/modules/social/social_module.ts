import type { ServerModule } from "../server_module";
import { businessProfileRoutes } from "./business_profile_router";
import { connectionRoutes } from "./connection_router";
import { peopleRoutes } from "./people_router";

export const socialModule: ServerModule = {
  routes: [...peopleRoutes, ...connectionRoutes, ...businessProfileRoutes]
};
