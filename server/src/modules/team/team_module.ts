import type { ServerModule } from "../server_module";
import { businessSettingsRoutes } from "./business_settings_router";
import { memberRoutes } from "./member_router";
import { roleRoutes } from "./role_router";

export const teamModule: ServerModule = {
  routes: [...businessSettingsRoutes, ...memberRoutes, ...roleRoutes]
};
